import { coalesceCalls } from "../../utils/concurrency";
import { logError } from "../../utils/errorLog";
import { appendArrivedTranscripts } from "./appendArrivedTranscripts";
import { createPhoneTranscriber } from "./createPhoneTranscriber";
import { createRecordingStore } from "./createRecordingStore";
import { createVoicePlayer } from "./createVoicePlayer";
import { createVoiceRecorder } from "./createVoiceRecorder";

/** Create one user's recorder, player and transcriber, and append transcripts whichever screen is open. */
export function createVoiceManager(options) {
  const { services, database } = options;
  const player = createVoicePlayer(options);
  const recordingStore = createRecordingStore(options);
  const recorder = createVoiceRecorder({ services, recordingStore, player });
  const transcriber = createPhoneTranscriber(options);
  let unsubscribers = [];
  const deferrals = new Set();
  const isDeferred = (id) => [...deferrals].some(({ voiceNoteIds }) => voiceNoteIds.includes(id));

  // Work that fails, as on a full disk, runs again on the next return to the foreground.
  const logFailure = (error) => logError("process voice notes", error);
  const appendTranscripts = coalesceCalls(() =>
    appendArrivedTranscripts({ ...options, isDeferred }).catch(logFailure),
  );

  function transcribeRecordings() {
    transcriber.transcribeRecordings().catch(logFailure);
  }

  function resumeWork() {
    transcribeRecordings();
    return Promise.all([recorder.handleForeground().catch(logFailure), appendTranscripts()]);
  }

  function suspendAudio() {
    recorder.handleBackground();
    transcriber.handleBackground();
    player.stopPlayback();
  }

  return {
    recorder,
    player,

    /** Keep the transcripts of voiceNoteIds out of their note until the result is called. */
    deferTranscripts(voiceNoteIds) {
      const deferral = { voiceNoteIds };
      deferrals.add(deferral);
      return () => {
        if (deferrals.delete(deferral)) appendTranscripts();
      };
    },

    async start() {
      unsubscribers = [
        database.subscribe(["voiceNotes"], appendTranscripts),
        database.subscribe(["voiceNotes"], transcribeRecordings),
        services.appState.subscribe((isActive) => (isActive ? resumeWork() : suspendAudio())),
      ];
      await resumeWork();
    },

    /** Resolve once a recording in progress is saved. */
    async stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      deferrals.clear();
      player.stopPlayback();
      await recorder.stopRecording("interrupted");
      await transcriber.stop().catch(logFailure);
    },
  };
}
