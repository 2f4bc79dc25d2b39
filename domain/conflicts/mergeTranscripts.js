import { produce } from "immer";

import { getNote, getNotes, joinTranscript } from "../voice/voiceNotes";
import { getReportType } from "../records/reportTypes";
import { isSameValue } from "./mergeSets";

/**
 * Get what report has appended to the notes of baseReport together with new transcripts, as one
 * {findingId, voiceNoteIds, text} per note. Empty if report differs from it in anything else.
 */
function getAppendedTexts(baseReport, report) {
  const newIds = report.appendedVoiceNoteIds.filter(
    (id) => !baseReport.appendedVoiceNoteIds.includes(id),
  );
  const appendedTexts = [];
  const revertedReport = produce(report, (draft) => {
    draft.appendedVoiceNoteIds = baseReport.appendedVoiceNoteIds;
    for (const { findingId, owner, textKey, text, voiceNoteIds: noteIds } of getNotes(draft)) {
      const voiceNoteIds = noteIds.filter((id) => newIds.includes(id));
      const baseText = getNote(baseReport, findingId)?.text;
      if (
        voiceNoteIds.length > 0 &&
        baseText !== undefined &&
        text.startsWith(baseText.trimEnd())
      ) {
        const appendedText = text.slice(baseText.trimEnd().length).trim();
        appendedTexts.push({ findingId, voiceNoteIds, text: appendedText });
        owner[textKey] = baseText;
      }
    }
  });
  const { getEditableFields } = getReportType(report.reportType);
  const isRestUnchanged = isSameValue(
    // The server may have normalised the format of startedAt, which no edit changes.
    { ...getEditableFields(revertedReport), startedAt: null },
    { ...getEditableFields(baseReport), startedAt: null },
  );
  return isRestUnchanged ? appendedTexts : [];
}

/** Append to the immer draft `report`. Returns false if its note cannot take the text. */
function appendText(report, { findingId, voiceNoteIds, text }) {
  const note = getNote(report, findingId);
  const isExpected = (id) =>
    note.voiceNoteIds.includes(id) && !report.appendedVoiceNoteIds.includes(id);
  const joinedText = note && voiceNoteIds.every(isExpected) && joinTranscript(note, text);
  if (joinedText) {
    note.owner[note.textKey] = joinedText;
    report.appendedVoiceNoteIds.push(...voiceNoteIds);
  }
  return Boolean(joinedText);
}

/** Check that the user has typed nothing in or after the transcripts of an appended text. */
function isOnlyTranscripts({ voiceNoteIds, text }, transcriptsById) {
  const removeTranscript = (rest, id) => rest.replace(transcriptsById.get(id)?.trim() ?? "", "");
  return voiceNoteIds.reduce(removeTranscript, text).trim() === "";
}

/**
 * Merge two versions of a report, with their defaults, if one has only appended transcripts to
 * baseRecord. Returns the other version with those transcripts, or null for any other conflict. A
 * transcript that its note cannot take is left out, because its voice note still shows it.
 */
export function mergeTranscripts({ baseRecord, localRecord, serverRecord }, transcriptsById) {
  const localTexts = getAppendedTexts(baseRecord, localRecord);
  const [appendedTexts, targetRecord] =
    localTexts.length > 0
      ? [localTexts, serverRecord]
      : [getAppendedTexts(baseRecord, serverRecord), localRecord];
  const isFrozen = serverRecord.state !== "draft" || Boolean(serverRecord.deletedAt);
  let isMerged = appendedTexts.length > 0;
  const record = produce(targetRecord, (draft) => {
    for (const appendedText of appendedTexts) {
      const isAppended = !isFrozen && appendText(draft, appendedText);
      isMerged &&= isAppended || isOnlyTranscripts(appendedText, transcriptsById);
    }
  });
  return isMerged ? record : null;
}
