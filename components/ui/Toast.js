import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ColorSchemeContext, createStyles, RADII, SIZES, SPACING } from "../../styles/theme";
import AppText from "./AppText";
import Button from "./Button";
import { useKeyboardHeight } from "./useKeyboardHeight";

// Keeps the toast above a footer or a tab bar.
const BOTTOM_OFFSET = 88;

export default function Toast({ message, actionLabel, onAction }) {
  const styles = useStyles();
  const bottom = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight()) + BOTTOM_OFFSET;
  return (
    <ColorSchemeContext value="dark">
      <View style={[styles.container, { bottom }]}>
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
