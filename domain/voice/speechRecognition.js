import { DEFECT_TYPES, LABELS, LIMITS } from "../../constants/catalog";

// Below Android 13, requiresOnDeviceRecognition is only a preference.
const MIN_ANDROID_API_LEVEL = 33;
// Below iOS 18, the package reports only the text after a recording's last pause as final.
const MIN_IOS_VERSION = 18;
const BASE_TIMEOUT_MS = 20_000;

/** The terms towards which the recogniser is biased. Apple's accepts at most 100. */
export const CONTEXTUAL_STRINGS = [
  ...DEFECT_TYPES.map(({ label }) => label),
  ...Object.values(LABELS.membraneType),
  ...Object.values(LABELS.landmarkKind),
];

/**
 * Get "ready", "downloadable" or "unsupported" for `locale`. Only "ready" guarantees that the audio
 * stays on the phone; in any other status, recognition must not start.
 */
export function getRecognizerStatus(locale, capabilities) {
  const { platform, supportedLocales, installedLocales } = capabilities;
  const { iosVersion, isLocaleOnDevice, apiLevel } = capabilities;
  if (!supportedLocales.includes(locale)) return "unsupported";
  if (platform === "ios" && iosVersion >= MIN_IOS_VERSION && isLocaleOnDevice) return "ready";
  if (platform === "android" && apiLevel >= MIN_ANDROID_API_LEVEL) {
    return installedLocales.includes(locale) ? "ready" : "downloadable";
  }
  return "unsupported";
}

export function calculateRecognitionTimeoutMs(durationSec) {
  return BASE_TIMEOUT_MS + durationSec * 1000;
}

/** Get the transcript of a finished recognition, or null if the server has to transcribe. */
export function buildTranscript({ segments, errorCode }) {
  // Silence at the end of a recording is reported as no-speech. Other errors truncate the text.
  if (errorCode && errorCode !== "no-speech") return null;
  const text = segments
    .join(" ")
    .replace(/[\s\0]+/g, " ")
    .trim();
  // The server would refuse the recording together with a longer transcript.
  return text && text.length <= LIMITS.maxTranscriptLength ? text : null;
}
