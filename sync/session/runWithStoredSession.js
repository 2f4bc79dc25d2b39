import { getSessionRegistry } from "./sessionRegistry";
import { loadAccount } from "./storedAccount";

/**
 * Await runTask(session) for the signed-in user, without a biometric prompt. The session is the
 * screens' if they have one; otherwise it is not started. Does nothing if nobody is signed in.
 */
export async function runWithStoredSession(services, runTask) {
  const account = await loadAccount(services);
  if (!account) {
    return;
  }
  const registry = getSessionRegistry(services);
  const session = await registry.acquireSession(account.user);
  try {
    await runTask(session);
  } finally {
    await registry.releaseSession(session);
  }
}
