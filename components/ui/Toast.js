import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ColorSchemeContext, createStyles, RADII, SIZES, SPACING } from "../../styles/theme";
import AppText from "./AppText";
import Button from "./Button";
import { useKeyboardHeight } from "./useKeyboardHeight";

// Keeps the toast above a tab bar.
const MIN_BOTTOM_OFFSET = 88;

export default function Toast({ message, actionLabel, onAction, footerHeight }) {
  const styles = useStyles();
  const offset = Math.max(MIN_BOTTOM_OFFSET, footerHeight + SPACING.md);
  const bottom = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight()) + offset;
  return (
    <ColorSchemeContext value="dark">
      <View testID="toast" style={[styles.container, { bottom }]}>
        <View role="status" style={[styles.toast, !actionLabel && styles.passive]}>
          <AppText variant="small" color="onNavy" style={styles.message}>
            {message}
          </AppText>
          {actionLabel && <Button variant="plain" label={actionLabel} onPress={onAction} />}
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    width: "100%",
    maxWidth: 480,
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.card,
    backgroundColor: colors.navyRaised,
    boxShadow: "0 4px 16px rgba(0, 0, 0, 0.3)",
  },
  passive: { pointerEvents: "none" },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
