import { StyleSheet, View } from "react-native";

import { LIMITS } from "../../constants/catalog";
import { SPACING } from "../../styles/theme";
import { filterSuggestions } from "../../domain/form/autocomplete";
import FilterChips from "../ui/FilterChips";
import TextField from "./TextField";

/** A short text with one line of matching `suggestions` to tap. */
export default function SuggestionField({
  label,
  suggestions,
  value,
  onChange,
  ...textFieldProps
}) {
  const options = filterSuggestions(suggestions, value).map((text) => ({
    value: text,
    label: text,
  }));
  return (
    <View style={styles.field}>
      <TextField
        label={label}
        value={value}
        onChangeText={onChange}
        maxLength={LIMITS.maxLabelLength}
        {...textFieldProps}
      />
      {options.length > 0 && (
        <FilterChips label="Suggestions" options={options} value={value} onChange={onChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
