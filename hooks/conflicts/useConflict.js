import { useCallback } from "react";

import { CONFLICT_TABLES } from "../../database/sync/conflicts";
import { applyResolution, getConflictDetails } from "../../sync/conflicts/conflictResolutions";
import { useDatabaseQuery } from "../useDatabaseQuery";
import { useServices } from "../useServices";
import { useSession } from "../useSession";

/** Query one conflict. resolveConflict(resolution) returns the ID of the draft to open, if any. */
export function useConflict(conflictId) {
  const { createId } = useServices();
  const { database, user } = useSession();
  const runQuery = useCallback(
    () => getConflictDetails(database, conflictId, user),
    [database, conflictId, user],
  );
  return {
    ...useDatabaseQuery(runQuery, [...CONFLICT_TABLES, "reports", "photos"]),
    resolveConflict: (resolution) =>
      applyResolution(database, conflictId, resolution, { user, createId }),
  };
}
