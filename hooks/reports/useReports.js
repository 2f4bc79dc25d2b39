import { useCallback } from "react";

import { getReports } from "../../database/queries/reports/reports";
import { useDatabaseQuery } from "../useDatabaseQuery";

/** @typedef {import("../useDatabaseQuery").Query<import("./useReport").Report[]>} ReportsQuery */

function useReportsQuery(reportType, projectId, tableNames) {
  const runQuery = useCallback(
    (database) => getReports(database, reportType, projectId),
    [reportType, projectId],
  );
  return useDatabaseQuery(runQuery, tableNames);
}

/** @returns {ReportsQuery} */
export function useReports(reportType, projectId = null) {
  return useReportsQuery(reportType, projectId, ["reports", "pendingEdits"]);
}

/**
 * useReports for an editor, whose every keystroke writes to reports. It refreshes after a pull.
 * @returns {ReportsQuery}
 */
export function useReportHistory(reportType, projectId) {
  return useReportsQuery(reportType, projectId, ["syncCursors"]);
}
