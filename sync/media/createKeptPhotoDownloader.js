import { MIN_FREE_BYTES } from "../../constants/media";
import { getWaitingPhotoIds, isPhotoWaiting } from "../../database/queries/photos/keptPhotos";
import { coalesceCalls, waitForDelay } from "../../utils/concurrency";
import { logError } from "../../utils/errorLog";
import { createTransferPriority } from "../createTransferPriority";

const FAILURE_DELAY_MS = 5000;
const RETRY_DELAY_MS = 60_000;

/** Test for room well above MIN_FREE_BYTES, so that eviction does not undo a download at once. */
export async function hasSpaceToKeepPhotos(files) {
  return (await files.getFreeBytes()) >= 1.2 * MIN_FREE_BYTES;
}

/** Create the task that stores the previews of the projects that are kept on this phone. */
export function createKeptPhotoDownloader({
  services,
  database,
  transferPriority = createTransferPriority(),
  keepPhotoOffline,
  signal,
}) {
  const { files, network } = services;
  let unsubscribers = [];
  let retryTimer;
  let lastRun;

  const canDownload = async () =>
    !signal.aborted && (await network.getIsOnline()) && hasSpaceToKeepPhotos(files);

  async function downloadWaitingPhotos() {
    clearTimeout(retryTimer);
    if (signal.aborted) return;
    const photoIds = await getWaitingPhotoIds(database);
    for (const photoId of photoIds) {
      await transferPriority.waitForTurn(signal);
      if (!(await canDownload())) break;
      // The user may have stopped keeping the project meanwhile.
      if (!(await isPhotoWaiting(database, photoId))) continue;
      await keepPhotoOffline(photoId);
      if (await isPhotoWaiting(database, photoId)) await waitForDelay(FAILURE_DELAY_MS, signal);
    }
    if (photoIds.length > 0 && !signal.aborted) retryTimer = setTimeout(requestRun, RETRY_DELAY_MS);
  }

  const runOnce = coalesceCalls(downloadWaitingPhotos);

  function requestRun() {
    lastRun = runOnce().catch((error) => logError("download kept photos", error));
  }

  return {
    start() {
      unsubscribers = [
        database.subscribe(["photos", "projectUsage"], requestRun),
        network.subscribe(requestRun),
      ];
      requestRun();
    },

    /** Call after `signal` has aborted. Resolves once the database is no longer in use. */
    async stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      clearTimeout(retryTimer);
      await lastRun;
    },
  };
}
