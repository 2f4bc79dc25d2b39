import { getPushableEdits } from "../../database/sync/pendingEdits";
import { getQueuedProblemReports } from "../../database/queries/problemReports";
import { waitForDelay } from "../../utils/concurrency";
import { requeueLostFiles } from "../restore/requeueLostFiles";
import { applyProjectDelta, omitsOwnProject, pullProjectList } from "./applyProjects";
import { pullBackgroundProjects, pullUrgentProjects } from "./pullChanges";
import { pushEdits, pushLargeDrafts } from "./pushEdits";
import { pushProblemReports } from "./pushProblemReports";
import { pushReportOpenings } from "./pushReportOpenings";
import { getUnsentReadIds, syncNotifications } from "./syncNotifications";

// The long poll can report a large draft's own change just before the push's reply arrives. That
// reply moves the cursor, which saves pulling the draft.
const PUSH_REPLY_DELAY_MS = 1000;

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

/** Push, apply the project list and pull the open project. Resolves to {pushError, canPull}. */
function runPrioritySteps(context, { isListPolled = false, polledDelta = null }) {
  return context.transferPriority.runWithPriority(async () => {
    const pushError = await pushEdits(context);
    const isDeltaOutdated = polledDelta && (await omitsOwnProject(context.database, polledDelta));
    if (polledDelta && !isDeltaOutdated) {
      await applyProjectDelta(context, polledDelta);
    }
    if (!isListPolled || isDeltaOutdated) {
      await pullProjectList(context);
    }
    return { pushError, canPull: await pullUrgentProjects(context) };
  });
}

/** Run the priority steps of each sync that is queued before signal aborts. */
async function runQueuedPrioritySteps(context, signal) {
  for (;;) {
    await context.waitForQueuedSync(signal);
    await waitForDelay(PUSH_REPLY_DELAY_MS, signal);
    if (signal.aborted) {
      return;
    }
    await context.runAheadOfQueuedSync((options) => runPrioritySteps(context, options));
  }
}

/** Push the large drafts without delaying priority steps. Resolves to an error, or null. */
async function pushLargeDraftsConcurrently(context) {
  const pushEnd = new AbortController();
  const errors = await Promise.all(
    [
      pushLargeDrafts(context).finally(() => pushEnd.abort()),
      runQueuedPrioritySteps(context, pushEnd.signal),
    ].map((promise) => promise.catch((error) => error)),
  );
  return errors.find(Boolean) ?? null;
}

/** Push the edits, large drafts excepted, and pull nothing. context is that of runSync. */
export async function runPush(context) {
  const pushError = await pushEdits({ ...context, inFlightIds: new Set() });
  if (pushError) {
    throw pushError;
  }
}

/**
 * Run one sync. The push, the project list and the open project go ahead of the uploads. Large
 * drafts share the link with those, and with the same three steps of the next sync. The pulls of
 * other projects come last, and end after any page if another sync is waiting.
 *
 * syncContext holds services, database, apiClient, transferPriority, an abort signal,
 * getOpenProjectId(), hasWaitingSync(), waitForQueuedSync(signal), runAheadOfQueuedSync(runSteps),
 * onProfile({user, org}) and onAccessChange(projectId), which is called for a project whose queued
 * work may be accepted again. If options.isListPolled, a long poll follows the project list, and
 * options.polledDelta may hold its reply.
 */
export async function runSync(syncContext, options = {}) {
  const context = { ...syncContext, inFlightIds: new Set() };
  const { pushError, canPull } = await runPrioritySteps(context, options);
  await syncNotifications(context);
  await pushProblemReports(context);
  await pushReportOpenings(context);
  // A link that is too weak for a large draft may still carry the pulls.
  const error = (await pushLargeDraftsConcurrently(context)) ?? pushError;
  if (canPull) {
    await pullBackgroundProjects(context);
  }
  await requeueLostFiles(context);
  if (error) {
    throw error;
  }
}
