import { requeueDeniedEdits } from "../database/sync/pendingEdits";
import {
  getNextUrgentCursor,
  markProjectOpened,
  setProjectKept,
} from "../database/sync/projectSelection";
import { getListCursor, INITIAL_LIST_CURSOR } from "../database/sync/syncCursors";
import { coalesceCalls } from "../utils/concurrency";
import { logError } from "../utils/errorLog";
import { createWaitingSync } from "./records/createWaitingSync";
import { runLongPoll } from "./records/runLongPoll";
import { hasOutgoingChanges, OUTGOING_TABLES, runPush, runSync } from "./records/runSync";
import { markInboxStale } from "./records/syncNotifications";

export const EDIT_DEBOUNCE_MS = 1000;
export const MAX_EDIT_DELAY_MS = 10_000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

export const INITIAL_SYNC_STATUS = {
  isOnline: true,
  isSyncing: false,
  hasSynced: false,
  lastError: null,
};

function calculateRetryDelay(failureCount, error) {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.max(backoffMs, (error.retryAfterSeconds ?? 0) * 1000);
}

/**
 * Create the scheduler of runSync. Between start() and stop() it syncs after edits, on
 * foregrounding and reconnecting, when the long poll reports a change, and again after a failure.
 */
export function createSyncEngine(options) {
  const { services, database, apiClient } = options;
  let status = INITIAL_SYNC_STATUS;
  let onStatusChange = null;
  let isStarted = false;
  let isStopped = false;
  const unsubscribers = [];
  let openProjectId = null;
  let shouldRefresh = true;
  const waitingSync = createWaitingSync();
  let failureCount = 0;
  let retryTimer = null;
  let editTimer = null;
  let editDeadline = null;
  let syncController = null;
  let pollController = null;
  let latestSync = Promise.resolve();

  function updateStatus(changes) {
    status = { ...status, ...changes };
    onStatusChange?.(status);
  }

  function setPolling(shouldPoll) {
    if (!shouldPoll) {
      pollController?.abort();
      pollController = null;
    } else if (!pollController) {
      pollController = new AbortController();
      const onChange = (polledDelta) =>
        new Promise((onDeltaApplied) => {
          queueSync({ polledDelta, onDeltaApplied }).then(onDeltaApplied);
        });
      runLongPoll({ database, apiClient, signal: pollController.signal, onChange });
    }
  }

  function getSyncOptions({ isRequested, polledDelta }) {
    return { isListPolled: !isRequested && pollController !== null, polledDelta };
  }

  /** Run steps for the waiting sync, which still runs afterwards, and let the long poll go on. */
  async function runAheadOfQueuedSync(runSteps) {
    const reasons = waitingSync.takeNewReasons();
    await runSteps(getSyncOptions(reasons));
    reasons.onDeltaApplied?.();
  }

  async function syncIfOnline(reasons, signal) {
    const [isOnline, listCursor] = await Promise.all([
      services.network.getIsOnline(),
      getListCursor(database),
    ]);
    const hasSynced = status.hasSynced || listCursor !== INITIAL_LIST_CURSOR;
    updateStatus({ isOnline, isSyncing: isOnline, hasSynced });
    if (!isOnline) {
      setPolling(false);
      return;
    }
    if (shouldRefresh) {
      shouldRefresh = false;
      await requeueDeniedEdits(database);
      await markInboxStale(database);
    }
    const context = {
      ...options,
      signal,
      getOpenProjectId: () => openProjectId,
      hasWaitingSync: waitingSync.getIsQueued,
      waitForQueuedSync: waitingSync.waitForNewReasons,
      runAheadOfQueuedSync,
    };
    await runSync(context, getSyncOptions(reasons));
    failureCount = 0;
    updateStatus({ isSyncing: false, hasSynced: true, lastError: null });
    setPolling(!signal.aborted && services.appState.getIsActive());
  }

  function scheduleRetry(error) {
    if (!isStarted) {
      return;
    }
    failureCount += 1;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(requestSync, calculateRetryDelay(failureCount, error));
    setPolling(false);
    updateStatus({ isSyncing: false, lastError: { code: error.code, message: error.message } });
  }

  async function pushIfOnline() {
    syncController = new AbortController();
    const { signal } = syncController;
    if (await services.network.getIsOnline()) {
      await runPush({ ...options, signal });
    }
  }

  const runWaitingSync = coalesceCalls(async () => {
    const reasons = waitingSync.takeAllReasons();
    if (!isStarted && !isStopped && reasons.isBackgroundPush) {
      await pushIfOnline().catch((error) => logError("push records", error));
      return;
    }
    // After a failure, the retry timer decides when to try again, unless a sync was requested.
    if (!isStarted || (failureCount > 0 && !reasons.isRequested)) {
      return;
    }
    clearTimeout(retryTimer);
    syncController = new AbortController();
    const { signal } = syncController;
    try {
      await syncIfOnline(reasons, signal);
    } catch (error) {
      if (signal.aborted) {
        updateStatus({ isSyncing: false });
      } else {
        logError("sync records", error);
        scheduleRetry(error);
      }
    }
  });

  function queueSync(reasons) {
    waitingSync.addReasons(reasons);
    latestSync = runWaitingSync();
    return latestSync;
  }

  /** Sync without delay. Resolves when it ends; a failure is reported in the status. */
  function requestSync() {
    return queueSync({ isRequested: true });
  }

  function queueSyncIf(isNeeded, reasons) {
    isNeeded.then((result) => result && queueSync(reasons), scheduleRetry);
  }

  function scheduleOutgoingChanges() {
    editDeadline ??= Date.now() + MAX_EDIT_DELAY_MS;
    clearTimeout(editTimer);
    editTimer = setTimeout(
      pushOutgoingChanges,
      Math.min(EDIT_DEBOUNCE_MS, editDeadline - Date.now()),
    );
  }

  function pushOutgoingChanges() {
    editDeadline = null;
    queueSyncIf(hasOutgoingChanges(database), {});
  }

  function cancelRequests() {
    syncController?.abort();
    setPolling(false);
  }

  function handleNetworkChange(isOnline) {
    updateStatus({ isOnline });
    if (isOnline) {
      requestSync();
    } else {
      cancelRequests();
    }
  }

  function handleAppStateChange(isActive) {
    if (isActive) {
      requestSync();
    } else {
      // Timers stop in the background, so the last edits do not wait for the debounce.
      setPolling(false);
      pushOutgoingChanges();
    }
  }

  return {
    getStatus: () => status,
    requestSync,

    /** Push the edits from the background task, also if the engine has not been started. */
    pushInBackground: () => queueSync({ isRequested: true, isBackgroundPush: true }),

    /** Sync at the user's request, which also retries edits that were rejected for lack of access. */
    syncNow() {
      shouldRefresh = true;
      return requestSync();
    },

    /** Pull projectId before the others, even if it is closed. */
    setOpenProject(projectId) {
      openProjectId = projectId;
      const outdatedCursor = markProjectOpened(database, projectId).then(() =>
        getNextUrgentCursor(database, projectId),
      );
      queueSyncIf(outdatedCursor, { isRequested: true });
    },

    /** Store whether projectId stays on the phone. A kept project is pulled, even if it is closed. */
    async setProjectKept(projectId, isKept) {
      await setProjectKept(database, projectId, isKept);
      requestSync();
    },

    start(statusListener) {
      isStarted = true;
      onStatusChange = statusListener;
      unsubscribers.push(
        database.subscribe(OUTGOING_TABLES, scheduleOutgoingChanges),
        services.network.subscribe(handleNetworkChange),
        services.appState.subscribe(handleAppStateChange),
      );
      requestSync();
    },

    /** Cancel timers and requests. Resolves when no sync is running. */
    stop() {
      isStarted = false;
      isStopped = true;
      onStatusChange = null;
      unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
      clearTimeout(retryTimer);
      clearTimeout(editTimer);
      cancelRequests();
      return latestSync;
    },
  };
}
