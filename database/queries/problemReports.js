import { selectRecords, upsertRecords } from "../records";
import { getSetting, setSetting } from "./settings";

const DRAFT_SETTING = "problemDraftText";

/** Queue the body of a POST /problems for the next sync. */
export function queueProblemReport(database, problemReport) {
  return upsertRecords(database, "problemReports", [problemReport]);
}

export function getQueuedProblemReports(database) {
  return selectRecords(
    database,
    "problemReports",
    "WHERE document ->> 'rejectionCode' IS NULL ORDER BY rowid",
  );
}

/** Keep a report that the server refused, without sending it again. */
export function markProblemReportRejected(database, problemReport, rejectionCode) {
  return upsertRecords(database, "problemReports", [{ ...problemReport, rejectionCode }]);
}

/** Get the oldest refused report, or null. */
export async function getRejectedProblemReport(database) {
  const clauses = "WHERE document ->> 'rejectionCode' IS NOT NULL ORDER BY rowid LIMIT 1";
  const [problemReport = null] = await selectRecords(database, "problemReports", clauses);
  return problemReport;
}

export async function getProblemDraftText(database) {
  return (await getSetting(database, DRAFT_SETTING)) ?? "";
}

export function setProblemDraftText(database, text) {
  return setSetting(database, DRAFT_SETTING, text);
}
