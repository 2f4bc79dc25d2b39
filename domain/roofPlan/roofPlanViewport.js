import { METERS_PER_FOOT } from "../../constants/units";
import { formatNumber } from "../measurements/formatQuantity";

// A viewport maps plan metres to view points: screen = plan * scale + offset.

const FIT_PADDING = 44;
const OUTLIER_INSET = 16;
const MIN_FITTED_SPAN_M = 20;
const MIN_SCALE = 0.1;
const MAX_SCALE = 120;
const MAX_SCALE_BAR_WIDTH = 110;

export function fitViewport({ minX, maxX, minY, maxY }, { width, height }, padding = FIT_PADDING) {
  const getScale = (length, spanM) =>
    Math.max(length - 2 * padding, length / 2) / Math.max(spanM, MIN_FITTED_SPAN_M);
  const scale = Math.min(getScale(width, maxX - minX), getScale(height, maxY - minY));
  return {
    scale,
    offsetX: (width - (minX + maxX) * scale) / 2,
    offsetY: (height - (minY + maxY) * scale) / 2,
  };
}

/** Returns the view position of a plan point. An outlier stays at the edge, in its direction. */
export function toScreenPoint(point, viewport, size) {
  "worklet";
  const x = point.x * viewport.scale + viewport.offsetX;
  const y = point.y * viewport.scale + viewport.offsetY;
  if (!point.isOutlier) {
    return { x, y };
  }
  const centerX = size.width / 2;
  const centerY = size.height / 2;
  const overflowRatio = Math.max(
    1,
    Math.abs(x - centerX) / (centerX - OUTLIER_INSET),
    Math.abs(y - centerY) / (centerY - OUTLIER_INSET),
  );
  return { x: centerX + (x - centerX) / overflowRatio, y: centerY + (y - centerY) / overflowRatio };
}

export function toPlanPoint({ x, y }, { scale, offsetX, offsetY }) {
  "worklet";
  return { x: (x - offsetX) / scale, y: (y - offsetY) / scale };
}

export function panViewport(viewport, deltaX, deltaY) {
  "worklet";
  return {
    scale: viewport.scale,
    offsetX: viewport.offsetX + deltaX,
    offsetY: viewport.offsetY + deltaY,
  };
}

/** Multiplies the scale by `factor`, keeping the plan point under `focalPoint` stationary. */
export function zoomViewport(viewport, factor, focalPoint) {
  "worklet";
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, viewport.scale * factor));
  const { x, y } = toPlanPoint(focalPoint, viewport);
  return { scale, offsetX: focalPoint.x - x * scale, offsetY: focalPoint.y - y * scale };
}

/** Returns the point nearest to the view position `target` within `maxDistance`, else null. */
export function findNearestPoint(points, target, { viewport, size, maxDistance }) {
  let nearest = { point: null, distance: maxDistance };
  for (const point of points) {
    const { x, y } = toScreenPoint(point, viewport, size);
    const distance = Math.hypot(x - target.x, y - target.y);
    if (distance < nearest.distance) {
      nearest = { point, distance };
    }
  }
  return nearest.point;
}

/** Returns the longest bar of 1, 2 or 5 times a power of ten that fits, at `scale` points a metre. */
export function calculateScaleBar(scale, units) {
  const isImperial = units === "imperial";
  const unitWidth = scale * (isImperial ? METERS_PER_FOOT : 1);
  const maxLength = MAX_SCALE_BAR_WIDTH / unitWidth;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((step) => step * magnitude <= maxLength) ?? 1);
  return {
    width: length * unitWidth,
    label: `${formatNumber(length)} ${isImperial ? "ft" : "m"}`,
  };
}

export function formatSvgPoints(points) {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(" ");
}
