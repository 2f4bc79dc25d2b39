import { useMemo } from "react";

import { toScreenPoint } from "../../domain/roofPlan/roofPlanViewport";

// The box moves in steps of this many view points, so that GPS jitter rarely redraws the labels.
const STEP = 6;
const DOT_DIAMETER = 17;
const BOX_SIZE = DOT_DIAMETER + STEP;

/** The memoised box that covers the dot of OwnPosition, or null without a `location.fix`. */
export function useOwnPositionBox(location, projection, viewport, size) {
  const fix = location?.fix;
  const point = fix && toScreenPoint(projection.projectPosition(fix), viewport, size);
  const [x, y] = point ? [point.x, point.y].map((value) => Math.round(value / STEP) * STEP) : [];
  return useMemo(
    () => (x === undefined ? null : { x, y, width: BOX_SIZE, height: BOX_SIZE }),
    [x, y],
  );
}
