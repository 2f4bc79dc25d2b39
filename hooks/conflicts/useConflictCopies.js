import { useCallback } from "react";

import { CONFLICT_TABLES, getConflicts } from "../../database/sync/conflicts";
import { useDatabaseQuery } from "../useDatabaseQuery";

/** Query the conflict copies and rejected records of projectId, or of all projects without it. */
export function useConflictCopies(projectId) {
  const runQuery = useCallback(
    async (database) =>
      (await getConflicts(database)).filter(
        (conflict) => !projectId || conflict.projectId === projectId,
      ),
    [projectId],
  );
  return useDatabaseQuery(runQuery, CONFLICT_TABLES);
}
