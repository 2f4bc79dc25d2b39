import { G, Polygon } from "react-native-svg";

import { useColors } from "../../styles/theme";
import { formatDistance } from "../../domain/measurements/formatLocation";
import {
  getLabelBox,
  isClear,
  layOutDimension,
  layOutSectionLabel,
} from "../../domain/roofPlan/planLayout";
import { formatSvgPoints } from "../../domain/roofPlan/roofPlanViewport";
import PlanText from "./PlanText";

// Each of `sections` has a `polygon` in view points and a `tone`.

export function SectionShapes({ sections, isOverPicture }) {
  const colors = useColors();
  return sections.map(({ section, polygon, tone }) => (
    <G key={section.id} strokeLinejoin="round">
      <Polygon
        points={formatSvgPoints(polygon)}
        fill={colors[`${tone}Tint`]}
        fillOpacity={isOverPicture ? 0.2 : 1}
        stroke={isOverPicture ? colors.surface : "none"}
        strokeWidth={5}
      />
      <Polygon points={formatSvgPoints(polygon)} fill="none" stroke={colors.text} strokeWidth={2} />
    </G>
  ));
}

/** The labels avoid the boxes `obstacles`, and a length that one would cover is omitted. */
export function SectionLabels({ sections, obstacles, scale, units }) {
  const polygons = sections.map(({ polygon }) => polygon);
  return sections.map(({ section, title, letter, polygon, tone }) => {
    const label = layOutSectionLabel(polygon, [title, letter], obstacles);
    const dimension = layOutDimension(polygon, polygons);
    const lengthText = dimension && formatDistance(dimension.length / scale, units);
    return (
      <G key={section.id}>
        {label && <PlanText {...label} color={tone} haloColor={`${tone}Tint`} />}
        {dimension && isClear(getLabelBox(lengthText, dimension), obstacles) && (
          <PlanText
            {...dimension}
            text={lengthText}
            color="textSecondary"
            haloColor="surface"
            fontSize={11}
          />
        )}
      </G>
    );
  });
}
