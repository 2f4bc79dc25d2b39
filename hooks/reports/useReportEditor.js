import { useCallback } from "react";

import { getReadOnlyReason } from "../../domain/reports/reportRecords";
import { useOpenProject } from "../projects/useOpenProject";
import { useProject } from "../projects/useProject";
import { useReport } from "./useReport";
import { useSession } from "../useSession";

/**
 * Get a report for editing. updateReport(recipe) shows the edit at once and saves it, and does
 * nothing while the report is read-only. The immer recipe runs more than once, so it must be pure.
 */
export function useReportEditor(reportId) {
  const { reportStore, user } = useSession();
  const { data: report, isLoading, error, retry, saveState } = useReport(reportId);
  const projectQuery = useProject(report?.projectId);
  useOpenProject(report?.projectId);

  const updateReport = useCallback(
    async (recipe) => {
      const currentReport = reportStore.getState(reportId).report;
      if (currentReport === undefined) {
        // An Undo toast can outlive the editor, after which only the stored version can be checked.
        await reportStore.updateReport(reportId, (draft) =>
          getReadOnlyReason(draft, user) ? undefined : recipe(draft),
        );
      } else if (currentReport && !getReadOnlyReason(currentReport, user)) {
        await reportStore.updateReport(reportId, recipe);
      }
    },
    [reportStore, reportId, user],
  );

  return {
    // Unsynced work of a project that the user has lost stays hidden until access returns.
    report: report && projectQuery.data === null ? null : report,
    project: projectQuery.data,
    isLoading: isLoading || projectQuery.isLoading,
    error: error ?? projectQuery.error,
    updateReport,
    saveState,
    retrySave: retry,
    readOnlyReason: report ? getReadOnlyReason(report, user) : null,
  };
}
