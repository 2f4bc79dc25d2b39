import { useToast } from "../../../hooks/useToast";
import { getErrorMessage } from "../../../domain/errorMessages";

/**
 * Wraps `saveValue(name, value)` so that a failure shows a toast. Unlike useAsyncAction, it drops
 * no call, because a user can flip several switches while the first write is in flight.
 */
export function useSaveSetting(saveValue) {
  const showToast = useToast();
  return (name, value) =>
    saveValue(name, value).catch((error) => showToast({ message: getErrorMessage(error) }));
}
