import { StyleSheet, View } from "react-native";

import { createStyles, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

/** Fills the frame of a photo whose file is unavailable. */
export default function PhotoPlaceholder({ icon, label, isLarge = false }) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Icon name={icon} size={isLarge ? 36 : 20} color="textSecondary" />
      {label ? (
        <AppText
          variant={isLarge ? "body" : "caption"}
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={isLarge ? 2 : 1}
        >
          {label}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    padding: SPACING.xs,
    backgroundColor: colors.muted,
  },
}));
