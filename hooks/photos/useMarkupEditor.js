import { useState } from "react";

import { logError } from "../../utils/errorLog";
import { usePhotoActions } from "./usePhotoActions";

/** Edit the markup of `photo` with undo and redo. Each change shows at once and is saved. */
export function useMarkupEditor(photo) {
  const { setMarkup } = usePhotoActions();
  const [{ versions, index }, setHistory] = useState({ versions: [photo.markup], index: 0 });
  const [saveState, setSaveState] = useState("saved");

  async function selectVersion(nextVersions, nextIndex) {
    setHistory({ versions: nextVersions, index: nextIndex });
    setSaveState("saving");
    try {
      await setMarkup(photo.id, nextVersions[nextIndex]);
      setSaveState("saved");
    } catch (error) {
      logError("save markup", error);
      setSaveState("failed");
    }
  }

  return {
    markup: versions[index],
    saveState,
    canUndo: index > 0,
    canRedo: index < versions.length - 1,
    changeMarkup: (markup) => selectVersion([...versions.slice(0, index + 1), markup], index + 1),
    undoChange: () => selectVersion(versions, index - 1),
    redoChange: () => selectVersion(versions, index + 1),
    retrySave: () => selectVersion(versions, index),
  };
}
