// Compares the records that the phone held before a restore with those that the server has now.
import { getProject } from "../../database/queries/projects";
import { getStoredRecord, upsertRecords } from "../../database/records";
import { insertConflictCopy } from "../../database/sync/conflictCopies";
import {
  getOwnUserId,
  insertLostFile,
  queueResend,
  takeUnverifiedRecords,
} from "../../database/sync/epochs";
import { discardLocalRecord } from "../../database/sync/localEdits";
import { getPendingEdit, setMutation } from "../../database/sync/pendingEdits";
import { getConflictPolicy } from "../../domain/conflicts/conflictPolicy";
import { addDefaults } from "../../domain/records/recordDefaults";
import {
  addProvisionalFields,
  getRecordType,
  omitsLocalFields,
} from "../../domain/records/recordTypes";
import { isDeepEqual } from "../../utils/structuralSharing";
import { reconcilePendingEdit, resolveConflict } from "../records/reconcilePendingEdit";

const NO_FILE_FIELDS = { remoteKey: null, sha256: null, receivedAt: null };

/** Only the server locks a report, when it holds all of the files. */
function removeLock(record) {
  return record.state === "locked" ? { ...record, state: "submitted" } : record;
}

function hasSameContent(tableName, firstRecord, secondRecord) {
  const { getEditableFields = () => null } = getRecordType(tableName, firstRecord);
  const getContent = (record) => getEditableFields(addDefaults(tableName, removeLock(record)));
  return isDeepEqual(getContent(firstRecord), getContent(secondRecord));
}

async function resendOnServerRecord(transaction, tableName, localRecord, serverRecord) {
  const { getEditableFields } = getRecordType(tableName, localRecord);
  const record = { ...serverRecord, ...getEditableFields(removeLock(localRecord)) };
  await upsertRecords(transaction, tableName, [record]);
  await queueResend(transaction, tableName, record, serverRecord);
}

/**
 * Revisions of the two epochs are comparable only if isFromBackup: serverRecord is then a version
 * in the history of the phone's, or a later one, and nobody has changed it since the restore.
 */
async function verifyRecord(transaction, { tableName, isOwn }, receivedRecord, isFromBackup) {
  const localRecord = await getStoredRecord(transaction, tableName, receivedRecord.id);
  const serverRecord = addProvisionalFields(tableName, receivedRecord, localRecord);
  const edit = await getPendingEdit(transaction, serverRecord.id);
  if (localRecord?.remoteKey && !serverRecord.remoteKey) {
    await insertLostFile(transaction, tableName, localRecord);
  }
  const isMerged = getConflictPolicy(tableName, serverRecord) === "merge";
  const hasOwnWork =
    localRecord &&
    (edit || (isOwn && !isMerged && !hasSameContent(tableName, localRecord, serverRecord)));
  if (!hasOwnWork) {
    return upsertRecords(transaction, tableName, [serverRecord]);
  }
  if (isMerged) {
    await setMutation(transaction, serverRecord.id, null);
    return reconcilePendingEdit(transaction, { ...edit, mutation: null }, serverRecord);
  }
  const hasLostNothing =
    localRecord.rev === 0 || (isFromBackup && serverRecord.rev >= localRecord.rev);
  if (hasLostNothing) {
    return edit
      ? reconcilePendingEdit(transaction, edit, serverRecord)
      : upsertRecords(transaction, tableName, [serverRecord]);
  }
  const isEarlierVersion =
    isFromBackup ||
    serverRecord.rev === 0 ||
    (edit?.serverRecord &&
      hasSameContent(tableName, edit.serverRecord, serverRecord) &&
      !omitsLocalFields(tableName, serverRecord, localRecord));
  if (isEarlierVersion) {
    return resendOnServerRecord(transaction, tableName, localRecord, serverRecord);
  }
  // The two versions have no known common one.
  await queueResend(transaction, tableName, localRecord, null);
  const unbasedEdit = await getPendingEdit(transaction, serverRecord.id);
  return resolveConflict(transaction, unbasedEdit, serverRecord, "rev_conflict");
}

/** Store those of serverRecords that the phone holds from before a restore, and return the rest. */
export async function verifyRecords(transaction, serverRecords, isFromBackup) {
  const recordsById = new Map(serverRecords.map((record) => [record.id, record]));
  const marks = await takeUnverifiedRecords(transaction, "recordId", [...recordsById.keys()]);
  for (const mark of marks) {
    await verifyRecord(transaction, mark, recordsById.get(mark.recordId), isFromBackup);
    recordsById.delete(mark.recordId);
  }
  return [...recordsById.values()];
}

async function resendLostRecord(transaction, tableName, record, edit) {
  if (record.remoteKey) {
    await insertLostFile(transaction, tableName, record);
  }
  const isPushed = Boolean(getRecordType(tableName, record).getEditableFields);
  if (isPushed) {
    const newRecord = { ...removeLock(record), ...(record.remoteKey && NO_FILE_FIELDS), rev: 0 };
    await upsertRecords(transaction, tableName, [newRecord]);
  }
  if (isPushed && !(edit && record.rev === 0)) {
    await queueResend(transaction, tableName, record, null);
  }
}

async function settleLostRecord(transaction, { recordId, tableName, isOwn }) {
  const record = await getStoredRecord(transaction, tableName, recordId);
  if (!record) {
    return;
  }
  const edit = await getPendingEdit(transaction, recordId);
  // An analysis job, whose edits are always merged, cannot be created by a push.
  if ((isOwn || edit) && getConflictPolicy(tableName, record) !== "merge") {
    const canCreate =
      getRecordType(tableName, record).isShared ||
      record.authorId === (await getOwnUserId(transaction));
    if (canCreate) {
      await resendLostRecord(transaction, tableName, record, edit);
      return;
    }
    const versions = { localRecord: record, serverRecord: record };
    await insertConflictCopy(transaction, { tableName, ...versions, code: "not_found" });
  }
  await discardLocalRecord(transaction, tableName, recordId);
}

/** Queue again those of projectIds that the user created and that a restore may have lost. */
export async function settleLostProjects(transaction, projectIds) {
  const userId = await getOwnUserId(transaction);
  const marks = await takeUnverifiedRecords(transaction, "recordId", projectIds);
  for (const { recordId, tableName, isOwn } of marks) {
    const project = await getStoredRecord(transaction, tableName, recordId);
    const edit = await getPendingEdit(transaction, recordId);
    if (project?.authorId === userId && (await getProject(transaction, recordId))) {
      await resendLostRecord(transaction, tableName, project, edit);
    } else if (project) {
      if (isOwn && !edit) {
        const versions = { localRecord: project, serverRecord: project };
        await insertConflictCopy(transaction, { tableName, ...versions, code: "not_found" });
      }
      // If the project returns, its revisions start again.
      await upsertRecords(transaction, tableName, [{ ...project, rev: 0 }]);
    }
  }
}

/**
 * Handle the records that the server lacks, once it has sent all that it has of the projects. The
 * user's own are queued again, and a colleague's are left to that colleague's phone.
 */
export async function settleLostRecords(transaction, projectIds) {
  const marks = await takeUnverifiedRecords(transaction, "projectId", projectIds);
  for (const mark of marks) {
    await settleLostRecord(transaction, mark);
  }
}
