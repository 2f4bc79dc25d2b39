import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, LAYOUT, RADII, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";

// Clears a screen's footer or tab bar, which the user needs in order to navigate.
const BOTTOM_OFFSET = 92;

/** Floats above every screen until the user captures one or cancels. */
export default function ScreenshotBar({ onCapture, onCancel }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <IconButton icon="close" label="Cancel screenshot" color="onNavy" onPress={onCancel} />
      <AppText
        role="status"
        variant="small"
        color="onNavy"
        maxFontSizeMultiplier={1.2}
        style={LAYOUT.fill}
      >
        Open the screen with the problem
      </AppText>
      <Button label="Capture" aria-label="Capture this screen" onPress={onCapture} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingLeft: SPACING.xs,
    borderRadius: RADII.sheet,
    backgroundColor: colors.navyRaised,
    boxShadow: "0 4px 16px rgba(0, 0, 0, 0.3)",
  },
}));
