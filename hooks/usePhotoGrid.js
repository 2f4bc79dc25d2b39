import { useCallback, useState } from "react";

import {
  countPhotosInRange,
  getPhotoCount,
  getPhotoEntries,
  getPhotoIdsInRange,
} from "../database/photos";
import { groupPhotosByDay } from "../utils/photoGrid";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useSession } from "./useSession";

const FIRST_PAGE_SIZE = 60;

/** Get the day groups of the newest `limit` photos in `scope`, each with its whole photoCount. */
export async function getPhotoGridPage(database, scope, timeZone, limit = FIRST_PAGE_SIZE) {
  const entries = await getPhotoEntries(database, scope, limit);
  const hasMore = entries.length === limit;
  const groups = groupPhotosByDay(entries, timeZone).map((group) => ({
    ...group,
    photoCount: group.photoIds.length,
  }));
  if (hasMore) {
    const lastGroup = groups.at(-1);
    lastGroup.photoCount = await countPhotosInRange(database, scope, lastGroup.range);
  }
  return { groups, hasMore };
}

/**
 * Query the photo IDs of the memoised `scope` by day. Only IDs are held: each visible row queries
 * its own photos. loadMore doubles the limit, so reading to the end takes linear time in total.
 */
export function usePhotoGrid(scope, timeZone) {
  const { database } = useSession();
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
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
