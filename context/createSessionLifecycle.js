import { getRecord } from "../database/records";
import { MAX_UNLOCK_FAILURE_COUNT } from "../domain/auth/sessionRules";
import { findDeletedUserIds } from "../sync/session/deletedAccount";
import { replaceStoredAccount } from "../sync/session/replaceStoredAccount";
import { getSessionRegistry } from "../sync/session/sessionRegistry";
import {
  calculateExpiry,
  isExpired,
  loadAccount,
  loadLastEmail,
  loadLastUserId,
  loadPreferences,
  removeAccount,
  removeLastEmail,
  savePreferences,
  saveProfile,
} from "../sync/session/storedAccount";
import { getTokenRevoker } from "../sync/session/tokenRevoker";
import { createTaskQueue } from "../utils/createTaskQueue";
import { logError } from "../utils/errorLog";
import { reuseUnchangedValues } from "../utils/structuralSharing";
import { createDeletedAccounts } from "./createDeletedAccounts";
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
  const tokenRevoker = getTokenRevoker(services);
  const deletedAccounts = createDeletedAccounts(services, dispatch);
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

  /** Sign a deleted user out, if they were the last one here, and offer or erase their data. */
  async function endDeletedAccount(userId) {
    if (userId === (await loadLastUserId(services))) {
      account = null;
      dispatch(setSignedOut({ lastEmail: null }));
      await releaseSession();
      await removeAccount(services, userId);
      await removeLastEmail(services);
    }
    await deletedAccounts.addAccount(userId);
  }

  /** Cover the users who have no session, and so no 401. The request delays no transition. */
  async function checkDeletedAccounts() {
    try {
      const sessionUserId = await enqueueTransition(() => session?.user.id);
      for (const userId of await findDeletedUserIds(services, sessionUserId)) {
        await enqueueTransition(() => endDeletedAccount(userId));
      }
    } catch (error) {
      logError("check deleted accounts", error);
    }
  }

  function handleUnauthorized(reason) {
    return reason === "account_deleted"
      ? endDeletedAccount(account.user.id)
      : endSession({ reason });
  }

  async function startSession() {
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

  /** With a connection, the server decides: it answers 401 to a token that has really expired. */
  async function getIsExpiredOffline(candidateAccount) {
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
    if (isOnline) contactServer();
  }

  function contactServer() {
    tokenRevoker.revokeQueuedTokens();
    checkDeletedAccounts();
  }

  return {
    getSession: () => session,

    /** Restore the stored account. Returns the function that closes it without signing out. */
    start() {
      const unsubscribers = [
        services.network.subscribe(handleNetworkChange),
        services.appState.subscribe((isActive) => isActive && runUnattended(checkExpiry)),
        services.appState.subscribe((isActive) => isActive && contactServer()),
        tokenRevoker.cancelRetry,
      ];
      runUnattended(restoreAccount);
      enqueueTransition(deletedAccounts.loadAccounts).catch((error) =>
        logError("load deleted accounts", error),
      );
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
        await deletedAccounts.keepAccount(user.id);
        const newAccount = { user, org, expiresAt: calculateExpiry() };
        await replaceStoredAccount(services, tokenRevoker, { token, ...newAccount });
        account = newAccount;
        isExpiredByClock = false;
        await saveUnlockFailureCount(0);
        await loadUserPreferences();
        await startSession();
        await deletedAccounts.loadAccounts();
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

    eraseDeletedAccount: (userId) => enqueueTransition(() => deletedAccounts.eraseAccount(userId)),

    signOut: () =>
      enqueueTransition(async () => {
        if (account) {
          await tokenRevoker.revokeStoredToken(account.user.id);
          await endSession();
        }
      }),

    /** Await deleteOnServer(apiClient), then offer the unsent files or erase the user's data. */
    deleteAccount: (deleteOnServer) =>
      enqueueTransition(async () => {
        await deleteOnServer(session.apiClient);
        await endDeletedAccount(account.user.id);
      }),
  };
}
