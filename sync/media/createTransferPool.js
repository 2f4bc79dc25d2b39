import { MAX_CONCURRENT_UPLOAD_COUNT, UPLOAD_STALL_TIMEOUT_MS } from "../../constants/media";

/** Track the running transfers: their concurrency limit, stall timeout and cancellation. */
export function createTransferPool({ files, appState }) {
  const transfersById = new Map();
  let stallTimer;

  // iOS suspends JavaScript in the background and schedules the handed-over transfers itself.
  const isManagedBySystem = () => files.hasBackgroundTransfer && !appState.getIsActive();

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

    getFreeSlotCount: () =>
      isManagedBySystem()
        ? Infinity
        : Math.max(MAX_CONCURRENT_UPLOAD_COUNT - transfersById.size, 0),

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
