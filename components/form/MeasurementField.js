import { useRef, useState } from "react";
import { View } from "react-native";

import { LIMITS } from "../../constants/catalog";
import { createStyles, RADII, SIZES, SPACING } from "../../styles/theme";
import { formatQuantity } from "../../domain/measurements/formatQuantity";
import { getUnitKind, parseMeasurement } from "../../domain/measurements/measurement";
import { MEASUREMENT_KEY_ROWS } from "../../domain/measurements/measurementKeys";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import Touchable from "../ui/Touchable";
import TextField from "./TextField";

const EXAMPLES = {
  sq_ft: `120'6" x 80, or 96 sq`,
  sq_m: "36.5 x 24",
  ft: `42'6", or 120 + 80`,
  m: "12.5, or 36 + 24",
  each: "6",
};

function MeasurementKey({ label, caption, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.key}>
      <AppText
        variant={caption.length > 2 ? "caption" : "title"}
        weight="semibold"
        maxFontSizeMultiplier={1.2}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

/** A quantity expression with its parsed value, its readings to choose from, and the keys that a number pad lacks. */
export default function MeasurementField({ unit, value, onChangeText, ...textFieldProps }) {
  const styles = useStyles();
  const inputRef = useRef(null);
  // Offsets from the end of the text, where a native input keeps its caret when the text changes.
  const [selectionOffsets, setSelectionOffsets] = useState({ start: 0, end: 0 });
  // Null until the user switches keyboards.
  const [inputMode, setInputMode] = useState(null);
  const textLengthRef = useRef(value.length);
  const kind = getUnitKind(unit);
  const { qty, error, readings } =
    value.trim() === "" ? {} : parseMeasurement(value, { kind, unit });

  const hasLetters = inputMode === "text";
  const keyboardKey = {
    label: hasLetters ? "Number pad" : "Full keyboard",
    caption: hasLetters ? "123" : "ABC",
    onPress: () => setInputMode(hasLetters ? "decimal" : "text"),
  };
  const keyRows = MEASUREMENT_KEY_ROWS.map((keys) =>
    keys
      .filter(({ kinds }) => kinds.includes(kind))
      .map(({ label, text, caption = text.trim() }) => ({
        label,
        caption,
        onPress: () => insertText(text),
      })),
  ).filter((keys) => keys.length > 0);
  keyRows.at(-1).push(keyboardKey);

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
        // A focused input keeps its keyboard, so a new mode needs a new input.
        key={inputMode}
        ref={inputRef}
        value={value}
        onChangeText={changeText}
        onSelectionChange={trackSelection}
        error={readings ? `${error} Tap the one you mean.` : error}
        hint={
          qty ? (
            <AppText weight="semibold" color="link">{`= ${formatQuantity(qty, unit)}`}</AppText>
          ) : (
            `For example ${EXAMPLES[unit]}`
          )
        }
        inputMode={inputMode ?? "decimal"}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={LIMITS.maxExpressionLength}
        {...textFieldProps}
        {...(inputMode && { autoFocus: true })}
      />
      {readings && (
        <Card layout="rows">
          {readings.map((reading) => (
            <ListRow
              key={reading.text}
              title={reading.text}
              color="link"
              value={formatQuantity(reading.qty, unit)}
              onPress={() => changeText(reading.text)}
            />
          ))}
        </Card>
      )}
      <View style={styles.keyRows}>
        {keyRows.map((keys, index) => (
          <View key={index} style={styles.keys}>
            {keys.map((key) => (
              <MeasurementKey key={key.label} {...key} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: SPACING.sm },
  keyRows: { gap: SPACING.xs },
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
