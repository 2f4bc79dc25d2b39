import { discardLocalRecord, insertLocalRecord } from "../../sync/localEdits";
import { decodeSyncState, SYNC_STATE_COLUMNS } from "../../sync/pendingEdits";
import { decodeRow, getRecord } from "../../records";

/**
 * Get a report's comments, oldest first, each with isPending and rejection. Unsent ones come last,
 * since only the server's times are in thread order.
 */
export async function getComments(database, reportId) {
  const rows = await database.getAll(
    `SELECT comments.*, ${SYNC_STATE_COLUMNS}
     FROM comments LEFT JOIN pendingEdits ON pendingEdits.recordId = comments.id
     WHERE reportId = ? ORDER BY CASE WHEN comments.rev > 0 THEN julianday(createdAt) END NULLS LAST, comments.rowid`,
    [reportId],
  );
  return rows.map((row) => ({ ...decodeRow("comments", row), ...decodeSyncState(row) }));
}

export async function insertComment(database, { id, reportId, authorId, text, isInternal }) {
  const { projectId } = await getRecord(database, "reports", reportId);
  const createdAt = new Date().toISOString();
  await insertLocalRecord(database, "comments", {
    id,
    projectId,
    reportId,
    authorId,
    text: text.trim(),
    isInternal,
    createdAt,
  });
}

/** Move the unsent comments of a report that never reached the server to the one that replaced it. */
export function moveComments(database, oldReportId, newReportId) {
  return database.run("UPDATE comments SET reportId = ? WHERE reportId = ?", [
    newReportId,
    oldReportId,
  ]);
}

export async function discardComments(database, reportId) {
  for (const { id } of await getComments(database, reportId)) {
    await discardLocalRecord(database, "comments", id);
  }
}
