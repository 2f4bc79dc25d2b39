import { MAX_CONCURRENT_UPLOAD_COUNT, UPLOAD_STALL_TIMEOUT_MS } from "../../constants/media";
import { getMaxUploadByteCount } from "../../database/queries/uploads/uploads";

// iOS keeps a copy of each file in its background transfer. This bounds those copies.
const MAX_FREE_SPACE_SHARE = 0.5;

/** Track the running transfers: their concurrency limit, stall timeout and cancellation. */
export function createTransferPool({ files, appState }, database) {
  const transfersById = new Map();
  let stallTimer;

  // iOS suspends JavaScript in the background and schedules the handed-over transfers itself.
  const isManagedBySystem = () => files.hasBackgroundTransfer && !appState.getIsActive();

  async function getSlotCount() {
    if (!isManagedBySystem()) return MAX_CONCURRENT_UPLOAD_COUNT;
    const spareByteCount = (await files.getFreeBytes()) * MAX_FREE_SPACE_SHARE;
    const slotByteCount = Math.max(await getMaxUploadByteCount(database), 1);
    return Math.max(Math.floor(spareByteCount / slotByteCount), MAX_CONCURRENT_UPLOAD_COUNT);
  }

  function abortTransfers() {
    transfersById.forEach(({ controller }) => controller.abort());
  }

  // An iOS background session retries an unreachable server indefinitely instead of failing. One
  // timer covers the pool, because a transfer that waits for a connection slot is not stalled.
  function restartStallTimer() {
    clearTimeout(stallTimer);
    if (transfersById.size > 0 && !isManagedBySystem()) {
      stallTimer = setTimeout(abortTransfers, UPLOAD_STALL_TIMEOUT_MS);
    }
  }

  return {
    abortTransfers,
    isManagedBySystem,
    restartStallTimer,
    getActiveIds: () => [...transfersById.keys()],
    getFreeSlotCount: async () => Math.max((await getSlotCount()) - transfersById.size, 0),

    /** Run `runTransfer(signal)` in a slot. The returned promise settles after the slot is free. */
    startTransfer(uploadId, runTransfer) {
      const controller = new AbortController();
      const completion = runTransfer(controller.signal).finally(() => {
        transfersById.delete(uploadId);
        restartStallTimer();
      });
      transfersById.set(uploadId, { controller, completion });
      restartStallTimer();
      return completion;
    },

    waitForTransfers: () =>
      Promise.allSettled([...transfersById.values()].map(({ completion }) => completion)),
  };
}
