import { useContext } from "react";

import { LIMITS } from "../../constants/catalog";
import { ProblemReportContext } from "../../context/ProblemReportContext";
import { queueProblemReport } from "../../database/queries/problemReports";
import { useServices } from "../useServices";
import { useSession } from "../useSession";
import { getErrorLog } from "../../utils/errorLog";

function describeError(error) {
  const details = [error.code, error.stack ?? String(error)].filter(Boolean).join("\n");
  return details.slice(0, LIMITS.maxSummaryLength);
}

/** The problem report being written. `sendDraft` queues it, so it also works offline. */
export function useProblemDraft() {
  const { createId, system } = useServices();
  const { database, media } = useSession();
  const { draft, updateDraft, setText, clearDraft, startScreenSelection } =
    useContext(ProblemReportContext);
  const { appVersion, ...device } = system.getDeviceInfo();

  async function sendDraft() {
    const screenshotId = draft.screenshotUri && createId();
    const problemReport = {
      id: createId(),
      text: draft.text.trim(),
      screenshotKey: screenshotId,
      appVersion,
      deviceInfo: {
        ...device,
        screenName: draft.screenName,
        errorDetails: draft.error && describeError(draft.error),
        errorLog: getErrorLog(),
      },
    };
    const saveReport = (executor) => queueProblemReport(executor, problemReport);
    if (screenshotId) {
      const file = { uri: draft.screenshotUri, extension: "jpg", mimeType: "image/jpeg" };
      await media.queueFile({ id: screenshotId, mediaType: "screenshot", ...file }, saveReport);
    } else {
      await saveReport(database);
    }
    await clearDraft();
  }

  return { draft, appVersion, device, updateDraft, setText, startScreenSelection, sendDraft };
}
