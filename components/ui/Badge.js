import { StyleSheet, View } from "react-native";

import { LAYOUT, RADII, SPACING, useColors } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** `tone` is "link", "error", "warning", "neutral", "success", "ai", or "overlay" on a photo. */
export default function Badge({ label, icon, tone = "neutral", style }) {
  const colors = useColors();
  const foreground = tone === "overlay" ? "white" : tone;
  const backgroundColor = tone === "overlay" ? colors.photoOverlay : colors[`${tone}Tint`];
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="caption" weight="semibold" color={foreground} style={LAYOUT.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    maxWidth: "100%",
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.badge,
  },
});
