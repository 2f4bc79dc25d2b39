import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles/theme";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";

/** `saveState` is "saved", "saving" or "failed". */
export default function SaveIndicator({ saveState, onRetry }) {
  if (saveState === "failed") {
    return <Button variant="plainDanger" icon="refresh" label="Not saved" onPress={onRetry} />;
  }
  const isSaved = saveState === "saved";
  return (
    <View style={styles.indicator}>
      <Icon
        name={isSaved ? "checkmark-circle" : "ellipse-outline"}
        size={16}
        color={isSaved ? "success" : "textSecondary"}
      />
      <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {isSaved ? "Saved" : "Saving"}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    minWidth: 88,
    paddingHorizontal: SPACING.sm,
  },
});
