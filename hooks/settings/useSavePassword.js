import { updatePassword } from "../../api/me";
import { useSession } from "../useSession";

/** Returns `savePassword(password, proof)`, which throws ApiError. */
export function useSavePassword() {
  const { apiClient, syncEngine } = useSession();
  return async function savePassword(password, proof) {
    await updatePassword(apiClient, password, proof);
    syncEngine.requestSync(); // Refreshes user.hasPassword.
  };
}
