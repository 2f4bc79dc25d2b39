import { createFakePermission } from "./permission";

const SILENCE_DB = -160;
const recordingFormat = { extension: "aac", mimeType: "audio/aac", bitRate: 800 };

/** A recorder that writes its file as recordAudio supplies it, and players that report on demand. */
export function createFakeAudioService({ files }) {
  const recorders = [];
  const players = [];

  async function prepareRecorder() {
    const status = { isRecording: false, durationSec: 0, levelDb: SILENCE_DB, isMuted: false };
    const recorder = {
      path: `Audio/recording-${recorders.length}.aac`,
      status,
      async start() {
        status.isRecording = true;
      },
      getStatus: () => ({ ...status }),
      async stop() {
        status.isRecording = false;
      },
    };
    recorders.push(recorder);
    return recorder;
  }

  async function createPlayer(source, onStatus) {
    const player = {
      source,
      isReleased: false,
      status: { positionSec: 0, isPlaying: false, isBuffering: false, isFinished: false },
      play: () => player.emitStatus({ isPlaying: true }),
      pause: () => player.emitStatus({ isPlaying: false }),
      release() {
        player.isReleased = true;
      },
      emitStatus: (changes) => onStatus(Object.assign(player.status, changes)),
    };
    players.push(player);
    return player;
  }

  return {
    recordingFormat,
    ...createFakePermission(),
    prepareRecorder,
    createPlayer,

    /** Every player so far: `{source, status, isReleased, emitStatus(changes)}`. */
    players,
    getIsRecording: () => recorders.some(({ status }) => status.isRecording),
    /** Adds durationSec of audio to the newest recording. */
    recordAudio(durationSec, levelDb = SILENCE_DB) {
      const { path, status } = recorders.at(-1);
      Object.assign(status, { durationSec: status.durationSec + durationSec, levelDb });
      const byteCount = (status.durationSec * recordingFormat.bitRate) / 8;
      return files.writeBytes(path, new Uint8Array(byteCount));
    },
    /** Silences the recorder's input, as a call does on Android. */
    muteRecording() {
      recorders.at(-1).status.isMuted = true;
    },
    /** Pauses the recorder, as a call does on iOS. */
    interruptRecording() {
      recorders.at(-1).status.isRecording = false;
    },
  };
}
