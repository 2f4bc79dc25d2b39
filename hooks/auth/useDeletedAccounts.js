import { useSelector } from "react-redux";

/** Get the entries of deletedAccountsSlice as a list. */
export function useDeletedAccounts() {
  return Object.values(useSelector((state) => state.deletedAccounts));
}
