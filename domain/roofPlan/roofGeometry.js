// Measures a roof record. An outline is a list of {lat, lng}; results are in metres.
import {
  calculateBoundaryDistance,
  calculateCoveredArea,
  calculatePerimeter,
  calculateSignedArea,
  calculateUnionPerimeter,
  containsPoint,
  isSelfIntersecting,
} from "./polygons";
import { createProjection } from "./roofPlan";

// Sections that are at most this far apart share a wall.
const SHARED_EDGE_TOLERANCE_M = 0.5;
const MIN_SECTION_AREA_SQ_M = 0.5;
const ORIGIN = { x: 0, y: 0 };

function projectOutline(outline, origin = outline[0]) {
  return outline.map(createProjection(origin).projectPosition);
}

export function calculateAreaSqM(outline) {
  return Math.abs(calculateSignedArea(projectOutline(outline)));
}

export function calculatePerimeterM(outline) {
  return calculatePerimeter(projectOutline(outline));
}

/**
 * Returns the area of `section` that belongs to others of `sections`. As in findSectionAt, an
 * overlap belongs to the smaller section, or of two equal ones to the earlier.
 */
export function calculateOverlapSqM(sections, section) {
  const getSortKey = ({ outline }) => Math.round(calculateAreaSqM(outline));
  const sortedSections = [...sections].sort((a, b) => getSortKey(a) - getSortKey(b));
  const index = sortedSections.findIndex(({ id }) => id === section.id);
  const overlapSqM = calculateCoveredArea(
    projectOutline(section.outline),
    sortedSections
      .slice(0, index)
      .map(({ outline }) => projectOutline(outline, section.outline[0])),
  );
  return overlapSqM < MIN_SECTION_AREA_SQ_M ? 0 : overlapSqM;
}

/** Returns the area of `section` without its overlap, so that `sections` add up to their union. */
export function calculateNetAreaSqM(sections, section) {
  return Math.max(0, calculateAreaSqM(section.outline) - calculateOverlapSqM(sections, section));
}

/** Returns the length around `sections`, without the edges that two of them share. */
export function calculateOuterPerimeterM(sections) {
  const polygons = sections.map(({ outline }) => projectOutline(outline, sections[0].outline[0]));
  return calculateUnionPerimeter(polygons, SHARED_EDGE_TOLERANCE_M);
}

/** Returns "too_few_corners", "crossing" or "no_area" if `outline` is not valid, else null. */
export function findOutlineProblem(outline) {
  if (outline.length < 3) return "too_few_corners";
  if (isSelfIntersecting(projectOutline(outline))) return "crossing";
  return calculateAreaSqM(outline) < MIN_SECTION_AREA_SQ_M ? "no_area" : null;
}

/**
 * Returns the smallest of `sections` that contains `position`; else the nearest one whose edge is
 * within `toleranceM`, such as the accuracy of a fix taken at the edge; else null.
 */
export function findSectionAt(sections, position, toleranceM = 0) {
  const [nearest] = sections
    .map((section) => {
      const polygon = projectOutline(section.outline, position);
      return {
        section,
        distanceM: containsPoint(polygon, ORIGIN) ? 0 : calculateBoundaryDistance(polygon, ORIGIN),
        areaSqM: Math.abs(calculateSignedArea(polygon)),
      };
    })
    .filter(({ distanceM }) => distanceM <= toleranceM)
    .sort((a, b) => a.distanceM - b.distanceM || a.areaSqM - b.areaSqM);
  return nearest?.section ?? null;
}

/** Returns `{landmark, distanceM, bearingDeg}`, measured from the landmark; null without any. */
export function findNearestLandmark(landmarks, position) {
  const [nearest = null] = landmarks
    .map((landmark) => {
      const { x, y } = createProjection(landmark).projectPosition(position);
      const bearingDeg = ((Math.atan2(x, -y) * 180) / Math.PI + 360) % 360;
      return { landmark, distanceM: Math.hypot(x, y), bearingDeg };
    })
    .sort((a, b) => a.distanceM - b.distanceM);
  return nearest;
}
