/**
 * Hold the reasons, such as isRequested and polledDelta, for the sync that has not started yet. A
 * reason is new until takeNewReasons has returned it.
 */
export function createWaitingSync() {
  let allReasons = null;
  let newReasons = null;
  let onNewReasons = null;

  return {
    getIsQueued: () => allReasons !== null,

    addReasons(reasons) {
      allReasons = { ...allReasons, ...reasons };
      newReasons = { ...newReasons, ...reasons };
      onNewReasons?.();
    },

    takeNewReasons() {
      const reasons = newReasons;
      newReasons = null;
      return reasons;
    },

    takeAllReasons() {
      const reasons = allReasons;
      allReasons = null;
      newReasons = null;
      return reasons;
    },

    /** Resolve when there are new reasons, or as soon as signal aborts. Allows one waiter. */
    async waitForNewReasons(signal) {
      if (newReasons || signal.aborted) return;
      await new Promise((resolve) => {
        onNewReasons = resolve;
        signal.addEventListener("abort", resolve);
      });
      signal.removeEventListener("abort", onNewReasons);
      onNewReasons = null;
    },
  };
}
