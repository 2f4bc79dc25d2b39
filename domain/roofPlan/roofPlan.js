import { calculateAngleDelta, getPhotoPosition, hasMovedPin } from "../photos/photoPosition";
import { ROOF_DEFAULTS } from "../records/roofType";
import { calculateBackgroundFrame, getFrameCorners } from "./background";
import { getSectionLetter, getSectionTitle } from "./formatRoof";
import { calculateBounds } from "./polygons";

const EQUATORIAL_RADIUS_M = 6378137;
const ECCENTRICITY_SQUARED = 0.00669438;
const RADIANS_PER_DEGREE = Math.PI / 180;

// The roof's radius starts at MIN_ROOF_RADIUS_M and grows to include each photo that is at most
// ROOF_GROWTH_FACTOR times as far from the origin as the previous one.
const MIN_ROOF_RADIUS_M = 150;
const ROOF_GROWTH_FACTOR = 2;
export const MAX_ROOF_RADIUS_M = 1000;
// A finding this close to the origin is on the roof even if no photo lies between them.
const FINDING_RADIUS_M = 400;
const OUTLINE_MARGIN_M = 30;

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

function calculateRoofRadius(points, findingPoints, drawnPoints) {
  const findingDistances = findingPoints.map(getLength).filter((m) => m <= FINDING_RADIUS_M);
  let radiusM = drawnPoints.reduce(
    (maxM, point) => Math.max(maxM, getLength(point) + OUTLINE_MARGIN_M),
    Math.max(MIN_ROOF_RADIUS_M, ...findingDistances),
  );
  for (const distanceM of Float64Array.from(points, getLength).sort()) {
    if (distanceM > radiusM) {
      break;
    }
    radiusM = Math.max(radiusM, Math.min(distanceM * ROOF_GROWTH_FACTOR, MAX_ROOF_RADIUS_M));
  }
  return radiusM;
}

/** Returns the most central position of what `roof` draws, else of `photos`, else null. */
export function findPlanOrigin({ photos, roof, site }) {
  const { sections, landmarks, background } = roof ?? ROOF_DEFAULTS;
  const positions = [
    sections.flatMap(({ outline }) => outline),
    landmarks,
    background?.controlPoints ?? [],
  ].find(({ length }) => length > 0);
  const candidates = positions ?? photos.map(getPhotoPosition).filter(Boolean);
  return candidates.length > 0 ? findOrigin(candidates, site) : null;
}

function projectRoof({ sections, landmarks, background }, { projectPosition }) {
  return {
    sections: sections.map((section) => ({
      section,
      title: getSectionTitle(sections, section),
      letter: getSectionLetter(sections.indexOf(section)),
      polygon: section.outline.map(projectPosition),
    })),
    landmarks: landmarks.map((landmark) => ({ landmark, ...projectPosition(landmark) })),
    backgroundFrame: background && calculateBackgroundFrame(background, projectPosition),
  };
}

/**
 * Projects a roof, photos and findings to metres from `origin`, which defaults to findPlanOrigin's.
 * Returns null without an origin.
 *
 * `points` has one entry per located photo, and `pins` one per finding with a located photo. A pin
 * shows its finding's `number`, else its index from 1. `bounds` excludes points with `isOutlier`,
 * so that a distant photo does not change the scale.
 */
export function buildRoofPlan({ photos, findings = [], site = null, roof = null, origin }) {
  const planOrigin = origin ?? findPlanOrigin({ photos, roof, site });
  if (!planOrigin) {
    return null;
  }
  const projection = createProjection(planOrigin);
  const points = photos.filter(getPhotoPosition).map((photo) => ({
    photoId: photo.id,
    accuracyM: hasMovedPin(photo) ? null : photo.accuracyM,
    isOutlier: false,
    ...projection.projectPosition(getPhotoPosition(photo)),
  }));
  const pointsByPhotoId = new Map(points.map((point) => [point.photoId, point]));
  const pins = findings.flatMap((finding, index) => {
    const point = finding.photoIds.map((id) => pointsByPhotoId.get(id)).find(Boolean);
    return point ? [{ finding, number: finding.number ?? index + 1, point }] : [];
  });
  const { sections, landmarks, backgroundFrame } = projectRoof(roof ?? ROOF_DEFAULTS, projection);
  const corners = sections.flatMap(({ polygon }) => polygon);

  const roofRadiusM = calculateRoofRadius(
    points,
    pins.map(({ point }) => point),
    corners,
  );
  for (const point of [...points, ...landmarks]) {
    point.isOutlier = getLength(point) > roofRadiusM;
  }
  const isOnRoof = ({ isOutlier }) => !isOutlier;
  const roofPoints = points.filter(isOnRoof);
  const backgroundCorners = backgroundFrame ? getFrameCorners(backgroundFrame) : [];
  return {
    projection,
    points,
    pointsByPhotoId,
    pins,
    sections,
    landmarks,
    backgroundFrame,
    bounds: calculateBounds([
      { x: 0, y: 0 },
      ...roofPoints,
      ...landmarks.filter(isOnRoof),
      ...(corners.length > 0 ? corners : backgroundCorners),
    ]),
    outlierCount: points.length - roofPoints.length,
    unlocatedCount: photos.length - points.length,
  };
}
