import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { LAYOUT, SPACING } from "../../styles/theme";
import { findDefectType } from "../../domain/inspections/findings";
import { getSeverityOptions } from "../inspections/SeverityField";
import Chip from "../ui/Chip";
import SegmentedControl from "../ui/SegmentedControl";
import DefectTypeSheet from "./DefectTypeSheet";

/** The camera's defect type and severity. `finding` is null until one of them is chosen. */
export default function FindingControls({ finding, defectTypeIds, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { defectType, severity } = finding ?? {};
  const chipIds =
    !defectType || defectTypeIds.includes(defectType)
      ? defectTypeIds
      : [defectType, ...defectTypeIds];

  function selectFromSheet(defectTypeId) {
    setIsSheetOpen(false);
    onChange({ defectType: defectTypeId });
  }

  return (
    <View style={styles.controls}>
      <View style={styles.types}>
        {/* The key scrolls a new first chip into view. */}
        <ScrollView
          key={chipIds[0]}
          horizontal
          role="radiogroup"
          aria-label="What did you find?"
          showsHorizontalScrollIndicator={false}
          style={LAYOUT.fill}
          contentContainerStyle={styles.types}
        >
          {chipIds.map((id) => (
            <Chip
              key={id}
              label={findDefectType(id)?.label ?? "Other"}
              isSelected={id === defectType}
              onPress={() => onChange({ defectType: id })}
            />
          ))}
        </ScrollView>
        <Chip label="More" aria-label="More defect types" onPress={() => setIsSheetOpen(true)} />
      </View>
      <SegmentedControl
        label="Severity"
        options={getSeverityOptions(severity)}
        value={severity}
        onChange={(value) => onChange({ severity: value })}
      />
      {isSheetOpen && (
        <DefectTypeSheet
          value={defectType}
          onSelect={selectFromSheet}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs },
  types: { flexDirection: "row", gap: SPACING.sm },
});
