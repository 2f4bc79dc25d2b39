import { MAX_FIX_AGE_MS, MAX_PRECISE_ACCURACY_M } from "../../constants/media";
import { createObservableState } from "../../utils/createObservableState";

const INITIAL_READING = { fix: null, headingDeg: null, isSearching: true };

// Two fixes are live if their timestamps are as far apart as their deliveries, within the jitter.
const MIN_LIVE_INTERVAL_MS = 500;
const MAX_DELIVERY_JITTER_MS = 1000;
const MAX_CLOCK_SKEW_MS = 60_000;

/** Get the time of a fix on the phone's clock. */
const getLocalTimeMs = ({ timestamp, clockOffsetMs = 0 }) => timestamp + clockOffsetMs;

export function isFixFresh(fix, timeMs) {
  return Boolean(fix) && Math.abs(timeMs - getLocalTimeMs(fix)) <= MAX_FIX_AGE_MS;
}

/**
 * Watch the position, adding to each fix the clockOffsetMs by which the phone's clock is ahead of
 * the fixes'. One fix cannot tell a wrong clock from a cached position, so it takes two live ones.
 */
export function watchCalibratedPosition(location, onFix, onError) {
  let clockOffsetMs = 0;
  let previousDelivery = null;
  return location.watchPosition((fix) => {
    const delivery = { timestamp: fix.timestamp, receivedAtMs: Date.now() };
    if (previousDelivery && isLiveSequence(previousDelivery, delivery)) {
      clockOffsetMs = delivery.receivedAtMs - fix.timestamp;
    }
    previousDelivery = delivery;
    onFix({ ...fix, clockOffsetMs });
  }, onError);
}

function isLiveSequence(previousDelivery, delivery) {
  const fixIntervalMs = delivery.timestamp - previousDelivery.timestamp;
  const deliveryIntervalMs = delivery.receivedAtMs - previousDelivery.receivedAtMs;
  return (
    Math.min(fixIntervalMs, deliveryIntervalMs) >= MIN_LIVE_INTERVAL_MS &&
    Math.abs(fixIntervalMs - deliveryIntervalMs) <= MAX_DELIVERY_JITTER_MS
  );
}

/**
 * Resolve with the first fix that is fresh at `takenAtMs`, or with null after MAX_FIX_AGE_MS, a
 * location error or `signal`'s abort. It has its own subscription, so it outlives the camera screen.
 */
export async function waitForFix(location, takenAtMs, signal) {
  let resolveFix;
  const result = new Promise((resolve) => {
    resolveFix = resolve;
  });
  const resolveNull = () => resolveFix(null);
  const timer = setTimeout(resolveNull, MAX_FIX_AGE_MS);
  signal.addEventListener("abort", resolveNull);
  const unsubscribe = watchCalibratedPosition(
    location,
    (fix) => {
      if (isFixFresh(fix, takenAtMs)) resolveFix(fix);
    },
    resolveNull,
  );

  const fix = await result;
  clearTimeout(timer);
  signal.removeEventListener("abort", resolveNull);
  unsubscribe();
  return fix;
}

/** Map a fix, or null, to the position fields of a photo record. */
export function getPositionFields(fix) {
  return {
    lat: fix?.lat ?? null,
    lng: fix?.lng ?? null,
    accuracyM: fix?.accuracyM ?? null,
    isLocationMocked: fix?.isMocked ?? false,
  };
}

/**
 * Map a fix, or null, and the shutter's time on the phone's clock to a camera photo's position and
 * time fields. If the fix shows that clock to be wrong, takenAt is corrected to GPS time.
 */
export function getCaptureFields(fix, takenAtMs) {
  const hasClockSkew = Math.abs(fix?.clockOffsetMs ?? 0) > MAX_CLOCK_SKEW_MS;
  return {
    ...getPositionFields(fix),
    takenAt: new Date(takenAtMs - (hasClockSkew ? fix.clockOffsetMs : 0)).toISOString(),
    gpsTime: fix ? new Date(fix.timestamp).toISOString() : null,
    hasClockSkew,
  };
}

/**
 * Create a store of the newest fresh fix and heading: {fix, headingDeg, isSearching}.
 * `headingSource` is "camera" for the camera's direction, or "compass" for the phone's top edge.
 */
export function createFixTracker(location, headingSource = "compass") {
  const watchHeading =
    headingSource === "camera" ? location.watchCameraHeading : location.watchHeading;
  const { getState, subscribe, updateState } = createObservableState(INITIAL_READING);
  let timer;

  function startSearch() {
    updateState({ fix: null, isSearching: true });
    timer = setTimeout(() => updateState({ isSearching: false }), MAX_FIX_AGE_MS);
  }

  function handleFix(fix) {
    // The system may first deliver a cached fix, recorded somewhere else.
    if (!isFixFresh(fix, Date.now()) || fix.timestamp < getState().fix?.timestamp) return;
    updateState({ fix });
    clearTimeout(timer);
    timer = setTimeout(startSearch, getLocalTimeMs(fix) + MAX_FIX_AGE_MS - Date.now());
  }

  return {
    getState,
    subscribe,

    /** Start watching, and return the function that stops it. */
    startTracking() {
      startSearch();
      const unsubscribers = [
        watchCalibratedPosition(location, handleFix, () => updateState({ isSearching: false })),
        watchHeading((degrees) =>
          updateState({ headingDeg: degrees === null ? null : Math.round(degrees) % 360 }),
        ),
      ];
      return () => {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        clearTimeout(timer);
        updateState(INITIAL_READING);
      };
    },
  };
}

/** @returns {"denied" | "searching" | "unavailable" | "approximate" | "precise"} */
export function getGpsState(permission, { fix, isSearching }) {
  if (permission && permission.status !== "granted") return "denied";
  if (!fix) return isSearching ? "searching" : "unavailable";
  const isAccurate = (fix.accuracyM ?? Infinity) <= MAX_PRECISE_ACCURACY_M;
  return isAccurate && permission.isPrecise ? "precise" : "approximate";
}
