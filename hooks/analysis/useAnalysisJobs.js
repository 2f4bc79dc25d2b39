import { useCallback } from "react";

import { getAnalysisJobs } from "../../database/queries/analysisJobs";
import { useDatabaseQuery } from "../useDatabaseQuery";

/** Query the analysis jobs of an inspection, newest first. Sync keeps their progress current. */
export function useAnalysisJobs(inspectionId) {
  const runQuery = useCallback(
    (database) => getAnalysisJobs(database, inspectionId),
    [inspectionId],
  );
  return useDatabaseQuery(runQuery, ["analysisJobs"]);
}
