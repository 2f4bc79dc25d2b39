import { useEffect } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { LAYOUT } from "../../styles/theme";
import { getFindingTitle } from "../../domain/inspections/findings";
import { toPlanPoint, toScreenPoint } from "../../domain/roofPlan/roofPlanViewport";
import Touchable from "../ui/Touchable";
import PlanPin, { PIN_DRAG_THRESHOLD, PIN_FRAME } from "./PlanPin";

const NO_OFFSET = { x: 0, y: 0 };

/** A pin that follows `liveViewport`. If `isDraggable`, a drag ends with `onDrop(planPoint)`. */
export default function InteractivePin({
  pin,
  point,
  offset = NO_OFFSET,
  liveViewport,
  size,
  isSelected,
  isDraggable,
  onPress,
  onDrop,
}) {
  const dragPoint = useSharedValue(null);

  // The pin stays where it was dropped until `point` reflects the drop.
  useEffect(() => {
    dragPoint.set(null);
  }, [dragPoint, point.x, point.y]);

  function getScreenPosition(draggedPoint, viewport) {
    "worklet";
    if (draggedPoint) return toScreenPoint(draggedPoint, viewport, size);
    const { x, y } = toScreenPoint(point, viewport, size);
    return { x: x + offset.x, y: y + offset.y };
  }

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getScreenPosition(dragPoint.get(), liveViewport.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  const drag = Gesture.Pan()
    .withTestId(isSelected ? "selected-pin-drag" : "pin-drag")
    .enabled(isDraggable)
    .minDistance(PIN_DRAG_THRESHOLD)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = getScreenPosition(dragPoint.get(), liveViewport.get());
      const target = {
        x: Math.min(Math.max(x + changeX, 0), size.width),
        y: Math.min(Math.max(y + changeY, 0), size.height),
      };
      dragPoint.set(toPlanPoint(target, liveViewport.get()));
    })
    .onEnd((_event, isSuccess) => {
      // A pinch that begins on the pin cancels its drag.
      if (!isSuccess) dragPoint.set(null);
      else if (dragPoint.get()) scheduleOnRN(onDrop, dragPoint.get());
    });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[PIN_FRAME, { zIndex: isSelected ? 1 : 0 }, positionStyle]}>
        <Touchable
          aria-label={
            pin ? `Finding ${pin.number}, ${getFindingTitle(pin.finding)}` : "Selected photo"
          }
          onPress={onPress}
          style={LAYOUT.fill}
        >
          <PlanPin pin={pin} isSelected={isSelected} isOutlier={point.isOutlier} />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}
