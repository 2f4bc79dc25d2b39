import { useState } from "react";

import { LIMITS } from "../../../constants/catalog";
import { closeSides, parseSideLength, traceSides } from "../../../domain/roofPlan/outlineShapes";
import AppText from "../../ui/AppText";
import Button from "../../ui/Button";
import ButtonRow from "../../ui/ButtonRow";
import SegmentedControl from "../../ui/SegmentedControl";
import Sheet from "../../ui/Sheet";
import LengthField from "./LengthField";
import ShapePreview from "./ShapePreview";

const TURN_OPTIONS = [
  { value: "left", label: "Turn left", icon: "return-up-back" },
  { value: "right", label: "Turn right", icon: "return-up-forward" },
];
// Closing the outline adds up to two corners.
const MAX_SIDE_COUNT = LIMITS.maxCornerCount - 2;

/** Takes a right-angled shape side by side. Closing it with two or more calls `onFinish(polygon)`. */
export default function CustomShapeSheet({ units, onFinish, onClose }) {
  const [sides, setSides] = useState([]);
  const [turn, setTurn] = useState("right");
  const [text, setText] = useState("");
  const { lengthM, error } = parseSideLength(text, units);
  const allSides = lengthM ? [...sides, { lengthM, turn }] : sides;
  const polygon = allSides.length > 1 ? closeSides(allSides) : [];
  const canAddSide = Boolean(lengthM) && allSides.length < MAX_SIDE_COUNT;

  function addSide() {
    if (!canAddSide) return;
    setSides(allSides);
    setTurn("right");
    setText("");
  }

  function finishShape() {
    if (polygon.length > 0) onFinish(polygon);
    onClose();
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label="Next side" isDisabled={!canAddSide} onPress={addSide} />
      <Button
        label="Close outline"
        isDisabled={polygon.length === 0 || Boolean(error)}
        onPress={finishShape}
      />
    </ButtonRow>
  );
  return (
    <Sheet title={`Side ${sides.length + 1}`} onClose={finishShape} footer={footer}>
      {allSides.length > 0 ? (
        <ShapePreview polygon={polygon} highlightedPath={traceSides(allSides)} />
      ) : (
        <AppText color="textSecondary">
          Start at any corner and go round the roof, one side at a time.
        </AppText>
      )}
      {sides.length > 0 && (
        <SegmentedControl
          label="At this corner"
          options={TURN_OPTIONS}
          value={turn}
          onChange={setTurn}
        />
      )}
      <LengthField units={units} value={text} onChangeText={setText} onSubmit={addSide} />
      {sides.length > 0 && (
        <Button
          variant="plain"
          label={`Remove side ${sides.length}`}
          onPress={() => setSides(sides.slice(0, -1))}
        />
      )}
    </Sheet>
  );
}
