import { useState } from "react";

import ActionBar from "../../../components/photos/ActionBar";
import ConfirmSheet from "../../../components/ui/ConfirmSheet";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { usePhotoActions } from "../../../hooks/photos/usePhotoActions";
import { useSession } from "../../../hooks/useSession";
import { formatCount } from "../../../domain/measurements/formatQuantity";
import { canWriteRecords } from "../../../domain/permissions";
import MovePhotosSheet from "../projects/MovePhotosSheet";
import SortPhotosSheet from "./SortPhotosSheet";

/**
 * The actions on selected photos. `reportId` limits sorting to that inspection. `sharing`, the result
 * of useSelectionSharing, adds Share.
 */
export default function SelectionActions({ project, reportId, photoIds, sharing, onDone }) {
  const { deletePhotos } = usePhotoActions();
  const [sortMode, setSortMode] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isMoving, setIsMoving] = useState(false);
  const canWrite = canWriteRecords(useSession().user);
  const deletion = useAsyncAction(async () => {
    setIsConfirming(false);
    await deletePhotos(photoIds);
    onDone();
  });
  const isDisabled = photoIds.length === 0 || deletion.isRunning || sharing?.isSharing;
  const actions = [
    canWrite && {
      label: "Make a finding",
      icon: "add-circle-outline",
      onPress: () => setSortMode("create"),
    },
    canWrite && {
      label: "Add to a finding",
      icon: "albums-outline",
      onPress: () => setSortMode("add"),
    },
    canWrite &&
      !reportId && { label: "Move", icon: "arrow-redo-outline", onPress: () => setIsMoving(true) },
    sharing && { label: sharing.label, icon: "share-outline", onPress: sharing.sharePhotos },
    canWrite && {
      label: "Delete",
      icon: "trash-outline",
      color: "error",
      onPress: photoIds.length > 1 ? () => setIsConfirming(true) : deletion.run,
    },
  ].filter(Boolean);

  return (
    <>
      <ActionBar actions={actions.map((action) => ({ ...action, isDisabled }))} />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete ${formatCount(photoIds.length, "photo")}?`}
          message="You can restore them for 30 days, under Recently deleted in the Photos tab."
          confirmLabel="Delete photos"
          isDestructive
          onConfirm={deletion.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {isMoving && (
        <MovePhotosSheet
          project={project}
          photoIds={photoIds}
          onMoved={onDone}
          onClose={() => setIsMoving(false)}
        />
      )}
      {sortMode && (
        <SortPhotosSheet
          initialMode={sortMode}
          project={project}
          reportId={reportId}
          photoIds={photoIds}
          onSorted={onDone}
          onClose={() => setSortMode(null)}
        />
      )}
    </>
  );
}
