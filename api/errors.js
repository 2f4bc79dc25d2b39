/**
 * A failed request. code is the server's error code, or "offline", "timeout", "cancelled" or
 * "unavailable" when no reply came from the API. status is null when there was no reply at all.
 */
export class ApiError extends Error {
  constructor({
    code,
    message = code,
    fields = null,
    status = null,
    body = null,
    retryAfterSeconds = null,
  }) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.fields = fields;
    this.status = status;
    this.body = body;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

const TRANSIENT_STATUSES = [401, 408, 426, 429];

/** Check whether the API refused the request itself, so that sending it again cannot succeed. */
export function isRejection(error) {
  return (
    error.status >= 400 &&
    error.status < 500 &&
    !TRANSIENT_STATUSES.includes(error.status) &&
    error.code !== "unavailable"
  );
}

/** Get the error of a reply's parsed body, or null if a proxy or a captive portal wrote the body. */
export function getServerError(body) {
  const code = body?.error?.code;
  return typeof code === "string" && /^[a-z_]+$/.test(code) ? body.error : null;
}
