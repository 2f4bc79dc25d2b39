import { useEffect, useState } from "react";

import { hasCapability } from "../../domain/permissions";
import { logError } from "../../utils/errorLog";
import { useIsOnline } from "../useIsOnline";
import { useSession } from "../useSession";
import { useReportActions } from "./useReportActions";

/** Fetch a report's viewers with their openings, as {data, error, retry}. Reconnecting retries. */
export function useReportViewers(reportId) {
  const { fetchViewers } = useReportActions();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    fetchViewers(reportId).then(
      (data) => isCurrent && setResult({ data }),
      (error) => isCurrent && setResult(({ data }) => ({ data, error })),
    );
    return () => {
      isCurrent = false;
    };
  }, [fetchViewers, reportId, isOnline, attemptCount]);

  function retry() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  return { ...result, retry };
}

/** Record that a viewer has the report on screen. It works offline. */
export function useRecordOpening({ id, snapshotNumber }) {
  const { recordOpening } = useReportActions();
  const isViewer = !hasCapability(useSession().user, "readDrafts");

  useEffect(() => {
    if (isViewer && snapshotNumber > 0) {
      recordOpening(id, snapshotNumber).catch((error) => logError("record opening", error));
    }
  }, [recordOpening, isViewer, id, snapshotNumber]);
}
