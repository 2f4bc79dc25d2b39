import { getRetryAfterSeconds } from "./createApiClient";
import { ApiError } from "./errors";

/** @typedef {import("./schema").components["schemas"]} Schemas */

// The whole list of a large company takes longer than the default timeout on a weak connection.
const LIST_TIMEOUT_MS = 60_000;

/**
 * Get the changes to the user's projects and profile after the cursor since. With timeoutSeconds,
 * the server holds the request until there is one. Without one, the reply's cursor equals since.
 *
 * @returns {Promise<Schemas["ProjectList"] & {since: string, retryAfterSeconds: ?number}>}
 */
export async function fetchProjectChanges(apiClient, { since, timeoutSeconds, signal }) {
  const response = await apiClient.get("/projects", {
    params: { since, timeoutSeconds },
    timeout: LIST_TIMEOUT_MS,
    signal,
  });
  if (!response.data.profile) {
    // A 1.0 server sends only projects; a captive portal sends neither.
    const code = response.data.projects ? "server_update_required" : "offline";
    throw new ApiError({ code, message: "the reply to GET /projects has no profile" });
  }
  return { ...response.data, since, retryAfterSeconds: getRetryAfterSeconds(response) };
}
