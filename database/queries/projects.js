import { decodeRow } from "../records";
import { updateDefectCounts } from "./defects";
import { insertLocalRecord, updateLocalRecord } from "../sync/localEdits";
import { getRecentOpeningTime } from "../sync/projectSelection";
import { insertCursor } from "../sync/syncCursors";

const IS_VIEWABLE_PHOTO = `photos.projectId = projects.id AND photos.deletedAt IS NULL
  AND photos.addedFields ->> 'isFileMissing' IS NOT 1
  AND (remoteKey IS NOT NULL OR photos.id IN (SELECT id FROM uploads))`;

/**
 * Get the user's projects by status and name, each with the counts and the photo that its card
 * shows. The cover is the latest inspection's chosen cover, else its first overview photo, else
 * the newest photo.
 * For a project whose history is not on the phone, the server's list supplies it.
 * openedAt is null unless the user has opened the project recently.
 */
export async function getProjects(database) {
  const rows = await database.getAll(
    `SELECT projects.document, pulledSequence, inspection.document ->> 'startedAt' AS inspectedAt,
       iif(openedAt > ?, openedAt, NULL) AS openedAt,
       EXISTS (
         SELECT 1 FROM reports WHERE projectId = projects.id AND state = 'draft' AND deletedAt IS NULL
       ) AS hasDraft,
       (SELECT count(*) FROM pendingUploads WHERE projectId = projects.id) AS pendingUploadCount,
       coalesce(
         (SELECT id FROM photos
          WHERE id = inspection.document ->> 'coverPhotoId' AND ${IS_VIEWABLE_PHOTO} AND EXISTS (
            SELECT 1 FROM json_tree(inspection.document) AS node
            WHERE node.path LIKE '%.photoIds' AND node.atom = photos.id
          )),
         (SELECT id FROM photos
          WHERE id = inspection.document ->> '$.photoIds[0]' AND ${IS_VIEWABLE_PHOTO}),
         (SELECT id FROM photos WHERE ${IS_VIEWABLE_PHOTO} ORDER BY takenAt DESC, id DESC LIMIT 1)
       ) AS coverPhotoId
     FROM projects LEFT JOIN syncCursors ON syncCursors.projectId = projects.id
     LEFT JOIN projectUsage ON projectUsage.projectId = projects.id
     LEFT JOIN reports AS inspection ON inspection.rowid = (
       SELECT rowid FROM reports
       WHERE projectId = projects.id AND reportType = 'inspection' AND state != 'draft'
       ORDER BY document ->> 'startedAt' DESC LIMIT 1
     )
     WHERE NOT isRemoved ORDER BY status = 'closed', status = 'on_hold', name COLLATE NOCASE`,
    [getRecentOpeningTime()],
  );
  const projects = rows.map((row) => {
    const project = decodeRow("projects", row);
    const listedCard = row.pulledSequence === null ? project : {};
    return {
      ...project,
      openedAt: row.openedAt,
      inspectedAt: row.inspectedAt,
      hasDraft: row.hasDraft === 1,
      pendingUploadCount: row.pendingUploadCount,
      coverPhotoId: listedCard.coverPhotoId ?? row.coverPhotoId,
    };
  });
  return updateDefectCounts(database, projects);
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

/** Get {id, authorId, isRemoved} of every stored project, including those that the user has lost. */
export function getProjectStates(database) {
  return database.getAll("SELECT id, document ->> 'authorId' AS authorId, isRemoved FROM projects");
}

/** Get the IDs of the projects that wait for the server's acknowledgement, as a set. */
export async function getNewProjectIds(database) {
  return new Set((await database.getAll("SELECT id FROM newProjects")).map(({ id }) => id));
}

/** Store a project that the user has created on this phone, and queue it for a push. */
export function insertProject(database, project) {
  return database.runTransaction(async (transaction) => {
    await insertLocalRecord(transaction, "projects", project);
    await insertCursor(transaction, project.id);
  });
}

export function updateProject(database, projectId, fields) {
  return updateLocalRecord(database, "projects", projectId, (project) => {
    Object.assign(project, fields);
  });
}

/** Show those of projectIds that are marked as removed again, and return their IDs. */
export async function restoreProjects(database, projectIds) {
  const condition = "isRemoved AND id IN (SELECT value FROM json_each(?))";
  const parameters = [JSON.stringify(projectIds)];
  const rows = await database.getAll(`SELECT id FROM projects WHERE ${condition}`, parameters);
  await database.run(`UPDATE projects SET isRemoved = 0 WHERE ${condition}`, parameters);
  return rows.map(({ id }) => id);
}
