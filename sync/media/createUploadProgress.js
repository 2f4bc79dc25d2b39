import { createSnapshotStore } from "../../utils/createSnapshotStore";

/**
 * Create the in-memory store of transfer progress, which changes too often for SQLite.
 * completedCount counts the files confirmed since the queue was last empty.
 */
export function createUploadProgress() {
  const { getSnapshot, subscribe, updateSnapshot } = createSnapshotStore({
    fractionsById: {},
    completedCount: 0,
  });

  return {
    getSnapshot,
    subscribe,

    setFraction(uploadId, exactFraction) {
      const { fractionsById } = getSnapshot();
      const fraction = Math.floor(exactFraction * 100) / 100;
      if (fraction === fractionsById[uploadId]) return;
      updateSnapshot({ fractionsById: { ...fractionsById, [uploadId]: fraction } });
    },

    finishTransfer(uploadId, isConfirmed) {
      const fractionsById = { ...getSnapshot().fractionsById };
      delete fractionsById[uploadId];
      const completedCount = getSnapshot().completedCount + Number(isConfirmed);
      updateSnapshot({ fractionsById, completedCount });
    },

    resetCompletedCount: () => updateSnapshot({ completedCount: 0 }),
  };
}
