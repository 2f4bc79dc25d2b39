import { StyleSheet, View } from "react-native";

import NumberField from "../../../components/form/NumberField";
import Stepper from "../../../components/form/Stepper";
import AppText from "../../../components/ui/AppText";
import { LABELS, LIMITS } from "../../../constants/catalog";
import { COMMON_MATERIALS, COMMON_TRADES } from "../../../constants/autocomplete";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { LAYOUT, SIZES } from "../../../styles/theme";
import {
  describeCrew,
  describeCrewLine,
  describeDelay,
  describeMaterial,
} from "../../../domain/dailyReports/dailyReports";
import { createOptions } from "../../../domain/reports/formatReport";
import { NUMBER_RULES } from "../../../domain/form/numberInput";
import { getLabelKey } from "../../../domain/form/autocomplete";
import EditableLines from "../reports/EditableLines";

const DELAY_FIELDS = [
  { name: "cause", type: "chips", label: "Cause", options: createOptions(LABELS.delayCause) },
  { name: "minutes", type: "number", label: "Minutes lost", rule: NUMBER_RULES.delayMinutes },
  {
    name: "note",
    type: "text",
    label: "What happened?",
    multiline: true,
    maxLength: LIMITS.maxNoteLength,
  },
];

function renderHeadcountStepper(line, title, onChange) {
  return (
    <Stepper
      label={title}
      value={line.headcount ?? 0}
      max={LIMITS.maxHeadcount}
      onChange={(headcount) => onChange({ headcount })}
    />
  );
}

function MaterialQuantity({ line, title, onChange, onErrorChange }) {
  const { units } = usePreferences();
  return (
    <View style={LAYOUT.row}>
      <NumberField
        aria-label={`Quantity of ${title}`}
        placeholder="0"
        rule={NUMBER_RULES.materialQty}
        units={units}
        value={line.qty}
        onChange={(qty) => onChange({ qty })}
        onErrorChange={onErrorChange}
        isErrorHidden
        style={styles.quantity}
        inputStyle={styles.quantityInput}
      />
      <AppText
        variant="small"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.unit}
      >
        {line.unit}
      </AppText>
    </View>
  );
}

function renderMaterialQuantity(line, title, onChange, onErrorChange) {
  return (
    <MaterialQuantity line={line} title={title} onChange={onChange} onErrorChange={onErrorChange} />
  );
}

export function CrewLines({ editor, otherReports }) {
  const trades = otherReports.flatMap((report) => report.crew.map((line) => line.trade));
  return (
    <EditableLines
      editor={editor}
      listName="crew"
      icon="people-outline"
      title="Crew"
      detail={describeCrew(editor.report.crew)}
      noun="crew"
      emptyLine={{ trade: "", headcount: 1, hours: 8 }}
      describeLine={describeCrewLine}
      renderControl={renderHeadcountStepper}
      getFields={() => [
        {
          name: "trade",
          type: "autocomplete",
          label: "Trade",
          candidates: [...trades, ...COMMON_TRADES],
        },
        { name: "headcount", type: "number", label: "People", rule: NUMBER_RULES.headcount },
        { name: "hours", type: "number", label: "Hours each", rule: NUMBER_RULES.hours },
      ]}
    />
  );
}

export function MaterialLines({ editor, otherReports }) {
  const { units } = usePreferences();
  const materials = [...otherReports.flatMap((report) => report.materials), ...COMMON_MATERIALS];
  const findUsualUnit = (name) =>
    materials.find((material) => getLabelKey(material.name) === getLabelKey(name))?.unit ?? "";

  function addUsualUnit(line, changes) {
    const hasOwnUnit = line.unit !== "" && line.unit !== findUsualUnit(line.name);
    return "name" in changes && !hasOwnUnit
      ? { ...changes, unit: findUsualUnit(changes.name) || line.unit }
      : changes;
  }

  return (
    <EditableLines
      editor={editor}
      listName="materials"
      icon="cube-outline"
      title="Materials"
      noun="material"
      emptyLine={{ name: "", qty: null, unit: "" }}
      describeLine={describeMaterial}
      renderControl={renderMaterialQuantity}
      completeChanges={addUsualUnit}
      getFields={() => [
        {
          name: "name",
          type: "autocomplete",
          label: "Material",
          candidates: materials.map(({ name }) => name),
        },
        { name: "qty", type: "number", label: "Quantity", rule: NUMBER_RULES.materialQty, units },
        {
          name: "unit",
          type: "autocomplete",
          label: "Unit",
          autoCapitalize: "none",
          candidates: materials.map(({ unit }) => unit),
        },
      ]}
    />
  );
}

export function DelayLines({ editor }) {
  return (
    <EditableLines
      editor={editor}
      listName="delays"
      icon="hourglass-outline"
      title="Delays"
      noun="delay"
      emptyLine={{ cause: null, minutes: null, note: "" }}
      describeLine={describeDelay}
      getFields={() => DELAY_FIELDS}
    />
  );
}

const styles = StyleSheet.create({
  quantity: { width: 92 },
  quantityInput: { minHeight: SIZES.touchTarget, textAlign: "right" },
  unit: { width: 52 },
});
