import { Circle, G, Path, Rect } from "react-native-svg";

import { useColors } from "../../styles/theme";
import { getLandmarkTitle } from "../../domain/roofPlan/formatRoof";
import PlanText from "./PlanText";

const MAX_LABEL_LENGTH = 12;
const CHARACTER_WIDTH = 5.6;
const BOX_HEIGHT = 18;

function truncateLabel(label) {
  const characters = [...label];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join("")}…`
    : label;
}

/** The SVG symbol of a landmark at a view position: a crossed circle for a drain, else a box. */
export default function PlanLandmark({ landmark, x, y }) {
  const colors = useColors();
  const outline = { fill: colors.surface, stroke: colors.textSecondary, strokeWidth: 1.2 };
  if (landmark.kind === "drain") {
    return (
      <G {...outline}>
        <Circle cx={x} cy={y} r={6.5} />
        <Path d={`M${x - 4} ${y}h8M${x} ${y - 4}v8`} />
      </G>
    );
  }
  const text = truncateLabel(getLandmarkTitle(landmark));
  const width = text.length * CHARACTER_WIDTH + 8;
  return (
    <>
      <Rect
        x={x - width / 2}
        y={y - BOX_HEIGHT / 2}
        width={width}
        height={BOX_HEIGHT}
        rx={2}
        {...outline}
      />
      <PlanText x={x} y={y} text={text} color="textSecondary" fontSize={9} />
    </>
  );
}
