// Builds and resizes right-angled outlines, in plan metres.
import { METERS_PER_FOOT } from "../../constants/units";
import { getDefaultUnit, parseMeasurement } from "../measurements/measurement";
import { formatSideLength } from "./formatRoof";
import {
  calculateBoundsCenter,
  calculateCrossProduct,
  calculateDistance,
  calculateDotProduct,
  getBoundsCorners,
  getEdges,
  getOutwardNormals,
  rotatePoint,
  subtractPoints,
  translatePoint,
} from "./polygons";

const ZERO = { x: 0, y: 0 };
const MAX_PARALLEL_SINE = 1e-3;
// A typed outline that ends this near its start is taken to be complete, with a measuring error.
const MAX_MISCLOSURE_M = 1;
const MIN_SIDE_LENGTH_M = 0.1;
const MAX_SIDE_LENGTH_M = 1500;
const MIN_TEMPLATE_SIZE = { x: 30, y: 20 };

// The corners of each template, clockwise, as fractions of its width and height.
const TEMPLATES = {
  rectangle: { x: [0, 1, 1, 0], y: [0, 0, 1, 1] },
  l_shape: { x: [0, 0.6, 0.6, 1, 1, 0], y: [0, 0, 0.4, 0.4, 1, 1] },
  u_shape: { x: [0, 0.3, 0.3, 0.7, 0.7, 1, 1, 0], y: [0, 0, 0.5, 0.5, 0, 0, 1, 1] },
};

/** Returns `{lengthM}`, `{error}` for the user, or neither for blank `text`. */
export function parseSideLength(text, units) {
  if (text.trim() === "") return {};
  const unit = getDefaultUnit("length", units);
  const { qty, error } = parseMeasurement(text, { kind: "length", unit });
  if (error) return { error };
  const lengthM = unit === "m" ? qty : qty * METERS_PER_FOOT;
  const [min, max] = [MIN_SIDE_LENGTH_M, MAX_SIDE_LENGTH_M].map((m) => formatSideLength(m, units));
  return lengthM >= MIN_SIDE_LENGTH_M && lengthM <= MAX_SIDE_LENGTH_M
    ? { lengthM }
    : { error: `Enter a length from ${min} to ${max}.` };
}

/** Returns the corners of the template `shapeName`, large enough for `bounds`, from (0, 0). */
export function buildTemplate(shapeName, bounds, units) {
  const [topLeft, bottomRight] = getBoundsCorners(bounds);
  const stepM = 10 * (units === "metric" ? 1 : METERS_PER_FOOT);
  const [width, height] = ["x", "y"].map((axis) => {
    const spanM = Math.max(bottomRight[axis] - topLeft[axis], MIN_TEMPLATE_SIZE[axis]);
    return Math.ceil(spanM / stepM) * stepM;
  });
  const { x, y } = TEMPLATES[shapeName];
  return x.map((fraction, index) => ({ x: fraction * width, y: y[index] * height }));
}

/** Returns the path along `sides`: `{lengthM, turn}`, where turn is "left" or "right". */
export function traceSides(sides) {
  let direction = { x: 1, y: 0 };
  const path = [ZERO];
  sides.forEach(({ lengthM, turn }, index) => {
    const sign = turn === "left" ? -1 : 1;
    if (index > 0) direction = { x: -sign * direction.y, y: sign * direction.x };
    path.push(translatePoint(path.at(-1), direction, lengthM));
  });
  return path;
}

function removeStraightCorners(polygon) {
  const edges = getEdges(polygon);
  const isStraight = (edge, next) =>
    isParallel(edge, next) && calculateDotProduct(edge.direction, next.direction) > 0;
  return polygon.filter((_, index) => !isStraight(edges.at(index - 1), edges[index]));
}

/** Returns the polygon that follows `sides` and returns to their start at right angles. */
export function closeSides(sides) {
  const fullPath = traceSides(sides);
  const isComplete =
    sides.length > 3 && calculateDistance(fullPath.at(-1), ZERO) < MAX_MISCLOSURE_M;
  const path = isComplete ? fullPath.slice(0, -2) : fullPath;
  const end = path.at(-1);
  const isLastSideHorizontal = path.length % 2 === 0;
  const corner = isLastSideHorizontal ? { x: end.x, y: 0 } : { x: 0, y: end.y };
  const isCornerDistinct = [end, ZERO].every((point) => calculateDistance(point, corner) > 0.01);
  return removeStraightCorners(isCornerDistinct ? [...path, corner] : path);
}

/** Moves `polygon` so that its bounds have the same centre as those of `points`. */
export function centerPolygon(polygon, points) {
  const offset = subtractPoints(calculateBoundsCenter(points), calculateBoundsCenter(polygon));
  return polygon.map((point) => translatePoint(point, offset));
}

/**
 * Places a `polygon` that starts at (0, 0): against the easternmost wall of `otherPolygons` and
 * square to it, or without any on the centre of `bounds`.
 */
export function placePolygon(polygon, otherPolygons, bounds) {
  if (otherPolygons.length === 0) {
    return centerPolygon(polygon, getBoundsCorners(bounds));
  }
  const [wall] = otherPolygons
    .flatMap((other) => {
      const normals = getOutwardNormals(other);
      return getEdges(other).map((edge, index) => ({ ...edge, normal: normals[index] }));
    })
    .sort((a, b) => (b.normal.x > 0.7) - (a.normal.x > 0.7) || b.midpoint.x - a.midpoint.x);
  const anchor = wall.start.y < wall.end.y ? wall.start : wall.end;
  const angleRad = Math.atan2(wall.normal.y, wall.normal.x);
  return polygon.map((point) => translatePoint(anchor, rotatePoint(point, ZERO, angleRad)));
}

function isParallel(edge, other) {
  return Math.abs(calculateCrossProduct(edge.direction, other.direction)) < MAX_PARALLEL_SINE;
}

/** Returns the index of the last later side that is parallel to the one at `index`, or -1. */
function findCompensatingIndex(edges, index) {
  return edges.findLastIndex(
    (other, otherIndex) => otherIndex > index && isParallel(edges[index], other),
  );
}

/** Returns the indices of the sides that take a length. The others follow from them. */
export function getTypableIndices(polygon) {
  const edges = getEdges(polygon);
  return [...edges.keys()].filter(
    (index) => edges[index].length > 0 && findCompensatingIndex(edges, index) >= 0,
  );
}

/** Sets the length of a typable side. All angles and the other typable sides stay as they are. */
export function setSideLength(polygon, index, lengthM) {
  const edges = getEdges(polygon);
  const { direction, length } = edges[index];
  const lastMovedIndex = findCompensatingIndex(edges, index);
  return polygon.map((point, pointIndex) =>
    pointIndex > index && pointIndex <= lastMovedIndex
      ? translatePoint(point, direction, lengthM - length)
      : point,
  );
}
