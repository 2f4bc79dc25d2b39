import { getUpload, insertUpload } from "../../database/queries/uploads/uploads";
import { deleteRecord, getRecord } from "../../database/records";
import { getLostFiles } from "../../database/sync/epochs";
import { filterFields } from "../../utils/filterFields";

// The file can reach the server before the record, and then fixes these fields.
const UPLOAD_FIELD_KEYS = [
  "parentType",
  "parentId",
  "source",
  "lat",
  "lng",
  "accuracyM",
  "headingDeg",
  "isLocationMocked",
  "takenAt",
  "gpsTime",
  "hasClockSkew",
  "transcript",
];

/** A photo's local file may be a downloaded preview, which must not replace the original. */
async function holdsOriginal(files, { path, sha256 }) {
  if (!path || (await files.getSize(path)) === null) {
    return false;
  }
  return !sha256 || sha256 === (await files.calculateSha256(path));
}

function buildUpload(services, { id, tableName, projectId, path, byteCount }, record) {
  const isPhoto = tableName === "photos";
  return {
    id,
    projectId,
    path,
    byteCount,
    state: "queued",
    mediaType: isPhoto ? "photo" : "voice_note",
    mimeType: isPhoto ? "image/jpeg" : services.audio.recordingFormat.mimeType,
    fields: filterFields(record, (key) => UPLOAD_FIELD_KEYS.includes(key)),
  };
}

/** Queue the upload of each file that the server has lost and this phone still holds. */
export async function requeueLostFiles({ services, database }) {
  for (const lostFile of await getLostFiles(database)) {
    const { id, tableName } = lostFile;
    const canResend = await holdsOriginal(services.files, lostFile);
    await database.runTransaction(async (transaction) => {
      const record = await getRecord(transaction, tableName, id);
      if (record && canResend && !(await getUpload(transaction, id))) {
        await insertUpload(transaction, buildUpload(services, lostFile, record));
      } else if (!canResend && tableName === "voiceNotes") {
        await deleteRecord(transaction, tableName, id); // Only its upload could create it again.
      }
      await deleteRecord(transaction, "lostFiles", id);
    });
  }
}
