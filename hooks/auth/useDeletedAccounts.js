import { useSelector } from "react-redux";

import { canShareUnsentFiles } from "../../domain/auth/sessionRules";

/** Get the entries of deletedAccountsSlice as a list, each with `canShare` for the current user. */
export function useDeletedAccounts() {
  const user = useSelector((state) => state.auth.user);
  const accounts = Object.values(useSelector((state) => state.deletedAccounts));
  return accounts.map((account) => ({ ...account, canShare: canShareUnsentFiles(account, user) }));
}
