import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles/theme";
import Chip from "../ui/Chip";
import Field from "./Field";

/**
 * One choice among `{value, label}` options. With `collapsedCount`, only that many options and the
 * selected one show until the user presses More.
 */
export default function ChipField({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  collapsedCount = Infinity,
  isDisabled,
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOptions = options.filter(
    (option, index) => isExpanded || index < collapsedCount || option.value === value,
  );
  return (
    <Field label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {visibleOptions.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
          />
        ))}
        {visibleOptions.length < options.length && !isDisabled && (
          <Chip label="More" color="link" onPress={() => setIsExpanded(true)} />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm, marginVertical: -2 },
});
