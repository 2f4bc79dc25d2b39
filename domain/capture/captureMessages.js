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

/** Get the `{title, message}` for failed shots. Recoverable ones are stored but not yet listed. */
export function describeCaptureFailure({ code, lostCount, recoverableCount }) {
  const recovery =
    code === "disk_full"
      ? "Free up some space, then come back to Parapet."
      : "Close Parapet and open it again.";
  const waiting = `${formatCount(recoverableCount, "photo is", "photos are")} waiting to be added.`;
  if (lostCount === 0) return { title: waiting, message: recovery };
  return {
    title: `${formatCount(lostCount, "photo")} not saved.`,
    message: [getSaveFailureMessage(code), ...(recoverableCount > 0 ? [waiting] : [])].join(" "),
  };
}

const getNewPhotos = (photos) => photos.filter((photo) => !photo.isDuplicate);

export function hasImportProblem({ photos, unreadableNames, errorCode }) {
  return (
    unreadableNames.length > 0 ||
    errorCode !== null ||
    photos.some((photo) => !photo.isAttached || photo.isDuplicate)
  );
}

/** "3 photos added" or "3 of 5 photos added". */
export function describeImportCount({ photos, totalCount }) {
  const addedCount = getNewPhotos(photos).length;
  const prefix = addedCount < totalCount ? `${addedCount} of ` : "";
  return `${prefix}${formatCount(totalCount, "photo")} added`;
}

/** Says how many of the files had been imported before; "" if none had. */
export function describeDuplicates({ photos }) {
  const duplicateCount = photos.length - getNewPhotos(photos).length;
  if (duplicateCount === 0) return "";
  const subject = formatCount(duplicateCount, "photo was", "photos were");
  return `${subject} already in this project, so no second copy was made.`;
}

/** "2 with no location · 1 with no date", or "" if every new photo has both. */
export function describeMissingMetadata({ photos }) {
  const noLocationCount = getNewPhotos(photos).filter((photo) => !photo.hasLocation).length;
  const noDateCount = getNewPhotos(photos).filter((photo) => !photo.hasDate).length;
  return joinDetails(
    noLocationCount > 0 && `${noLocationCount} with no location`,
    noDateCount > 0 && `${noDateCount} with no date`,
  );
}

export function describeInterruptedImport({ processedCount, totalCount }) {
  return `Parapet closed at photo ${processedCount + 1} of ${totalCount}. Choose the same photos again: those already added are skipped.`;
}

export function describeImportResult(summary) {
  return joinDetails(
    describeImportCount(summary),
    describeDuplicates(summary),
    summary.unreadableNames.length > 0 && `${summary.unreadableNames.length} couldn't be read`,
    summary.errorCode ? getSaveFailureMessage(summary.errorCode) : describeMissingMetadata(summary),
    summary.photos.some((photo) => !photo.isAttached) && UNATTACHED_MESSAGE,
  );
}
