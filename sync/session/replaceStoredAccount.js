import { logError } from "../../utils/errorLog";
import { getSessionRegistry } from "./sessionRegistry";
import { loadAccount, removeAccount, saveAccount } from "./storedAccount";

async function deleteSyncedData(services, user) {
  const registry = getSessionRegistry(services);
  const session = await registry.acquireSession(user);
  await registry.destroySession(session, { shouldKeepUnsyncedWork: true });
}

/**
 * Store newAccount, which has a token. An abandoned lock screen, a renewal or an offline expiry has
 * left the previous account stored: its token is revoked, and another user's account signed out.
 */
export async function replaceStoredAccount(services, tokenRevoker, newAccount) {
  const previousUser = (await loadAccount(services))?.user;
  if (previousUser) {
    await tokenRevoker.revokeStoredToken(previousUser.id);
    await removeAccount(services, previousUser.id);
  }
  if (previousUser && previousUser.id !== newAccount.user.id) {
    // One user's unreadable database must not prevent another's sign-in.
    await deleteSyncedData(services, previousUser).catch((error) =>
      logError("delete previous user's data", error),
    );
  }
  await saveAccount(services, newAccount);
}
