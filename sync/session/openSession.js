import { createApiClient } from "../../api/createApiClient";
import { ApiError } from "../../api/errors";
import { getVersionHeaders } from "../../api/versions";
import { hasCommentDrafts } from "../../database/queries/reports/commentDrafts";
import { createReportStore } from "../../database/createReportStore";
import { openDatabase } from "../../database/openDatabase";
import { countUnsyncedWork } from "../../database/sync/unsyncedWork";
import { getUpdateNotice } from "../../domain/updateNotices";
import { createOpenEditors } from "../conflicts/createOpenEditors";
import { createSyncEngine } from "../createSyncEngine";
import { createTransferPriority } from "../createTransferPriority";
import { createMediaManager } from "../media/createMediaManager";
import { applyUser } from "../records/applyProfile";
import { createReportActions } from "../reportActions";
import { createEpochObserver } from "../restore/createEpochObserver";
import { createVoiceManager } from "../voice/createVoiceManager";
import { logError } from "../../utils/errorLog";
import { loadPreferences, readToken } from "./storedAccount";

export const getDatabaseName = (userId) => `parapet-${userId}.db`;
const getMediaDirectory = (userId) => `media/${userId}`;

export async function deleteUserData(services, userId) {
  await services.database.remove(getDatabaseName(userId));
  await services.files.remove(getMediaDirectory(userId));
}

/** Open a user's database and build the objects that work on it. Nothing runs until start(). */
export async function openSession(services, user) {
  const database = await openDatabase(services.database, getDatabaseName(user.id));
  const mediaDirectory = getMediaDirectory(user.id);
  let listeners = {};
  let token = null;
  let isUpdateRequired = false;
  let authHeaders = {};

  const onUnauthorized = (code) => listeners.onUnauthorized?.(code);

  async function loadToken() {
    if (!token) {
      token = await readToken(services, user.id);
      if (!token) {
        onUnauthorized("token_invalid");
        throw new ApiError({ code: "token_invalid", message: `no token is stored for ${user.id}` });
      }
      authHeaders = { ...getVersionHeaders(services), Authorization: `Bearer ${token}` };
    }
    return token;
  }

  const loadAuthHeaders = () => loadToken().then(() => authHeaders);
  const onResponse = createEpochObserver(database);
  const apiClient = createApiClient(services, { loadToken, onUnauthorized, onResponse });
  const transferPriority = createTransferPriority();
  const reportStore = createReportStore(database);
  const syncEngine = createSyncEngine({
    services,
    database,
    apiClient,
    transferPriority,
    onProfile: (profile) => listeners.onProfile?.(profile),
    onAccessChange: (projectId) => media.requeueProject(projectId),
  });
  const media = createMediaManager({
    services,
    database,
    user,
    mediaDirectory,
    transferPriority,
    getAuthHeaders: loadAuthHeaders,
    getPhotoQuality: async () => (await loadPreferences(services, user.id)).photoQuality,
    // The sync's own 401 or 426 leads to the sign-out or the update notice.
    onUnauthorized: syncEngine.requestSync,
  });
  const voice = createVoiceManager({
    services,
    database,
    user,
    media,
    mediaDirectory,
    reportStore,
    getAuthHeaders: loadAuthHeaders,
  });
  const openEditors = createOpenEditors({ database, reportStore, voice });

  // A 426 pauses the upload queue, and an update of the server does not restart the app.
  function handleSyncStatus(status) {
    if (status.lastError) {
      isUpdateRequired ||= getUpdateNotice(status.lastError) !== null;
    } else if (isUpdateRequired) {
      isUpdateRequired = false;
      media.resumeUploads();
    }
    listeners.onSyncStatus?.(status);
  }

  return {
    user,
    database,
    apiClient,
    syncEngine,
    media,
    voice,
    mediaDirectory,
    reportStore,
    openEditors,
    reportActions: createReportActions({
      services,
      database,
      apiClient,
      reportStore,
      syncEngine,
      userId: user.id,
    }),

    /** Get the headers for an image or a download. They are empty until the token has been read. */
    getAuthHeaders: () => authHeaders,

    /** Start syncing and uploading, and report to {onUnauthorized, onProfile, onSyncStatus}. */
    async start(sessionListeners) {
      listeners = sessionListeners;
      const requeuedProjectIds = await applyUser(database, user);
      // A keychain read error must not keep the user from their data. Each request reads again.
      await loadToken().catch((error) => logError("read token", error));
      syncEngine.start(handleSyncStatus);
      await media.start();
      await voice.start();
      // A recovered recording must be in its finding before that version becomes a conflict copy.
      await openEditors.start();
      await Promise.all(requeuedProjectIds.map((projectId) => media.requeueProject(projectId)));
    },

    /** Stop all work and close the database. Resolves to whether it holds unsynced work. */
    async close() {
      listeners = {};
      openEditors.stop();
      try {
        await Promise.all([syncEngine.stop(), media.stop(), voice.stop()]);
        const { totalCount } = await countUnsyncedWork(database);
        return totalCount > 0 || (await hasCommentDrafts(database));
      } finally {
        await database.close();
      }
    },
  };
}
