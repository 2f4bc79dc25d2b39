import { getIncomingFilePaths, getUnsentFilePaths } from "../../database/queries/unsentFiles";
import { getSessionRegistry } from "./sessionRegistry";
import { removeAccount, removeUserSettings } from "./storedAccount";

/** List the files of a user whose session is not started that never reached the server. */
export async function listUnsentFiles(services, user) {
  const registry = getSessionRegistry(services);
  const session = await registry.acquireSession(user);
  try {
    const paths = await getUnsentFilePaths(session.database);
    for (const path of await getIncomingFilePaths(session.database)) {
      if (await services.files.getSize(path)) paths.push(path);
    }
    return paths;
  } finally {
    await registry.releaseSession(session);
  }
}

/** Erase everything of user. The stored account goes last, so an interrupted run is repeated. */
export async function eraseUser(services, user) {
  const registry = getSessionRegistry(services);
  const session = await registry.acquireSession(user);
  await registry.destroySession(session, { shouldKeepUnsyncedWork: false });
  await removeUserSettings(services, user.id);
  await removeAccount(services, user.id);
}
