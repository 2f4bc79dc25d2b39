import { LIMITS } from "../../../constants/catalog";
import {
  buildTranscript,
  CONTEXTUAL_STRINGS,
  getRecognizerStatus,
} from "../../../domain/voice/speechRecognition";

const supportedLocales = ["en-US", "es-US"];
const IOS = { platform: "ios", iosVersion: 18, supportedLocales, isLocaleOnDevice: true };
const ANDROID = {
  platform: "android",
  supportedLocales,
  apiLevel: 33,
  installedLocales: ["es-US"],
};

test.each([
  ["iOS with on-device support", "ready", IOS],
  ["iOS with only network support", "unsupported", { ...IOS, isLocaleOnDevice: false }],
  ["iOS with only another region", "unsupported", { ...IOS, supportedLocales: ["es-MX"] }],
  ["iOS 17", "unsupported", { ...IOS, iosVersion: 17 }],
  ["Android 13 with the model", "ready", ANDROID],
  ["Android 13 with another model", "downloadable", { ...ANDROID, installedLocales: ["es-ES"] }],
  ["Android 13 without the locale", "unsupported", { ...ANDROID, supportedLocales: [] }],
  ["Android 12", "unsupported", { ...ANDROID, apiLevel: 32 }],
])("%s is %s", (_name, expectedStatus, capabilities) => {
  expect(getRecognizerStatus("es-US", capabilities)).toBe(expectedStatus);
});

test("joins segments with single spaces", () => {
  const segments = ["Open lap.", " Six\0feet\nlong. ", ""];

  expect(buildTranscript({ segments, errorCode: null })).toBe("Open lap. Six feet long.");
});

test("drops a transcript that the server would refuse", () => {
  const segments = ["a".repeat(LIMITS.maxTranscriptLength + 1)];

  expect(buildTranscript({ segments, errorCode: null })).toBeNull();
});

test("the contextual strings fit Apple's limit", () => {
  expect(CONTEXTUAL_STRINGS.length).toBeLessThanOrEqual(100);
});
