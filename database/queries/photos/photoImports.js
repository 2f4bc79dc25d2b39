import { getRecord } from "../../records";
import { getSetting, setSetting } from "../settings";

const UNFINISHED_IMPORT_NAME = "unfinishedImport";

const getImportedFileName = (projectId, sha256) => `importedFile/${projectId}/${sha256}`;

/** Record that the library file with `sha256` became the photo `photoId`. */
export function setImportedFile(database, { projectId, sha256, photoId }) {
  return setSetting(database, getImportedFileName(projectId, sha256), photoId);
}

/** Get the photo that this phone imported from the file with `sha256`, unless it is deleted. */
export async function getImportedPhoto(database, projectId, sha256) {
  const photoId = await getSetting(database, getImportedFileName(projectId, sha256));
  const photo = photoId && (await getRecord(database, "photos", photoId));
  return photo?.projectId === projectId && !photo.deletedAt ? photo : null;
}

/** Get `{projectId, totalCount, processedCount}` of the import that has not ended, or null. */
export function getUnfinishedImport(database) {
  return getSetting(database, UNFINISHED_IMPORT_NAME);
}

export function setUnfinishedImport(database, progress) {
  return setSetting(database, UNFINISHED_IMPORT_NAME, progress);
}
