import { useState } from "react";

import ActionBar from "../../../components/photos/ActionBar";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { usePhotoActions } from "../../../hooks/photos/usePhotoActions";
import SortPhotosSheet from "./SortPhotosSheet";

/** The actions on selected photos. `reportId` limits sorting to that inspection. */
export default function SelectionActions({ project, reportId, photoIds, bottomInset, onDone }) {
  const { deletePhotos } = usePhotoActions();
  const [sortMode, setSortMode] = useState(null);
  const deletion = useAsyncAction(async () => {
    await deletePhotos(photoIds);
    onDone();
  });
  const isDisabled = photoIds.length === 0 || deletion.isRunning;
  const actions = [
    { label: "Make a finding", icon: "add-circle-outline", onPress: () => setSortMode("create") },
    { label: "Add to a finding", icon: "albums-outline", onPress: () => setSortMode("add") },
    { label: "Delete", icon: "trash-outline", color: "error", onPress: deletion.run },
  ];

  return (
    <>
      <ActionBar
        actions={actions.map((action) => ({ ...action, isDisabled }))}
        bottomInset={bottomInset}
      />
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
