import { UPLOAD_STATES } from "../constants/photos";
import { formatDateTime } from "./formatDate";
import { formatAccuracy, formatCompassPoint, formatSignedCoordinates } from "./formatLocation";
import { formatCount, joinDetails } from "./formatQuantity";
import { hasRecordedFix } from "./photoPosition";

/** "41.87811, -87.62980" or "No location". */
export function formatPhotoFix(photo) {
  return hasRecordedFix(photo) ? formatSignedCoordinates(photo) : "No location";
}

/** "Jan 9, 2027, 9:41 AM CST" or "No date". */
export function formatPhotoTime(photo, timeZone) {
  return photo.takenAt ? formatDateTime(photo.takenAt, timeZone) : "No date";
}

/** "±13 ft · facing NE", without the parts that were not recorded. */
export function formatFixDetails({ accuracyM, headingDeg }, units) {
  return joinDetails(
    accuracyM != null && formatAccuracy(accuracyM, units),
    headingDeg != null && `facing ${formatCompassPoint(headingDeg)}`,
  );
}

/** Returns a photo's accessibility label. It includes the capture time if `timeZone` is given. */
export function describePhoto(photo, timeZone) {
  return [
    "Photo",
    photo.caption,
    timeZone && formatPhotoTime(photo, timeZone),
    formatPhotoFix(photo),
    photo.source === "library" && "From library",
    UPLOAD_STATES[photo.uploadState].label,
  ]
    .filter(Boolean)
    .join(", ");
}

/** Says which photos a roof plan does not draw to scale; "" if there are none. */
export function describePlanOmissions({ unlocatedCount, outlierCount }) {
  return [
    unlocatedCount > 0 &&
      formatCount(
        unlocatedCount,
        "photo has no location and isn't shown.",
        "photos have no location and aren't shown.",
      ),
    outlierCount > 0 &&
      formatCount(
        outlierCount,
        "far-away photo is marked at the edge.",
        "far-away photos are marked at the edge.",
      ),
  ]
    .filter(Boolean)
    .join(" ");
}

const REFUSAL_PHRASES = {
  submitted: ["is in a submitted report", "are in a submitted report"],
  not_author: ["was taken by someone else", "were taken by someone else"],
};

/** Says how many photos a deletion removed, and why it kept the others. */
export function describeDeletion({ deletedIds, refusalReasons }) {
  const refusals = Object.entries(REFUSAL_PHRASES).map(([reason, [singular, plural]]) => {
    const count = refusalReasons.filter((refusalReason) => refusalReason === reason).length;
    const subject = formatCount(count, `photo ${singular}`, `photos ${plural}`);
    return count > 0 && `${subject} and can't be deleted.`;
  });
  const result = deletedIds.length > 0 && `${formatCount(deletedIds.length, "photo")} deleted.`;
  return [result, ...refusals].filter(Boolean).join(" ");
}
