// The state of the simulated phone. It is kept in localStorage, one key a setting, so that it
// survives a restart and reaches the app's frame from the panel, another tab or a test.
const KEY_PREFIX = "preview.";

const DEFAULT_SETTINGS = {
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
  isOffline: false,
  isInBackground: false,
  measurementSystem: "imperial",
  // Affects only layouts that read it. The screenshot fixture scales the text itself.
  fontScale: 1,
  freeBytes: 32 * 1024 ** 3,
  isDatabaseFull: false,

  // The seed's Northgate Distribution roof.
  lat: 41.87811,
  lng: -87.6298,
  accuracyM: 4,
  headingDeg: 45,
  hasGpsSignal: true,
  isWalking: true,
  isLocationMocked: false,
  isLocationPrecise: true,

  // "granted", "denied", or "undetermined", which prompts.
  cameraPermission: "granted",
  locationPermission: "granted",
  microphonePermission: "granted",
  notificationPermission: "granted",
  isWebcamEnabled: true,
  isCameraFailing: false,

  // "unsupported", "downloadable" or "ready". With no recognizedText, the server transcribes.
  recognizerStatus: "unsupported",
  recognizedText: "",

  // "face", "fingerprint" or null.
  biometricKind: "face",
  // A result of biometrics.authenticate, or "prompt", which asks for one in a dialog.
  biometricResult: "prompt",

  pushToken: null,
  clipboardText: null,
  sharedText: null,
  launchOptions: {},
  // {id, url}. A change delivers the URL to the running app.
  openedLink: null,
  tappedNotification: null,
};

const listeners = new Set();
let settings = readSettings();

function readSettings() {
  const entries = Object.entries(DEFAULT_SETTINGS).map(([name, defaultValue]) => {
    const json = localStorage.getItem(KEY_PREFIX + name);
    return [name, json === null ? defaultValue : JSON.parse(json)];
  });
  return Object.fromEntries(entries);
}

function reloadSettings() {
  settings = readSettings();
  listeners.forEach((listener) => listener());
}

window.addEventListener("storage", reloadSettings);

export function getSettings() {
  return settings;
}

export function updateSettings(changes) {
  for (const [name, value] of Object.entries(changes)) {
    localStorage.setItem(KEY_PREFIX + name, JSON.stringify(value));
  }
  reloadSettings();
}

export function subscribeToSettings(listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/**
 * Calls `listener(value)` when the primitive that `getValue` returns has changed after a settings
 * update or one of the window's `eventNames`.
 */
export function watchValue(getValue, listener, eventNames = []) {
  let previousValue = getValue();
  function checkValue() {
    const value = getValue();
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  }
  const unsubscribe = subscribeToSettings(checkValue);
  eventNames.forEach((name) => window.addEventListener(name, checkValue));
  return () => {
    unsubscribe();
    eventNames.forEach((name) => window.removeEventListener(name, checkValue));
  };
}
