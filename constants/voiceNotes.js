export const MAX_VOICE_NOTES_PER_NOTE = 100;
export const MIN_RECORDING_DURATION_SEC = 0.6;
/** A recording ends once its microphone has been muted for this long. */
export const MAX_MUTED_DURATION_SEC = 5;
export const RECORDER_POLL_INTERVAL_MS = 100;
export const METER_BAR_COUNT = 36;
export const METER_FLOOR_DB = -55;
