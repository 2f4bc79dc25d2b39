import { useContext, useState } from "react";
import { TextInput } from "react-native";

import { createStyles, FONTS, RADII, SIZES, SPACING, useColors } from "../../styles/theme";
import { formatCount } from "../../domain/measurements/formatQuantity";
import { CanAutoFocusContext } from "../ui/CanAutoFocusContext";
import Field from "./Field";

// The share of maxLength from which the remaining character count is shown.
const COUNTER_THRESHOLD = 0.9;

/** `isBare` drops the visible label and the border, for an input that is a row of a card. */
export default function TextField({
  label,
  hint,
  error,
  isBare = false,
  autoFocus = false,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const canAutoFocus = useContext(CanAutoFocusContext);
  const [isFocused, setIsFocused] = useState(false);
  const { value = "", maxLength, multiline } = inputProps;
  const isNearLimit = multiline && value.length >= maxLength * COUNTER_THRESHOLD;

  return (
    <Field
      label={isBare ? null : label}
      hint={isNearLimit ? `${formatCount(maxLength - value.length, "character")} left` : hint}
      error={error}
      style={[isBare && styles.bareField, style]}
    >
      <TextInput
        // autoFocus acts only on a new native view.
        key={autoFocus && !canAutoFocus ? "deferred" : "ready"}
        autoFocus={autoFocus && canAutoFocus}
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          !isBare && [styles.box, isFocused && styles.focused, error && styles.invalid],
          multiline && (isBare ? styles.bareMultiline : styles.multiline),
          inputStyle,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
  box: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error, outlineWidth: 1 },
  multiline: { minHeight: 96, lineHeight: 22, textAlignVertical: "top" },
  bareMultiline: { minHeight: 66, lineHeight: 22, textAlignVertical: "top" },
  bareField: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.md },
}));
