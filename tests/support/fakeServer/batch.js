import { buildErrorReply } from "./replies";

const WHOLE_REQUEST_STATUSES = [401, 408, 413, 426, 429, 503];

/** Check whether reply concerns one mutation, and not the connection or the session. */
function isMutationReply({ status, body }) {
  const isApiBody = status === 200 ? body?.appliedRev !== undefined : Boolean(body?.error?.code);
  return isApiBody && !WHOLE_REQUEST_STATUSES.includes(status);
}

/**
 * Create the handler of POST /sync/batch. It sends each mutation through http's POST /sync, so that
 * a test can inspect or answer single mutations on that route.
 */
export function createBatchHandler(store, http) {
  const getSequences = (projects) =>
    projects.map(({ id }) => store.listProjectRows(id).at(-1)?.sequence ?? 0);

  return async function handleBatch({ body: { epoch, mutations }, headers, signal }) {
    if (epoch !== store.state.epoch) return buildErrorReply(409, "epoch_changed");
    const { projects } = store.state;
    const [firstSequence, starts] = [store.getSequence(), getSequences(projects)];
    const results = [];
    for (const body of mutations) {
      const request = { method: "POST", url: "/sync", body, headers, signal };
      const reply = await http.sendRequest(request);
      if (!isMutationReply(reply)) return reply;
      results.push({ status: reply.status, body: reply.body });
    }
    const hasOnlyTheseChanges =
      results.every(({ status }) => status === 200) &&
      store.getSequence() - firstSequence === results.length;
    const coveredRanges = (hasOnlyTheseChanges ? getSequences(projects) : [])
      .map((end, index) => ({ projectId: projects[index].id, start: starts[index], end }))
      .filter(({ start, end }) => end > start);
    return { body: { results, coveredRanges } };
  };
}
