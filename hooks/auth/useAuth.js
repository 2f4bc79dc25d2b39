import { useContext } from "react";
import { useSelector } from "react-redux";

import { AccountActionsContext } from "../../context/contexts";

/** Get the auth slice with the functions that sign in, unlock and sign out. They throw ApiError. */
export function useAuth() {
  const { authActions } = useContext(AccountActionsContext);
  return { ...useSelector((state) => state.auth), ...authActions };
}
