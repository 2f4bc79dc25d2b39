import { StyleSheet, View } from "react-native";

import { createStyles, LAYOUT, RADII } from "../../styles/theme";
import PhotoThumbnail from "../photos/PhotoThumbnail";
import AppText from "../ui/AppText";

export const PREVIEW_PHOTO_COUNT = 4;

/** The first thumbnails of `photoIds`. The last one counts the photos that are not shown. */
export default function PhotoPreviewRow({ photoIds, photosById }) {
  const styles = useStyles();
  if (photoIds.length === 0) return null;

  const lastIndex = PREVIEW_PHOTO_COUNT - 1;
  return (
    <View style={styles.row}>
      {Array.from({ length: PREVIEW_PHOTO_COUNT }, (_, index) => (
        <View key={index} style={LAYOUT.fill}>
          {photoIds[index] && (
            <PhotoThumbnail photo={photosById?.get(photoIds[index])} hasLabels={false} />
          )}
          {index === lastIndex && photoIds.length > PREVIEW_PHOTO_COUNT && (
            <View style={[StyleSheet.absoluteFill, styles.overflow]}>
              <AppText
                variant="heading"
                color="white"
                maxFontSizeMultiplier={1.3}
              >{`+${photoIds.length - lastIndex}`}</AppText>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: "row", gap: 6, maxWidth: 420 },
  overflow: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.photo,
    backgroundColor: colors.photoOverlay,
  },
}));
