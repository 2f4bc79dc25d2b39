import { PHOTO_RESIZE_OPTIONS } from "../../constants/media";
import { getRecord } from "../../database/records";
import { getTakenAt, readPhotoMetadata } from "../../domain/photos/photoMetadata";
import { getPositionFields, isFixFresh, waitForFix } from "./fixTracking";
import { runMediaOperation } from "./MediaError";

/**
 * Create the two ways in for a photo: the camera and the library. Both take a target,
 * {projectId, reportId?, findingId?, beforePhotoId?}, resolve with {photoId, isAttached} once the
 * file and its record are stored, and reject with a MediaError.
 */
export function createPhotoSources({ services, database, getPhotoQuality, savePhoto, signal }) {
  const { files, images, location } = services;

  return {
    /** `reading` is the camera screen's latest {fix, headingDeg, isLocationPermitted}. */
    async capturePhoto({ takePicture, reading, target }) {
      const takenAtMs = Date.now();
      const fix = isFixFresh(reading.fix, takenAtMs) ? reading.fix : null;
      const lateFix =
        !fix && reading.isLocationPermitted ? waitForFix(location, takenAtMs, signal) : null;

      const uri = await runMediaOperation(files, "camera_failed", async () => {
        const picture = await takePicture();
        return picture.uri;
      });
      const metadata = {
        ...getPositionFields(fix),
        source: "camera",
        headingDeg: reading.headingDeg ?? null,
        takenAt: new Date(takenAtMs).toISOString(),
      };
      return savePhoto({ uri, metadata, target, lateFix });
    },

    async importPhoto({ uri, target }) {
      // Resizing first proves that the file decodes. The library keeps the original meanwhile.
      const { exif, image } = await runMediaOperation(files, "unreadable_file", async () => ({
        exif: readPhotoMetadata(await files.readBytes(uri)),
        image: await images.resizeImage(uri, PHOTO_RESIZE_OPTIONS[await getPhotoQuality()]),
      }));
      const project = await getRecord(database, "projects", target.projectId);
      const metadata = {
        ...getPositionFields(exif),
        source: "library",
        headingDeg: exif.headingDeg,
        takenAt: getTakenAt(exif, project.timeZone),
      };
      const dimensions = { width: image.width, height: image.height };
      const result = await savePhoto({ uri: image.uri, dimensions, metadata, target });
      return { ...result, hasLocation: metadata.lat !== null, hasDate: metadata.takenAt !== null };
    },
  };
}
