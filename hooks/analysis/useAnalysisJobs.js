import { useCallback } from "react";

import { getAnalysisJobs } from "../../database/queries/analysisJobs";
import { useDatabaseQuery } from "../useDatabaseQuery";

/** @typedef {import("../../api/schema").components["schemas"]} Schemas */

/**
 * Query the analysis jobs of an inspection, newest first. Sync keeps their progress current.
 * @returns {import("../useDatabaseQuery").Query<Schemas["AnalysisJob"][]>}
 */
export function useAnalysisJobs(inspectionId) {
  const runQuery = useCallback(
    (database) => getAnalysisJobs(database, inspectionId),
    [inspectionId],
  );
  return useDatabaseQuery(runQuery, ["analysisJobs"]);
}
