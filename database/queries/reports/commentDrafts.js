import { getSetting, setSetting } from "../settings";

export const COMMENT_DRAFT_PREFIX = "commentDraft:";
const IS_INTERNAL_PREFIX = "isCommentDraftInternal:";

export function getCommentDraft(database, reportId) {
  return getSetting(database, COMMENT_DRAFT_PREFIX + reportId);
}

export function setCommentDraft(database, reportId, text) {
  return setSetting(database, COMMENT_DRAFT_PREFIX + reportId, text);
}

/** Get whether the unsent comment is internal, or null if there is none. */
export function getIsCommentDraftInternal(database, reportId) {
  return getSetting(database, IS_INTERNAL_PREFIX + reportId);
}

export function setIsCommentDraftInternal(database, reportId, isInternal) {
  return setSetting(database, IS_INTERNAL_PREFIX + reportId, isInternal);
}

/** Check for a draft that the user can still reach, through a report that is not deleted. */
export async function hasCommentDrafts(database) {
  const rows = await database.getAll(
    "SELECT value FROM reports JOIN settings ON name = ? || reports.id WHERE deletedAt IS NULL",
    [COMMENT_DRAFT_PREFIX],
  );
  return rows.some(({ value }) => JSON.parse(value).trim() !== "");
}
