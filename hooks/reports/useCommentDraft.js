import { useCallback, useState } from "react";

import {
  getCommentDraft,
  getIsCommentDraftInternal,
  setCommentDraft,
  setIsCommentDraftInternal,
} from "../../database/queries/reports/commentDrafts";
import { useDatabaseQuery } from "../useDatabaseQuery";
import { useSession } from "../useSession";

/**
 * The unsent comment on a report, as `[{text, isInternal}, updateDraft]`. It survives leaving the
 * screen. The first update fixes isInternal, so that a submission cannot change who will read it.
 */
export function useCommentDraft(reportId, isInternalByDefault) {
  const { database } = useSession();
  const runQuery = useCallback(
    async () => ({
      text: await getCommentDraft(database, reportId),
      isInternal: await getIsCommentDraftInternal(database, reportId),
    }),
    [database, reportId],
  );
  const { data: storedDraft } = useDatabaseQuery(runQuery, ["settings"]);
  const [typedDraft, setTypedDraft] = useState(null);
  const draft = typedDraft ?? {
    text: storedDraft?.text ?? "",
    isInternal: storedDraft?.isInternal ?? isInternalByDefault,
  };

  function updateDraft(changes) {
    const { text, isInternal } = { ...draft, ...changes };
    setTypedDraft({ text, isInternal });
    setIsCommentDraftInternal(database, reportId, text === "" ? null : isInternal);
    setCommentDraft(database, reportId, text);
  }

  return [draft, updateDraft];
}
