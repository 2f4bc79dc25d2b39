import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles/theme";
import { getSeverityOptions } from "../inspections/SeverityField";
import Chip from "../ui/Chip";
import SegmentedControl from "../ui/SegmentedControl";
import DefectTypeChips from "./DefectTypeChips";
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
      <View style={styles.row}>
        {/* The key scrolls a new first chip into view. */}
        <DefectTypeChips
          key={chipIds[0]}
          defectTypeIds={chipIds}
          value={defectType}
          onChange={(id) => onChange({ defectType: id })}
        />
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
  row: { flexDirection: "row", gap: SPACING.sm },
});
