import { DISK_FULL_BYTES } from "../../constants/media";

/**
 * `code` is disk_full, camera_failed, unreadable_file or save_failed. `isRecoverable` is true if the
 * photo's file is stored, so that recovery will finish its save.
 */
export class MediaError extends Error {
  constructor(code, cause) {
    super(`${code}: ${cause?.message}`, { cause });
    this.name = "MediaError";
    this.code = code;
    this.isRecoverable = cause?.isRecoverable ?? false;
  }
}

/**
 * Run an operation and convert its failure to a MediaError with `code`. The native modules have no
 * common error code for a full disk, so that cause is inferred from the free space.
 */
export async function runMediaOperation(files, code, runOperation) {
  try {
    return await runOperation();
  } catch (error) {
    const isDiskFull = (await files.getFreeBytes()) < DISK_FULL_BYTES;
    throw new MediaError(isDiskFull ? "disk_full" : code, error);
  }
}
