import { useCallback } from "react";

import { getReports } from "../database/reports";
import { useDatabaseQuery } from "./useDatabaseQuery";

export function useReports(reportType, projectId = null) {
  const runQuery = useCallback(
    (database) => getReports(database, reportType, projectId),
    [reportType, projectId],
  );
  return useDatabaseQuery(runQuery, ["reports", "pendingEdits"]);
}
