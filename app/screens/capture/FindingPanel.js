import { useNavigation } from "@react-navigation/native";
import { useEffect, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";

import FindingControls from "../../../components/capture/FindingControls";
import Banner from "../../../components/ui/Banner";
import { useSession } from "../../../hooks/useSession";
import { LAYOUT, SPACING } from "../../../styles/theme";
import ActiveRecording from "../voice/ActiveRecording";

/** The controls of `cameraFinding`, the result of useCameraFinding, between viewfinder and shutter. */
export default function FindingPanel({ cameraFinding }) {
  const { finding, defectTypeIds, classifyFinding, finishFinding, saveState, retrySave } =
    cameraFinding;
  const navigation = useNavigation();
  const { recorder } = useSession().voice;
  const isRecording = useSyncExternalStore(recorder.subscribe, () =>
    Boolean(recorder.getState().target),
  );

  useEffect(() => navigation.addListener("beforeRemove", finishFinding));

  return (
    <View style={[LAYOUT.contentWidth, styles.panel]}>
      {saveState === "failed" && (
        <Banner
          tone="error"
          message="This finding isn't saved yet."
          actionLabel="Try again"
          onAction={retrySave}
        />
      )}
      {isRecording && <ActiveRecording />}
      <FindingControls finding={finding} defectTypeIds={defectTypeIds} onChange={classifyFinding} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});
