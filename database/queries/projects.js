import { decodeRow, upsertRecords } from "../records";

const IS_VIEWABLE_PHOTO = `photos.projectId = projects.id AND photos.deletedAt IS NULL
  AND photos.addedFields ->> 'isFileMissing' IS NOT 1
  AND (remoteKey IS NOT NULL OR photos.id IN (SELECT id FROM uploads))`;

/**
 * Get the user's projects by status and name, each with the counts and the photo that its card
 * shows. The cover is the last submitted inspection's first overview photo, else the newest photo.
 * For a project whose history is not on the phone, the server's list supplies both.
 */
export async function getProjects(database) {
  const rows = await database.getAll(
    `SELECT projects.document, pulledSequence,
       (SELECT count(*) FROM pendingUploads WHERE projectId = projects.id) AS pendingUploadCount,
       (SELECT count(*) FROM json_each(inspection.document, '$.findings')
        WHERE value ->> 'severity' = 'high') AS highFindingCount,
       coalesce(
         (SELECT id FROM photos
          WHERE id = inspection.document ->> '$.photoIds[0]' AND ${IS_VIEWABLE_PHOTO}),
         (SELECT id FROM photos WHERE ${IS_VIEWABLE_PHOTO} ORDER BY takenAt DESC, id DESC LIMIT 1)
       ) AS coverPhotoId
     FROM projects LEFT JOIN syncCursors ON syncCursors.projectId = projects.id
     LEFT JOIN reports AS inspection ON inspection.rowid = (
       SELECT rowid FROM reports
       WHERE projectId = projects.id AND reportType = 'inspection' AND state != 'draft'
       ORDER BY submittedAt DESC LIMIT 1
     )
     WHERE NOT isRemoved ORDER BY status = 'closed', status = 'on_hold', name COLLATE NOCASE`,
  );
  return rows.map((row) => {
    const project = decodeRow("projects", row);
    const listedCard = row.pulledSequence === null ? project : {};
    return {
      ...project,
      pendingUploadCount: row.pendingUploadCount,
      highFindingCount: listedCard.highFindingCount ?? row.highFindingCount,
      coverPhotoId: listedCard.coverPhotoId ?? row.coverPhotoId,
    };
  });
}

/**
 * Get a project, or null if it is absent or the user has lost access to it. hasSynced says whether
 * its history is on the phone, and isKept whether the user has chosen to keep it there.
 */
export async function getProject(database, projectId) {
  const row = await database.getFirst(
    `SELECT document, pulledSequence, isKept FROM projects
     LEFT JOIN syncCursors ON syncCursors.projectId = projects.id
     LEFT JOIN projectUsage ON projectUsage.projectId = projects.id
     WHERE id = ? AND NOT isRemoved`,
    [projectId],
  );
  return row
    ? {
        ...decodeRow("projects", row),
        hasSynced: row.pulledSequence !== null,
        isKept: row.isKept === 1,
      }
    : null;
}

export async function getProjectIdsWithUploads(database) {
  const rows = await database.getAll(
    "SELECT id FROM projects WHERE id IN (SELECT projectId FROM uploads)",
  );
  return rows.map(({ id }) => id);
}

/** Get {id, isRemoved} of every stored project, including those that the user has lost. */
export function getProjectStates(database) {
  return database.getAll("SELECT id, isRemoved FROM projects");
}

/** Store projects without the fields that would re-render their screens on every write. */
export function storeProjects(database, projects) {
  const documents = projects.map(({ changeSequence, lastActivityAt, ...project }) => project);
  return upsertRecords(database, "projects", documents);
}

/** Show those of projectIds that are marked as removed again, and return their IDs. */
export async function restoreProjects(database, projectIds) {
  const condition = "isRemoved AND id IN (SELECT value FROM json_each(?))";
  const parameters = [JSON.stringify(projectIds)];
  const rows = await database.getAll(`SELECT id FROM projects WHERE ${condition}`, parameters);
  await database.run(`UPDATE projects SET isRemoved = 0 WHERE ${condition}`, parameters);
  return rows.map(({ id }) => id);
}
