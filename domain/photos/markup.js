import { LIMITS } from "../../constants/catalog";

// Fractions of the image's long side. The server draws PDFs and stamped copies with the same values.
const STROKE_WIDTH_RATIO = 0.008;
const FONT_SIZE_RATIO = 0.04;
const ARROW_HEAD_RATIO = 0.045;
const ARROW_HEAD_ANGLE_RAD = Math.PI / 6;

const MIN_SHAPE_EXTENT = 0.015;
const TAP_SHAPE_RATIO = 0.1;
const COORDINATE_PRECISION = 10000;
// Mean advance width of Inter Bold in ems, rounded up.
const GLYPH_WIDTH_EM = 0.62;

export function getMarkupMetrics({ width, height }) {
  "worklet";
  const longSide = Math.max(width, height);
  return {
    strokeWidth: longSide * STROKE_WIDTH_RATIO,
    fontSize: longSide * FONT_SIZE_RATIO,
    arrowHeadLength: longSide * ARROW_HEAD_RATIO,
  };
}

/** Converts a position in view points to [x, y] in 0..1 of the image. */
export function normalizePoint(x, y, size) {
  "worklet";
  const normalizeCoordinate = (value) =>
    Math.round(Math.min(1, Math.max(0, value)) * COORDINATE_PRECISION) / COORDINATE_PRECISION;
  return [normalizeCoordinate(x / size.width), normalizeCoordinate(y / size.height)];
}

function buildArrowPath([tailX, tailY], [headX, headY], headLength) {
  "worklet";
  const shaftAngle = Math.atan2(tailY - headY, tailX - headX);
  const getBarb = (angle) =>
    `${headX + headLength * Math.cos(angle)} ${headY + headLength * Math.sin(angle)}`;
  const leftBarb = getBarb(shaftAngle - ARROW_HEAD_ANGLE_RAD);
  const rightBarb = getBarb(shaftAngle + ARROW_HEAD_ANGLE_RAD);
  return `M${tailX} ${tailY}L${headX} ${headY}M${leftBarb}L${headX} ${headY}L${rightBarb}`;
}

function buildEllipsePath([startX, startY], [endX, endY]) {
  "worklet";
  const [left, right] = [Math.min(startX, endX), Math.max(startX, endX)];
  const [top, bottom] = [Math.min(startY, endY), Math.max(startY, endY)];
  const [centerX, centerY] = [(left + right) / 2, (top + bottom) / 2];
  // SVG omits an arc whose ends coincide, so two half arcs would draw nothing at a width of 0.
  const arc = `A${(right - left) / 2} ${(bottom - top) / 2} 0 0 1 `;
  const upperHalf = `${arc}${centerX} ${top}${arc}${right} ${centerY}`;
  const lowerHalf = `${arc}${centerX} ${bottom}${arc}${left} ${centerY}`;
  return `M${left} ${centerY}${upperHalf}${lowerHalf}Z`;
}

/** Returns the SVG path data of an arrow, circle or freehand shape on an image of `size`. */
export function buildShapePath(shape, size) {
  "worklet";
  const points = shape.points.map(([x, y]) => [x * size.width, y * size.height]);
  if (shape.type === "arrow") {
    return buildArrowPath(points[0], points[1], getMarkupMetrics(size).arrowHeadLength);
  }
  if (shape.type === "circle") {
    return buildEllipsePath(points[0], points[1]);
  }
  // The repeated end point makes a single point a visible dot.
  const vertices = [...points, points[points.length - 1]];
  return `M${vertices.map(([x, y]) => `${x} ${y}`).join("L")}`;
}

/** Returns the points of a stroke in progress after the finger has moved to `point`. */
export function extendStroke(type, points, point) {
  "worklet";
  return type === "freehand" ? [...points, point] : [points[0], point];
}

function resamplePoints(points, maxPointCount) {
  if (points.length <= maxPointCount) {
    return points;
  }
  const step = (points.length - 1) / (maxPointCount - 1);
  return Array.from({ length: maxPointCount }, (_, index) => points[Math.round(index * step)]);
}

/** Returns the shape for a finished stroke, or null if the stroke is too short to be intended. */
export function createStrokeShape(type, color, points) {
  const [startX, startY] = points[0];
  if (points.every(([x, y]) => Math.hypot(x - startX, y - startY) < MIN_SHAPE_EXTENT)) {
    return null;
  }
  return { type, color, points: resamplePoints(points, LIMITS.maxMarkupPointCount) };
}

/** Returns an arrow that points at `point`, or a circle around it, for a tap without a drag. */
export function createTapShape({ type, color, point, size }) {
  const [x, y] = [point[0] * size.width, point[1] * size.height];
  const radius = Math.min(size.width, size.height) * TAP_SHAPE_RATIO;
  if (type === "circle") {
    const corners = [-radius, radius].map((delta) => normalizePoint(x + delta, y + delta, size));
    return { type, color, points: corners };
  }
  // The tail lies toward the image's centre, where it is never cut off.
  const [deltaX, deltaY] = point.map((fraction) => (fraction < 0.5 ? 2 : -2) * radius);
  return { type, color, points: [normalizePoint(x + deltaX, y + deltaY, size), point] };
}

/** Returns how many characters fit on one line of an image of `size`. */
export function getMaxTextLength(size) {
  return Math.floor(size.width / (getMarkupMetrics(size).fontSize * GLYPH_WIDTH_EM));
}

/** Returns a one-line text shape at `point`, moved to stay inside the image; null if it is blank. */
export function createTextShape({ text, color, point: [x, y], size }) {
  const line = text.replace(/\s+/g, " ").trim();
  if (line === "") {
    return null;
  }
  const { fontSize } = getMarkupMetrics(size);
  const left = Math.min(x * size.width, size.width - line.length * fontSize * GLYPH_WIDTH_EM);
  const baseline = Math.min(Math.max(y * size.height, fontSize), size.height - fontSize / 3);
  return { type: "text", color, points: [normalizePoint(left, baseline, size)], text: line };
}
