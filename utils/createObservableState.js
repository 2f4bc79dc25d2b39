/** Create an observable, immutable state object in the shape that useSyncExternalStore reads. */
export function createObservableState(initialState) {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    /** Merge `changes` into the state. Listeners run only if a value differs. */
    updateState(changes) {
      if (Object.entries(changes).every(([key, value]) => state[key] === value)) return;
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
  };
}
