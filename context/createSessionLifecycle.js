import { getRecord } from "../database/records";
import { MAX_UNLOCK_FAILURE_COUNT } from "../domain/auth/sessionRules";
import { createTokenRevoker } from "../sync/session/createTokenRevoker";
import { eraseUser, listUnsentFiles } from "../sync/session/deletedAccount";
import { getSessionRegistry } from "../sync/session/sessionRegistry";
import {
  calculateExpiry,
  isExpired,
  loadAccount,
  loadLastEmail,
  loadPreferences,
  readToken,
  removeAccount,
  saveAccount,
  savePreferences,
  saveProfile,
} from "../sync/session/storedAccount";
import { createTaskQueue } from "../utils/createTaskQueue";
import { logError } from "../utils/errorLog";
import { reuseUnchangedValues } from "../utils/structuralSharing";
import { setDeleted, setLocked, setProfile, setSignedIn, setSignedOut } from "./slices/authSlice";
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
  let isExpiredByClock = false;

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

  /** Close the session, if there is one, and keep the stored account and its data. */
  async function releaseSession() {
    const releasedSession = session;
    session = null;
    if (releasedSession) {
      await registry.releaseSession(releasedSession);
    }
  }

  async function eraseAccount() {
    const { user } = account;
    account = null;
    dispatch(setSignedOut({ reason: "account_deleted", lastEmail: null }));
    await releaseSession();
    await eraseUser(services, user);
  }

  async function markAccountDeleted() {
    account = { ...account, isDeleted: true };
    await saveProfile(services, account);
  }

  /** Erase an account that was deleted elsewhere, unless the user must first save its files. */
  async function offerUnsentFiles() {
    const { user } = account;
    dispatch(setDeleted({ user }));
    await releaseSession();
    const unsentFilePaths = await listUnsentFiles(services, user);
    if (unsentFilePaths.length === 0) return eraseAccount();
    dispatch(setDeleted({ user, unsentFilePaths }));
  }

  async function handleUnauthorized(reason) {
    if (reason !== "account_deleted") return endSession({ reason });
    await markAccountDeleted();
    await offerUnsentFiles();
  }

  async function startSession() {
    if (account.isDeleted) return offerUnsentFiles();
    const newSession = await registry.acquireSession(account.user);
    try {
      await newSession.start({
        onProfile: storeProfile,
        onSyncStatus: (status) => account && dispatch(updateSyncStatus(status)),
        onUnauthorized: (reason) =>
          runUnattended(() => session === newSession && handleUnauthorized(reason)),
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

  async function endSession({ reason } = {}) {
    const userId = account.user.id;
    const endedSession = session;
    account = null;
    session = null;
    dispatch(setSignedOut({ reason }));
    try {
      await removeAccount(services, userId);
    } finally {
      if (endedSession) {
        await registry.destroySession(endedSession, { shouldKeepUnsyncedWork: true });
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
    if (candidateAccount.isDeleted) return false;
    return isExpired(candidateAccount) && !(await services.network.getIsOnline());
  }

  /** The clock may be wrong, so the token and the data stay. */
  async function suspendExpiredSession() {
    if (account && (await getIsExpiredOffline(account))) {
      isExpiredByClock = true;
      await showSignIn({ reason: "token_expired" });
    }
  }

  /** Suspend the session if it has expired, or resume it if the clock has been corrected. */
  async function checkExpiry() {
    if (account || !isExpiredByClock) return suspendExpiredSession();
    const storedAccount = await loadAccount(services);
    if (storedAccount && !isExpired(storedAccount)) await restoreAccount();
  }

  async function loadUserPreferences() {
    const preferences = await loadPreferences(services, account.user.id);
    dispatch(updatePreferences(preferences));
    return preferences;
  }

  async function restoreAccount() {
    handleNetworkChange(await services.network.getIsOnline());
    const storedAccount = await loadAccount(services);
    isExpiredByClock = storedAccount !== null && (await getIsExpiredOffline(storedAccount));
    if (!storedAccount || isExpiredByClock) {
      const reason = storedAccount ? "token_expired" : null;
      dispatch(setSignedOut({ reason, lastEmail: await loadLastEmail(services) }));
      return;
    }
    account = storedAccount;
    const { isBiometricEnabled, unlockFailureCount } = await loadUserPreferences();
    if (!isBiometricEnabled) return startSession();
    if (unlockFailureCount < MAX_UNLOCK_FAILURE_COUNT) return dispatch(setLocked(account));
    await showSignIn({ reason: "unlock_failed" });
  }

  /** Show the sign-in screen. The stored account and its data stay until the next sign-in. */
  async function showSignIn(details) {
    dispatch(setSignedOut({ ...details, lastEmail: account.user.email }));
    account = null;
    await releaseSession();
  }

  async function saveUnlockFailureCount(unlockFailureCount) {
    await savePreferences(services, account.user.id, { unlockFailureCount });
    dispatch(updatePreferences({ unlockFailureCount }));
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
        services.appState.subscribe((isActive) => isActive && runUnattended(checkExpiry)),
        services.appState.subscribe((isActive) => isActive && tokenRevoker.revokeQueuedTokens()),
        tokenRevoker.cancelRetry,
      ];
      runUnattended(restoreAccount);
      return () => {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        runUnattended(() => {
          account = null;
          return releaseSession();
        });
      };
    },

    signIn: ({ token, user, org }) =>
      enqueueTransition(async () => {
        if (session) {
          return;
        }
        // An abandoned lock screen, a renewal or an expired token leaves the previous account stored.
        const previousAccount = await loadAccount(services);
        if (previousAccount?.isDeleted) {
          await eraseUser(services, previousAccount.user);
        } else if (previousAccount) {
          await revokeStoredToken(previousAccount.user.id);
          await removeAccount(services, previousAccount.user.id);
        }
        const newAccount = { user, org, expiresAt: calculateExpiry() };
        await saveAccount(services, { token, ...newAccount });
        account = newAccount;
        isExpiredByClock = false;
        await saveUnlockFailureCount(0);
        await loadUserPreferences();
        await startSession();
      }),

    unlock: () =>
      runUnattended(async () => {
        await suspendExpiredSession();
        if (account && !session) {
          await saveUnlockFailureCount(0);
          await startSession();
        }
      }),

    /** Store the count of failed unlocks. At the limit, only a sign-in opens the app. */
    recordUnlockFailures: (failureCount) =>
      runUnattended(async () => {
        if (!account || session) return;
        await saveUnlockFailureCount(failureCount);
        if (failureCount >= MAX_UNLOCK_FAILURE_COUNT) await showSignIn({ reason: "unlock_failed" });
      }),

    abandonLock: (reason) =>
      runUnattended(() => account && !session && showSignIn({ reason, returnTarget: "lock" })),

    startRenewal: () => runUnattended(() => session && showSignIn({ returnTarget: "session" })),

    /** Leave the sign-in screen for the returnTarget of abandonLock or startRenewal. */
    cancelSignIn: () => runUnattended(() => !account && restoreAccount()),

    eraseDeletedAccount: () => runUnattended(() => account?.isDeleted && eraseAccount()),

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
        await deleteOnServer(session.apiClient);
        await markAccountDeleted();
        await eraseAccount();
      }),
  };
}
