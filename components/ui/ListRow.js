import { StyleSheet, View } from "react-native";

import { SIZES, SPACING } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/**
 * A row of a card. A pressable row ends in a chevron unless `trailing` is given (null for none).
 * `action` is a separate control beside the pressable area.
 */
export default function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  action,
  color = "text",
  onPress,
  ...touchableProps
}) {
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />;
  const content = (
    <>
      {icon ? <Icon name={icon} color={color === "text" ? "textSecondary" : color} /> : leading}
      <View style={styles.texts}>
        <AppText weight="semibold" color={color}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing === undefined && !action ? chevron : trailing}
    </>
  );
  const bodyStyle = [styles.body, action && styles.bodyBesideAction];

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={bodyStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.md,
  },
  bodyBesideAction: { paddingRight: 0 },
  texts: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 100, maxWidth: "55%", minWidth: "20%", textAlign: "right" },
  action: { paddingRight: 2 },
});
