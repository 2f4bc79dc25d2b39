import { filterFields } from "../../utils/filterFields";
import { PROJECT_TYPE } from "./projectType";
import { REPORT_TYPES } from "./reportTypes";
import { ROOF_TYPE } from "./roofType";

const EDITABLE_PHOTO_DEFAULTS = {
  caption: "",
  markup: [],
  planLat: null,
  planLng: null,
  rotationDeg: 0,
  beforePhotoId: null,
  deletedAt: null,
};

/** The fields that a move to another project changes. */
export const PHOTO_OWNER_KEYS = ["projectId", "parentType", "parentId"];

/**
 * One descriptor per synced type, in the order in which a pulled page is stored. A path names IDs
 * in a record: "reportId", "background.photoId" or "findings[].photoIds".
 *
 * - key: the record's JSON key in POST /sync.
 * - listKey: its list's JSON key in GET /sync, if it is pulled with a project.
 * - tableName: its table in database/tables.js.
 * - defaults: the value of each field that a stored record may lack.
 * - nestedDefaults: the same for an object field, or for each line of a list field.
 * - photoPaths, voiceNotePaths: the media that stay on the phone while the record is unsynced.
 * - waitsFor: the paths of the records whose pending edits are pushed first.
 * - isParent: whether the records that wait for it cannot exist on the server without it.
 * - getEditableFields: the fields that a push can change.
 * - newRecordFields: the editable fields of a record that the server created without a push.
 * - provisionalKeys: server-set fields whose local value stands until the server has one.
 * - staffOnlyKeys: editable fields that the server omits for a viewer.
 * - isComplete: whether the server has finished the work that it does without changing rev.
 */
export const RECORD_TYPES = [
  ...REPORT_TYPES,
  {
    key: "photo",
    listKey: "photos",
    tableName: "photos",
    defaults: {
      ...EDITABLE_PHOTO_DEFAULTS,
      isLocationMocked: false,
      gpsTime: null,
      hasClockSkew: false,
      isFileMissing: false,
      hasThumbnail: false,
      rev: 0,
    },
    waitsFor: ["beforePhotoId"],
    getEditableFields: (photo) =>
      filterFields(
        photo,
        (key) => key in EDITABLE_PHOTO_DEFAULTS || PHOTO_OWNER_KEYS.includes(key),
      ),
    newRecordFields: EDITABLE_PHOTO_DEFAULTS,
    provisionalKeys: ["width", "height"],
    isComplete: (photo) => Boolean(photo.remoteKey),
  },
  {
    key: "voiceNote",
    listKey: "voiceNotes",
    tableName: "voiceNotes",
    isComplete: (voiceNote) => (voiceNote.transcriptState ?? "pending") !== "pending",
  },
  {
    key: "comment",
    listKey: "comments",
    tableName: "comments",
    defaults: { isInternal: false, rev: 0 },
    waitsFor: ["reportId"],
    getEditableFields: () => ({}),
  },
  {
    key: "analysisJob",
    listKey: "analysisJobs",
    tableName: "analysisJobs",
    waitsFor: ["inspectionId"],
    getEditableFields: ({ observations }) => ({ observations }),
    isComplete: (job) => ["done", "failed", "refunded"].includes(job.state),
  },
  ROOF_TYPE,
  PROJECT_TYPE,
  {
    key: "preferences",
    tableName: "preferences",
    getEditableFields: ({ notifyPrefs }) => ({ notifyPrefs }),
  },
].map((descriptor) => ({
  defaults: {},
  nestedDefaults: {},
  photoPaths: [],
  voiceNotePaths: [],
  waitsFor: [],
  ...descriptor,
}));

/** The types that GET /sync lists. Each of their records has a projectId. */
export const PULLED_TYPES = RECORD_TYPES.filter(({ listKey }) => listKey);

/** Get the descriptor of a record of tableName, or undefined if that table is not synced. */
export function getRecordType(tableName, record) {
  return RECORD_TYPES.find(
    (type) => type.tableName === tableName && type.reportType === record.reportType,
  );
}

/** Get the ID of the project that a record of tableName is, or belongs to. Null if it has none. */
export function getProjectId(tableName, record) {
  return tableName === "projects" ? record.id : (record.projectId ?? null);
}

/**
 * Check whether serverRecord, being a viewer's version, omits a field that localRecord would push.
 * The server's value is then unknown, and must not be compared as if it were the default.
 */
export function omitsLocalFields(tableName, serverRecord, localRecord) {
  const { staffOnlyKeys = [] } = getRecordType(tableName, serverRecord);
  return staffOnlyKeys.some((key) => key in localRecord && !(key in serverRecord));
}

/** Fill the provisionalKeys that serverRecord lacks from storedRecord, which may be absent. */
export function addProvisionalFields(tableName, serverRecord, storedRecord) {
  const { provisionalKeys = [] } = getRecordType(tableName, serverRecord);
  const isMissing = (key) => provisionalKeys.includes(key) && serverRecord[key] === null;
  return storedRecord
    ? { ...serverRecord, ...filterFields(storedRecord, isMissing) }
    : serverRecord;
}
