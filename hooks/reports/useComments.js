import { useCallback } from "react";

import { getComments, insertComment } from "../../database/queries/reports/comments";
import { useDatabaseQuery } from "../useDatabaseQuery";
import { useServices } from "../useServices";
import { useSession } from "../useSession";

/** @typedef {import("../../api/schema").components["schemas"]} Schemas */

/**
 * Query a report's comments, with addComment({text, isInternal}), which works offline.
 * @returns {import("../useDatabaseQuery").Query<Schemas["Comment"][]> & {addComment: Function}}
 */
export function useComments(reportId) {
  const services = useServices();
  const { database, syncEngine, user } = useSession();
  const runQuery = useCallback(() => getComments(database, reportId), [database, reportId]);

  const addComment = useCallback(
    async (fields) => {
      await insertComment(database, {
        id: services.createId(),
        reportId,
        authorId: user.id,
        ...fields,
      });
      syncEngine.requestSync();
    },
    [services, database, syncEngine, reportId, user.id],
  );

  return { ...useDatabaseQuery(runQuery, ["comments", "pendingEdits"]), addComment };
}
