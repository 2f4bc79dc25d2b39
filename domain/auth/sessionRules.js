import { formatCount } from "../measurements/formatQuantity";
import { hasCapability } from "../permissions";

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

/**
 * Test whether user, null while signed out, may share a deleted account's files. Its owner cannot
 * sign in, so whoever holds the phone counts as the owner until someone else has signed in.
 */
export function canShareUnsentFiles({ isLastUser, orgId }, user) {
  if (!user) return isLastUser;
  return user.orgId === orgId && hasCapability(user, "readDrafts");
}
