import { MAX_PRECISE_ACCURACY_M } from "../../constants/media";
import { UPLOAD_STATES } from "../../constants/photos";
import { formatDateTime, formatDay } from "../../utils/formatDate";
import {
  formatAccuracy,
  formatCompassPoint,
  formatSignedCoordinates,
} from "../measurements/formatLocation";
import { formatCount, joinDetails } from "../measurements/formatQuantity";
import { groupPhotosByDay } from "./photoGrid";
import { hasRecordedFix } from "./photoPosition";

const MAX_GPS_TIME_DIFFERENCE_MS = 10 * 60 * 1000;

/** "41.87811, -87.62980" or "No location". */
export function formatPhotoFix(photo) {
  return hasRecordedFix(photo) ? formatSignedCoordinates(photo) : "No location";
}

/** "Jan 9, 2027, 9:41 AM CST" or "No date". */
export function formatPhotoTime(photo, timeZone) {
  return photo.takenAt ? formatDateTime(photo.takenAt, timeZone) : "No date";
}

/** "approximate, ±2 mi" for a fix that is not precise; else null. */
export function formatFixCaveat({ accuracyM }, units) {
  return accuracyM > MAX_PRECISE_ACCURACY_M
    ? `approximate, ${formatAccuracy(accuracyM, units)}`
    : null;
}

/** "GPS time Jan 9, 2027, 9:41 AM CST" if the camera's clock disagrees with it; else null. */
export function formatDifferingGpsTime({ takenAt, gpsTime }, timeZone) {
  const differenceMs = Math.abs(Date.parse(takenAt) - Date.parse(gpsTime));
  return differenceMs > MAX_GPS_TIME_DIFFERENCE_MS
    ? `GPS time ${formatDateTime(gpsTime, timeZone)}`
    : null;
}

/** "±13 ft · facing NE", without the parts that were not recorded. */
export function formatFixDetails({ accuracyM, headingDeg }, units) {
  return joinDetails(
    accuracyM != null && formatAccuracy(accuracyM, units),
    headingDeg != null && `facing ${formatCompassPoint(headingDeg)}`,
  );
}

/** Returns the lines of a stamped copy. They state the recorded fix, never a moved pin. */
export function getStampLines(photo, project, units) {
  return [
    project.name,
    hasRecordedFix(photo)
      ? joinDetails(
          formatPhotoFix(photo),
          formatFixCaveat(photo, units),
          formatFixDetails({ headingDeg: photo.headingDeg }),
        )
      : "No location",
    joinDetails(
      formatPhotoTime(photo, project.timeZone),
      formatDifferingGpsTime(photo, project.timeZone),
      photo.source === "library" && "From library",
      photo.isLocationMocked && "Simulated position",
      photo.hasClockSkew && "Phone clock was wrong",
    ),
  ];
}

/** Returns a photo's accessibility label. It includes the capture time if `timeZone` is given. */
export function describePhoto(photo, timeZone) {
  return [
    "Photo",
    photo.caption,
    timeZone && formatPhotoTime(photo, timeZone),
    formatPhotoFix(photo),
    photo.source === "library" && "From library",
    photo.deletedAt ? "Deleted" : UPLOAD_STATES[photo.uploadState].label,
  ]
    .filter(Boolean)
    .join(", ");
}

const REJECTION_PHRASES = {
  submitted: ["is in a submitted report", "are in a submitted report"],
  background: ["is the roof's background picture", "are the roof's background picture"],
  not_author: ["was taken by someone else", "were taken by someone else"],
};

/** Says how many photos a deletion removed, and why it kept the others. */
export function describeDeletion({ deletedIds, rejectionReasons, colleagueDraftCount }) {
  const rejections = Object.entries(REJECTION_PHRASES).map(([reason, [singular, plural]]) => {
    const count = rejectionReasons.filter((rejectionReason) => rejectionReason === reason).length;
    const subject = formatCount(count, `photo ${singular}`, `photos ${plural}`);
    return count > 0 && `${subject} and can't be deleted.`;
  });
  const result = deletedIds.length > 0 && `${formatCount(deletedIds.length, "photo")} deleted.`;
  const omission =
    colleagueDraftCount > 0 &&
    `${colleagueDraftCount === 1 ? "A colleague's draft" : "Colleagues' drafts"} will go out without ${deletedIds.length === 1 ? "it" : "them"}.`;
  return [result, omission, ...rejections].filter(Boolean).join(" ");
}

/** Says how many photos were restored, and where those are that returned to no report. */
export function describeRestoration({ restoredCount, unsortedCount }) {
  const result = `${formatCount(restoredCount, "photo")} restored.`;
  if (unsortedCount === 0) return result;
  const subject = restoredCount === 1 ? "It's" : formatCount(unsortedCount, "is", "are");
  return `${result} ${subject} in no report, so look under Unsorted.`;
}

/** "Oct 14, 2026 and Apr 2, 2026", or the latest date and a count, for dated photos newest first. */
export function describeVisits(photos, timeZone) {
  const [latestDate, ...otherDates] = groupPhotosByDay(photos, timeZone).map(({ day }) =>
    formatDay(day),
  );
  if (otherDates.length === 0) return latestDate;
  return `${latestDate} and ${otherDates.length === 1 ? otherDates[0] : `${otherDates.length} more visits`}`;
}
