import { useEffect, useState } from "react";

import { hasLinkTarget } from "../../domain/reports/reportLinks";
import { useIsOnline } from "../useIsOnline";
import { useProject } from "../projects/useProject";
import { useReport } from "./useReport";
import { useReportActions } from "./useReportActions";

const RETRY_INTERVAL_MS = 5000;

/** An outdated copy is fetched once, and opens as it is if that fails. */
function mayBeOutdated(report, link) {
  return (report.state === "draft" && !report.isPending) || !hasLinkTarget(report, link);
}

/**
 * Finds the report of `link` on the phone, or fetches it, retrying until it arrives. `report` is
 * null until it can be opened, and `error` is the last failure.
 */
export function useLinkedReport(link) {
  const { fetchReport } = useReportActions();
  const isOnline = useIsOnline();
  const reportQuery = useReport(link.reportId);
  const projectQuery = useProject(reportQuery.data?.projectId);
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [lastAttempt, setLastAttempt] = useState(null);

  const isLoading = reportQuery.isLoading || (Boolean(reportQuery.data) && projectQuery.isLoading);
  const storedReport = projectQuery.data && !reportQuery.data.deletedAt ? reportQuery.data : null;
  const isReady = Boolean(storedReport && (lastAttempt || !mayBeOutdated(storedReport, link)));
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
    error: lastAttempt?.error ?? null,
    isFetching: shouldFetch && lastAttempt?.attemptNumber !== attemptNumber,
    retry: () => setAttemptNumber(attemptNumber + 1),
  };
}
