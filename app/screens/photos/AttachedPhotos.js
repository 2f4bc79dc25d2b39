import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import PhotoImportSheet from "../../../components/capture/PhotoImportSheet";
import PhotoStrip from "../../../components/photos/PhotoStrip";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import MenuSheet from "../../../components/ui/MenuSheet";
import { LIMITS } from "../../../constants/catalog";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { usePhotoActions } from "../../../hooks/photos/usePhotoActions";
import { usePhotoImport } from "../../../hooks/capture/usePhotoImport";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { SPACING } from "../../../styles/theme";
import { formatCount } from "../../../domain/measurements/formatQuantity";
import { getPhotoOwnerName } from "../../../domain/reports/formatReport";
import { getPhotoOwner, getReportPhotoIds } from "../../../domain/reports/reportPhotos";
import InterruptedImportBanner from "../capture/InterruptedImportBanner";

/**
 * The photos of `report`, or of its line `findingId`, with the ways to add and remove them. The
 * camera overlays the optional `beforePhotoId`.
 */
export default function AttachedPhotos({ report, findingId, beforePhotoId, isReadOnly = false }) {
  const navigation = useNavigation();
  const { detachPhoto } = usePhotoActions();
  const { run: removePhoto } = useAsyncAction((photoId) => detachPhoto(report, findingId, photoId));
  const { importPhotos, importState, dismissImport, stopImport } = usePhotoImport();
  const [menu, setMenu] = useState(null);

  const photoIds = getPhotoOwner(report, findingId)?.photoIds ?? [];
  const { data: photosById } = usePhotos(photoIds);
  const photos = photoIds.map((photoId) => photosById?.get(photoId)).filter(Boolean);
  const target = { projectId: report.projectId, reportId: report.id, findingId };
  const isFull = getReportPhotoIds(report).length >= LIMITS.maxReportPhotoCount;
  const canSort = report.reportType === "inspection" && !findingId && photoIds.length > 0;

  function openAddMenu() {
    setMenu({
      title: "Add photos",
      items: [
        {
          label: "Take photos",
          icon: "camera-outline",
          isDisabled: isFull,
          onPress: () => navigation.push("Capture", { ...target, beforePhotoId }),
        },
        {
          label: "Choose from library",
          icon: "images-outline",
          isDisabled: isFull,
          onPress: () => importPhotos(target),
        },
        {
          label: "Choose from this project",
          icon: "albums-outline",
          onPress: () => navigation.push("PhotoPicker", target),
        },
      ],
    });
  }

  function openPhotoMenu(photo) {
    const label = `Remove from this ${getPhotoOwnerName(report, findingId)}`;
    setMenu({
      title: "Photo",
      items: [{ label, icon: "remove-circle-outline", onPress: () => removePhoto(photo.id) }],
    });
  }

  if (isReadOnly && photoIds.length === 0) {
    return <AppText color="textSecondary">No photos</AppText>;
  }
  return (
    <View style={styles.container}>
      {!isReadOnly && <InterruptedImportBanner projectId={report.projectId} />}
      <PhotoStrip
        photos={photos}
        onAdd={isReadOnly ? undefined : openAddMenu}
        onPressPhoto={(photo) => navigation.push("PhotoViewer", { ...target, photoId: photo.id })}
        onLongPressPhoto={isReadOnly ? undefined : openPhotoMenu}
      />
      {isFull && !isReadOnly && (
        <AppText variant="small" color="warning">
          {`This report is full: it holds up to ${formatCount(LIMITS.maxReportPhotoCount, "photo")}.`}
        </AppText>
      )}
      {canSort && !isReadOnly && (
        <Button
          variant="secondary"
          icon="albums-outline"
          label="Sort into findings"
          onPress={() => navigation.push("SortPhotos", target)}
        />
      )}
      {menu && <MenuSheet {...menu} onClose={() => setMenu(null)} />}
      <PhotoImportSheet importState={importState} onDismiss={dismissImport} onStop={stopImport} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
