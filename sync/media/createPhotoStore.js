import {
  deleteIncomingPhoto,
  getIncomingPhotos,
  insertIncomingPhoto,
} from "../../database/queries/photos/incomingPhotos";
import { insertLocalRecord, updateLocalRecord } from "../../database/sync/localEdits";
import { getLocalMedia, setLocalFile } from "../../database/queries/uploads/localMedia";
import { setImportedFile } from "../../database/queries/photos/photoImports";
import { getRecord } from "../../database/records";
import { insertUpload } from "../../database/queries/uploads/uploads";
import { attachPhotos, countExcessPhotos, getPhotoOwner } from "../../domain/reports/reportPhotos";
import { logError } from "../../utils/errorLog";

/** Add a photo to a draft or to its finding. Resolves with false if that cannot take it. */
export async function attachPhoto(transaction, report, findingId, photoId) {
  const isEditable = report?.state === "draft" && !report.deletedAt;
  if (!isEditable || !getPhotoOwner(report, findingId)) return false;
  if (countExcessPhotos(report, [photoId]) > 0) return false;

  await updateLocalRecord(transaction, "reports", report.id, (draft) =>
    attachPhotos(draft, findingId, [photoId]),
  );
  return true;
}

/** Create the part of the pipeline that is on the shutter's path: it stores a file and its rows. */
export function createPhotoStore({ services, database, user, paths }) {
  const { files } = services;

  async function commitPhoto({ id, path, dimensions, metadata, target, sourceSha256 }) {
    const { projectId, reportId, findingId, beforePhotoId } = target;
    const file = { path, byteCount: await files.getSize(path) };
    if (!file.byteCount) throw new Error(`file is missing or empty: ${path}`);

    return database.runTransaction(async (transaction) => {
      const report = reportId ? await getRecord(transaction, "reports", reportId) : null;
      const fields = {
        ...metadata,
        parentType: report?.reportType ?? "project",
        parentId: report?.id ?? projectId,
      };
      const photo = { ...fields, ...dimensions, id, projectId, authorId: user.id, beforePhotoId };
      await insertLocalRecord(transaction, "photos", photo, { isReady: false });
      await setLocalFile(transaction, id, "full", file);
      await insertUpload(transaction, {
        ...file,
        id,
        projectId,
        fields,
        mediaType: "photo",
        mimeType: "image/jpeg",
        state: "preparing",
      });
      await deleteIncomingPhoto(transaction, id);
      if (sourceSha256)
        await setImportedFile(transaction, { projectId, sha256: sourceSha256, photoId: id });
      const isAttached = !reportId || (await attachPhoto(transaction, report, findingId, id));
      return { photoId: id, isAttached };
    });
  }

  // A shot exists nowhere else, so its file is kept. The library still has an imported file.
  async function keepOrDiscardPhoto({ id, path, metadata }) {
    if (metadata.source === "camera" && (await files.getSize(path))) return true;
    // The file goes before its row: a full disk may refuse the write until the file is gone.
    await files.remove(path);
    await deleteIncomingPhoto(database, id).catch((error) => logError("discard photo", error));
    return false;
  }

  async function recoverPhoto(incomingPhoto) {
    const { id, uri, path } = incomingPhoto;
    if ((await files.getSize(path)) === null) {
      // The move fails if the cache was cleared meanwhile, which the size check below detects.
      await files.moveIn(uri, path).catch((error) => logError("recover photo file", error));
    }
    if (await files.getSize(path)) {
      await commitPhoto(incomingPhoto);
    } else {
      await deleteIncomingPhoto(database, id);
    }
  }

  async function removeSupersededOriginals() {
    for (const fileName of await files.list(paths.originalDirectory)) {
      const [photoId] = fileName.split(".");
      const originalPath = paths.getOriginalPath(photoId);
      const localMedia = await getLocalMedia(database, photoId);
      if (localMedia && localMedia.path !== originalPath) await files.remove(originalPath);
    }
  }

  return {
    /**
     * Move the JPEG at `uri` out of the cache and commit its record. If the target report is frozen,
     * full or deleted, or the finding is gone, the photo stays in the project and isAttached is false.
     * `dimensions` is given only for a file that is already upright and resized, and
     * `sourceSha256` for an import. After a failure the photo appears later only if the error has
     * isRecoverable.
     *
     * @returns {Promise<{photoId: string, isAttached: boolean}>}
     */
    async savePhoto({ uri, dimensions, metadata, target, sourceSha256 }) {
      const id = services.createId();
      const path = dimensions ? paths.getPhotoPath(id) : paths.getOriginalPath(id);
      const incomingPhoto = { id, uri, path, dimensions, metadata, target, sourceSha256 };
      await insertIncomingPhoto(database, incomingPhoto);
      try {
        await files.moveIn(uri, path);
        return await commitPhoto(incomingPhoto);
      } catch (error) {
        throw Object.assign(error, { isRecoverable: await keepOrDiscardPhoto(incomingPhoto) });
      }
    },

    /** Finish the saves that an earlier process began, and delete the originals that it left. */
    async recoverPhotos() {
      for (const incomingPhoto of await getIncomingPhotos(database)) {
        await recoverPhoto(incomingPhoto);
      }
      await removeSupersededOriginals();
    },
  };
}
