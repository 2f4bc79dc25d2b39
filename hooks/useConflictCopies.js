import { useCallback } from "react";

import { getConflictCopies } from "../database/conflictCopies";
import { useDatabaseQuery } from "./useDatabaseQuery";

export function useConflictCopies(projectId = null) {
  const runQuery = useCallback((database) => getConflictCopies(database, projectId), [projectId]);
  return useDatabaseQuery(runQuery, ["conflictCopies"]);
}
