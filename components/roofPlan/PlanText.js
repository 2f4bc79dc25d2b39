import { Text } from "react-native-svg";

import { FONTS, useColors } from "../../styles/theme";

/** SVG text centred on `x` and `y`. A halo in the palette colour `haloColor` keeps it readable. */
export default function PlanText({ x, y, text, color, haloColor, angleDeg = 0, fontSize = 12 }) {
  const colors = useColors();
  const textProps = {
    x,
    y: y + fontSize * 0.35,
    transform: `rotate(${angleDeg} ${x} ${y})`,
    textAnchor: "middle",
    fontFamily: FONTS.semibold,
    fontSize,
  };
  return (
    <>
      {haloColor && (
        <Text {...textProps} stroke={colors[haloColor]} strokeWidth={4} strokeLinejoin="round">
          {text}
        </Text>
      )}
      <Text {...textProps} fill={colors[color]}>
        {text}
      </Text>
    </>
  );
}
