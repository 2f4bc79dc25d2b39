import { combineSlices, configureStore } from "@reduxjs/toolkit";

import { getDefaultPreferences } from "../sync/session/storedAccount";
import { authSlice } from "./slices/authSlice";
import { deletedAccountsSlice } from "./slices/deletedAccountsSlice";
import { preferencesSlice, updatePreferences } from "./slices/preferencesSlice";
import { syncSlice } from "./slices/syncSlice";

export function createStore(services) {
  const store = configureStore({
    reducer: combineSlices(authSlice, deletedAccountsSlice, preferencesSlice, syncSlice),
    // The default middleware is thunks, which nothing uses, and checks that warn on a slow machine.
    middleware: () => [],
  });
  store.dispatch(updatePreferences(getDefaultPreferences(services)));
  return store;
}
