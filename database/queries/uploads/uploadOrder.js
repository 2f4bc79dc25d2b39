import { decodeUpload, IS_SENDABLE } from "./uploads";

// A photo with this many failed attempts goes on without its thumbnail.
const MAX_THUMBNAIL_ATTEMPT_COUNT = 3;

// thumbnailPath is null unless the thumbnail is the next thing to send. It is not worth a request
// if the file is hardly larger. The ranks are: thumbnails of findings, other thumbnails, files of
// submitted reports, other files.
const DUE_UPLOADS = `
  WITH uploadReports AS (
    SELECT id, state, document FROM reports WHERE deletedAt IS NULL AND id IN (
      SELECT reportId FROM uploads JOIN reportPhotos ON reportPhotos.photoId = uploads.id
      UNION SELECT json_extract(fields, '$.parentId') FROM uploads WHERE mediaType = 'voice_note')
  ), findingPhotos AS (
    SELECT photo.value FROM uploadReports, json_each(document, '$.findings') AS finding,
      json_each(finding.value, '$.photoIds') AS photo
  ), submittedReports AS (
    SELECT id FROM uploadReports WHERE state != 'draft'
  ), candidates AS (
    SELECT uploads.*, uploads.rowid AS rowNumber,
      CASE WHEN NOT isThumbnailDone AND attemptCount < ${MAX_THUMBNAIL_ATTEMPT_COUNT}
        AND uploads.byteCount > 2 * thumbnailByteCount THEN thumbnailPath END AS thumbnailPath
    FROM uploads LEFT JOIN localMedia ON localMedia.id = uploads.id
    WHERE uploads.id IN (SELECT id FROM pendingUploads WHERE ${IS_SENDABLE} AND nextAttemptAt <= ?)
  ), dueUploads AS (
    SELECT *, CASE
      WHEN thumbnailPath IS NOT NULL THEN CASE WHEN id IN findingPhotos THEN 0 ELSE 1 END
      WHEN id IN (SELECT photoId FROM reportPhotos WHERE reportId IN submittedReports) THEN 2
      WHEN mediaType = 'voice_note' AND json_extract(fields, '$.parentId') IN submittedReports THEN 2
      ELSE 3
    END AS rank FROM candidates
  )`;

/** Mark up to maxCount due uploads as uploading and return them, by rank and then oldest first. */
export function claimDueUploads(database, maxCount) {
  return database.runTransaction(async (transaction) => {
    const rows = await transaction.getAll(
      `${DUE_UPLOADS} SELECT * FROM dueUploads ORDER BY rank, createdAt, rowNumber LIMIT ?`,
      [Date.now(), maxCount],
    );
    await transaction.run(
      "UPDATE uploads SET state = 'uploading' WHERE id IN (SELECT value FROM json_each(?))",
      [JSON.stringify(rows.map((row) => row.id))],
    );
    return rows.map(decodeUpload);
  });
}

/** Check whether a claimed upload must stop: another outranks it, or it is no longer pending. */
export async function shouldYieldUpload(database, { id, rank }) {
  const row = await database.getFirst(
    `${DUE_UPLOADS} SELECT EXISTS (SELECT 1 FROM dueUploads WHERE rank < ?)
       OR NOT EXISTS (SELECT 1 FROM pendingUploads WHERE id = ?) AS shouldYield`,
    [Date.now(), rank, id],
  );
  return row.shouldYield === 1;
}
