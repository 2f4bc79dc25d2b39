import { createSlice } from "@reduxjs/toolkit";

/**
 * The deleted accounts whose unsent files are on this phone, whoever is signed in. Each is
 * {userId, userName, orgId, paths, isLastUser, isBiometricEnabled}.
 */
export const deletedAccountsSlice = createSlice({
  name: "deletedAccounts",
  initialState: {},
  reducers: {
    setDeletedAccount(state, { payload: deletedAccount }) {
      state[deletedAccount.userId] = deletedAccount;
    },
    removeDeletedAccount(state, { payload: userId }) {
      delete state[userId];
    },
  },
});

export const { removeDeletedAccount, setDeletedAccount } = deletedAccountsSlice.actions;
