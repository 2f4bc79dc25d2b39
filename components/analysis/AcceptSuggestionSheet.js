import { useState } from "react";

import { LABELS } from "../../constants/catalog";
import { describeObservation } from "../../domain/analysis/analysis";
import { findDefectType, getDefectTypeOptions } from "../../domain/inspections/findings";
import { createOptions } from "../../domain/reports/formatReport";
import ChipField from "../form/ChipField";
import SeverityField from "../inspections/SeverityField";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";

const COLLAPSED_OPTION_COUNT = 4;

/**
 * Asks for the `{category, defectType, severity}` of the finding that `suggestion` becomes. It
 * offers the defect types that the suggestion can mean, or with `isEditing` the whole catalog.
 */
export default function AcceptSuggestionSheet({ suggestion, isEditing, onAccept, onClose }) {
  const { category: suggestedCategory, defectTypeIds } = describeObservation(suggestion);
  const [category, setCategory] = useState(suggestedCategory);
  const [defectType, setDefectType] = useState(defectTypeIds[0]);
  const [severity, setSeverity] = useState(null);
  const defectTypeOptions = isEditing
    ? getDefectTypeOptions(category)
    : defectTypeIds.map((id) => ({ value: id, label: findDefectType(id)?.label ?? "Other" }));
  const acceptLabel = isEditing ? "Add and open finding" : "Add finding";

  function selectCategory(newCategory) {
    if (newCategory !== category) setDefectType(null);
    setCategory(newCategory);
  }

  function selectDefectType(defectTypeId) {
    setDefectType(defectTypeId);
    setCategory(findDefectType(defectTypeId)?.category ?? category);
  }

  return (
    <Sheet
      title={isEditing ? "Edit suggestion" : "Accept suggestion"}
      onClose={onClose}
      footer={
        <Button
          label={severity ? acceptLabel : "Choose a severity"}
          isDisabled={!severity}
          onPress={() => onAccept({ category, defectType, severity })}
        />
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
        collapsedCount={isEditing ? COLLAPSED_OPTION_COUNT : undefined}
        value={defectType}
        onChange={selectDefectType}
      />
      <SeverityField
        value={severity}
        defectType={findDefectType(defectType)}
        onChange={setSeverity}
      />
    </Sheet>
  );
}
