import { useSelector } from "react-redux";

/** Get isOnline alone, without the re-render that useSyncStatus causes at each sync. */
export function useIsOnline() {
  return useSelector((state) => state.sync.isOnline);
}
