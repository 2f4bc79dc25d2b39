import { getSetting, setSetting } from "../queries/settings";

const LIST_CURSOR_SETTING = "projectListCursor";
export const INITIAL_LIST_CURSOR = "0";

// No changeSequence is -1, and a project that has been pulled before still counts as synced.
const RESET_STATEMENTS = [
  `UPDATE syncCursors
   SET cursor = 0, changeSequence = 0, pulledSequence = iif(pulledSequence IS NULL, NULL, -1)`,
  `DELETE FROM settings WHERE name = '${LIST_CURSOR_SETTING}'`,
];

/** SQL that makes the next sync fetch the project list and pull every project from the start. */
export const RESET_CURSORS = `${RESET_STATEMENTS.join(";")};`;

export async function resetCursors(transaction) {
  for (const statement of RESET_STATEMENTS) {
    await transaction.run(statement);
  }
}

export async function getListCursor(database) {
  return (await getSetting(database, LIST_CURSOR_SETTING)) ?? INITIAL_LIST_CURSOR;
}

export function setListCursor(database, cursor) {
  return setSetting(database, LIST_CURSOR_SETTING, cursor);
}

/** Make the next sync fetch and apply the whole project list. */
export function clearListCursor(database) {
  return setListCursor(database, INITIAL_LIST_CURSOR);
}

/** Store each listed project's changeSequence and lastActivityAt. */
export function setChangeSequences(database, projects) {
  const rows = projects.map(({ id, changeSequence, lastActivityAt }) => [
    id,
    changeSequence,
    lastActivityAt,
  ]);
  return database.run(
    `INSERT INTO syncCursors (projectId, changeSequence, lastActivityAt)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) WHERE true
     ON CONFLICT (projectId) DO UPDATE SET
       changeSequence = excluded.changeSequence, lastActivityAt = excluded.lastActivityAt
     WHERE (changeSequence, lastActivityAt) IS NOT (excluded.changeSequence, excluded.lastActivityAt)`,
    [JSON.stringify(rows)],
  );
}

/** Record that the phone holds the whole history of a project that it has just created. */
export function insertCursor(database, projectId) {
  return database.run(
    "INSERT INTO syncCursors (projectId, changeSequence, pulledSequence) VALUES (?, 0, 0)",
    [projectId],
  );
}

export function advanceCursor(database, projectId, { cursor, hasMore }) {
  return database.run(
    `UPDATE syncCursors
     SET cursor = ?1, pulledSequence = iif(?2, pulledSequence, max(?1, changeSequence))
     WHERE projectId = ?3`,
    [cursor, Number(hasMore), projectId],
  );
}

/** Move a cursor that is at start to end, over changes that a push's reply has already brought. */
export function skipCoveredRange(database, { projectId, start, end }) {
  return database.run(
    `UPDATE syncCursors SET cursor = ?3, pulledSequence = ?3
     WHERE projectId = ?1 AND cursor = ?2 AND pulledSequence = ?2`,
    [projectId, start, end],
  );
}

/** Record that the phone holds none of the projects' history. */
export function rewindCursors(database, projectIds) {
  return database.run(
    `UPDATE syncCursors SET cursor = 0, pulledSequence = NULL
     WHERE projectId IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(projectIds)],
  );
}

export function deleteCursors(database, projectIds) {
  return database.run(
    "DELETE FROM syncCursors WHERE projectId IN (SELECT value FROM json_each(?))",
    [JSON.stringify(projectIds)],
  );
}
