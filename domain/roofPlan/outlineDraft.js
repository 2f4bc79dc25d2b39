// The outline being edited. Each function returns a new draft:
//
// - polygon: its corners in plan metres. It may be incomplete or crossing.
// - source: the outlineSource that it has once untypedIndices is empty.
// - untypedIndices: the sides of a template that still have its made-up lengths.
// - shapeName: the template that it came from, if any.
// - isOpen: whether new corners extend it, as during a walk, instead of splitting a side.
// - isCentered: whether typed lengths keep its centre, on the photos, instead of its first corner.
// - fittedPolygon: what the view fits, which a drag leaves alone.
import { LIMITS } from "../../constants/catalog";
import {
  buildTemplate,
  centerPolygon,
  getTypableIndices,
  placePolygon,
  setSideLength,
} from "./outlineShapes";
import {
  calculateBounds,
  calculateDistance,
  calculateEdgeDistance,
  findNearestPointOnEdge,
  getEdges,
  subtractPoints,
  transformPoint,
  translatePoint,
} from "./polygons";

// A second tap at the same corner adds nothing.
const MIN_CORNER_DISTANCE_M = 0.3;

export const OUTLINE_PROBLEM_MESSAGES = {
  too_few_corners: "An outline needs at least three corners.",
  crossing: "Two sides cross or touch, so this outline has no true area. Fix a side or a corner.",
  no_area: "This outline is too small to be a roof section.",
};

export function createDraft(polygon, source, fields) {
  const isOpen = polygon.length === 0;
  return { polygon, source, untypedIndices: [], isOpen, fittedPolygon: polygon, ...fields };
}

function createPlacedDraft(polygon, { sections, bounds }, fields) {
  const otherPolygons = sections.map((section) => section.polygon);
  return createDraft(placePolygon(polygon, otherPolygons, bounds), "measured", {
    ...fields,
    isCentered: sections.length === 0,
  });
}

/** A first section's template covers the photos on `plan`; a later one has the minimum size. */
export function createTemplateDraft(shapeName, plan, units) {
  const coveredBounds =
    plan.sections.length === 0 ? plan.bounds : calculateBounds([{ x: 0, y: 0 }]);
  const polygon = buildTemplate(shapeName, coveredBounds, units);
  return createPlacedDraft(polygon, plan, {
    shapeName,
    untypedIndices: getTypableIndices(polygon),
  });
}

export function createCustomDraft(polygon, plan) {
  return createPlacedDraft(polygon, plan, { shapeName: "other" });
}

export function getOutlineSource({ source, untypedIndices }) {
  return untypedIndices.length > 0 ? "traced" : source;
}

export function typeSideLength(draft, index, lengthM) {
  const resizedPolygon = setSideLength(draft.polygon, index, lengthM);
  const polygon = draft.isCentered ? centerPolygon(resizedPolygon, draft.polygon) : resizedPolygon;
  const untypedIndices = draft.untypedIndices.filter((other) => other !== index);
  return { ...draft, polygon, untypedIndices, fittedPolygon: polygon };
}

/** A corner that is placed by eye or by GPS (`source`) makes a measured outline approximate. */
function setCorners(draft, polygon, source) {
  const isMeasured = draft.source === "measured" || draft.polygon.length === 0;
  const newSource = isMeasured ? source : draft.source;
  return { ...draft, polygon, source: newSource, untypedIndices: [], shapeName: undefined };
}

function insertAt(items, index, item) {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function canAddCorner({ polygon }) {
  return polygon.length < LIMITS.maxCornerCount;
}

/** Adds `point` at the end of an open draft, else into its nearest side. */
export function addCorner(draft, point, source) {
  const { polygon, isOpen } = draft;
  const isRepeat = polygon.some((other) => calculateDistance(other, point) < MIN_CORNER_DISTANCE_M);
  if (isRepeat || !canAddCorner(draft)) return draft;
  const distances = getEdges(polygon).map((edge) => calculateEdgeDistance(edge, point));
  const index = isOpen ? polygon.length : distances.indexOf(Math.min(...distances)) + 1;
  const newDraft = setCorners(draft, insertAt(polygon, index, point), source);
  return source === "walked" ? { ...newDraft, fittedPolygon: newDraft.polygon } : newDraft;
}

/** Adds a corner in the middle of the side that starts at the corner `index`. */
export function splitSide(draft, index) {
  const { midpoint } = getEdges(draft.polygon)[index];
  return setCorners(draft, insertAt(draft.polygon, index + 1, midpoint), getOutlineSource(draft));
}

export function removeCorner(draft, index) {
  const polygon = draft.polygon.filter((_, otherIndex) => otherIndex !== index);
  return setCorners(draft, polygon, getOutlineSource(draft));
}

export function moveCorner(draft, index, point) {
  const polygon = draft.polygon.map((corner, otherIndex) =>
    otherIndex === index ? point : corner,
  );
  return setCorners(draft, polygon, "traced");
}

/** Moves or turns the whole outline. `change` is transformPoint's. */
export function transformDraft(draft, change) {
  const center = getDraftCenter(draft);
  return {
    ...draft,
    isCentered: false,
    polygon: draft.polygon.map((point) => transformPoint(point, center, change)),
  };
}

/** The mean of the corners, which a rotation about it leaves in place. */
export function getDraftCenter({ polygon }) {
  return polygon.reduce((sum, point) => translatePoint(sum, point, 1 / polygon.length), {
    x: 0,
    y: 0,
  });
}

/**
 * Returns the shortest offset within `toleranceM` that puts one of `points` on a corner of
 * `polygons`, else on one of their edges; else a zero offset.
 */
export function findSnapOffset(points, polygons, toleranceM) {
  const edges = polygons.flatMap(getEdges);
  const findShortestOffset = (getTarget) =>
    points
      .flatMap((point) => edges.map((edge) => subtractPoints(getTarget(edge, point), point)))
      .filter(({ x, y }) => Math.hypot(x, y) <= toleranceM)
      .sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y))[0];
  return (
    findShortestOffset(({ start }) => start) ??
    findShortestOffset(findNearestPointOnEdge) ?? { x: 0, y: 0 }
  );
}

export function snapPoint(point, polygons, toleranceM) {
  return translatePoint(point, findSnapOffset([point], polygons, toleranceM));
}
