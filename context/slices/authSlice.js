import { createSlice } from "@reduxjs/toolkit";

const initialState = {
  status: "loading",
  user: null,
  org: null,
  signOutReason: null,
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
    setSignedIn: (state, { payload: { user, org } }) => ({
      ...initialState,
      status: "signed_in",
      user,
      org,
      lastEmail: user.email,
    }),
    setSignedOut: (state, { payload: { reason = null, lastEmail = state.lastEmail } }) => ({
      ...initialState,
      status: "signed_out",
      signOutReason: reason,
      lastEmail,
    }),
    setProfile(state, { payload: { user, org } }) {
      state.user = user;
      state.org = org;
    },
  },
});

export const { setLocked, setProfile, setSignedIn, setSignedOut } = authSlice.actions;
