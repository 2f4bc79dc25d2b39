import { useCallback } from "react";

import { getDefects, getReportDefects } from "../../database/queries/defects";
import { useDatabaseQuery } from "../useDatabaseQuery";

const TABLE_NAMES = ["reports", "photos"];

/** Query a project's defects by number, each with its history, photo and position. */
export function useDefects(projectId) {
  const runQuery = useCallback((database) => getDefects(database, projectId), [projectId]);
  return useDatabaseQuery(runQuery, TABLE_NAMES);
}

/** Query the earlier defects that an inspection or repair report shows, with photo and position. */
export function useReportDefects(report) {
  const runQuery = useCallback((database) => getReportDefects(database, report), [report]);
  return useDatabaseQuery(runQuery, TABLE_NAMES, { shouldKeepPreviousData: true });
}
