import { useEffect, useState } from "react";

import { hasLinkTarget } from "../../domain/reports/reportLinks";
import { getLinkedVersion } from "../../domain/reports/reportRecords";
import { useIsOnline } from "../useIsOnline";
import { useSession } from "../useSession";
import { useProject } from "../projects/useProject";
import { useReport } from "./useReport";
import { useReportActions } from "./useReportActions";

const RETRY_INTERVAL_MS = 5000;

/**
 * A synced draft may have been submitted since, so it opens after one fetch, even a failed one. A
 * copy that lacks the link's target may be an older revision, so it waits for the server's answer.
 */
function canOpenReport(report, hasTarget, lastAttempt) {
  if (hasTarget) return report.state !== "draft" || report.isPending || Boolean(lastAttempt);
  return Boolean(lastAttempt) && (!lastAttempt.error || lastAttempt.error.code === "not_found");
}

/**
 * Finds the report of `link` on the phone, or fetches it, retrying until it arrives. `report` is
 * null until it can be opened, and `error` is the last failure. `hasTarget` tells whether the
 * version for this user has what the link names. `openStoredCopy` is given while a copy without it
 * is waiting for the server.
 */
export function useLinkedReport(link) {
  const { fetchReport } = useReportActions();
  const { user } = useSession();
  const isOnline = useIsOnline();
  const reportQuery = useReport(link.reportId);
  const projectQuery = useProject(reportQuery.data?.projectId);
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [lastAttempt, setLastAttempt] = useState(null);
  const [isCopyAccepted, setIsCopyAccepted] = useState(false);

  const isLoading = reportQuery.isLoading || (Boolean(reportQuery.data) && projectQuery.isLoading);
  const storedReport = projectQuery.data && !reportQuery.data.deletedAt ? reportQuery.data : null;
  const hasTarget =
    Boolean(storedReport) && hasLinkTarget(getLinkedVersion(storedReport, user), link);
  const isReady =
    Boolean(storedReport) &&
    (isCopyAccepted || canOpenReport(storedReport, hasTarget, lastAttempt));
  const shouldFetch = !isLoading && !isReady;

  useEffect(() => {
    if (!shouldFetch) return;
    let isCurrent = true;
    let retryTimer;
    function finishAttempt(error) {
      if (!isCurrent) return;
      setLastAttempt({ attemptNumber, error });
      retryTimer = setTimeout(() => setAttemptNumber(attemptNumber + 1), RETRY_INTERVAL_MS);
    }
    fetchReport(link.reportId).then(() => finishAttempt(null), finishAttempt);
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [attemptNumber, fetchReport, isOnline, link.reportId, shouldFetch]);

  return {
    report: isReady ? storedReport : null,
    hasTarget,
    openStoredCopy: storedReport ? () => setIsCopyAccepted(true) : undefined,
    error: lastAttempt?.error ?? null,
    isFetching: shouldFetch && lastAttempt?.attemptNumber !== attemptNumber,
    retry: () => setAttemptNumber(attemptNumber + 1),
  };
}
