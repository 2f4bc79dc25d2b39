import { gzipSync, strToU8 } from "fflate";

import { ApiError } from "./errors";

/** @typedef {import("./schema").components["schemas"]} Schemas */

export const MAX_BATCH_SIZE = 500;

// A page or a large report can take longer than the default timeout on a weak connection.
const SYNC_TIMEOUT_MS = 60_000;
const MIN_UPLOAD_BYTES_PER_MS = 4;

/** @returns {Promise<Schemas["PullReply"]>} */
export async function fetchChanges(apiClient, { projectId, cursor, backupEpoch, signal }) {
  const params = { projectId, since: cursor, backupEpoch };
  return (await apiClient.get("/sync", { params, timeout: SYNC_TIMEOUT_MS, signal })).data;
}

function readResult({ status, body, unchangedKeys = [] }, mutation) {
  if (status !== 200) {
    return { error: new ApiError({ ...body.error, status, body }) };
  }
  const recordKey = Object.keys(body).find((key) => key in mutation);
  const unchangedEntries = unchangedKeys.map((key) => [key, mutation[recordKey][key]]);
  const record = { ...body[recordKey], ...Object.fromEntries(unchangedEntries) };
  return { body: { ...body, [recordKey]: record } };
}

/**
 * Send mutations in one request. Each result is {body}, as POST /sync would reply, or {error}.
 *
 * @param {{epoch: string, mutations: Schemas["MutationInput"][]}} batch
 */
export async function postMutations(apiClient, { epoch, mutations, signal }) {
  const content = gzipSync(strToU8(JSON.stringify({ epoch, mutations })), { mtime: 0 });
  const { data } = await apiClient.post("/sync/batch", content, {
    // React Native on Android removes Content-Encoding from a request with a binary body.
    headers: { "Content-Type": "application/gzip" },
    timeout: SYNC_TIMEOUT_MS + Math.ceil(content.length / MIN_UPLOAD_BYTES_PER_MS),
    signal,
  });
  if (data.results?.length !== mutations.length) {
    const message = `results must have length ${mutations.length}, got ${data.results?.length}`;
    throw new ApiError({ code: "offline", message });
  }
  return {
    results: data.results.map((result, index) => readResult(result, mutations[index])),
    coveredRanges: data.coveredRanges,
  };
}
