import { fillDefaults } from "../records/recordDefaults";
import { REPAIR_ITEM_DEFAULTS } from "../records/reportTypes";

/** Create a repair report's item. fields needs id and defectId. */
export function createRepairItem(fields) {
  return fillDefaults(fields, REPAIR_ITEM_DEFAULTS);
}

/**
 * Get the recordedAt of a repair of defect at the instant `now`. It is never before the finding,
 * which another phone's clock dated, because the finding would then reopen the defect.
 */
export function getRepairTime({ seenAt }, now) {
  return seenAt > now ? seenAt : now;
}

function getMissingPart({ outcome, note, voiceNoteIds }) {
  if (!outcome) return "an outcome";
  const isExplained = note.trim() !== "" || voiceNoteIds.length > 0;
  return outcome === "deferred" && !isExplained ? "a note that says why it was deferred" : null;
}

/** Get the review issues `{key, findingId, title, isBlocking}` that prevent a submission. */
export function getBlockingItemIssues(repairReport) {
  return repairReport.items.flatMap((item, index) => {
    const missingPart = getMissingPart(item);
    const title = `Item ${index + 1} needs ${missingPart}`;
    return missingPart ? [{ key: item.id, findingId: item.id, title, isBlocking: true }] : [];
  });
}
