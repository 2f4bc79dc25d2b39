import { setTranscriptFlag } from "../../database/queries/voiceNotes";
import { appendTranscript, attachVoiceNote, detachVoiceNote } from "../../domain/voice/voiceNotes";
import { useAsyncAction } from "../useAsyncAction";
import { useSession } from "../useSession";
import { useToast } from "../useToast";

/** Get the edits of voiceNote, which belongs to `note` (see getNote) in the report of `editor`. */
export function useVoiceNoteActions({ updateReport }, note, voiceNote) {
  const { database, media } = useSession();
  const showToast = useToast();
  const markChecked = useAsyncAction(() =>
    setTranscriptFlag(database, voiceNote.id, "isChecked", true),
  );
  const retryUpload = useAsyncAction(() => media.retryUploads([voiceNote.id]));

  function deleteVoiceNote() {
    const index = note.voiceNoteIds.indexOf(voiceNote.id);
    updateReport((report) => detachVoiceNote(report, voiceNote.id));
    showToast({
      message: "Voice note deleted",
      actionLabel: "Undo",
      onAction: () =>
        updateReport((report) => attachVoiceNote(report, note.findingId, voiceNote.id, index)),
    });
  }

  return {
    deleteVoiceNote,
    markChecked: markChecked.run,
    retryUpload: retryUpload.run,
    addTranscriptToNote: () => updateReport((report) => appendTranscript(report, voiceNote)),
  };
}
