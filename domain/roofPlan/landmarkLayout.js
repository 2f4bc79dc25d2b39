import { getLandmarkTitle } from "./formatRoof";
import { isClear } from "./planLayout";

const LANDMARK_MARKER_SIZE = 8;
const DRAIN_DIAMETER = 13;
const MAX_LABEL_LENGTH = 12;
const CHARACTER_WIDTH = 5.6;
const LABEL_HEIGHT = 18;
// The distances from a landmark to the edge of its label: beside its marker, and beside a pin on it.
const LABEL_CLEARANCES = [LANDMARK_MARKER_SIZE / 2 + 1, 16];

function truncateLabel(label) {
  const characters = [...label];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join("")}…`
    : label;
}

function getMarkerBox({ landmark, x, y }) {
  const size = landmark.kind === "drain" ? DRAIN_DIAMETER : LANDMARK_MARKER_SIZE;
  return { x, y, width: size, height: size };
}

function listLabelBoxes({ landmark, x, y }) {
  if (landmark.kind === "drain") return [];
  const text = truncateLabel(getLandmarkTitle(landmark));
  const box = { text, x, y, width: text.length * CHARACTER_WIDTH + 8, height: LABEL_HEIGHT };
  const displacedBoxes = LABEL_CLEARANCES.flatMap((clearance) => [
    { ...box, y: y - clearance - box.height / 2 },
    { ...box, y: y + clearance + box.height / 2 },
    { ...box, x: x + clearance + box.width / 2 },
    { ...box, x: x - clearance - box.width / 2 },
  ]);
  return [box, ...displacedBoxes];
}

/**
 * Adds the boxes `marker` and `label` to each of `entries`, which are `{landmark, x, y}` in view
 * points. A label is clear of `obstacles` and of the other landmarks. It is null for a drain, and
 * if there is no room at this scale.
 */
export function layOutLandmarks(entries, obstacles) {
  const markers = entries.map(getMarkerBox);
  const occupiedBoxes = [...obstacles];
  return entries.map((entry, index) => {
    const otherBoxes = [...occupiedBoxes, ...markers.filter((_, other) => other !== index)];
    const label = listLabelBoxes(entry).find((box) => isClear(box, otherBoxes)) ?? null;
    if (label) occupiedBoxes.push(label);
    return { ...entry, marker: markers[index], label };
  });
}
