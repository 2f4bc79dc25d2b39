import { View } from "react-native";

import { createStyles, LAYOUT, RADII, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

/** A label on a photo. Its text scales less than a Badge's, so that it never hides the photo. */
export default function PhotoBadge({ icon, label, isAlert = false, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isAlert && styles.alert, style]}>
      {icon && <Icon name={icon} size={13} color="white" />}
      {label ? (
        <AppText
          variant="caption"
          weight="semibold"
          color="white"
          maxFontSizeMultiplier={1.2}
          style={LAYOUT.shrink}
        >
          {label}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    minHeight: 22,
    maxWidth: "100%",
    paddingHorizontal: 5,
    borderRadius: RADII.badge,
    backgroundColor: colors.photoOverlay,
  },
  alert: { backgroundColor: colors.dangerFill },
}));
