import { addDefaults } from "../../domain/records/recordDefaults";
import { getConflictCopies } from "./conflictCopies";
import { getDeferredEdits, getRejectedEdits } from "./pendingEdits";
import { getRecord } from "../records";

export const CONFLICT_TABLES = ["conflictCopies", "pendingEdits", "reports"];

async function convertRejectedEdit(
  database,
  { recordId, tableName, projectId, rejection, serverRecord },
) {
  const record = await getRecord(database, tableName, recordId);
  const { code, fields } = rejection;
  return {
    id: recordId,
    isRejection: true,
    tableName,
    recordId,
    projectId,
    code,
    fields,
    record,
    serverRecord: serverRecord && addDefaults(tableName, serverRecord),
  };
}

async function convertDeferredEdit(database, { recordId, tableName, projectId, deferredConflict }) {
  return {
    id: recordId,
    isRejection: false,
    isDeferred: true,
    tableName,
    recordId,
    projectId,
    code: deferredConflict.code,
    record: await getRecord(database, tableName, recordId),
    serverRecord: deferredConflict.serverRecord,
  };
}

async function convertCopy(database, copy) {
  const serverRecord = await getRecord(database, copy.tableName, copy.recordId);
  return { ...copy, isRejection: false, serverRecord };
}

function isSubmissionUndone({ tableName, record, serverRecord }) {
  return (
    tableName === "reports" &&
    record.state !== "draft" &&
    (serverRecord?.state ?? "draft") === "draft"
  );
}

async function addOwningReport(database, conflict) {
  const { tableName, record } = conflict;
  const report =
    tableName === "reports"
      ? record
      : await getRecord(database, "reports", record.reportId ?? record.inspectionId ?? null);
  return {
    ...conflict,
    reportId: report?.id ?? null,
    reportType: report?.reportType ?? null,
    isSubmissionUndone: isSubmissionUndone(conflict),
  };
}

/**
 * Get the local versions that need the user's decision: conflict copies, conflicts that an open
 * editor defers, and rejected records. Each has {id, isRejection, isDeferred, isSubmissionUndone,
 * tableName, projectId, code, record, serverRecord, recordId, reportId, reportType}. The copy of
 * a photo may have isRefusedDeletion.
 */
export function getConflicts(database) {
  return database.runTransaction(async (transaction) => {
    const copies = await getConflictCopies(transaction);
    const rejectedEdits = await getRejectedEdits(transaction);
    const deferredEdits = await getDeferredEdits(transaction);
    const conflicts = await Promise.all([
      ...deferredEdits.map((edit) => convertDeferredEdit(transaction, edit)),
      ...copies.map((copy) => convertCopy(transaction, copy)),
      ...rejectedEdits.map((edit) => convertRejectedEdit(transaction, edit)),
    ]);
    return Promise.all(conflicts.map((conflict) => addOwningReport(transaction, conflict)));
  });
}
