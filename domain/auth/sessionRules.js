import { formatCount } from "../measurements/formatQuantity";

export const MAX_UNLOCK_FAILURE_COUNT = 3;

const DAY_MS = 24 * 60 * 60 * 1000;
const EXPIRY_WARNING_MS = 5 * DAY_MS;

/** Get the warning for a session that ends at expiresAt, or null before its last days. */
export function getExpiryWarning(expiresAt, nowMs) {
  const remainingMs = Date.parse(expiresAt) - nowMs;
  if (remainingMs > EXPIRY_WARNING_MS) return null;
  const dayCount = Math.floor(remainingMs / DAY_MS);
  return `Your sign-in ends ${dayCount > 0 ? `in ${formatCount(dayCount, "day")}` : "within a day"}.`;
}
