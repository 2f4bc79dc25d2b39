import { View } from "react-native";

import { createStyles, LAYOUT, SPACING } from "../../styles/theme";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

/**
 * A bottom bar of `actions`: `{label, icon, color?, ...Touchable props}`. Falsy entries are skipped.
 * Like a tab bar's, its labels scale little, so that the bar keeps its height.
 */
export default function ActionBar({ actions, bottomInset = 0, ...viewProps }) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <View style={[LAYOUT.contentWidth, styles.actions]} {...viewProps}>
        {actions.filter(Boolean).map(({ label, icon, color = "text", ...touchableProps }) => (
          <Touchable key={label} aria-label={label} style={styles.action} {...touchableProps}>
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
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  actions: { flexDirection: "row" },
  action: { flex: 1, alignItems: "center", gap: 2, paddingVertical: SPACING.sm },
}));
