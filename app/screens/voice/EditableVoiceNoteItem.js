import VoiceNotePrompt from "../../../components/voice/VoiceNotePrompt";
import { useVoiceNoteActions } from "../../../hooks/voice/useVoiceNoteActions";
import {
  isTranscriptSeparate,
  isTranscriptUnchecked,
  joinTranscript,
} from "../../../domain/voice/voiceNotes";
import VoiceNoteItem from "./VoiceNoteItem";

function getPrompt(report, note, voiceNote, actions) {
  if (voiceNote.uploadState === "failed" && voiceNote.transcriptState !== "failed") {
    return {
      color: "error",
      message: "It's only on this phone so far.",
      actionLabel: "Retry upload",
      onAction: actions.retryUpload,
    };
  }
  const isSeparate = isTranscriptSeparate(report, note, voiceNote);
  if (isSeparate && joinTranscript(note, voiceNote.transcript)) {
    return {
      color: "textSecondary",
      message: "Add it to correct the wording.",
      actionLabel: "Add to note",
      onAction: actions.addTranscriptToNote,
    };
  }
  if (!isTranscriptUnchecked(voiceNote)) return null;
  return {
    message: isSeparate
      ? "It doesn't fit in the note. Check it here."
      : "Check the transcript above.",
    actionLabel: "Looks right",
    onAction: actions.markChecked,
  };
}

export default function EditableVoiceNoteItem({ editor, note, voiceNote }) {
  const actions = useVoiceNoteActions(editor, note, voiceNote);
  const prompt = getPrompt(editor.report, note, voiceNote, actions);
  return (
    <VoiceNoteItem
      report={editor.report}
      note={note}
      voiceNote={voiceNote}
      onDelete={actions.deleteVoiceNote}
    >
      {prompt && <VoiceNotePrompt {...prompt} />}
    </VoiceNoteItem>
  );
}
