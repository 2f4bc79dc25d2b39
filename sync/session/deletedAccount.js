import { fetchDeletedUserIds } from "../../api/auth";
import { createApiClient } from "../../api/createApiClient";
import { getUnsentFilePaths } from "../../database/queries/uploads/unsentFiles";
import { getRecord, selectRecords } from "../../database/records";
import { getSessionRegistry } from "./sessionRegistry";
import { listUserIds, removeUserSettings } from "./storedAccount";

const DELETED_USER_IDS_KEY = "deletedUserIds";

/** Ask the server which users with data on this phone are deleted. The request has no token. */
export async function findDeletedUserIds(services, excludedUserId) {
  const userIds = (await listUserIds(services)).filter((userId) => userId !== excludedUserId);
  return userIds.length > 0 ? fetchDeletedUserIds(createApiClient(services), userIds) : [];
}

/** Get the users who are known to be deleted and have not been erased yet. */
export async function loadDeletedUserIds(services) {
  return JSON.parse(await services.keyValueStore.getItem(DELETED_USER_IDS_KEY)) ?? [];
}

export async function setIsUserDeleted(services, userId, isDeleted) {
  const otherIds = (await loadDeletedUserIds(services)).filter((otherId) => otherId !== userId);
  const userIds = isDeleted ? [...otherIds, userId] : otherIds;
  await (userIds.length > 0
    ? services.keyValueStore.setItem(DELETED_USER_IDS_KEY, JSON.stringify(userIds))
    : services.keyValueStore.removeItem(DELETED_USER_IDS_KEY));
}

/** Get {userName, orgId, paths}: the files of a signed-out user that never reached the server. */
export async function loadUnsentFiles(services, userId) {
  const registry = getSessionRegistry(services);
  const session = await registry.acquireSession({ id: userId });
  try {
    const { database, media, voice } = session;
    // An interrupted save can leave its file outside the user's media directory and upload queue.
    await media.recoverPhotos();
    await voice.recorder.recoverRecordings();
    const paths = [];
    for (const path of await getUnsentFilePaths(database)) {
      if (await services.files.getSize(path)) paths.push(path);
    }
    const author = await getRecord(database, "authors", userId);
    const [project] = await selectRecords(database, "projects", "LIMIT 1");
    return { userName: author?.name, orgId: project?.orgId, paths };
  } finally {
    await registry.releaseSession(session);
  }
}

/** Erase everything of a signed-out user. The mark goes last, so an interrupted run is repeated. */
export async function eraseUser(services, userId) {
  const registry = getSessionRegistry(services);
  const session = await registry.acquireSession({ id: userId });
  await registry.destroySession(session, { shouldKeepUnsyncedWork: false });
  await removeUserSettings(services, userId);
  await setIsUserDeleted(services, userId, false);
}
