import { getDistance, getGreatCircleBearing } from "geolib";

import { MAX_PRECISE_ACCURACY_M } from "../../constants/media";

const DISTANCE_PRECISION_M = 0.01;
// Assumed for a fix that has no recorded accuracy, and for a pin that a user has moved.
const UNKNOWN_ACCURACY_M = 10;
const MOVED_PIN_ACCURACY_M = 2;

export function hasMovedPin(photo) {
  return photo.planLat != null && photo.planLng != null;
}

export function hasRecordedFix(photo) {
  return photo.lat != null && photo.lng != null;
}

/** Returns the moved pin's position, else the recorded fix, else null. */
export function getPhotoPosition(photo) {
  if (hasMovedPin(photo)) {
    return { lat: photo.planLat, lng: photo.planLng };
  }
  return hasRecordedFix(photo) ? { lat: photo.lat, lng: photo.lng } : null;
}

export function getPositionAccuracyM(photo) {
  return hasMovedPin(photo) ? MOVED_PIN_ACCURACY_M : (photo.accuracyM ?? UNKNOWN_ACCURACY_M);
}

export function calculateDistanceM(from, to) {
  return getDistance(from, to, DISTANCE_PRECISION_M);
}

/**
 * Tests whether the accuracy circles of two located photos overlap. Each radius is capped, so that
 * an approximate fix does not match the whole roof.
 */
export function isSameSpot(photo, otherPhoto) {
  const getRadiusM = (item) => Math.min(getPositionAccuracyM(item), MAX_PRECISE_ACCURACY_M);
  const distanceM = calculateDistanceM(getPhotoPosition(photo), getPhotoPosition(otherPhoto));
  return distanceM <= getRadiusM(photo) + getRadiusM(otherPhoto);
}

/**
 * Returns the distance and bearing from the phone's `fix` to a located photo. `uncertaintyM`
 * combines the two independent position errors; within it the bearing is noise.
 */
export function calculateGuidance(fix, photo) {
  const target = getPhotoPosition(photo);
  const distanceM = calculateDistanceM(fix, target);
  const uncertaintyM = Math.hypot(fix.accuracyM ?? UNKNOWN_ACCURACY_M, getPositionAccuracyM(photo));
  return {
    distanceM,
    bearingDeg: getGreatCircleBearing(fix, target),
    uncertaintyM,
    isWithinUncertainty: distanceM <= uncertaintyM,
    hasArrived: distanceM <= uncertaintyM && uncertaintyM <= MAX_PRECISE_ACCURACY_M,
  };
}

/** Returns the signed shortest rotation from `fromDeg` to `toDeg`, in -180..180. */
export function calculateAngleDelta(fromDeg, toDeg) {
  return ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;
}
