import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Keyboard, Platform, View } from "react-native";

import { createStyles, LAYOUT, RADII, SIZES, SPACING, useColors } from "../../styles/theme";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import Field from "./Field";

/** The iOS picker is a tall wheel, so it stays collapsed behind a row that shows the choice. */
function CollapsibleWheel({ label, selectedOption, isDisabled, children }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleWheel() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${selectedOption.label}`}
        aria-expanded={isExpanded}
        isDisabled={isDisabled}
        onPress={toggleWheel}
        style={styles.row}
      >
        <AppText
          color={selectedOption.value === null ? "textSecondary" : "text"}
          style={LAYOUT.fill}
        >
          {selectedOption.label}
        </AppText>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && !isDisabled && children}
    </>
  );
}

/**
 * One choice from a long list of `{value, label}` options, in the system's picker. Its first item
 * is `placeholder`, which stands for null.
 */
export default function PickerField({
  label,
  hint,
  error,
  placeholder = "Not set",
  options,
  value,
  onChange,
  isDisabled = false,
}) {
  const styles = useStyles();
  const colors = useColors();
  const items = [{ value: null, label: placeholder }, ...options];
  const selectedOption = items.find((item) => item.value === value) ?? items[0];

  // The picker's values must be strings or numbers, so each item is identified by its index.
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      enabled={!isDisabled}
      selectedValue={items.indexOf(selectedOption)}
      onValueChange={(_value, index) => onChange(items[index].value)}
      dropdownIconColor={colors.textSecondary}
      style={styles.picker}
      itemStyle={styles.wheelItem}
    >
      {items.map((item, index) => (
        <Picker.Item key={item.value} value={index} label={item.label} />
      ))}
    </Picker>
  );

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[styles.box, error && styles.invalid]}>
        {Platform.OS === "ios" ? (
          <CollapsibleWheel label={label} selectedOption={selectedOption} isDisabled={isDisabled}>
            {picker}
          </CollapsibleWheel>
        ) : (
          picker
        )}
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.input,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.md,
  },
  picker: { minHeight: SIZES.button, color: colors.text },
  wheelItem: { fontSize: 18, color: colors.text },
}));
