import { StyleSheet, View } from "react-native";

import { LAYOUT, SPACING } from "../../styles/theme";
import PhotoThumbnail from "../photos/PhotoThumbnail";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import SeverityBadge from "../ui/SeverityBadge";
import Touchable from "../ui/Touchable";
import { useIsTextOversized } from "../ui/useIsTextOversized";
import ProjectStatusBadge from "./ProjectStatusBadge";

const COVER_SIZE = 76;

export default function ProjectCard({
  project,
  coverPhoto,
  reopenedCount,
  onPress,
  onPressUploads,
}) {
  const uploadLabel = `${project.pendingUploadCount} to upload`;
  const isTextOversized = useIsTextOversized();
  const cover = project.coverPhotoId ? (
    <PhotoThumbnail photo={coverPhoto} size={COVER_SIZE} />
  ) : (
    <IconTile icon="business-outline" tone="neutral" size={COVER_SIZE} />
  );
  return (
    <View>
      <Card onPress={onPress} style={styles.card}>
        {!isTextOversized && cover}
        <View style={LAYOUT.fill}>
          <AppText variant="heading" numberOfLines={2}>
            {project.name}
          </AppText>
          <AppText variant="small" color="textSecondary" numberOfLines={2}>
            {project.siteAddressLabel}
          </AppText>
          <View style={[LAYOUT.wrapRow, styles.badges]}>
            <ProjectStatusBadge status={project.status} />
            {reopenedCount > 0 && (
              <Badge tone="warning" icon="create" label={`${reopenedCount} reopened`} />
            )}
            {project.highFindingCount > 0 && (
              <SeverityBadge severity="high" count={project.highFindingCount} />
            )}
            {project.pendingUploadCount > 0 && (
              <Badge
                tone="link"
                icon="cloud-upload"
                label={uploadLabel}
                style={styles.uploadBadge}
              />
            )}
          </View>
        </View>
      </Card>
      {/* A screen reader cannot reach a nested button, so this one lies over the badge. */}
      {project.pendingUploadCount > 0 && (
        <Touchable aria-label="Show uploads" onPress={onPressUploads} style={styles.uploadButton} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: SPACING.md, paddingVertical: SPACING.md },
  badges: { marginTop: "auto", paddingTop: SPACING.sm },
  uploadBadge: { marginLeft: "auto" },
  uploadButton: { position: "absolute", right: 0, bottom: 0, width: 128, height: 48 },
});
