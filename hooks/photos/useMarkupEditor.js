import { useRef, useState } from "react";

import { updateMarkup } from "../../database/queries/photos/photoEdits";
import { mergeSets } from "../../domain/conflicts/mergeSets";
import { logError } from "../../utils/errorLog";
import { useSession } from "../useSession";

/**
 * Edit the markup of `photo` with undo and redo. Each change shows at once and is saved. A change is
 * the difference between its {before, after}, so it leaves the marks that sync brings meanwhile.
 */
export function useMarkupEditor(photo) {
  const { database, user } = useSession();
  const [markup, setMarkup] = useState(photo.markup);
  const [storedMarkup, setStoredMarkup] = useState(photo.markup);
  const [{ changes, appliedCount }, setHistory] = useState({ changes: [], appliedCount: 0 });
  const [saveState, setSaveState] = useState("saved");
  const unsavedChangesRef = useRef([]);

  if (photo.markup !== storedMarkup) {
    setStoredMarkup(photo.markup);
    setMarkup(mergeSets(storedMarkup, markup, photo.markup));
  }

  async function saveChanges() {
    const savedChanges = unsavedChangesRef.current;
    setSaveState("saving");
    try {
      await updateMarkup(database, user, photo.id, savedChanges);
      unsavedChangesRef.current = unsavedChangesRef.current.filter(
        (change) => !savedChanges.includes(change),
      );
      setSaveState("saved");
    } catch (error) {
      logError("save markup", error);
      setSaveState("failed");
    }
  }

  function applyChange({ before, after }, history) {
    setHistory(history);
    setMarkup(mergeSets(before, after, markup));
    unsavedChangesRef.current = [...unsavedChangesRef.current, { before, after }];
    return saveChanges();
  }

  return {
    markup,
    saveState,
    canUndo: appliedCount > 0,
    canRedo: appliedCount < changes.length,
    changeMarkup(newMarkup) {
      const change = { before: markup, after: newMarkup };
      return applyChange(change, {
        changes: [...changes.slice(0, appliedCount), change],
        appliedCount: appliedCount + 1,
      });
    },
    undoChange() {
      const { before, after } = changes[appliedCount - 1];
      return applyChange(
        { before: after, after: before },
        { changes, appliedCount: appliedCount - 1 },
      );
    },
    redoChange: () =>
      applyChange(changes[appliedCount], { changes, appliedCount: appliedCount + 1 }),
    retrySave: saveChanges,
  };
}
