import { produce } from "immer";

import { addDefaults, omitUnchangedDefaults } from "../../domain/records/recordDefaults";
import { getProjectId } from "../../domain/records/recordTypes";
import { deletePendingEdits, getPendingEdit } from "./pendingEdits";
import { deleteRecord, getStoredRecord, upsertRecords } from "../records";

async function writeEdit(transaction, tableName, storedRecord, record, isReady) {
  await upsertRecords(transaction, tableName, [record]);
  // Without a pending edit, storedRecord is the server's version. A new edit may correct what the
  // server rejected, so it clears the rejection. A new draft is ready from its first edit on.
  await transaction.run(
    `INSERT INTO pendingEdits
       (recordId, tableName, projectId, isReady, editCount, serverRecord, editedAt)
     VALUES (?, ?, ?, ?, 1, ?, ?)
     ON CONFLICT (recordId) DO UPDATE SET editCount = editCount + 1, rejection = NULL,
       editedAt = excluded.editedAt, isReady = isReady OR tableName = 'reports'`,
    [
      record.id,
      tableName,
      getProjectId(tableName, record),
      Number(isReady),
      storedRecord && JSON.stringify(storedRecord),
      new Date().toISOString(),
    ],
  );
}

/**
 * Insert a record that was created on this phone and queue it for a push. With isReady false, the
 * push waits for markRecordReady, or for a report's first edit.
 */
export function insertLocalRecord(database, tableName, record, { isReady = true } = {}) {
  return database.runTransaction((transaction) =>
    writeEdit(transaction, tableName, null, { ...record, rev: 0 }, isReady),
  );
}

/** Apply an immer recipe to a stored record, queue any change for a push and return the record. */
export function updateLocalRecord(database, tableName, recordId, recipe) {
  return database.runTransaction(async (transaction) => {
    const storedRecord = await getStoredRecord(transaction, tableName, recordId);
    if (!storedRecord) {
      throw new Error(`${tableName} has no row with id ${recordId}`);
    }
    const previousRecord = addDefaults(tableName, storedRecord);
    const record = produce(previousRecord, recipe);
    if (record !== previousRecord) {
      const newStoredRecord = omitUnchangedDefaults(tableName, record, storedRecord);
      await writeEdit(transaction, tableName, storedRecord, newStoredRecord, true);
    }
    return record;
  });
}

/** Release the push of a record that was inserted with isReady false. */
export function markRecordReady(database, recordId) {
  return database.run("UPDATE pendingEdits SET isReady = 1 WHERE recordId = ?", [recordId]);
}

/** Delete a record and its pending edit from this phone only. To sync a deletion, set deletedAt. */
export function discardLocalRecord(database, tableName, recordId) {
  return database.runTransaction(async (transaction) => {
    await deleteRecord(transaction, tableName, recordId);
    await deletePendingEdits(transaction, [recordId]);
  });
}

/** Drop a record's pending edit: restore the server's version, or delete it if there is none. */
export function revertLocalRecord(database, recordId) {
  return database.runTransaction(async (transaction) => {
    const edit = await getPendingEdit(transaction, recordId);
    if (edit?.serverRecord) {
      await upsertRecords(transaction, edit.tableName, [edit.serverRecord]);
      await deletePendingEdits(transaction, [recordId]);
    } else if (edit) {
      await discardLocalRecord(transaction, edit.tableName, recordId);
    }
  });
}
