import { addDefaults } from "../../domain/records/recordDefaults";
import { getConflictCopies } from "./conflictCopies";
import { getRejectedEdits } from "./pendingEdits";
import { getRecord } from "../records";

export const CONFLICT_TABLES = ["conflictCopies", "pendingEdits"];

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

async function addOwningReport(database, conflict) {
  const { tableName, record } = conflict;
  const report =
    tableName === "reports"
      ? record
      : await getRecord(database, "reports", record.reportId ?? record.inspectionId ?? null);
  return { ...conflict, reportId: report?.id ?? null, reportType: report?.reportType ?? null };
}

/**
 * Get the local versions that need the user's decision: conflict copies and rejected records.
 * Each has {id, isRejection, tableName, projectId, code, record, recordId, reportId, reportType}.
 */
export function getConflicts(database) {
  return database.runTransaction(async (transaction) => {
    const copies = await getConflictCopies(transaction);
    const rejectedEdits = await getRejectedEdits(transaction);
    const conflicts = [
      ...copies.map((copy) => ({ ...copy, isRejection: false })),
      ...(await Promise.all(rejectedEdits.map((edit) => convertRejectedEdit(transaction, edit)))),
    ];
    return Promise.all(conflicts.map((conflict) => addOwningReport(transaction, conflict)));
  });
}
