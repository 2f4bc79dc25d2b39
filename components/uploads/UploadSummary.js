import { StyleSheet } from "react-native";

import { SPACING } from "../../styles/theme";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import ListRow from "../ui/ListRow";
import ProgressBar from "../ui/ProgressBar";

/** `summary` comes from summarizeUploads. */
export default function UploadSummary({ summary, onPress, onRetry }) {
  const { title, detail, icon, tone, fraction, canRetry } = summary;

  return (
    <Card layout="flush">
      <ListRow
        title={title}
        subtitle={detail}
        leading={<IconTile icon={icon} tone={tone} />}
        action={
          canRetry ? <Button variant="plain" label="Retry now" onPress={onRetry} /> : undefined
        }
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
