import { useCallback } from "react";

import { getProject } from "../../database/queries/projects";
import { useDatabaseQuery } from "../useDatabaseQuery";

/** @typedef {import("../../api/schema").components["schemas"]} Schemas */

/**
 * Query a project with hasSynced and isKept. data is null if projectId is absent or not on the phone.
 * @returns {import("../useDatabaseQuery").Query<Schemas["Project"] | null>}
 */
export function useProject(projectId = null) {
  const runQuery = useCallback((database) => getProject(database, projectId), [projectId]);
  return useDatabaseQuery(runQuery, ["projects", "syncCursors", "projectUsage"]);
}
