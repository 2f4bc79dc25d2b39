/** The JSON key of a report in requests and replies, by reportType. */
export const REPORT_KEYS = {
  inspection: "inspection",
  daily_report: "dailyReport",
  takeoff: "takeoff",
};

function createEmptyContent(reportType, createdAt) {
  switch (reportType) {
    case "inspection":
      return {
        startedAt: createdAt,
        inspectionPurpose: null,
        membraneType: null,
        overallCondition: null,
        summary: "",
        claimNumber: "",
        noIssueCategories: [],
        voiceNoteIds: [],
        appendedVoiceNoteIds: [],
        findings: [],
      };
    case "daily_report":
      return {
        crew: [],
        workCompleted: "",
        materials: [],
        weather: { summary: "", tempC: null, windKph: null, precip: false, source: "manual" },
        delays: [],
        isRoofWatertight: null,
        voiceNoteIds: [],
        appendedVoiceNoteIds: [],
      };
    case "takeoff":
      return { name: "", items: [] };
    default:
      throw new Error(`reportType must be one of ${Object.keys(REPORT_KEYS)}, got ${reportType}`);
  }
}

/** Build a new draft. fields needs id, projectId and authorId, and date for a daily report. */
export function buildDraft(reportType, fields) {
  const createdAt = new Date().toISOString();
  return {
    photoIds: [],
    ...createEmptyContent(reportType, createdAt),
    ...fields,
    reportType,
    rev: 0,
    state: "draft",
    submittedAt: null,
    deletedAt: null,
    createdAt,
    updatedAt: createdAt,
    snapshotNumber: 0,
    isBeingRevised: false,
    reopenReason: "",
  };
}

/** An immer recipe that freezes a draft. */
export function markSubmitted(report) {
  if (report.state === "draft") {
    report.state = report.reportType === "takeoff" ? "final" : "submitted";
    report.submittedAt = new Date().toISOString();
  }
}

/** Get why user cannot edit report: "viewer", "submitted" or "not_author". Null if they can. */
export function getReadOnlyReason(report, user) {
  if (user.role === "viewer") {
    return "viewer";
  }
  if (report.state !== "draft") {
    return "submitted";
  }
  return report.authorId === user.id || user.role === "admin" ? null : "not_author";
}
