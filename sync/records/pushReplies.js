import { deferConflict, hasOpenEditor } from "../../database/sync/deferredConflicts";
import {
  deletePendingEdit,
  getPendingEdit,
  setBaseRecord,
  setMutation,
  setRejection,
} from "../../database/sync/pendingEdits";
import { getStoredRecord, upsertRecords } from "../../database/records";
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

/** Clear the answered mutation, and run handleReply in the same transaction. */
function settleMutation(database, recordId, body, handleReply) {
  return database.runTransaction(async (transaction) => {
    const edit = await getPendingEdit(transaction, recordId);
    if (!edit) {
      return;
    }
    await setMutation(transaction, recordId, null);
    const localRecord = await getStoredRecord(transaction, edit.tableName, recordId);
    await handleReply(transaction, {
      edit,
      localRecord,
      serverRecord: readServerRecord(edit.tableName, localRecord, body),
      hasNewerEdit: edit.editCount !== edit.sentEditCount,
    });
  });
}

/** Store an acknowledgement. An edit made during the request stays pending on appliedRev. */
export function applyAcknowledgement(database, recordId, body) {
  return settleMutation(database, recordId, body, async (transaction, reply) => {
    const { edit, localRecord, serverRecord, hasNewerEdit } = reply;
    await upsertRecords(transaction, edit.tableName, [{ ...localRecord, rev: body.appliedRev }]);
    if (hasNewerEdit) {
      const sentRecord = edit.mutation[getRecordType(edit.tableName, localRecord).key];
      await setBaseRecord(transaction, recordId, { ...sentRecord, rev: body.appliedRev });
    } else {
      await deletePendingEdit(transaction, recordId);
    }
    // Another reply may have brought a later version while this one was on its way.
    const laterRecord = edit.serverRecord?.rev > body.appliedRev ? edit.serverRecord : null;
    for (const record of [serverRecord, laterRecord].filter(Boolean)) {
      await applyServerRecords(transaction, edit.tableName, [record]);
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
  return settleMutation(database, recordId, body, async (transaction, reply) => {
    const { edit, localRecord, serverRecord, hasNewerEdit } = reply;
    if (serverRecord?.id === recordId) {
      await (code === "rev_conflict" && serverRecord.rev > localRecord.rev
        ? applyServerRecords(transaction, edit.tableName, [serverRecord])
        : handleConflict(transaction, edit, serverRecord, code));
    } else if (!hasNewerEdit) {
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
