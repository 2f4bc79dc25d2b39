import { useEffect, useState } from "react";

import { getExpiryWarning } from "../../domain/auth/sessionRules";
import { useServices } from "../useServices";
import { useAuth } from "./useAuth";

/** Get the warning of a session's last days, or null. Each return to the foreground updates it. */
export function useExpiryWarning() {
  const { appState } = useServices();
  const { expiresAt } = useAuth();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => appState.subscribe((isActive) => isActive && setNowMs(Date.now())), [appState]);
  return getExpiryWarning(expiresAt, nowMs);
}
