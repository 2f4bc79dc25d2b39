import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";

import { useSession } from "../useSession";
import { useToast } from "../useToast";

/** Get {status, positionSec, canPlay, togglePlayback} for voiceNote. Leaving the screen stops it. */
export function useVoicePlayback(voiceNote) {
  const { player, recorder } = useSession().voice;
  const showToast = useToast();
  const { id, path, remoteKey } = voiceNote;
  const getPlayback = useCallback(() => {
    const playback = player.getState();
    return playback.voiceNoteId === id ? playback : null;
  }, [player, id]);
  const playback = useSyncExternalStore(player.subscribe, getPlayback);
  const recordingTarget = useSyncExternalStore(
    recorder.subscribe,
    () => recorder.getState().target,
  );
  const { status = "paused", positionSec = 0 } = playback ?? {};

  useFocusEffect(
    useCallback(() => () => getPlayback() && player.stopPlayback(), [getPlayback, player]),
  );

  function showError() {
    const advice = path ? "Try again." : "Check your connection and try again.";
    showToast({ message: `Couldn't play this voice note. ${advice}` });
  }

  return {
    status,
    positionSec,
    canPlay: Boolean(path ?? remoteKey) && !recordingTarget,
    togglePlayback: () =>
      status === "paused" ? player.startPlayback(voiceNote, showError) : player.pausePlayback(),
  };
}
