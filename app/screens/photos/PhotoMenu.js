import { useState } from "react";

import MenuSheet from "../../../components/ui/MenuSheet";
import { PHOTO_READ_ONLY_MESSAGES } from "../../../constants/photos";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { usePhotoActions } from "../../../hooks/photos/usePhotoActions";
import { useSession } from "../../../hooks/useSession";
import { getPhotoReadOnlyReason } from "../../../domain/photos/photoPermissions";
import { getPhotoOwnerName } from "../../../domain/reports/formatReport";
import { getReadOnlyReason } from "../../../domain/reports/reportRecords";
import MovePhotosSheet from "../projects/MovePhotosSheet";
import SortPhotosSheet from "./SortPhotosSheet";

/** The viewer's menu. `report` and `findingId` (both optional) are where it was opened from. */
export default function PhotoMenu({ photo, project, report, findingId, isVisible, onClose }) {
  const { user } = useSession();
  const { deletePhotos, detachPhoto, rotatePhoto } = usePhotoActions();
  const { run: turnPhoto } = useAsyncAction((deltaDeg) => rotatePhoto(photo, deltaDeg));
  const { run: deletePhoto } = useAsyncAction(() => deletePhotos([photo.id]));
  const { run: removePhoto } = useAsyncAction(() => detachPhoto(report, findingId, photo.id));
  const [sortMode, setSortMode] = useState(null);
  const [isMoving, setIsMoving] = useState(false);
  const readOnlyReason = getPhotoReadOnlyReason(photo, user);
  const isDeleted = Boolean(photo.deletedAt);
  const draft = report && !getReadOnlyReason(report, user) ? report : null;

  const items = [
    !isDeleted && {
      label: "Make a finding",
      icon: "add-circle-outline",
      onPress: () => setSortMode("create"),
    },
    !isDeleted && {
      label: "Add to a finding",
      icon: "albums-outline",
      onPress: () => setSortMode("add"),
    },
    !readOnlyReason && {
      label: "Rotate left",
      icon: "return-up-back",
      onPress: () => turnPhoto(-90),
    },
    !readOnlyReason && {
      label: "Rotate right",
      icon: "return-up-forward",
      onPress: () => turnPhoto(90),
    },
    !readOnlyReason &&
      !report && {
        label: "Move to another project",
        icon: "arrow-redo-outline",
        onPress: () => setIsMoving(true),
      },
    draft && {
      label: `Remove from this ${getPhotoOwnerName(draft, findingId)}`,
      icon: "remove-circle-outline",
      description: isDeleted ? undefined : "The photo stays in the project",
      onPress: removePhoto,
    },
    {
      label: "Delete photo",
      icon: "trash-outline",
      description: isDeleted ? "It's already deleted." : PHOTO_READ_ONLY_MESSAGES[readOnlyReason],
      isDestructive: true,
      isDisabled: isDeleted || Boolean(readOnlyReason),
      onPress: deletePhoto,
    },
  ];

  return (
    <>
      {isVisible && <MenuSheet title="Photo" items={items} onClose={onClose} />}
      {isMoving && (
        <MovePhotosSheet
          project={project}
          photoIds={[photo.id]}
          onClose={() => setIsMoving(false)}
        />
      )}
      {sortMode && (
        <SortPhotosSheet
          initialMode={sortMode}
          project={project}
          reportId={draft?.reportType === "inspection" ? draft.id : undefined}
          photoIds={[photo.id]}
          onClose={() => setSortMode(null)}
        />
      )}
    </>
  );
}
