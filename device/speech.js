import { requireNativeModule } from "expo";
import { getLocales } from "expo-localization";
import { AudioEncodingAndroid, ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";
import { audio } from "./audio";

function getLocale() {
  const [{ languageCode, regionCode }] = getLocales();
  return `${languageCode}-${regionCode}`;
}

/** Get the input of getRecognizerStatus. */
async function getCapabilities(locale) {
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const platformFields =
    Platform.OS === "ios"
      ? {
          iosVersion: Number.parseInt(Platform.Version, 10),
          isLocaleOnDevice:
            requireNativeModule("SpeechSupport").supportsOnDeviceRecognition(locale),
        }
      : { apiLevel: Platform.Version, installedLocales };
  return { platform: Platform.OS, supportedLocales: locales, ...platformFields };
}

/**
 * Resolve to {segments, errorCode} once the native session has ended, also after an abort.
 *
 * On iOS, the package drops a final result or an error that arrives after its own clean-up. Interim
 * results reveal that, and errorCode is then "truncated".
 */
function recognizeRecording({ uri, locale, contextualStrings, signal }) {
  return new Promise((resolve) => {
    const result = { segments: [], errorCode: null };
    let interimText = "";
    const abortRecognition = () => ExpoSpeechRecognitionModule.abort();

    // Events arrive asynchronously. Starting first leaves no listener behind if start throws.
    ExpoSpeechRecognitionModule.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      interimResults: Platform.OS === "ios",
      addsPunctuation: true,
      maxAlternatives: 1,
      iosTaskHint: "dictation",
      contextualStrings,
      // Android decodes the file to 16-bit PCM without resampling, and defaults to 16 kHz.
      audioSource: {
        uri,
        audioEncoding: AudioEncodingAndroid.ENCODING_PCM_16BIT,
        sampleRate: audio.recordingFormat.sampleRate,
        audioChannels: audio.recordingFormat.channelCount,
      },
    });
    signal.addEventListener("abort", abortRecognition);
    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener("result", ({ isFinal, results }) => {
        const text = results[0]?.transcript ?? "";
        if (isFinal) result.segments.push(text);
        interimText = isFinal ? "" : text;
      }),
      ExpoSpeechRecognitionModule.addListener("error", ({ error }) => {
        result.errorCode = error;
      }),
      ExpoSpeechRecognitionModule.addListener("end", () => {
        subscriptions.forEach((subscription) => subscription.remove());
        signal.removeEventListener("abort", abortRecognition);
        resolve(interimText ? { ...result, errorCode: "truncated" } : result);
      }),
    ];
  });
}

/** Android only. Resolve to "download_success", "download_scheduled" or "opened_dialog". */
async function downloadModel(locale) {
  const result = await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale });
  return result.status;
}

export const speech = { getLocale, getCapabilities, recognizeRecording, downloadModel };
