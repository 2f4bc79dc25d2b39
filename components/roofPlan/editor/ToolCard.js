import { StyleSheet, View } from "react-native";

import { LAYOUT, SPACING } from "../../../styles/theme";
import AppText from "../../ui/AppText";
import Card from "../../ui/Card";
import IconButton from "../../ui/IconButton";

/** The tools for what is selected on an editor's plan. */
export default function ToolCard({ title, hint, onClose, children }) {
  return (
    <Card style={styles.card}>
      <View style={LAYOUT.row}>
        <View style={LAYOUT.fill}>
          <AppText role="heading" weight="semibold">
            {title}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {hint}
          </AppText>
        </View>
        <IconButton
          icon="close"
          label="Deselect"
          color="textSecondary"
          onPress={onClose}
          style={styles.close}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  close: { marginRight: -SPACING.sm },
});
