import { StyleSheet, View } from "react-native";

import { UPLOAD_STATES } from "../../constants/photos";
import { createStyles, RADII, SPACING } from "../../styles/theme";
import { getAbsentFileNotice } from "../../domain/photos/absentFileNotice";
import { describePhoto } from "../../domain/photos/formatPhoto";
import { hasRecordedFix } from "../../domain/photos/photoPosition";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import PhotoBadge from "./PhotoBadge";
import PhotoImage from "./PhotoImage";
import PhotoPlaceholder from "./PhotoPlaceholder";

const MIN_LABELLED_SIZE = 84;
const BADGE_LABELS = {
  queued: "Queued",
  uploading: "Sending",
  failed: "Retry",
  remote_pending: "Uploading",
};

function UploadBadge({ uploadState, uploadProgress, hasLabel }) {
  const styles = useStyles();
  if (!(uploadState in BADGE_LABELS)) return null;

  // At 100% the server has yet to confirm the file.
  const hasProgress = uploadState === "uploading" && uploadProgress != null && uploadProgress < 1;
  const label = hasProgress ? `${Math.round(uploadProgress * 100)}%` : BADGE_LABELS[uploadState];
  return (
    <PhotoBadge
      icon={uploadState === "failed" ? "refresh" : UPLOAD_STATES[uploadState].icon}
      label={hasLabel && label}
      isAlert={uploadState === "failed"}
      style={styles.uploadBadge}
    />
  );
}

function ThumbnailImage({ photo, hasLabel }) {
  if (!photo.thumbnailSource) {
    const { icon, label } = getAbsentFileNotice(photo);
    return <PhotoPlaceholder icon={icon} label={hasLabel && label} />;
  }
  return (
    <PhotoImage
      source={photo.thumbnailSource}
      recyclingKey={photo.id}
      fallback={<PhotoPlaceholder icon="cloud-offline-outline" />}
    />
  );
}

function SelectionMark({ isSelected }) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.selection, isSelected && styles.selectedFrame]}>
      <View style={[styles.checkCircle, isSelected && styles.checkedCircle]}>
        {isSelected && <Icon name="checkmark" size={16} color="white" />}
      </View>
    </View>
  );
}

/**
 * A square thumbnail with the photo's upload state; an empty tile while `photo` is undefined.
 * Without `size` it is as wide as its parent. It is a checkbox when `isSelected` is given.
 */
export default function PhotoThumbnail({
  photo,
  size,
  hasLabels = !size || size >= MIN_LABELLED_SIZE,
  timeZone,
  uploadProgress,
  isSelected,
  onPress,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const tileStyle = [styles.tile, size ? { width: size, height: size } : styles.fluid, style];
  if (!photo) return <View style={tileStyle} />;

  const isSelectable = isSelected !== undefined;
  const content = (
    <>
      <ThumbnailImage photo={photo} hasLabel={hasLabels} />
      {photo.thumbnailSource && (
        <UploadBadge
          uploadState={photo.deletedAt ? null : photo.uploadState}
          uploadProgress={uploadProgress}
          hasLabel={hasLabels && !isSelectable}
        />
      )}
      {hasLabels && photo.thumbnailSource && !hasRecordedFix(photo) && (
        <PhotoBadge label="No location" style={styles.locationBadge} />
      )}
      {photo.deletedAt && (
        <PhotoBadge
          isAlert
          icon={!hasLabels && "trash"}
          label={hasLabels && "Deleted"}
          style={styles.uploadBadge}
        />
      )}
      {isSelectable && <SelectionMark isSelected={isSelected} />}
    </>
  );

  if (!onPress) return <View style={tileStyle}>{content}</View>;
  return (
    <Touchable
      role={isSelectable ? "checkbox" : "button"}
      aria-checked={isSelected}
      aria-label={describePhoto(photo, timeZone)}
      onPress={onPress}
      style={tileStyle}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { borderRadius: RADII.photo, overflow: "hidden", backgroundColor: colors.muted },
  fluid: { width: "100%", aspectRatio: 1 },
  uploadBadge: { position: "absolute", top: SPACING.xs, right: SPACING.xs },
  locationBadge: { position: "absolute", bottom: SPACING.xs, left: SPACING.xs },
  selection: {
    padding: 3,
    borderRadius: RADII.photo,
    borderWidth: 3,
    borderColor: "transparent",
  },
  selectedFrame: { borderColor: colors.primary },
  checkCircle: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.backdrop,
  },
  checkedCircle: { backgroundColor: colors.primary },
}));
