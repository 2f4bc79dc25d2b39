import { StyleSheet, View } from "react-native";

import { UPLOAD_STATES } from "../../constants/photos";
import { createStyles, RADII, SPACING } from "../../styles/theme";
import { describePhoto } from "../../domain/photos/formatPhoto";
import PhotoImage from "../photos/PhotoImage";
import PhotoThumbnail from "../photos/PhotoThumbnail";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

const OVERLAYS_BY_AVAILABILITY = {
  uploading: { icon: "cloud-upload-outline", label: "Still uploading" },
  upload_failed: { icon: "alert-circle-outline", label: "Upload failed" },
  missing: UPLOAD_STATES.missing,
  checking: { icon: "sparkles", label: "Checking" },
  checked: { icon: "checkmark-done", label: "Checked" },
};

/** A checkbox for a photo whose `availability` is "available", else the reason why it is not. */
export default function AnalysisPhotoTile({ photo, availability, timeZone, isSelected, onPress }) {
  const styles = useStyles();
  const overlay = OVERLAYS_BY_AVAILABILITY[availability];
  if (!overlay) {
    return (
      <PhotoThumbnail
        photo={photo}
        timeZone={timeZone}
        hasLabels={false}
        isSelected={isSelected}
        onPress={onPress}
      />
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`${overlay.label}. ${describePhoto(photo, timeZone)}`}
      style={styles.tile}
    >
      {photo.thumbnailSource && (
        <PhotoImage source={photo.thumbnailSource} recyclingKey={photo.id} />
      )}
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Icon name={overlay.icon} color="white" />
        <AppText
          variant="caption"
          weight="semibold"
          color="white"
          isCentered
          maxFontSizeMultiplier={1.3}
        >
          {overlay.label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { width: "100%", aspectRatio: 1, borderRadius: RADII.photo, overflow: "hidden" },
  overlay: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    backgroundColor: colors.photoOverlay,
  },
}));
