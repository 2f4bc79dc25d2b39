import { INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from "../../constants/media";
import { getRecord } from "../../database/records";
import { claimDueUploads } from "../../database/queries/uploads/uploadOrder";
import {
  clearRetryDelays,
  deleteUpload,
  getNextAttemptTime,
  requeueFailedUploads,
  requeueInterruptedUploads,
  updateUpload,
} from "../../database/queries/uploads/uploads";
import { coalesceCalls } from "../../utils/concurrency";
import { createTaskQueue } from "../../utils/createTaskQueue";
import { createTransferPriority } from "../createTransferPriority";
import { applyServerRecords } from "../records/applyServerRecords";
import { logError } from "../../utils/errorLog";
import { createTransferPool } from "./createTransferPool";
import { createUploadProgress } from "./createUploadProgress";
import { CONTINUED, createUploadSender } from "./createUploadSender";
import { getFailureChanges } from "./retryPolicy";

function confirmUpload(database, uploadId, { photo, voiceNote }) {
  return database.runTransaction(async (transaction) => {
    if (photo) await applyServerRecords(transaction, "photos", [photo]);
    if (voiceNote) await applyServerRecords(transaction, "voiceNotes", [voiceNote]);
    await deleteUpload(transaction, uploadId);
  });
}

/** Create the queue that sends the rows of the uploads table until the server confirms each. */
export function createUploadQueue({
  services,
  database,
  getAuthHeaders,
  onUnauthorized,
  onConfirmed,
  transferPriority = createTransferPriority(),
}) {
  const { network, appState } = services;
  const progress = createUploadProgress();
  const pool = createTransferPool(services, database);
  const sendUpload = createUploadSender({ services, database, transferPriority });
  const dispatchQueue = createTaskQueue();
  // Uploads whose next or running attempt does not count towards MAX_UPLOAD_ATTEMPT_COUNT.
  const uncountedIds = new Set();
  // Uploads whose running attempt was aborted to move it to or from the background transfer.
  const movedIds = new Set();
  let unsubscribers = [];
  let isRunning = false;
  let isPaused = false;
  let isReachable = null;
  let wakeTimer;

  function setWakeTimer(callback, delayMs) {
    clearTimeout(wakeTimer);
    if (isRunning) wakeTimer = setTimeout(callback, Math.min(delayMs, MAX_RETRY_DELAY_MS));
  }

  // An unreadable token or an unwritable database is not a failure of the file.
  function pauseAfterError(error) {
    logError("run upload queue", error);
    isPaused = true;
    setWakeTimer(() => resumeQueue({ uploadIds: [] }), INITIAL_RETRY_DELAY_MS);
  }

  async function attemptUpload(upload, headers, signal) {
    // A pull may already have brought the acknowledgement whose reply was lost.
    const photo = await getRecord(database, "photos", upload.id);
    if (photo?.remoteKey && !photo.isFileMissing) return { outcome: "confirmed", reply: {} };

    let isSending = true;
    function onProgress(fraction) {
      if (!isSending) return;
      progress.setFraction(upload.id, fraction);
      pool.restartStallTimer();
    }
    const isBackground = pool.isManagedBySystem();
    progress.setFraction(upload.id, isBackground ? 0 : upload.storedByteCount / upload.byteCount);
    const result = await sendUpload(upload, { headers, onProgress, signal, isBackground });
    isSending = false;
    return movedIds.has(upload.id) && result.outcome === "retryable" ? CONTINUED : result;
  }

  async function transferUpload(upload, headers, signal) {
    let isConfirmed = false;
    try {
      const result = await attemptUpload(upload, headers, signal);
      const isCounted = !uncountedIds.delete(upload.id) && isRunning && isReachable;
      if (result.outcome === "confirmed") {
        await confirmUpload(database, upload.id, result.reply);
        isConfirmed = true;
        onConfirmed();
        return;
      }
      if (result.outcome === "paused") isPaused = true;
      await updateUpload(database, upload.id, getFailureChanges(upload, result, isCounted));
      if (result.outcome === "paused" && isRunning) onUnauthorized(result.errorCode);
    } catch (error) {
      pauseAfterError(error);
    } finally {
      movedIds.delete(upload.id);
      progress.finishTransfer(upload.id, isConfirmed);
    }
  }

  async function dispatchUploads() {
    // The system's background transfer waits for a connection, which a suspended app cannot do.
    const canTransfer = isReachable || pool.isManagedBySystem();
    if (!isRunning || isPaused || !canTransfer || (await pool.getFreeSlotCount()) === 0) return;

    const nextAttemptAt = await getNextAttemptTime(database);
    if (nextAttemptAt === null) {
      if (pool.getActiveIds().length === 0) progress.resetCompletedCount();
      return;
    }
    if (nextAttemptAt > Date.now()) {
      if (!isPaused) setWakeTimer(requestDispatch, nextAttemptAt - Date.now());
      return;
    }

    const headers = await getAuthHeaders();
    const uploads = await claimDueUploads(database, await pool.getFreeSlotCount());
    if (!isRunning) return;
    for (const upload of uploads) {
      pool
        .startTransfer(upload.id, (signal) => transferUpload(upload, headers, signal))
        .then(requestDispatch);
    }
    // A slot may remain for an upload that is due later.
    await dispatchUploads();
  }

  const requestDispatch = coalesceCalls(() =>
    dispatchQueue.enqueueTask(dispatchUploads).catch(pauseAfterError),
  );

  /** End a pause and attempt the queued uploads that match `filter` now, without counting it. */
  function resumeQueue(filter = {}) {
    return dispatchQueue
      .enqueueTask(async () => {
        if (!isRunning) return;
        await requeueInterruptedUploads(database, pool.getActiveIds());
        for (const uploadId of await clearRetryDelays(database, filter)) uncountedIds.add(uploadId);
        isPaused = false;
        await dispatchUploads();
      })
      .catch(pauseAfterError);
  }

  const checkReachability = (isOnline) => isOnline && !network.getIsServerUnavailable();

  function handleNetworkChange(isOnline) {
    if (checkReachability(isOnline) === isReachable) return;
    isReachable = checkReachability(isOnline);
    if (isReachable) {
      resumeQueue();
    } else {
      pool.getActiveIds().forEach((uploadId) => uncountedIds.add(uploadId));
    }
  }

  function handleAppStateChange(isActive) {
    pool.restartStallTimer();
    if (services.files.hasBackgroundTransfer) {
      // Parts stop when iOS suspends the app, and whole files may never cross a weak link.
      pool.getActiveIds().forEach((uploadId) => movedIds.add(uploadId));
      pool.abortTransfers();
    }
    // No retry timer fires while iOS suspends the app, so waiting files are handed over as well.
    if (isActive || services.files.hasBackgroundTransfer) resumeQueue();
  }

  /** Resolve when no transfer is running and none is due. */
  async function waitUntilIdle() {
    do {
      await pool.waitForTransfers();
      await requestDispatch();
    } while (pool.getActiveIds().length > 0);
  }

  return {
    progress,
    waitUntilIdle,
    resumeQueue,

    async start() {
      isRunning = true;
      unsubscribers = [
        network.subscribe(handleNetworkChange),
        appState.subscribe(handleAppStateChange),
        database.subscribe(["uploads", "photos"], requestDispatch),
      ];
      const wasOnline = await network.getIsOnline();
      isReachable ??= checkReachability(wasOnline);
      await resumeQueue();
    },

    /** Cancel the transfers. Their rows stay queued, with no attempt counted. */
    async stop() {
      isRunning = false;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      clearTimeout(wakeTimer);
      pool.abortTransfers();
      await waitUntilIdle();
    },

    /** Attempt the failed and queued uploads that match `filter` now. */
    async retryUploads(filter) {
      await requeueFailedUploads(database, filter);
      await resumeQueue(filter);
    },
  };
}
