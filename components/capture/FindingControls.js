import { useId, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { LAYOUT, SPACING, useColors } from "../../styles/theme";
import { findDefectType } from "../../domain/inspections/findings";
import { getSeverityOptions } from "../inspections/SeverityField";
import Chip from "../ui/Chip";
import SegmentedControl from "../ui/SegmentedControl";
import DefectTypeSheet from "./DefectTypeSheet";

const FADE_WIDTH = 18;

/** Fades a chip that the end of the scrolling row cuts off into the camera's background. */
function EdgeFade() {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0.2" stopColor={colors.black} stopOpacity={0} />
            <Stop offset="0.8" stopColor={colors.black} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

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
        <View style={LAYOUT.fill}>
          {/* The key scrolls a new first chip into view. */}
          <ScrollView
            key={chipIds[0]}
            horizontal
            role="radiogroup"
            aria-label="What did you find?"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={[styles.types, styles.scrollContent]}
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
          <EdgeFade />
        </View>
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
  scrollContent: { paddingRight: FADE_WIDTH },
  fade: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: FADE_WIDTH,
    pointerEvents: "none",
  },
});
