import { METERS_PER_FOOT } from "../../constants/units";
import { formatNumber } from "../measurements/formatQuantity";

// A viewport maps plan metres to view points: screen = plan * scale + offset.

const FIT_PADDING = 44;
const OUTLIER_INSET = 16;
const MIN_FITTED_SPAN_M = 20;
const MIN_SCALE = 0.1;
const MAX_SCALE = 120;
const DOT_CELL_SIZE = 9;
const PIN_SPACING = 24;
const MAX_PIN_DISPLACEMENT_COUNT = 24;
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));
const MAX_SCALE_BAR_WIDTH = 110;

export function fitViewport({ minX, maxX, minY, maxY }, { width, height }) {
  const getScale = (length, spanM) =>
    Math.max(length - 2 * FIT_PADDING, length / 2) / Math.max(spanM, MIN_FITTED_SPAN_M);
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

/**
 * Returns at most one view position per grid cell within `margin` of the view, so that the
 * drawing cost depends on the view's size and not on the photo count.
 */
export function getVisibleDots(points, viewport, size, margin = 0) {
  const columnCount = Math.ceil((size.width + 2 * margin) / DOT_CELL_SIZE) + 1;
  const getCellIndex = (value) => Math.floor((value + margin) / DOT_CELL_SIZE);
  const dotsByCell = new Map();
  for (const point of points) {
    const { x, y } = toScreenPoint(point, viewport, size);
    if (x >= -margin && y >= -margin && x <= size.width + margin && y <= size.height + margin) {
      const cellKey = getCellIndex(y) * columnCount + getCellIndex(x);
      dotsByCell.set(cellKey, { x, y, isOutlier: point.isOutlier });
    }
  }
  return [...dotsByCell.values()];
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

/** Returns one view offset per pin that moves it, along a spiral, off the pins before it. */
export function calculatePinOffsets(pins, viewport, size) {
  const occupiedPositions = [];
  const candidateOffsets = Array.from({ length: MAX_PIN_DISPLACEMENT_COUNT }, (_, index) => {
    const radius = index === 0 ? 0 : PIN_SPACING * Math.sqrt(1 + index / 6);
    const angle = (index - 1) * GOLDEN_ANGLE_RAD;
    return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
  });
  return pins.map(({ point }) => {
    const { x, y } = toScreenPoint(point, viewport, size);
    const isFree = (offset) =>
      occupiedPositions.every(
        (other) => Math.hypot(x + offset.x - other.x, y + offset.y - other.y) >= PIN_SPACING,
      );
    const freeOffset = candidateOffsets.find(isFree);
    if (freeOffset) {
      occupiedPositions.push({ x: x + freeOffset.x, y: y + freeOffset.y });
    }
    return freeOffset ?? candidateOffsets[0];
  });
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
