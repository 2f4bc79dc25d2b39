import { useRef, useState } from "react";
import { View } from "react-native";

import { LIMITS } from "../../constants/catalog";
import { createStyles, RADII, SIZES, SPACING } from "../../styles/theme";
import { formatQuantity } from "../../domain/measurements/formatQuantity";
import { getUnitKind, parseMeasurement } from "../../domain/measurements/measurement";
import AppText from "../ui/AppText";
import Touchable from "../ui/Touchable";
import TextField from "./TextField";

const KEYS = [
  { label: "Feet", text: "'", kinds: ["area", "length"] },
  { label: "Inches", text: '"', kinds: ["area", "length"] },
  { label: "Times", text: " x ", kinds: ["area", "length", "count"] },
  { label: "Plus", text: " + ", kinds: ["area", "length", "count"] },
  { label: "Minus", text: " - ", kinds: ["area", "length", "count"] },
  { label: "Squares", text: " sq", kinds: ["area"] },
];

const EXAMPLES = {
  sq_ft: `120'6" x 80, or 96 sq`,
  sq_m: "36.5 x 24",
  ft: `42'6", or 120 + 80`,
  m: "12.5, or 36 + 24",
  each: "6",
};

/** A quantity expression with its parsed value and the keys that a number pad lacks. */
export default function MeasurementField({ unit, value, onChangeText, ...textFieldProps }) {
  const styles = useStyles();
  const inputRef = useRef(null);
  // Offsets from the end of the text, where a native input keeps its caret when the text changes.
  const [selectionOffsets, setSelectionOffsets] = useState({ start: 0, end: 0 });
  const textLengthRef = useRef(value.length);
  const kind = getUnitKind(unit);
  const { qty, error } = value.trim() === "" ? {} : parseMeasurement(value, { kind, unit });

  function changeText(text) {
    textLengthRef.current = text.length;
    onChangeText(text);
  }

  function trackSelection({ nativeEvent: { selection } }) {
    const getOffset = (index) => Math.max(textLengthRef.current - index, 0);
    setSelectionOffsets({ start: getOffset(selection.start), end: getOffset(selection.end) });
  }

  function insertText(text) {
    const before = value.slice(0, value.length - selectionOffsets.start);
    const after = value.slice(value.length - selectionOffsets.end);
    changeText(`${before}${text}${after}`.slice(0, LIMITS.maxExpressionLength));
    setSelectionOffsets({ start: after.length, end: after.length });
    inputRef.current.focus();
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={inputRef}
        value={value}
        onChangeText={changeText}
        onSelectionChange={trackSelection}
        error={error}
        hint={
          qty ? (
            <AppText weight="semibold" color="link">{`= ${formatQuantity(qty, unit)}`}</AppText>
          ) : (
            `For example ${EXAMPLES[unit]}`
          )
        }
        inputMode="decimal"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={LIMITS.maxExpressionLength}
        {...textFieldProps}
      />
      <View style={styles.keys}>
        {KEYS.filter((key) => key.kinds.includes(kind)).map((key) => (
          <Touchable
            key={key.label}
            aria-label={key.label}
            onPress={() => insertText(key.text)}
            style={styles.key}
          >
            <AppText variant="title" weight="semibold" maxFontSizeMultiplier={1.3}>
              {key.text.trim()}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: SPACING.sm },
  keys: { flexDirection: "row", gap: SPACING.xs },
  key: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.input,
    backgroundColor: colors.muted,
  },
}));
