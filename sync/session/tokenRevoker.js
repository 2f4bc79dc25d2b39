import { revokeToken } from "../../api/auth";
import { createApiClient } from "../../api/createApiClient";
import { coalesceCalls } from "../../utils/concurrency";
import { createTaskQueue } from "../../utils/createTaskQueue";
import { logError } from "../../utils/errorLog";
import { calculateRetryDelay } from "../media/retryPolicy";
import { readToken } from "./storedAccount";

const STORAGE_KEY = "tokensToRevoke";

const revokersByServices = new WeakMap();

/**
 * Create the queue of signed-out tokens. A sign-out works offline, but the server keeps sending
 * push notifications to the phone until the token is revoked.
 */
function createTokenRevoker(services) {
  const { enqueueTask } = createTaskQueue();
  let failureCount = 0;
  let retryTimer = null;
  const readTokens = async () =>
    JSON.parse(await services.secureStorage.getItem(STORAGE_KEY)) ?? [];

  function updateTokens(getNewTokens) {
    return enqueueTask(async () => {
      const tokens = getNewTokens(await readTokens());
      await (tokens.length > 0
        ? services.secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens))
        : services.secureStorage.removeItem(STORAGE_KEY));
    });
  }

  async function revokeTokens() {
    for (const token of await readTokens()) {
      try {
        await revokeToken(createApiClient(services, { loadToken: () => token }));
      } catch (error) {
        if (error.status !== 401 || error.code === "unavailable") {
          throw error;
        }
      }
      await updateTokens((tokens) => tokens.filter((queuedToken) => queuedToken !== token));
    }
  }

  const revokeQueuedTokens = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    try {
      await revokeTokens();
      failureCount = 0;
    } catch (error) {
      logError("revoke tokens", error);
      failureCount += 1;
      retryTimer = setTimeout(revokeQueuedTokens, calculateRetryDelay(failureCount));
    }
  });

  const queueToken = (token) => updateTokens((tokens) => [...tokens, token]);

  return {
    queueToken,
    /** Queue the user's token and start its revocation, without waiting for the server. */
    async revokeStoredToken(userId) {
      // An unreadable keychain must not prevent a sign-out. That token expires by itself.
      await readToken(services, userId)
        .then((token) => token && queueToken(token))
        .catch((error) => logError("queue token revocation", error));
      revokeQueuedTokens();
    },
    /** Never rejects: a token that cannot be revoked now is retried with a growing delay. */
    revokeQueuedTokens,
    cancelRetry: () => clearTimeout(retryTimer),
  };
}

/** Get the queue that the screens and the background task share, so that no update is lost. */
export function getTokenRevoker(services) {
  if (!revokersByServices.has(services)) {
    revokersByServices.set(services, createTokenRevoker(services));
  }
  return revokersByServices.get(services);
}
