import { useMemo } from "react";

import { getSubmittedVersion } from "../../domain/reports/reportRecords";
import { useReport } from "./useReport";

/**
 * useReport for a route's params. With isSubmittedVersion, a reopened report is given as it was
 * last submitted, with `photoFields` for usePhotos, and `hasDraft` is true.
 */
export function useReportVersion({ reportId, isSubmittedVersion }) {
  const query = useReport(reportId);
  const { data: report } = query;
  const data = useMemo(
    () => (report && isSubmittedVersion ? getSubmittedVersion(report) : report),
    [isSubmittedVersion, report],
  );
  return { ...query, data, hasDraft: data !== report };
}
