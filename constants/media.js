const MINUTE_MS = 60_000;
const MEGABYTE = 1_000_000;

/** A fix belongs to a photo only if its timestamp is this close to the capture time. */
export const MAX_FIX_AGE_MS = 10_000;
export const MAX_PRECISE_ACCURACY_M = 20;
export const MAX_SITE_DISTANCE_M = 300;

/** Options of `images.resizeImage`, by the value of the `photoQuality` preference. */
export const PHOTO_RESIZE_OPTIONS = {
  standard: { maxPixelCount: 5_000_000, quality: 0.8 },
  full: { maxPixelCount: 50_000_000, quality: 0.9 },
};
export const THUMBNAIL_RESIZE_OPTIONS = { maxPixelCount: 480 * 360, quality: 0.7 };

export const MAX_CONCURRENT_UPLOAD_COUNT = 2;
export const MAX_UPLOAD_ATTEMPT_COUNT = 10;
export const INITIAL_RETRY_DELAY_MS = 30_000;
export const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;
/** Below the 60 s after which the systems end a silent request without saying why. */
export const UPLOAD_STALL_TIMEOUT_MS = 45_000;
/** Below the 10 minutes that Android's WorkManager allows a task. */
export const BACKGROUND_RUN_TIMEOUT_MS = 9 * MINUTE_MS;

export const MAX_FULL_SIZE_BYTES = 1000 * MEGABYTE;
export const MAX_THUMBNAIL_BYTES = 500 * MEGABYTE;
/** Eviction also runs while the device has less free space than this. */
export const MIN_FREE_BYTES = 500 * MEGABYTE;
/** A failed save is attributed to a full disk when free space is below this. */
export const DISK_FULL_BYTES = 50 * MEGABYTE;
/** How long the file of a photo deleted before its upload is kept, in case it is restored. */
export const DELETED_PHOTO_RETENTION_MS = 30 * 24 * 60 * MINUTE_MS;
