import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { useSelector } from "react-redux";

import { registerDevice, unregisterDevice } from "../api/devices";
import { logError } from "../utils/errorLog";
import { ServicesContext, SessionContext } from "./contexts";

const REGISTRATION_KEY = "isPushRegistered";

export const PushContext = createContext(null);

async function updateRegistration({ keyValueStore, notifications }, apiClient, isGranted) {
  if (isGranted) {
    const device = await notifications.getDeviceToken();
    if (!device) return;
    await keyValueStore.setItem(REGISTRATION_KEY, "true");
    await registerDevice(apiClient, device);
  } else if (await keyValueStore.getItem(REGISTRATION_KEY)) {
    // APNs and FCM accept a push that the phone will not show, which would suppress the e-mail.
    await unregisterDevice(apiClient);
    await keyValueStore.removeItem(REGISTRATION_KEY);
  }
}

/** Synchronises the session's push registration with the OS permission, without prompting. */
export function PushProvider({ children }) {
  const services = useContext(ServicesContext);
  const { appState, notifications } = services;
  const { apiClient } = useContext(SessionContext);
  const isOnline = useSelector((state) => state.sync.isOnline);
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    // The copy makes every read a state change, which repeats the registration below.
    const readPermission = async () => setPermission({ ...(await notifications.getPermission()) });
    readPermission();
    return appState.subscribe((isActive) => isActive && readPermission());
  }, [appState, notifications]);

  // Repeating it on each activation and reconnection covers a failed request and a rotated token.
  useEffect(() => {
    if (!isOnline || !permission) return;
    updateRegistration(services, apiClient, permission.status === "granted").catch((error) =>
      logError("register for push", error),
    );
  }, [apiClient, isOnline, permission, services]);

  const value = useMemo(
    () => ({
      permission,
      requestPermission: () => notifications.requestPermission().then(setPermission),
    }),
    [notifications, permission],
  );
  return <PushContext value={value}>{children}</PushContext>;
}
