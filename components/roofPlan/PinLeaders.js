import { Path } from "react-native-svg";

import { useColors } from "../../styles/theme";
import { toScreenPoint } from "../../domain/roofPlan/roofPlanViewport";
import PlanSvg from "./PlanSvg";

/** Joins each pin that `offsets` displaces to its true position. */
export default function PinLeaders({ pins, offsets, viewport, size }) {
  const colors = useColors();
  const lines = pins.map(({ point }, index) => {
    const { x, y } = toScreenPoint(point, viewport, size);
    return offsets[index] ? `M${x} ${y}l${offsets[index].x} ${offsets[index].y}` : "";
  });
  return (
    <PlanSvg size={size}>
      <Path d={lines.join("")} stroke={colors.text} strokeWidth={1.5} strokeLinecap="round" />
    </PlanSvg>
  );
}
