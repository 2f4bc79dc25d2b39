import { deferConflict, hasOpenEditor } from "../../database/sync/deferredConflicts";
import {
  deletePendingEdits,
  getPendingEdit,
  getPendingEdits,
  setBaseRecord,
  setMutation,
  setRejection,
} from "../../database/sync/pendingEdits";
import { getStoredRecord, getStoredRecords, upsertRecords } from "../../database/records";
import { removeProjects } from "../../database/sync/unsyncedWork";
import { getRecordType } from "../../domain/records/recordTypes";
import { applyServerRecords } from "./applyServerRecords";
import { handleConflict, resolveDuplicate } from "./reconcilePendingEdit";

/** Get the record in a reply's body with the keys that only the phone stores, or null. */
function readServerRecord(tableName, localRecord, body) {
  const record = body?.[getRecordType(tableName, localRecord).key];
  const { id, reportType } = localRecord;
  return record ? { id, ...(reportType && { reportType }), ...record } : null;
}

const hasNewerEdit = (edit) => edit.editCount !== edit.sentEditCount;

/** Keep an edit that was made during the request pending, on the version that was sent. */
async function rebaseNewerEdit(transaction, { edit, localRecord, body }) {
  const sentRecord = edit.mutation[getRecordType(edit.tableName, localRecord).key];
  await setMutation(transaction, edit.recordId, null);
  await setBaseRecord(transaction, edit.recordId, { ...sentRecord, rev: body.appliedRev });
}

/** Acknowledge edits of one table together, since a submission can wait for hundreds of photos. */
async function acknowledgeEdits(transaction, tableName, edits, bodiesById) {
  const editsById = new Map(edits.map((edit) => [edit.recordId, edit]));
  const localRecords = await getStoredRecords(transaction, tableName, [...editsById.keys()]);
  const replies = localRecords.map((localRecord) => ({
    localRecord,
    edit: editsById.get(localRecord.id),
    body: bodiesById.get(localRecord.id),
  }));
  await upsertRecords(
    transaction,
    tableName,
    replies.map(({ localRecord, body }) => ({ ...localRecord, rev: body.appliedRev })),
  );
  await deletePendingEdits(
    transaction,
    edits.filter((edit) => !hasNewerEdit(edit)).map(({ recordId }) => recordId),
  );
  for (const reply of replies.filter(({ edit }) => hasNewerEdit(edit))) {
    await rebaseNewerEdit(transaction, reply);
  }
  const serverRecords = replies.flatMap(
    ({ localRecord, body }) => readServerRecord(tableName, localRecord, body) ?? [],
  );
  await applyServerRecords(transaction, tableName, serverRecords);
  // Another reply may have brought a later version while this one was on its way.
  const laterRecords = replies
    .filter(({ edit, body }) => edit.serverRecord?.rev > body.appliedRev)
    .map(({ edit }) => edit.serverRecord);
  await applyServerRecords(transaction, tableName, laterRecords);
}

/** Store acknowledgements, given as a Map of reply bodies by record ID. */
export function applyAcknowledgements(database, bodiesById) {
  return database.runTransaction(async (transaction) => {
    const edits = await getPendingEdits(transaction, [...bodiesById.keys()]);
    for (const tableName of new Set(edits.map((edit) => edit.tableName))) {
      const tableEdits = edits.filter((edit) => edit.tableName === tableName);
      await acknowledgeEdits(transaction, tableName, tableEdits, bodiesById);
    }
  });
}

/** The server allows one record where the edit would make two, as for a daily report's date. */
async function handleDuplicate(transaction, edit, serverRecord, code) {
  if (await hasOpenEditor(transaction, edit.recordId)) {
    await deferConflict(transaction, edit.recordId, { code, serverRecord });
  } else {
    await resolveDuplicate(transaction, edit, serverRecord, code);
    await applyServerRecords(transaction, edit.tableName, [serverRecord]);
  }
}

/** Store a 4xx reply: a conflict if it carries the server's record, otherwise a rejection. */
export function applyRejection(database, recordId, { code, message, fields, body }) {
  return database.runTransaction(async (transaction) => {
    const edit = await getPendingEdit(transaction, recordId);
    if (!edit) {
      return;
    }
    await setMutation(transaction, recordId, null);
    const localRecord = await getStoredRecord(transaction, edit.tableName, recordId);
    const serverRecord = readServerRecord(edit.tableName, localRecord, body);
    if (serverRecord?.id === recordId) {
      await (code === "rev_conflict" && serverRecord.rev > localRecord.rev
        ? applyServerRecords(transaction, edit.tableName, [serverRecord])
        : handleConflict(transaction, edit, serverRecord, code));
    } else if (!hasNewerEdit(edit)) {
      // A newer edit may have removed the cause, so it is pushed before anything is decided.
      await (serverRecord
        ? handleDuplicate(transaction, edit, serverRecord, code)
        : setRejection(transaction, recordId, { code, message, fields }));
    }
    if (edit.tableName === "projects" && code === "not_found" && !edit.serverRecord) {
      // The server has the project, but an admin has removed its creator.
      await removeProjects(transaction, [recordId]);
    }
  });
}
