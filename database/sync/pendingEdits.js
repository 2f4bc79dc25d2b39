import { RECORD_TYPES } from "../../domain/records/recordTypes";
import { buildReferenceQuery } from "./references";
import { UNEDITED_PHOTO_IDS } from "./uneditedPhotos";

const AWAITED_RECORD_IDS = buildReferenceQuery(
  (type) => type.waitsFor,
  "record.id = edit.recordId",
);

const PARENT_TABLE_NAMES = new Set(
  RECORD_TYPES.filter((type) => type.isParent).map((type) => `'${type.tableName}'`),
);

// A submission freezes its photos' editable fields, and takes the defaults for a photo that has
// not arrived. A new photo that has the defaults can therefore follow it.
const DEFERRABLE_PHOTO_IDS = `SELECT recordId FROM pendingEdits
  WHERE isReady AND mutation IS NULL AND recordId IN (${UNEDITED_PHOTO_IDS})`;

// An edit waits while a record in its type's waitsFor still has to be pushed. A rejected record
// makes no other wait, except a parent that the server does not have. Within one table, an edit
// waits only for an earlier one, so that no cycle can form.
const HAS_PENDING_DEPENDENCY = `EXISTS (
  SELECT 1 FROM pendingEdits AS dependency
  WHERE dependency.recordId IN (${AWAITED_RECORD_IDS})
    AND (dependency.tableName != edit.tableName OR dependency.rowid < edit.rowid)
    AND NOT (
      edit.recordId IN (SELECT id FROM reports WHERE id = edit.recordId AND state != 'draft')
      AND dependency.recordId IN (${DEFERRABLE_PHOTO_IDS})
    )
    AND (
      dependency.rejection IS NULL
      OR (dependency.tableName IN (${[...PARENT_TABLE_NAMES]}) AND dependency.serverRecord IS NULL)
    )
)`;

// The server refuses to move a photo that a report or roof references, so the edit that removes
// the reference goes first.
const IS_AWAITING_DETACHMENT = `(
  edit.tableName = 'photos' AND edit.serverRecord ->> 'projectId' IS NOT edit.projectId
  AND EXISTS (
    SELECT 1 FROM pendingEdits AS owner
    LEFT JOIN reports ON reports.id = owner.recordId LEFT JOIN roofs ON roofs.id = owner.recordId
    WHERE owner.tableName IN ('reports', 'roofs')
      AND owner.projectId = edit.serverRecord ->> 'projectId' AND owner.rejection IS NULL
      AND (instr(owner.serverRecord, edit.recordId) OR instr(owner.mutation, edit.recordId))
      AND NOT instr(coalesce(reports.document, roofs.document), edit.recordId)
  )
)`;

const IS_PUSHABLE = `edit.isReady AND edit.rejection IS NULL AND edit.deferredConflict IS NULL
  AND NOT EXISTS (SELECT 1 FROM projects WHERE id = edit.projectId AND isRemoved)
  AND NOT EXISTS (SELECT 1 FROM unverifiedRecords WHERE projectId = edit.projectId)
  AND NOT EXISTS (SELECT 1 FROM newProjects WHERE id = edit.projectId AND id != edit.recordId)
  AND (edit.mutation IS NOT NULL OR NOT (${HAS_PENDING_DEPENDENCY} OR ${IS_AWAITING_DETACHMENT}))`;

/** A deleted report goes first, because a daily report frees its date for a new one. */
export const PUSH_RANKS = { deletion: 0, submission: 1, edit: 2, largeDraft: 3 };
const LARGE_DRAFT_CHARACTER_COUNT = 100_000;

const IDS_AWAITED_BY_SUBMISSIONS = buildReferenceQuery(
  (type) => type.waitsFor,
  `record.id IN (
    SELECT id FROM pendingEdits CROSS JOIN reports ON id = recordId WHERE state != 'draft')`,
);

const PUSH_RANK = `CASE
  WHEN reports.deletedAt IS NOT NULL THEN ${PUSH_RANKS.deletion}
  WHEN edit.recordId IN newProjects THEN ${PUSH_RANKS.submission}
  WHEN edit.recordId IN (${DEFERRABLE_PHOTO_IDS}) THEN ${PUSH_RANKS.edit}
  WHEN reports.state != 'draft' OR edit.recordId IN (${IDS_AWAITED_BY_SUBMISSIONS})
    THEN ${PUSH_RANKS.submission}
  WHEN length(reports.document) > ${LARGE_DRAFT_CHARACTER_COUNT} THEN ${PUSH_RANKS.largeDraft}
  ELSE ${PUSH_RANKS.edit} END`;

function decodePendingEdit(row) {
  return {
    ...row,
    serverRecord: JSON.parse(row.serverRecord),
    baseRecord: JSON.parse(row.baseRecord),
    deferredConflict: JSON.parse(row.deferredConflict),
    mutation: JSON.parse(row.mutation),
    rejection: JSON.parse(row.rejection),
  };
}

async function selectPendingEdits(database, condition, parameters) {
  const rows = await database.getAll(
    `SELECT * FROM pendingEdits AS edit WHERE ${condition}`,
    parameters,
  );
  return rows.map(decodePendingEdit);
}

export function getPendingEdits(database, recordIds) {
  return selectPendingEdits(database, "recordId IN (SELECT value FROM json_each(?))", [
    JSON.stringify(recordIds),
  ]);
}

export async function getPendingEdit(database, recordId) {
  const [edit = null] = await selectPendingEdits(database, "recordId = ?", [recordId]);
  return edit;
}

/** Get the edits that can be pushed now, each with its rank, in the order in which to push them. */
export async function getPushableEdits(database) {
  const rows = await database.getAll(
    `SELECT edit.recordId, edit.tableName, editCount, isResent, mutation, ${PUSH_RANK} AS rank
     FROM pendingEdits AS edit LEFT JOIN reports ON reports.id = edit.recordId
     WHERE ${IS_PUSHABLE} ORDER BY rank, edit.mutation IS NULL, edit.rowid`,
  );
  return rows.map((row) => ({ ...row, mutation: JSON.parse(row.mutation) }));
}

export function getRejectedEdits(database) {
  return selectPendingEdits(database, "rejection IS NOT NULL");
}

export function getDeferredEdits(database) {
  return selectPendingEdits(database, "deferredConflict IS NOT NULL");
}

/** Store the request body that carries the record's current version, or null once it is answered. */
export function setMutation(database, recordId, mutation) {
  return database.run(
    "UPDATE pendingEdits SET mutation = ?, sentEditCount = editCount WHERE recordId = ?",
    [mutation && JSON.stringify(mutation), recordId],
  );
}

/** Store why the server refused the record, or null to push it again. */
export function setRejection(database, recordId, rejection) {
  return database.run("UPDATE pendingEdits SET rejection = ? WHERE recordId = ?", [
    rejection && JSON.stringify(rejection),
    recordId,
  ]);
}

/** Store the server's latest version. The previous one is kept if its rev is the edit's baseRev. */
export function setServerRecord(database, serverRecord, baseRev) {
  return database.run(
    `UPDATE pendingEdits SET serverRecord = ?, deferredConflict = NULL,
       baseRecord = iif(serverRecord ->> 'rev' = ?, serverRecord, baseRecord)
     WHERE recordId = ?`,
    [JSON.stringify(serverRecord), baseRev, serverRecord.id],
  );
}

export function setBaseRecord(database, recordId, baseRecord) {
  return database.run("UPDATE pendingEdits SET baseRecord = ? WHERE recordId = ?", [
    JSON.stringify(baseRecord),
    recordId,
  ]);
}

export function deletePendingEdits(database, recordIds) {
  return database.run(
    "DELETE FROM pendingEdits WHERE recordId IN (SELECT value FROM json_each(?))",
    [JSON.stringify(recordIds)],
  );
}

/** Push again the edits that were refused for lack of access, which the user may have regained. */
export function requeueDeniedEdits(database) {
  return database.run(
    `UPDATE pendingEdits SET rejection = NULL
     WHERE rejection ->> 'code' IN ('not_found', 'forbidden')`,
  );
}

/** Push again the reports that were refused for listing one of photoIds before its upload. */
export function requeueReportsWithPhotos(database, photoIds) {
  return database.run(
    `UPDATE pendingEdits SET rejection = NULL
     WHERE instr(rejection ->> 'fields', '.photoIds') AND EXISTS (
       SELECT 1 FROM reportPhotos
       WHERE reportId = recordId AND photoId IN (SELECT value FROM json_each(?))
     )`,
    [JSON.stringify(photoIds)],
  );
}

/** Push again the resent comments that were refused before a colleague had resent their report. */
export function requeueResentComments(database) {
  return database.run(
    `UPDATE pendingEdits SET rejection = NULL
     WHERE isResent AND rejection ->> 'code' = 'not_found' AND EXISTS (
       SELECT 1 FROM comments JOIN reports ON reports.id = reportId
       WHERE comments.id = recordId AND reports.rev > 0 AND reports.deletedAt IS NULL
     )`,
  );
}

/** SQL columns for decodeSyncState, from a LEFT JOIN of pendingEdits. */
export const SYNC_STATE_COLUMNS = `pendingEdits.recordId IS NOT NULL AS isPending, pendingEdits.rejection`;

export function decodeSyncState(row) {
  return { isPending: row.isPending === 1, rejection: JSON.parse(row.rejection) };
}
