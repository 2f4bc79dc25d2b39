import { discardLocalRecord } from "./localEdits";

/** Delete a new draft if it has never been edited and nothing is on its way into it. */
export function discardUntouchedDraft(database, reportId) {
  return database.runTransaction(async (transaction) => {
    const row = await transaction.getFirst(
      `SELECT 1 FROM pendingEdits WHERE recordId = ? AND NOT isReady AND NOT EXISTS (
         SELECT 1 FROM incomingPhotos WHERE instr(details, recordId)
         UNION ALL SELECT 1 FROM incomingRecordings WHERE instr(document, recordId)
       )`,
      [reportId],
    );
    if (row) await discardLocalRecord(transaction, "reports", reportId);
  });
}
