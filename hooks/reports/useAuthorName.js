import { useCallback } from "react";

import { selectRecords } from "../../database/records";
import { useDatabaseQuery } from "../useDatabaseQuery";

async function getAuthorNames(database) {
  const authors = await selectRecords(database, "authors");
  return new Map(authors.map(({ id, name }) => [id, name]));
}

/** Get getAuthorName(authorId), which returns "" while the names are loading. */
export function useAuthorName() {
  const { data: namesById } = useDatabaseQuery(getAuthorNames, ["authors"]);
  return useCallback(
    (authorId) => (namesById ? (namesById.get(authorId) ?? "Team member") : ""),
    [namesById],
  );
}
