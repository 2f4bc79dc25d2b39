import { FEET_PER_MILE, METERS_PER_FOOT } from "../../constants/units";
import { formatNumber } from "./formatQuantity";

// Five decimals of a degree are about one metre.
const COORDINATE_DIGITS = 5;
const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];

/** "41.87811° N, 87.62980° W", with no-break spaces so that a line breaks only at the comma. */
export function formatCoordinates({ lat, lng }) {
  const latitude = `${Math.abs(lat).toFixed(COORDINATE_DIGITS)}°\u00A0${lat < 0 ? "S" : "N"}`;
  const longitude = `${Math.abs(lng).toFixed(COORDINATE_DIGITS)}°\u00A0${lng < 0 ? "W" : "E"}`;
  return `${latitude}, ${longitude}`;
}

/** "41.87811, -87.62980", which map applications accept. */
export function formatSignedCoordinates({ lat, lng }) {
  return `${lat.toFixed(COORDINATE_DIGITS)}, ${lng.toFixed(COORDINATE_DIGITS)}`;
}

/** "13 ft", "1.2 mi", "4 m" or "2 km", where `units` is "imperial" or "metric". */
export function formatDistance(meters, units) {
  if (units === "metric") {
    return meters < 1000 ? `${formatNumber(meters, 0)} m` : `${formatNumber(meters / 1000, 1)} km`;
  }
  const feet = meters / METERS_PER_FOOT;
  return feet < FEET_PER_MILE / 2
    ? `${formatNumber(feet, 0)} ft`
    : `${formatNumber(feet / FEET_PER_MILE, 1)} mi`;
}

/** "±13 ft" */
export function formatAccuracy(accuracyM, units) {
  return `±${formatDistance(accuracyM, units)}`;
}

/** "NE" for a `headingDeg` from 0 to 360. */
export function formatCompassPoint(headingDeg) {
  return COMPASS_POINTS[Math.round(headingDeg / 45) % COMPASS_POINTS.length];
}
