import { LIMITS } from "../../constants/catalog";
import { getReportType } from "../records/reportTypes";

export function getPhotoLines(report) {
  const { photoLinesKey } = getReportType(report.reportType);
  return photoLinesKey ? report[photoLinesKey] : [];
}

// An "owner" is a report or one of its lines, such as a finding: an object with `id` and `photoIds`.
function getOwners(report) {
  return [report, ...getPhotoLines(report)];
}

/** Returns the finding with `findingId` (undefined if it is gone), or without one the report. */
export function getPhotoOwner(report, findingId) {
  return findingId ? getPhotoLines(report).find(({ id }) => id === findingId) : report;
}

/** Returns each photo ID of a report once: the general photos, then each finding's. */
export function getReportPhotoIds(report) {
  return [...new Set(getOwners(report).flatMap((owner) => owner.photoIds))];
}

/** Returns a Map from each photo ID of a report to its number in the app and in the PDF. */
export function getPhotoNumbers(report) {
  return new Map(getReportPhotoIds(report).map((photoId, index) => [photoId, index + 1]));
}

/** Returns the author's cover photo while it is in the report, else the report's first photo. */
export function getCoverPhotoId(report) {
  const photoIds = getReportPhotoIds(report);
  return photoIds.includes(report.coverPhotoId) ? report.coverPhotoId : photoIds[0];
}

/** Returns by how many photos the report would exceed its limit with `photoIds` added. */
export function countExcessPhotos(report, photoIds) {
  const photoCount = new Set([...getReportPhotoIds(report), ...photoIds]).size;
  return Math.max(0, photoCount - LIMITS.maxReportPhotoCount);
}

/** Adds photos to an immer draft of a report. A finding takes them over from the report itself. */
export function attachPhotos(report, findingId, photoIds) {
  const owner = getPhotoOwner(report, findingId);
  const attachedIds = new Set(findingId ? owner.photoIds : getReportPhotoIds(report));
  owner.photoIds.push(...new Set(photoIds.filter((photoId) => !attachedIds.has(photoId))));
  if (findingId) {
    report.photoIds = report.photoIds.filter((photoId) => !photoIds.includes(photoId));
  }
}

/** Returns where `report` lists any of `photoIds`: `{ownerId, photoId, index, aiRegion}` each. */
export function findAttachments(report, photoIds) {
  const photoIdSet = new Set(photoIds);
  return getOwners(report).flatMap((owner) =>
    owner.photoIds
      .map((photoId, index) => ({
        ownerId: owner.id,
        photoId,
        index,
        aiRegion: owner.aiRegion?.photoId === photoId ? owner.aiRegion : null,
      }))
      .filter(({ photoId }) => photoIdSet.has(photoId)),
  );
}

function findOwner(report, ownerId) {
  return getOwners(report).find((owner) => owner.id === ownerId);
}

/** Removes the result of findAttachments from an immer draft of a report. */
export function removeAttachments(report, attachments) {
  for (const { ownerId, photoId, aiRegion } of attachments) {
    const owner = findOwner(report, ownerId);
    if (!owner) continue;
    owner.photoIds = owner.photoIds.filter((id) => id !== photoId);
    if (aiRegion) owner.aiRegion = null;
  }
}

/** Like attachPhotos with a `findingId`, but it also takes the photos from the other findings. */
export function movePhotos(report, findingId, photoIds) {
  const attachments = findAttachments(report, photoIds).filter(
    ({ ownerId }) => ownerId !== findingId,
  );
  removeAttachments(report, attachments);
  attachPhotos(report, findingId, photoIds);
}

/** Reverses removeAttachments. */
export function restoreAttachments(report, attachments) {
  for (const { ownerId, photoId, index, aiRegion } of attachments) {
    const owner = findOwner(report, ownerId);
    if (!owner || owner.photoIds.includes(photoId)) continue;
    owner.photoIds.splice(index, 0, photoId);
    if (aiRegion) owner.aiRegion = aiRegion;
  }
}
