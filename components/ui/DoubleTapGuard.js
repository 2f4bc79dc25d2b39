import { useLayoutEffect, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";

import { createObservableState } from "../../utils/createObservableState";

export const GUARD_DURATION_MS = 400;
// A transition this soon after a touch is its result. Loading a screen can take most of that time.
export const MAX_TRANSITION_DELAY_MS = 2000;

// One state for the app, because the two taps land on different screens or sheets.
const guard = createObservableState({ isActive: false });
let lastTouchTime = -Infinity;
let timeoutId;

export function recordTouch() {
  lastTouchTime = performance.now();
}

function activateGuard() {
  if (performance.now() - lastTouchTime > MAX_TRANSITION_DELAY_MS) return;
  guard.updateState({ isActive: true });
  clearTimeout(timeoutId);
  timeoutId = setTimeout(() => guard.updateState({ isActive: false }), GUARD_DURATION_MS);
}

/**
 * Covers its parent briefly after a touch has shown or hidden any guarded view, so that the second
 * tap of a double tap cannot press the control that took the first one's position. `isVisible`
 * says whether the parent is on screen. Render it as the parent's last child.
 */
export default function DoubleTapGuard({ isVisible = true }) {
  const { isActive } = useSyncExternalStore(guard.subscribe, guard.getState);

  useLayoutEffect(() => {
    if (!isVisible) return;
    activateGuard();
    return activateGuard;
  }, [isVisible]);

  return (
    isActive && (
      <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
    )
  );
}
