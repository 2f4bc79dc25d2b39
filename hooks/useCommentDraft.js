import { useCallback, useState } from "react";

import { getSetting, setSetting } from "../database/settings";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useSession } from "./useSession";

/** The unsent comment on a report, as `[text, setText]`. It survives leaving the screen. */
export function useCommentDraft(reportId) {
  const { database } = useSession();
  const settingName = `commentDraft:${reportId}`;
  const runQuery = useCallback(() => getSetting(database, settingName), [database, settingName]);
  const { data: storedText } = useDatabaseQuery(runQuery, ["settings"]);
  const [typedText, setTypedText] = useState(null);

  function setText(text) {
    setTypedText(text);
    setSetting(database, settingName, text);
  }

  return [typedText ?? storedText ?? "", setText];
}
