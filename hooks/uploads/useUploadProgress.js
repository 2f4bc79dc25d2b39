import { useSyncExternalStore } from "react";

import { useSession } from "../useSession";

/** Get the sent fraction (0 to 1) of a file's running transfer, or null if it has none. */
export function useUploadProgress(mediaId) {
  const { subscribe, getState } = useSession().media.uploadProgress;
  return useSyncExternalStore(subscribe, () => getState().fractionsById[mediaId] ?? null);
}
