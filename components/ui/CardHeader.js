import { StyleSheet, View } from "react-native";

import { SIZES, SPACING } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** The first row of a card. `action` is a plain Button or an IconButton. */
export default function CardHeader({ icon, title, detail, action }) {
  return (
    <View style={styles.header}>
      {icon && <Icon name={icon} color="textSecondary" />}
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
        {detail ? <AppText variant="small" color="textSecondary">{` · ${detail}`}</AppText> : null}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.card,
    paddingRight: 2,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
});
