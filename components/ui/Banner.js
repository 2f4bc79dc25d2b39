import { StyleSheet, View } from "react-native";

import { RADII, SPACING, useColors } from "../../styles/theme";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";
import { useIsTextOversized } from "./useIsTextOversized";

export default function Banner({
  tone = "warning",
  icon = "alert-circle-outline",
  title,
  message,
  actionLabel,
  onAction,
  style,
}) {
  const colors = useColors();
  const isStacked = useIsTextOversized();
  return (
    <View
      role={tone === "error" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <View style={[styles.body, isStacked && styles.stackedBody]}>
        <Icon name={icon} color={tone} />
        <AppText variant="small" color={tone} style={styles.text}>
          {title ? (
            <AppText variant="small" weight="bold" color={tone}>
              {title}
            </AppText>
          ) : null}
          {title && message ? " " : null}
          {message}
        </AppText>
      </View>
      {onAction && <Button variant="plain" label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    borderRadius: RADII.card,
  },
  body: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
  },
  stackedBody: { flexBasis: "100%" },
  text: { flex: 1 },
});
