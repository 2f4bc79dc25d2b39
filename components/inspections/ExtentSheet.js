import { useState } from "react";

import { LABELS } from "../../constants/catalog";
import { findDefectType } from "../../domain/inspections/findings";
import {
  getDefaultUnit,
  getUnitKind,
  parseMeasurement,
} from "../../domain/measurements/measurement";
import MeasurementField from "../form/MeasurementField";
import Button from "../ui/Button";
import SegmentedControl from "../ui/SegmentedControl";
import Sheet from "../ui/Sheet";

export default function ExtentSheet({ finding, units, onChange, onClose }) {
  const defaultKind = getUnitKind(findDefectType(finding.defectType)?.unit ?? "ft");
  const [unit, setUnit] = useState(finding.unit ?? getDefaultUnit(defaultKind, units));
  const [text, setText] = useState(String(finding.qty ?? ""));
  const { qty = null, error } =
    text.trim() === "" ? {} : parseMeasurement(text, { kind: getUnitKind(unit), unit });

  const userUnits = ["length", "area", "count"].map((kind) => getDefaultUnit(kind, units));
  const unitOptions = [...new Set([...userUnits, finding.unit ?? unit])].map((value) => ({
    value,
    label: LABELS.unit[value],
  }));

  function saveAndClose() {
    if (!error) onChange({ qty, unit: qty === null ? null : unit });
    onClose();
  }

  return (
    <Sheet
      title="Extent"
      onClose={saveAndClose}
      footer={<Button label="Save extent" isDisabled={Boolean(error)} onPress={saveAndClose} />}
    >
      <SegmentedControl label="Unit" options={unitOptions} value={unit} onChange={setUnit} />
      <MeasurementField
        label="How much?"
        autoFocus
        unit={unit}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
