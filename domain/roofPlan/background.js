// A frame places a picture on the plan: {origin, width, height, angleRad}, where origin is the plan
// point of its top left corner. A picture point is {x, y} in fractions of its width and height.
import {
  calculateBoundsCenter,
  calculateDistance,
  getBoundsCorners,
  rotatePoint,
  subtractPoints,
  transformPoint,
  translatePoint,
} from "./polygons";

const ZERO = { x: 0, y: 0 };
const CORNER_POINTS = [ZERO, { x: 1, y: 0 }, { x: 1, y: 1 }, { x: 0, y: 1 }];
const MIN_INITIAL_WIDTH_M = 60;
const INITIAL_MARGIN_FACTOR = 1.3;
// Closer points would magnify the error of a tap or a fix into a wrong scale and angle.
const MIN_PICTURE_DISTANCE = 0.05;
const MIN_PLAN_DISTANCE_M = 3;
const MAX_PLAN_DISTANCE_M = 2000;

function calculateAngle(from, to) {
  const { x, y } = subtractPoints(to, from);
  return Math.atan2(y, x);
}

export function toFramePoint({ origin, width, height, angleRad }, { x, y }) {
  return translatePoint(origin, rotatePoint({ x: x * width, y: y * height }, ZERO, angleRad));
}

/** Returns the picture point at `planPoint`, or null beside the picture. */
export function toPicturePoint({ origin, width, height, angleRad }, planPoint) {
  const offset = rotatePoint(subtractPoints(planPoint, origin), ZERO, -angleRad);
  const point = { x: offset.x / width, y: offset.y / height };
  return [point.x, point.y].every((value) => value >= 0 && value <= 1) ? point : null;
}

export function getFrameCenter(frame) {
  return toFramePoint(frame, { x: 0.5, y: 0.5 });
}

export function getFrameCorners(frame) {
  return CORNER_POINTS.map((point) => toFramePoint(frame, point));
}

/** Returns the frame that puts the first two control points at their positions, undistorted. */
export function calculateBackgroundFrame({ aspectRatio, controlPoints }, projectPosition) {
  const picturePoints = controlPoints.map(({ x, y }) => ({ x: x * aspectRatio, y }));
  const planPoints = controlPoints.map(projectPosition);
  const height = calculateDistance(...planPoints) / calculateDistance(...picturePoints);
  const angleRad = calculateAngle(...planPoints) - calculateAngle(...picturePoints);
  const frame = { origin: ZERO, width: height * aspectRatio, height, angleRad };
  return { ...frame, origin: subtractPoints(planPoints[0], toFramePoint(frame, controlPoints[0])) };
}

/** Applies a transformPoint `change` about the frame's centre. */
export function transformFrame(frame, change) {
  const { angleRad = 0, factor = 1 } = change;
  return {
    origin: transformPoint(frame.origin, getFrameCenter(frame), change),
    width: frame.width * factor,
    height: frame.height * factor,
    angleRad: frame.angleRad + angleRad,
  };
}

export function buildControlPoints(frame, unprojectPoint) {
  return [CORNER_POINTS[0], CORNER_POINTS[2]].map((point) => ({
    ...point,
    ...unprojectPoint(toFramePoint(frame, point)),
  }));
}

/** Returns a north-up frame that covers `bounds`. */
export function createInitialFrame(bounds, aspectRatio) {
  const corners = getBoundsCorners(bounds);
  const span = subtractPoints(corners[1], corners[0]);
  const coveringWidth = Math.max(span.x, span.y * aspectRatio) * INITIAL_MARGIN_FACTOR;
  const width = Math.max(coveringWidth, MIN_INITIAL_WIDTH_M);
  const height = width / aspectRatio;
  const origin = translatePoint(calculateBoundsCenter(corners), { x: width, y: height }, -0.5);
  return { origin, width, height, angleRad: 0 };
}

/** Returns the user's words for why two control points cannot place a picture, or null. */
export function findControlPointProblem(controlPoints, projectPosition) {
  const distanceM = calculateDistance(...controlPoints.map(projectPosition));
  if (distanceM > MAX_PLAN_DISTANCE_M) {
    return "Those two places are too far apart for one roof. Check the coordinates.";
  }
  const isTooClose =
    distanceM < MIN_PLAN_DISTANCE_M || calculateDistance(...controlPoints) < MIN_PICTURE_DISTANCE;
  return isTooClose ? "Those two points are too close together. Use opposite corners." : null;
}
