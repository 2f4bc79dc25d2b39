import { useEffect, useRef, useState } from "react";

// Long enough for a second tap, or for the finger to come back for another swipe.
export const RELEASE_DELAY_MS = 1000;

/**
 * Get [shownValue, viewProps, listProps]. shownValue follows value, except while the view is
 * touched or its list scrolls, and shortly after.
 */
export function useTouchFreeze(value, isEnabled) {
  const [frozenValue, setFrozenValue] = useState(null);
  const timerRef = useRef(null);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function freezeValue() {
    clearTimeout(timerRef.current);
    if (isEnabled) setFrozenValue((current) => current ?? value);
  }

  function scheduleRelease() {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => setFrozenValue(null), RELEASE_DELAY_MS);
  }

  return [
    frozenValue ?? value,
    { onTouchStart: freezeValue, onTouchEnd: scheduleRelease, onTouchCancel: scheduleRelease },
    // A scroll view that takes over a touch cancels it.
    {
      onScrollBeginDrag: freezeValue,
      onScrollEndDrag: scheduleRelease,
      onMomentumScrollBegin: freezeValue,
      onMomentumScrollEnd: scheduleRelease,
    },
  ];
}
