import { useState } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { translatePoint } from "../../../domain/roofPlan/polygons";
import { toScreenPoint } from "../../../domain/roofPlan/roofPlanViewport";
import Touchable from "../../ui/Touchable";
import { PIN_DRAG_THRESHOLD, PIN_FRAME } from "../PlanPin";

/**
 * A button at the plan `point` of PlanCanvas's `view`. With `onDrop`, it can be dragged: `onDrag`
 * gets each plan point on the way and then null, and `onDrop` the last one.
 */
export default function PlanHandle({ view, point, label, onPress, onDrag, onDrop, children }) {
  const { viewport, liveViewport, size } = view;
  const [drag, setDrag] = useState(null);
  const shownPoint = drag?.point ?? point;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenPoint(shownPoint, liveViewport.get(), size);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  const start = drag?.start ?? point;
  const getDraggedPoint = ({ translationX: x, translationY: y }) =>
    translatePoint(start, { x, y }, 1 / viewport.scale);

  const gesture = Gesture.Pan()
    .withTestId(`drag ${label}`)
    .enabled(Boolean(onDrop))
    .runOnJS(true)
    .minDistance(PIN_DRAG_THRESHOLD)
    .onUpdate((event) => {
      setDrag({ start, point: getDraggedPoint(event) });
      onDrag?.(getDraggedPoint(event));
    })
    .onEnd((event, isSuccess) => {
      setDrag(null);
      onDrag?.(null);
      if (isSuccess) onDrop(getDraggedPoint(event));
    });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[PIN_FRAME, positionStyle]}>
        <Touchable aria-label={label} onPress={onPress} style={styles.content}>
          {children}
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: "center", justifyContent: "center" },
});
