import { addRefusedMove } from "../../database/queries/photos/photoMoves";
import { getVoiceNotes } from "../../database/queries/voiceNotes";
import { getConflictPolicy } from "../../domain/conflicts/conflictPolicy";
import { mergeRecords } from "../../domain/conflicts/mergeRecords";
import { mergeTranscripts } from "../../domain/conflicts/mergeTranscripts";
import { addDefaults, omitUnchangedDefaults } from "../../domain/records/recordDefaults";
import { getRecordType, PHOTO_OWNER_KEYS } from "../../domain/records/recordTypes";
import { filterFields } from "../../utils/filterFields";

async function mergeReportTranscripts(database, versions) {
  const [baseRecord, localRecord, serverRecord] = [
    versions.baseRecord,
    versions.localRecord,
    versions.serverRecord,
  ].map((record) => addDefaults("reports", record));
  const voiceNotes = await getVoiceNotes(database, [
    ...localRecord.appendedVoiceNoteIds,
    ...serverRecord.appendedVoiceNoteIds,
  ]);
  const transcriptsById = new Map(voiceNotes.map(({ id, transcript }) => [id, transcript]));
  const record = mergeTranscripts({ baseRecord, localRecord, serverRecord }, transcriptsById);
  return record && omitUnchangedDefaults("reports", record, versions.localRecord);
}

function mergeIndependentEdits(tableName, versions) {
  const { baseRecord, localRecord, serverRecord } = versions;
  const isDeletionInvolved = [baseRecord, localRecord, serverRecord].some(
    (version) => version?.deletedAt,
  );
  const { record, conflicts } = mergeRecords(tableName, versions);
  return baseRecord && !isDeletionInvolved && conflicts.length === 0 ? record : null;
}

/** A photo that a colleague has put in a report stays in its project, and keeps its other edits. */
function cancelMove({ localRecord, serverRecord }) {
  return { ...localRecord, ...filterFields(serverRecord, (key) => PHOTO_OWNER_KEYS.includes(key)) };
}

/**
 * Merge the stored versions {baseRecord, localRecord, serverRecord} of a record if its type allows
 * that without asking the user. code is the conflict's API error code. Returns the record, or null.
 */
export async function mergeWithoutCopy(database, tableName, versions, code) {
  const conflictPolicy = getConflictPolicy(tableName, versions.serverRecord);
  const { defaults } = getRecordType(tableName, versions.serverRecord);
  if (defaults.appendedVoiceNoteIds && versions.baseRecord) {
    return mergeReportTranscripts(database, versions);
  }
  const { localRecord, serverRecord } = versions;
  const isRefusedMove =
    code === "invalid_state" &&
    localRecord.projectId !== serverRecord.projectId &&
    localRecord.rev === serverRecord.rev;
  if (isRefusedMove) {
    await addRefusedMove(database, localRecord.id);
    return cancelMove(versions);
  }
  if (code !== "rev_conflict" || conflictPolicy === "copy") {
    return null;
  }
  return conflictPolicy === "merge"
    ? mergeRecords(tableName, versions).record
    : mergeIndependentEdits(tableName, versions);
}
