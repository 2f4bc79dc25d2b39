import { useState } from "react";

import { LABELS } from "../../constants/catalog";
import {
  describeObservation,
  findSameFinding,
  rankDefectTypeOptions,
} from "../../domain/analysis/analysis";
import { findDefectType, getDefectTypeOptions } from "../../domain/inspections/findings";
import { createOptions } from "../../domain/reports/formatReport";
import ChipField from "../form/ChipField";
import SeverityField from "../inspections/SeverityField";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
import { useIsTextOversized } from "../ui/useIsTextOversized";

const COLLAPSED_OPTION_COUNT = 6;

/**
 * Asks for the `{category, defectType, severity}` of the finding that `suggestion` becomes. It
 * offers the likely defect types first, or with `isEditing` those of a chosen section. A defect
 * type that one of `findings` already reports on the photo needs no severity.
 */
export default function AcceptSuggestionSheet({
  suggestion,
  findings,
  isEditing,
  onAccept,
  onClose,
}) {
  const { isNamed, category: suggestedCategory, defectTypeIds } = describeObservation(suggestion);
  const [category, setCategory] = useState(suggestedCategory);
  const [defectType, setDefectType] = useState(
    isNamed
      ? (defectTypeIds.find((id) => findSameFinding(findings, suggestion, id)) ?? defectTypeIds[0])
      : null,
  );
  const [severity, setSeverity] = useState(null);
  const isTextOversized = useIsTextOversized();
  const defectTypeOptions =
    isEditing && category ? getDefectTypeOptions(category) : rankDefectTypeOptions(defectTypeIds);
  const sameFindingNumber = findings.indexOf(findSameFinding(findings, suggestion, defectType)) + 1;
  const hasSameFinding = sameFindingNumber > 0;

  function getAcceptLabel() {
    if (hasSameFinding) return `Keep as finding ${sameFindingNumber}`;
    if (!category) return "Choose what you found";
    if (!severity) return "Choose a severity";
    return isEditing ? "Add and open finding" : "Add finding";
  }

  function selectCategory(newCategory) {
    if (newCategory !== category) setDefectType(null);
    setCategory(newCategory);
  }

  function selectDefectType(defectTypeId) {
    setDefectType(defectTypeId);
    setCategory(findDefectType(defectTypeId)?.category ?? category ?? "condition");
  }

  // It is in the footer where there is room, since every defect type can be listed above it.
  const severityStep = hasSameFinding ? (
    <Banner
      tone="neutral"
      icon="information-circle-outline"
      message={`Finding ${sameFindingNumber} already reports this on the same photo, so it counts once.`}
    />
  ) : (
    <SeverityField
      value={severity}
      defectType={findDefectType(defectType)}
      onChange={setSeverity}
    />
  );

  return (
    <Sheet
      title={isEditing ? "Edit suggestion" : "Accept suggestion"}
      onClose={onClose}
      footer={
        <>
          {!isTextOversized && severityStep}
          <Button
            label={getAcceptLabel()}
            isDisabled={!category || (!severity && !hasSameFinding)}
            onPress={() => onAccept({ category, defectType, severity })}
          />
        </>
      }
    >
      {isEditing && (
        <ChipField
          label="Section"
          options={createOptions(LABELS.category)}
          value={category}
          onChange={selectCategory}
        />
      )}
      <ChipField
        label="What did you find?"
        options={defectTypeOptions}
        collapsedCount={COLLAPSED_OPTION_COUNT}
        value={defectType}
        onChange={selectDefectType}
      />
      {isTextOversized && severityStep}
    </Sheet>
  );
}
