import { LABELS } from "../../constants/catalog";
import { SEVERITY_ICONS, SEVERITY_TONES } from "../../constants/severity";
import { createOptions } from "../../domain/reports/formatReport";
import Field from "../form/Field";
import SegmentedControl from "../ui/SegmentedControl";

/** The options of a SegmentedControl whose selected severity is `value`. */
export function getSeverityOptions(value) {
  return createOptions(LABELS.severity).map((option) => ({
    ...option,
    tone: SEVERITY_TONES[option.value],
    icon: option.value === value ? SEVERITY_ICONS[value] : undefined,
  }));
}

/** `defectType` is the catalog descriptor whose hint explains the chosen severity. */
export default function SeverityField({ value, defectType, onChange }) {
  const options = getSeverityOptions(value);
  const hint = defectType?.severityHints[value];
  return (
    <Field label="Severity" hint={hint && `Typically: ${hint.toLowerCase()}`}>
      <SegmentedControl label="Severity" options={options} value={value} onChange={onChange} />
    </Field>
  );
}
