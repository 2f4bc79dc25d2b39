import Ionicons from "@expo/vector-icons/Ionicons";

import { useColors } from "../../styles/theme";

/** A decorative icon. `color` is a palette key. */
export default function Icon({ name, size = 22, color = "text", style }) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
