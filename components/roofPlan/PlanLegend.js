import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { createStyles, RADII, SPACING, useColors } from "../../styles/theme";
import { formatCount } from "../../domain/measurements/formatQuantity";
import { calculateScaleBar } from "../../domain/roofPlan/roofPlanViewport";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";

/** The north arrow and the scale bar for `scale` view points a metre. It counts hidden pins. */
export default function PlanLegend({ scale, units, isOverPicture, hiddenPinCount = 0 }) {
  const styles = useStyles();
  const colors = useColors();
  const scaleBar = calculateScaleBar(scale, units);
  const backingStyle = [styles.backing, isOverPicture && { backgroundColor: colors.surface }];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.legend]}>
      <View style={[backingStyle, styles.northArrow]}>
        <Svg width={16} height={18} viewBox="0 0 16 18">
          <Path d="M8 0l8 18-8-4.5L0 18z" fill={colors.text} />
        </Svg>
        <AppText variant="caption" weight="bold" maxFontSizeMultiplier={1.3}>
          N
        </AppText>
      </View>
      {hiddenPinCount > 0 && (
        <Badge
          label={`Zoom in for ${formatCount(hiddenPinCount, "more pin")}`}
          style={styles.hiddenPins}
        />
      )}
      <View style={[backingStyle, styles.scale]}>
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
  },
  northArrow: { alignSelf: "flex-end", gap: 2 },
  hiddenPins: { position: "absolute", top: SPACING.sm, left: SPACING.sm, zIndex: 2 },
  scale: { alignSelf: "flex-start" },
  scaleBar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text },
}));
