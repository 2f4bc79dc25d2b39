import { useSyncExternalStore } from "react";

import { getPendingUploads } from "../../database/queries/uploads/uploads";
import { summarizeUploads } from "../../domain/uploads/uploadStatus";
import { useAsyncAction } from "../useAsyncAction";
import { useDatabaseQuery } from "../useDatabaseQuery";
import { useIsOnline } from "../useIsOnline";
import { useSession } from "../useSession";
import { useToast } from "../useToast";
import { useIsServerUnavailable } from "./useIsServerUnavailable";
import { useServerReachability } from "./useServerReachability";
import { useUnsyncedWork } from "./useUnsyncedWork";

const TABLE_NAMES = ["uploads", "photos", "localMedia", "projects"];

/** Query the files that the server has not confirmed, with their `summary` and `retryUploads`. */
export function useUploads() {
  const { media } = useSession();
  const isOnline = useIsOnline();
  const isServerUnavailable = useIsServerUnavailable();
  const { isServerUnreachable, retryConnection } = useServerReachability();
  const workQuery = useUnsyncedWork();
  const showToast = useToast();
  const query = useDatabaseQuery(getPendingUploads, TABLE_NAMES);
  const { subscribe, getState } = media.uploadProgress;
  const progress = useSyncExternalStore(subscribe, getState);

  const { run: retryUploads } = useAsyncAction(async (uploadIds) => {
    await media.retryUploads(uploadIds);
    if (isServerUnreachable) {
      await retryConnection();
    } else if (!isOnline) {
      showToast({ message: "You're offline. Uploads start when you have signal." });
    }
  });

  const status = { progress, workCounts: workQuery.data, isOnline, isServerUnavailable };
  const summary = query.data && workQuery.data ? summarizeUploads(query.data, status) : null;
  return { ...query, summary, workQuery, isOnline, isServerUnavailable, retryUploads };
}
