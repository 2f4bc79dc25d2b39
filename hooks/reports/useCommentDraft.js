import { useCallback, useState } from "react";

import { getCommentDraft, setCommentDraft } from "../../database/queries/commentDrafts";
import { useDatabaseQuery } from "../useDatabaseQuery";
import { useSession } from "../useSession";

/** The unsent comment on a report, as `[text, setText]`. It survives leaving the screen. */
export function useCommentDraft(reportId) {
  const { database } = useSession();
  const runQuery = useCallback(() => getCommentDraft(database, reportId), [database, reportId]);
  const { data: storedText } = useDatabaseQuery(runQuery, ["settings"]);
  const [typedText, setTypedText] = useState(null);

  function setText(text) {
    setTypedText(text);
    setCommentDraft(database, reportId, text);
  }

  return [typedText ?? storedText ?? "", setText];
}
