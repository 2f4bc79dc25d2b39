import { filterFields } from "../../utils/filterFields";

export const FINDING_DEFAULTS = {
  defectType: null,
  title: "",
  severity: null,
  note: "",
  roofSection: "",
  roofSectionId: null,
  qty: null,
  unit: null,
  recommendation: "",
  photoIds: [],
  voiceNoteIds: [],
  source: "inspector",
  observationId: null,
  linkedObservationIds: [],
  aiRegion: null,
  defectId: null,
  trend: null,
};

export const REPAIR_ITEM_DEFAULTS = {
  outcome: null,
  recordedAt: null,
  note: "",
  photoIds: [],
  voiceNoteIds: [],
};

export const TAKEOFF_ITEM_DEFAULTS = {
  label: "",
  qty: null,
  expression: "",
  isDeduction: false,
  wastePercent: null,
  findingId: null,
  roofSource: "",
};

/** The workflow fields of a report that has never been submitted. */
export const DRAFT_FIELDS = {
  state: "draft",
  submittedAt: null,
  deletedAt: null,
  snapshotNumber: 0,
  isBeingRevised: false,
  reopenReason: "",
  lastSnapshot: null,
};

const SERVER_SET_KEYS = [
  "rev",
  "authorId",
  "createdAt",
  "updatedAt",
  "snapshotNumber",
  "isBeingRevised",
  "reopenReason",
  "lastSnapshot",
  "supersedesEarlierFindings",
];

/**
 * Complete the descriptor of a report type. Besides the properties of RECORD_TYPES, it has:
 *
 * - reportType: its value in the reports table.
 * - submittedState: the state that a submission sets.
 * - startTimeKey: the field that a new draft sets to the current time.
 * - photoLinesKey: the list whose lines have photoIds of their own.
 */
function defineReportType({ defaults, photoLinesKey, ...descriptor }) {
  const photoPaths = ["photoIds", ...(photoLinesKey ? [`${photoLinesKey}[].photoIds`] : [])];
  return {
    tableName: "reports",
    submittedState: "submitted",
    defaults: { ...DRAFT_FIELDS, photoIds: [], ...defaults },
    photoLinesKey,
    photoPaths,
    // The photos go first, so that their captions and markup are in the report's snapshot.
    waitsFor: "defects" in defaults ? [...photoPaths, "defects[].photoIds"] : photoPaths,
    isParent: true,
    getEditableFields: (report) => filterFields(report, (key) => !SERVER_SET_KEYS.includes(key)),
    ...descriptor,
  };
}

export const REPORT_TYPES = [
  defineReportType({
    reportType: "inspection",
    key: "inspection",
    listKey: "inspections",
    startTimeKey: "startedAt",
    defaults: {
      inspectionPurpose: null,
      membraneType: null,
      overallCondition: null,
      summary: "",
      claimNumber: "",
      noIssueCategories: [],
      voiceNoteIds: [],
      appendedVoiceNoteIds: [],
      findings: [],
      sectionRatings: [],
      coverPhotoId: null,
      roof: null,
      lossDate: null,
      insurerName: "",
      resolvedDefectIds: [],
      supersedesEarlierFindings: false,
      defects: [],
    },
    nestedDefaults: { findings: FINDING_DEFAULTS },
    photoLinesKey: "findings",
    voiceNotePaths: ["voiceNoteIds", "findings[].voiceNoteIds"],
  }),
  defineReportType({
    reportType: "daily_report",
    key: "dailyReport",
    listKey: "dailyReports",
    defaults: {
      crew: [],
      workCompleted: "",
      materials: [],
      weather: {},
      delays: [],
      isRoofWatertight: null,
      voiceNoteIds: [],
      appendedVoiceNoteIds: [],
    },
    nestedDefaults: {
      crew: { trade: "", headcount: null, hours: null },
      materials: { name: "", qty: null, unit: "" },
      weather: { summary: "", tempC: null, windKph: null, precip: null, source: "manual" },
      delays: { cause: null, minutes: null, note: "" },
    },
    voiceNotePaths: ["voiceNoteIds"],
  }),
  defineReportType({
    reportType: "takeoff",
    key: "takeoff",
    listKey: "takeoffs",
    submittedState: "final",
    defaults: { name: "", items: [] },
    nestedDefaults: { items: TAKEOFF_ITEM_DEFAULTS },
  }),
  defineReportType({
    reportType: "repair_report",
    key: "repairReport",
    listKey: "repairReports",
    startTimeKey: "startedAt",
    defaults: {
      summary: "",
      voiceNoteIds: [],
      appendedVoiceNoteIds: [],
      items: [],
      roof: null,
      defects: [],
    },
    nestedDefaults: { items: REPAIR_ITEM_DEFAULTS },
    photoLinesKey: "items",
    voiceNotePaths: ["voiceNoteIds", "items[].voiceNoteIds"],
  }),
];

export function getReportType(reportType) {
  const descriptor = REPORT_TYPES.find((type) => type.reportType === reportType);
  if (!descriptor) {
    const knownTypes = REPORT_TYPES.map((type) => type.reportType);
    throw new Error(`reportType must be one of ${knownTypes}, got ${reportType}`);
  }
  return descriptor;
}
