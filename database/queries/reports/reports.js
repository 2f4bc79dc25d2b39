import { decodeSyncState, SYNC_STATE_COLUMNS } from "../../sync/pendingEdits";
import { decodeRow } from "../../records";

async function selectReports(database, clauses, parameters) {
  const rows = await database.getAll(
    `SELECT reports.document, ${SYNC_STATE_COLUMNS},
       pendingEdits.recordId IS NULL OR pendingEdits.serverRecord ->> 'state' IS reports.state
         AS isOnServer
     FROM reports LEFT JOIN pendingEdits ON pendingEdits.recordId = reports.id ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...decodeRow("reports", row),
    ...decodeSyncState(row),
    isOnServer: row.isOnServer === 1,
  }));
}

/** Get a report, deleted or not, with isPending, isOnServer and rejection. Null if it is absent. */
export async function getReport(database, reportId) {
  const [report = null] = await selectReports(database, "WHERE reports.id = ?", [reportId]);
  return report;
}

export async function hasReport(database, reportId) {
  return (await database.getFirst("SELECT 1 FROM reports WHERE id = ?", [reportId])) !== null;
}

/** Get a project's reports of one type or an array of types, newest first, without deleted ones. */
export function getReports(database, reportType, projectId) {
  const reportTypes = [reportType].flat();
  return selectReports(
    database,
    `WHERE reports.projectId = ? AND reportType IN (${reportTypes.map(() => "?")}) AND deletedAt IS NULL
     ORDER BY julianday(coalesce(document ->> 'date', document ->> 'startedAt')) DESC,
       julianday(document ->> 'createdAt') DESC, reports.rowid DESC`,
    [projectId, ...reportTypes],
  );
}

/** Get the author's daily report for a project and date, or null. */
export async function getDailyReport(database, { projectId, authorId, date }) {
  const [report = null] = await selectReports(
    database,
    `WHERE reports.projectId = ? AND reportType = 'daily_report' AND deletedAt IS NULL
       AND authorId = ? AND document ->> 'date' = ?`,
    [projectId, authorId, date],
  );
  return report;
}

export async function isInSubmittedReport(database, photoId) {
  const row = await database.getFirst(
    `SELECT 1 FROM reportPhotos JOIN reports ON reports.id = reportId
     WHERE photoId = ? AND state != 'draft'`,
    [photoId],
  );
  return row !== null;
}
