import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedProps, useSharedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";

import {
  buildShapePath,
  extendStroke,
  getMarkupMetrics,
  normalizePoint,
} from "../../domain/photos/markup";
import AnnotatedPhoto from "./AnnotatedPhoto";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const STROKE_THRESHOLD = 8;
const STROKE_TOOLS = ["arrow", "circle", "freehand"];
const EMPTY_PATH = "M0 0";
const IMAGE_CENTER = [0.5, 0.5];
const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

/**
 * `photo` at `size` with `markup`. A drag draws a `tool` stroke on the UI thread and ends with
 * `onStroke(points)`. A tap calls `onTap(point)`; a screen reader's activation taps the centre.
 */
export default function MarkupCanvas({ photo, markup, size, tool, color, onStroke, onTap }) {
  const points = useSharedValue([]);
  const isDrawing = useSharedValue(false);
  const [strokeCount, setStrokeCount] = useState(0);

  // A finished stroke stays visible until the render that adds it to `markup`.
  useEffect(() => {
    if (!isDrawing.get()) points.set([]);
  }, [strokeCount, isDrawing, points]);

  function finishStroke(strokePoints) {
    onStroke(strokePoints);
    setStrokeCount((count) => count + 1);
  }

  const strokeProps = useAnimatedProps(() => ({
    d:
      points.get().length > 1
        ? buildShapePath({ type: tool, points: points.get() }, size)
        : EMPTY_PATH,
  }));

  const stroke = Gesture.Pan()
    .withTestId("markup-stroke")
    .enabled(STROKE_TOOLS.includes(tool))
    .minDistance(STROKE_THRESHOLD)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      isDrawing.set(true);
      points.set([normalizePoint(x, y, size)]);
    })
    .onUpdate(({ x, y }) =>
      points.set(extendStroke(tool, points.get(), normalizePoint(x, y, size))),
    )
    .onFinalize((_, isSuccessful) => {
      isDrawing.set(false);
      if (isSuccessful) scheduleOnRN(finishStroke, points.get());
      else points.set([]);
    });

  const tap = Gesture.Tap()
    .withTestId("markup-tap")
    .runOnJS(true)
    .onStart(({ x, y }) => onTap(normalizePoint(x, y, size)));

  return (
    <GestureDetector gesture={Gesture.Race(stroke, tap)}>
      <View
        accessible
        role="img"
        aria-label="Photo to mark up"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onTap(IMAGE_CENTER)}
        style={size}
      >
        <AnnotatedPhoto photo={photo} markup={markup} />
        <Svg {...size} style={styles.stroke}>
          <AnimatedPath
            animatedProps={strokeProps}
            fill="none"
            stroke={color}
            strokeWidth={getMarkupMetrics(size).strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stroke: { position: "absolute", pointerEvents: "none" },
});
