import { releaseAllRecordings } from "../../database/queries/heldRecordings";
import { setLocalFile } from "../../database/queries/uploads/localMedia";
import { deleteUpload, insertUpload } from "../../database/queries/uploads/uploads";
import { createTaskQueue } from "../../utils/createTaskQueue";
import { logError } from "../../utils/errorLog";
import { createKeptPhotoDownloader } from "./createKeptPhotoDownloader";
import { createMediaCache } from "./createMediaCache";
import { createPhotoProcessor } from "./createPhotoProcessor";
import { createPhotoSources } from "./createPhotoSources";
import { createPhotoStore } from "./createPhotoStore";
import { createUploadQueue } from "./createUploadQueue";
import { runMediaOperation } from "./MediaError";
import { createMediaPaths } from "./mediaPaths";

/** Create one user's photo pipeline, upload queue and media cache. It cannot restart after stop. */
export function createMediaManager(options) {
  const { services, database, mediaDirectory } = options;
  const { files } = services;
  const lifetime = new AbortController();
  const paths = createMediaPaths(mediaDirectory);
  const context = { ...options, paths, signal: lifetime.signal };

  const store = createPhotoStore(context);
  const processor = createPhotoProcessor(context);
  const cache = createMediaCache(context);
  const downloader = createKeptPhotoDownloader({
    ...context,
    keepPhotoOffline: cache.keepPhotoOffline,
  });
  const queue = createUploadQueue({ ...context, onConfirmed: cache.evictFiles });
  // Saves take turns with recovery, which would otherwise adopt a save in progress.
  const saveQueue = createTaskQueue();
  let startPromise;
  let unsubscribeFromAppState;

  function savePhoto({ lateFix, ...photo }) {
    return saveQueue.enqueueTask(async () => {
      const result = await runMediaOperation(files, "save_failed", () => store.savePhoto(photo));
      // Eviction frees space for later photos even while the phone is offline.
      processor.processPhoto(result.photoId, lateFix).then(cache.evictFiles);
      return result;
    });
  }

  // A step that fails, as on a full disk, runs again on the next return to the foreground.
  function recoverInterruptedWork() {
    const steps = [store.recoverPhotos, processor.resumeProcessing].map((runStep) =>
      saveQueue.enqueueTask(runStep).catch((error) => logError("recover photos", error)),
    );
    return Promise.all(steps);
  }

  async function startPipeline() {
    unsubscribeFromAppState = services.appState.subscribe((isActive) => {
      if (isActive) recoverInterruptedWork();
    });
    downloader.start();
    await Promise.all([
      recoverInterruptedWork(),
      // A recording that is still held was being transcribed when the process died.
      releaseAllRecordings(database).catch((error) => logError("release recordings", error)),
      queue.start(),
    ]);
    cache.removeUnreferencedFiles();
    cache.evictFiles();
  }

  /** Resolve when no photo is being saved or resized and no upload is running or due. */
  async function waitUntilIdle() {
    await startPromise;
    await saveQueue.waitUntilIdle();
    await processor.waitUntilIdle();
    await queue.waitUntilIdle();
    await cache.waitUntilIdle();
  }

  return {
    ...createPhotoSources({ ...context, savePhoto }),
    uploadProgress: queue.progress,
    keepPhotoOffline: cache.keepPhotoOffline,
    waitUntilIdle,
    recoverPhotos: () => saveQueue.enqueueTask(store.recoverPhotos),

    start() {
      startPromise ??= startPipeline();
      return startPromise;
    },

    /** Cancel the transfers and resolve once the database is no longer in use. */
    async stop() {
      lifetime.abort();
      unsubscribeFromAppState?.();
      await queue.stop();
      await downloader.stop();
      await waitUntilIdle();
    },

    /**
     * Move a voice note or screenshot out of the cache and queue its upload. `saveRecords`
     * (optional) runs in the transaction that queues it. With `state` "preparing", the upload is held
     * until the caller releases it. A failed call can be repeated.
     */
    queueFile(
      { id, mediaType, projectId = null, uri, extension, mimeType, fields = {}, state = "queued" },
      saveRecords,
    ) {
      const path = paths.getAttachmentPath(id, extension);
      return runMediaOperation(files, "save_failed", async () => {
        if ((await files.getSize(path)) === null) await files.moveIn(uri, path);
        const file = { path, byteCount: await files.getSize(path) };
        const upload = { ...file, id, mediaType, projectId, mimeType, fields, state };
        await database.runTransaction(async (transaction) => {
          await setLocalFile(transaction, id, "full", file);
          await insertUpload(transaction, upload);
          await saveRecords?.(transaction);
        });
      });
    },

    /** Attempt the queued uploads now. Failed uploads stay failed. */
    resumeUploads: () => queue.resumeQueue(),

    /** Attempt the given failed or queued uploads now; all of them if uploadIds is omitted. */
    async retryUploads(uploadIds) {
      if (services.network.getIsServerUnavailable()) await services.network.refreshStatus();
      await queue.retryUploads({ uploadIds });
    },

    requeueProject: (projectId) => queue.retryUploads({ projectId }),

    /** Give up on an upload. Its file becomes evictable. */
    discardUpload: (uploadId) => deleteUpload(database, uploadId),
  };
}
