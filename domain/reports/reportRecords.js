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

/** Get the last submitted version of a reopened report. Any other report is returned as it is. */
export function getSubmittedVersion(report) {
  if (report.state !== "draft" || !report.lastSnapshot) return report;
  const { lastSnapshot, reportType } = report;
  return addDefaults("reports", {
    ...lastSnapshot,
    reportType,
    isBeingRevised: true,
    isOnServer: true,
  });
}

/** Check whether a link keeps user on the last submission: only its author gets a reopened draft. */
export function isSubmittedVersionLinked(report, user) {
  return report.authorId !== user.id;
}

/** Get the version of report that a link shows to user. */
export function getLinkedVersion(report, user) {
  return isSubmittedVersionLinked(report, user) ? getSubmittedVersion(report) : report;
}

/** Get why user cannot edit report: "viewer", "submitted" or "not_author". Null if they can. */
export function getReadOnlyReason(report, user) {
  const isSubmitted = report.state !== "draft";
  return getEditDenialReason(user, { authorId: report.authorId, isSubmitted });
}
