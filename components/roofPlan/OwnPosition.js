import { Circle, Path } from "react-native-svg";

import { MAX_PRECISE_ACCURACY_M } from "../../constants/media";
import { useColors } from "../../styles/theme";
import { toScreenPoint } from "../../domain/roofPlan/roofPlanViewport";
import PlanSvg from "./PlanSvg";

const MIN_HALO_RADIUS = 13;

/** The user's `location` (`{fix, headingDeg}`, optional) as a dot, its accuracy and a heading. */
export default function OwnPosition({ location, projection, viewport, size, margin }) {
  const colors = useColors();
  if (!location?.fix) return null;
  const { fix, headingDeg } = location;
  const { x, y } = toScreenPoint(projection.projectPosition(fix), viewport, size);
  const accuracyM = fix.accuracyM ?? MAX_PRECISE_ACCURACY_M;

  return (
    <PlanSvg testID="own-position" size={size} margin={margin}>
      <Circle
        cx={x}
        cy={y}
        r={Math.max(accuracyM * viewport.scale, MIN_HALO_RADIUS)}
        fill={colors.primary}
        fillOpacity={0.14}
      />
      {headingDeg !== null && (
        <Path
          d={`M${x} ${y}l-11 -24a26 26 0 0 1 22 0z`}
          transform={`rotate(${headingDeg} ${x} ${y})`}
          fill={colors.primary}
          fillOpacity={0.4}
        />
      )}
      <Circle cx={x} cy={y} r={7} fill={colors.primary} stroke={colors.white} strokeWidth={2.5} />
    </PlanSvg>
  );
}
