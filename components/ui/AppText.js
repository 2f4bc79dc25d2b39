import { StyleSheet, Text } from "react-native";

import { FONTS, TYPOGRAPHY, useColors } from "../../styles/theme";

/** `variant` is a key of TYPOGRAPHY, `weight` a key of FONTS and `color` a palette key. */
export default function AppText({
  variant = "body",
  color = "text",
  weight,
  isTabular,
  isCentered,
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        weight && { fontFamily: FONTS[weight] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
