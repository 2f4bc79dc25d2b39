import { formatInTimeZone, getToday } from "../../utils/formatDate";
import { formatDistance } from "../measurements/formatLocation";
import { formatCount, joinDetails } from "../measurements/formatQuantity";

export const MISSING_NAME_MESSAGE = "Enter a name for the project.";

/** "88 Wharf Street · 2.4 mi" */
export function describeSite({ project, distanceM = null }, units) {
  return joinDetails(
    project.siteAddressLabel || project.customerName,
    distanceM !== null && formatDistance(distanceM, units),
  );
}

/** "Keystone · Inspected Jan 5" */
export function describeCurrentSite({ customerName, siteAddressLabel, inspectedAt, timeZone }) {
  const formatInspection = (pattern) => formatInTimeZone(inspectedAt, timeZone, pattern);
  const isThisYear = inspectedAt && getToday(timeZone).startsWith(formatInspection("YYYY"));
  return joinDetails(
    customerName || siteAddressLabel,
    inspectedAt && `Inspected ${formatInspection(isThisYear ? "MMM D" : "MMM D, YYYY")}`,
  );
}

/** "Chicago time" */
export function formatTimeZone(timeZone) {
  return `${timeZone.split("/").at(-1).replace(/_/g, " ")} time`;
}

const MOVE_REJECTIONS = {
  referenced: ["is in a report or behind the roof plan", "are in a report or behind the roof plan"],
  not_author: ["is a colleague's", "are colleagues'"],
};

/** Describe the result of movePhotos. */
export function describeMove({ movedIds, rejectionReasons }, projectName) {
  const rejections = Object.entries(MOVE_REJECTIONS).flatMap(([reason, predicates]) => {
    const count = rejectionReasons.filter((other) => other === reason).length;
    return count > 0 ? formatCount(count, ...predicates) : [];
  });
  return [
    movedIds.length > 0 && `Moved ${formatCount(movedIds.length, "photo")} to ${projectName}.`,
    rejections.length > 0 && `Not moved: ${rejections.join(", ")}.`,
  ]
    .filter(Boolean)
    .join(" ");
}

/** Get the {title, message} for photos whose move the server refused. */
export function describeRefusedMoves(photoCount) {
  return {
    title: `${formatCount(photoCount, "photo wasn't", "photos weren't")} moved.`,
    message: `A report or the roof plan of the original project now uses ${photoCount === 1 ? "it" : "them"}.`,
  };
}
