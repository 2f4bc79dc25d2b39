import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles/theme";
import PhotoImage from "../photos/PhotoImage";
import PhotoThumbnail from "../photos/PhotoThumbnail";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import Touchable from "../ui/Touchable";
import { useIsTextOversized } from "../ui/useIsTextOversized";
import { useIsWindowShort } from "../ui/useIsWindowShort";
import ProjectSummary from "./ProjectSummary";

const THUMBNAIL_SIZE = 52;
const BANNER_HEIGHT = 120;

/** `isCurrent` marks the one roof that the user is on. `onTakePhotos` adds its button. */
export default function ProjectCard({
  project,
  coverPhoto,
  isCurrent = false,
  onPress,
  onPressUploads,
  onTakePhotos,
  ...summaryProps
}) {
  const isTextOversized = useIsTextOversized();
  const isWindowShort = useIsWindowShort();
  const bannerSource = isCurrent && !isWindowShort && coverPhoto?.thumbnailSource;
  const thumbnail = project.coverPhotoId ? (
    <PhotoThumbnail photo={coverPhoto} size={THUMBNAIL_SIZE} />
  ) : (
    <IconTile icon="business-outline" tone="neutral" size={THUMBNAIL_SIZE} />
  );
  return (
    <Card layout="flush">
      <View>
        <Touchable onPress={onPress}>
          {isCurrent && (
            <View style={bannerSource && styles.banner}>
              {bannerSource ? (
                <PhotoImage source={bannerSource} recyclingKey={coverPhoto.id} />
              ) : null}
              <Badge
                tone={bannerSource ? "overlay" : "success"}
                icon="location"
                label="You're here"
                style={styles.hereBadge}
              />
            </View>
          )}
          <View style={styles.row}>
            {!isTextOversized && !bannerSource && thumbnail}
            <ProjectSummary project={project} {...summaryProps} />
          </View>
        </Touchable>
        {/* A screen reader cannot reach a nested button, so this one lies over the badge. */}
        {project.pendingUploadCount > 0 && (
          <Touchable
            aria-label="Show uploads"
            onPress={onPressUploads}
            style={styles.uploadButton}
          />
        )}
      </View>
      {onTakePhotos && (
        <Button
          variant="secondary"
          icon="camera"
          label="Take photos"
          aria-label={`Take photos at ${project.name}`}
          onPress={onTakePhotos}
          style={styles.cameraButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { height: BANNER_HEIGHT, overflow: "hidden" },
  hereBadge: { alignSelf: "flex-start", marginTop: SPACING.md, marginLeft: SPACING.card },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.md,
  },
  uploadButton: { position: "absolute", right: 0, bottom: 0, width: 128, height: 48 },
  cameraButton: { marginHorizontal: SPACING.card, marginBottom: SPACING.card },
});
