import { getSettings, updateSettings } from "../settings";

const LOCALE = "en-US";

/** An Android recogniser that hears nothing. Its only result is the recognizedText setting. */
export const speech = {
  getLocale: () => LOCALE,
  async getCapabilities() {
    const { recognizerStatus } = getSettings();
    return {
      platform: "android",
      apiLevel: 34,
      supportedLocales: recognizerStatus === "unsupported" ? [] : [LOCALE],
      installedLocales: recognizerStatus === "ready" ? [LOCALE] : [],
    };
  },
  recognizeRecording: async () => ({ segments: [getSettings().recognizedText], errorCode: null }),
  async downloadModel() {
    updateSettings({ recognizerStatus: "ready" });
    return "download_success";
  },
};
