const LOCALE = "en-US";

/** An Android recogniser, by default without any locale, whose sessions end on demand. */
export function createFakeSpeechService() {
  const recognitions = [];
  let capabilities;

  function setStatus(status) {
    capabilities = {
      platform: "android",
      apiLevel: 34,
      supportedLocales: status === "unsupported" ? [] : [LOCALE],
      installedLocales: status === "ready" ? [LOCALE] : [],
    };
  }
  setStatus("unsupported");

  return {
    getLocale: () => LOCALE,
    getCapabilities: async () => capabilities,
    recognizeRecording: (options) =>
      new Promise((resolve) => {
        const endSession = (segments, errorCode = null) => resolve({ segments, errorCode });
        recognitions.push({ ...options, endSession });
      }),
    async downloadModel() {
      setStatus("ready");
      return "download_success";
    },

    /** Every session so far: its options and `endSession(segments, errorCode)`. */
    recognitions,
    /** `status` is a result of getRecognizerStatus. */
    setStatus,
  };
}
