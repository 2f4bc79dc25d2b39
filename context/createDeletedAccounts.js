import {
  eraseUser,
  loadDeletedUserIds,
  loadUnsentFiles,
  setIsUserDeleted,
} from "../sync/session/deletedAccount";
import { loadLastUserId, loadPreferences } from "../sync/session/storedAccount";
import { logError } from "../utils/errorLog";
import { setSignedOut } from "./slices/authSlice";
import { removeDeletedAccount, setDeletedAccount } from "./slices/deletedAccountsSlice";

/**
 * Create the operations on the data of deleted accounts, which are already signed out. The session
 * life cycle calls them inside its transitions.
 */
export function createDeletedAccounts(services, dispatch) {
  const getIsLastUser = async (userId) => userId === (await loadLastUserId(services));

  async function eraseAccount(userId) {
    const isLastUser = await getIsLastUser(userId);
    await eraseUser(services, userId);
    dispatch(removeDeletedAccount(userId));
    if (isLastUser) dispatch(setSignedOut({ reason: "account_deleted", lastEmail: null }));
  }

  /** Erase the account, unless it has unsent files. Those stay until the user erases them. */
  async function offerUnsentFiles(userId) {
    const unsentFiles = await loadUnsentFiles(services, userId);
    if (unsentFiles.paths.length === 0) return eraseAccount(userId);
    const isLastUser = await getIsLastUser(userId);
    const { isBiometricEnabled } = await loadPreferences(services, userId);
    dispatch(setDeletedAccount({ userId, ...unsentFiles, isLastUser, isBiometricEnabled }));
  }

  return {
    async addAccount(userId) {
      await setIsUserDeleted(services, userId, true);
      await offerUnsentFiles(userId);
    },

    /** Repeat the offers that are stored. One account's unreadable data does not stop the rest. */
    async loadAccounts() {
      for (const userId of await loadDeletedUserIds(services)) {
        await offerUnsentFiles(userId).catch((error) => logError("offer unsent files", error));
      }
    },

    /** Withdraw the offer for a user who has signed in, as one can after a server restore. */
    async keepAccount(userId) {
      await setIsUserDeleted(services, userId, false);
      dispatch(removeDeletedAccount(userId));
    },

    async eraseAccount(userId) {
      if ((await loadDeletedUserIds(services)).includes(userId)) await eraseAccount(userId);
    },
  };
}
