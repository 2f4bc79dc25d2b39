import { StyleSheet } from "react-native";

import { SPACING } from "../../styles/theme";
import AppText from "./AppText";

export default function SectionTitle({ children }) {
  return (
    <AppText
      role="heading"
      variant="small"
      weight="semibold"
      color="textSecondary"
      style={styles.title}
    >
      {children}
    </AppText>
  );
}

// The negative margin keeps the title closer to its section than to the one above.
const styles = StyleSheet.create({ title: { marginTop: SPACING.xs, marginBottom: -SPACING.xs } });
