import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { SEVERITY_TONES } from "../../constants/severity";
import { LAYOUT, SPACING } from "../../styles/theme";
import { getFindingTitle } from "../../domain/inspections/findings";
import { formatCount } from "../../domain/measurements/formatQuantity";
import { calculatePinOffsets, getPinBox, getPinBoxes } from "../../domain/roofPlan/planLayout";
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

// An outline may come close to the frame, while a pin needs room around it.
const OUTLINE_PADDING = 22;
const LEGEND_CLEARANCE = 16;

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
  return plan.sections.length > 0
    ? fitViewport(bounds, { ...size, height: size.height - LEGEND_CLEARANCE }, OUTLINE_PADDING)
    : fitViewport(bounds, size);
}

function FittedPlan({ plan, size, units, location, targetPhotoId, onPressPin, ...drawingProps }) {
  const targetPoint = plan.pointsByPhotoId.get(targetPhotoId);
  const bounds = useExtendedBounds(plan, targetPoint && location?.fix);
  const viewport = useMemo(() => fitPlan(plan, bounds, size), [plan, bounds, size]);
  const layerProps = { viewport, size };
  const pinOffsets = useMemo(
    () => calculatePinOffsets(plan.pins, viewport, size),
    [plan, viewport, size],
  );
  const pinBoxes = useMemo(
    () => [
      ...getPinBoxes(plan.pins, pinOffsets, viewport, size),
      ...(targetPoint ? [getPinBox(toScreenPoint(targetPoint, viewport, size))] : []),
    ],
    [plan, pinOffsets, targetPoint, viewport, size],
  );
  const ownPositionBox = useOwnPositionBox(location, plan.projection, viewport, size);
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
        pinBoxes={pinBoxes}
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
