import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { SEVERITY_TONES } from "../../constants/severity";
import { createStyles, LAYOUT, RADII, SIZES, SPACING } from "../../styles/theme";
import {
  calculatePinOffsets,
  findNearestPoint,
  toPlanPoint,
  toScreenPoint,
} from "../../domain/roofPlan/roofPlanViewport";
import IconButton from "../ui/IconButton";
import InteractivePin from "./InteractivePin";
import PlanDrawing from "./PlanDrawing";
import PlanLegend from "./PlanLegend";
import { usePlanViewport } from "./usePlanViewport";

const DRAWING_MARGIN = 120;
const ZOOM_STEP = 2;
const ADJUSTMENT_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/**
 * Shows `children`, drawn for `viewport`, at `liveViewport`. The inner transform cancels `viewport`
 * in the same commit that redraws the children, so a redraw during a gesture does not flicker.
 */
function ViewportLayer({ viewport, liveViewport, children }) {
  const styles = useStyles();
  const liveStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = liveViewport.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] };
  });
  const inverseTransform = [
    { scale: 1 / viewport.scale },
    { translateX: -viewport.offsetX },
    { translateY: -viewport.offsetY },
  ];
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.layer, liveStyle]}>
      <View style={[StyleSheet.absoluteFill, styles.layer, { transform: inverseTransform }]}>
        {children}
      </View>
    </Animated.View>
  );
}

/**
 * A `plan` (from buildRoofPlan) with pan, zoom and one `selection`: `{point, pin?}`.
 *
 * If `isMovable`, dragging the selection calls `onMove(planPoint)`. While `movedPoint` is set, the
 * selection is drawn there and a tap moves it too.
 */
export default function InteractiveRoofPlan({
  plan,
  size,
  units,
  selection,
  movedPoint,
  isMovable,
  onSelect,
  onMove,
}) {
  const styles = useStyles();
  const { viewport, liveViewport, gesture, fitPlan, zoomPlan } = usePlanViewport(plan.bounds, size);
  const pinOffsets = useMemo(
    () => calculatePinOffsets(plan.pins, viewport, size),
    [plan.pins, viewport, size],
  );
  const tone = SEVERITY_TONES[selection.pin?.finding.severity] ?? "link";
  const accuracyCircles = useMemo(
    () => [{ point: selection.point, tone }],
    [selection.point, tone],
  );
  const selectedIndex = plan.points.indexOf(selection.point);

  const tap = Gesture.Tap()
    .withTestId("plan-tap")
    .runOnJS(true)
    .onStart((target) => {
      if (movedPoint) {
        onMove(toPlanPoint(target, viewport));
        return;
      }
      const maxDistance = SIZES.touchTarget / 2;
      const point = findNearestPoint(plan.points, target, { viewport, size, maxDistance });
      if (point) onSelect({ photoId: point.photoId });
    });

  function selectAdjacentPhoto({ nativeEvent }) {
    const step = nativeEvent.actionName === "increment" ? 1 : -1;
    onSelect({ photoId: plan.points.at((selectedIndex + step) % plan.points.length).photoId });
  }

  function zoomAtSelection(factor) {
    const { x, y } = toScreenPoint(movedPoint ?? selection.point, viewport, size);
    const isVisible = x >= 0 && y >= 0 && x <= size.width && y <= size.height;
    zoomPlan(factor, isVisible ? { x, y } : { x: size.width / 2, y: size.height / 2 });
  }

  const pinProps = { liveViewport, size, isSelected: false, isDraggable: false, onDrop: onMove };
  const selectedPinProps = {
    isSelected: true,
    isDraggable: isMovable,
    ...(movedPoint && { point: movedPoint, offset: undefined }),
  };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={LAYOUT.fill}>
          <ViewportLayer viewport={viewport} liveViewport={liveViewport}>
            <PlanDrawing
              points={plan.points}
              accuracyCircles={accuracyCircles}
              viewport={viewport}
              size={size}
              units={units}
              margin={DRAWING_MARGIN}
            />
          </ViewportLayer>
          <PlanLegend scale={viewport.scale} units={units} />
          <GestureDetector gesture={tap}>
            <View
              accessible
              role="slider"
              aria-label="Selected photo on the roof plan"
              aria-valuemin={1}
              aria-valuemax={plan.points.length}
              aria-valuenow={selectedIndex + 1}
              aria-valuetext={`${selectedIndex + 1} of ${plan.points.length}`}
              accessibilityActions={ADJUSTMENT_ACTIONS}
              onAccessibilityAction={selectAdjacentPhoto}
              style={StyleSheet.absoluteFill}
            />
          </GestureDetector>
          {plan.pins.map((pin, index) => (
            <InteractivePin
              key={pin.finding.id}
              pin={pin}
              point={pin.point}
              offset={pinOffsets[index]}
              onPress={() => onSelect({ findingId: pin.finding.id })}
              {...pinProps}
              {...(pin === selection.pin && selectedPinProps)}
            />
          ))}
          {!selection.pin && (
            <InteractivePin point={selection.point} {...pinProps} {...selectedPinProps} />
          )}
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label="Zoom out"
          color="text"
          size={20}
          onPress={() => zoomAtSelection(1 / ZOOM_STEP)}
        />
        <IconButton
          icon="scan-outline"
          label="Show the whole roof"
          color="text"
          size={20}
          onPress={fitPlan}
        />
        <IconButton
          icon="add"
          label="Zoom in"
          color="text"
          size={20}
          onPress={() => zoomAtSelection(ZOOM_STEP)}
        />
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  layer: { transformOrigin: "top left", pointerEvents: "none" },
  controls: {
    position: "absolute",
    right: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: "row",
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
