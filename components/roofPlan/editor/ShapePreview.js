import { View } from "react-native";
import Svg, { Polygon, Polyline } from "react-native-svg";

import { useColors } from "../../../styles/theme";
import { calculateBounds } from "../../../domain/roofPlan/polygons";
import {
  fitViewport,
  formatSvgPoints,
  toScreenPoint,
} from "../../../domain/roofPlan/roofPlanViewport";

const SIZE = { width: 240, height: 96 };
const PADDING = 6;

/** A small `polygon` for a sheet that covers the plan, with `highlightedPath` drawn over it. */
export default function ShapePreview({ polygon, highlightedPath }) {
  const colors = useColors();
  const viewport = fitViewport(calculateBounds([...polygon, ...highlightedPath]), SIZE, PADDING);
  const formatPath = (path) => formatSvgPoints(path.map((point) => toScreenPoint(point, viewport)));
  return (
    <View aria-hidden style={{ alignSelf: "center" }}>
      <Svg {...SIZE}>
        <Polygon
          points={formatPath(polygon)}
          fill={colors.linkTint}
          stroke={colors.control}
          strokeWidth={1.5}
        />
        <Polyline
          points={formatPath(highlightedPath)}
          fill="none"
          stroke={colors.primary}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
