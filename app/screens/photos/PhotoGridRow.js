import { StyleSheet, View } from "react-native";

import PhotoThumbnail from "../../../components/photos/PhotoThumbnail";
import { useUploadProgress } from "../../../hooks/uploads/useUploadProgress";
import { LAYOUT, SPACING } from "../../../styles/theme";

function GridTile({ photoId, ...thumbnailProps }) {
  return <PhotoThumbnail uploadProgress={useUploadProgress(photoId)} {...thumbnailProps} />;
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
});
