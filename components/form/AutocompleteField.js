import { StyleSheet, View } from "react-native";

import { LIMITS } from "../../constants/catalog";
import { SPACING } from "../../styles/theme";
import { filterCompletions } from "../../domain/form/autocomplete";
import FilterChips from "../ui/FilterChips";
import TextField from "./TextField";

/** A short text with one line of matching `candidates` to tap. */
export default function AutocompleteField({
  label,
  candidates,
  value,
  onChange,
  ...textFieldProps
}) {
  const options = filterCompletions(candidates, value).map((text) => ({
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
