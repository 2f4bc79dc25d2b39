/** Create the in-memory store of transfer progress, which changes too often for SQLite. */
export function createUploadProgress() {
  const listeners = new Set();
  // completedCount counts the files confirmed since the queue was last empty.
  let snapshot = { fractionsById: {}, completedCount: 0 };

  function updateSnapshot(changes) {
    snapshot = { ...snapshot, ...changes };
    listeners.forEach((listener) => listener());
  }

  return {
    getSnapshot: () => snapshot,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setFraction(uploadId, exactFraction) {
      const fraction = Math.floor(exactFraction * 100) / 100;
      if (fraction === snapshot.fractionsById[uploadId]) return;
      updateSnapshot({ fractionsById: { ...snapshot.fractionsById, [uploadId]: fraction } });
    },

    finishTransfer(uploadId, isConfirmed) {
      const fractionsById = { ...snapshot.fractionsById };
      delete fractionsById[uploadId];
      updateSnapshot({
        fractionsById,
        completedCount: snapshot.completedCount + Number(isConfirmed),
      });
    },

    resetCompletedCount() {
      if (snapshot.completedCount > 0) updateSnapshot({ completedCount: 0 });
    },
  };
}
