import { getSetting, setSetting } from "./settings";

export const COMMENT_DRAFT_PREFIX = "commentDraft:";

export function getCommentDraft(database, reportId) {
  return getSetting(database, COMMENT_DRAFT_PREFIX + reportId);
}

export function setCommentDraft(database, reportId, text) {
  return setSetting(database, COMMENT_DRAFT_PREFIX + reportId, text);
}

/** Check for a draft that the user can still reach, through a report that is not deleted. */
export async function hasCommentDrafts(database) {
  const rows = await database.getAll(
    "SELECT value FROM reports JOIN settings ON name = ? || reports.id WHERE deletedAt IS NULL",
    [COMMENT_DRAFT_PREFIX],
  );
  return rows.some(({ value }) => JSON.parse(value).trim() !== "");
}
