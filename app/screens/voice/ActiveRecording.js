import { useSyncExternalStore } from "react";

import RecordingPanel from "../../../components/voice/RecordingPanel";
import { useSession } from "../../../hooks/useSession";

/** The recording in progress. Only this component renders at the rate of the level meter. */
export default function ActiveRecording({ style }) {
  const { recorder } = useSession().voice;
  const { durationSec, levels, isLocked } = useSyncExternalStore(
    recorder.subscribe,
    recorder.getState,
  );
  return (
    <RecordingPanel
      durationSec={durationSec}
      levels={levels}
      isLocked={isLocked}
      style={style}
      onCancel={() => recorder.stopRecording("cancelled")}
    />
  );
}
