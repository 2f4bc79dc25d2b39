import { useEffect, useState } from "react";

import { useServices } from "../useServices";

const STORAGE_KEY = "codeRequest";
const CODE_TTL_MS = 10 * 60 * 1000;

/**
 * Stores the open code step until clearCodeRequest is called, because the system may kill the
 * app while the user reads the mail.
 */
export function usePersistedCodeRequest({ email, isVerification, requestedAt }) {
  const { keyValueStore } = useServices();
  useEffect(() => {
    keyValueStore.setItem(STORAGE_KEY, JSON.stringify({ email, isVerification, requestedAt }));
  }, [email, isVerification, keyValueStore, requestedAt]);

  return { clearCodeRequest: () => keyValueStore.removeItem(STORAGE_KEY) };
}

/** Reads the stored code step. `codeRequest` is null if there is none or its code has expired. */
export function useStoredCodeRequest() {
  const { keyValueStore } = useServices();
  const [state, setState] = useState({ isLoading: true, codeRequest: null });

  useEffect(() => {
    keyValueStore.getItem(STORAGE_KEY).then((storedValue) => {
      const codeRequest = JSON.parse(storedValue);
      const isValid = codeRequest && Date.now() - codeRequest.requestedAt < CODE_TTL_MS;
      setState({ isLoading: false, codeRequest: isValid ? codeRequest : null });
    });
  }, [keyValueStore]);

  return state;
}
