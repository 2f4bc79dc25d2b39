import { logError } from "../../utils/errorLog";

function getFormFields({ id, mediaType, projectId, fields }) {
  const entries = Object.entries({ ...fields, id, mediaType, projectId })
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

/**
 * Send one file with POST /media and classify the outcome.
 *
 * @returns {Promise<{outcome: "confirmed", reply: object}
 *   | {outcome: "paused" | "rejected" | "retryable", errorCode: string}>}
 */
export async function sendUpload(services, upload, { headers, onProgress, signal }) {
  let response;
  try {
    response = await services.files.upload({
      path: upload.path,
      url: `${services.serverUrl}/media`,
      fields: getFormFields(upload),
      mimeType: upload.mimeType,
      headers,
      onProgress,
      signal,
    });
  } catch (error) {
    if (!signal.aborted) logError("upload file", error);
    if ((await services.files.getSize(upload.path)) === null) {
      return { outcome: "rejected", errorCode: "file_missing" };
    }
    return { outcome: "retryable", errorCode: signal.aborted ? "timeout" : "connection_failed" };
  }

  const { status } = response;
  const reply = parseReply(response.body);
  if (status >= 200 && status < 300 && reply.remoteKey) {
    return { outcome: "confirmed", reply };
  }
  logError("upload file", { name: "ApiError", code: reply.error?.code, status });
  if (status === 401) {
    return { outcome: "paused", errorCode: reply.error?.code ?? "token_invalid" };
  }
  if (status === 426) {
    return { outcome: "paused", errorCode: "update_required" };
  }
  if (status >= 400 && status < 500) {
    const defaultCode = status === 413 ? "payload_too_large" : "validation_failed";
    return { outcome: "rejected", errorCode: reply.error?.code ?? defaultCode };
  }
  return { outcome: "retryable", errorCode: "unavailable" };
}
