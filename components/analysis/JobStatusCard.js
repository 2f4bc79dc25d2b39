import { StyleSheet, View } from "react-native";

import { LAYOUT, SPACING } from "../../styles/theme";
import { formatJobProgress, isJobActive, isJobFailed } from "../../domain/analysis/analysis";
import { formatCount } from "../../domain/measurements/formatQuantity";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import ProgressBar from "../ui/ProgressBar";

function describeJob(job, isOnline) {
  const photos = formatCount(job.photoIds.length, "photo");
  if (isJobActive(job)) {
    return {
      icon: "sparkles",
      tone: "ai",
      title: `Checking ${photos}`,
      subtitle: formatJobProgress(job),
      message: isOnline
        ? "You can go on with the inspection. We'll let you know when it's done."
        : "No connection to Parapet. The check goes on, and the results arrive when you reconnect.",
    };
  }
  if (isJobFailed(job)) {
    return {
      icon: "alert-circle",
      tone: "error",
      title: "The analysis didn't finish",
      subtitle: `${formatCount(job.costCredits, "credit")} refunded`,
      message: "Something went wrong on our side. Your photos are safe.",
    };
  }
  if (job.observations.length > 0) {
    return {
      icon: "images-outline",
      tone: "neutral",
      title: "Nothing left to review",
      subtitle: `${photos} checked`,
      message: "The flagged photos are no longer in this inspection.",
    };
  }
  return {
    icon: "eye-outline",
    tone: "ai",
    title: "Nothing was flagged",
    subtitle: `${photos} checked`,
    message: "This is no proof of a sound roof. AI often misses damage, so go by what you see.",
  };
}

/** A job without suggestions: in progress, failed, or done with an empty result. */
export default function JobStatusCard({ job, isOnline, onRetry }) {
  const { icon, tone, title, subtitle, message } = describeJob(job, isOnline);
  return (
    <Card style={styles.spaced}>
      <View aria-live="polite" style={[LAYOUT.row, styles.spaced]}>
        <IconTile icon={icon} tone={tone} size={48} />
        <View style={LAYOUT.fill}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="small" color="textSecondary" isTabular>
            {subtitle}
          </AppText>
        </View>
      </View>
      {isJobActive(job) && (
        <ProgressBar
          label="Photos checked"
          color="ai"
          progress={job.processedCount / job.photoIds.length}
        />
      )}
      <AppText color="textSecondary">{message}</AppText>
      {isJobFailed(job) && onRetry && (
        <Button variant="secondary" label="Try again" onPress={onRetry} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ spaced: { gap: SPACING.md } });
