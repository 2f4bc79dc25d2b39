const DOWNLOADABLE_PHOTOS = `FROM photos LEFT JOIN localMedia ON localMedia.id = photos.id
  WHERE photos.deletedAt IS NULL AND photos.remoteKey IS NOT NULL
    AND photos.addedFields ->> 'isFileMissing' IS NOT 1`;
const IS_STORED = "(localMedia.path IS NOT NULL AND localMedia.thumbnailPath IS NOT NULL)";
const IN_KEPT_PROJECT = "photos.projectId IN (SELECT projectId FROM projectUsage WHERE isKept)";
const IS_WAITING = `${IN_KEPT_PROJECT} AND NOT ${IS_STORED}`;

/** The condition on a localMedia row of a photo in a project that is kept on this phone. */
export const IS_KEPT_MEDIA = `EXISTS (SELECT 1 FROM photos WHERE photos.id = localMedia.id AND ${IN_KEPT_PROJECT})`;

/** Get the IDs of the kept projects' photos that are not on the phone yet, newest first. */
export async function getWaitingPhotoIds(database) {
  const rows = await database.getAll(
    `SELECT photos.id ${DOWNLOADABLE_PHOTOS} AND ${IS_WAITING} ORDER BY photos.takenAt DESC`,
  );
  return rows.map(({ id }) => id);
}

export async function isPhotoWaiting(database, photoId) {
  const query = `SELECT 1 ${DOWNLOADABLE_PHOTOS} AND photos.id = ? AND ${IS_WAITING}`;
  return Boolean(await database.getFirst(query, [photoId]));
}

/** Get `{photoCount, storedCount}` of a project's photos that the server can send. */
export function getStoredPhotoCounts(database, projectId) {
  return database.getFirst(
    `SELECT COUNT(*) AS photoCount, COUNT(*) FILTER (WHERE ${IS_STORED}) AS storedCount
     ${DOWNLOADABLE_PHOTOS} AND photos.projectId = ?`,
    [projectId],
  );
}
