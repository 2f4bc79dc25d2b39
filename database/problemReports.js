import { selectRecords, upsertRecords } from "./records";

/** Queue the body of a POST /problems. Its screenshotId, if any, is the ID of a queued upload. */
export function queueProblemReport(database, problemReport) {
  return upsertRecords(database, "problemReports", [problemReport]);
}

/** Get the queued reports whose screenshot is not waiting in the upload queue. */
export function getSendableProblemReports(database) {
  return selectRecords(
    database,
    "problemReports",
    `WHERE NOT EXISTS (
       SELECT 1 FROM uploads WHERE id = document ->> 'screenshotId' AND state != 'failed'
     )`,
  );
}
