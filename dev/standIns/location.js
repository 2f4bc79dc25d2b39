import { computeDestinationPoint } from "geolib";
import { getSettings, subscribeToSettings } from "../settings";
import { createPermission } from "./permission";

const READING_INTERVAL_MS = 1000;
const WALK_RADIUS_M = 25;
const WALK_PERIOD_MS = 90_000;

const permission = createPermission("locationPermission", "Allow Parapet to use your location?");

function getFix() {
  const { lat, lng, accuracyM, isWalking, isLocationMocked } = getSettings();
  const timestamp = Date.now();
  const fix = { lat, lng, accuracyM, timestamp, isMocked: isLocationMocked };
  if (!isWalking) return fix;

  const bearingDeg = (360 * (timestamp % WALK_PERIOD_MS)) / WALK_PERIOD_MS;
  const { latitude, longitude } = computeDestinationPoint({ lat, lng }, WALK_RADIUS_M, bearingDeg);
  return { ...fix, lat: latitude, lng: longitude };
}

/** Calls `emitReading` soon, then at each interval and settings update. */
function watchSensor(emitReading) {
  const timeout = setTimeout(emitReading);
  const interval = setInterval(emitReading, READING_INTERVAL_MS);
  const unsubscribe = subscribeToSettings(emitReading);
  return () => {
    clearTimeout(timeout);
    clearInterval(interval);
    unsubscribe();
  };
}

const watchHeading = (onDegrees) => watchSensor(() => onDegrees(getSettings().headingDeg));
const addPrecision = (result) => ({ ...result, isPrecise: getSettings().isLocationPrecise });

export const location = {
  getPermission: () => permission.getPermission().then(addPrecision),
  requestPermission: () => permission.requestPermission().then(addPrecision),
  watchPosition: (onFix) =>
    watchSensor(() => {
      const { hasGpsSignal, locationPermission } = getSettings();
      if (hasGpsSignal && locationPermission === "granted") onFix(getFix());
    }),
  watchHeading,
  watchCameraHeading: watchHeading,
};
