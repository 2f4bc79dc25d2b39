import { AxiosError, create as createAxios } from "axios";

import { ApiError } from "./errors";
import { getUpdateErrorCode, getVersionHeaders } from "./versions";

const DEFAULT_TIMEOUT_MS = 15_000;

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
  const error = response.data?.error?.code ? response.data.error : { code: proxyCode, message };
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

function rejectHtmlReply(response) {
  if (response.status !== 304 && typeof response.data === "string" && response.data !== "") {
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
 */
export function createApiClient(services, { loadToken, onUnauthorized } = {}) {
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
  apiClient.interceptors.response.use(rejectHtmlReply, (cause) => {
    const error = cause.isAxiosError ? convertAxiosError(services, cause) : cause;
    if (error.status === 401 && error.code !== "unavailable") {
      onUnauthorized?.(error.code);
    }
    throw error;
  });
  return apiClient;
}
