import {
  INITIAL_RETRY_DELAY_MS,
  MAX_RETRY_DELAY_MS,
  MAX_UPLOAD_ATTEMPT_COUNT,
} from "../../constants/media";

export function calculateRetryDelay(attemptCount) {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** Math.max(attemptCount - 1, 0), MAX_RETRY_DELAY_MS);
}

/** Get the changes to an upload row after an attempt that the server did not confirm. */
export function getFailureChanges(upload, { outcome, errorCode }, isCounted) {
  if (outcome === "continued") return { state: "queued", errorCode: null };
  if (outcome === "paused") return { state: "queued", errorCode };
  if (outcome === "rejected") return { state: "failed", errorCode };

  const attemptCount = upload.attemptCount + Number(isCounted);
  return {
    state: attemptCount >= MAX_UPLOAD_ATTEMPT_COUNT ? "failed" : "queued",
    nextAttemptAt: Date.now() + calculateRetryDelay(attemptCount),
    attemptCount,
    errorCode,
  };
}
