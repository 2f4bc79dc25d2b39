import { createSlice } from "@reduxjs/toolkit";

const initialState = {
  status: "loading",
  user: null,
  org: null,
  expiresAt: null,
  signOutReason: null,
  // Where the sign-in screen can return to, "lock" or "session", while the account is still stored.
  returnTarget: null,
  lastEmail: null,
};

export const authSlice = createSlice({
  name: "auth",
  initialState,
  reducers: {
    setLocked: (state, { payload: { user } }) => ({
      ...initialState,
      status: "locked",
      user,
      lastEmail: user.email,
    }),
    setSignedIn: (state, { payload: { user, org, expiresAt } }) => ({
      ...initialState,
      status: "signed_in",
      user,
      org,
      expiresAt,
      lastEmail: user.email,
    }),
    setSignedOut: (
      state,
      { payload: { reason = null, returnTarget = null, lastEmail = state.lastEmail } },
    ) => ({
      ...initialState,
      status: "signed_out",
      signOutReason: reason,
      returnTarget,
      lastEmail,
    }),
    setProfile(state, { payload: { user, org, expiresAt } }) {
      Object.assign(state, { user, org, expiresAt });
    },
  },
});

export const { setLocked, setProfile, setSignedIn, setSignedOut } = authSlice.actions;
