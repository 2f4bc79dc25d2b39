import { BACKGROUND_PHOTO_IDS } from "../roofs";

const ID_LIST = "(SELECT value FROM json_each(?))";

/** A file waits until the server has its project. */
export const IS_SENDABLE = `state = 'queued'
  AND NOT EXISTS (SELECT 1 FROM newProjects WHERE newProjects.id = projectId)`;

export function decodeUpload(row) {
  return { ...row, fields: JSON.parse(row.fields) };
}

/** `fields` holds the form fields of POST /media other than id, mediaType and projectId. */
export function insertUpload(database, upload) {
  const { id, mediaType, projectId, state, path, mimeType, byteCount, fields } = upload;
  return database.run(
    `INSERT INTO uploads
       (id, mediaType, projectId, state, path, mimeType, byteCount, fields, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      mediaType,
      projectId,
      state,
      path,
      mimeType,
      byteCount,
      JSON.stringify(fields),
      Date.now(),
    ],
  );
}

export function updateUpload(database, uploadId, changes) {
  const values = changes.fields ? { ...changes, fields: JSON.stringify(changes.fields) } : changes;
  const assignments = Object.keys(values).map((columnName) => `${columnName} = ?`);
  return database.run(`UPDATE uploads SET ${assignments.join()} WHERE id = ?`, [
    ...Object.values(values),
    uploadId,
  ]);
}

export function deleteUpload(database, uploadId) {
  return database.run("DELETE FROM uploads WHERE id = ?", [uploadId]);
}

/** Get one upload, or null once the server has confirmed its file. */
export async function getUpload(database, uploadId) {
  const row = await database.getFirst("SELECT * FROM uploads WHERE id = ?", [uploadId]);
  return row ? decodeUpload(row) : null;
}

/** Get the IDs of the photos that are still to be resized. */
export async function getPreparingUploadIds(database) {
  const rows = await database.getAll(
    "SELECT id FROM uploads WHERE state = 'preparing' AND mediaType = 'photo' ORDER BY createdAt",
  );
  return rows.map((row) => row.id);
}

/** Get the earliest nextAttemptAt of the queued uploads, or null if none is queued. */
export async function getNextAttemptTime(database) {
  const row = await database.getFirst(
    `SELECT nextAttemptAt FROM pendingUploads WHERE ${IS_SENDABLE} ORDER BY nextAttemptAt LIMIT 1`,
  );
  return row?.nextAttemptAt ?? null;
}

/** Get the size of the largest pending file, or 0 if there is none. */
export async function getMaxUploadByteCount(database) {
  const row = await database.getFirst("SELECT MAX(byteCount) AS byteCount FROM pendingUploads");
  return row.byteCount ?? 0;
}

/** Requeue the rows left in state uploading, except activeIds, whose transfers are running. */
export function requeueInterruptedUploads(database, activeIds) {
  return database.run(
    `UPDATE uploads SET state = 'queued' WHERE state = 'uploading' AND id NOT IN ${ID_LIST}`,
    [JSON.stringify(activeIds)],
  );
}

function buildFilter({ uploadIds, projectId }) {
  if (uploadIds) return { condition: `id IN ${ID_LIST}`, parameters: [JSON.stringify(uploadIds)] };
  if (projectId) return { condition: "projectId = ?", parameters: [projectId] };
  return { condition: "TRUE", parameters: [] };
}

/** Requeue failed uploads with attemptCount 0. `filter` is {uploadIds}, {projectId} or {}. */
export function requeueFailedUploads(database, filter) {
  const { condition, parameters } = buildFilter(filter);
  return database.run(
    `UPDATE uploads SET state = 'queued', attemptCount = 0, errorCode = NULL
     WHERE state = 'failed' AND ${condition}`,
    parameters,
  );
}

/** Make the queued uploads that match `filter` due now and return their IDs. */
export function clearRetryDelays(database, filter) {
  const { condition, parameters } = buildFilter(filter);
  const clause = `WHERE state = 'queued' AND ${condition}`;
  return database.runTransaction(async (transaction) => {
    await transaction.run(`UPDATE uploads SET nextAttemptAt = 0 ${clause}`, parameters);
    const rows = await transaction.getAll(`SELECT id FROM uploads ${clause}`, parameters);
    return rows.map((row) => row.id);
  });
}

/** Delete the uploads of photos deleted before deletedBefore (ISO 8601) that nothing refers to. */
export function deleteExpiredUploads(database, deletedBefore) {
  return database.run(
    `DELETE FROM uploads
     WHERE EXISTS (SELECT 1 FROM photos WHERE photos.id = uploads.id AND deletedAt < ?)
       AND NOT EXISTS (SELECT 1 FROM reportPhotos WHERE photoId = uploads.id)
       AND id NOT IN (${BACKGROUND_PHOTO_IDS})
       AND NOT EXISTS (SELECT 1 FROM conflictCopies WHERE instr(document, uploads.id))`,
    [deletedBefore],
  );
}

/** Get the pending uploads with their project and thumbnail: failed first, then in queue order. */
export async function getPendingUploads(database) {
  const rows = await database.getAll(
    `SELECT pendingUploads.*, localMedia.thumbnailPath, projects.name AS projectName,
       json_extract(projects.document, '$.timeZone') AS timeZone, projects.isRemoved
     FROM pendingUploads
     LEFT JOIN localMedia ON localMedia.id = pendingUploads.id
     LEFT JOIN projects ON projects.id = pendingUploads.projectId
     ORDER BY state = 'failed' DESC, createdAt`,
  );
  return rows.map(({ isRemoved, ...row }) => ({
    ...decodeUpload(row),
    isProjectRemoved: isRemoved === 1,
  }));
}
