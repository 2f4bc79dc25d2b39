import { getServerError } from "../../api/errors";
import { logError } from "../../utils/errorLog";

// With the server's own error body, these mean that the file can never be accepted as it is.
const REJECTION_STATUSES = [403, 404, 413, 415, 422];
const PAUSE_STATUSES = [401, 426];
const ERROR_CODES_BY_PROXY_STATUS = {
  408: "timeout",
  413: "proxy_size_limit",
  429: "unavailable",
  511: "network_blocked",
};

function getFormFields({ id, mediaType, projectId, fields }, extraFields) {
  const entries = Object.entries({ ...fields, ...extraFields, id, mediaType, projectId })
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) => [name, String(value)]);
  return Object.fromEntries(entries);
}

function parseReply(body) {
  try {
    return JSON.parse(body) ?? {};
  } catch {
    // A proxy or a captive portal answers with HTML.
    return {};
  }
}

function classifyFailure(status, reply) {
  const errorCode = getServerError(reply)?.code;
  if (!errorCode) {
    const defaultCode = status >= 500 ? "unavailable" : "network_blocked";
    return { outcome: "retryable", errorCode: ERROR_CODES_BY_PROXY_STATUS[status] ?? defaultCode };
  }
  if (PAUSE_STATUSES.includes(status)) return { outcome: "paused", errorCode };
  if (REJECTION_STATUSES.includes(status)) return { outcome: "rejected", errorCode };
  // The reply holds the offset at which to continue.
  if (status === 409) return { outcome: "retryable", errorCode, reply };
  return { outcome: "retryable", errorCode: "unavailable" };
}

/**
 * Post the file at `path`, or its `range`, to `route` with the upload's fields, and classify the
 * outcome. A 2xx is accepted only if `isExpectedReply(reply)`.
 *
 * @returns {Promise<{outcome: "accepted", reply: object}
 *   | {outcome: "paused" | "rejected" | "retryable", errorCode: string, reply?: object}>}
 */
export async function sendUploadRequest(services, upload, options) {
  const { route, getExtraFields, isExpectedReply, onProgress, ...request } = options;
  let sentFraction = 0;
  let response;
  try {
    response = await services.files.upload({
      ...request,
      url: `${services.serverUrl}${route}`,
      fields: getFormFields(upload, await getExtraFields?.()),
      mimeType: upload.mimeType,
      onProgress(fraction) {
        sentFraction = fraction;
        onProgress(fraction);
      },
    });
  } catch (error) {
    if (!request.signal.aborted) logError("upload file", error);
    if ((await services.files.getSize(request.path)) === null) {
      return { outcome: "rejected", errorCode: "file_missing" };
    }
    if (!request.signal.aborted) return { outcome: "retryable", errorCode: "connection_failed" };
    return { outcome: "retryable", errorCode: sentFraction === 1 ? "no_reply" : "timeout" };
  }

  const { status } = response;
  const reply = parseReply(response.body);
  if (status >= 200 && status < 300 && isExpectedReply(reply)) {
    return { outcome: "accepted", reply };
  }
  logError("upload file", { name: "ApiError", code: getServerError(reply)?.code, status });
  return classifyFailure(status, reply);
}
