import { LIMITS } from "../../constants/catalog";
import { METERS_PER_FOOT } from "../../constants/units";
import { removeInvalidCharacters } from "../../utils/removeInvalidCharacters";
import { roundNumber } from "../measurements/formatQuantity";
import { getSectionTitle, isApproximate } from "../roofPlan/formatRoof";
import { calculateNetAreaSqM, calculateOuterPerimeterM } from "../roofPlan/roofGeometry";
import { createTakeoffItem } from "./takeoffItems";

const APPROXIMATE_SUFFIX = " (approx.)";
const LANDMARK_LABELS = {
  drain: "Drains",
  rooftop_unit: "Rooftop units",
  hatch: "Hatches",
  skylight: "Skylights",
  other: "Other landmarks",
};
const UNITS_BY_SYSTEM = {
  imperial: { areaUnit: "sq_ft", lengthUnit: "ft", metersPerUnit: METERS_PER_FOOT, digits: 0 },
  metric: { areaUnit: "sq_m", lengthUnit: "m", metersPerUnit: 1, digits: 1 },
};

function buildLabel(title, sections) {
  const label = title.slice(0, LIMITS.maxLabelLength - APPROXIMATE_SUFFIX.length);
  return removeInvalidCharacters(label) + (isApproximate(sections) ? APPROXIMATE_SUFFIX : "");
}

/**
 * A line without an ID for each section's area, the outer perimeter and each kind of landmark.
 * `roofSource` is the section's ID, "perimeter" or the kind.
 */
export function createItemsFromRoof({ sections, landmarks }, units) {
  const { areaUnit, lengthUnit, metersPerUnit, digits } = UNITS_BY_SYSTEM[units];
  const areaItems = sections.map((section) =>
    createTakeoffItem(areaUnit, {
      roofSource: section.id,
      label: buildLabel(getSectionTitle(sections, section), [section]),
      qty: roundNumber(calculateNetAreaSqM(sections, section) / metersPerUnit ** 2, digits),
    }),
  );
  const perimeterItem = createTakeoffItem(lengthUnit, {
    roofSource: "perimeter",
    label: buildLabel("Outer perimeter", sections),
    qty: roundNumber(calculateOuterPerimeterM(sections) / metersPerUnit, digits),
  });
  const countItems = Object.entries(LANDMARK_LABELS).map(([kind, label]) =>
    createTakeoffItem("each", {
      roofSource: kind,
      label,
      qty: landmarks.filter((landmark) => landmark.kind === kind).length,
    }),
  );
  return [...areaItems, perimeterItem, ...countItems].filter(({ qty }) => qty > 0);
}

/**
 * Compares a takeoff's `items` with the result of createItemsFromRoof. Returns the `added` lines,
 * the `changed` ones with the roof's quantity, and the `removed` ones, which the roof no longer
 * has. A line whose quantity the user typed has an `expression`, and is left as it is.
 */
export function compareRoofItems(items, roofItems) {
  const findRoofItem = (item) => roofItems.find(({ roofSource }) => roofSource === item.roofSource);
  const linkedItems = items.filter(({ roofSource, expression }) => roofSource && !expression);
  return {
    added: roofItems.filter(
      ({ roofSource }) => !items.some((item) => item.roofSource === roofSource),
    ),
    changed: linkedItems.flatMap((item) => {
      const { qty, unit } = findRoofItem(item) ?? item;
      return qty === item.qty && unit === item.unit ? [] : [{ ...item, qty, unit }];
    }),
    removed: linkedItems.filter((item) => !findRoofItem(item)),
  };
}

/** Applies a result of compareRoofItems, whose lines all have IDs, to an immer draft of a takeoff. */
export function applyItemChanges(takeoff, { added, changed, removed }) {
  const findLine = (lines, { id }) => lines.find((line) => line.id === id);
  takeoff.items = [
    ...takeoff.items
      .filter((item) => !findLine(removed, item))
      .map((item) => findLine(changed, item) ?? item),
    ...added.filter(
      ({ roofSource }) => !takeoff.items.some((item) => item.roofSource === roofSource),
    ),
  ];
}
