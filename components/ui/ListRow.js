import { StyleSheet, View } from "react-native";

import { LAYOUT, SIZES, SPACING } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";
import { useIsTextOversized } from "./useIsTextOversized";

/**
 * A row of a card. A pressable row ends in a chevron unless it has a `badge` or `trailing` (null
 * for none). `action` (a plain button) or `control` (a stepper or an input) sits beside the
 * pressable area. With oversized text, `value`, `badge`, `action` and `control` move below the
 * title. A disabled row keeps its subtitle readable, because that gives the reason.
 */
export default function ListRow({
  title,
  subtitle,
  value,
  badge,
  icon,
  leading,
  trailing,
  action,
  control,
  color = "text",
  isDisabled = false,
  onPress,
  ...touchableProps
}) {
  const isStacked = useIsTextOversized();
  const iconColor = isDisabled || color === "text" ? "textSecondary" : color;
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />;
  const content = (
    <>
      {icon ? <Icon name={icon} color={iconColor} /> : leading}
      <View style={styles.texts}>
        <AppText weight="semibold" color={color} style={isDisabled && LAYOUT.disabled}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {value && isStacked ? <AppText isTabular>{value}</AppText> : null}
        {badge && isStacked ? <View style={styles.stackedBadge}>{badge}</View> : null}
      </View>
      {value && !isStacked ? (
        <AppText isTabular style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {!isStacked && badge}
      {trailing === undefined && !action && !badge ? chevron : trailing}
    </>
  );
  const hasAction = Boolean(action || control);
  const isRow = !(hasAction && isStacked);
  const bodyStyle = [styles.body, isRow && [LAYOUT.fill, hasAction && styles.bodyBesideAction]];

  return (
    <View style={isRow && styles.row}>
      {onPress ? (
        <Touchable disabled={isDisabled} onPress={onPress} style={bodyStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  body: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.md,
  },
  bodyBesideAction: { paddingRight: 0 },
  texts: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 0, maxWidth: "50%", textAlign: "right" },
  stackedBadge: { alignItems: "flex-start", paddingTop: SPACING.xs },
  action: { alignItems: "flex-end", paddingRight: 2 },
  control: {
    alignItems: "flex-end",
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.card,
  },
});
