import { useIsFocused } from "@react-navigation/native";
import { getDistance } from "geolib";
import { useEffect, useRef, useState } from "react";

import { isFixFresh, watchCalibratedPosition } from "../../sync/media/fixTracking";
import { logError } from "../../utils/errorLog";
import { useServices } from "../useServices";

// Smaller changes would only make the distances flicker.
const MIN_CHANGE_M = 20;
// Without a new fix for this long, the phone may be on another roof.
const FIX_TTL_MS = 120_000;

const isChanged = (fix, previousFix) =>
  !previousFix ||
  getDistance(fix, previousFix) >= MIN_CHANGE_M ||
  previousFix.accuracyM - fix.accuracyM >= MIN_CHANGE_M;

/** Get a recent fix, or null, while the screen is focused. It never asks for permission. */
export function usePermittedFix() {
  const { location, appState } = useServices();
  const isFocused = useIsFocused();
  const [fix, setFix] = useState(null);
  const [foregroundCount, setForegroundCount] = useState(0);
  const receivedAtRef = useRef(0);

  useEffect(
    () => appState.subscribe((isActive) => isActive && setForegroundCount((count) => count + 1)),
    [appState],
  );

  useEffect(() => {
    if (!isFocused) return undefined;
    let isWatching = true;
    let unsubscribe = null;
    let expiryTimer = null;
    const logFailure = (error) => logError("watch position", error);

    function scheduleExpiry() {
      clearTimeout(expiryTimer);
      expiryTimer = setTimeout(
        () => setFix(null),
        Math.max(0, receivedAtRef.current + FIX_TTL_MS - Date.now()),
      );
    }

    function handleFix(newFix) {
      if (!isFixFresh(newFix, Date.now())) return;
      receivedAtRef.current = Date.now();
      scheduleExpiry();
      setFix((previousFix) => (isChanged(newFix, previousFix) ? newFix : previousFix));
    }

    if (receivedAtRef.current > 0) scheduleExpiry();
    location.getPermission().then(({ status }) => {
      if (isWatching && status === "granted") {
        unsubscribe = watchCalibratedPosition(location, handleFix, logFailure);
      }
    }, logFailure);
    return () => {
      isWatching = false;
      clearTimeout(expiryTimer);
      unsubscribe?.();
    };
  }, [location, isFocused, foregroundCount]);

  return fix;
}
