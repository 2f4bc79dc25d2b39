// A recording's upload is held in state preparing while the phone tries to transcribe it.
const IS_HELD = "state = 'preparing' AND mediaType = 'voice_note'";

/** Get {id, path, durationSec} of the oldest held recording, or null. */
export async function getNextHeldRecording(database) {
  const row = await database.getFirst(
    `SELECT id, path, durationSec FROM uploads LEFT JOIN voiceNotes USING (id)
     WHERE ${IS_HELD} ORDER BY uploads.rowid LIMIT 1`,
  );
  return row ?? null;
}

/**
 * Queue the upload of a held recording. A non-null transcript is stored in the voice note and the
 * upload's fields together, so either the phone or the server supplies it, never both.
 */
export function releaseRecording(database, voiceNoteId, transcript) {
  return database.runTransaction(async (transaction) => {
    if (transcript !== null) {
      await transaction.run(
        `UPDATE voiceNotes SET transcript = ?, transcriptState = 'done'
         WHERE id IN (SELECT id FROM uploads WHERE id = ? AND ${IS_HELD})`,
        [transcript, voiceNoteId],
      );
    }
    await transaction.run(
      `UPDATE uploads SET state = 'queued', fields = json_patch(fields, ?)
       WHERE id = ? AND ${IS_HELD}`,
      [JSON.stringify({ transcript }), voiceNoteId],
    );
  });
}

/** Queue the upload of every held recording, for the server to transcribe. */
export function releaseAllRecordings(database) {
  return database.run(`UPDATE uploads SET state = 'queued' WHERE ${IS_HELD}`);
}
