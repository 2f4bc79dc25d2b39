import { useCallback, useEffect, useState } from "react";

import { loadRecognizerStatus } from "../../sync/voice/loadRecognizerStatus";
import { logError } from "../../utils/errorLog";
import { useAsyncAction } from "../useAsyncAction";
import { useServices } from "../useServices";
import { useToast } from "../useToast";

// Android 13 shows its own dialog instead.
const MESSAGES_BY_DOWNLOAD_STATUS = {
  download_success: "Offline dictation is ready",
  download_scheduled: "Your phone will download it later, usually on Wi-Fi.",
};

/** Report whether Android lacks the speech model of the phone's language, and download it. */
export function useSpeechModel() {
  const { speech, appState } = useServices();
  const showToast = useToast();
  const [isMissing, setIsMissing] = useState(false);

  const refreshStatus = useCallback(
    () =>
      loadRecognizerStatus(speech).then(
        ({ status }) => setIsMissing(status === "downloadable"),
        (error) => logError("check speech model", error),
      ),
    [speech],
  );

  useEffect(() => {
    refreshStatus();
    return appState.subscribe((isActive) => isActive && refreshStatus());
  }, [appState, refreshStatus]);

  const download = useAsyncAction(
    async () => {
      const message = MESSAGES_BY_DOWNLOAD_STATUS[await speech.downloadModel(speech.getLocale())];
      if (message) showToast({ message });
      await refreshStatus();
    },
    () => showToast({ message: "Your phone couldn't download it. Try again on Wi-Fi." }),
  );

  return { isMissing, isDownloading: download.isRunning, downloadModel: download.run };
}
