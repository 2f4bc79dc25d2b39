import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";

/** Sits below every screen, covering none of its controls, until the user captures or cancels. */
export default function ScreenshotBar({ onCapture, onCancel }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + SPACING.sm }]}>
      <IconButton icon="close" label="Cancel screenshot" color="onNavy" onPress={onCancel} />
      <AppText
        role="status"
        variant="small"
        color="onNavy"
        maxFontSizeMultiplier={1.2}
        style={styles.text}
      >
        Open the screen with the problem
      </AppText>
      <Button
        label="Capture"
        aria-label="Capture this screen"
        onPress={onCapture}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingRight: SPACING.lg,
    paddingLeft: SPACING.xs,
    backgroundColor: colors.navyRaised,
  },
  text: { flex: 1, marginRight: SPACING.sm },
  button: { paddingHorizontal: SPACING.lg },
}));
