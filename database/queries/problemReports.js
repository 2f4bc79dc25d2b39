import { selectRecords, upsertRecords } from "../records";

/** Queue the body of a POST /problems for the next sync. */
export function queueProblemReport(database, problemReport) {
  return upsertRecords(database, "problemReports", [problemReport]);
}

export function getQueuedProblemReports(database) {
  return selectRecords(database, "problemReports", "ORDER BY rowid");
}
