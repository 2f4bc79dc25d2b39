import { LIMITS } from "../../constants/catalog";

const STATUSES_BY_TRANSCRIPT_STATE = {
  pending: { label: "Transcribing…" },
  done: { label: "Transcribed" },
  unclear: {
    label: "Not transcribed",
    hint: "This recording couldn't be made out. The audio stays with the report.",
  },
  silent: { label: "No speech", hint: "No speech was heard in this recording." },
  failed: {
    label: "Not transcribed",
    hint: "This recording couldn't be transcribed. It may be damaged.",
  },
};

const LABELS_BY_UPLOAD_STATE = {
  preparing: "Transcribing…",
  queued: "Waiting to upload",
  uploading: "Uploading…",
  failed: "Upload failed",
};

/** The user's words for each way in which a recording ends. A normal save needs none. */
export const RECORDING_END_MESSAGES = {
  cancelled: "Recording discarded",
  too_short: "Hold the button while you speak, or tap it once to record hands-free.",
  time_limit: `Voice note saved. A recording stops after ${LIMITS.maxVoiceNoteSeconds / 60} minutes.`,
  interrupted: "The recording stopped. What you said so far is saved.",
  start_failed: "Couldn't start recording. A call or another app may be using the microphone.",
  save_failed: "The recording couldn't be added yet. Free some storage, then reopen Parapet.",
};

/** Get `{label, hint?}` for a voice note of getVoiceNotes. */
export function getVoiceNoteStatus({ remoteKey, transcriptState, uploadState }) {
  return remoteKey || transcriptState === "failed"
    ? STATUSES_BY_TRANSCRIPT_STATE[transcriptState]
    : { label: LABELS_BY_UPLOAD_STATE[uploadState] ?? "Still uploading" };
}
