// Planar geometry. A point is {x, y}, and a polygon a list of points whose last joins its first.

const EPSILON = 0.005;

export const subtractPoints = (a, b) => ({ x: a.x - b.x, y: a.y - b.y });
export const calculateDistance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
export const calculateCrossProduct = (a, b) => a.x * b.y - a.y * b.x;
export const calculateDotProduct = (a, b) => a.x * b.x + a.y * b.y;

export function translatePoint(point, vector, factor = 1) {
  return { x: point.x + vector.x * factor, y: point.y + vector.y * factor };
}

/** Rotates `point` about `center`. With y pointing down, a positive angle is clockwise. */
export function rotatePoint(point, center, angleRad) {
  const { x, y } = subtractPoints(point, center);
  const [cosine, sine] = [Math.cos(angleRad), Math.sin(angleRad)];
  return translatePoint(center, { x: x * cosine - y * sine, y: x * sine + y * cosine });
}

/** Rotates and scales `point` about `center`, then translates it. Each part is optional. */
export function transformPoint(
  point,
  center,
  { offset = { x: 0, y: 0 }, angleRad = 0, factor = 1 },
) {
  const vector = subtractPoints(rotatePoint(point, center, angleRad), center);
  return translatePoint(translatePoint(center, vector, factor), offset);
}

/** Returns `{start, end, length, direction, midpoint}` per edge. `direction` is a unit vector. */
export function getEdges(polygon) {
  return polygon.map((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    const vector = subtractPoints(end, start);
    const length = calculateDistance(start, end);
    const direction = length > 0 ? { x: vector.x / length, y: vector.y / length } : vector;
    return { start, end, length, direction, midpoint: translatePoint(start, vector, 0.5) };
  });
}

/** The area is positive if the polygon runs clockwise, with y pointing down. */
export function calculateSignedArea(polygon) {
  return getEdges(polygon).reduce(
    (sum, { start, end }) => sum + calculateCrossProduct(start, end) / 2,
    0,
  );
}

export function calculatePerimeter(polygon) {
  return getEdges(polygon).reduce((sum, { length }) => sum + length, 0);
}

/** Returns the unit normal of each edge that points out of the polygon. */
export function getOutwardNormals(polygon) {
  const sign = calculateSignedArea(polygon) < 0 ? -1 : 1;
  return getEdges(polygon).map(({ direction }) => ({
    x: sign * direction.y,
    y: -sign * direction.x,
  }));
}

export function calculateBounds(points) {
  const bounds = { minX: Infinity, maxX: -Infinity, minY: Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

export function getBoundsCorners({ minX, maxX, minY, maxY }) {
  return [
    { x: minX, y: minY },
    { x: maxX, y: maxY },
  ];
}

export function extendBounds(bounds, points) {
  return calculateBounds([...getBoundsCorners(bounds), ...points]);
}

export function calculateBoundsCenter(points) {
  const { minX, maxX, minY, maxY } = calculateBounds(points);
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

/** Returns the x of each crossing of the boundary with the horizontal line at `y`, ascending. */
export function findHorizontalCrossings(polygon, y) {
  return getEdges(polygon)
    .filter(({ start, end }) => start.y > y !== end.y > y)
    .map(({ start, end }) => start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x))
    .sort((a, b) => a - b);
}

export function containsPoint(polygon, point) {
  return findHorizontalCrossings(polygon, point.y).filter((x) => x > point.x).length % 2 === 1;
}

function calculateOffsetAlongEdge({ start, direction, length }, point) {
  const offset = calculateDotProduct(subtractPoints(point, start), direction);
  return Math.min(Math.max(offset, 0), length);
}

export function findNearestPointOnEdge(edge, point) {
  return translatePoint(edge.start, edge.direction, calculateOffsetAlongEdge(edge, point));
}

export function calculateEdgeDistance(edge, point) {
  return calculateDistance(point, findNearestPointOnEdge(edge, point));
}

export function calculateBoundaryDistance(polygon, point) {
  return Math.min(...getEdges(polygon).map((edge) => calculateEdgeDistance(edge, point)));
}

/** Returns the distance from the start of `edge` at which `other` crosses it, or null. */
function findCrossingOffset(edge, other) {
  const sine = calculateCrossProduct(edge.direction, other.direction);
  const startVector = subtractPoints(other.start, edge.start);
  const offset = calculateCrossProduct(startVector, other.direction) / sine;
  const otherOffset = calculateCrossProduct(startVector, edge.direction) / sine;
  const isWithin = (value, { length }) => value > EPSILON && value < length - EPSILON;
  return isWithin(offset, edge) && isWithin(otherOffset, other) ? offset : null;
}

/** Tests whether two edges cross, or a vertex lies on an edge that does not end at it. */
export function isSelfIntersecting(polygon) {
  const edges = getEdges(polygon);
  return edges.some((edge, index) =>
    edges.some((other, otherIndex) => {
      const isOwnVertex = otherIndex === index || otherIndex === (index + 1) % edges.length;
      return (
        (!isOwnVertex && calculateEdgeDistance(edge, other.start) < EPSILON) ||
        (otherIndex > index && findCrossingOffset(edge, other) !== null)
      );
    }),
  );
}

/** Splits `edge` where `otherEdges` cross it or end within `tolerance` of it. */
function splitEdge(edge, otherEdges, tolerance) {
  const splitOffsets = otherEdges.flatMap((other) => [
    findCrossingOffset(edge, other) ?? 0,
    calculateEdgeDistance(edge, other.start) <= tolerance
      ? calculateOffsetAlongEdge(edge, other.start)
      : 0,
  ]);
  const offsets = [...new Set([0, edge.length, ...splitOffsets])].sort((a, b) => a - b);
  return offsets.slice(1).map((end, index) => ({
    length: end - offsets[index],
    midpoint: translatePoint(edge.start, edge.direction, (offsets[index] + end) / 2),
  }));
}

/** Returns the perimeter of the union of `polygons`. Edges within `tolerance` count as shared. */
export function calculateUnionPerimeter(polygons, tolerance) {
  function isCovered({ midpoint }, normal, index) {
    return polygons.some((other, otherIndex) => {
      if (otherIndex === index) return false;
      if (containsPoint(other, translatePoint(midpoint, normal, tolerance))) return true;
      // Of two edges that coincide and face the same way, the earlier one counts.
      const isOnBoundary = calculateBoundaryDistance(other, midpoint) < EPSILON;
      return isOnBoundary ? otherIndex < index : containsPoint(other, midpoint);
    });
  }

  return polygons
    .flatMap((polygon, index) => {
      const otherEdges = polygons.filter((other) => other !== polygon).flatMap(getEdges);
      const normals = getOutwardNormals(polygon);
      return getEdges(polygon).flatMap((edge, edgeIndex) =>
        splitEdge(edge, otherEdges, tolerance).filter(
          (segment) => !isCovered(segment, normals[edgeIndex], index),
        ),
      );
    })
    .reduce((sum, { length }) => sum + length, 0);
}

/** Returns the length of the horizontal line at `y` that is in `polygon` and in any of `covers`. */
function calculateCoveredWidth(polygon, covers, y) {
  const xValues = [polygon, ...covers]
    .flatMap((points) => findHorizontalCrossings(points, y))
    .sort((a, b) => a - b);
  return xValues.slice(1).reduce((sum, end, index) => {
    const point = { x: (xValues[index] + end) / 2, y };
    const isCovered =
      containsPoint(polygon, point) && covers.some((cover) => containsPoint(cover, point));
    return isCovered ? sum + end - xValues[index] : sum;
  }, 0);
}

function haveOverlappingBounds(first, second) {
  const [a, b] = [first, second].map(calculateBounds);
  return a.minX < b.maxX && b.minX < a.maxX && a.minY < b.maxY && b.minY < a.maxY;
}

/** Returns the area of `polygon` that lies in any of `others`. */
export function calculateCoveredArea(polygon, others) {
  const covers = others.filter((other) => haveOverlappingBounds(polygon, other));
  if (covers.length === 0) return 0;
  // Between the y values of the vertices and crossings, the covered width is linear in y.
  const edges = [polygon, ...covers].flatMap(getEdges);
  const yValues = edges.flatMap((edge) =>
    edges.map((other) => edge.start.y + edge.direction.y * (findCrossingOffset(edge, other) ?? 0)),
  );
  const levels = [...new Set(yValues)].sort((a, b) => a - b);
  return levels.slice(1).reduce((sum, end, index) => {
    const start = levels[index];
    return sum + (end - start) * calculateCoveredWidth(polygon, covers, (start + end) / 2);
  }, 0);
}
