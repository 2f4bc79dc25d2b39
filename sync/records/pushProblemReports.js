import { postProblemReport } from "../../api/problems";
import { getSendableProblemReports } from "../../database/problemReports";
import { deleteRecord } from "../../database/records";

/** Send the queued problem reports. The server ignores a repeated id, so a lost reply is safe. */
export async function pushProblemReports({ database, apiClient, signal }) {
  for (const problemReport of await getSendableProblemReports(database)) {
    await postProblemReport(apiClient, problemReport, signal);
    await deleteRecord(database, "problemReports", problemReport.id);
  }
}
