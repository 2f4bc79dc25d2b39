import { StyleSheet, View } from "react-native";

import { SEVERITY_TONES } from "../../constants/severity";
import { RADII, SPACING, useColors } from "../../styles/theme";
import AppText from "./AppText";

/** A number in the colour of `severity`, or in green for a defect that `isClosed`. */
export default function FindingNumber({ number, severity, isClosed = false, style }) {
  const colors = useColors();
  const backgroundColor = colors[isClosed ? "success" : (SEVERITY_TONES[severity] ?? "neutral")];
  return (
    <View style={[styles.circle, { backgroundColor }, style]}>
      <AppText variant="small" weight="bold" color="surface" maxFontSizeMultiplier={1.3}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: 26,
    height: 26,
    paddingHorizontal: SPACING.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
