import { isRejection } from "../../api/errors";
import { postProblemReport } from "../../api/problems";
import { getQueuedProblemReports } from "../../database/queries/problemReports";
import { deleteRecord } from "../../database/records";
import { logError } from "../../utils/errorLog";
import { removeInvalidCharacters } from "../../utils/removeInvalidCharacters";

/** Send the queued problem reports. The server ignores a repeated id, so a lost reply is safe. */
export async function pushProblemReports({ database, apiClient, signal }) {
  for (const problemReport of await getQueuedProblemReports(database)) {
    try {
      await postProblemReport(apiClient, removeInvalidCharacters(problemReport), signal);
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      // It can never be accepted, and keeping it would fail every later sync.
      logError("send problem report", error);
    }
    await deleteRecord(database, "problemReports", problemReport.id);
  }
}
