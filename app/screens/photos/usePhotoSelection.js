import { useCallback, useMemo, useState } from "react";

/** Holds the selected photo IDs in the order in which they were selected. */
export function usePhotoSelection() {
  const [selectedIds, setSelectedIds] = useState(() => new Set());

  /** Deselects `photoIds` if all of them are selected, and otherwise selects them. */
  const togglePhotos = useCallback((photoIds) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set([...previousIds, ...photoIds]);
      if (nextIds.size === previousIds.size) photoIds.forEach((id) => nextIds.delete(id));
      return nextIds;
    });
  }, []);

  const clearSelection = useCallback(() => setSelectedIds(new Set()), []);

  return useMemo(
    () => ({ selectedIds, togglePhotos, clearSelection }),
    [selectedIds, togglePhotos, clearSelection],
  );
}
