import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { useSelector } from "react-redux";

import { registerDevice, unregisterDevice } from "../api/devices";
import { ServicesContext, SessionContext } from "./contexts";

export const PushContext = createContext(null);

async function updateRegistration(notifications, apiClient, permissionStatus) {
  if (permissionStatus === "denied") {
    // APNs and FCM still accept a push that the phone will not show, which would suppress the e-mail.
    await unregisterDevice(apiClient);
  } else if (permissionStatus === "granted") {
    const device = await notifications.getDeviceToken();
    if (device) await registerDevice(apiClient, device);
  }
}

/** Keeps the session's push registration in step with the OS permission. It never prompts by itself. */
export function PushProvider({ children }) {
  const { appState, notifications } = useContext(ServicesContext);
  const { apiClient } = useContext(SessionContext);
  const isOnline = useSelector((state) => state.sync.isOnline);
  const [permission, setPermission] = useState(null);
  const [activationCount, setActivationCount] = useState(0);
  const permissionStatus = permission?.status;

  useEffect(
    () => appState.subscribe((isActive) => isActive && setActivationCount((count) => count + 1)),
    [appState],
  );

  useEffect(() => {
    notifications.getPermission().then(setPermission);
  }, [activationCount, notifications]);

  // Repeating it on each activation and reconnection covers a failed request and a rotated token.
  useEffect(() => {
    if (!isOnline) return;
    updateRegistration(notifications, apiClient, permissionStatus).catch((error) =>
      console.warn("push registration failed", error),
    );
  }, [activationCount, apiClient, isOnline, notifications, permissionStatus]);

  const value = useMemo(
    () => ({
      permission,
      requestPermission: () => notifications.requestPermission().then(setPermission),
    }),
    [notifications, permission],
  );
  return <PushContext value={value}>{children}</PushContext>;
}
