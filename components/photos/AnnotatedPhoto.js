import { StyleSheet } from "react-native";

import { getAbsentFileNotice } from "../../domain/photos/absentFileNotice";
import MarkupLayer from "./MarkupLayer";
import PhotoBadge from "./PhotoBadge";
import PhotoImage from "./PhotoImage";
import PhotoPlaceholder from "./PhotoPlaceholder";

/** A photo whose file has not arrived or is missing. Markup is left off: it needs the image. */
function PendingPhoto({ photo }) {
  const notice = getAbsentFileNotice(photo);
  const placeholder = <PhotoPlaceholder isLarge {...notice} />;
  if (!photo.thumbnailSource) return placeholder;

  return (
    <>
      <PhotoImage
        source={photo.thumbnailSource}
        recyclingKey={photo.id}
        contentFit="contain"
        fallback={placeholder}
      />
      <PhotoBadge {...notice} style={styles.pendingBadge} />
    </>
  );
}

/** The uncropped photo with its markup and an optional AI `region`, centred in its parent. */
export default function AnnotatedPhoto({
  photo,
  markup = photo.markup,
  region,
  isZoomable = false,
}) {
  if (!photo.previewSource) return <PendingPhoto photo={photo} />;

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
  pendingBadge: { position: "absolute", top: "20%", alignSelf: "center" },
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
