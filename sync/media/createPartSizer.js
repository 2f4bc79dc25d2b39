const MIN_PART_BYTES = 16_000;
const INITIAL_PART_BYTES = 256_000;
const MAX_PART_BYTES = 4_000_000;
const TARGET_DURATION_MS = 4000;
const GROWTH_FACTOR = 1.5;

/**
 * Track how many bytes one request should carry. A proxy discards an interrupted body, so this is
 * what a dropped connection loses. It also bounds how long an edit shares the link with a file.
 */
export function createPartSizer() {
  let partByteCount = INITIAL_PART_BYTES;

  function setByteCount(byteCount) {
    partByteCount = Math.round(Math.min(Math.max(byteCount, MIN_PART_BYTES), MAX_PART_BYTES));
  }

  return {
    getByteCount: () => partByteCount,

    recordSuccess(sentByteCount, durationMs) {
      const byteCountInTargetDuration = (sentByteCount * TARGET_DURATION_MS) / durationMs;
      if (durationMs > TARGET_DURATION_MS) {
        setByteCount(Math.min(partByteCount, byteCountInTargetDuration));
      } else {
        // The short last part of a file says nothing against a larger size.
        const grownByteCount = Math.min(sentByteCount * GROWTH_FACTOR, byteCountInTargetDuration);
        setByteCount(Math.max(partByteCount, grownByteCount));
      }
    },

    /** Shrink the size. Returns whether a smaller request than the failed one is possible. */
    recordFailure(sentByteCount) {
      setByteCount(Math.max(Math.min(partByteCount, sentByteCount) / 2, partByteCount / 4));
      return sentByteCount > MIN_PART_BYTES;
    },
  };
}
