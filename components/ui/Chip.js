import { View } from "react-native";

import { createStyles, LAYOUT, RADII, SIZES, SPACING } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A radio when `isSelected` is given, otherwise a button. It includes its own vertical spacing. */
export default function Chip({ label, icon, isSelected, color = "text", ...touchableProps }) {
  const styles = useStyles();
  const foreground = isSelected ? "background" : color;
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      style={styles.touchArea}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={17} color={foreground} />}
        <AppText variant="small" weight="semibold" color={foreground} style={LAYOUT.shrink}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  touchArea: { maxWidth: "100%", paddingVertical: SPACING.xs },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: SIZES.touchTarget,
    minHeight: 40,
    paddingHorizontal: SPACING.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
