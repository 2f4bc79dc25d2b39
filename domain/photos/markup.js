import { LIMITS } from "../../constants/catalog";

// Fractions of the image's long side. The server draws PDFs and stamped copies with the same values.
const STROKE_WIDTH_RATIO = 0.008;
const FONT_SIZE_RATIO = 0.04;
const ARROW_HEAD_RATIO = 0.045;
const ARROW_HEAD_ANGLE_RAD = Math.PI / 6;

const MIN_SHAPE_EXTENT = 0.015;
const TAP_SHAPE_RATIO = 0.1;
const COORDINATE_PRECISION = 10000;
// An ellipse's short axis is at least this fraction of its long one.
const MIN_ELLIPSE_AXIS_RATIO = 0.25;
const HIT_DISTANCE_RATIO = 0.06;
const ELLIPSE_SEGMENT_COUNT = 36;

// Advance widths of Inter Bold in ems, rounded up. Emoji and other scripts count as the widest.
const GLYPH_WIDTHS = [
  [/[ Iijl]/, 0.3],
  [/[!'(),./:;ft]/, 0.4],
  [/[-1r]/, 0.5],
  [/["*7?FJLaceksvxz]/, 0.6],
  [/[#$&+02-689<=>BEPRSTZbdghnopquy]/, 0.7],
  [/[ACDGHKNOQUVXY]/, 0.8],
  [/[Mmw]/, 1],
  [/[%@W]/, 1.1],
];
const MAX_GLYPH_WIDTH_EM = 1.3;
const MEAN_GLYPH_WIDTH_EM = 0.62;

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

/** Returns the box of a circle, widened so that a level or upright drag does not draw a line. */
function getEllipseBox([startX, startY], [endX, endY]) {
  "worklet";
  const [width, height] = [Math.abs(endX - startX), Math.abs(endY - startY)];
  const minAxis = Math.max(width, height) * MIN_ELLIPSE_AXIS_RATIO;
  const [radiusX, radiusY] = [Math.max(width, minAxis) / 2, Math.max(height, minAxis) / 2];
  const [x, y] = [(startX + endX) / 2, (startY + endY) / 2];
  return { left: x - radiusX, right: x + radiusX, top: y - radiusY, bottom: y + radiusY };
}

function buildEllipsePath(start, end) {
  "worklet";
  const { left, right, top, bottom } = getEllipseBox(start, end);
  const [centerX, centerY] = [(left + right) / 2, (top + bottom) / 2];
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
  return Math.floor(size.width / (getMarkupMetrics(size).fontSize * MEAN_GLYPH_WIDTH_EM));
}

function estimateTextWidthEm(text) {
  // Decomposition leaves an accented letter as its base letter and a mark without width.
  const glyphs = [...text.normalize("NFD").replace(/[\u0300-\u036f]/g, "")];
  const getWidthEm = (glyph) =>
    GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ?? MAX_GLYPH_WIDTH_EM;
  return glyphs.reduce((sum, glyph) => sum + getWidthEm(glyph), 0);
}

/**
 * Returns `{x, y, width, fontSize}` of a text shape's baseline on an image of `size`. The text is
 * moved, and if it is wider than the image shrunk, so that none of it is cut off.
 */
export function layOutText({ text, points: [[x, y]] }, size) {
  const metrics = getMarkupMetrics(size);
  const margin = metrics.strokeWidth;
  const widthEm = estimateTextWidthEm(text);
  const fontSize = Math.min(metrics.fontSize, (size.width - 2 * margin) / widthEm);
  const width = widthEm * fontSize;
  return {
    x: Math.max(margin, Math.min(x * size.width, size.width - margin - width)),
    y: Math.min(Math.max(y * size.height, fontSize), size.height - fontSize / 3),
    width,
    fontSize,
  };
}

/** Returns a one-line text shape at `point`; null if it is blank. */
export function createTextShape({ text, color, point }) {
  const line = text.replace(/\s+/g, " ").trim();
  return line === "" ? null : { type: "text", color, points: [point], text: line };
}

function getOutlinePoints(shape, size) {
  if (shape.type === "text") {
    const { x, y, width, fontSize } = layOutText(shape, size);
    return [x, x + width].map((endX) => [endX, y - fontSize / 3]);
  }
  const points = shape.points.map(([x, y]) => [x * size.width, y * size.height]);
  if (shape.type !== "circle") return points;
  const { left, right, top, bottom } = getEllipseBox(points[0], points[1]);
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return [
      left + ((right - left) * (1 + Math.cos(angle))) / 2,
      top + ((bottom - top) * (1 + Math.sin(angle))) / 2,
    ];
  });
}

function calculateSegmentDistance([x, y], [startX, startY], [endX, endY]) {
  const [deltaX, deltaY] = [endX - startX, endY - startY];
  const projection = ((x - startX) * deltaX + (y - startY) * deltaY) / (deltaX ** 2 + deltaY ** 2);
  const fraction = Math.min(1, Math.max(0, projection || 0));
  return Math.hypot(x - startX - fraction * deltaX, y - startY - fraction * deltaY);
}

/** Returns the index of the shape of `markup` nearest to a tap at `point`, or -1 if none is near. */
export function findShapeIndex(markup, [x, y], size) {
  const tapPoint = [x * size.width, y * size.height];
  const distances = markup.map((shape) => {
    const points = getOutlinePoints(shape, size);
    return Math.min(
      ...points.map((start, index) =>
        calculateSegmentDistance(tapPoint, start, points[index + 1] ?? start),
      ),
    );
  });
  const minDistance = Math.min(...distances);
  const isHit = minDistance <= HIT_DISTANCE_RATIO * Math.max(size.width, size.height);
  return isHit ? distances.lastIndexOf(minDistance) : -1;
}
