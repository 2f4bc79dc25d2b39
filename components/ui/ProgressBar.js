import { View } from "react-native";

import { createStyles, RADII, useColors } from "../../styles/theme";

/** `progress` is a fraction from 0 to 1. */
export default function ProgressBar({ progress, label, color = "primary", style }) {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 6, overflow: "hidden", borderRadius: RADII.pill, backgroundColor: colors.muted },
  bar: { height: "100%", borderRadius: RADII.pill },
}));
