import { useEffect, useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { fitViewport, panViewport, zoomViewport } from "../../domain/roofPlan/roofPlanViewport";

// Below the enclosing scroll view's threshold, so that a drag on the plan activates first.
const PAN_THRESHOLD = 7;
const REDRAW_INTERVAL_MS = 120;
// Keeps the fitted pins above the zoom buttons.
const CONTROLS_CLEARANCE = 32;

function createViewportGesture(liveViewport, focalPoint, lastRedrawTime, onRedraw) {
  function redrawPlan() {
    "worklet";
    lastRedrawTime.set(Date.now());
    scheduleOnRN(onRedraw, liveViewport.get());
  }

  function moveViewport(nextViewport) {
    "worklet";
    liveViewport.set(nextViewport);
    if (Date.now() - lastRedrawTime.get() >= REDRAW_INTERVAL_MS) redrawPlan();
  }

  const pan = Gesture.Pan()
    .withTestId("plan-pan")
    .minDistance(PAN_THRESHOLD)
    .averageTouches(true)
    .onTouchesDown(({ numberOfTouches }, stateManager) => {
      // Activating cancels the drag of a pin on which one finger of a pinch has landed.
      if (numberOfTouches > 1) stateManager.activate();
    })
    .onChange(({ changeX, changeY }) =>
      moveViewport(panViewport(liveViewport.get(), changeX, changeY)),
    )
    .onEnd(redrawPlan);
  const pinch = Gesture.Pinch()
    .withTestId("plan-pinch")
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (second) focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onChange(({ scaleChange }) =>
      moveViewport(zoomViewport(liveViewport.get(), scaleChange, focalPoint.get())),
    )
    .onEnd(redrawPlan);
  return Gesture.Simultaneous(pan, pinch);
}

/**
 * Holds the plan's viewport, which fits `bounds` until the user moves it.
 *
 * `liveViewport` follows the fingers on the UI thread. `viewport` is its copy in React state, which
 * is updated every REDRAW_INTERVAL_MS during a gesture, because redrawing visits every photo.
 */
export function usePlanViewport(bounds, size) {
  const fittedViewport = useMemo(
    () => fitViewport(bounds, { ...size, height: size.height - CONTROLS_CLEARANCE }),
    [bounds, size],
  );
  const [movedViewport, setMovedViewport] = useState(null);
  const liveViewport = useSharedValue(fittedViewport);
  const focalPoint = useSharedValue({ x: 0, y: 0 });
  const lastRedrawTime = useSharedValue(0);
  const isFitted = movedViewport === null;

  useEffect(() => {
    if (isFitted) liveViewport.set(fittedViewport);
  }, [isFitted, fittedViewport, liveViewport]);

  const gesture = useMemo(
    () => createViewportGesture(liveViewport, focalPoint, lastRedrawTime, setMovedViewport),
    [liveViewport, focalPoint, lastRedrawTime],
  );

  return {
    size,
    viewport: movedViewport ?? fittedViewport,
    liveViewport,
    gesture,
    fitPlan: () => setMovedViewport(null),
    zoomPlan(factor, focalPoint) {
      const nextViewport = zoomViewport(liveViewport.get(), factor, focalPoint);
      liveViewport.set(nextViewport);
      setMovedViewport(nextViewport);
    },
  };
}
