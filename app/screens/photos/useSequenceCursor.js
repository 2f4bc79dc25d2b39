import { useCallback, useState } from "react";

/**
 * Tracks the current index in `photoIds`. When the list changes, the cursor stays on its photo, or
 * moves to the next one if that photo has left, and `sequenceKey` changes.
 */
export function useSequenceCursor(photoIds, initialPhotoId) {
  const [cursor, setCursor] = useState(() => ({
    photoIds,
    index: Math.max(0, photoIds.indexOf(initialPhotoId)),
    sequenceKey: 0,
  }));
  const setIndex = useCallback((index) => setCursor((previous) => ({ ...previous, index })), []);

  if (cursor.photoIds !== photoIds) {
    const index = photoIds.indexOf(cursor.photoIds[cursor.index]);
    setCursor({
      photoIds,
      index: index >= 0 ? index : Math.max(0, Math.min(cursor.index, photoIds.length - 1)),
      sequenceKey: cursor.sequenceKey + 1,
    });
  }
  return { index: cursor.index, sequenceKey: cursor.sequenceKey, setIndex };
}
