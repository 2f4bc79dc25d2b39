import { useState } from "react";
import { Platform } from "react-native";

import { convertToTypedValue, parseNumberInput } from "../../domain/form/numberInput";
import TextField from "./TextField";

// iOS's number pads have no minus key.
const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: "numbers-and-punctuation",
  default: "numeric",
});

/** A number checked against a `rule` of NUMBER_RULES. `onChange` gets null for invalid text. */
export default function NumberField({ rule, units, value, onChange, ...textFieldProps }) {
  const [typedText, setTypedText] = useState("");
  const parseText = (text) => ({ value: null, ...parseNumberInput(text, rule, units) });
  const storedText = value === null ? "" : String(convertToTypedValue(value, rule));
  // The user's spelling stays until something else changes the value.
  const text = parseText(typedText).value === value ? typedText : storedText;
  const unsignedKeyboardType = rule.isInteger ? "number-pad" : "decimal-pad";

  function changeText(newText) {
    setTypedText(newText);
    onChange(parseText(newText).value);
  }

  return (
    <TextField
      value={text}
      error={parseText(text).error}
      onChangeText={changeText}
      keyboardType={rule.min < 0 ? SIGNED_KEYBOARD_TYPE : unsignedKeyboardType}
      selectTextOnFocus
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}
