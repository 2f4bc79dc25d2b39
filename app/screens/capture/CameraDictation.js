import DictateButton from "../../../components/voice/DictateButton";
import { useDictation } from "../../../hooks/voice/useDictation";
import { createCameraFinding } from "../../../domain/capture/cameraFindings";
import IconButton from "../../../components/ui/IconButton";

/** Dictates the note of `cameraFinding`, the result of useCameraFinding, creating it if need be. */
export default function CameraDictation({ cameraFinding }) {
  const { inspection, finding, findingId, classifyFinding } = cameraFinding;
  const findings = [finding ?? createCameraFinding(findingId)];
  const dictation = useDictation({ ...inspection, findings }, findingId);

  if (dictation.mode === "denied") {
    return (
      <IconButton
        icon="mic-off"
        label="Allow the microphone in Settings"
        color="white"
        onPress={dictation.openSettings}
      />
    );
  }
  return (
    <DictateButton
      isCompact
      dictation={{
        ...dictation,
        startHold: () => classifyFinding({}) && dictation.startHold(),
        toggleRecording: () => classifyFinding({}) && dictation.toggleRecording(),
      }}
    />
  );
}
