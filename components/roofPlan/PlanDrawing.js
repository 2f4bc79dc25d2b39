import { memo } from "react";
import { Circle, Path } from "react-native-svg";

import { useColors } from "../../styles/theme";
import { layOutLandmarks } from "../../domain/roofPlan/landmarkLayout";
import { clusterDots, getClusterBox, isInView } from "../../domain/roofPlan/planLayout";
import { calculateScaleBar, toScreenPoint } from "../../domain/roofPlan/roofPlanViewport";
import { CONDITION_TONES } from "../../domain/roofPlan/roofSummary";
import PlanBackground from "./PlanBackground";
import PlanDots from "./PlanDots";
import PlanLandmark from "./PlanLandmark";
import { SectionLabels, SectionShapes } from "./PlanSections";
import PlanSvg from "./PlanSvg";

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
 * Draws a `plan` without its pins, to `margin` beyond the view. The rest is optional: `conditions`
 * by section ID, `accuracyCircles` (`{point, tone}`), the picture's `backgroundSource`, and the
 * `pinBoxes` and `ownPositionBox` that labels avoid.
 */
function PlanDrawing({
  plan,
  conditions = {},
  accuracyCircles = [],
  pinBoxes = [],
  ownPositionBox,
  backgroundSource,
  hasDots = true,
  viewport,
  size,
  units,
  margin = 0,
}) {
  const colors = useColors();
  const toView = (point) => toScreenPoint(point, viewport, size);
  const hasPicture = Boolean(backgroundSource && plan.backgroundFrame);
  const gridSpacing = calculateScaleBar(viewport.scale, units).width / 2;
  const sections = plan.sections.map((entry) => ({
    ...entry,
    polygon: entry.polygon.map(toView),
    tone: CONDITION_TONES[conditions[entry.section.id]] ?? "neutral",
  }));
  const dotLayout = clusterDots(hasDots ? plan.points : [], viewport, size, margin);
  const markerBoxes = pinBoxes.concat(ownPositionBox ?? [], dotLayout.clusters.map(getClusterBox));
  const landmarks = layOutLandmarks(
    plan.landmarks
      .map((entry) => ({ landmark: entry.landmark, ...toView(entry) }))
      .filter((position) => isInView(position, size, margin)),
    markerBoxes,
  );
  const landmarkBoxes = landmarks.flatMap(({ marker, label }) => [marker, label ?? marker]);

  return (
    <>
      {hasPicture && (
        <PlanBackground
          source={backgroundSource}
          frame={plan.backgroundFrame}
          viewport={viewport}
        />
      )}
      <PlanSvg size={size} margin={margin}>
        {sections.length === 0 && !hasPicture && (
          <Path d={buildGridPath(viewport, size, margin, gridSpacing)} stroke={colors.border} />
        )}
        <SectionShapes sections={sections} isOverPicture={hasPicture} />
        {accuracyCircles
          .filter(({ point }) => point.accuracyM && !point.isOutlier)
          .map(({ point, tone }, index) => (
            <Circle
              key={index}
              cx={toView(point).x}
              cy={toView(point).y}
              r={point.accuracyM * viewport.scale}
              fill={colors[tone]}
              fillOpacity={0.16}
            />
          ))}
        {hasDots && <PlanDots {...dotLayout} />}
        {landmarks.map((entry) => (
          <PlanLandmark key={entry.landmark.id} {...entry} />
        ))}
        <SectionLabels
          sections={sections}
          obstacles={[...markerBoxes, ...landmarkBoxes]}
          scale={viewport.scale}
          units={units}
        />
      </PlanSvg>
    </>
  );
}

export default memo(PlanDrawing);
