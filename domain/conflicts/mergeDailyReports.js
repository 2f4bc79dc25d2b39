import { isDeepEqual } from "../../utils/structuralSharing";

function mergeTexts(draftText, copyText) {
  if (draftText.includes(copyText.trim())) {
    return draftText;
  }
  return copyText.includes(draftText.trim()) ? copyText : `${draftText}\n\n${copyText}`;
}

function mergeLines(draftLines, copyLines) {
  const findById = (lines, { id }) => id && lines.find((line) => line.id === id);
  const lines = draftLines.map((line) => findById(copyLines, line) || line);
  const isInDraft = (copyLine) =>
    lines.some((line) => isDeepEqual({ ...line, id: null }, { ...copyLine, id: null }));
  return [...lines, ...copyLines.filter((line) => !isInDraft(line))];
}

const mergeIds = (draftIds, copyIds) => [...new Set([...draftIds, ...copyIds])];

/**
 * Add a conflict copy to the daily report draft. Lines, text and media of both are kept. Where only
 * one value fits, the copy's replaces the draft's unless it is empty.
 */
export function mergeDailyReports(draft, copy) {
  const enteredWeather = Object.entries(copy.weather).filter(([, value]) => value || value === 0);
  return {
    ...draft,
    crew: mergeLines(draft.crew, copy.crew),
    materials: mergeLines(draft.materials, copy.materials),
    delays: mergeLines(draft.delays, copy.delays),
    workCompleted: mergeTexts(draft.workCompleted, copy.workCompleted),
    weather: { ...draft.weather, ...Object.fromEntries(enteredWeather) },
    isRoofWatertight: copy.isRoofWatertight ?? draft.isRoofWatertight,
    photoIds: mergeIds(draft.photoIds, copy.photoIds),
    voiceNoteIds: mergeIds(draft.voiceNoteIds, copy.voiceNoteIds),
    appendedVoiceNoteIds: mergeIds(draft.appendedVoiceNoteIds, copy.appendedVoiceNoteIds),
  };
}
