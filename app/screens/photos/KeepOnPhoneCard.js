import { StyleSheet, View } from "react-native";

import SwitchRow from "../../../components/form/SwitchRow";
import Card from "../../../components/ui/Card";
import ProgressBar from "../../../components/ui/ProgressBar";
import { useKeptPhotos } from "../../../hooks/photos/useKeptPhotos";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useSession } from "../../../hooks/useSession";
import { SPACING } from "../../../styles/theme";
import { describeKeptPhotos } from "../../../domain/photos/keptPhotos";

export default function KeepOnPhoneCard({ project }) {
  const { syncEngine } = useSession();
  const isOnline = useIsOnline();
  const { data: status } = useKeptPhotos(project.id);
  const { run: setIsKept } = useAsyncAction((isKept) =>
    syncEngine.setProjectKept(project.id, isKept),
  );

  return (
    <Card layout="flush">
      <SwitchRow
        icon="cloud-download-outline"
        title="Keep on this phone"
        subtitle={status && describeKeptPhotos(project, { ...status, isOnline })}
        value={project.isKept}
        onChange={setIsKept}
      />
      {project.isKept && status?.storedCount < status?.photoCount && (
        <View style={styles.progress}>
          <ProgressBar
            progress={status.storedCount / status.photoCount}
            label="Photos on this phone"
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.card },
});
