import { useMemo } from "react";

import { SEVERITY_TONES } from "../../constants/severity";
import { SIZES } from "../../styles/theme";
import { findNearestPoint, toScreenPoint } from "../../domain/roofPlan/roofPlanViewport";
import InteractivePin from "./InteractivePin";
import PinLeaders from "./PinLeaders";
import PlanCanvas from "./PlanCanvas";
import { useOwnPositionBox } from "./useOwnPositionBox";
import { usePinLayout } from "./usePinLayout";
import { usePlanViewport } from "./usePlanViewport";

const ADJUSTMENT_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/**
 * A `plan` (from buildRoofPlan) with pan, zoom and an optional `selection`: `{point, pin?}`. It
 * also takes PlanCanvas's `location`, `conditions` and `backgroundSource`.
 *
 * If `isMovable`, dragging the selection calls `onMove(planPoint)`. While `movedPoint` is set, the
 * selection is drawn there and a tap moves it too.
 */
export default function InteractiveRoofPlan({
  plan,
  size,
  selection,
  movedPoint,
  isMovable,
  onSelect,
  onMove,
  ...canvasProps
}) {
  const view = usePlanViewport(plan.bounds, size);
  const { viewport, liveViewport } = view;
  const ownPositionBox = useOwnPositionBox(canvasProps.location, plan.projection, viewport, size);
  const { pinOffsets, pinBoxes } = usePinLayout(plan.pins, ownPositionBox, viewport, size);
  const { point: selectedPoint, pin: selectedPin } = selection ?? {};
  const tone = SEVERITY_TONES[selectedPin?.finding.severity] ?? "link";
  const accuracyCircles = useMemo(
    () => selectedPoint && [{ point: selectedPoint, tone }],
    [selectedPoint, tone],
  );
  const selectedIndex = plan.points.indexOf(selectedPoint);

  function selectNearestPhoto(planPoint) {
    const target = toScreenPoint(planPoint, viewport, size);
    const maxDistance = SIZES.touchTarget / 2;
    const point = findNearestPoint(plan.points, target, { viewport, size, maxDistance });
    if (point) onSelect({ photoId: point.photoId });
  }

  function selectAdjacentPhoto({ nativeEvent }) {
    const step = nativeEvent.actionName === "increment" ? 1 : -1;
    onSelect({ photoId: plan.points.at((selectedIndex + step) % plan.points.length).photoId });
  }

  const surfaceProps = selection && {
    accessible: true,
    // iOS gives the role "slider" no adjustable trait.
    accessibilityRole: "adjustable",
    "aria-label": "Selected photo on the roof plan",
    "aria-valuemin": 1,
    "aria-valuemax": plan.points.length,
    "aria-valuenow": selectedIndex + 1,
    "aria-valuetext": `${selectedIndex + 1} of ${plan.points.length}`,
    accessibilityActions: ADJUSTMENT_ACTIONS,
    onAccessibilityAction: selectAdjacentPhoto,
  };
  const pinProps = { liveViewport, size, isSelected: false, isDraggable: false, onDrop: onMove };
  const selectedPinProps = {
    isSelected: true,
    isDraggable: isMovable,
    ...(movedPoint && { point: movedPoint, offset: undefined }),
  };

  return (
    <PlanCanvas
      view={view}
      plan={plan}
      accuracyCircles={accuracyCircles}
      pinBoxes={pinBoxes}
      focusPoint={movedPoint ?? selectedPoint}
      hiddenPinCount={pinOffsets.filter((offset) => !offset).length}
      overlay={<PinLeaders pins={plan.pins} offsets={pinOffsets} viewport={viewport} size={size} />}
      surfaceProps={surfaceProps}
      onTap={movedPoint ? onMove : selectNearestPhoto}
      {...canvasProps}
    >
      {plan.pins.map(
        (pin, index) =>
          (pinOffsets[index] || pin === selectedPin) && (
            <InteractivePin
              key={pin.finding.id}
              pin={pin}
              point={pin.point}
              offset={pinOffsets[index] ?? undefined}
              onPress={() => onSelect({ findingId: pin.finding.id })}
              {...pinProps}
              {...(pin === selectedPin && selectedPinProps)}
            />
          ),
      )}
      {selectedPoint && !selectedPin && (
        <InteractivePin point={selectedPoint} {...pinProps} {...selectedPinProps} />
      )}
    </PlanCanvas>
  );
}
