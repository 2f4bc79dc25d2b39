import { mergeSets } from "../../../domain/conflicts/mergeSets";
import { getPhotoReadOnlyReason } from "../../../domain/photos/photoPermissions";
import {
  countExcessPhotos,
  findAttachments,
  getReportPhotoIds,
  removeAttachments,
  restoreAttachments,
} from "../../../domain/reports/reportPhotos";
import { getReadOnlyReason } from "../../../domain/reports/reportRecords";
import { getRecord, getStoredRecord } from "../../records";
import { insertConflictCopy } from "../../sync/conflictCopies";
import { updateLocalRecord } from "../../sync/localEdits";
import { storeDeletedAttachments, takeDeletedAttachments } from "./deletedPhotos";
import { getPhotos, getReportsWithPhotos } from "./photos";
import { getBackgroundPhotoIds } from "../roofs";

function setPhotoFields(database, photoId, fields) {
  return updateLocalRecord(database, "photos", photoId, (photo) => {
    Object.assign(photo, fields);
  });
}

/** Set editable `fields` of a photo: caption, markup, rotationDeg, planLat and planLng. */
export function updatePhoto(database, user, photoId, fields) {
  return database.runTransaction(async (transaction) => {
    const [photo] = await getPhotos(transaction, [photoId]);
    const readOnlyReason = getPhotoReadOnlyReason(photo, user);
    if (readOnlyReason) {
      const code = readOnlyReason === "submitted" ? "report_locked" : "forbidden";
      throw Object.assign(new Error(`photo ${photoId} is read-only: ${readOnlyReason}`), { code });
    }
    await setPhotoFields(transaction, photoId, fields);
  });
}

/**
 * Change a caption from `before` to `after`. If sync has brought another caption meanwhile, that
 * one stays and `after` becomes a conflict copy. Resolves to whether it did.
 */
export function updateCaption(database, user, photoId, { before, after }) {
  return database.runTransaction(async (transaction) => {
    if (after === before) return false;
    const photo = await getStoredRecord(transaction, "photos", photoId);
    if ([before, after].includes(photo.caption)) {
      await updatePhoto(transaction, user, photoId, { caption: after });
      return false;
    }
    await insertConflictCopy(transaction, {
      tableName: "photos",
      baseRecord: { ...photo, caption: before },
      localRecord: { ...photo, caption: after },
      serverRecord: photo,
      code: "rev_conflict",
    });
    return true;
  });
}

/** Apply `changes`, each {before, after}, to the stored markup, which may have a colleague's marks. */
export function updateMarkup(database, user, photoId, changes) {
  return database.runTransaction(async (transaction) => {
    const [photo] = await getPhotos(transaction, [photoId]);
    const markup = changes.reduce(
      (marks, { before, after }) => mergeSets(before, after, marks),
      photo.markup,
    );
    await updatePhoto(transaction, user, photoId, { markup });
  });
}

/**
 * Delete those of `photoIds` that `user` may delete, and remove them from the drafts that `user`
 * may edit. Returns `{deletedIds, rejectionReasons, colleagueDraftCount}`; the last counts
 * the other drafts that still list a deleted photo.
 */
export function deletePhotos(database, user, photoIds) {
  return database.runTransaction(async (transaction) => {
    const reports = await getReportsWithPhotos(transaction, photoIds);
    // A reopened report is a draft again, but its last snapshot still shows its photos.
    const snapshotPhotoIds = new Set(
      reports.filter((report) => report.snapshotNumber > 0).flatMap(getReportPhotoIds),
    );
    const backgroundPhotoIds = await getBackgroundPhotoIds(transaction);
    const deletedAt = new Date().toISOString();
    const deletion = { deletedIds: [], rejectionReasons: [], colleagueDraftCount: 0 };

    function getRejectionReason(photo) {
      if (snapshotPhotoIds.has(photo.id)) return "submitted";
      return backgroundPhotoIds.has(photo.id) ? "background" : getPhotoReadOnlyReason(photo, user);
    }

    for (const photo of await getPhotos(transaction, photoIds)) {
      const rejectionReason = getRejectionReason(photo);
      if (rejectionReason) {
        deletion.rejectionReasons.push(rejectionReason);
      } else {
        await setPhotoFields(transaction, photo.id, { deletedAt });
        deletion.deletedIds.push(photo.id);
      }
    }

    const removals = [];
    for (const report of reports) {
      const attachments = findAttachments(report, deletion.deletedIds);
      if (getReadOnlyReason(report, user)) {
        deletion.colleagueDraftCount += Number(attachments.length > 0);
      } else {
        await updateLocalRecord(transaction, "reports", report.id, (draft) =>
          removeAttachments(draft, attachments),
        );
        removals.push(...attachments.map((attachment) => ({ ...attachment, reportId: report.id })));
      }
    }
    await storeDeletedAttachments(transaction, {
      photoIds: deletion.deletedIds,
      attachments: removals,
      deletedAt,
    });
    return deletion;
  });
}

/**
 * Reverse deletePhotos. A report that has since been submitted, filled or removed stays as it is.
 * Returns `{restoredCount, unsortedCount}`; the last counts the photos that no report lists now.
 */
export function restorePhotos(database, user, photoIds) {
  return database.runTransaction(async (transaction) => {
    for (const photoId of photoIds) {
      await setPhotoFields(transaction, photoId, { deletedAt: null });
    }
    const removals = await takeDeletedAttachments(transaction, photoIds);
    for (const reportId of new Set(removals.map((removal) => removal.reportId))) {
      const report = await getRecord(transaction, "reports", reportId);
      if (!report || getReadOnlyReason(report, user)) continue;
      const attachments = removals.filter((removal) => removal.reportId === reportId);
      const attachedIds = attachments.map(({ photoId }) => photoId);
      if (countExcessPhotos(report, attachedIds) > 0) continue;
      await updateLocalRecord(transaction, "reports", reportId, (draft) =>
        restoreAttachments(draft, attachments),
      );
    }
    const reports = await getReportsWithPhotos(transaction, photoIds);
    const listedIds = new Set(reports.flatMap(getReportPhotoIds));
    return {
      restoredCount: photoIds.length,
      unsortedCount: photoIds.filter((photoId) => !listedIds.has(photoId)).length,
    };
  });
}
