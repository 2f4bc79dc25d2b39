import { PULLED_TYPES } from "../../domain/records/recordTypes";
import { buildConflictCopyReferenceQuery, buildReferenceQuery } from "./references";
import { deleteCursors, rewindCursors } from "./syncCursors";

export const UNSYNCED_WORK_TABLES = [
  "pendingEdits",
  "uploads",
  "incomingPhotos",
  "incomingRecordings",
  "conflictCopies",
  "problemReports",
  "unverifiedRecords",
  "lostFiles",
];

const ID_LIST = "(SELECT value FROM json_each(?))";
const PROJECT_TABLES = new Set(PULLED_TYPES.map((type) => type.tableName));

const getMediaPaths = (type) => [...type.photoPaths, ...type.voiceNotePaths];

// The records that exist or differ only on this phone, and the media that they reference.
const UNSYNCED_RECORD_IDS = `
  SELECT recordId FROM pendingEdits
  UNION SELECT id FROM uploads
  UNION SELECT id FROM lostFiles
  UNION SELECT recordId FROM unverifiedRecords WHERE isOwn
  UNION SELECT recordId FROM conflictCopies WHERE tableName = 'photos'
  UNION ${buildReferenceQuery(getMediaPaths, "record.id IN (SELECT recordId FROM pendingEdits)")}
  UNION ${buildConflictCopyReferenceQuery(getMediaPaths)}`;

/**
 * Count what only this phone holds: editCount, rejectedCount, uploadCount, conflictCount,
 * problemCount and their sum, totalCount. A photo that awaits upload counts once, as an upload.
 * After a restore of the server, the user's records count as edits until they have been compared.
 */
export async function countUnsyncedWork(database) {
  const counts = await database.getFirst(
    `SELECT
       (SELECT count(*) FROM pendingEdits
        WHERE rejection IS NULL AND (isReady OR tableName != 'reports')
          AND recordId NOT IN (SELECT id FROM pendingUploads))
         + (SELECT count(*) FROM unverifiedRecords
            WHERE isOwn AND recordId NOT IN (SELECT recordId FROM pendingEdits)) AS editCount,
       (SELECT count(*) FROM pendingEdits
        WHERE rejection IS NOT NULL AND recordId NOT IN (SELECT id FROM pendingUploads))
         AS rejectedCount,
       (SELECT count(*) FROM (SELECT id FROM pendingUploads UNION SELECT id FROM incomingPhotos
        UNION SELECT id FROM incomingRecordings UNION SELECT id FROM lostFiles)) AS uploadCount,
       (SELECT count(*) FROM conflictCopies) AS conflictCount,
       (SELECT count(*) FROM problemReports) AS problemCount`,
  );
  return { ...counts, totalCount: Object.values(counts).reduce((sum, count) => sum + count) };
}

/** Delete every row of the projects that is not unsynced work, and rewind their cursors. */
export function deleteSyncedRecords(database, projectIds) {
  return database.runTransaction(async (transaction) => {
    await rewindCursors(transaction, projectIds);
    for (const tableName of PROJECT_TABLES) {
      await transaction.run(
        `DELETE FROM ${tableName} WHERE projectId IN ${ID_LIST} AND id NOT IN (${UNSYNCED_RECORD_IDS})`,
        [JSON.stringify(projectIds)],
      );
    }
  });
}

/**
 * Apply a pull's movedPhotos. A photo stays only for unsynced work, since the pull of its new
 * project brings it again. A pending edit learns of the move from its push.
 */
export async function applyPhotoMoves(transaction, moves) {
  for (const { id, targetProjectId, rev } of moves) {
    const isOutdated = "id = ?1 AND rev < ?2 AND id NOT IN (SELECT recordId FROM pendingEdits)";
    await transaction.run(
      `DELETE FROM photos WHERE ${isOutdated} AND id NOT IN (${UNSYNCED_RECORD_IDS})`,
      [id, rev],
    );
    await transaction.run(
      `UPDATE photos SET projectId = ?3, parentType = 'project', parentId = ?3
       WHERE ${isOutdated} AND id NOT IN (SELECT recordId FROM unverifiedRecords)`,
      [id, rev, targetProjectId],
    );
  }
}

/** Delete projects that the user has lost. If one holds unsynced work, keep that and hide it. */
export function removeProjects(database, projectIds) {
  const parameters = [JSON.stringify(projectIds)];
  return database.runTransaction(async (transaction) => {
    await deleteSyncedRecords(transaction, projectIds);
    await deleteCursors(transaction, projectIds);
    await transaction.run(
      `DELETE FROM projects WHERE id IN ${ID_LIST} AND NOT EXISTS (
         SELECT 1 FROM pendingEdits WHERE projectId = projects.id
         UNION ALL SELECT 1 FROM uploads WHERE projectId = projects.id
         UNION ALL SELECT 1 FROM lostFiles WHERE projectId = projects.id
         UNION ALL SELECT 1 FROM conflictCopies WHERE projectId = projects.id
       )`,
      parameters,
    );
    await transaction.run(
      `UPDATE projects SET isRemoved = 1 WHERE id IN ${ID_LIST} AND NOT isRemoved`,
      parameters,
    );
  });
}
