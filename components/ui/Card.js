import { Children } from "react";
import { View } from "react-native";

import { createStyles, RADII, SPACING } from "../../styles/theme";
import Touchable from "./Touchable";

/**
 * `layout` is "padded" (padding and a gap), "rows" (a divider between children) or "flush".
 * With `onPress` the whole card is a button.
 */
export default function Card({ layout = "padded", onPress, style, children, ...viewProps }) {
  const styles = useStyles();
  const cardStyle = [styles.card, layout === "padded" && styles.padded, style];
  const content =
    layout === "rows"
      ? Children.toArray(children).map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divider}>
            {child}
          </View>
        ))
      : children;

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle} {...viewProps}>
      {content}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  padded: { gap: SPACING.sm, padding: SPACING.card },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
