import { useAsyncAction } from "./useAsyncAction";
import { useSyncStatus } from "./useSyncStatus";

/** Props for a list's pull to refresh. The spinner shows only for a sync that the user started. */
export function usePullToRefresh() {
  const { syncNow } = useSyncStatus();
  const { run, isRunning } = useAsyncAction(syncNow);
  return { refreshing: isRunning, onRefresh: run };
}
