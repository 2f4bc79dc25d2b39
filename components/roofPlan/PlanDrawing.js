import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { useColors } from "../../styles/theme";
import {
  calculateScaleBar,
  getVisibleDots,
  toScreenPoint,
} from "../../domain/roofPlan/roofPlanViewport";

const DOT_RADIUS = 4;

function buildDotsPath(dots) {
  const arc = `a${DOT_RADIUS} ${DOT_RADIUS} 0 1 0`;
  const circle = `${arc} ${2 * DOT_RADIUS} 0${arc} ${-2 * DOT_RADIUS} 0`;
  return dots
    .map(({ x, y }) => `M${(x - DOT_RADIUS).toFixed(1)} ${y.toFixed(1)}${circle}`)
    .join("");
}

function buildGridPath(viewport, size, margin, spacing) {
  const getLinePositions = (offset, length) => {
    const start = offset - Math.floor((offset + margin) / spacing) * spacing;
    const lineCount = Math.ceil((length + margin - start) / spacing);
    return Array.from({ length: lineCount }, (_, index) => start + index * spacing);
  };
  return [
    ...getLinePositions(viewport.offsetX, size.width).map(
      (x) => `M${x} ${-margin}V${size.height + margin}`,
    ),
    ...getLinePositions(viewport.offsetY, size.height).map(
      (y) => `M${-margin} ${y}H${size.width + margin}`,
    ),
  ].join("");
}

/**
 * The grid, photo dots and `accuracyCircles` (`{point, tone}`), extending `margin` beyond the view.
 * All dots share one path, because thousands of SVG elements are too slow to mount.
 */
function PlanDrawing({ points, accuracyCircles, viewport, size, units, margin = 0 }) {
  const colors = useColors();
  const dots = getVisibleDots(points, viewport, size, margin);
  const dotsPath = buildDotsPath(dots.filter((dot) => !dot.isOutlier));
  const gridSpacing = calculateScaleBar(viewport.scale, units).width / 2;
  const width = size.width + 2 * margin;
  const height = size.height + 2 * margin;

  return (
    <View aria-hidden style={[styles.drawing, { left: -margin, top: -margin }]}>
      <Svg width={width} height={height} viewBox={`${-margin} ${-margin} ${width} ${height}`}>
        <Path d={buildGridPath(viewport, size, margin, gridSpacing)} stroke={colors.border} />
        {accuracyCircles
          .filter(({ point }) => point.accuracyM && !point.isOutlier)
          .map(({ point, tone }, index) => {
            const center = toScreenPoint(point, viewport, size);
            return (
              <Circle
                key={index}
                cx={center.x}
                cy={center.y}
                r={point.accuracyM * viewport.scale}
                fill={colors[tone]}
                fillOpacity={0.16}
              />
            );
          })}
        {/* The outlines lie beneath all fills, so that overlapping dots merge. */}
        <Path d={dotsPath} stroke={colors.surface} strokeWidth={3} />
        <Path d={dotsPath} fill={colors.control} />
        <Path
          d={buildDotsPath(dots.filter((dot) => dot.isOutlier))}
          fill={colors.surface}
          stroke={colors.warning}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

export default memo(PlanDrawing);

const styles = StyleSheet.create({
  drawing: { position: "absolute", pointerEvents: "none" },
});
