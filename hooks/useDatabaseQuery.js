import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useEffect, useState } from "react";

import { coalesceCalls } from "../utils/concurrency";
import { logError } from "../utils/errorLog";
import { reuseUnchangedValues } from "../utils/structuralSharing";
import { useSession } from "./useSession";

/**
 * @template Data
 * @typedef {{data?: Data, isLoading: boolean, error: Error | null, retry: () => void}} Query
 */

const EMPTY_RESULT = { runQuery: null, data: undefined, error: null };
const UNFOCUSED_DEBOUNCE_MS = 700;

async function settleQuery(runQuery, database) {
  try {
    return { data: await runQuery(database), error: null };
  } catch (error) {
    logError("query database", error);
    return { data: undefined, error };
  }
}

/**
 * Subscribe listener to tableNames. Each keystroke in an editor is a commit, so a screen that lies
 * beneath another waits for a pause or for focus.
 */
function subscribeScreen(database, tableNames, navigation, listener) {
  let timer = null;
  function notifyListener() {
    clearTimeout(timer);
    timer = null;
    listener();
  }
  const unsubscribeFromFocus = navigation?.addListener("focus", () => timer && notifyListener());
  const unsubscribeFromTables = database.subscribe(tableNames, () => {
    if (navigation && !navigation.isFocused()) {
      clearTimeout(timer);
      timer = setTimeout(notifyListener, UNFOCUSED_DEBOUNCE_MS);
    } else {
      notifyListener();
    }
  });
  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus?.();
    unsubscribeFromTables();
  };
}

/**
 * Run the memoised runQuery(database), and again after each change to one of tableNames.
 *
 * Returns {data, isLoading, error, retry}. Unchanged parts of data keep their identity. While a new
 * runQuery is loading, data is undefined, or the previous result with shouldKeepPreviousData.
 */
export function useDatabaseQuery(runQuery, tableNames, { shouldKeepPreviousData = false } = {}) {
  const { database } = useSession();
  const navigation = useContext(NavigationContext);
  const [result, setResult] = useState(EMPTY_RESULT);
  const [retryCount, setRetryCount] = useState(0);
  const tableList = tableNames.join();

  useEffect(() => {
    let isCurrent = true;
    let lastOutcome = null;
    const refreshResult = coalesceCalls(async () => {
      if (!isCurrent) {
        return;
      }
      const outcome = reuseUnchangedValues(lastOutcome, await settleQuery(runQuery, database));
      if (isCurrent && outcome !== lastOutcome) {
        lastOutcome = outcome;
        setResult((previous) => reuseUnchangedValues(previous, { ...outcome, runQuery }));
      }
    });
    const unsubscribe = subscribeScreen(database, tableList.split(","), navigation, refreshResult);
    refreshResult();
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [database, navigation, runQuery, tableList, retryCount]);

  const retry = useCallback(() => setRetryCount((count) => count + 1), []);
  const isLoading = result.runQuery !== runQuery;
  return {
    data: isLoading && !shouldKeepPreviousData ? undefined : result.data,
    isLoading,
    error: isLoading ? null : result.error,
    retry,
  };
}
