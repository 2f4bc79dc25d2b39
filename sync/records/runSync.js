import { getPushableEdits } from "../../database/sync/pendingEdits";
import { getQueuedProblemReports } from "../../database/queries/problemReports";
import { requeueLostFiles } from "../restore/requeueLostFiles";
import { applyProjectDelta, omitsOwnProject, pullProjectList } from "./applyProjects";
import { pullBackgroundProjects, pullUrgentProjects } from "./pullChanges";
import { pushEdits, pushLargeDrafts } from "./pushEdits";
import { pushProblemReports } from "./pushProblemReports";
import { pushReportOpenings } from "./pushReportOpenings";
import { getUnsentReadIds, syncNotifications } from "./syncNotifications";

/** The tables whose changes can make hasOutgoingChanges true. */
export const OUTGOING_TABLES = [
  "pendingEdits",
  "unverifiedRecords",
  "problemReports",
  "notifications",
];

export async function hasOutgoingChanges(database) {
  const queries = [getPushableEdits, getQueuedProblemReports, getUnsentReadIds];
  const results = await Promise.all(queries.map((runQuery) => runQuery(database)));
  return results.some((rows) => rows.length > 0);
}

/**
 * Run one sync. The push, the project list and the open project go ahead of the uploads. Large
 * drafts share the link with those. The pulls of other projects come last, and end after any page if
 * another sync is waiting.
 *
 * context holds services, database, apiClient, transferPriority, an abort signal,
 * getOpenProjectId(), hasWaitingSync(), onProfile({user, org}) and onAccessChange(projectId), which
 * is called for a project whose queued work may be accepted again. If isListPolled, a long poll
 * follows the project list, and polledDelta may hold its reply.
 */
export async function runSync(context, { isListPolled = false, polledDelta = null } = {}) {
  let pushError = null;
  const canPull = await context.transferPriority.runWithPriority(async () => {
    pushError = await pushEdits(context);
    const isDeltaOutdated = polledDelta && (await omitsOwnProject(context.database, polledDelta));
    if (polledDelta && !isDeltaOutdated) {
      await applyProjectDelta(context, polledDelta);
    }
    if (!isListPolled || isDeltaOutdated) {
      await pullProjectList(context);
    }
    return pullUrgentProjects(context);
  });
  await syncNotifications(context);
  await pushProblemReports(context);
  await pushReportOpenings(context);
  // A link that is too weak for a large draft may still carry the pulls.
  pushError = (await pushLargeDrafts(context).catch((error) => error)) ?? pushError;
  if (canPull) {
    await pullBackgroundProjects(context);
  }
  await requeueLostFiles(context);
  if (pushError) {
    throw pushError;
  }
}
