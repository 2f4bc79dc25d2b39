import { StyleSheet } from "react-native";

import { SPACING } from "../../styles/theme";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import ProgressBar from "../ui/ProgressBar";
import RetryRow from "./RetryRow";

/** `summary` comes from summarizeUploads. */
export default function UploadSummary({ summary, onPress, onRetry }) {
  const { title, detail, icon, tone, fraction, canRetry } = summary;

  return (
    <Card layout="flush">
      <RetryRow
        title={title}
        subtitle={detail}
        leading={<IconTile icon={icon} tone={tone} />}
        retryLabel="Retry now"
        onRetry={canRetry ? onRetry : undefined}
        onPress={onPress}
      />
      {fraction !== undefined && (
        <ProgressBar progress={fraction} label="Upload progress" style={styles.progress} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: SPACING.card, marginBottom: SPACING.md },
});
