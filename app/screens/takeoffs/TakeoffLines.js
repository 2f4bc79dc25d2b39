import Stepper from "../../../components/form/Stepper";
import { LABELS, LIMITS } from "../../../constants/catalog";
import { TAKEOFF_KIND_ICONS } from "../../../constants/reports";
import { TAKEOFF_LABELS } from "../../../constants/autocomplete";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { getDefaultUnit } from "../../../domain/measurements/measurement";
import { NUMBER_RULES } from "../../../domain/form/numberInput";
import {
  completeItemChanges,
  createTakeoffItem,
  describeItem,
  getItemExpression,
} from "../../../domain/takeoffs/takeoffItems";
import EditableLines from "../reports/EditableLines";

const DEDUCTION_OPTIONS = [
  { value: false, label: "Add", icon: "add" },
  { value: true, label: "Deduct", icon: "remove" },
];

function renderCountStepper(item, title, onChange) {
  return (
    <Stepper
      label={title}
      value={item.qty ?? 0}
      min={1}
      max={LIMITS.maxQuantity}
      onChange={(qty) => onChange({ qty, expression: "" })}
    />
  );
}

function getItemFields(item, labels) {
  const unitOptions = ["imperial", "metric"]
    .map((units) => getDefaultUnit(item.kind, units))
    .map((unit) => ({ value: unit, label: LABELS.unit[unit] }));
  return [
    { name: "label", type: "autocomplete", label: "Label", candidates: labels },
    {
      name: "expression",
      type: "measurement",
      label: "Quantity",
      unit: item.unit,
      value: getItemExpression(item),
    },
    item.kind !== "count" && {
      name: "unit",
      type: "segments",
      label: "Measured in",
      options: unitOptions,
    },
    { name: "isDeduction", type: "segments", label: "In the total", options: DEDUCTION_OPTIONS },
    {
      name: "wastePercent",
      type: "number",
      label: "Waste (%)",
      placeholder: "0",
      rule: NUMBER_RULES.wastePercent,
    },
  ].filter(Boolean);
}

export default function TakeoffLines({ editor, kind }) {
  const { units } = usePreferences();
  const isOfKind = (item) => item.kind === kind;
  const getUsedLabels = (openItem) =>
    editor.report.items
      .filter((item) => isOfKind(item) && item !== openItem)
      .map((item) => item.label);
  return (
    <EditableLines
      editor={editor}
      listName="items"
      icon={TAKEOFF_KIND_ICONS[kind]}
      title={LABELS.takeoffKind[kind]}
      noun={kind}
      emptyLine={createTakeoffItem(getDefaultUnit(kind, units))}
      includesLine={isOfKind}
      describeLine={describeItem}
      renderControl={kind === "count" ? renderCountStepper : undefined}
      completeChanges={completeItemChanges}
      getFields={(item) => getItemFields(item, [...getUsedLabels(item), ...TAKEOFF_LABELS[kind]])}
    />
  );
}
