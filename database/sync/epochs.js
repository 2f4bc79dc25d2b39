// After a restore of the server, every stored record is unverified until a pull has compared it.
import { getProjectId, PULLED_TYPES } from "../../domain/records/recordTypes";
import { getSetting, setSetting } from "../queries/settings";
import { COLUMN_NAMES } from "../tables";
import { resetCursors } from "./syncCursors";

const INITIAL_EPOCH = "0";
const EPOCH_SETTING = "epoch";
const PREVIOUS_EPOCH_SETTING = "previousEpoch";

const OWN_USER_ID = "(SELECT id FROM preferences)";

export async function getEpoch(database) {
  return (await getSetting(database, EPOCH_SETTING)) ?? INITIAL_EPOCH;
}

/** Get the epoch of the project's unverified records. Null if it has none, or they span epochs. */
export async function getUnverifiedEpoch(database, projectId) {
  const row = await database.getFirst("SELECT 1 FROM unverifiedRecords WHERE projectId = ?", [
    projectId,
  ]);
  return row ? getSetting(database, PREVIOUS_EPOCH_SETTING) : null;
}

export async function getOwnUserId(database) {
  return (await database.getFirst(`SELECT ${OWN_USER_ID} AS id`)).id;
}

/** Remember which of records are colleagues', because a restore could lose the edit to them. */
export async function markCoeditedRecords(database, records) {
  const userId = await getOwnUserId(database);
  const recordIds = records
    .filter(({ authorId }) => authorId !== undefined && authorId !== userId)
    .map(({ id }) => id);
  await database.run("INSERT OR IGNORE INTO coeditedRecords SELECT value FROM json_each(?)", [
    JSON.stringify(recordIds),
  ]);
}

function buildOwnershipCondition(tableName) {
  const hasColumn = COLUMN_NAMES[tableName].includes("authorId");
  return `${hasColumn ? "authorId" : "document ->> 'authorId'"} IS ${OWN_USER_ID}
    OR id IN (SELECT recordId FROM coeditedRecords)`;
}

/** Store a new epoch, and make the next sync pull everything again. */
export function startEpoch(database, epoch) {
  return database.runTransaction(async (transaction) => {
    const previousEpoch = await getEpoch(transaction);
    if (epoch === previousEpoch) {
      return;
    }
    const isUnfinished = await transaction.getFirst("SELECT 1 FROM unverifiedRecords");
    await setSetting(transaction, PREVIOUS_EPOCH_SETTING, isUnfinished ? null : previousEpoch);
    await setSetting(transaction, EPOCH_SETTING, epoch);
    for (const tableName of new Set(PULLED_TYPES.map((type) => type.tableName))) {
      await transaction.run(
        `INSERT OR IGNORE INTO unverifiedRecords (recordId, tableName, projectId, isOwn)
         SELECT id, ?, projectId, ${buildOwnershipCondition(tableName)} FROM ${tableName}`,
        [tableName],
      );
    }
    await transaction.run(
      `INSERT OR IGNORE INTO unverifiedRecords (recordId, tableName, projectId, isOwn)
       SELECT id, 'projects', id, ${buildOwnershipCondition("projects")} FROM projects`,
    );
    // At rev 0, any version of the preferences replaces these or is merged with their edit.
    await transaction.run(
      "UPDATE preferences SET rev = 0, document = json_set(document, '$.rev', 0)",
    );
    await transaction.run(
      "UPDATE pendingEdits SET mutation = NULL WHERE tableName = 'preferences'",
    );
    await resetCursors(transaction);
  });
}

/**
 * Remove the marks whose columnName ("recordId" or "projectId") is one of ids, and return them as
 * {recordId, tableName, isOwn}. "projectId" leaves the project's own mark for the project list.
 */
export async function takeUnverifiedRecords(transaction, columnName, ids) {
  const clause = `FROM unverifiedRecords WHERE ${columnName} IN (SELECT value FROM json_each(?))
    ${columnName === "projectId" ? "AND tableName != 'projects'" : ""}`;
  const parameters = [JSON.stringify(ids)];
  const marks = await transaction.getAll(
    `SELECT recordId, tableName, isOwn ${clause} ORDER BY rowid`,
    parameters,
  );
  if (marks.length > 0) {
    await transaction.run(`DELETE ${clause}`, parameters);
  }
  return marks;
}

/** Queue a stored record for a push on serverRecord, which is null if the server lacks it. */
export function queueResend(database, tableName, record, serverRecord) {
  return database.run(
    `INSERT INTO pendingEdits (recordId, tableName, projectId, isReady, editCount, serverRecord, isResent)
     VALUES (?, ?, ?, 1, 1, ?, 1)
     ON CONFLICT (recordId) DO UPDATE SET
       serverRecord = excluded.serverRecord,
       baseRecord = NULL, deferredConflict = NULL, mutation = NULL, rejection = NULL`,
    [
      record.id,
      tableName,
      getProjectId(tableName, record),
      serverRecord && JSON.stringify(serverRecord),
    ],
  );
}

/** Note that the server lacks the file of a photo or voice note, if it is this user's. */
export function insertLostFile(database, tableName, { id, projectId, authorId, sha256 = null }) {
  return database.run(
    `INSERT OR IGNORE INTO lostFiles (id, tableName, projectId, sha256)
     SELECT ?, ?, ?, ? WHERE ? = ${OWN_USER_ID}`,
    [id, tableName, projectId, sha256, authorId],
  );
}

/** Get the lost files with their path and byteCount, which are null if the phone lacks them too. */
export function getLostFiles(database) {
  return database.getAll(
    "SELECT lostFiles.*, path, byteCount FROM lostFiles LEFT JOIN localMedia USING (id)",
  );
}
