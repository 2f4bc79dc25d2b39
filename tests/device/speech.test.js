import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";
import { speech } from "../../device/speech";

jest.mock("expo", () => ({
  requireNativeModule: () => ({ supportsOnDeviceRecognition: (locale) => locale === "en-US" }),
}));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "es-419", languageCode: "es", regionCode: "US" }],
}));
jest.mock("expo-speech-recognition", () => {
  const emitter = new (require("node:events"))();
  const locales = ["en-US", "es-US"];
  return {
    AudioEncodingAndroid: { ENCODING_PCM_16BIT: 2 },
    ExpoSpeechRecognitionModule: {
      emitter,
      start: jest.fn(),
      abort: jest.fn(() => emitter.emit("end")),
      // On iOS, the package reports every supported locale as installed.
      getSupportedLocales: async () => ({ locales, installedLocales: locales }),
      addListener(eventName, listener) {
        emitter.on(eventName, listener);
        return { remove: () => emitter.off(eventName, listener) };
      },
    },
  };
});

const { emitter, start, abort } = ExpoSpeechRecognitionModule;

function startRecognition(signal = new AbortController().signal) {
  const options = { uri: "file:///a.aac", locale: "en-US", contextualStrings: ["TPO"], signal };
  return speech.recognizeRecording(options);
}

afterEach(() => emitter.emit("end"));

test("asks iOS about on-device support for the phone's own locale", async () => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue("26.1");

  const capabilities = await speech.getCapabilities(speech.getLocale());

  expect(capabilities).toEqual({
    platform: "ios",
    supportedLocales: ["en-US", "es-US"],
    iosVersion: 26,
    isLocaleOnDevice: false,
  });
});

test("requires on-device recognition and declares the recording's format", () => {
  startRecognition();

  expect(start.mock.lastCall[0]).toMatchObject({
    lang: "en-US",
    requiresOnDeviceRecognition: true,
    contextualStrings: ["TPO"],
    audioSource: { uri: "file:///a.aac", audioEncoding: 2, sampleRate: 44_100, audioChannels: 1 },
  });
});

test("collects the final results and the error of a session", async () => {
  const recognition = startRecognition();

  emitter.emit("result", { isFinal: false, results: [{ transcript: "Open" }] });
  emitter.emit("result", { isFinal: true, results: [{ transcript: "Open lap." }] });
  emitter.emit("result", { isFinal: true, results: [] });
  emitter.emit("error", { error: "no-speech" });
  emitter.emit("end");

  expect(await recognition).toEqual({ segments: ["Open lap.", ""], errorCode: "no-speech" });
});

test("reports a session that ends between an interim result and its final one", async () => {
  const recognition = startRecognition();

  emitter.emit("result", { isFinal: true, results: [{ transcript: "Open lap." }] });
  emitter.emit("result", { isFinal: false, results: [{ transcript: "Six feet" }] });
  emitter.emit("end");

  expect(start.mock.lastCall[0].interimResults).toBe(true);
  expect(await recognition).toMatchObject({ errorCode: "truncated" });
});

test("an abort ends the native session and removes the listeners", async () => {
  const controller = new AbortController();
  const recognition = startRecognition(controller.signal);

  controller.abort();
  await recognition;

  expect(abort).toHaveBeenCalledTimes(1);
  expect(emitter.eventNames()).toEqual([]);
});
