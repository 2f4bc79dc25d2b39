export const PROJECTS_ETAG_SETTING = "projectsEtag";

/**
 * SQL that makes the next sync fetch the project list and pull every project from the start. No
 * changeSequence is -1, and a project that has been pulled before still counts as synced.
 */
export const RESET_CURSORS = `
  UPDATE syncCursors SET cursor = 0, pulledSequence = iif(pulledSequence IS NULL, NULL, -1);
  DELETE FROM settings WHERE name = '${PROJECTS_ETAG_SETTING}';`;

/**
 * Store each project's changeSequence. A sequence that went backwards means that the server was
 * restored from a backup, so that project is pulled from the start.
 */
export function setChangeSequences(database, projects) {
  return database.run(
    `INSERT INTO syncCursors (projectId, changeSequence)
     SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE true
     ON CONFLICT (projectId) DO UPDATE SET
       changeSequence = excluded.changeSequence,
       cursor = iif(excluded.changeSequence < changeSequence, 0, cursor)
     WHERE changeSequence != excluded.changeSequence`,
    [JSON.stringify(projects.map(({ id, changeSequence }) => [id, changeSequence]))],
  );
}

/** Get the cursor to pull next, or null: the open project first, and no other that is closed. */
export function getNextOutdatedCursor(database, openProjectId) {
  return database.getFirst(
    `SELECT projectId, cursor FROM syncCursors CROSS JOIN projects ON projects.id = projectId
     WHERE pulledSequence IS NOT changeSequence AND (status != 'closed' OR projectId IS ?)
     ORDER BY projectId IS NOT ?, status != 'active', name LIMIT 1`,
    [openProjectId, openProjectId],
  );
}

export function advanceCursor(database, projectId, { cursor, hasMore }) {
  return database.run(
    `UPDATE syncCursors SET cursor = ?, pulledSequence = iif(?, pulledSequence, changeSequence)
     WHERE projectId = ?`,
    [cursor, Number(hasMore), projectId],
  );
}

export function deleteCursor(database, projectId) {
  return database.run("DELETE FROM syncCursors WHERE projectId = ?", [projectId]);
}
