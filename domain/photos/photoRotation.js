// A photo's rotationDeg turns it clockwise for display. Its file, markup and AI regions stay in the
// coordinates of the unrotated image, so a rotation changes no other field.
const COORDINATE_PRECISION = 10000;

const flipCoordinate = (value) =>
  Math.round((1 - value) * COORDINATE_PRECISION) / COORDINATE_PRECISION;

/** Returns `rotationDeg` plus `deltaDeg`, as 0, 90, 180 or 270. */
export function addRotation(rotationDeg, deltaDeg) {
  return (rotationDeg + deltaDeg + 360) % 360;
}

function rotatePoint([x, y], rotationDeg) {
  return rotationDeg === 0 ? [x, y] : rotatePoint([flipCoordinate(y), x], rotationDeg - 90);
}

/** Returns `shape` on its image turned clockwise by `rotationDeg`, which may be negative. */
export function rotateShape(shape, rotationDeg) {
  const points = shape.points.map((point) => rotatePoint(point, addRotation(0, rotationDeg)));
  return { ...shape, points };
}

export function rotateRegion({ x, y, w, h }, rotationDeg) {
  if (rotationDeg === 0) return { x, y, w, h };
  return rotateRegion({ x: flipCoordinate(y + h), y: x, w: h, h: w }, rotationDeg - 90);
}
