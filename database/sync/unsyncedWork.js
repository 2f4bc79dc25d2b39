import { PULLED_TYPES } from "../../domain/records/recordTypes";
import { buildConflictCopyReferenceQuery, buildReferenceQuery } from "./references";
import { deleteCursor } from "./syncCursors";

export const UNSYNCED_WORK_TABLES = [
  "pendingEdits",
  "uploads",
  "incomingPhotos",
  "incomingRecordings",
  "conflictCopies",
  "problemReports",
];

const PROJECT_TABLES = new Set(PULLED_TYPES.map((type) => type.tableName));

const getMediaPaths = (type) => [...type.photoPaths, ...type.voiceNotePaths];

// The records that exist or differ only on this phone, and the media that they reference.
const UNSYNCED_RECORD_IDS = `
  SELECT recordId FROM pendingEdits
  UNION SELECT id FROM uploads
  UNION SELECT recordId FROM conflictCopies WHERE tableName = 'photos'
  UNION ${buildReferenceQuery(getMediaPaths, "record.id IN (SELECT recordId FROM pendingEdits)")}
  UNION ${buildConflictCopyReferenceQuery(getMediaPaths)}`;

/**
 * Count what only this phone holds: editCount, rejectedCount, uploadCount, conflictCount,
 * problemCount and their sum, totalCount. A photo that awaits upload counts once, as an upload.
 */
export async function countUnsyncedWork(database) {
  const counts = await database.getFirst(
    `SELECT
       (SELECT count(*) FROM pendingEdits
        WHERE rejection IS NULL AND (isReady OR tableName != 'reports')
          AND recordId NOT IN (SELECT id FROM pendingUploads)) AS editCount,
       (SELECT count(*) FROM pendingEdits
        WHERE rejection IS NOT NULL AND recordId NOT IN (SELECT id FROM pendingUploads))
         AS rejectedCount,
       (SELECT count(*) FROM (SELECT id FROM pendingUploads UNION SELECT id FROM incomingPhotos
        UNION SELECT id FROM incomingRecordings)) AS uploadCount,
       (SELECT count(*) FROM conflictCopies) AS conflictCount,
       (SELECT count(*) FROM problemReports) AS problemCount`,
  );
  return { ...counts, totalCount: Object.values(counts).reduce((sum, count) => sum + count) };
}

/** Delete a project's cursor and every row of it that is not unsynced work. */
export function deleteSyncedRecords(database, projectId) {
  return database.runTransaction(async (transaction) => {
    await deleteCursor(transaction, projectId);
    for (const tableName of PROJECT_TABLES) {
      await transaction.run(
        `DELETE FROM ${tableName} WHERE projectId = ? AND id NOT IN (${UNSYNCED_RECORD_IDS})`,
        [projectId],
      );
    }
  });
}

/** Delete a project that the user has lost. If it holds unsynced work, keep that and hide it. */
export function removeProject(database, projectId) {
  return database.runTransaction(async (transaction) => {
    await deleteSyncedRecords(transaction, projectId);
    await transaction.run(
      `DELETE FROM projects WHERE id = ? AND NOT EXISTS (
         SELECT 1 FROM pendingEdits WHERE projectId = projects.id
         UNION ALL SELECT 1 FROM uploads WHERE projectId = projects.id
         UNION ALL SELECT 1 FROM conflictCopies WHERE projectId = projects.id
       )`,
      [projectId],
    );
    await transaction.run("UPDATE projects SET isRemoved = 1 WHERE id = ? AND NOT isRemoved", [
      projectId,
    ]);
  });
}
