import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SPACING } from "../../styles/theme";
import Button from "./Button";
import { useFooterLayout } from "./useFooterLayout";

/** The bottom padding that keeps a list's last row clear of a FloatingButton. */
export const FLOATING_BUTTON_CLEARANCE = 96;

export default function FloatingButton({ icon = "add", ...buttonProps }) {
  const insets = useSafeAreaInsets();
  // A tab bar's height includes the inset.
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  const handleLayout = useFooterLayout(tabBarHeight - insets.bottom + SPACING.lg);
  return <Button icon={icon} onLayout={handleLayout} style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SPACING.lg,
    bottom: SPACING.lg,
    maxWidth: "90%",
    paddingHorizontal: 20,
    borderRadius: RADII.pill,
    boxShadow: "0 6px 16px rgba(37, 99, 235, 0.35)",
  },
});
