import { isRejection } from "../../api/errors";
import { postReportOpening } from "../../api/reports";
import {
  deleteReportOpening,
  getQueuedReportOpenings,
} from "../../database/queries/reports/reportOpenings";

/** Tell the server which reports the viewer has opened. One that they have since lost is dropped. */
export async function pushReportOpenings({ database, apiClient, signal }) {
  for (const opening of await getQueuedReportOpenings(database)) {
    try {
      await postReportOpening(apiClient, opening, signal);
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
    }
    await deleteReportOpening(database, opening);
  }
}
