import { StyleSheet } from "react-native";

import { RADII, SPACING } from "../../styles/theme";
import Button from "./Button";

/** The bottom padding that keeps a list's last row clear of a FloatingButton. */
export const FLOATING_BUTTON_CLEARANCE = 96;

export default function FloatingButton({ icon = "add", ...buttonProps }) {
  return <Button icon={icon} style={styles.button} {...buttonProps} />;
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
