import { isRejection } from "../../api/errors";
import { postProblemReport } from "../../api/problems";
import {
  getQueuedProblemReports,
  markProblemReportRejected,
} from "../../database/queries/problemReports";
import { deleteRecord } from "../../database/records";
import { logError } from "../../utils/errorLog";
import { removeInvalidCharacters } from "../../utils/removeInvalidCharacters";

/** Resolves to the server's rejection of body, or to null once it is accepted. */
async function sendProblemReport({ apiClient, signal }, body) {
  try {
    await postProblemReport(apiClient, removeInvalidCharacters(body), signal);
    return null;
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    logError("send problem report", error);
    return error;
  }
}

/** Send the queued problem reports. The server ignores a repeated id, so a lost reply is safe. */
export async function pushProblemReports(context) {
  const { database } = context;
  for (const problemReport of await getQueuedProblemReports(database)) {
    const { id, text, screenshotKey } = problemReport;
    // The user cannot correct the diagnostics, so the second attempt omits them.
    const rejection =
      (await sendProblemReport(context, problemReport)) &&
      (await sendProblemReport(context, { id, text, screenshotKey }));
    await (rejection
      ? markProblemReportRejected(database, problemReport, rejection.code)
      : deleteRecord(database, "problemReports", id));
  }
}
