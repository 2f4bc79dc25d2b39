import { formatCount } from "../../domain/measurements/formatQuantity";
import { getNotes, isTranscriptUnchecked } from "../../domain/voice/voiceNotes";
import { useVoiceNotes } from "./useVoiceNotes";

const REPORT_NOTE_NAMES = {
  inspection: "the summary",
  daily_report: "Work completed",
  repair_report: "the summary",
};
const LINE_NAMES = { inspection: "finding", repair_report: "item" };

/** Get the review issues `{key, title, subtitle, findingId}` of transcripts that nobody has read. */
export function useTranscriptIssues(report) {
  const notes = getNotes(report);
  const voiceNotes = useVoiceNotes(notes.flatMap((note) => note.voiceNoteIds));

  return notes.flatMap(({ findingId, voiceNoteIds }, index) => {
    const name = findingId
      ? `${LINE_NAMES[report.reportType]} ${index + 1}`
      : REPORT_NOTE_NAMES[report.reportType];
    const ownVoiceNotes = voiceNotes.filter(({ id }) => voiceNoteIds.includes(id));
    const unchecked = ownVoiceNotes.find(isTranscriptUnchecked);
    const pending = ownVoiceNotes.filter(({ transcriptState }) => transcriptState === "pending");
    return [
      unchecked && {
        key: unchecked.id,
        findingId,
        title: `Check the transcript in ${name}`,
        subtitle: "Dictation can get words and numbers wrong.",
      },
      pending.length > 0 && {
        key: pending[0].id,
        findingId,
        title: `${formatCount(pending.length, "voice note")} in ${name} not transcribed yet`,
        subtitle: "If you submit now, the transcript will show under the note, unchecked.",
      },
    ].filter(Boolean);
  });
}
