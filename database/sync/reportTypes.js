import { LABELS } from "../../constants/catalog";
import { getSetting, setSetting } from "../queries/settings";
import { deleteSyncedRecords } from "./unsyncedWork";

const SETTING_PREFIX = "pulledReportTypes:";
const ALL_REPORT_TYPES = Object.keys(LABELS.reportType);

/**
 * Store the reportTypes for which the server filters a viewer's project; staff get null. If they
 * differ from those of earlier pages, delete the project's synced records and resolve to true.
 */
export async function replaceReportTypes(transaction, projectId, reportTypes) {
  if (!reportTypes) {
    return false;
  }
  const previousTypes = await getSetting(transaction, SETTING_PREFIX + projectId);
  if (String(previousTypes ?? ALL_REPORT_TYPES) === String(reportTypes)) {
    return false;
  }
  await setSetting(transaction, SETTING_PREFIX + projectId, reportTypes);
  await deleteSyncedRecords(transaction, [projectId]);
  return true;
}
