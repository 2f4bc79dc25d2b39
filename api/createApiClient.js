import { AxiosError, create as createAxios } from "axios";

import { ApiError, getServerError } from "./errors";
import { getUpdateErrorCode, getVersionHeaders } from "./versions";

const DEFAULT_TIMEOUT_MS = 15_000;
const BODILESS_STATUSES = [204, 304];

const CODES_BY_AXIOS_CODE = {
  [AxiosError.ECONNABORTED]: "timeout",
  [AxiosError.ETIMEDOUT]: "timeout",
  [AxiosError.ERR_CANCELED]: "cancelled",
};

export function getRetryAfterSeconds(response) {
  return Number(response.headers["retry-after"]) || null;
}

function convertAxiosError(services, { code, message, response }) {
  if (!response) {
    return new ApiError({ code: CODES_BY_AXIOS_CODE[code] ?? "offline", message });
  }
  // A reply without our error body comes from a proxy or a captive portal.
  const proxyCode = response.status === 413 ? "payload_too_large" : "unavailable";
  const error = getServerError(response.data) ?? { code: proxyCode, message };
  return new ApiError({
    ...error,
    code:
      error.code === "update_required"
        ? getUpdateErrorCode(services, response.headers)
        : error.code,
    status: response.status,
    body: response.data,
    retryAfterSeconds: getRetryAfterSeconds(response),
  });
}

function rejectNonJsonReply(response) {
  const isJsonObject = typeof response.data === "object" && response.data !== null;
  if (!isJsonObject && !BODILESS_STATUSES.includes(response.status)) {
    throw new ApiError({
      code: "offline",
      message: `${response.config.url} did not reply with JSON`,
    });
  }
  return response;
}

/**
 * Create an axios instance for the JSON API whose failures are ApiErrors. loadToken supplies the
 * bearer token of each request, and onUnauthorized gets the error code when the API refuses it.
 * onResponse is awaited first for every reply, whatever its status.
 */
export function createApiClient(services, { loadToken, onUnauthorized, onResponse } = {}) {
  const apiClient = createAxios({
    baseURL: services.serverUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    headers: getVersionHeaders(services),
    adapter: services.httpAdapter,
  });
  if (loadToken) {
    apiClient.interceptors.request.use(async (config) => {
      config.headers.Authorization = `Bearer ${await loadToken()}`;
      return config;
    });
  }
  if (onResponse) {
    apiClient.interceptors.response.use(
      async (response) => {
        await onResponse(response);
        return response;
      },
      async (cause) => {
        if (cause.response) await onResponse(cause.response);
        throw cause;
      },
    );
  }
  apiClient.interceptors.response.use(rejectNonJsonReply, (cause) => {
    const error = cause.isAxiosError ? convertAxiosError(services, cause) : cause;
    if (error.status === 401 && error.code !== "unavailable") {
      onUnauthorized?.(error.code);
    }
    throw error;
  });
  return apiClient;
}
