import { formatCount, joinDetails } from "../measurements/formatQuantity";

const FAILURE_MESSAGES = {
  disk_full: "This phone's storage is full. Free up some space, then try again.",
  camera_failed: "The camera didn't take the picture. Try again.",
  save_failed: "This phone couldn't store it. Try again.",
};

export const UNATTACHED_MESSAGE =
  "The report was changed or is full, so you'll find new photos in the project's Photos tab.";

export function getSaveFailureMessage(errorCode) {
  return FAILURE_MESSAGES[errorCode] ?? FAILURE_MESSAGES.save_failed;
}

export function hasImportProblem({ photos, unreadableNames, errorCode }) {
  return (
    unreadableNames.length > 0 || errorCode !== null || photos.some((photo) => !photo.isAttached)
  );
}

/** "3 photos added" or "3 of 5 photos added". */
export function describeImportCount({ photos, totalCount }) {
  const prefix = photos.length < totalCount ? `${photos.length} of ` : "";
  return `${prefix}${formatCount(totalCount, "photo")} added`;
}

/** "2 with no location · 1 with no date", or "" if every photo has both. */
export function describeMissingMetadata({ photos }) {
  const noLocationCount = photos.filter((photo) => !photo.hasLocation).length;
  const noDateCount = photos.filter((photo) => !photo.hasDate).length;
  return joinDetails(
    noLocationCount > 0 && `${noLocationCount} with no location`,
    noDateCount > 0 && `${noDateCount} with no date`,
  );
}

export function describeImportResult(summary) {
  return joinDetails(
    describeImportCount(summary),
    summary.unreadableNames.length > 0 && `${summary.unreadableNames.length} couldn't be read`,
    summary.errorCode ? getSaveFailureMessage(summary.errorCode) : describeMissingMetadata(summary),
    summary.photos.some((photo) => !photo.isAttached) && UNATTACHED_MESSAGE,
  );
}
