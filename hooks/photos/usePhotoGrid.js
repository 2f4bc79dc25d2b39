import { useCallback, useState } from "react";

import { GRID_PAGE_SIZE } from "../../constants/photos";
import {
  getPhotoCount,
  getPhotoGridPage,
  getPhotoIdsInRange,
} from "../../database/queries/photos/photos";
import { useDatabaseQuery } from "../useDatabaseQuery";
import { useSession } from "../useSession";

/**
 * Query the photo IDs of the memoised `scope` by day. loadMore doubles the limit, so reading to the
 * end takes linear time in total.
 */
export function usePhotoGrid(scope, timeZone) {
  const { database } = useSession();
  const [limit, setLimit] = useState(GRID_PAGE_SIZE);
  const runQuery = useCallback(
    (connection) => getPhotoGridPage(connection, scope, timeZone, limit),
    [scope, timeZone, limit],
  );
  const query = useDatabaseQuery(
    runQuery,
    scope.filter === "all" ? ["photos"] : ["photos", "reports"],
    { shouldKeepPreviousData: true },
  );

  return {
    ...query,
    loadMore() {
      if (query.data?.hasMore && !query.isLoading) setLimit(limit * 2);
    },
    /** Resolve with the IDs of a group's day, including those beyond the limit. */
    getDayPhotoIds: (group) => getPhotoIdsInRange(database, scope, group.range),
  };
}

export function usePhotoCount(projectId) {
  const runQuery = useCallback((database) => getPhotoCount(database, projectId), [projectId]);
  return useDatabaseQuery(runQuery, ["photos"]);
}
