import { attachPhotos } from "../reports/reportPhotos";

/** Find the draft that collects the new repairs of userId. A reopened report takes none. */
export function findOwnDraft(repairReports, userId) {
  return repairReports.find(
    ({ state, authorId, snapshotNumber }) =>
      state === "draft" && authorId === userId && snapshotNumber === 0,
  );
}

/** repairReport is optional. */
export function findDefectItem(repairReport, defectId) {
  return repairReport?.items.find((item) => item.defectId === defectId);
}

/** Test whether a later event of defect keeps a draft's item from setting its status. */
export function isOutdatedItem(item, defect) {
  return item.recordedAt !== null && item.recordedAt < defect.statusAt;
}

export function isBlankItem({ outcome, note, photoIds, voiceNoteIds }) {
  return !(outcome || note || photoIds.length || voiceNoteIds.length);
}

export function isBlankDraft({ items, summary, photoIds, voiceNoteIds, snapshotNumber }) {
  const hasContent = summary || photoIds.length || voiceNoteIds.length || snapshotNumber;
  return !hasContent && items.every(isBlankItem);
}

/** Add item to an immer draft of a repair report, unless its defect has one. */
export function insertItem(repairReport, item, index = repairReport.items.length) {
  if (findDefectItem(repairReport, item.defectId)) return;
  repairReport.items.splice(index, 0, item);
  repairReport.photoIds = repairReport.photoIds.filter((id) => !item.photoIds.includes(id));
}

/** Remove the first item that passes shouldRemove. Its photos become overview photos. */
export function removeItem(repairReport, shouldRemove) {
  const index = repairReport.items.findIndex(shouldRemove);
  if (index < 0) return;
  const [item] = repairReport.items.splice(index, 1);
  attachPhotos(repairReport, null, item.photoIds);
}
