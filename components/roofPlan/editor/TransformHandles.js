import { HANDLE_DISTANCE } from "../../../domain/roofPlan/planLayout";
import { subtractPoints } from "../../../domain/roofPlan/polygons";
import HandleKnob from "./HandleKnob";
import PlanHandle from "./PlanHandle";

const MIN_FACTOR = 0.25;

/**
 * Handles at `center` that move, turn and, if `isResizable`, scale the `noun`. `onDrag` and `onDrop`
 * get a transformPoint change; `onDrag` gets null when a drag ends.
 */
export default function TransformHandles({
  view,
  center,
  noun,
  isResizable,
  isSelected,
  onPress,
  onDrag,
  onDrop,
}) {
  const distanceM = HANDLE_DISTANCE / view.viewport.scale;
  const handles = [
    {
      icon: "move",
      label: `Move the ${noun}`,
      point: center,
      getChange: (point) => ({ offset: subtractPoints(point, center) }),
    },
    {
      icon: "sync",
      label: `Turn the ${noun}`,
      point: { x: center.x - distanceM, y: center.y },
      getChange: (point) => ({ angleRad: Math.atan2(center.y - point.y, center.x - point.x) }),
    },
    isResizable && {
      icon: "resize",
      label: `Resize the ${noun}`,
      point: { x: center.x + distanceM, y: center.y },
      getChange: (point) => ({ factor: Math.max((point.x - center.x) / distanceM, MIN_FACTOR) }),
    },
  ].filter(Boolean);
  return handles.map(({ icon, getChange, ...handleProps }) => (
    <PlanHandle
      key={icon}
      view={view}
      onPress={onPress}
      onDrag={(point) => onDrag(point && getChange(point))}
      onDrop={(point) => onDrop(getChange(point))}
      {...handleProps}
    >
      <HandleKnob icon={icon} isSelected={isSelected} />
    </PlanHandle>
  ));
}
