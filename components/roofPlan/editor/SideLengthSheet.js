import { useState } from "react";

import { formatSideLength } from "../../../domain/roofPlan/formatRoof";
import { typeSideLength } from "../../../domain/roofPlan/outlineDraft";
import { parseSideLength } from "../../../domain/roofPlan/outlineShapes";
import { getEdges } from "../../../domain/roofPlan/polygons";
import Button from "../../ui/Button";
import Sheet from "../../ui/Sheet";
import LengthField from "./LengthField";
import ShapePreview from "./ShapePreview";

/** Takes the length of the side `initialIndex` of `draft`, then that of each untyped side. */
export default function SideLengthSheet({ draft, initialIndex, units, onChange, onClose }) {
  const [index, setIndex] = useState(initialIndex);
  const [text, setText] = useState("");
  const { start, end, length } = getEdges(draft.polygon)[index];
  const { lengthM } = parseSideLength(text, units);
  const otherIndices = draft.untypedIndices.filter((other) => other !== index);
  const nextIndex = otherIndices.find((other) => other > index) ?? otherIndices[0];

  function saveLength() {
    if (lengthM) onChange(typeSideLength(draft, index, lengthM));
  }

  function saveAndClose() {
    saveLength();
    onClose();
  }

  function saveAndContinue() {
    if (!lengthM) return;
    saveLength();
    setText("");
    if (nextIndex === undefined) onClose();
    else setIndex(nextIndex);
  }

  const label = nextIndex === undefined ? "Save length" : "Next side";
  return (
    <Sheet
      title={`Side ${index + 1}`}
      onClose={saveAndClose}
      footer={<Button label={label} isDisabled={!lengthM} onPress={saveAndContinue} />}
    >
      <ShapePreview polygon={draft.polygon} highlightedPath={[start, end]} />
      <LengthField
        units={units}
        placeholder={formatSideLength(length, units)}
        value={text}
        onChangeText={setText}
        onSubmit={saveAndContinue}
      />
    </Sheet>
  );
}
