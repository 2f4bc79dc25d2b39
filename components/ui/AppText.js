import { Children, Fragment } from "react";
import { StyleSheet, Text } from "react-native";

import { bindUnits } from "../../domain/measurements/formatQuantity";
import { FONTS, TYPOGRAPHY, useColors } from "../../styles/theme";

function bindChildUnits(children) {
  return Children.map(children, (child) => {
    if (child?.type === Fragment) return bindChildUnits(child.props.children);
    return typeof child === "string" ? bindUnits(child) : child;
  });
}

/**
 * `variant` is a key of TYPOGRAPHY, `weight` a key of FONTS and `color` a palette key. A line never
 * breaks between a number and its unit, except in `selectable` text, which must copy as typed.
 */
export default function AppText({
  variant = "body",
  color = "text",
  weight,
  isTabular,
  isCentered,
  style,
  children,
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
    >
      {textProps.selectable ? children : bindChildUnits(children)}
    </Text>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
