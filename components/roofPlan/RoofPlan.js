import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { SEVERITY_TONES } from "../../constants/severity";
import { LAYOUT, SPACING } from "../../styles/theme";
import { getFindingTitle } from "../../domain/inspections/findings";
import { formatCount } from "../../domain/measurements/formatQuantity";
import { getPinBox } from "../../domain/roofPlan/planLayout";
import { translatePoint } from "../../domain/roofPlan/polygons";
import { buildRoofPlan } from "../../domain/roofPlan/roofPlan";
import { fitViewport, toScreenPoint } from "../../domain/roofPlan/roofPlanViewport";
import Touchable from "../ui/Touchable";
import OwnPosition from "./OwnPosition";
import PinLeaders from "./PinLeaders";
import PlanDrawing from "./PlanDrawing";
import PlanFrame from "./PlanFrame";
import PlanLegend from "./PlanLegend";
import PlanOmissions from "./PlanOmissions";
import PlanPin, { PIN_FRAME } from "./PlanPin";
import { useExtendedBounds } from "./useExtendedBounds";
import { useOwnPositionBox } from "./useOwnPositionBox";
import { usePinLayout } from "./usePinLayout";

// An outline may come close to the frame, while a pin needs room around it.
const OUTLINE_PADDING = 22;
const LEGEND_CLEARANCE = 20;
const NORTH_ARROW_HEIGHT = 56;

function PositionedPin({ position: { x, y }, pin, isOutlier, onPress }) {
  const marker = <PlanPin pin={pin} isOutlier={isOutlier} />;
  return (
    <View
      aria-hidden={!onPress}
      style={[PIN_FRAME, { transform: [{ translateX: x }, { translateY: y }] }]}
    >
      {onPress ? (
        <Touchable
          aria-label={`Pin ${pin.number}, ${getFindingTitle(pin.finding)}`}
          onPress={() => onPress(pin.finding)}
          style={LAYOUT.fill}
        >
          {marker}
        </Touchable>
      ) : (
        marker
      )}
    </View>
  );
}

function fitPlan(plan, bounds, size) {
  if (plan.sections.length === 0) return fitViewport(bounds, size);
  const fitWidth = (width) =>
    fitViewport(bounds, { width, height: size.height - LEGEND_CLEARANCE }, OUTLINE_PADDING);
  const viewport = fitWidth(size.width);
  const reachesNorthArrow = plan.sections
    .flatMap(({ polygon }) => polygon.map((point) => toScreenPoint(point, viewport)))
    .some(
      ({ x, y }) => x > size.width - OUTLINE_PADDING - LEGEND_CLEARANCE && y < NORTH_ARROW_HEIGHT,
    );
  return reachesNorthArrow ? fitWidth(size.width - LEGEND_CLEARANCE) : viewport;
}

function FittedPlan({ plan, size, units, location, targetPhotoId, onPressPin, ...drawingProps }) {
  const targetPoint = plan.pointsByPhotoId.get(targetPhotoId);
  const bounds = useExtendedBounds(plan, targetPoint && location?.fix);
  const viewport = useMemo(() => fitPlan(plan, bounds, size), [plan, bounds, size]);
  const layerProps = { viewport, size };
  const ownPositionBox = useOwnPositionBox(location, plan.projection, viewport, size);
  const { pinOffsets, pinBoxes } = usePinLayout(plan.pins, ownPositionBox, viewport, size);
  const markerBoxes = useMemo(
    () => pinBoxes.concat(targetPoint ? getPinBox(toScreenPoint(targetPoint, viewport, size)) : []),
    [pinBoxes, targetPoint, viewport, size],
  );
  const accuracyCircles = useMemo(
    () =>
      [...plan.pins, ...(targetPoint ? [{ point: targetPoint }] : [])].map(
        ({ point, finding }) => ({
          point,
          tone: SEVERITY_TONES[finding?.severity] ?? "neutral",
        }),
      ),
    [plan, targetPoint],
  );

  return (
    <>
      <PlanDrawing
        plan={plan}
        accuracyCircles={accuracyCircles}
        pinBoxes={markerBoxes}
        ownPositionBox={ownPositionBox}
        units={units}
        {...layerProps}
        {...drawingProps}
      />
      <PinLeaders pins={plan.pins} offsets={pinOffsets} {...layerProps} />
      <PlanLegend
        scale={viewport.scale}
        units={units}
        isOverPicture={Boolean(drawingProps.backgroundSource)}
        hiddenPinCount={pinOffsets.filter((offset) => !offset).length}
      />
      <OwnPosition location={location} projection={plan.projection} {...layerProps} />
      {plan.pins.map(
        (pin, index) =>
          pinOffsets[index] && (
            <PositionedPin
              key={pin.finding.id}
              position={translatePoint(toScreenPoint(pin.point, viewport, size), pinOffsets[index])}
              pin={pin}
              isOutlier={pin.point.isOutlier}
              onPress={onPressPin}
            />
          ),
      )}
      {targetPoint && (
        <PositionedPin
          position={toScreenPoint(targetPoint, viewport, size)}
          isOutlier={targetPoint.isOutlier}
        />
      )}
    </>
  );
}

/**
 * A static plan of a `roof`, `photos` and the pins of `findings`; nothing if none has a position.
 * `site` is the project's `{lat, lng}`. It marks the photo `targetPhotoId` and the user's
 * `location`, and takes PlanDrawing's `conditions`, `backgroundSource` and `hasDots`. Give it
 * either `onPress` or `onPressPin(finding)`.
 */
export default function RoofPlan({
  roof,
  photos,
  findings,
  site,
  height = 200,
  onPress,
  ...planProps
}) {
  const plan = useMemo(
    () => buildRoofPlan({ roof, photos, findings, site }),
    [roof, photos, findings, site],
  );
  if (!plan) return null;

  const Container = onPress ? Touchable : View;
  const hasPressablePins = Boolean(planProps.onPressPin);
  const staticRole = hasPressablePins ? "group" : "img";
  const contents = [
    plan.sections.length > 0 && formatCount(plan.sections.length, "section"),
    formatCount(plan.pins.length, "finding"),
    formatCount(plan.points.length, "photo"),
  ].filter(Boolean);

  return (
    <View style={styles.plan}>
      <Container
        accessible={!hasPressablePins}
        role={onPress ? "button" : staticRole}
        aria-label={`Roof plan, ${contents.join(", ")}`}
        onPress={onPress}
      >
        <PlanFrame style={{ height }}>
          {(size) => <FittedPlan plan={plan} size={size} {...planProps} />}
        </PlanFrame>
      </Container>
      {planProps.hasDots !== false && <PlanOmissions plan={plan} />}
    </View>
  );
}

const styles = StyleSheet.create({
  plan: { gap: SPACING.sm },
});
