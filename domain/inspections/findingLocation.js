// server/tests/cases/finding-location.json keeps these rules equal to the server's.
import { MAX_PRECISE_ACCURACY_M } from "../../constants/media";
import { formatDistance } from "../measurements/formatLocation";
import { joinDetails } from "../measurements/formatQuantity";
import { getPhotoPosition, getPositionAccuracyM } from "../photos/photoPosition";
import { getLandmarkTitle, getSectionTitle } from "../roofPlan/formatRoof";
import { findNearestLandmark, findSectionAt } from "../roofPlan/roofGeometry";

const MAX_LANDMARK_ACCURACY_M = 5;
const MAX_LANDMARK_DISTANCE_M = 15;
const MIN_DIRECTION_DISTANCE_M = 1;
const DIRECTIONS = [
  "north",
  "northeast",
  "east",
  "southeast",
  "south",
  "southwest",
  "west",
  "northwest",
];

/** Returns the first of `photoIds` that has a position, which is where the plan draws the pin. */
export function findLocatedPhoto(photoIds, photosById) {
  return photoIds.map((id) => photosById.get(id)).find((photo) => photo && getPhotoPosition(photo));
}

/** Returns the section at the position of `photo` (optional), or null if the fix is approximate. */
export function findPhotoSection(sections, photo) {
  const accuracyM = photo ? getPositionAccuracyM(photo) : Infinity;
  if (accuracyM > MAX_PRECISE_ACCURACY_M) return null;
  return findSectionAt(sections, getPhotoPosition(photo), accuracyM);
}

/** Returns the section that the user chose, else that of `photo` unless they typed a name. */
export function findFindingSection(finding, sections, photo) {
  const chosenSection = sections.find(({ id }) => id === finding.roofSectionId);
  return chosenSection ?? (finding.roofSection.trim() ? null : findPhotoSection(sections, photo));
}

function describeLandmark({ sections, landmarks }, section, photo, units) {
  const accuracyM = photo ? getPositionAccuracyM(photo) : Infinity;
  if (accuracyM > MAX_LANDMARK_ACCURACY_M) return "";
  const position = getPhotoPosition(photo);
  const candidates = landmarks.filter(
    (landmark) =>
      findNearestLandmark([landmark], position).distanceM <= MAX_LANDMARK_DISTANCE_M &&
      (!section || (findSectionAt(sections, landmark) ?? section) === section),
  );
  const nearest = findNearestLandmark(candidates, position);
  if (!nearest) return "";
  const title = getLandmarkTitle(nearest.landmark);
  // Within the accuracy circle, the bearing is noise.
  if (nearest.distanceM <= Math.max(accuracyM, MIN_DIRECTION_DISTANCE_M)) return `Near ${title}`;
  const direction = DIRECTIONS[Math.round(nearest.bearingDeg / 45) % DIRECTIONS.length];
  return `${formatDistance(nearest.distanceM, units)} ${direction} of ${title}`;
}

/**
 * Returns `{sectionText, landmarkText}`, such as "A · Warehouse" and "12 ft east of RTU-3", each ""
 * if unknown. `roof` and `photo`, the result of findLocatedPhoto, are optional.
 */
export function describeFindingLocation(finding, roof, photo, units) {
  const section = roof && findFindingSection(finding, roof.sections, photo);
  return {
    sectionText: joinDetails(
      section && getSectionTitle(roof.sections, section),
      finding.roofSection.trim(),
    ),
    landmarkText: roof ? describeLandmark(roof, section, photo, units) : "",
  };
}

/**
 * Stores each finding's section in an immer draft of an inspection that is being submitted, so that
 * defects and takeoffs have it without the photos.
 */
export function assignFindingSections(inspection, photosById) {
  const sections = inspection.roof?.sections ?? [];
  for (const finding of inspection.findings) {
    const photo = findLocatedPhoto(finding.photoIds, photosById);
    finding.roofSectionId = findFindingSection(finding, sections, photo)?.id ?? null;
  }
}
