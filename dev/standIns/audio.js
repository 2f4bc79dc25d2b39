import axios from "axios";
import { sendHttpRequest } from "./network";
import { createPermission } from "./permission";

const recordingFormat = { extension: "webm", mimeType: "audio/webm", bitRate: 64_000 };
const CHUNK_DURATION_MS = 1000;
// A phone's recorder applies none of the browser's processing for calls.
const MICROPHONE_CONSTRAINTS = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

function measureLevelDb(analyser) {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 20 * Math.log10(Math.hypot(...samples) / Math.sqrt(samples.length));
}

/** Like a phone's recorder, this one writes its file while it records. */
async function prepareRecorder(files) {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: MICROPHONE_CONSTRAINTS });
  const context = new AudioContext();
  const analyser = context.createMediaStreamSource(stream).connect(context.createAnalyser());
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: recordingFormat.bitRate });
  const path = `Audio/${crypto.randomUUID()}.${recordingFormat.extension}`;
  const chunks = [];
  let lastWrite;
  let startTime;
  recorder.ondataavailable = ({ data }) => {
    chunks.push(data);
    lastWrite = files.writeBytes(path, new Blob(chunks));
  };
  const stopEvent = new Promise((resolve) => recorder.addEventListener("stop", resolve));

  return {
    path,
    async start() {
      recorder.start(CHUNK_DURATION_MS);
      startTime = Date.now();
    },
    getStatus: () => ({
      isRecording: recorder.state === "recording",
      durationSec: (Date.now() - startTime) / 1000,
      levelDb: measureLevelDb(analyser),
    }),
    async stop() {
      recorder.stop();
      await stopEvent;
      stream.getTracks().forEach((track) => track.stop());
      await Promise.all([lastWrite, context.close()]);
    },
  };
}

// An audio element cannot send an Authorization header.
async function resolveSourceUri({ uri, headers }) {
  if (!headers) return uri;
  const options = { adapter: sendHttpRequest, headers, responseType: "blob" };
  return URL.createObjectURL((await axios.get(uri, options)).data);
}

async function createPlayer(source, onStatus) {
  const element = new Audio(await resolveSourceUri(source));
  const lifetime = new AbortController();
  const reportStatus = () =>
    onStatus({
      positionSec: element.currentTime,
      isPlaying: !element.paused,
      isBuffering: false,
      isFinished: element.ended,
      error: element.error,
    });
  for (const eventName of ["playing", "timeupdate", "ended", "error"]) {
    element.addEventListener(eventName, reportStatus, { signal: lifetime.signal });
  }

  return {
    play: () => element.play().catch(reportStatus),
    pause: () => element.pause(),
    release() {
      lifetime.abort();
      element.pause();
    },
  };
}

export function createAudioService(files) {
  return {
    recordingFormat,
    ...createPermission("microphonePermission", "Allow Parapet to use the microphone?"),
    prepareRecorder: () => prepareRecorder(files),
    createPlayer,
  };
}
