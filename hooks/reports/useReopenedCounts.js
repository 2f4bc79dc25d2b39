import { useCallback } from "react";

import { getReopenedCounts } from "../../database/queries/reports/reopenedReports";
import { useDatabaseQuery } from "../useDatabaseQuery";
import { useSession } from "../useSession";

/** The number of the user's own reopened reports, by project ID. Undefined while loading. */
export function useReopenedCounts() {
  const { user } = useSession();
  const runQuery = useCallback((database) => getReopenedCounts(database, user.id), [user.id]);
  return useDatabaseQuery(runQuery, ["reports"]).data;
}
