import { getSetting, setSetting } from "./settings";

const NAME_PREFIX = "commentDraft:";

export function getCommentDraft(database, reportId) {
  return getSetting(database, NAME_PREFIX + reportId);
}

export function setCommentDraft(database, reportId, text) {
  return setSetting(database, NAME_PREFIX + reportId, text);
}

export async function hasCommentDrafts(database) {
  const rows = await database.getAll("SELECT value FROM settings WHERE name GLOB ?", [
    `${NAME_PREFIX}*`,
  ]);
  return rows.some(({ value }) => JSON.parse(value).trim() !== "");
}
