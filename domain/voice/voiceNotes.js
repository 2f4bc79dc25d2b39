import { LIMITS } from "../../constants/catalog";
import { MAX_VOICE_NOTES_PER_NOTE } from "../../constants/voiceNotes";
import { getPhotoLines, getPhotoOwner } from "../reports/reportPhotos";

const NOTE_FIELDS = {
  finding: { textKey: "note", maxLength: LIMITS.maxNoteLength },
  inspection: { textKey: "summary", maxLength: LIMITS.maxSummaryLength },
  repair_report: { textKey: "summary", maxLength: LIMITS.maxSummaryLength },
  daily_report: { textKey: "workCompleted", maxLength: LIMITS.maxSummaryLength },
};

/**
 * Get a text of `report` that takes voice notes: the note of findingId or, with findingId null, the
 * summary or work note. `owner` is the finding, repair item or report. Null if it does not exist.
 */
export function getNote(report, findingId = null) {
  const owner = getPhotoOwner(report, findingId);
  if (!owner) return null;
  const { textKey, maxLength } = NOTE_FIELDS[findingId ? "finding" : report.reportType];
  const { voiceNoteIds, [textKey]: text } = owner;
  return { findingId, owner, textKey, maxLength, text, voiceNoteIds };
}

export function getNotes(report) {
  const findingIds = getPhotoLines(report).map(({ id }) => id);
  return [...findingIds, null].map((findingId) => getNote(report, findingId));
}

function getSeparator(text) {
  if (text === "" || text.endsWith("\n")) return "";
  // An unfinished sentence must not run into the transcript.
  return /[.!?]$/.test(text) ? " " : "\n";
}

/** Get the text of `note` with `transcript` appended, or null if that exceeds its maxLength. */
export function joinTranscript(note, transcript) {
  const text = note.text.replace(/ +$/, "");
  const joinedText = text + getSeparator(text) + transcript;
  return joinedText.length <= note.maxLength ? joinedText : null;
}

/** Check whether voiceNote has a transcript that never went into `note`, and so is shown under it. */
export function isTranscriptSeparate(report, note, { id, transcript }) {
  return (
    Boolean(transcript) &&
    !report.appendedVoiceNoteIds.includes(id) &&
    !note.text.toLowerCase().includes(transcript.toLowerCase())
  );
}

/** Append the transcript of voiceNote to its note in the immer draft `report`, at most once. */
export function appendTranscript(report, { id, transcript }) {
  const note = getNotes(report).find(({ voiceNoteIds }) => voiceNoteIds.includes(id));
  const joinedText = note && joinTranscript(note, transcript);
  if (joinedText && !report.appendedVoiceNoteIds.includes(id)) {
    note.owner[note.textKey] = joinedText;
    report.appendedVoiceNoteIds.push(id);
  }
}

/** List voiceNoteId in the immer draft `report`. If its finding was deleted, the summary gets it. */
export function attachVoiceNote(report, findingId, voiceNoteId, index = Infinity) {
  const { voiceNoteIds } = getNote(report, findingId) ?? getNote(report);
  if (!voiceNoteIds.includes(voiceNoteId) && voiceNoteIds.length < MAX_VOICE_NOTES_PER_NOTE) {
    voiceNoteIds.splice(index, 0, voiceNoteId);
  }
}

export function detachVoiceNote(report, voiceNoteId) {
  for (const { voiceNoteIds } of getNotes(report)) {
    const index = voiceNoteIds.indexOf(voiceNoteId);
    if (index >= 0) voiceNoteIds.splice(index, 1);
  }
}

export function isTranscriptUnchecked({ transcriptState, isChecked }) {
  return transcriptState === "done" && !isChecked;
}
