const ACCOUNT_KEY = "account";
const LAST_EMAIL_KEY = "lastEmail";
const LAST_USER_ID_KEY = "lastUserId";
const TOKEN_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

// The key names its user, so that an interrupted sign-in cannot pair one user's data with another
// user's token.
const getTokenKey = (userId) => `token.${userId}`;
const getPreferencesKey = (userId) => `preferences.${userId}`;
export const getLastRoutesKey = (userId) => `lastRoutes:${userId}`;
const USER_KEY_PATTERN = /^(?:preferences\.|lastRoutes:)(.+)$/;

/** Get the signed-in account, {user, org, expiresAt}, or null. It holds no token. */
export async function loadAccount(services) {
  return JSON.parse(await services.keyValueStore.getItem(ACCOUNT_KEY));
}

export function saveProfile(services, { user, org, expiresAt }) {
  return services.keyValueStore.setItem(ACCOUNT_KEY, JSON.stringify({ user, org, expiresAt }));
}

export async function saveAccount(services, account) {
  await services.secureStorage.setItem(getTokenKey(account.user.id), account.token);
  await services.keyValueStore.setItem(LAST_EMAIL_KEY, account.user.email);
  await services.keyValueStore.removeItem(LAST_USER_ID_KEY);
  await saveProfile(services, account);
}

export async function removeAccount(services, userId) {
  await services.keyValueStore.setItem(LAST_USER_ID_KEY, userId);
  await services.keyValueStore.removeItem(ACCOUNT_KEY);
  await services.secureStorage.removeItem(getTokenKey(userId));
}

/** Get the users who have been signed in on this phone, with release 1.0 too, until erased. */
export async function listUserIds(services) {
  const keys = await services.keyValueStore.getAllKeys();
  const userIds = keys.map((key) => key.match(USER_KEY_PATTERN)?.[1]);
  const account = await loadAccount(services);
  return [...new Set([...userIds, account?.user.id])].filter(Boolean);
}

/** Get the user whose account is stored or else who signed out last, or null. */
export async function loadLastUserId(services) {
  const account = await loadAccount(services);
  const userId = account?.user.id ?? (await services.keyValueStore.getItem(LAST_USER_ID_KEY));
  if (userId) return userId;
  // Release 1.0 stored only the address of a user who signed out.
  const userIds = await listUserIds(services);
  return userIds.length === 1 && (await loadLastEmail(services)) ? userIds[0] : null;
}

/** Remove what outlives a sign-out: the user's ID, preferences and last routes. */
export async function removeUserSettings(services, userId) {
  if (userId === (await loadLastUserId(services))) {
    await services.keyValueStore.removeItem(LAST_USER_ID_KEY);
  }
  await services.keyValueStore.removeItem(getPreferencesKey(userId));
  await services.keyValueStore.removeItem(getLastRoutesKey(userId));
}

/** Get a new token's expiresAt on this phone's clock, which may be far from the server's. */
export function calculateExpiry() {
  return new Date(Date.now() + TOKEN_LIFETIME_MS).toISOString();
}

export function isExpired(account) {
  return Date.parse(account.expiresAt) <= Date.now();
}

/** Get the user's token, or null. Rejects while the keychain cannot be read. */
export function readToken(services, userId) {
  return services.secureStorage.getItem(getTokenKey(userId));
}

export function loadLastEmail(services) {
  return services.keyValueStore.getItem(LAST_EMAIL_KEY);
}

export function removeLastEmail(services) {
  return services.keyValueStore.removeItem(LAST_EMAIL_KEY);
}

async function loadChosenPreferences(services, userId) {
  return JSON.parse(await services.keyValueStore.getItem(getPreferencesKey(userId)));
}

export function getDefaultPreferences(services) {
  return {
    units: services.system.getMeasurementSystem(),
    photoQuality: "standard",
    isBiometricEnabled: false,
    hasSeenBiometricOffer: false,
    unlockFailureCount: 0,
  };
}

/** Get the preferences that stay on this phone. They are readable before the database is opened. */
export async function loadPreferences(services, userId) {
  return { ...getDefaultPreferences(services), ...(await loadChosenPreferences(services, userId)) };
}

export async function savePreferences(services, userId, changes) {
  const preferences = { ...(await loadChosenPreferences(services, userId)), ...changes };
  await services.keyValueStore.setItem(getPreferencesKey(userId), JSON.stringify(preferences));
}
