import { getRecord } from "../database/records";
import { createTokenRevoker } from "../sync/session/createTokenRevoker";
import { getSessionRegistry } from "../sync/session/sessionRegistry";
import {
  calculateExpiry,
  isExpired,
  loadAccount,
  loadLastEmail,
  loadPreferences,
  readToken,
  removeAccount,
  removeUserSettings,
  saveAccount,
  saveProfile,
} from "../sync/session/storedAccount";
import { createTaskQueue } from "../utils/createTaskQueue";
import { logError } from "../utils/errorLog";
import { reuseUnchangedValues } from "../utils/structuralSharing";
import { setLocked, setProfile, setSignedIn, setSignedOut } from "./slices/authSlice";
import { updateNotifyPrefs, updatePreferences } from "./slices/preferencesSlice";
import { updateSyncStatus } from "./slices/syncSlice";

/**
 * Create the state machine behind auth.status. Its transitions run one at a time. A session exists
 * only while the status is "signed_in": the locked state opens no database and reads no token.
 */
export function createSessionLifecycle(services, { dispatch }) {
  const { enqueueTask: enqueueTransition } = createTaskQueue();
  const registry = getSessionRegistry(services);
  const tokenRevoker = createTokenRevoker(services);
  let account = null;
  let session = null;

  /** Run a transition that no screen awaits. Its failure is shown on the sign-in screen. */
  function runUnattended(runTransition) {
    return enqueueTransition(async () => {
      try {
        await runTransition();
      } catch (error) {
        logError("change session state", error);
        dispatch(setSignedOut({ reason: "storage_failed" }));
      }
    });
  }

  async function storeProfile(profile) {
    // The server has just accepted the token, so a passed expiry means that the clock has jumped.
    const expiry = account && isExpired(account) ? { expiresAt: calculateExpiry() } : {};
    const newAccount =
      account && reuseUnchangedValues(account, { ...account, ...profile, ...expiry });
    if (newAccount !== account) {
      account = newAccount;
      dispatch(setProfile(account));
      await saveProfile(services, account);
    }
  }

  async function loadNotifyPrefs({ database, user }) {
    dispatch(updateNotifyPrefs((await getRecord(database, "preferences", user.id)).notifyPrefs));
  }

  async function startSession() {
    const newSession = await registry.acquireSession(account.user);
    try {
      await newSession.start({
        onProfile: storeProfile,
        onSyncStatus: (status) => account && dispatch(updateSyncStatus(status)),
        onUnauthorized: (reason) =>
          runUnattended(() => session === newSession && endSession({ reason })),
      });
      newSession.database.subscribe(["preferences"], () => loadNotifyPrefs(newSession));
      await loadNotifyPrefs(newSession);
    } catch (error) {
      await registry.releaseSession(newSession);
      throw error;
    }
    session = newSession;
    dispatch(setSignedIn(account));
  }

  async function endSession({ reason, isAccountDeleted = false } = {}) {
    const userId = account.user.id;
    const endedSession = session;
    account = null;
    session = null;
    dispatch(setSignedOut({ reason, lastEmail: isAccountDeleted ? null : undefined }));
    try {
      await removeAccount(services, userId);
    } finally {
      if (endedSession) {
        await registry.destroySession(endedSession, { shouldKeepUnsyncedWork: !isAccountDeleted });
      }
    }
  }

  async function revokeStoredToken(userId) {
    // An unreadable keychain must not prevent a sign-out. That token expires by itself.
    await readToken(services, userId)
      .then((token) => token && tokenRevoker.queueToken(token))
      .catch((error) => logError("queue token revocation", error));
    tokenRevoker.revokeQueuedTokens();
  }

  /** With a connection, the server decides: it answers 401 to a token that has really expired. */
  async function getIsExpiredOffline(candidateAccount) {
    return isExpired(candidateAccount) && !(await services.network.getIsOnline());
  }

  async function endExpiredSession() {
    if (account && (await getIsExpiredOffline(account))) {
      await endSession({ reason: "token_expired" });
    }
  }

  async function loadUserPreferences() {
    const preferences = await loadPreferences(services, account.user.id);
    dispatch(updatePreferences(preferences));
    return preferences;
  }

  async function restoreAccount() {
    handleNetworkChange(await services.network.getIsOnline());
    const storedAccount = await loadAccount(services);
    if (!storedAccount || (await getIsExpiredOffline(storedAccount))) {
      const reason = storedAccount ? "token_expired" : null;
      dispatch(setSignedOut({ reason, lastEmail: await loadLastEmail(services) }));
      return;
    }
    account = storedAccount;
    if ((await loadUserPreferences()).isBiometricEnabled) {
      dispatch(setLocked(account));
    } else {
      await startSession();
    }
  }

  function handleNetworkChange(isOnline) {
    dispatch(updateSyncStatus({ isOnline }));
    if (isOnline) {
      tokenRevoker.revokeQueuedTokens();
    }
  }

  return {
    getSession: () => session,

    /** Restore the stored account. Returns the function that closes it without signing out. */
    start() {
      const unsubscribers = [
        services.network.subscribe(handleNetworkChange),
        services.appState.subscribe((isActive) => isActive && runUnattended(endExpiredSession)),
      ];
      runUnattended(restoreAccount);
      return () => {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        runUnattended(async () => {
          const closedSession = session;
          account = null;
          session = null;
          if (closedSession) {
            await registry.releaseSession(closedSession);
          }
        });
      };
    },

    signIn: ({ token, user, org }) =>
      enqueueTransition(async () => {
        if (session) {
          return;
        }
        // An abandoned lock screen or an expired token leaves the previous account stored.
        const previousAccount = await loadAccount(services);
        if (previousAccount) {
          await revokeStoredToken(previousAccount.user.id);
          await removeAccount(services, previousAccount.user.id);
        }
        const newAccount = { user, org, expiresAt: calculateExpiry() };
        await saveAccount(services, { token, ...newAccount });
        account = newAccount;
        await loadUserPreferences();
        await startSession();
      }),

    unlock: () =>
      runUnattended(async () => {
        await endExpiredSession();
        if (account && !session) {
          await startSession();
        }
      }),

    abandonLock: () =>
      enqueueTransition(() => {
        if (!session) {
          account = null;
          dispatch(setSignedOut({}));
        }
      }),

    signOut: () =>
      enqueueTransition(async () => {
        if (account) {
          await revokeStoredToken(account.user.id);
          await endSession();
        }
      }),

    /** Await deleteOnServer(apiClient), then erase everything that this phone holds of the user. */
    deleteAccount: (deleteOnServer) =>
      enqueueTransition(async () => {
        const userId = account.user.id;
        await deleteOnServer(session.apiClient);
        await removeUserSettings(services, userId);
        await endSession({ isAccountDeleted: true });
      }),
  };
}
