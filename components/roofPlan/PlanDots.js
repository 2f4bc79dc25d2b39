import { Path, Text } from "react-native-svg";

import { FONTS, useColors } from "../../styles/theme";
import { CLUSTER_RADIUS } from "../../domain/roofPlan/planLayout";

const DOT_RADIUS = 4;
const MAX_SHOWN_COUNT = 99;

/** All circles share one path, because hundreds of SVG elements are slow to mount. */
function buildCirclesPath(centers, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  const circle = `${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
  return centers.map(({ x, y }) => `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${circle}`).join("");
}

/** The SVG elements for the result of clusterDots. */
export default function PlanDots({ dots, outlierDots, clusters }) {
  const colors = useColors();
  const dotsPath = buildCirclesPath(dots, DOT_RADIUS);
  return (
    <>
      {/* The outlines lie beneath all fills, so that overlapping dots merge. */}
      <Path d={dotsPath} stroke={colors.surface} strokeWidth={3} />
      <Path d={dotsPath} fill={colors.control} />
      <Path
        d={buildCirclesPath(outlierDots, DOT_RADIUS)}
        fill={colors.surface}
        stroke={colors.warning}
        strokeWidth={2}
      />
      <Path
        d={buildCirclesPath(clusters, CLUSTER_RADIUS - 1)}
        fill={colors.surface}
        stroke={colors.control}
        strokeWidth={1.5}
      />
      {clusters.map(({ x, y, count }, index) => (
        <Text
          key={index}
          x={x}
          y={y + 3.5}
          textAnchor="middle"
          fontFamily={FONTS.semibold}
          fontSize={count > MAX_SHOWN_COUNT ? 9 : 10}
          fill={colors.textSecondary}
        >
          {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count)}
        </Text>
      ))}
    </>
  );
}
