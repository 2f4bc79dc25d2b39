import { useRef, useState } from "react";

import { getErrorMessage } from "../domain/errorMessages";
import { logError } from "../utils/errorLog";
import { useToast } from "./useToast";

/**
 * Wraps the async `action` of a button. `run` ignores calls while one is in flight and never
 * rejects: a failure goes to `onError`, which defaults to a toast.
 */
export function useAsyncAction(action, onError) {
  const showToast = useToast();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      logError("run action", error);
      if (onError) onError(error);
      else showToast({ message: getErrorMessage(error) });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
