import { useContext } from "react";
import { useSelector } from "react-redux";

import { AccountActionsContext } from "../../context/contexts";

/** Get the user's preferences with setPreference(name, value) and setNotifyPref(name, value). */
export function usePreferences() {
  const { preferenceActions } = useContext(AccountActionsContext);
  return { ...useSelector((state) => state.preferences), ...preferenceActions };
}
