import { LABELS } from "../../constants/catalog";
import { getSetting, setSetting } from "../queries/settings";
import { deleteSyncedRecords } from "./unsyncedWork";

const SETTING_PREFIX = "pulledReportTypes:";
const ALL_REPORT_TYPES = Object.keys(LABELS.reportType);

/** Get the report types for which the server last filtered the project. */
export async function getReadableReportTypes(database, projectId) {
  return (await getSetting(database, SETTING_PREFIX + projectId)) ?? ALL_REPORT_TYPES;
}

/**
 * Store the reportTypes for which the server filters a viewer's project; staff get null. If they
 * differ from those of earlier pages, delete the project's synced records and resolve to true.
 */
export async function replaceReportTypes(transaction, projectId, reportTypes) {
  if (!reportTypes) {
    return false;
  }
  const previousTypes = await getReadableReportTypes(transaction, projectId);
  if (String(previousTypes) === String(reportTypes)) {
    return false;
  }
  await setSetting(transaction, SETTING_PREFIX + projectId, reportTypes);
  await deleteSyncedRecords(transaction, [projectId]);
  return true;
}
