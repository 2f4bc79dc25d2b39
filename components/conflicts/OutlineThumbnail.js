import { View } from "react-native";
import Svg, { Polygon } from "react-native-svg";

import { calculateBounds } from "../../domain/roofPlan/polygons";
import { createProjection } from "../../domain/roofPlan/roofPlan";
import {
  fitViewport,
  formatSvgPoints,
  toScreenPoint,
} from "../../domain/roofPlan/roofPlanViewport";
import { useColors } from "../../styles/theme";

const SIZE = { width: 88, height: 68 };
const PADDING = 3;

/** Draws `outline` over the dashed rest of `outlines`, at the one scale that fits them all. */
export default function OutlineThumbnail({ outline, outlines }) {
  const colors = useColors();
  const { projectPosition } = createProjection(outline[0]);
  const bounds = calculateBounds(outlines.flat().map(projectPosition));
  const viewport = fitViewport(bounds, SIZE, PADDING);
  const formatOutline = (positions) =>
    formatSvgPoints(
      positions.map((position) => toScreenPoint(projectPosition(position), viewport)),
    );

  return (
    <View aria-hidden>
      <Svg {...SIZE}>
        <Polygon
          points={formatOutline(outline)}
          fill={colors.linkTint}
          stroke={colors.link}
          strokeWidth={2}
        />
        {outlines
          .filter((other) => other !== outline)
          .map((other, index) => (
            <Polygon
              key={index}
              points={formatOutline(other)}
              fill="none"
              stroke={colors.control}
              strokeDasharray="3 3"
            />
          ))}
      </Svg>
    </View>
  );
}
