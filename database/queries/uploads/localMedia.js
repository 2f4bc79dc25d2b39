import { IS_KEPT_MEDIA } from "../photos/keptPhotos";

// After a restore, the server's earlier confirmation no longer holds.
const IS_CONFIRMED = `id NOT IN (SELECT id FROM uploads UNION ALL SELECT id FROM lostFiles
  UNION ALL SELECT recordId FROM unverifiedRecords WHERE isOwn)`;

const FILE_COLUMNS = {
  full: { pathColumn: "path", byteCountColumn: "byteCount" },
  thumbnail: { pathColumn: "thumbnailPath", byteCountColumn: "thumbnailByteCount" },
};

export async function getLocalMedia(database, mediaId) {
  return (await database.getFirst("SELECT * FROM localMedia WHERE id = ?", [mediaId])) ?? null;
}

/** Record the file of one size ("full" or "thumbnail"). A null path records its eviction. */
export function setLocalFile(database, mediaId, size, { path, byteCount }) {
  const { pathColumn, byteCountColumn } = FILE_COLUMNS[size];
  return database.run(
    `INSERT INTO localMedia (id, ${pathColumn}, ${byteCountColumn}, usedAt) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE
     SET ${pathColumn} = excluded.${pathColumn}, ${byteCountColumn} = excluded.${byteCountColumn}`,
    [mediaId, path, byteCount, Date.now()],
  );
}

export function markLocalMediaUsed(database, mediaId) {
  return database.run("UPDATE localMedia SET usedAt = ? WHERE id = ?", [Date.now(), mediaId]);
}

export function deleteLocalMedia(database, mediaId) {
  return database.run("DELETE FROM localMedia WHERE id = ?", [mediaId]);
}

/** Get the stored bytes by size: {full, thumbnail}. */
export function getLocalByteCounts(database) {
  return database.getFirst(
    'SELECT TOTAL(byteCount) AS "full", TOTAL(thumbnailByteCount) AS thumbnail FROM localMedia',
  );
}

/**
 * Get the files of one size that the server has confirmed, least recently used first: with `isKept`
 * those of the projects that are kept on this phone, and otherwise the rest.
 */
export function getEvictableFiles(database, size, isKept = false) {
  const { pathColumn, byteCountColumn } = FILE_COLUMNS[size];
  return database.getAll(
    `SELECT id, ${pathColumn} AS path, ${byteCountColumn} AS byteCount FROM localMedia
     WHERE ${pathColumn} IS NOT NULL AND ${IS_KEPT_MEDIA} = ? AND ${IS_CONFIRMED} AND NOT EXISTS (
       SELECT 1 FROM photos WHERE photos.id = localMedia.id AND addedFields ->> 'isFileMissing'
     ) ORDER BY usedAt`,
    [Number(isKept)],
  );
}

/** Get the rows that no record or upload refers to, such as those of a removed project. */
export function getUnreferencedLocalMedia(database) {
  return database.getAll(
    `SELECT * FROM localMedia WHERE ${IS_CONFIRMED}
       AND NOT EXISTS (SELECT 1 FROM photos WHERE photos.id = localMedia.id AND deletedAt IS NULL)
       AND id NOT IN (SELECT id FROM voiceNotes)`,
  );
}
