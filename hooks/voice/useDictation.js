import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";

import { MAX_VOICE_NOTES_PER_NOTE } from "../../constants/voiceNotes";
import { RECORDING_END_MESSAGES } from "../../domain/voice/voiceNoteMessages";
import { getNote } from "../../domain/voice/voiceNotes";
import { useServices } from "../useServices";
import { useSession } from "../useSession";
import { useToast } from "../useToast";

/**
 * Record voice notes for the note of findingId or, without it, for the summary or work note of
 * `report`. `mode` is "idle", "held", "locked" or "denied". Leaving the screen saves the recording.
 */
export function useDictation(report, findingId = null) {
  const { recorder } = useSession().voice;
  const { system } = useServices();
  const showToast = useToast();
  const { id: reportId, projectId, reportType } = report;
  const note = getNote(report, findingId);

  const getMode = useCallback(() => {
    const { target, isLocked, permission } = recorder.getState();
    if (target?.reportId === reportId && target.findingId === findingId) {
      return isLocked ? "locked" : "held";
    }
    return permission?.status === "denied" && !permission.canAskAgain ? "denied" : "idle";
  }, [recorder, reportId, findingId]);
  const mode = useSyncExternalStore(recorder.subscribe, getMode);

  useFocusEffect(useCallback(() => () => recorder.stopRecording("interrupted"), [recorder]));

  const openSettings = () => system.openSettings();

  function showOutcome(outcome) {
    const message = RECORDING_END_MESSAGES[outcome];
    if (message) showToast({ message });
    // In the "denied" mode, a notice beside the button says this.
    if (outcome === "permission_denied" && recorder.getState().permission.canAskAgain) {
      showToast({
        message: "Allow the microphone to dictate.",
        actionLabel: "Open Settings",
        onAction: openSettings,
      });
    }
  }

  function startRecording(isLocked) {
    if (note.voiceNoteIds.length >= MAX_VOICE_NOTES_PER_NOTE) {
      showToast({ message: `A note holds up to ${MAX_VOICE_NOTES_PER_NOTE} recordings.` });
      return;
    }
    const target = { projectId, reportId, reportType, findingId };
    recorder.startRecording(target, { isLocked, onEnd: showOutcome });
  }

  return {
    note,
    mode,
    isRecording: mode === "held" || mode === "locked",
    startHold: () => startRecording(false),
    endHold: () => getMode() === "held" && recorder.stopRecording("finished"),
    lockRecording: recorder.lockRecording,
    toggleRecording: () =>
      getMode() === "idle" ? startRecording(true) : recorder.stopRecording("finished"),
    openSettings,
  };
}
