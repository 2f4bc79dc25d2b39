import { useSelector } from "react-redux";

import { useSession } from "./useSession";

/**
 * Get {isOnline, isSyncing, hasSynced, lastError, syncNow}. syncNow resolves when its sync ends and
 * reports a failure through lastError.
 */
export function useSyncStatus() {
  const session = useSession();
  return { ...useSelector((state) => state.sync), syncNow: session?.syncEngine.syncNow };
}
