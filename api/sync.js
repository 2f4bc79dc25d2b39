/** @typedef {import("./schema").components["schemas"]} Schemas */

// A page or a large report can take longer than the default timeout on a weak connection.
const SYNC_TIMEOUT_MS = 60_000;

/** @returns {Promise<Schemas["PullReply"]>} */
export async function fetchChanges(apiClient, { projectId, cursor, signal }) {
  const params = { projectId, since: cursor };
  return (await apiClient.get("/sync", { params, timeout: SYNC_TIMEOUT_MS, signal })).data;
}

/**
 * @param {Schemas["MutationInput"]} mutation
 * @returns {Promise<Schemas["MutationReply"]>}
 */
export async function postMutation(apiClient, mutation, signal) {
  return (await apiClient.post("/sync", mutation, { timeout: SYNC_TIMEOUT_MS, signal })).data;
}
