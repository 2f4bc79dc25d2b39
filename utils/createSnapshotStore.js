/** Create an observable, immutable state object in the shape that useSyncExternalStore reads. */
export function createSnapshotStore(initialSnapshot) {
  const listeners = new Set();
  let snapshot = initialSnapshot;

  return {
    getSnapshot: () => snapshot,

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    /** Merge `changes` into the snapshot. Listeners run only if a value differs. */
    updateSnapshot(changes) {
      if (Object.entries(changes).every(([key, value]) => snapshot[key] === value)) return;
      snapshot = { ...snapshot, ...changes };
      listeners.forEach((listener) => listener());
    },
  };
}
