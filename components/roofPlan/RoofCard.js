import { View } from "react-native";
import Svg, { Polygon } from "react-native-svg";

import { createStyles, RADII, useColors } from "../../styles/theme";
import { formatCount, joinDetails } from "../../domain/measurements/formatQuantity";
import { buildRoofPlan } from "../../domain/roofPlan/roofPlan";
import {
  fitViewport,
  formatSvgPoints,
  toScreenPoint,
} from "../../domain/roofPlan/roofPlanViewport";
import { CONDITION_TONES, describeArea } from "../../domain/roofPlan/roofSummary";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import ListRow from "../ui/ListRow";

const THUMBNAIL_SIZE = { width: 40, height: 40 };
const THUMBNAIL_PADDING = 3;

function RoofThumbnail({ roof, conditions }) {
  const styles = useStyles();
  const colors = useColors();
  const plan = buildRoofPlan({ roof, photos: [] });
  const viewport = fitViewport(plan.bounds, THUMBNAIL_SIZE, THUMBNAIL_PADDING);
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Svg {...THUMBNAIL_SIZE}>
        {plan.sections.map(({ section, polygon }) => (
          <Polygon
            key={section.id}
            points={formatSvgPoints(polygon.map((point) => toScreenPoint(point, viewport)))}
            fill={colors[`${CONDITION_TONES[conditions[section.id]] ?? "link"}Tint`]}
            stroke={colors.text}
            strokeWidth={1.25}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

/** Summarises a project's `roof`, or invites an outline if it is null or has no section. */
export default function RoofCard({ roof, conditions, units, style, onPress }) {
  const sections = roof?.sections ?? [];
  return (
    <Card layout="flush" style={style}>
      {sections.length > 0 ? (
        <ListRow
          leading={<RoofThumbnail roof={roof} conditions={conditions} />}
          title="Roof"
          subtitle={joinDetails(
            formatCount(sections.length, "section"),
            describeArea(sections, units),
          )}
          onPress={onPress}
        />
      ) : (
        <ListRow
          leading={<IconTile icon="map-outline" />}
          title="Outline the roof"
          subtitle="Put each finding on a plan"
          onPress={onPress}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  thumbnail: { borderRadius: RADII.input, backgroundColor: colors.background },
}));
