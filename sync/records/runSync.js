import { getPushableRecordIds } from "../../database/sync/pendingEdits";
import { getQueuedProblemReports } from "../../database/queries/problemReports";
import { pullAccess } from "./pullAccess";
import { pullChanges } from "./pullChanges";
import { pushEdits } from "./pushEdits";
import { pushProblemReports } from "./pushProblemReports";
import { getUnsentReadIds, syncNotifications } from "./syncNotifications";

/** The tables whose changes can make hasOutgoingChanges true. */
export const OUTGOING_TABLES = ["pendingEdits", "problemReports", "notifications"];

export async function hasOutgoingChanges(database) {
  const queries = [getPushableRecordIds, getQueuedProblemReports, getUnsentReadIds];
  const results = await Promise.all(queries.map((runQuery) => runQuery(database)));
  return results.some((rows) => rows.length > 0);
}

/**
 * Run one sync: push, then pull.
 *
 * context holds services, database, apiClient, an abort signal, getOpenProjectId(),
 * onProfile({user, org}) and onAccessChange(projectId), which is called for a project whose queued
 * work may be accepted again.
 */
export async function runSync(context) {
  const pushError = await pushEdits(context);
  await pullAccess(context);
  await pullChanges(context);
  await syncNotifications(context);
  await pushProblemReports(context);
  if (pushError) {
    throw pushError;
  }
}
