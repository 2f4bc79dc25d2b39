import { MAX_FIX_AGE_MS, MAX_PRECISE_ACCURACY_M } from "../../constants/media";

export function isFixFresh(fix, timeMs) {
  return Boolean(fix) && Math.abs(timeMs - fix.timestamp) <= MAX_FIX_AGE_MS;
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
  const unsubscribe = location.watchPosition((fix) => {
    if (isFixFresh(fix, takenAtMs)) resolveFix(fix);
  }, resolveNull);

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

/** @returns {"denied" | "searching" | "unavailable" | "approximate" | "precise"} */
export function getGpsState({ permission, fix, watchStartedAtMs, nowMs }) {
  if (!permission) return "searching";
  if (permission.status !== "granted") return "denied";
  if (isFixFresh(fix, nowMs)) {
    const isAccurate = (fix.accuracyM ?? Infinity) <= MAX_PRECISE_ACCURACY_M;
    return isAccurate && permission.isPrecise ? "precise" : "approximate";
  }
  const fixExpiredAtMs = fix && fix.timestamp < nowMs ? fix.timestamp + MAX_FIX_AGE_MS : 0;
  const searchStartedAtMs = Math.max(watchStartedAtMs, fixExpiredAtMs);
  return nowMs - searchStartedAtMs < MAX_FIX_AGE_MS ? "searching" : "unavailable";
}
