import { ActivityIndicator, StyleSheet } from "react-native";

import { LAYOUT, RADII, SIZES, SPACING, useColors } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "linkTint", foreground: "link" },
  neutral: { background: "muted", foreground: "text" },
  danger: { background: "dangerFill", foreground: "onPrimary" },
  plain: { foreground: "link" },
  plainDanger: { foreground: "error" },
};

export default function Button({
  label,
  icon,
  variant = "primary",
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        background ? { backgroundColor: colors[background] } : styles.plain,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <AppText weight="semibold" color={foreground} isCentered style={LAYOUT.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minWidth: SIZES.touchTarget,
    maxWidth: "100%",
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  plain: { minHeight: SIZES.touchTarget },
});
