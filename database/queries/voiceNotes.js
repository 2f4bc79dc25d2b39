import { selectRecords } from "../records";

export const VOICE_NOTE_TABLES = ["voiceNotes", "transcriptFlags", "uploads", "localMedia"];

/**
 * Get the voice notes of voiceNoteIds in that order, each with its local `path`, `uploadState` and
 * `isChecked`. One that is still on a colleague's phone has only an id; its other fields are null.
 */
export async function getVoiceNotes(database, voiceNoteIds) {
  const rows = await database.getAll(
    `SELECT list.value AS id, durationSec, remoteKey, transcript, isChecked, localMedia.path,
       uploads.state AS uploadState,
       -- The server will never transcribe a file that it refuses as unreadable.
       iif(uploads.errorCode = 'unsupported_media' AND transcript IS NULL, 'failed', transcriptState)
         AS transcriptState
     FROM json_each(?) AS list
     LEFT JOIN voiceNotes ON voiceNotes.id = list.value
     LEFT JOIN transcriptFlags ON transcriptFlags.voiceNoteId = list.value
     LEFT JOIN localMedia ON localMedia.id = list.value
     LEFT JOIN uploads ON uploads.id = list.value
     ORDER BY list.key`,
    [JSON.stringify(voiceNoteIds)],
  );
  return rows.map((row) => ({ ...row, isChecked: row.isChecked === 1 }));
}

/** Set a column of transcriptFlags: flagName is "isAwaited" or "isChecked". */
export function setTranscriptFlag(database, voiceNoteId, flagName, value) {
  return database.run(
    `INSERT INTO transcriptFlags (voiceNoteId, ${flagName}) VALUES (?, ?)
     ON CONFLICT (voiceNoteId) DO UPDATE SET ${flagName} = excluded.${flagName}`,
    [voiceNoteId, Number(value)],
  );
}

/** Get the awaited voice notes whose transcription has ended, in the order of their recording. */
export function getArrivedTranscripts(database) {
  return database.getAll(
    `SELECT voiceNotes.* FROM transcriptFlags JOIN voiceNotes ON voiceNotes.id = voiceNoteId
     WHERE isAwaited AND transcriptState != 'pending' ORDER BY transcriptFlags.rowid`,
  );
}

export function getReportsWithVoiceNote(database, { id, projectId }) {
  const clauses = "WHERE projectId = ? AND deletedAt IS NULL AND instr(document, ?)";
  return selectRecords(database, "reports", clauses, [projectId, id]);
}

/** Move the unsaved recordings of a report that never reached the server to its replacement. */
export function moveIncomingRecordings(database, oldReportId, newReportId) {
  return database.run(
    `UPDATE incomingRecordings SET document = json_set(document, '$.reportId', ?)
     WHERE document ->> 'reportId' = ?`,
    [newReportId, oldReportId],
  );
}
