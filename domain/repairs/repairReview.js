import { formatDistance } from "../measurements/formatLocation";
import { calculateGuidance, getPhotoPosition, getPositionAccuracyM } from "../photos/photoPosition";
import { getDefectTitle } from "./formatDefect";
import { getBlockingItemIssues } from "./repairItems";

// A roofer may stand on the other side of a defect for the after photo.
const STANDING_TOLERANCE_M = 10;

/** Get `{distanceM, uncertaintyM, isFar}` of two optional photos, or null unless both are located. */
export function calculateSeparation(beforePhoto, afterPhoto) {
  if (![beforePhoto, afterPhoto].every((photo) => photo && getPhotoPosition(photo))) return null;
  const { distanceM, uncertaintyM } = calculateGuidance(
    { ...getPhotoPosition(afterPhoto), accuracyM: getPositionAccuracyM(afterPhoto) },
    beforePhoto,
  );
  return { distanceM, uncertaintyM, isFar: distanceM > uncertaintyM + STANDING_TOLERANCE_M };
}

function describeItemIssue({ item, defect }, photosById, units) {
  if (!defect) return "is for a finding that no inspection lists";
  const afterPhotos = item.photoIds.map((id) => photosById.get(id));
  const afterPhoto = afterPhotos.find((photo) => !photo?.deletedAt);
  if (afterPhotos.every((photo) => photo?.deletedAt)) {
    return item.outcome === "deferred" ? null : "has no after photo";
  }
  const separation = calculateSeparation(defect.photo, afterPhoto);
  return (
    separation?.isFar &&
    `was photographed ${formatDistance(separation.distanceM, units)} from its before photo`
  );
}

/**
 * What the review step points out: `{key, title, subtitle, isBlocking?, findingId?}`. worked is
 * that of groupRepairs, and photosById has the items' photos.
 */
export function getRepairIssues(repairReport, worked, photosById, units) {
  if (worked.length === 0) {
    return [{ key: "items", title: "Record at least one repair", isBlocking: true }];
  }
  const titlesById = new Map(worked.map(({ item, defect }) => [item.id, getDefectTitle(defect)]));
  const itemIssues = worked.flatMap((entry, index) => {
    const text = describeItemIssue(entry, photosById, units);
    const findingId = entry.item.id;
    return text
      ? { key: `${findingId}-warning`, findingId, title: `Item ${index + 1} ${text}` }
      : [];
  });
  return [...getBlockingItemIssues(repairReport), ...itemIssues].map((issue) => ({
    ...issue,
    subtitle: titlesById.get(issue.findingId),
  }));
}
