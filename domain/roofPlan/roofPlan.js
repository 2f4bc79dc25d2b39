import { calculateAngleDelta, getPhotoPosition, hasMovedPin } from "../photos/photoPosition";

const EQUATORIAL_RADIUS_M = 6378137;
const ECCENTRICITY_SQUARED = 0.00669438;
const RADIANS_PER_DEGREE = Math.PI / 180;

// The roof's radius starts at MIN_ROOF_RADIUS_M and grows to include each photo that is at most
// ROOF_GROWTH_FACTOR times as far from the origin as the previous one.
const MIN_ROOF_RADIUS_M = 150;
const ROOF_GROWTH_FACTOR = 2;
const MAX_ROOF_RADIUS_M = 1000;
// A finding this close to the origin is on the roof even if no photo lies between them.
const FINDING_RADIUS_M = 400;

/** Returns the WGS 84 length of one degree of latitude and of longitude at `lat`. */
function getDegreeLengths(lat) {
  const curvature = 1 - ECCENTRICITY_SQUARED * Math.sin(lat * RADIANS_PER_DEGREE) ** 2;
  const degreeLengthM = (EQUATORIAL_RADIUS_M * RADIANS_PER_DEGREE) / Math.sqrt(curvature);
  return {
    latM: (degreeLengthM * (1 - ECCENTRICITY_SQUARED)) / curvature,
    lngM: degreeLengthM * Math.cos(lat * RADIANS_PER_DEGREE),
  };
}

/** Converts between coordinates and metres east (x) and south (y) of `origin`. */
export function createProjection(origin) {
  const { latM, lngM } = getDegreeLengths(origin.lat);
  return {
    projectPosition: ({ lat, lng }) => ({
      x: calculateAngleDelta(origin.lng, lng) * lngM,
      y: (origin.lat - lat) * latM,
    }),
    unprojectPoint: ({ x, y }) => ({
      lat: origin.lat - y / latM,
      lng: calculateAngleDelta(0, origin.lng + x / lngM),
    }),
  };
}

function getLength({ x, y }) {
  return Math.hypot(x, y);
}

function calculateMedian(values) {
  return Float64Array.from(values).sort()[Math.floor((values.length - 1) / 2)];
}

function findNearestPosition(positions, target) {
  const { projectPosition } = createProjection(target);
  const distances = positions.map((position) => getLength(projectPosition(position)));
  return positions[distances.indexOf(distances.reduce((a, b) => Math.min(a, b)))];
}

/** Returns the most central of the positions at the site, or of all if none is at the site. */
function findOrigin(positions, site) {
  const siteProjection = site?.lat == null ? null : createProjection(site);
  const positionsAtSite = positions.filter(
    (position) =>
      siteProjection && getLength(siteProjection.projectPosition(position)) <= FINDING_RADIUS_M,
  );
  const candidates = positionsAtSite.length > 0 ? positionsAtSite : positions;
  return findNearestPosition(candidates, {
    lat: calculateMedian(candidates.map(({ lat }) => lat)),
    lng: calculateMedian(candidates.map(({ lng }) => lng)),
  });
}

function calculateRoofRadius(points, findingPoints) {
  const findingDistances = findingPoints.map(getLength).filter((m) => m <= FINDING_RADIUS_M);
  let radiusM = Math.max(MIN_ROOF_RADIUS_M, ...findingDistances);
  for (const distanceM of Float64Array.from(points, getLength).sort()) {
    if (distanceM > radiusM) {
      break;
    }
    radiusM = Math.min(Math.max(radiusM, distanceM * ROOF_GROWTH_FACTOR), MAX_ROOF_RADIUS_M);
  }
  return radiusM;
}

function calculateBounds(points) {
  const bounds = { minX: 0, maxX: 0, minY: 0, maxY: 0 };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

/**
 * Projects photos and findings to metres. Returns null if no photo has a position.
 *
 * `points` has one entry per located photo, and `pins` one per finding with a located photo.
 * `bounds` excludes points with `isOutlier`, so that a distant photo does not change the scale.
 */
export function buildRoofPlan({ photos, findings = [], site = null }) {
  const locatedPhotos = photos.filter(getPhotoPosition);
  if (locatedPhotos.length === 0) {
    return null;
  }
  const positions = locatedPhotos.map(getPhotoPosition);
  const projection = createProjection(findOrigin(positions, site));
  const points = locatedPhotos.map((photo, index) => ({
    photoId: photo.id,
    accuracyM: hasMovedPin(photo) ? null : photo.accuracyM,
    isOutlier: false,
    ...projection.projectPosition(positions[index]),
  }));
  const pointsByPhotoId = new Map(points.map((point) => [point.photoId, point]));
  const pins = findings.flatMap((finding, index) => {
    const point = finding.photoIds.map((id) => pointsByPhotoId.get(id)).find(Boolean);
    return point ? [{ finding, number: index + 1, point }] : [];
  });

  const roofRadiusM = calculateRoofRadius(
    points,
    pins.map(({ point }) => point),
  );
  for (const point of points) {
    point.isOutlier = getLength(point) > roofRadiusM;
  }
  const roofPoints = points.filter(({ isOutlier }) => !isOutlier);
  return {
    projection,
    points,
    pointsByPhotoId,
    pins,
    bounds: calculateBounds(roofPoints),
    outlierCount: points.length - roofPoints.length,
    unlocatedCount: photos.length - points.length,
  };
}
