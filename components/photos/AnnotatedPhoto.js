import { StyleSheet } from "react-native";

import MarkupLayer from "./MarkupLayer";
import PhotoImage from "./PhotoImage";
import PhotoPlaceholder from "./PhotoPlaceholder";

/** The uncropped photo with its markup and an optional AI `region`, centred in its parent. */
export default function AnnotatedPhoto({
  photo,
  markup = photo.markup,
  region,
  isZoomable = false,
}) {
  if (!photo.previewSource) {
    return <PhotoPlaceholder isLarge icon="cloud-upload-outline" label="Still uploading" />;
  }

  return (
    <>
      {/* The thumbnail shows through until the preview has loaded. */}
      <PhotoImage
        source={photo.thumbnailSource}
        recyclingKey={photo.id}
        contentFit="contain"
        fallback={
          <PhotoPlaceholder isLarge icon="cloud-offline-outline" label="Not on this phone yet" />
        }
      />
      <PhotoImage
        source={photo.previewSource}
        recyclingKey={photo.id}
        contentFit="contain"
        style={isZoomable && styles.oversampled}
      />
      <MarkupLayer markup={markup} region={region} photo={photo} />
    </>
  );
}

const styles = StyleSheet.create({
  // expo-image downscales to the view's layout size. Tripling that size keeps a zoomed photo sharp,
  // whereas turning downscaling off would hold 200 MB for a 50-megapixel photo.
  oversampled: {
    top: "-100%",
    right: "-100%",
    bottom: "-100%",
    left: "-100%",
    transform: [{ scale: 1 / 3 }],
  },
});
