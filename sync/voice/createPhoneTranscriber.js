import { getNextHeldRecording, releaseRecording } from "../../database/queries/heldRecordings";
import {
  buildTranscript,
  calculateRecognitionTimeoutMs,
  CONTEXTUAL_STRINGS,
} from "../../domain/voice/speechRecognition";
import { coalesceCalls, waitForDelay } from "../../utils/concurrency";
import { createTaskQueue } from "../../utils/createTaskQueue";
import { logError } from "../../utils/errorLog";
import { loadRecognizerStatus } from "./loadRecognizerStatus";

/**
 * Create the transcriber of held recordings. Each gets one attempt with the phone's recogniser and
 * is then queued for upload, with its transcript or for the server to transcribe.
 */
export function createPhoneTranscriber({ services, database }) {
  const { speech, files, appState } = services;
  // Native events carry no session ID, so an aborted session must end before the next one starts.
  const recognitionQueue = createTaskQueue();
  let activeAttempt = null;
  let isStopped = false;

  async function recognizeRecording({ path }, signal) {
    const { locale, status } = await loadRecognizerStatus(speech);
    if (status !== "ready") return null;
    return recognitionQueue.enqueueTask(async () => {
      if (signal.aborted) return null;
      const result = await speech.recognizeRecording({
        uri: files.getUri(path),
        locale,
        contextualStrings: CONTEXTUAL_STRINGS,
        signal,
      });
      if (result.errorCode && !signal.aborted) {
        logError("recognize speech", { name: "SpeechError", code: result.errorCode });
      }
      return buildTranscript(result);
    });
  }

  /** Resolve to the transcript, or to null after an error, a timeout or a cancellation. */
  async function attemptTranscription(recording) {
    if (isStopped || !appState.getIsActive()) return null;
    activeAttempt = new AbortController();
    const { signal } = activeAttempt;
    try {
      return await Promise.race([
        waitForDelay(calculateRecognitionTimeoutMs(recording.durationSec), signal).then(() => null),
        recognizeRecording(recording, signal),
      ]);
    } catch (error) {
      logError("recognize speech", error);
      return null;
    } finally {
      activeAttempt.abort();
    }
  }

  const transcribeRecordings = coalesceCalls(async () => {
    let recording;
    while ((recording = await getNextHeldRecording(database))) {
      await releaseRecording(database, recording.id, await attemptTranscription(recording));
    }
  });

  return {
    transcribeRecordings,

    /** A suspended app can neither finish nor time out, which would hold the upload back. */
    handleBackground: () => activeAttempt?.abort(),

    /** Resolve once every held recording is queued. */
    stop() {
      isStopped = true;
      activeAttempt?.abort();
      return transcribeRecordings();
    },
  };
}
