import { useState } from "react";

import CustomShapeSheet from "../../../../components/roofPlan/editor/CustomShapeSheet";
import FilterChips from "../../../../components/ui/FilterChips";
import { createCustomDraft, createTemplateDraft } from "../../../../domain/roofPlan/outlineDraft";

const SHAPE_OPTIONS = [
  { value: "rectangle", label: "Rectangle" },
  { value: "l_shape", label: "L shape" },
  { value: "u_shape", label: "U shape" },
  { value: "other", label: "Other" },
];

/** Replaces the outline `draft` with a template or a typed shape, placed on `plan`. */
export default function ShapeChips({ draft, plan, units, onChange }) {
  const [isTyping, setIsTyping] = useState(false);

  function chooseShape(shapeName) {
    if (shapeName === "other") setIsTyping(true);
    else if (shapeName !== draft.shapeName) onChange(createTemplateDraft(shapeName, plan, units));
  }

  return (
    <>
      <FilterChips
        label="Shape"
        options={SHAPE_OPTIONS}
        value={draft.shapeName}
        onChange={chooseShape}
      />
      {isTyping && (
        <CustomShapeSheet
          units={units}
          onFinish={(polygon) => onChange(createCustomDraft(polygon, plan))}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
