import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import ConfirmSheet from "../../../components/ui/ConfirmSheet";
import MenuSheet from "../../../components/ui/MenuSheet";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { usePhotoActions } from "../../../hooks/usePhotoActions";
import { useServices } from "../../../hooks/useServices";
import { useSession } from "../../../hooks/useSession";
import { getUploadTitle } from "../../../utils/uploadStatus";

/** The menu of the selected `upload`, if there is one, and the sheets that it leads to. */
export default function UploadActions({ upload, onRetry, onClose }) {
  const navigation = useNavigation();
  const { sharing } = useServices();
  const { media } = useSession();
  const [removalId, setRemovalId] = useState(null);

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
      hasFile && { label: "Share a copy", icon: "share-outline", onPress: () => shareFile(upload) },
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
