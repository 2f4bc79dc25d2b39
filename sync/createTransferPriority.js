/**
 * Create the gate that gives record sync the link ahead of media. The upload queue waits at it
 * before each request, so priority work shares the link only with requests that already run.
 */
export function createTransferPriority() {
  const waiters = new Set();
  let runningTaskCount = 0;

  return {
    /** Run `runTask`. No thumbnail, part or file starts until it has settled. */
    async runWithPriority(runTask) {
      runningTaskCount += 1;
      try {
        return await runTask();
      } finally {
        runningTaskCount -= 1;
        if (runningTaskCount === 0) waiters.forEach((endWait) => endWait());
      }
    },

    /** Resolve when no priority task is running, or as soon as signal aborts. */
    async waitForTurn(signal) {
      if (runningTaskCount === 0 || signal.aborted) return;
      await new Promise((resolve) => {
        function endWait() {
          waiters.delete(endWait);
          signal.removeEventListener("abort", endWait);
          resolve();
        }
        waiters.add(endWait);
        signal.addEventListener("abort", endWait);
      });
    },
  };
}
