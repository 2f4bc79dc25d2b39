import { View } from "react-native";

import { createStyles, LAYOUT, RADII, SIZES, SPACING, useColors } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `options` are `{value, label, icon?, tone?}`. A selected option with a tone is filled with it. */
export default function SegmentedControl({ label, options, value, onChange, isDisabled }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const selectedColor = option.tone ? "surface" : "text";
        const color = isSelected ? selectedColor : "textSecondary";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View
              style={[
                styles.segment,
                isSelected && [
                  styles.selected,
                  { backgroundColor: colors[option.tone ?? "selectedSegment"] },
                ],
              ]}
            >
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <AppText
                variant="small"
                weight="semibold"
                color={color}
                isCentered
                maxFontSizeMultiplier={1.4}
                style={LAYOUT.shrink}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: "row", borderRadius: RADII.card, backgroundColor: colors.muted },
  touchArea: { flex: 1, minHeight: SIZES.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.input,
  },
  selected: { boxShadow: "0 1px 2px rgba(0, 0, 0, 0.18)" },
}));
