import { LIMITS } from "../../constants/catalog";
import {
  MAX_MUTED_DURATION_SEC,
  METER_BAR_COUNT,
  METER_FLOOR_DB,
  MIN_RECORDING_DURATION_SEC,
  RECORDER_POLL_INTERVAL_MS,
} from "../../constants/voiceNotes";
import { createObservableState } from "../../utils/createObservableState";
import { createTaskQueue } from "../../utils/createTaskQueue";
import { logError } from "../../utils/errorLog";
import { reuseUnchangedValues } from "../../utils/structuralSharing";

const IDLE_STATE = {
  target: null,
  isLocked: false,
  durationSec: 0,
  levels: Array(METER_BAR_COUNT).fill(0),
};

const convertLevel = (levelDb) => Math.min(Math.max(1 - levelDb / METER_FLOOR_DB, 0), 1);

/**
 * Create the recorder of a session. Its state is {permission, target, isLocked, durationSec,
 * levels}: target is null while idle, and levels are the latest input levels from 0 to 1.
 */
export function createVoiceRecorder({ services, recordingStore, player }) {
  const { audio, haptics } = services;
  const state = createObservableState({ ...IDLE_STATE, permission: null });
  // A release of the button may precede the start of the native recorder, so operations take turns.
  const { enqueueTask } = createTaskQueue();
  let activeRecording = null;

  async function requestPermission() {
    let permission = await audio.getPermission();
    if (permission.status !== "granted") permission = await audio.requestPermission();
    state.updateState({ permission });
    return permission.status === "granted";
  }

  function readStatus(recorder) {
    const { isRecording, isMuted, durationSec, levelDb } = recorder.getStatus();
    const previous = state.getState();
    const levels = [...previous.levels.slice(1), convertLevel(levelDb)];
    state.updateState({
      // A native recorder that has stopped by itself reports a duration of 0.
      durationSec: Math.max(durationSec, previous.durationSec),
      levels: reuseUnchangedValues(previous.levels, levels),
    });
    return { isRecording, isMuted, durationSec: state.getState().durationSec };
  }

  function pollRecorder(recorder) {
    const { isRecording, isMuted, durationSec } = readStatus(recorder);
    if (!isMuted) activeRecording.lastSoundSec = durationSec;
    // A recorder that has never reported a level may only lack metering, so it is not stopped.
    const mutedSec = durationSec - (activeRecording.lastSoundSec ?? durationSec);
    if (Math.round(durationSec) >= LIMITS.maxVoiceNoteSeconds) stopRecording("time_limit");
    else if (!isRecording || mutedSec >= MAX_MUTED_DURATION_SEC) stopRecording("interrupted");
  }

  async function beginRecording(target, onEnd) {
    let recorder;
    try {
      if (await requestPermission()) {
        player.stopPlayback();
        // iOS mutes haptics once the microphone is open.
        haptics.playImpact();
        recorder = await audio.prepareRecorder();
        const recording = await recordingStore.registerRecording(target, recorder.path);
        await recorder.start(LIMITS.maxVoiceNoteSeconds);
        const timer = setInterval(() => pollRecorder(recorder), RECORDER_POLL_INTERVAL_MS);
        activeRecording = { recorder, recording, timer, onEnd, lastSoundSec: null };
      } else {
        onEnd("permission_denied");
      }
    } catch (error) {
      logError("start recording", error);
      await recorder?.stop().catch((error) => logError("stop recording", error));
      onEnd("start_failed");
    }
    if (!activeRecording) state.updateState(IDLE_STATE);
  }

  async function storeRecording({ recorder, recording }, reason) {
    const { durationSec } = readStatus(recorder);
    // The file holds what was recorded even if the recorder fails to stop.
    await recorder.stop().catch((error) => logError("stop recording", error));
    if (reason === "cancelled" || durationSec < MIN_RECORDING_DURATION_SEC) {
      await recordingStore.discardRecording(recording);
      return reason === "finished" ? "too_short" : "cancelled";
    }
    await recordingStore.saveRecording(recording, durationSec);
    haptics.playSuccess();
    return reason;
  }

  async function endRecording(reason) {
    if (!activeRecording) return;
    const { timer, onEnd } = activeRecording;
    clearInterval(timer);
    const outcome = await storeRecording(activeRecording, reason).catch((error) => {
      logError("save recording", error);
      return "save_failed";
    });
    activeRecording = null;
    state.updateState(IDLE_STATE);
    onEnd(outcome);
  }

  /** End the recording, if there is one. Every reason but "cancelled" keeps it. Never rejects. */
  function stopRecording(reason) {
    return enqueueTask(() => endRecording(reason));
  }

  function recoverRecordings() {
    return enqueueTask(() => activeRecording ?? recordingStore.recoverRecordings());
  }

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    stopRecording,
    recoverRecordings,

    /** onEnd receives "finished", "permission_denied" or a key of RECORDING_END_MESSAGES. */
    startRecording(target, { isLocked, onEnd }) {
      if (state.getState().target) return;
      state.updateState({ target, isLocked });
      enqueueTask(() => beginRecording(target, onEnd));
    },

    lockRecording() {
      if (state.getState().target) state.updateState({ isLocked: true });
    },

    handleBackground() {
      // Android also reports the background under the permission prompt, before a recording starts.
      if (activeRecording) stopRecording("interrupted");
    },

    async handleForeground() {
      await recoverRecordings();
      state.updateState({ permission: await audio.getPermission() });
    },
  };
}
