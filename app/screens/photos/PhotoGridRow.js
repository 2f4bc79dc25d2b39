import { StyleSheet, View } from "react-native";

import FindingBadge from "../../../components/photos/FindingBadge";
import PhotoThumbnail from "../../../components/photos/PhotoThumbnail";
import { useUploadProgress } from "../../../hooks/uploads/useUploadProgress";
import { LAYOUT, SPACING } from "../../../styles/theme";
import { describePhoto } from "../../../domain/photos/formatPhoto";
import { hasRecordedFix } from "../../../domain/photos/photoPosition";

const LOCATION_BADGE_CLEARANCE = 30;

function GridTile({ photoId, photo, finding, timeZone, ...thumbnailProps }) {
  const uploadProgress = useUploadProgress(photoId);
  const hasFinding = Boolean(photo && finding);
  const labelProps = hasFinding && {
    "aria-label": `${describePhoto(photo, timeZone)}, finding ${finding.number}, ${finding.severity ?? "no"} severity`,
  };
  return (
    <>
      <PhotoThumbnail
        photo={photo}
        timeZone={timeZone}
        uploadProgress={uploadProgress}
        {...labelProps}
        {...thumbnailProps}
      />
      {hasFinding && (
        <FindingBadge
          {...finding}
          style={[styles.finding, !hasRecordedFix(photo) && styles.raised]}
        />
      )}
    </>
  );
}

/** Lays out `renderCell(index)` in `columnCount` equal columns. */
export function GridColumns({ columnCount, renderCell }) {
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} style={LAYOUT.fill}>
          {renderCell(index)}
        </View>
      ))}
    </View>
  );
}

export default function PhotoGridRow({
  photoIds,
  photosById,
  findingsByPhotoId,
  columnCount,
  timeZone,
  selectedIds,
  onPressPhoto,
  onLongPressPhoto,
}) {
  function renderCell(index) {
    const photoId = photoIds[index];
    const photo = photosById?.get(photoId);
    return (
      photoId && (
        <GridTile
          photoId={photoId}
          photo={photo}
          finding={findingsByPhotoId?.get(photoId)}
          timeZone={timeZone}
          isSelected={selectedIds?.has(photoId)}
          onPress={() => onPressPhoto(photo)}
          onLongPress={onLongPressPhoto && (() => onLongPressPhoto(photo))}
        />
      )
    );
  }

  return <GridColumns columnCount={columnCount} renderCell={renderCell} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.xs, paddingBottom: SPACING.xs },
  finding: { position: "absolute", bottom: SPACING.xs, left: SPACING.xs },
  raised: { bottom: LOCATION_BADGE_CLEARANCE },
});
