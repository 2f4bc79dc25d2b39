import { getEditDenialReason } from "../permissions";
import { addDefaults } from "../records/recordDefaults";
import { DRAFT_FIELDS, getReportType, REPORT_TYPES } from "../records/reportTypes";

/** The JSON key of a report in requests and replies, by reportType. */
export const REPORT_KEYS = Object.fromEntries(
  REPORT_TYPES.map(({ reportType, key }) => [reportType, key]),
);

/** Build a new draft. fields needs id, projectId and authorId, and date for a daily report. */
export function buildDraft(reportType, fields) {
  const { startTimeKey } = getReportType(reportType);
  const createdAt = new Date().toISOString();
  return addDefaults("reports", {
    ...(startTimeKey && { [startTimeKey]: createdAt }),
    ...fields,
    ...DRAFT_FIELDS,
    reportType,
    rev: 0,
    createdAt,
    updatedAt: createdAt,
  });
}

/** An immer recipe that freezes a draft. */
export function markSubmitted(report) {
  if (report.state === "draft") {
    report.state = getReportType(report.reportType).submittedState;
    report.submittedAt = new Date().toISOString();
  }
}

/** Get why user cannot edit report: "viewer", "submitted" or "not_author". Null if they can. */
export function getReadOnlyReason(report, user) {
  const isSubmitted = report.state !== "draft";
  return getEditDenialReason(user, { authorId: report.authorId, isSubmitted });
}
