import { useCallback, useEffect, useMemo, useSyncExternalStore } from "react";

import { createFixTracker, getGpsState } from "../../sync/media/fixTracking";
import { usePermission } from "../usePermission";
import { useServices } from "../useServices";

/**
 * Watch the phone's position and compass while `isActive`, asking for permission first. `fix` is
 * null unless it is fresh. `getReading` returns the values at call time, for the shutter.
 * See createFixTracker for the optional `headingSource`.
 */
export function useLiveLocation(isActive, headingSource) {
  const { location } = useServices();
  const permission = usePermission(location, isActive);
  const tracker = useMemo(
    () => createFixTracker(location, headingSource),
    [location, headingSource],
  );
  const reading = useSyncExternalStore(tracker.subscribe, tracker.getState);
  const isLocationPermitted = permission?.status === "granted";

  // `permission` changes on each return to the foreground, which restarts a watcher that failed
  // because location services were off.
  useEffect(() => {
    if (isActive && permission?.status === "granted") return tracker.startTracking();
    return undefined;
  }, [isActive, permission, tracker]);

  const getReading = useCallback(
    () => ({ ...tracker.getState(), isLocationPermitted }),
    [tracker, isLocationPermitted],
  );

  return {
    permission,
    fix: reading.fix,
    headingDeg: reading.headingDeg,
    gpsState: getGpsState(permission, reading),
    getReading,
  };
}
