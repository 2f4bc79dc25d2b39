import Svg, { Circle, Path, Rect } from "react-native-svg";

import { useColors } from "../../styles/theme";

export default function Logo({ size = 64 }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={colors.primary} />
      <Path d="M11 33h8v9h26v-9h8v18H11z" fill={colors.white} />
      <Path d="M32 12a9 9 0 0 0-9 9c0 7 9 16 9 16s9-9 9-16a9 9 0 0 0-9-9z" fill={colors.accent} />
      <Circle cx={32} cy={21} r={3.4} fill={colors.primary} />
    </Svg>
  );
}
