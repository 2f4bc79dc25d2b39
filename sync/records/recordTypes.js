import { REPORT_KEYS } from "../../domain/reports/reportRecords";

const NEW_PHOTO_FIELDS = {
  caption: "",
  markup: [],
  planLat: null,
  planLng: null,
  beforePhotoId: null,
  deletedAt: null,
};

const SERVER_SET_REPORT_KEYS = [
  "rev",
  "authorId",
  "createdAt",
  "updatedAt",
  "snapshotNumber",
  "isBeingRevised",
  "reopenReason",
];

function filterFields(record, isIncluded) {
  return Object.fromEntries(
    Object.entries(record).filter(([key, value]) => isIncluded(key, value)),
  );
}

function getObservationStatus(job, observationId) {
  return job?.observations.find(({ id }) => id === observationId)?.status ?? "pending";
}

/** Keep the local status of each observation, unless the server's has changed meanwhile. */
function mergeObservations({ localRecord, serverRecord, baseRecord }) {
  return {
    observations: serverRecord.observations.map((observation) =>
      observation.status === getObservationStatus(baseRecord, observation.id)
        ? { ...observation, status: getObservationStatus(localRecord, observation.id) }
        : observation,
    ),
  };
}

/** Apply the toggles that were changed on this phone to the server's. */
function mergeNotifyPrefs({ localRecord, serverRecord, baseRecord }) {
  const changedPrefs = filterFields(
    localRecord.notifyPrefs,
    (name, value) => value !== baseRecord?.notifyPrefs[name],
  );
  return { notifyPrefs: { ...serverRecord.notifyPrefs, ...changedPrefs } };
}

/**
 * The sync rules of each table.
 *
 * - getKey: the record's JSON key in POST /sync.
 * - getEditableFields: the fields that a push can change.
 * - newRecordFields: the editable fields of a record that the server created without a push.
 * - mergeFields: resolves a conflict without a copy, for records that hold only switches.
 * - provisionalKeys: server-set fields whose local value stands until the server has one.
 * - isComplete: whether the server has finished the work that it does without changing rev.
 */
export const RECORD_TYPES = {
  reports: {
    getKey: (report) => REPORT_KEYS[report.reportType],
    getEditableFields: (report) =>
      filterFields(report, (key) => !SERVER_SET_REPORT_KEYS.includes(key)),
  },
  photos: {
    getKey: () => "photo",
    getEditableFields: (photo) => filterFields(photo, (key) => key in NEW_PHOTO_FIELDS),
    newRecordFields: NEW_PHOTO_FIELDS,
    provisionalKeys: ["width", "height"],
    isComplete: (photo) => Boolean(photo.remoteKey),
  },
  voiceNotes: {
    isComplete: (voiceNote) => (voiceNote.transcriptState ?? "pending") !== "pending",
  },
  comments: {
    getKey: () => "comment",
    getEditableFields: () => ({}),
  },
  analysisJobs: {
    getKey: () => "analysisJob",
    getEditableFields: ({ observations }) => ({ observations }),
    mergeFields: mergeObservations,
    isComplete: (job) => ["done", "failed", "refunded"].includes(job.state),
  },
  preferences: {
    getKey: () => "preferences",
    getEditableFields: ({ notifyPrefs }) => ({ notifyPrefs }),
    mergeFields: mergeNotifyPrefs,
  },
};

/** Fill the provisionalKeys that serverRecord lacks from storedRecord, which may be absent. */
export function addProvisionalFields(tableName, serverRecord, storedRecord) {
  const { provisionalKeys = [] } = RECORD_TYPES[tableName];
  const isMissing = (key) => provisionalKeys.includes(key) && serverRecord[key] === null;
  return storedRecord
    ? { ...serverRecord, ...filterFields(storedRecord, isMissing) }
    : serverRecord;
}
