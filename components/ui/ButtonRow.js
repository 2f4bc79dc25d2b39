import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles/theme";

/** Buttons side by side. They stack when their labels do not fit on one line. */
export default function ButtonRow({ children }) {
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={[styles.cell, buttons.length === 2 && styles.half]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: "100%" },
  half: { minWidth: "38%" },
});
