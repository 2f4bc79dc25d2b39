import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, LAYOUT, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import DoubleTapGuard from "../ui/DoubleTapGuard";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

function Action({
  label,
  icon,
  isSelected,
  color = isSelected ? "link" : "text",
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.action, isSelected && styles.selected]}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color={color} />
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        isCentered
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/**
 * A bottom bar of `actions`: `{label, icon, color?, isSelected?, isDisabled?, onPress}`. Falsy
 * entries are skipped. Like a tab bar's, its labels scale little, so that it keeps its height.
 */
export default function ActionBar({ actions, isAboveFooter = false, ...viewProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, !isAboveFooter && { paddingBottom: insets.bottom }]}>
      <View style={[LAYOUT.contentWidth, styles.actions]} {...viewProps}>
        {actions.filter(Boolean).map((action) => (
          <Action key={action.icon} {...action} />
        ))}
      </View>
      <DoubleTapGuard />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  actions: { flexDirection: "row" },
  action: { flex: 1, alignItems: "center", gap: 2, paddingVertical: SPACING.sm },
  selected: { backgroundColor: colors.linkTint },
}));
