import { buildRoofPlan } from "../../../domain/roofPlan/roofPlan";
import { cases } from "../../../server/tests/cases/plan-geometry.json";

// Adding 0 removes the sign of -0.
const roundToMillimeters = (meters) => Number(meters.toFixed(3)) + 0;

function summarizePlan({ points, pins }) {
  const roofPoints = points.filter(({ isOutlier }) => !isOutlier);
  const roofPins = pins.filter(({ point }) => !point.isOutlier);
  return {
    // The app's y axis points south.
    points: Object.fromEntries(
      roofPoints.map(({ photoId, x, y }) => [photoId, [x, -y].map(roundToMillimeters)]),
    ),
    outlierIds: points.filter(({ isOutlier }) => isOutlier).map(({ photoId }) => photoId),
    pinPhotoIds: Object.fromEntries(roofPins.map(({ number, point }) => [number, point.photoId])),
  };
}

test.each(cases)("$name", ({ photos, findings, site, expected }) => {
  const plan = buildRoofPlan({ photos, findings, site });

  expect(plan && summarizePlan(plan)).toEqual(expected);
});
