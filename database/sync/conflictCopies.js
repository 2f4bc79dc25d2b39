import { isRefusedDeletion } from "../../domain/conflicts/conflictPolicy";
import { addDefaults } from "../../domain/records/recordDefaults";
import { getProjectId } from "../../domain/records/recordTypes";
import { selectRecords, upsertRecords } from "../records";

/**
 * Keep localRecord, which lost to serverRecord for the reason code (an API error code). baseRecord
 * is the version that both started from, if any, and editedAt the time of the last local edit.
 */
export function insertConflictCopy(
  database,
  { tableName, baseRecord = null, localRecord, serverRecord, code, editedAt = null },
) {
  const createdAt = new Date().toISOString();
  return upsertRecords(database, "conflictCopies", [
    {
      id: `${localRecord.id}:${localRecord.rev}:${createdAt}`,
      tableName,
      recordId: serverRecord.id,
      projectId: getProjectId(tableName, localRecord),
      code,
      createdAt,
      editedAt,
      record: localRecord,
      baseRecord,
      isRefusedDeletion: isRefusedDeletion(tableName, localRecord, serverRecord),
    },
  ]);
}

/** Get the conflict copies, newest first. recordId names the server's record that won. */
export async function getConflictCopies(database) {
  const copies = await selectRecords(database, "conflictCopies", "ORDER BY rowid DESC");
  return copies.map((copy) => ({ ...copy, record: addDefaults(copy.tableName, copy.record) }));
}
