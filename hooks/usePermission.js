import { useEffect, useRef, useState } from "react";

import { logError } from "../utils/errorLog";
import { useServices } from "./useServices";

const DENIED_PERMISSION = { status: "denied", canAskAgain: false };

function handlePermissionError(error) {
  logError("get permission", error);
  return DENIED_PERMISSION;
}

/**
 * Get the permission of a device service, or null until it is known. It is requested once, when
 * `isEnabled` becomes true, and read again whenever the user returns from the system settings.
 */
export function usePermission(service, isEnabled = true) {
  const { appState } = useServices();
  const [permission, setPermission] = useState(null);
  const isKnown = permission !== null;
  // Android reports the background under its prompt, which can toggle isEnabled during a request.
  const hasRequestedRef = useRef(false);

  useEffect(() => {
    if (!isEnabled || hasRequestedRef.current) return;
    hasRequestedRef.current = true;
    service
      .getPermission()
      .then((current) =>
        current.status !== "granted" && current.canAskAgain ? service.requestPermission() : current,
      )
      .catch(handlePermissionError)
      .then(setPermission);
  }, [service, isEnabled]);

  useEffect(() => {
    if (!isKnown) return undefined;
    return appState.subscribe((isActive) => {
      if (isActive) {
        service.getPermission().catch(handlePermissionError).then(setPermission);
      }
    });
  }, [appState, service, isKnown]);

  return permission;
}
