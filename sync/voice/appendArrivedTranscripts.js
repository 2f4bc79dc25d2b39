import {
  getArrivedTranscripts,
  getReportsWithVoiceNote,
  setTranscriptFlag,
} from "../../database/queries/voiceNotes";
import { appendTranscript } from "../../domain/voice/voiceNotes";

/**
 * Append the new transcripts of this phone's recordings to their notes. Each gets one attempt: if
 * its report is frozen or its note is too long by then, it is shown under the note instead.
 */
export async function appendArrivedTranscripts({ database, reportStore }) {
  for (const voiceNote of await getArrivedTranscripts(database)) {
    if (voiceNote.transcriptState === "done") {
      for (const { id } of await getReportsWithVoiceNote(database, voiceNote)) {
        // The report store orders this edit among the keystrokes of an open editor.
        await reportStore.updateReport(id, (report) => {
          if (report.state === "draft") appendTranscript(report, voiceNote);
        });
      }
    }
    await setTranscriptFlag(database, voiceNote.id, "isAwaited", false);
  }
}
