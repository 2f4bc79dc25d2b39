import { requestSignInCode, verifyCredentials, verifyEmailAddress } from "../api/auth";
import { createApiClient } from "../api/createApiClient";
import { ApiError } from "../api/errors";
import { deleteOwnAccount } from "../api/me";
import { updateLocalRecord } from "../database/sync/localEdits";
import { savePreferences } from "../sync/session/storedAccount";
import { createTaskQueue } from "../utils/createTaskQueue";
import { updateNotifyPrefs, updatePreferences } from "./slices/preferencesSlice";

const normalizeEmail = (email) => email.trim().toLowerCase();
const normalizeCode = (code) => code.replace(/[\s-]/g, "");

function createAuthActions(services, lifecycle) {
  const anonymousClient = createApiClient(services);

  async function signIn(pendingReply) {
    const { token, user, org } = await pendingReply;
    // The code is already spent, so no further request may fail the sign-in. The first sync
    // completes the organisation.
    const knownOrg = org ?? { id: user.orgId, name: "", creditBalance: null };
    await lifecycle.signIn({ token, user, org: knownOrg });
  }

  async function requestCode(email) {
    try {
      await requestSignInCode(anonymousClient, normalizeEmail(email));
    } catch (error) {
      // The server also answers 503 while only its mail is down.
      throw error.code === "unavailable"
        ? new ApiError({ code: "code_not_sent", message: error.message, status: error.status })
        : error;
    }
  }

  return {
    requestCode,
    signInWithCode: (email, code) =>
      signIn(
        verifyCredentials(anonymousClient, {
          email: normalizeEmail(email),
          code: normalizeCode(code),
        }),
      ),
    signInWithPassword: (email, password) =>
      signIn(verifyCredentials(anonymousClient, { email: normalizeEmail(email), password })),
    verifyEmail: (email, code) =>
      signIn(verifyEmailAddress(anonymousClient, normalizeEmail(email), normalizeCode(code))),
    unlock: lifecycle.unlock,
    recordUnlockFailures: lifecycle.recordUnlockFailures,
    abandonLock: lifecycle.abandonLock,
    startRenewal: lifecycle.startRenewal,
    cancelSignIn: lifecycle.cancelSignIn,
    eraseDeletedAccount: lifecycle.eraseDeletedAccount,
    signOut: lifecycle.signOut,
    deleteAccount: (email) =>
      lifecycle.deleteAccount((apiClient) => deleteOwnAccount(apiClient, normalizeEmail(email))),
  };
}

function createPreferenceActions(services, store, lifecycle) {
  const { enqueueTask: enqueueWrite } = createTaskQueue();

  /** Show a switch's new value at once, and its previous value again if saveValue fails. */
  async function applyChange(action, undoAction, saveValue) {
    store.dispatch(action);
    try {
      await enqueueWrite(saveValue);
    } catch (error) {
      store.dispatch(undoAction);
      throw error;
    }
  }

  return {
    setPreference(name, value) {
      const { auth, preferences } = store.getState();
      return applyChange(
        updatePreferences({ [name]: value }),
        updatePreferences({ [name]: preferences[name] }),
        () => savePreferences(services, auth.user.id, { [name]: value }),
      );
    },

    setNotifyPref(name, value) {
      const { database, user } = lifecycle.getSession();
      return applyChange(
        updateNotifyPrefs({ [name]: value }),
        updateNotifyPrefs({ [name]: store.getState().preferences.notifyPrefs[name] }),
        () =>
          updateLocalRecord(database, "preferences", user.id, ({ notifyPrefs }) => {
            notifyPrefs[name] = value;
          }),
      );
    },
  };
}

/** Create the functions that useAuth and usePreferences give to screens. */
export function createAccountActions(services, store, lifecycle) {
  return {
    authActions: createAuthActions(services, lifecycle),
    preferenceActions: createPreferenceActions(services, store, lifecycle),
  };
}
