import { createObservableState } from "../../utils/createObservableState";

/**
 * Create the in-memory store of transfer progress, which changes too often for SQLite.
 * completedCount counts the files confirmed since the queue was last empty.
 */
export function createUploadProgress() {
  const { getState, subscribe, updateState } = createObservableState({
    fractionsById: {},
    completedCount: 0,
  });

  return {
    getState,
    subscribe,

    setFraction(uploadId, exactFraction) {
      const { fractionsById } = getState();
      const fraction = Math.floor(exactFraction * 100) / 100;
      if (fraction === fractionsById[uploadId]) return;
      updateState({ fractionsById: { ...fractionsById, [uploadId]: fraction } });
    },

    finishTransfer(uploadId, isConfirmed) {
      const fractionsById = { ...getState().fractionsById };
      delete fractionsById[uploadId];
      const completedCount = getState().completedCount + Number(isConfirmed);
      updateState({ fractionsById, completedCount });
    },

    resetCompletedCount: () => updateState({ completedCount: 0 }),
  };
}
