import {
  getArrivedTranscripts,
  getReportsWithVoiceNote,
  setTranscriptFlag,
} from "../../database/queries/voiceNotes";
import { appendTranscript } from "../../domain/voice/voiceNotes";

/**
 * Append the new transcripts of this phone's recordings to their notes. Each gets one attempt: if
 * its report is frozen or its note is too long by then, it is shown under the note instead.
 * One for which `isDeferred(voiceNoteId)` is true stays awaited.
 */
export async function appendArrivedTranscripts({ database, reportStore, isDeferred }) {
  for (const voiceNote of await getArrivedTranscripts(database)) {
    if (voiceNote.transcriptState === "done") {
      const reports = await getReportsWithVoiceNote(database, voiceNote);
      if (isDeferred(voiceNote.id)) continue;
      for (const { id } of reports) {
        // The report store orders this edit among the keystrokes of an open editor.
        await reportStore.updateReport(id, (report) => {
          if (report.state === "draft") appendTranscript(report, voiceNote);
        });
      }
    }
    await setTranscriptFlag(database, voiceNote.id, "isAwaited", false);
  }
}
