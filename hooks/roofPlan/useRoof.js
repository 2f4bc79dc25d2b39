import { useCallback } from "react";

import { getRoof } from "../../database/queries/roofs";
import { useDatabaseQuery } from "../useDatabaseQuery";

/**
 * Query a project's roof. data is null if it has none.
 * @returns {import("../useDatabaseQuery").Query<import("../../api/schema").components["schemas"]["Roof"] | null>}
 */
export function useRoof(projectId = null) {
  const runQuery = useCallback((database) => getRoof(database, projectId), [projectId]);
  return useDatabaseQuery(runQuery, ["roofs"]);
}
