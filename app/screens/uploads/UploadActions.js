import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import StampedCopyCanvas from "../../../components/photos/StampedCopyCanvas";
import ConfirmSheet from "../../../components/ui/ConfirmSheet";
import MenuSheet from "../../../components/ui/MenuSheet";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { usePhotoActions } from "../../../hooks/photos/usePhotoActions";
import { usePhoto } from "../../../hooks/photos/usePhotos";
import { useServices } from "../../../hooks/useServices";
import { useSession } from "../../../hooks/useSession";
import { useStampedCopy } from "../../../hooks/photos/useStampedCopy";
import { getUploadTitle } from "../../../domain/uploads/uploadStatus";

/** The menu of the selected `upload`, if any. Render it beneath the screen, which hides its canvas. */
export default function UploadActions({ upload, onRetry, onClose }) {
  const navigation = useNavigation();
  const { sharing } = useServices();
  const { media } = useSession();
  const [removalId, setRemovalId] = useState(null);
  const { data: photo } = usePhoto(upload?.id);
  const { shareCopy, canvasProps } = useStampedCopy({
    name: upload?.projectName,
    timeZone: upload?.timeZone,
  });

  const { run: shareFile } = useAsyncAction(({ path, mimeType, projectName }) =>
    sharing.shareFile({ path, mimeType, title: projectName ?? "Parapet" }),
  );
  const { run: deletePhotos } = useAsyncAction(usePhotoActions().deletePhotos);
  const removal = useAsyncAction(async () => {
    await media.discardUpload(removalId);
    setRemovalId(null);
  });

  function getMenuItems() {
    const { id, projectId, state, mediaType, errorCode, isProjectRemoved } = upload;
    const isPhoto = mediaType === "photo";
    const hasFile = errorCode !== "file_missing";
    return [
      errorCode &&
        state !== "uploading" && {
          label: "Retry now",
          icon: "refresh",
          onPress: () => onRetry(id),
        },
      isPhoto &&
        !isProjectRemoved && {
          label: "View photo",
          icon: "image-outline",
          onPress: () => navigation.navigate("PhotoViewer", { projectId, photoId: id }),
        },
      hasFile && {
        label: "Share a copy",
        icon: "share-outline",
        onPress: () => (photo && upload.timeZone ? shareCopy(photo) : shareFile(upload)),
      },
      state === "failed" && {
        label: isPhoto ? "Delete photo" : "Remove from this phone",
        icon: "trash-outline",
        isDestructive: true,
        onPress: () => (isPhoto ? deletePhotos([id]) : setRemovalId(id)),
      },
    ];
  }

  return (
    <>
      {canvasProps && <StampedCopyCanvas {...canvasProps} />}
      {upload && (
        <MenuSheet title={getUploadTitle(upload)} items={getMenuItems()} onClose={onClose} />
      )}
      {removalId && (
        <ConfirmSheet
          title="Remove this file for good?"
          message="It never reached the server, so this is the only copy. Share it first if you still need it."
          confirmLabel="Remove"
          isDestructive
          isLoading={removal.isRunning}
          onConfirm={removal.run}
          onClose={() => setRemovalId(null)}
        />
      )}
    </>
  );
}
