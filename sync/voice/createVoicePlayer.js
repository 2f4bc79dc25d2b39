import { createObservableState } from "../../utils/createObservableState";
import { logError } from "../../utils/errorLog";

const IDLE_STATE = { voiceNoteId: null, status: "paused", positionSec: 0 };

/**
 * Create the player of a session, which plays one voice note at a time. Its state is
 * {voiceNoteId, status: "loading" | "playing" | "paused", positionSec}.
 */
export function createVoicePlayer({ services, getAuthHeaders }) {
  const state = createObservableState(IDLE_STATE);
  // {player}, whose player is null until it has been created.
  let activePlayback = null;

  async function getSource({ id, path }) {
    return path
      ? { uri: services.files.getUri(path) }
      : { uri: `${services.serverUrl}/media/${id}`, headers: await getAuthHeaders() };
  }

  function stopPlayback() {
    activePlayback?.player?.release();
    activePlayback = null;
    state.updateState(IDLE_STATE);
  }

  function pausePlayback() {
    if (state.getState().status === "loading") {
      stopPlayback();
    } else if (state.getState().status === "playing") {
      activePlayback.player.pause();
      state.updateState({ status: "paused" });
    }
  }

  function applyStatus({ positionSec, isPlaying, isBuffering, isFinished }) {
    if (isFinished) {
      stopPlayback();
    } else if (isPlaying) {
      state.updateState({ status: "playing", positionSec });
    } else if (!isBuffering && state.getState().status === "playing") {
      // The system pauses the player for a call, or when headphones are unplugged.
      state.updateState({ status: "paused" });
    }
  }

  /** Play voiceNote from where it was paused. onError is called if it cannot be played. */
  async function startPlayback(voiceNote, onError) {
    if (state.getState().voiceNoteId !== voiceNote.id) stopPlayback();
    activePlayback ??= { player: null };
    const playback = activePlayback;
    function handleStatus(status) {
      if (playback !== activePlayback) return;
      if (status.error) {
        stopPlayback();
        logError("play voice note", status.error);
        onError();
      } else {
        applyStatus(status);
      }
    }

    state.updateState({ voiceNoteId: voiceNote.id, status: "loading" });
    try {
      playback.player ??= await services.audio.createPlayer(
        await getSource(voiceNote),
        handleStatus,
      );
      if (playback === activePlayback) playback.player.play();
      else playback.player.release();
    } catch (error) {
      handleStatus({ error });
    }
  }

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    startPlayback,
    pausePlayback,
    stopPlayback,
  };
}
