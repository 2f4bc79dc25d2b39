import {
  AudioModule,
  AudioQuality,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from "expo-audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import { convertPermission } from "./permissions";

const KEEP_AWAKE_TAG = "voiceNote";
// Without playsInSilentMode, the silent switch mutes playback and iOS refuses to record.
const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: "doNotMix" };
// The level that Android reports for an amplitude of exactly 0, which no live microphone has.
const ANDROID_MUTED_LEVEL_DB = -160;

// An ADTS stream is playable up to its last frame. An MP4 file is unreadable until the recorder
// has written its index, which it never does if the process dies.
const recordingFormat = {
  extension: "aac",
  mimeType: "audio/aac",
  bitRate: 64_000,
  // expo-speech-recognition does not resample on Android, and is verified there only at 16 kHz.
  // iOS passes the file's format to its recogniser.
  sampleRate: Platform.select({ ios: 44_100, android: 16_000 }),
  channelCount: 1,
};

// useAudioRecorder would release the recorder when its screen unmounts, before it can be stopped.
function createNativeRecorder() {
  // eslint-disable-next-line import/namespace -- AudioModule is a native object, not a namespace.
  return new AudioModule.AudioRecorder({
    directory: "document",
    extension: `.${recordingFormat.extension}`,
    bitRate: recordingFormat.bitRate,
    sampleRate: recordingFormat.sampleRate,
    numberOfChannels: recordingFormat.channelCount,
    isMeteringEnabled: true,
    ...Platform.select({
      ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
      android: { outputFormat: "aac_adts", audioEncoder: "aac" },
    }),
  });
}

async function prepareRecorder() {
  await setAudioModeAsync({ ...AUDIO_MODE, allowsRecording: true });
  const recorder = createNativeRecorder();
  await recorder.prepareToRecordAsync();

  return {
    // The file is one level below the document directory: in ExpoAudio/ or, on Android, Audio/.
    path: recorder.uri.split("/").slice(-2).join("/"),

    async start(maxDurationSec) {
      recorder.record({ forDuration: maxDurationSec });
      // Locking the screen would send the app to the background, which ends the recording.
      await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    },

    /** A call pauses the recorder on iOS and mutes it on Android, both without an event. */
    getStatus() {
      const { durationMillis, metering = -Infinity } = recorder.getStatus();
      return {
        isRecording: recorder.isRecording,
        isMuted: Platform.OS === "android" && metering === ANDROID_MUTED_LEVEL_DB,
        durationSec: durationMillis / 1000,
        levelDb: metering,
      };
    },

    async stop() {
      try {
        await recorder.stop();
      } finally {
        recorder.release();
        // Deactivating the audio session lets another app's music resume.
        await Promise.all([deactivateKeepAwake(KEEP_AWAKE_TAG), setIsAudioActiveAsync(false)]);
      }
    },
  };
}

/** `source` is `{uri, headers?}`. */
async function createPlayer(source, onStatus) {
  await setAudioModeAsync({ ...AUDIO_MODE, allowsRecording: false });
  await setIsAudioActiveAsync(true);
  const player = createAudioPlayer(source, { updateInterval: 100 });
  const subscription = player.addListener("playbackStatusUpdate", (status) =>
    onStatus({
      positionSec: status.currentTime,
      isPlaying: status.playing,
      isBuffering: status.isBuffering,
      isFinished: status.didJustFinish,
      error: status.error,
    }),
  );

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    // No pause() first: on iOS it deactivates the audio session 100 ms later, under a new recording.
    release() {
      subscription.remove();
      player.remove();
      player.release();
    },
  };
}

export const audio = {
  recordingFormat,
  getPermission: () => getRecordingPermissionsAsync().then(convertPermission),
  requestPermission: () => requestRecordingPermissionsAsync().then(convertPermission),
  prepareRecorder,
  createPlayer,
};
