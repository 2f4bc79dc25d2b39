import { useEffect, useState } from "react";

import { useServices } from "./useServices";

const DENIED_PERMISSION = { status: "denied", canAskAgain: false };

/**
 * Get the permission of a device service, or null until it is known. It is requested once, when
 * `isEnabled` becomes true, and read again whenever the user returns from the system settings.
 */
export function usePermission(service, isEnabled = true) {
  const { appState } = useServices();
  const [permission, setPermission] = useState(null);
  const isKnown = permission !== null;

  useEffect(() => {
    if (!isEnabled || isKnown) return;
    service
      .getPermission()
      .then((current) =>
        current.status !== "granted" && current.canAskAgain ? service.requestPermission() : current,
      )
      .then(setPermission, () => setPermission(DENIED_PERMISSION));
  }, [service, isEnabled, isKnown]);

  useEffect(() => {
    if (!isKnown) return undefined;
    return appState.subscribe((isActive) => {
      if (isActive) {
        service.getPermission().then(setPermission, () => setPermission(DENIED_PERMISSION));
      }
    });
  }, [appState, service, isKnown]);

  return permission;
}
