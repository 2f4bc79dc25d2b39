import { requeueDeniedEdits } from "../database/sync/pendingEdits";
import { getNextOutdatedCursor } from "../database/sync/syncCursors";
import { coalesceCalls } from "../utils/concurrency";
import { logError } from "../utils/errorLog";
import { getProjectsEtag } from "./records/applyProjects";
import { runLongPoll } from "./records/runLongPoll";
import { hasOutgoingChanges, OUTGOING_TABLES, runSync } from "./records/runSync";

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
export function createSyncEngine({ services, database, apiClient, onProfile, onAccessChange }) {
  let status = INITIAL_SYNC_STATUS;
  let onStatusChange = null;
  let isStarted = false;
  const unsubscribers = [];
  let openProjectId = null;
  let shouldRequeueDeniedEdits = true;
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
      runLongPoll({ database, apiClient, signal: pollController.signal, onChange: pullChange });
    }
  }

  async function pullChange(etag) {
    // This phone's own push also ends the poll, and the sync that made it pulls the change.
    await latestSync;
    if (etag === null || etag !== (await getProjectsEtag(database))) {
      await requestSync();
    }
  }

  async function syncIfOnline(signal) {
    const [isOnline, etag] = await Promise.all([
      services.network.getIsOnline(),
      getProjectsEtag(database),
    ]);
    updateStatus({ isOnline, isSyncing: isOnline, hasSynced: status.hasSynced || etag !== null });
    if (!isOnline) {
      setPolling(false);
      return;
    }
    if (shouldRequeueDeniedEdits) {
      shouldRequeueDeniedEdits = false;
      await requeueDeniedEdits(database);
    }
    const getOpenProjectId = () => openProjectId;
    await runSync({
      services,
      database,
      apiClient,
      signal,
      getOpenProjectId,
      onProfile,
      onAccessChange,
    });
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

  const queueSync = coalesceCalls(async () => {
    if (!isStarted) {
      return;
    }
    clearTimeout(retryTimer);
    syncController = new AbortController();
    const { signal } = syncController;
    try {
      await syncIfOnline(signal);
    } catch (error) {
      if (signal.aborted) {
        updateStatus({ isSyncing: false });
      } else {
        logError("sync records", error);
        scheduleRetry(error);
      }
    }
  });

  /** Sync without delay. Resolves when it ends; a failure is reported in the status. */
  function requestSync() {
    latestSync = queueSync();
    return latestSync;
  }

  function requestSyncIf(isNeeded) {
    isNeeded.then((result) => result && requestSync(), scheduleRetry);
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
    // After a failure, the retry timer decides when to try again.
    requestSyncIf(latestSync.then(() => failureCount === 0 && hasOutgoingChanges(database)));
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

    /** Sync at the user's request, which also retries edits that were rejected for lack of access. */
    syncNow() {
      shouldRequeueDeniedEdits = true;
      return requestSync();
    },

    /** Pull projectId before the others, even if it is closed. */
    setOpenProject(projectId) {
      openProjectId = projectId;
      requestSyncIf(getNextOutdatedCursor(database, projectId));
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
      onStatusChange = null;
      unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
      clearTimeout(retryTimer);
      clearTimeout(editTimer);
      cancelRequests();
      return latestSync;
    },
  };
}
