import { createSlice } from "@reduxjs/toolkit";

import { INITIAL_SYNC_STATUS } from "../../sync/createSyncEngine";
import { setSignedOut } from "./authSlice";

export const syncSlice = createSlice({
  name: "sync",
  initialState: INITIAL_SYNC_STATUS,
  reducers: {
    updateSyncStatus(state, { payload }) {
      Object.assign(state, payload);
    },
  },
  extraReducers(builder) {
    builder.addCase(setSignedOut, ({ isOnline }) => ({ ...INITIAL_SYNC_STATUS, isOnline }));
  },
});

export const { updateSyncStatus } = syncSlice.actions;
