import { createEmitter } from "./emitter";
import { createFakePermission } from "./permission";

const DEFAULT_FIX = { lat: 41.88425, lng: -87.63245, accuracyM: 4, isMocked: false };

/** The location service. Watchers receive nothing until the test emits it. */
export function createFakeLocationService() {
  const permission = createFakePermission();
  const fixes = createEmitter();
  const errors = createEmitter();
  const headings = createEmitter();
  const cameraHeadings = createEmitter();
  let isPrecise = true;

  return {
    ...permission,
    getPermission: async () => ({ ...(await permission.getPermission()), isPrecise }),
    requestPermission: async () => ({ ...(await permission.requestPermission()), isPrecise }),
    watchPosition(onFix, onError) {
      const subscriptions = [fixes.subscribe(onFix), errors.subscribe((error) => onError(error))];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    watchHeading: headings.subscribe,
    watchCameraHeading: cameraHeadings.subscribe,

    emitFix: (fix) => fixes.emit({ ...DEFAULT_FIX, timestamp: Date.now(), ...fix }),
    emitError: errors.emit,
    emitHeading: headings.emit,
    emitCameraHeading: cameraHeadings.emit,
    getWatcherCount: fixes.getListenerCount,
    setIsPrecise(value) {
      isPrecise = value;
    },
  };
}
