// Positions the dots, pins and labels of a plan in its view, so that each stays readable.
import {
  calculateBounds,
  calculateDistance,
  containsPoint,
  findHorizontalCrossings,
  getEdges,
  getOutwardNormals,
  translatePoint,
} from "./polygons";
import { toScreenPoint } from "./roofPlanViewport";

export const CLUSTER_RADIUS = 12;
export const HANDLE_DISTANCE = 50;
const HANDLE_OFFSETS = [0, 15, -15, 30, -30, 45, -45];
const CLUSTER_CELL_SIZE = 44;
const MIN_CLUSTER_COUNT = 4;
const PIN_SPACING = 30;
const MIN_DOT_DISTANCE = 21;
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));
const PIN_OFFSETS = Array.from({ length: 240 }, (_, index) => {
  const radius = index === 0 ? 0 : PIN_SPACING * Math.sqrt(1 + index / 12);
  const angleRad = (index - 1) * GOLDEN_ANGLE_RAD;
  return { x: radius * Math.cos(angleRad), y: radius * Math.sin(angleRad) };
});
const LABEL_CHARACTER_WIDTH = 6.5;
const LABEL_HEIGHT = 14;
const LABEL_INSET = 16;
const LABEL_INSET_RATIOS = [0.25, 0.5, 0.75, 0.375, 0.625, 0.875];
const DIMENSION_OFFSET = 11;
const MIN_DIMENSION_WIDTH = 48;

export function isInView({ x, y }, { width, height }, margin = 0) {
  return x >= -margin && y >= -margin && x <= width + margin && y <= height + margin;
}

function groupIntoCells(points, viewport, size, margin) {
  const cellsByKey = new Map();
  for (const point of points) {
    const dot = toScreenPoint(point, viewport, size);
    if (!isInView(dot, size, margin)) continue;
    // The grid is fixed to the plan, so that panning does not regroup the dots.
    const column = Math.floor((dot.x - viewport.offsetX) / CLUSTER_CELL_SIZE);
    const row = Math.floor((dot.y - viewport.offsetY) / CLUSTER_CELL_SIZE);
    const key = `${column} ${row} ${point.isOutlier}`;
    const cell = cellsByKey.get(key) ?? { column, row, isOutlier: point.isOutlier, dots: [] };
    cell.dots.push(dot);
    cellsByKey.set(key, cell);
  }
  return [...cellsByKey.values()];
}

/** Returns the mean of `values`, limited so that a cluster stays within the cell at `start`. */
function calculateClusterCoordinate(values, start) {
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  const end = start + CLUSTER_CELL_SIZE;
  return Math.min(Math.max(mean, start + CLUSTER_RADIUS), end - CLUSTER_RADIUS);
}

/**
 * Returns the view positions within `margin` of the view: `dots`, `outlierDots`, and `clusters`
 * with a `count` where they are crowded. Their number depends on the view's size alone.
 */
export function clusterDots(points, viewport, size, margin = 0) {
  const layout = { dots: [], outlierDots: [], clusters: [] };
  for (const { column, row, isOutlier, dots } of groupIntoCells(points, viewport, size, margin)) {
    if (isOutlier) {
      layout.outlierDots.push(dots[0]);
    } else if (dots.length < MIN_CLUSTER_COUNT) {
      layout.dots.push(...dots);
    } else {
      const [xValues, yValues] = [dots.map(({ x }) => x), dots.map(({ y }) => y)];
      layout.clusters.push({
        x: calculateClusterCoordinate(xValues, column * CLUSTER_CELL_SIZE + viewport.offsetX),
        y: calculateClusterCoordinate(yValues, row * CLUSTER_CELL_SIZE + viewport.offsetY),
        count: dots.length,
      });
    }
  }
  return layout;
}

function findFreeOffset(position, occupiedPositions, size) {
  const isFree = (candidate) =>
    isInView(candidate, size, -PIN_SPACING / 2) &&
    occupiedPositions.every((other) => calculateDistance(candidate, other) >= PIN_SPACING);
  return PIN_OFFSETS.find((offset) => isFree(translatePoint(position, offset)));
}

/**
 * Returns one view offset per pin that moves it, along a spiral, off the pins before it and the
 * view's edge. The offset is null for a pin that has no room at this scale.
 */
export function calculatePinOffsets(pins, viewport, size) {
  const occupiedPositions = [];
  return pins.map(({ point }) => {
    const position = toScreenPoint(point, viewport, size);
    if (!isInView(position, size)) return PIN_OFFSETS[0];
    const offset = findFreeOffset(position, occupiedPositions, size);
    if (offset) occupiedPositions.push(translatePoint(position, offset));
    return offset ?? null;
  });
}

// A box is {x, y, width, height} in view points, with x and y at its centre.

export function getPinBox({ x, y }) {
  return { x, y, width: PIN_SPACING, height: PIN_SPACING };
}

/** Returns the box of each of `pins` that `offsets`, a result of calculatePinOffsets, shows. */
export function getPinBoxes(pins, offsets, viewport, size) {
  return pins.flatMap(({ point }, index) =>
    offsets[index]
      ? getPinBox(translatePoint(toScreenPoint(point, viewport, size), offsets[index]))
      : [],
  );
}

/**
 * Returns `offsets`, a result of calculatePinOffsets, with the pins that cover the dot at the view
 * position `dot` moved off it where there is room. All other pins keep their offsets.
 */
export function displacePins(pins, offsets, dot, viewport, size) {
  const isOnDot = (position) => calculateDistance(position, dot) < MIN_DOT_DISTANCE;
  const pinBoxes = getPinBoxes(pins, offsets, viewport, size);
  const occupiedPositions = [dot, ...pinBoxes.filter((box) => !isOnDot(box))];
  return pins.map(({ point }, index) => {
    const position = toScreenPoint(point, viewport, size);
    const offset = offsets[index];
    if (!offset || !isOnDot(translatePoint(position, offset))) return offset;
    const newOffset = findFreeOffset(position, occupiedPositions, size) ?? offset;
    occupiedPositions.push(translatePoint(position, newOffset));
    return newOffset;
  });
}

export function getClusterBox({ x, y }) {
  return { x, y, width: 2 * CLUSTER_RADIUS, height: 2 * CLUSTER_RADIUS };
}

export function isClear(box, obstacles) {
  return obstacles.every(
    (other) =>
      Math.abs(box.x - other.x) >= (box.width + other.width) / 2 ||
      Math.abs(box.y - other.y) >= (box.height + other.height) / 2,
  );
}

export function estimateLabelWidth(text) {
  return text.length * LABEL_CHARACTER_WIDTH + 8;
}

export function getLabelBox(text, { x, y }) {
  return { text, x, y, width: estimateLabelWidth(text), height: LABEL_HEIGHT };
}

function findSpans(polygon, y) {
  const crossings = findHorizontalCrossings(polygon, y);
  return crossings
    .filter((_, index) => index % 2 === 0)
    .map((start, index) => ({ start, width: crossings[2 * index + 1] - start, y }))
    .sort((a, b) => b.width - a.width);
}

/**
 * Returns the box, with its `text`, of the first of `texts` that fits into a view `polygon` clear
 * of the boxes `obstacles`; else of the first that fits; else null.
 */
export function layOutSectionLabel(polygon, texts, obstacles = []) {
  const { minY, maxY } = calculateBounds(polygon);
  const height = maxY - minY;
  const insets = [
    Math.min(LABEL_INSET, height / 2),
    ...LABEL_INSET_RATIOS.map((ratio) => ratio * height).filter(
      (inset) => Math.min(inset, height - inset) >= LABEL_HEIGHT / 2,
    ),
  ];
  const spans = insets.flatMap((inset) => findSpans(polygon, maxY - inset));
  const labels = texts.flatMap((text) =>
    spans.flatMap(({ start, width, y }) => {
      const slack = width - estimateLabelWidth(text);
      if (slack < 0) return [];
      return [0, -0.45, 0.45].map((ratio) =>
        getLabelBox(text, { x: start + width / 2 + ratio * slack, y }),
      );
    }),
  );
  return labels.find((label) => isClear(label, obstacles)) ?? labels[0] ?? null;
}

/** Returns `{length, x, y, angleDeg}` above the longest free north edge of a view `polygon`. */
export function layOutDimension(polygon, allPolygons) {
  const normals = getOutwardNormals(polygon);
  const [dimension = null] = getEdges(polygon)
    .map(({ length, midpoint, direction }, index) => ({
      length,
      ...translatePoint(midpoint, normals[index], DIMENSION_OFFSET),
      angleDeg: (Math.atan(direction.y / direction.x) * 180) / Math.PI,
    }))
    .filter(({ length }, index) => length >= MIN_DIMENSION_WIDTH && normals[index].y < -0.7)
    .filter((position) => !allPolygons.some((other) => containsPoint(other, position)))
    .sort((a, b) => b.length - a.length);
  return dimension;
}

/**
 * Returns the plan point near `center` for an outline's move handle, such that it and the turn
 * handle, HANDLE_DISTANCE to its left, are clear of the handles on the corners and sides.
 */
export function layOutTransformHandles(polygon, center, scale) {
  const obstacles = getEdges(polygon).flatMap(({ start, midpoint }) => [start, midpoint]);
  const calculateClearance = (point) => {
    const handles = [point, { x: point.x - HANDLE_DISTANCE / scale, y: point.y }];
    const distances = handles.flatMap((handle) =>
      obstacles.map((other) => calculateDistance(handle, other) * scale),
    );
    return Math.min(HANDLE_DISTANCE, ...distances);
  };
  const candidates = HANDLE_OFFSETS.flatMap((y) =>
    HANDLE_OFFSETS.map((x) => translatePoint(center, { x, y }, 1 / scale)),
  );
  const clearances = candidates.map(calculateClearance);
  return candidates[clearances.indexOf(Math.max(...clearances))];
}
