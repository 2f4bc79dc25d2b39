import { PHOTO_RESIZE_OPTIONS } from "../../constants/media";
import {
  getImportedPhoto,
  getUnfinishedImport,
  setUnfinishedImport,
} from "../../database/queries/photos/photoImports";
import { getRecord } from "../../database/records";
import { getTakenAt, readPhotoMetadata } from "../../domain/photos/photoMetadata";
import { attachPhoto } from "./createPhotoStore";
import { getCaptureFields, getPositionFields, isFixFresh, waitForFix } from "./fixTracking";
import { runMediaOperation } from "./MediaError";

/**
 * Create the two ways in for a photo: the camera and the library. Both take a target,
 * {projectId, reportId?, findingId?, beforePhotoId?}, resolve with {photoId, isAttached} once the
 * file and its record are stored, and reject with a MediaError.
 */
export function createPhotoSources({
  services,
  database,
  mediaDirectory,
  getPhotoQuality,
  savePhoto,
  signal,
}) {
  const { files, images, location } = services;
  let isImporting = false;

  // The picker hands over a copy in the cache, which this consumes.
  async function hashPickedFile(uri) {
    const path = `${mediaDirectory}/picked`;
    await files.moveIn(uri, path);
    try {
      return await files.calculateSha256(path);
    } finally {
      await files.remove(path);
    }
  }

  function attachExistingPhoto({ id: photoId }, { reportId, findingId }) {
    return database.runTransaction(async (transaction) => {
      const report = reportId && (await getRecord(transaction, "reports", reportId));
      const isAttached = !reportId || (await attachPhoto(transaction, report, findingId, photoId));
      return { photoId, isAttached, isDuplicate: true };
    });
  }

  async function waitForLateFields(takenAtMs) {
    const fix = await waitForFix(location, takenAtMs, signal);
    return fix && getCaptureFields(fix, takenAtMs);
  }

  return {
    /** `reading` is the camera screen's latest {fix, headingDeg, isLocationPermitted}. */
    async capturePhoto({ takePicture, reading, target }) {
      const takenAtMs = Date.now();
      const fix = isFixFresh(reading.fix, takenAtMs) ? reading.fix : null;
      const lateFix = !fix && reading.isLocationPermitted ? waitForLateFields(takenAtMs) : null;

      const uri = await runMediaOperation(files, "camera_failed", async () => {
        const picture = await takePicture();
        return picture.uri;
      });
      const metadata = {
        ...getCaptureFields(fix, takenAtMs),
        source: "camera",
        headingDeg: reading.headingDeg ?? null,
      };
      return savePhoto({ uri, metadata, target, lateFix });
    },

    /** A file that is already in the project is not stored again: its photo joins the target. */
    async importPhoto({ uri, target }) {
      // Resizing first proves that the file decodes. The library keeps the original meanwhile.
      const { exif, image } = await runMediaOperation(files, "unreadable_file", async () => ({
        exif: readPhotoMetadata(await files.readBytes(uri)),
        image: await images.resizeImage(uri, PHOTO_RESIZE_OPTIONS[await getPhotoQuality()]),
      }));
      const sourceSha256 = await runMediaOperation(files, "save_failed", () => hashPickedFile(uri));
      const existingPhoto = await getImportedPhoto(database, target.projectId, sourceSha256);
      if (existingPhoto) return attachExistingPhoto(existingPhoto, target);

      const project = await getRecord(database, "projects", target.projectId);
      const metadata = {
        ...getPositionFields(exif),
        source: "library",
        headingDeg: exif.headingDeg,
        takenAt: getTakenAt(exif, project.timeZone),
        gpsTime: exif.gpsTime,
      };
      const dimensions = { width: image.width, height: image.height };
      const result = await savePhoto({
        uri: image.uri,
        dimensions,
        metadata,
        target,
        sourceSha256,
      });
      return { ...result, hasLocation: metadata.lat !== null, hasDate: metadata.takenAt !== null };
    },

    /** Store how far the running import is, or null once it has ended or been acknowledged. */
    async setImportProgress(progress) {
      if (progress) isImporting = true;
      await runMediaOperation(files, "save_failed", () => setUnfinishedImport(database, progress));
      isImporting = progress !== null;
    },

    /** Get the progress of an import that an earlier process did not finish, or null. */
    async getInterruptedImport() {
      const progress = await getUnfinishedImport(database);
      return isImporting ? null : progress;
    },
  };
}
