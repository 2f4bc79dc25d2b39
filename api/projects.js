import { getRetryAfterSeconds } from "./createApiClient";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/**
 * Get the user's projects, or null for projects if they still match etag. With timeoutSeconds, the
 * server holds the request until they change.
 *
 * @returns {Promise<{projects: ?Schemas["Project"][], etag: string, retryAfterSeconds: ?number}>}
 */
export async function fetchProjects(apiClient, { etag, timeoutSeconds, signal }) {
  const response = await apiClient.get("/projects", {
    params: { timeoutSeconds },
    headers: etag ? { "If-None-Match": etag } : {},
    timeout: apiClient.defaults.timeout + (timeoutSeconds ?? 0) * 1000,
    validateStatus: (status) => status === 200 || status === 304,
    signal,
  });
  // The phone's HTTP cache can turn a 304 into a 200 with the cached body.
  const isUnchanged = response.status === 304 || response.headers.etag === etag;
  return {
    projects: isUnchanged ? null : response.data.projects,
    etag: response.headers.etag ?? null,
    retryAfterSeconds: getRetryAfterSeconds(response),
  };
}
