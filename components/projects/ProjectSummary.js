import { StyleSheet, View } from "react-native";

import { LAYOUT, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import SeverityBadge from "../ui/SeverityBadge";
import { useIsTextOversized } from "../ui/useIsTextOversized";
import { useIsWindowNarrow } from "../ui/useIsWindowNarrow";
import ProjectStatusBadge from "./ProjectStatusBadge";

/** Get the badges, most important first. */
function buildBadges({ status, openHighDefectCount, hasDraft }, reopenedCount) {
  return [
    status !== "active" && <ProjectStatusBadge key="status" status={status} />,
    openHighDefectCount > 0 && (
      <SeverityBadge key="high" severity="high" count={openHighDefectCount} />
    ),
    reopenedCount > 0 && (
      <Badge key="reopened" tone="warning" icon="create" label={`${reopenedCount} reopened`} />
    ),
    hasDraft && !reopenedCount && <Badge key="draft" tone="link" label="Draft" />,
  ].filter(Boolean);
}

/** A project's name, subtitle and badges. The upload badge ends the last row. */
export default function ProjectSummary({ project, subtitle, reopenedCount }) {
  const isWindowNarrow = useIsWindowNarrow();
  const isNarrow = useIsTextOversized() || isWindowNarrow;
  const badges = buildBadges(project, reopenedCount);
  const hasUploads = project.pendingUploadCount > 0;
  const hasBadgeRow = hasUploads || badges.length > (isNarrow ? 0 : 1);
  return (
    <View style={styles.summary}>
      <View style={LAYOUT.fill}>
        <AppText variant="heading" numberOfLines={2}>
          {project.name}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
        {hasBadgeRow && (
          <View style={[LAYOUT.wrapRow, styles.badges]}>
            {badges}
            {hasUploads && (
              <Badge
                tone="link"
                icon="cloud-upload"
                label={`${project.pendingUploadCount} to upload`}
                style={styles.uploadBadge}
              />
            )}
          </View>
        )}
      </View>
      {!hasBadgeRow && badges.length > 0 && <View>{badges}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  badges: { paddingTop: SPACING.sm },
  uploadBadge: { marginLeft: "auto" },
});
