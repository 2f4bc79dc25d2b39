import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { createStyles, LAYOUT, RADII, SPACING } from "../../styles/theme";
import { isInView } from "../../domain/roofPlan/planLayout";
import { toPlanPoint, toScreenPoint } from "../../domain/roofPlan/roofPlanViewport";
import IconButton from "../ui/IconButton";
import OwnPosition from "./OwnPosition";
import PlanDrawing from "./PlanDrawing";
import PlanLegend from "./PlanLegend";
import { useOwnPositionBox } from "./useOwnPositionBox";

export const DRAWING_MARGIN = 120;
const ZOOM_STEP = 2;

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
 * A PlanDrawing with pan, zoom and the user's `location`. `view` comes from usePlanViewport.
 *
 * `overlay` is a PlanSvg layer above the drawing, and `children` are the markers above that.
 * A tap calls `onTap(planPoint)`, on a surface with the accessibility props `surfaceProps`.
 * The zoom buttons keep the plan point `focusPoint` stationary.
 */
export default function PlanCanvas({
  view,
  location,
  focusPoint,
  hiddenPinCount,
  overlay,
  surfaceProps,
  onTap,
  children,
  ...drawingProps
}) {
  const styles = useStyles();
  const { size, viewport, liveViewport, gesture, fitPlan, zoomPlan } = view;
  const { plan, units } = drawingProps;
  const layerProps = { viewport, size, margin: DRAWING_MARGIN };
  const ownPositionBox = useOwnPositionBox(location, plan.projection, viewport, size);

  const tap = Gesture.Tap()
    .withTestId("plan-tap")
    .runOnJS(true)
    .onStart((target) => onTap(toPlanPoint(target, viewport)));

  function zoomAtFocus(factor) {
    const focus = focusPoint && toScreenPoint(focusPoint, viewport, size);
    const center = { x: size.width / 2, y: size.height / 2 };
    zoomPlan(factor, focus && isInView(focus, size) ? focus : center);
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={LAYOUT.fill}>
          <ViewportLayer viewport={viewport} liveViewport={liveViewport}>
            <PlanDrawing ownPositionBox={ownPositionBox} {...drawingProps} {...layerProps} />
            {overlay}
            <OwnPosition location={location} projection={plan.projection} {...layerProps} />
          </ViewportLayer>
          <PlanLegend
            scale={viewport.scale}
            units={units}
            isOverPicture={Boolean(drawingProps.backgroundSource)}
            hiddenPinCount={hiddenPinCount}
          />
          <GestureDetector gesture={tap}>
            <View collapsable={false} style={StyleSheet.absoluteFill} {...surfaceProps} />
          </GestureDetector>
          {children}
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label="Zoom out"
          color="text"
          size={20}
          onPress={() => zoomAtFocus(1 / ZOOM_STEP)}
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
          onPress={() => zoomAtFocus(ZOOM_STEP)}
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
