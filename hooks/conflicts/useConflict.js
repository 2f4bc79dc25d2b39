import { useCallback } from "react";

import { CONFLICT_TABLES } from "../../database/sync/conflicts";
import { PULLED_TYPES } from "../../domain/records/recordTypes";
import { applyResolution, getConflictDetails } from "../../sync/conflicts/conflictResolutions";
import { useDatabaseQuery } from "../useDatabaseQuery";
import { useServices } from "../useServices";
import { useSession } from "../useSession";

/** Query one conflict. resolveConflict(resolution, choices) is applyResolution for it. */
export function useConflict(conflictId) {
  const { createId } = useServices();
  const { database, user } = useSession();
  const runQuery = useCallback(
    () => getConflictDetails(database, conflictId, user),
    [database, conflictId, user],
  );
  return {
    ...useDatabaseQuery(runQuery, [
      ...CONFLICT_TABLES,
      ...PULLED_TYPES.map(({ tableName }) => tableName),
    ]),
    resolveConflict: (resolution, choices) =>
      applyResolution(database, conflictId, resolution, { user, createId, choices }),
  };
}
