import { useEffect, useState } from "react";
import { Platform } from "react-native";

import { convertToTypedValue, parseNumberInput } from "../../domain/form/numberInput";
import TextField from "./TextField";

// iOS's number pads have no minus key.
const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: "numbers-and-punctuation",
  default: "numeric",
});

/**
 * A number checked against a `rule` of NUMBER_RULES. While its text is invalid, the value is the one
 * from before the edit. `onErrorChange`, whose identity must be stable, gets the message or
 * undefined; with `isErrorHidden` the caller shows it.
 */
export default function NumberField({
  rule,
  units,
  value,
  onChange,
  onErrorChange,
  isErrorHidden,
  ...textFieldProps
}) {
  // `{text, value, earlierValue}`. The user's spelling stays until something else changes the value.
  const [lastEdit, setLastEdit] = useState(null);
  const edit = lastEdit?.value === value ? lastEdit : null;
  const storedText = value === null ? "" : String(convertToTypedValue(value, rule));
  const error = edit ? parseNumberInput(edit.text, rule, units).error : undefined;
  const unsignedKeyboardType = rule.isInteger ? "number-pad" : "decimal-pad";

  useEffect(() => {
    onErrorChange?.(error);
    return () => onErrorChange?.(undefined);
  }, [error, onErrorChange]);

  function changeText(text) {
    // Typing 240 passes through 24, so the last valid text is not what the user had before.
    const earlierValue = edit ? edit.earlierValue : value;
    const { value: newValue = earlierValue } = parseNumberInput(text, rule, units);
    setLastEdit({ text, value: newValue, earlierValue });
    onChange(newValue);
  }

  return (
    <TextField
      value={edit?.text ?? storedText}
      error={isErrorHidden ? undefined : error}
      onChangeText={changeText}
      onBlur={() => setLastEdit(edit && { ...edit, earlierValue: value })}
      keyboardType={rule.min < 0 ? SIGNED_KEYBOARD_TYPE : unsignedKeyboardType}
      selectTextOnFocus
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}
