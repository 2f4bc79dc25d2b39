import { createSlice } from "@reduxjs/toolkit";

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: {
    notifyPrefs: { reportSubmitted: true, reportCommented: true, analysisDone: true },
  },
  reducers: {
    updatePreferences(state, { payload }) {
      Object.assign(state, payload);
    },
    updateNotifyPrefs(state, { payload }) {
      Object.assign(state.notifyPrefs, payload);
    },
  },
});

export const { updateNotifyPrefs, updatePreferences } = preferencesSlice.actions;
