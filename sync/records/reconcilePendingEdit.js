import { moveComments } from "../../database/queries/reports/comments";
import { moveIncomingRecordings } from "../../database/queries/voiceNotes";
import { getStoredRecord, upsertRecords } from "../../database/records";
import { insertConflictCopy } from "../../database/sync/conflictCopies";
import { deferConflict, hasOpenEditor } from "../../database/sync/deferredConflicts";
import { revertLocalRecord } from "../../database/sync/localEdits";
import { deletePendingEdits, setServerRecord } from "../../database/sync/pendingEdits";
import { getConflictPolicy, isRefusedDeletion } from "../../domain/conflicts/conflictPolicy";
import { addDefaults } from "../../domain/records/recordDefaults";
import {
  addProvisionalFields,
  getRecordType,
  omitsLocalFields,
} from "../../domain/records/recordTypes";
import { isDeepEqual } from "../../utils/structuralSharing";
import { mergeWithoutCopy } from "../conflicts/mergeWithoutCopy";

/** Get the version on which the local edit was made, or null if it is not known. */
function getBaseRecord(edit, localRecord) {
  if (localRecord.rev === 0) {
    return getRecordType(edit.tableName, localRecord).newRecordFields ?? null;
  }
  return (
    [edit.serverRecord, edit.baseRecord].find((record) => record?.rev === localRecord.rev) ?? null
  );
}

async function getVersions(transaction, edit, serverRecord) {
  const localRecord = await getStoredRecord(transaction, edit.tableName, edit.recordId);
  return { baseRecord: getBaseRecord(edit, localRecord), localRecord, serverRecord };
}

function hasSameContent(tableName, firstRecord, secondRecord) {
  const { getEditableFields } = getRecordType(tableName, firstRecord);
  const getContent = (record) => getEditableFields(addDefaults(tableName, record));
  return secondRecord !== null && isDeepEqual(getContent(firstRecord), getContent(secondRecord));
}

function needsCopy(tableName, { baseRecord, localRecord, serverRecord }) {
  // The copy of a refused deletion is what tells the user that the photo stays.
  if (isRefusedDeletion(tableName, localRecord, serverRecord)) return true;
  const isOnlyDeletion =
    Boolean(localRecord.deletedAt) &&
    hasSameContent(tableName, { ...localRecord, deletedAt: null }, baseRecord);
  return (
    getConflictPolicy(tableName, serverRecord) !== "merge" &&
    !isOnlyDeletion &&
    (!hasSameContent(tableName, localRecord, serverRecord) ||
      omitsLocalFields(tableName, serverRecord, localRecord))
  );
}

/** Keep the edit pending as serverRecord with the editable fields of editedRecord, on rev. */
async function rebaseEdit(transaction, tableName, serverRecord, editedRecord, rev) {
  const fields = getRecordType(tableName, serverRecord).getEditableFields(editedRecord);
  await upsertRecords(transaction, tableName, [{ ...serverRecord, ...fields, rev }]);
  await setServerRecord(transaction, serverRecord, rev);
}

async function replaceEdit(transaction, tableName, { localRecord, serverRecord }) {
  await deletePendingEdits(transaction, [localRecord.id]);
  await upsertRecords(transaction, tableName, [
    addProvisionalFields(tableName, serverRecord, localRecord),
  ]);
}

/** Replace a pending edit with serverRecord, and keep the local work as a conflict copy. */
export async function resolveConflict(transaction, edit, serverRecord, code) {
  const { tableName } = edit;
  const versions = await getVersions(transaction, edit, serverRecord);
  if (needsCopy(tableName, versions)) {
    await insertConflictCopy(transaction, {
      tableName,
      ...versions,
      code,
      editedAt: edit.editedAt,
    });
  }
  await replaceEdit(transaction, tableName, versions);
}

/** The server's record under another ID takes the place of the edited one, which becomes its copy. */
export async function resolveDuplicate(transaction, edit, serverRecord, code) {
  const { tableName, recordId, editedAt } = edit;
  const localRecord = await getStoredRecord(transaction, tableName, recordId);
  await insertConflictCopy(transaction, { tableName, localRecord, serverRecord, code, editedAt });
  await revertLocalRecord(transaction, recordId);
  if (localRecord.rev === 0) {
    await moveComments(transaction, recordId, serverRecord.id);
    await moveIncomingRecordings(transaction, recordId, serverRecord.id);
  }
}

/**
 * Handle a version of the edited record that conflicts with the edit: merge the two if that needs
 * no decision, else make a conflict copy. An open editor defers the copy, so that input stays whole.
 */
export async function handleConflict(transaction, edit, serverRecord, code) {
  const { tableName, recordId } = edit;
  const versions = await getVersions(transaction, edit, serverRecord);
  const mergedRecord = await mergeWithoutCopy(transaction, tableName, versions, code);
  if (mergedRecord) {
    await (hasSameContent(tableName, mergedRecord, serverRecord)
      ? replaceEdit(transaction, tableName, versions)
      : rebaseEdit(transaction, tableName, serverRecord, mergedRecord, serverRecord.rev));
  } else if (needsCopy(tableName, versions) && (await hasOpenEditor(transaction, recordId))) {
    await deferConflict(transaction, recordId, { code, serverRecord });
  } else {
    await resolveConflict(transaction, edit, serverRecord, code);
  }
}

/** Combine a record's pending edit with the version that the server has sent. */
export async function reconcilePendingEdit(transaction, edit, serverRecord) {
  const { tableName, deferredConflict } = edit;
  const deferredRecord = deferredConflict?.serverRecord;
  if (deferredRecord?.id === serverRecord.id && deferredRecord.rev >= serverRecord.rev) {
    return;
  }
  const { baseRecord, localRecord } = await getVersions(transaction, edit, serverRecord);
  if (edit.mutation) {
    // A higher rev may be the unanswered mutation's own, so its reply decides.
    await rebaseEdit(transaction, tableName, serverRecord, localRecord, localRecord.rev);
  } else if (
    serverRecord.rev === localRecord.rev ||
    (hasSameContent(tableName, serverRecord, baseRecord) &&
      !omitsLocalFields(tableName, serverRecord, localRecord))
  ) {
    await rebaseEdit(transaction, tableName, serverRecord, localRecord, serverRecord.rev);
  } else {
    await handleConflict(transaction, edit, serverRecord, "rev_conflict");
  }
}
