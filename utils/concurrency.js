import { createTaskQueue } from "./createTaskQueue";

/**
 * Wrap runTask so that its runs never overlap and all calls made during a run share one more run.
 * Each call gets the result of a run that started after it.
 */
export function coalesceCalls(runTask) {
  const { enqueueTask } = createTaskQueue();
  let waitingRun = null;
  return function requestRun() {
    waitingRun ??= enqueueTask(() => {
      waitingRun = null;
      return runTask();
    });
    return waitingRun;
  };
}

/** Resolve after delayMs, or as soon as signal aborts. */
export function waitForDelay(delayMs, signal) {
  if (signal.aborted) {
    return Promise.resolve();
  }
  return new Promise((resolve) => {
    const timer = setTimeout(endDelay, delayMs);
    function endDelay() {
      clearTimeout(timer);
      signal.removeEventListener("abort", endDelay);
      resolve();
    }
    signal.addEventListener("abort", endDelay);
  });
}
