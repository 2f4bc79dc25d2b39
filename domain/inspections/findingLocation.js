// server/tests/cases/finding-location.json keeps these rules equal to the server's.
import { MAX_PRECISE_ACCURACY_M } from "../../constants/media";
import { formatDistance } from "../measurements/formatLocation";
import { joinDetails } from "../measurements/formatQuantity";
import { getPhotoPosition, hasMovedPin } from "../photos/photoPosition";
import { getLandmarkTitle, getSectionLetter, getSectionTitle } from "../roofPlan/formatRoof";
import { findNearestLandmark, findSectionAt } from "../roofPlan/roofGeometry";

const MAX_OFFSET_ACCURACY_M = 10;
const MAX_OFFSET_M = 30;
const MIN_OFFSET_M = 1;
const MAX_NEAR_DISTANCE_M = 10;
// At twice the accuracy, the true direction is within 30 degrees of the recorded one.
const MIN_OFFSET_TO_ACCURACY_RATIO = 2;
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

/** Returns 0 for a photo that was placed by hand, and Infinity if unknown or simulated. */
function getTrustedAccuracyM(photo) {
  if (!photo) return Infinity;
  if (hasMovedPin(photo)) return 0;
  return photo.isLocationMocked ? Infinity : (photo.accuracyM ?? Infinity);
}

/** Returns the section at the position of `photo` (optional), or null if the fix is approximate. */
export function findPhotoSection(sections, photo) {
  const accuracyM = getTrustedAccuracyM(photo);
  if (accuracyM > MAX_PRECISE_ACCURACY_M) return null;
  return findSectionAt(sections, getPhotoPosition(photo), accuracyM);
}

/** Returns the section that the user chose, else that of `photo`, else null. */
export function findFindingSection(finding, sections, photo) {
  const chosenSection = sections.find(({ id }) => id === finding.roofSectionId);
  return chosenSection ?? findPhotoSection(sections, photo);
}

/**
 * Returns the finding's section, followed by its `roofSection` text if that says more. `roof` and
 * `photo`, the result of findLocatedPhoto, are optional.
 */
export function describeFindingSection(finding, roof, photo) {
  const text = finding.roofSection.trim();
  const section = roof && findFindingSection(finding, roof.sections, photo);
  if (!section) return text;
  const title = getSectionTitle(roof.sections, section);
  const letter = getSectionLetter(roof.sections.indexOf(section));
  const isRepeat = [title, section.name.trim(), letter, `Section ${letter}`].some(
    (name) => name.toLowerCase() === text.toLowerCase(),
  );
  return isRepeat ? title : joinDetails(title, text);
}

/** Drops the landmarks that share a title, since a reader could not tell which one is meant. */
function filterDistinctLandmarks(landmarks) {
  const titles = landmarks.map(getLandmarkTitle);
  return landmarks.filter(
    (_, index) => titles.indexOf(titles[index]) === titles.lastIndexOf(titles[index]),
  );
}

/** Returns "12 ft east of RTU-3", "Near RTU-3" or "", as far as the accuracy supports it. */
export function describeLandmarkOffset(roof, photo, units) {
  const accuracyM = getTrustedAccuracyM(photo);
  if (!roof || accuracyM > MAX_OFFSET_ACCURACY_M) return "";
  const nearest = findNearestLandmark(
    filterDistinctLandmarks(roof.landmarks),
    getPhotoPosition(photo),
  );
  if (!nearest) return "";
  const { landmark, distanceM, bearingDeg } = nearest;
  const title = getLandmarkTitle(landmark);
  const minOffsetM = Math.max(MIN_OFFSET_M, MIN_OFFSET_TO_ACCURACY_RATIO * accuracyM);
  if (distanceM >= minOffsetM && distanceM <= MAX_OFFSET_M) {
    const direction = DIRECTIONS[Math.round(bearingDeg / 45) % DIRECTIONS.length];
    return `${formatDistance(distanceM, units)} ${direction} of ${title}`;
  }
  return distanceM <= MAX_NEAR_DISTANCE_M ? `Near ${title}` : "";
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
