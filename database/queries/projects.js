import { decodeRow, upsertRecords } from "../records";

const IS_VIEWABLE_PHOTO = `photos.projectId = projects.id AND photos.deletedAt IS NULL
  AND (remoteKey IS NOT NULL OR photos.id IN (SELECT id FROM uploads))`;

/**
 * Get the user's projects by status and name, each with the counts and the photo that its card
 * shows. The cover is the last submitted inspection's first overview photo, else the newest photo.
 */
export async function getProjects(database) {
  const rows = await database.getAll(
    `SELECT projects.document,
       (SELECT count(*) FROM pendingUploads WHERE projectId = projects.id) AS pendingUploadCount,
       (SELECT count(*) FROM json_each(inspection.document, '$.findings')
        WHERE value ->> 'severity' = 'high') AS highFindingCount,
       coalesce(
         (SELECT id FROM photos
          WHERE id = inspection.document ->> '$.photoIds[0]' AND ${IS_VIEWABLE_PHOTO}),
         (SELECT id FROM photos WHERE ${IS_VIEWABLE_PHOTO} ORDER BY takenAt DESC, id DESC LIMIT 1)
       ) AS coverPhotoId
     FROM projects LEFT JOIN reports AS inspection ON inspection.rowid = (
       SELECT rowid FROM reports
       WHERE projectId = projects.id AND reportType = 'inspection' AND state != 'draft'
       ORDER BY submittedAt DESC LIMIT 1
     )
     WHERE NOT isRemoved ORDER BY status = 'closed', status = 'on_hold', name COLLATE NOCASE`,
  );
  return rows.map((row) => ({
    ...decodeRow("projects", row),
    pendingUploadCount: row.pendingUploadCount,
    highFindingCount: row.highFindingCount,
    coverPhotoId: row.coverPhotoId,
  }));
}

/** Get a project with hasSynced, or null if it is absent or the user has lost access to it. */
export async function getProject(database, projectId) {
  const row = await database.getFirst(
    `SELECT document, pulledSequence FROM projects
     LEFT JOIN syncCursors ON syncCursors.projectId = projects.id
     WHERE id = ? AND NOT isRemoved`,
    [projectId],
  );
  return row ? { ...decodeRow("projects", row), hasSynced: row.pulledSequence !== null } : null;
}

/** Get {id, isRemoved} of every stored project, including those that the user has lost. */
export function getProjectStates(database) {
  return database.getAll("SELECT id, isRemoved FROM projects");
}

/** Store projects without changeSequence, which would re-render their screens on every write. */
export function storeProjects(database, projects) {
  const documents = projects.map((project) => ({ ...project, changeSequence: undefined }));
  return upsertRecords(database, "projects", documents);
}

export function restoreProject(database, projectId) {
  return database.run("UPDATE projects SET isRemoved = 0 WHERE id = ?", [projectId]);
}
