import { getPendingEdits } from "../../database/sync/pendingEdits";
import { getStoredRecords, upsertRecords } from "../../database/records";
import { addProvisionalFields, getRecordType } from "../../domain/records/recordTypes";
import { reconcilePendingEdit } from "./reconcilePendingEdit";

/** Check whether serverRecord comes from a reply that a newer one has overtaken. */
function isOutdated(tableName, serverRecord, storedRecord) {
  if (!storedRecord || serverRecord.rev > storedRecord.rev) {
    return false;
  }
  const { isComplete = () => true } = getRecordType(tableName, serverRecord);
  return (
    serverRecord.rev < storedRecord.rev || (isComplete(storedRecord) && !isComplete(serverRecord))
  );
}

/** Store records from any server reply. No pending edit is overwritten without a conflict copy. */
export async function applyServerRecords(database, tableName, serverRecords) {
  if (serverRecords.length === 0) {
    return;
  }
  await database.runTransaction(async (transaction) => {
    const recordIds = serverRecords.map(({ id }) => id);
    const storedRecords = await getStoredRecords(transaction, tableName, recordIds);
    const storedRecordsById = new Map(storedRecords.map((record) => [record.id, record]));
    const edits = await getPendingEdits(transaction, [...storedRecordsById.keys()]);
    const editsById = new Map(edits.map((edit) => [edit.recordId, edit]));

    const uneditedRecords = [];
    for (const receivedRecord of serverRecords) {
      const storedRecord = storedRecordsById.get(receivedRecord.id);
      const serverRecord = addProvisionalFields(tableName, receivedRecord, storedRecord);
      if (isOutdated(tableName, serverRecord, storedRecord)) {
        continue;
      }
      if (editsById.has(serverRecord.id)) {
        await reconcilePendingEdit(transaction, editsById.get(serverRecord.id), serverRecord);
      } else {
        uneditedRecords.push(serverRecord);
      }
    }
    await upsertRecords(transaction, tableName, uneditedRecords);
  });
}
