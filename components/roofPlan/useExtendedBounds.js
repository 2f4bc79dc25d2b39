import { useMemo } from "react";

import { extendBounds } from "../../domain/roofPlan/polygons";

// The view follows the user in steps of this length, so that it does not jitter with each fix.
const STEP_M = 10;
const MAX_DISTANCE_M = 300;
const NO_POINTS = [];

/** The bounds of `plan`, extended to the memoised `points` and to a `fix` that is near the roof. */
export function useExtendedBounds(plan, fix, points = NO_POINTS) {
  const point = fix && plan.projection.projectPosition(fix);
  const isNear = point && Math.hypot(point.x, point.y) <= MAX_DISTANCE_M;
  const [x, y] = isNear ? [point.x, point.y].map((m) => Math.round(m / STEP_M) * STEP_M) : [0, 0];
  return useMemo(() => extendBounds(plan.bounds, [...points, { x, y }]), [plan, points, x, y]);
}
