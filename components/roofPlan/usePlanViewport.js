import { useEffect, useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { fitViewport, panViewport, zoomViewport } from "../../utils/roofPlanViewport";

const REDRAW_INTERVAL_MS = 120;
// Keeps the fitted pins above the zoom buttons.
const CONTROLS_CLEARANCE = 32;

function createViewportGesture(liveViewport, lastRedrawTime, onRedraw) {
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
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      moveViewport(panViewport(liveViewport.get(), changeX, changeY)),
    )
    .onEnd(redrawPlan);
  const pinch = Gesture.Pinch()
    .withTestId("plan-pinch")
    .onChange(({ scaleChange, focalX, focalY }) =>
      moveViewport(zoomViewport(liveViewport.get(), scaleChange, { x: focalX, y: focalY })),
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
  const lastRedrawTime = useSharedValue(0);
  const isFitted = movedViewport === null;

  useEffect(() => {
    if (isFitted) liveViewport.set(fittedViewport);
  }, [isFitted, fittedViewport, liveViewport]);

  const gesture = useMemo(
    () => createViewportGesture(liveViewport, lastRedrawTime, setMovedViewport),
    [liveViewport, lastRedrawTime],
  );

  return {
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
