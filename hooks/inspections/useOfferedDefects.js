import { useCallback } from "react";

import { getReportDefects } from "../../database/queries/defects";
import { getReport } from "../../database/queries/reports/reports";
import { getOfferedDefects } from "../../domain/inspections/earlierDefects";
import { useDatabaseQuery } from "../useDatabaseQuery";

/**
 * Query the earlier defects that a draft inspection can answer. Deriving them reads every report of
 * the project, and the draft's own edits do not change the list, so it refreshes only after a pull.
 */
export function useOfferedDefects({ id }) {
  const runQuery = useCallback(
    async (database) => {
      const inspection = await getReport(database, id);
      if (!inspection) return [];
      return getOfferedDefects(inspection, await getReportDefects(database, inspection));
    },
    [id],
  );
  return useDatabaseQuery(runQuery, ["syncCursors"]);
}
