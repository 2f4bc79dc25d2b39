import { updatePassword } from "../../api/me";
import { useSession } from "../useSession";

/** Returns `savePassword(password)`, which throws ApiError. */
export function useSavePassword() {
  const { apiClient, syncEngine } = useSession();
  return async function savePassword(password) {
    await updatePassword(apiClient, password);
    syncEngine.requestSync(); // Refreshes user.hasPassword.
  };
}
