// Closer than this to vertical, a slight tilt of the hand changes the direction completely.
const MIN_ANGLE_FROM_VERTICAL_RAD = (20 * Math.PI) / 180;

/** Test whether a camera at `pitchDeg` from the horizon is too near vertical to have a heading. */
export function isNearlyVertical(pitchDeg) {
  return Math.abs(Math.cos((pitchDeg * Math.PI) / 180)) < Math.sin(MIN_ANGLE_FROM_VERTICAL_RAD);
}

/**
 * Get the direction of the back camera's axis in degrees, clockwise from the reference frame's
 * y axis and not normalised, or null if the camera points nearly straight down or up.
 * alpha, beta and gamma are the phone's intrinsic rotations about z, x and y, in radians.
 */
export function calculateCameraAzimuthDeg({ alpha, beta, gamma }) {
  const right = -Math.sin(gamma);
  const forward = Math.sin(beta) * Math.cos(gamma);
  if (Math.hypot(right, forward) < Math.sin(MIN_ANGLE_FROM_VERTICAL_RAD)) return null;
  return ((Math.atan2(right, forward) - alpha) * 180) / Math.PI;
}
