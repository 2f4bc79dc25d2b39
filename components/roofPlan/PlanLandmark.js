import { Circle, G, Path, Rect } from "react-native-svg";

import { useColors } from "../../styles/theme";
import PlanText from "./PlanText";

const getRectProps = ({ x, y, width, height }) => ({
  x: x - width / 2,
  y: y - height / 2,
  width,
  height,
  rx: 2,
});

/** The SVG symbol of an entry of layOutLandmarks: a crossed circle for a drain, else a box. */
export default function PlanLandmark({ landmark, x, y, marker, label }) {
  const colors = useColors();
  const outline = { fill: colors.surface, stroke: colors.textSecondary, strokeWidth: 1.2 };
  if (landmark.kind === "drain") {
    return (
      <G {...outline}>
        <Circle cx={x} cy={y} r={marker.width / 2} />
        <Path d={`M${x - 4} ${y}h8M${x} ${y - 4}v8`} />
      </G>
    );
  }
  return (
    <>
      {/* A label that is not displaced covers the marker. */}
      <Rect {...getRectProps(marker)} {...outline} />
      {label && <Rect {...getRectProps(label)} {...outline} />}
      {label && <PlanText {...label} color="textSecondary" fontSize={9} />}
    </>
  );
}
