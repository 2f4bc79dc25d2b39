import { PHOTO_RESIZE_OPTIONS, THUMBNAIL_RESIZE_OPTIONS } from "../../constants/media";
import { markRecordReady, updateLocalRecord } from "../../database/sync/localEdits";
import { getLocalMedia, setLocalFile } from "../../database/queries/uploads/localMedia";
import {
  getPreparingUploadIds,
  getUpload,
  updateUpload,
} from "../../database/queries/uploads/uploads";
import { createTaskQueue } from "../../utils/createTaskQueue";
import { logError } from "../../utils/errorLog";

function updatePhoto(transaction, photoId, changes) {
  return updateLocalRecord(transaction, "photos", photoId, (draft) => {
    Object.assign(draft, changes);
  });
}

/**
 * Create the part of the pipeline that follows "saved": it resizes a photo, makes its thumbnail,
 * stores a late fix, and then releases the record and the file for upload. Every step can be rerun.
 */
export function createPhotoProcessor({ services, database, paths, getPhotoQuality, signal }) {
  const { files, images } = services;
  // One decoded image at a time bounds the memory use.
  const resizeQueue = createTaskQueue();
  const tasksByPhotoId = new Map();

  // Resolves with null on failure: the original is a valid upload, and no thumbnail is required.
  async function writeResizedCopy(sourcePath, path, options) {
    try {
      const { uri, width, height } = await images.resizeImage(files.getUri(sourcePath), options);
      await files.moveIn(uri, path);
      const byteCount = await files.getSize(path);
      return byteCount ? { file: { path, byteCount }, dimensions: { width, height } } : null;
    } catch (error) {
      logError("resize photo", error);
      return null;
    }
  }

  async function resizeOriginal(photoId) {
    const originalPath = paths.getOriginalPath(photoId);
    if ((await getLocalMedia(database, photoId)).path !== originalPath) return;

    const options = PHOTO_RESIZE_OPTIONS[await getPhotoQuality()];
    const copy = await writeResizedCopy(originalPath, paths.getPhotoPath(photoId), options);
    if (!copy) return;

    await database.runTransaction(async (transaction) => {
      await setLocalFile(transaction, photoId, "full", copy.file);
      await updateUpload(transaction, photoId, copy.file);
      await updatePhoto(transaction, photoId, copy.dimensions);
    });
    await files.remove(originalPath);
  }

  async function createThumbnail(photoId) {
    const { path } = await getLocalMedia(database, photoId);
    const thumbnailPath = paths.getThumbnailPath(photoId);
    const copy = await writeResizedCopy(path, thumbnailPath, THUMBNAIL_RESIZE_OPTIONS);
    if (copy) await setLocalFile(database, photoId, "thumbnail", copy.file);
  }

  async function storeLateFix(photoId, lateFix) {
    const changes = await lateFix;
    if (!changes) return;
    await database.runTransaction(async (transaction) => {
      const { fields } = await getUpload(transaction, photoId);
      await updateUpload(transaction, photoId, { fields: { ...fields, ...changes } });
      await updatePhoto(transaction, photoId, changes);
    });
  }

  async function runSteps(photoId, lateFix) {
    // Both branches settle before a failure is reported, so that a rerun overlaps neither.
    const results = await Promise.allSettled([
      storeLateFix(photoId, lateFix),
      resizeQueue.enqueueTask(async () => {
        if (signal.aborted) return;
        await resizeOriginal(photoId);
        await createThumbnail(photoId);
      }),
    ]);
    const failure = results.find((result) => result.status === "rejected");
    if (failure) throw failure.reason;
    if (signal.aborted) return;

    await database.runTransaction(async (transaction) => {
      await updateUpload(transaction, photoId, { state: "queued" });
      await markRecordReady(transaction, photoId);
    });
  }

  /** Process a saved photo. Never rejects. `lateFix` optionally promises a fix's fields. */
  function processPhoto(photoId, lateFix) {
    if (tasksByPhotoId.has(photoId)) return tasksByPhotoId.get(photoId);
    const task = runSteps(photoId, lateFix)
      // The row stays in state preparing, and resumeProcessing picks it up again.
      .catch((error) => logError("process photo", error))
      .finally(() => tasksByPhotoId.delete(photoId));
    tasksByPhotoId.set(photoId, task);
    return task;
  }

  return {
    processPhoto,

    /** Restart the photos whose processing was interrupted. They get no new fix. */
    async resumeProcessing() {
      for (const photoId of await getPreparingUploadIds(database)) processPhoto(photoId);
    },

    waitUntilIdle: () => Promise.all(tasksByPhotoId.values()),
  };
}
