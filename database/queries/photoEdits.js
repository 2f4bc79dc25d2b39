import { mergeSets } from "../../domain/conflicts/mergeSets";
import { getPhotoReadOnlyReason } from "../../domain/photos/photoPermissions";
import {
  findAttachments,
  getReportPhotoIds,
  removeAttachments,
  restoreAttachments,
} from "../../domain/reports/reportPhotos";
import { getReadOnlyReason } from "../../domain/reports/reportRecords";
import { getStoredRecord } from "../records";
import { insertConflictCopy } from "../sync/conflictCopies";
import { updateLocalRecord } from "../sync/localEdits";
import { getPhotos, getReportsWithPhotos } from "./photos";

function setPhotoFields(database, photoId, fields) {
  return updateLocalRecord(database, "photos", photoId, (photo) => {
    Object.assign(photo, fields);
  });
}

/** Set editable `fields` of a photo: caption, markup, planLat and planLng. */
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
 * may edit. Returns `{deletedIds, rejectionReasons, removals}`, which restorePhotos takes.
 */
export function deletePhotos(database, user, photoIds) {
  return database.runTransaction(async (transaction) => {
    const reports = await getReportsWithPhotos(transaction, photoIds);
    // A reopened report is a draft again, but its last snapshot still shows its photos.
    const snapshotPhotoIds = new Set(
      reports.filter((report) => report.snapshotNumber > 0).flatMap(getReportPhotoIds),
    );
    const deletion = { deletedIds: [], rejectionReasons: [], removals: [] };

    for (const photo of await getPhotos(transaction, photoIds)) {
      const rejectionReason = snapshotPhotoIds.has(photo.id)
        ? "submitted"
        : getPhotoReadOnlyReason(photo, user);
      if (rejectionReason) {
        deletion.rejectionReasons.push(rejectionReason);
      } else {
        await setPhotoFields(transaction, photo.id, { deletedAt: new Date().toISOString() });
        deletion.deletedIds.push(photo.id);
      }
    }

    for (const report of reports.filter((candidate) => !getReadOnlyReason(candidate, user))) {
      const attachments = findAttachments(report, deletion.deletedIds);
      await updateLocalRecord(transaction, "reports", report.id, (draft) =>
        removeAttachments(draft, attachments),
      );
      deletion.removals.push({ reportId: report.id, attachments });
    }
    return deletion;
  });
}

/** Reverse deletePhotos. A report that was submitted meanwhile stays as it is. */
export function restorePhotos(database, { deletedIds, removals }) {
  return database.runTransaction(async (transaction) => {
    for (const photoId of deletedIds) {
      await setPhotoFields(transaction, photoId, { deletedAt: null });
    }
    for (const { reportId, attachments } of removals) {
      await updateLocalRecord(transaction, "reports", reportId, (report) => {
        if (report.state === "draft") restoreAttachments(report, attachments);
      });
    }
  });
}
