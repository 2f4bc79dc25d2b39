import { useCallback } from "react";

import { getReadableReportTypes } from "../../database/sync/reportTypes";
import { DEFECT_REPORT_TYPES } from "../../domain/repairs/defectEvents";
import { useDatabaseQuery } from "../useDatabaseQuery";

const TABLE_NAMES = ["settings"];

/** Get the first of DEFECT_REPORT_TYPES that the user may not read in a project, if any. */
export function useUnreadableReportType(projectId) {
  const runQuery = useCallback(
    (database) => getReadableReportTypes(database, projectId),
    [projectId],
  );
  const { data: readableTypes = DEFECT_REPORT_TYPES } = useDatabaseQuery(runQuery, TABLE_NAMES);
  return DEFECT_REPORT_TYPES.find((reportType) => !readableTypes.includes(reportType));
}
