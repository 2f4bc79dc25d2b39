import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { createStyles, RADII, SPACING, useColors } from "../../styles/theme";
import { calculateScaleBar } from "../../domain/roofPlan/roofPlanViewport";
import AppText from "../ui/AppText";

/** The north arrow and the scale bar for `scale` view points a metre. */
export default function PlanLegend({ scale, units }) {
  const styles = useStyles();
  const colors = useColors();
  const scaleBar = calculateScaleBar(scale, units);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.legend]}>
      <View style={[styles.backing, styles.northArrow]}>
        <Svg width={16} height={18} viewBox="0 0 16 18">
          <Path d="M8 0l8 18-8-4.5L0 18z" fill={colors.text} />
        </Svg>
        <AppText variant="caption" weight="bold" maxFontSizeMultiplier={1.3}>
          N
        </AppText>
      </View>
      <View style={[styles.backing, styles.scale]}>
        <AppText variant="caption" weight="semibold" maxFontSizeMultiplier={1.3}>
          {scaleBar.label}
        </AppText>
        <View style={[styles.scaleBar, { width: scaleBar.width }]} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  legend: { justifyContent: "space-between", padding: SPACING.sm, pointerEvents: "none" },
  backing: {
    alignItems: "center",
    padding: SPACING.xs,
    borderRadius: RADII.badge,
    backgroundColor: colors.muted,
  },
  northArrow: { alignSelf: "flex-end", gap: 2 },
  scale: { alignSelf: "flex-start" },
  scaleBar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text },
}));
