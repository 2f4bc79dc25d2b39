import { insertConflictCopy } from "../../database/sync/conflictCopies";
import { deletePendingEdit, setServerRecord } from "../../database/sync/pendingEdits";
import { getStoredRecord, upsertRecords } from "../../database/records";
import { addDefaults } from "../../domain/records/recordDefaults";
import { addProvisionalFields, getRecordType } from "../../domain/records/recordTypes";
import { isDeepEqual } from "../../utils/structuralSharing";

/** Get the version on which the local edit was made, or null if it is no longer known. */
function getBaseRecord(edit, localRecord) {
  if (localRecord.rev === 0) {
    return getRecordType(edit.tableName, localRecord).newRecordFields ?? null;
  }
  return edit.serverRecord?.rev === localRecord.rev ? edit.serverRecord : null;
}

function hasSameContent(tableName, firstRecord, secondRecord) {
  const { getEditableFields } = getRecordType(tableName, firstRecord);
  const getContent = (record) => getEditableFields(addDefaults(tableName, record));
  return secondRecord !== null && isDeepEqual(getContent(firstRecord), getContent(secondRecord));
}

async function rebaseEdit(transaction, tableName, serverRecord, localFields) {
  await upsertRecords(transaction, tableName, [{ ...serverRecord, ...localFields }]);
  await setServerRecord(transaction, serverRecord);
}

/** Replace a pending edit with serverRecord, and keep the local work as a conflict copy. */
export async function resolveConflict(transaction, edit, serverRecord, code) {
  const { tableName, recordId } = edit;
  const localRecord = await getStoredRecord(transaction, tableName, recordId);
  const isOnlyDeletion =
    Boolean(localRecord.deletedAt) &&
    hasSameContent(
      tableName,
      { ...localRecord, deletedAt: null },
      getBaseRecord(edit, localRecord),
    );
  const needsCopy =
    !getRecordType(tableName, serverRecord).mergeFields &&
    !isOnlyDeletion &&
    !hasSameContent(tableName, localRecord, serverRecord);
  if (needsCopy) {
    await insertConflictCopy(transaction, { tableName, localRecord, serverRecord, code });
  }
  await deletePendingEdit(transaction, recordId);
  await upsertRecords(transaction, tableName, [
    addProvisionalFields(tableName, serverRecord, localRecord),
  ]);
}

/** Combine a record's pending edit with the version that the server has sent. */
export async function reconcilePendingEdit(transaction, edit, serverRecord) {
  const { tableName, recordId } = edit;
  const { getEditableFields, mergeFields } = getRecordType(tableName, serverRecord);
  const localRecord = await getStoredRecord(transaction, tableName, recordId);
  const baseRecord = getBaseRecord(edit, localRecord);
  const localFields = getEditableFields(localRecord);

  if (edit.mutation) {
    // A higher rev may be the unanswered mutation's own, so its reply decides.
    await rebaseEdit(transaction, tableName, serverRecord, {
      ...localFields,
      rev: localRecord.rev,
    });
  } else if (
    serverRecord.rev === localRecord.rev ||
    hasSameContent(tableName, serverRecord, baseRecord)
  ) {
    await rebaseEdit(transaction, tableName, serverRecord, localFields);
  } else if (mergeFields) {
    const mergedFields = mergeFields({ localRecord, serverRecord, baseRecord });
    await rebaseEdit(transaction, tableName, serverRecord, mergedFields);
  } else {
    await resolveConflict(transaction, edit, serverRecord, "rev_conflict");
  }
}
