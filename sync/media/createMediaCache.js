import {
  DELETED_PHOTO_RETENTION_MS,
  MAX_FULL_SIZE_BYTES,
  MAX_THUMBNAIL_BYTES,
  MIN_FREE_BYTES,
} from "../../constants/media";
import {
  deleteLocalMedia,
  getEvictableFiles,
  getLocalByteCounts,
  getLocalMedia,
  getUnreferencedLocalMedia,
  markLocalMediaUsed,
  setLocalFile,
} from "../../database/queries/uploads/localMedia";
import { getRecord } from "../../database/records";
import { deleteExpiredUploads } from "../../database/queries/uploads/uploads";
import { createTaskQueue } from "../../utils/createTaskQueue";
import { logError } from "../../utils/errorLog";
import { downloadFile } from "./downloadFile";

const USAGE_RESOLUTION_MS = 60 * 60 * 1000;

/** Create the cache of files that the server also holds. It never deletes a pending upload's file. */
export function createMediaCache({ services, database, paths, getAuthHeaders, signal }) {
  const { files } = services;
  const cleanupQueue = createTaskQueue();
  const downloadingIds = new Set();

  // Resolves with the bytes freed.
  // The file goes before its row: a full disk may refuse the write until the file is gone.
  async function evictOldestFiles(size, excessByteCount, { isKept = false } = {}) {
    if (excessByteCount <= 0) return 0;
    let remainingByteCount = excessByteCount;
    for (const { id, path, byteCount } of await getEvictableFiles(database, size, isKept)) {
      if (remainingByteCount <= 0) break;
      await files.remove(path);
      await setLocalFile(database, id, size, { path: null, byteCount: 0 });
      remainingByteCount -= byteCount;
    }
    return excessByteCount - remainingByteCount;
  }

  async function evictFiles() {
    const byteCounts = await getLocalByteCounts(database);
    const missingFreeBytes = MIN_FREE_BYTES - (await files.getFreeBytes());
    const freedByteCount = await evictOldestFiles(
      "full",
      Math.max(byteCounts.full - MAX_FULL_SIZE_BYTES, missingFreeBytes),
    );
    // Room for new photos matters more than a kept project.
    await evictOldestFiles("full", missingFreeBytes - freedByteCount, { isKept: true });
    await evictOldestFiles("thumbnail", byteCounts.thumbnail - MAX_THUMBNAIL_BYTES);
  }

  async function removeUnreferencedFiles() {
    const deletedBefore = new Date(Date.now() - DELETED_PHOTO_RETENTION_MS).toISOString();
    await deleteExpiredUploads(database, deletedBefore);
    for (const { id, path, thumbnailPath } of await getUnreferencedLocalMedia(database)) {
      if (signal.aborted) return;
      if (path) await files.remove(path);
      if (thumbnailPath) await files.remove(thumbnailPath);
      await deleteLocalMedia(database, id);
    }
  }

  function enqueueCleanup(runCleanup) {
    return cleanupQueue
      .enqueueTask(() => signal.aborted || runCleanup())
      .catch((error) => logError("clean media cache", error));
  }

  async function downloadPhoto(photoId, remoteSize, localSize, path) {
    const url = `${services.serverUrl}/media/${photoId}?size=${remoteSize}`;
    await downloadFile(files, { url, headers: await getAuthHeaders(), path, signal });
    await setLocalFile(database, photoId, localSize, {
      path,
      byteCount: await files.getSize(path),
    });
  }

  async function downloadMissingFiles(photoId) {
    const localMedia = await getLocalMedia(database, photoId);
    // Each write refreshes the open photo queries, so usedAt is updated sparingly.
    if (localMedia && Date.now() - localMedia.usedAt > USAGE_RESOLUTION_MS) {
      await markLocalMediaUsed(database, photoId);
    }
    if (localMedia?.path && localMedia.thumbnailPath) return;

    const photo = await getRecord(database, "photos", photoId);
    if (!photo?.remoteKey || !(await services.network.getIsOnline())) return;
    if (!localMedia?.path) {
      await downloadPhoto(photoId, "preview", "full", paths.getPhotoPath(photoId));
    }
    if (!localMedia?.thumbnailPath) {
      await downloadPhoto(photoId, "thumbnail", "thumbnail", paths.getThumbnailPath(photoId));
    }
    await enqueueCleanup(evictFiles);
  }

  return {
    evictFiles: () => enqueueCleanup(evictFiles),
    removeUnreferencedFiles: () => enqueueCleanup(removeUnreferencedFiles),
    waitUntilIdle: cleanupQueue.waitUntilIdle,

    /** Store an opened photo for offline viewing. Never rejects: the next opening tries again. */
    async keepPhotoOffline(photoId) {
      if (downloadingIds.has(photoId)) return;
      downloadingIds.add(photoId);
      await downloadMissingFiles(photoId).catch((error) => logError("download photo", error));
      downloadingIds.delete(photoId);
    },
  };
}
