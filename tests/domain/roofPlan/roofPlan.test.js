import * as fc from "fast-check";
import { getPreciseDistance } from "geolib";

import { buildRoofPlan, createProjection } from "../../../domain/roofPlan/roofPlan";
import {
  calculateScaleBar,
  findNearestPoint,
  fitViewport,
  toPlanPoint,
  toScreenPoint,
  zoomViewport,
} from "../../../domain/roofPlan/roofPlanViewport";
import { buildFinding, buildPhoto, buildProject } from "../../support/factories";
import { buildPhotoAt, buildUnlocatedPhoto, getPositionAt } from "../../support/photoFixtures";

const SIZE = { width: 360, height: 400 };
const ROOF_PHOTOS = [buildPhotoAt(0, 0), buildPhotoAt(40, 0), buildPhotoAt(20, 30)];

function layOutPlan(options) {
  const plan = buildRoofPlan(options);
  const viewport = fitViewport(plan.bounds, SIZE);
  const positions = plan.points.map((point) => toScreenPoint(point, viewport, SIZE));
  return { plan, viewport, positions };
}

describe("createProjection", () => {
  test("agrees with the geodesic distance within 5 cm across a roof at any latitude", () => {
    const createRange = (limit) => fc.integer({ min: -limit, max: limit });
    const offsets = fc.record({ x: createRange(200), y: createRange(200) });
    const origins = fc.record({ lat: createRange(70), lng: createRange(180) });

    fc.assert(
      fc.property(origins, offsets, (origin, offset) => {
        const distanceM = getPreciseDistance(
          origin,
          createProjection(origin).unprojectPoint(offset),
          0.001,
        );
        expect(distanceM).toBeCloseTo(Math.hypot(offset.x, offset.y), 1);
      }),
      { seed: 1 },
    );
  });

  test("keeps a roof that crosses the 180th meridian in one piece", () => {
    const photos = [179.9999, -179.9999].map((lng) => buildPhoto({ lat: -16.8, lng }));

    const { bounds } = buildRoofPlan({ photos });

    expect(bounds.maxX - bounds.minX).toBeCloseTo(21.3, 1);
  });
});

describe("buildRoofPlan", () => {
  test("returns null if no photo has a position", () => {
    expect(buildRoofPlan({ photos: [buildUnlocatedPhoto()] })).toBeNull();
  });

  test("draws north up and east to the right at one scale", () => {
    const { viewport, positions } = layOutPlan({ photos: ROOF_PHOTOS });

    expect(positions[1].x - positions[0].x).toBeCloseTo(40 * viewport.scale, 1);
    expect(positions[0].y - positions[2].y).toBeCloseTo(30 * viewport.scale, 1);
  });

  test("centres a single photo", () => {
    expect(layOutPlan({ photos: [buildPhoto()] }).positions).toEqual([{ x: 180, y: 200 }]);
  });

  test.each([250, 5000, 2_000_000])("keeps the scale when a photo is %i m away", (eastM) => {
    const { plan, viewport } = layOutPlan({ photos: [...ROOF_PHOTOS, buildPhotoAt(eastM, 0)] });

    expect(plan.outlierCount).toBe(1);
    expect(viewport.scale).toBeCloseTo(layOutPlan({ photos: ROOF_PHOTOS }).viewport.scale);
  });

  test("marks an outlier at the edge in its direction", () => {
    const { positions } = layOutPlan({ photos: [...ROOF_PHOTOS, buildPhotoAt(5000, 15)] });

    expect(positions[3]).toEqual({ x: expect.closeTo(344), y: expect.closeTo(200, 0) });
  });

  test("prefers the photos at the site to a larger group elsewhere", () => {
    const officePhotos = Array.from({ length: 5 }, () => buildPhotoAt(-9000, 0));

    const plan = buildRoofPlan({ photos: [...officePhotos, ...ROOF_PHOTOS], site: buildProject() });

    expect(plan.outlierCount).toBe(5);
  });

  test("fits all of a 700 m warehouse roof", () => {
    const photos = Array.from({ length: 8 }, (_, index) => buildPhotoAt(index * 100, 0));

    expect(buildRoofPlan({ photos }).outlierCount).toBe(0);
  });

  test("fits a lone finding at the far end of the roof", () => {
    const photo = buildPhotoAt(250, 0);
    const findings = [buildFinding({ photoIds: [photo.id] })];

    expect(buildRoofPlan({ photos: [...ROOF_PHOTOS, photo], findings }).outlierCount).toBe(0);
  });

  test("pins a finding at its first located photo and keeps its number", () => {
    const photos = [buildUnlocatedPhoto(), ...ROOF_PHOTOS];
    const findings = [buildFinding(), buildFinding({ photoIds: photos.map(({ id }) => id) })];

    expect(buildRoofPlan({ photos, findings }).pins).toMatchObject([
      { number: 2, point: { photoId: photos[1].id } },
    ]);
  });

  test("draws a moved pin at its plan position, without an accuracy circle", () => {
    const { lat: planLat, lng: planLng } = getPositionAt(10, 0);
    const photos = [buildPhotoAt(0, 0), buildPhotoAt(900, 0, { planLat, planLng })];

    const [origin, movedPoint] = buildRoofPlan({ photos }).points;

    expect(movedPoint).toMatchObject({ x: expect.closeTo(origin.x + 10), accuracyM: null });
  });
});

describe("viewport", () => {
  const viewport = { scale: 4, offsetX: 100, offsetY: 50 };

  test("keeps the point under the fingers stationary while zooming", () => {
    const focalPoint = { x: 220, y: 130 };

    const zoomedViewport = zoomViewport(viewport, 2, focalPoint);

    expect(zoomedViewport.scale).toBe(8);
    expect(toPlanPoint(focalPoint, zoomedViewport)).toEqual(toPlanPoint(focalPoint, viewport));
  });

  test.each([
    [4, "metric", "20 m", 80],
    [4, "imperial", "50 ft", 60.96],
    [120, "metric", "0.5 m", 60],
    [0.1, "imperial", "2,000 ft", 60.96],
  ])("at %f points a metre, the %s scale bar reads %s", (scale, units, label, width) => {
    expect(calculateScaleBar(scale, units)).toEqual({ label, width: expect.closeTo(width) });
  });

  test.each([
    [115, { x: 5, y: 0 }],
    [200, null],
  ])("resolves a tap at x = %i to %o", (x, expected) => {
    const points = [
      { x: 0, y: 0 },
      { x: 5, y: 0 },
    ];

    expect(
      findNearestPoint(points, { x, y: 50 }, { viewport, size: SIZE, maxDistance: 24 }),
    ).toEqual(expected);
  });
});
