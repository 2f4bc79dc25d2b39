import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Gallery } from "react-native-zoom-toolkit";

import { createStyles, RADII, SPACING } from "../../styles/theme";
import { fitSize, getAspectRatio } from "../../utils/imageFrame";
import IconButton from "../ui/IconButton";
import AnnotatedPhoto from "./AnnotatedPhoto";
import MeasuredView from "./MeasuredView";

/** How many photos on each side of the current one are mounted. */
export const ADJACENT_PHOTO_COUNT = 1;

function OverlayButton({ isHidden, ...buttonProps }) {
  const styles = useStyles();
  if (isHidden) return <View />;
  return (
    <View>
      <View style={styles.buttonBackground} />
      <IconButton color="white" size={18} {...buttonProps} />
    </View>
  );
}

/**
 * Swipe and pinch through `photoIds`, with buttons as the alternative. Gallery reads `index` and
 * `onChangeIndex` only when it mounts, so change `sequenceKey` whenever `photoIds` changes.
 */
export default function PhotoGallery({
  photoIds,
  photosById,
  sequenceKey,
  index,
  getRegion,
  onChangeIndex,
  onTap,
  style,
}) {
  const styles = useStyles();
  const galleryRef = useRef(null);

  function showPhoto(nextIndex) {
    galleryRef.current?.setIndex(nextIndex);
    onChangeIndex(nextIndex);
  }

  function renderPhoto(photoId, size) {
    const photo = photosById.get(photoId);
    return (
      <View style={fitSize(getAspectRatio(photo), size)}>
        {photo && <AnnotatedPhoto isZoomable photo={photo} region={getRegion(photoId)} />}
      </View>
    );
  }

  return (
    <View style={style}>
      <MeasuredView testID="photo-gallery" style={styles.gallery}>
        {(size) => (
          <Gallery
            key={sequenceKey}
            ref={galleryRef}
            data={photoIds}
            keyExtractor={(photoId) => photoId}
            renderItem={(photoId) => renderPhoto(photoId, size)}
            initialIndex={index}
            windowSize={2 * ADJACENT_PHOTO_COUNT + 1}
            gap={SPACING.lg}
            tapOnEdgeToItem={false}
            onIndexChange={onChangeIndex}
            onTap={onTap}
          />
        )}
      </MeasuredView>
      <View style={[StyleSheet.absoluteFill, styles.paging]}>
        <OverlayButton
          icon="chevron-back"
          label="Previous photo"
          isHidden={index === 0}
          onPress={() => showPhoto(index - 1)}
        />
        <OverlayButton
          icon="chevron-forward"
          label="Next photo"
          isHidden={index === photoIds.length - 1}
          onPress={() => showPhoto(index + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  gallery: { flex: 1 },
  paging: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  buttonBackground: {
    position: "absolute",
    inset: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.backdrop,
  },
}));
