import { useCallback, useSyncExternalStore } from "react";

import { useSession } from "../useSession";

/** @typedef {import("../../api/schema").components["schemas"]} Schemas */
/** @typedef {Schemas["Inspection" | "DailyReport" | "Takeoff"] & {reportType: string}} Report */

/**
 * Query a report, including edits that are still being saved. data is null if reportId is absent or
 * not on the phone. A deleted draft is returned, with deletedAt.
 * @returns {import("../useDatabaseQuery").Query<Report | null> & {saveState: string}}
 */
export function useReport(reportId = null) {
  const { reportStore } = useSession();
  const subscribe = useCallback(
    (listener) => reportStore.subscribe(reportId, listener),
    [reportStore, reportId],
  );
  const { report, error, saveState } = useSyncExternalStore(subscribe, () =>
    reportStore.getState(reportId),
  );
  const retry = useCallback(() => reportStore.flushReport(reportId), [reportStore, reportId]);
  return { data: report, isLoading: report === undefined && !error, error, retry, saveState };
}
