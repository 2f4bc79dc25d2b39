import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { LAYOUT, SPACING } from "../../styles/theme";
import { findDefectType } from "../../domain/inspections/findings";
import Chip from "../ui/Chip";

const CHIP_GAP = SPACING.sm;

/** Returns the width of the leading chips that fit in `availableWidth`; undefined if none does. */
function getFittingWidth(chipWidths, availableWidth) {
  let fittingWidth;
  let rightEdge = -CHIP_GAP;
  for (const chipWidth of chipWidths) {
    rightEdge += CHIP_GAP + chipWidth;
    if (rightEdge <= availableWidth) fittingWidth = rightEdge;
  }
  return fittingWidth;
}

/** One scrolling line of defect types. It ends with a whole chip, so that none is cut off at rest. */
export default function DefectTypeChips({ defectTypeIds, value, onChange }) {
  const [availableWidth, setAvailableWidth] = useState(0);
  const [widthsById, setWidthsById] = useState({});
  const chipWidths = defectTypeIds.map((id) => widthsById[id] ?? Infinity);

  function storeWidth(id, { width }) {
    setWidthsById((previous) => ({ ...previous, [id]: width }));
  }

  return (
    <View
      style={LAYOUT.fill}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="What did you find?"
        showsHorizontalScrollIndicator={false}
        style={{ width: getFittingWidth(chipWidths, availableWidth) }}
        contentContainerStyle={styles.chips}
      >
        {defectTypeIds.map((id) => (
          <Chip
            key={id}
            label={findDefectType(id)?.label ?? "Other"}
            isSelected={id === value}
            onLayout={({ nativeEvent }) => storeWidth(id, nativeEvent.layout)}
            onPress={() => onChange(id)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { gap: CHIP_GAP } });
