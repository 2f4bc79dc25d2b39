import { gunzipSync } from "node:zlib";

import { AxiosError, CanceledError } from "axios";

function matchRoute(pattern, method, path) {
  const source = pattern.replaceAll(".", "\\.").replace(/:(\w+)/g, "(?<$1>[^/]+)");
  const match = new RegExp(pattern === "*" ? "" : `^${source}$`).exec(`${method} ${path}`);
  return match && { ...match.groups };
}

function parseBody({ data, headers }) {
  const isCompressed = headers.getContentType() === "application/gzip";
  return JSON.parse(isCompressed ? gunzipSync(Buffer.from(data)) : data);
}

/** An in-process HTTP server behind `services.httpAdapter`, `files.upload` and `files.download`. */
export function createFakeHttp({ serverUrl, network }) {
  const routes = [];
  const requests = [];

  async function handleRequest(request) {
    if (!(await network.getIsOnline())) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    }
    requests.push(request);
    for (const { pattern, handler } of routes) {
      const params = matchRoute(pattern, request.method, request.path);
      if (params) {
        return { status: 200, headers: {}, body: {}, ...(await handler({ ...request, params })) };
      }
    }
    const message = `no handler for ${request.method} ${request.path}`;
    return { status: 503, headers: {}, body: { error: { code: "unavailable", message } } };
  }

  function sendRequest({ url, query, signal, timeoutMs, ...request }) {
    const [path, queryString] = url.replace(serverUrl, "").split("?");
    const fullQuery = { ...Object.fromEntries(new URLSearchParams(queryString)), ...query };
    let timer;
    return new Promise((resolve, reject) => {
      if (signal?.aborted) throw new CanceledError();
      signal?.addEventListener("abort", () => reject(new CanceledError()), { once: true });
      if (timeoutMs) {
        const message = `timeout of ${timeoutMs}ms exceeded`;
        timer = setTimeout(() => reject(new AxiosError(message, "ECONNABORTED")), timeoutMs);
        timer.unref();
      }
      handleRequest({ ...request, path, query: fullQuery, signal }).then(resolve, reject);
    }).finally(() => clearTimeout(timer));
  }

  async function sendAxiosRequest(config) {
    const { status, headers, body } = await sendRequest({
      method: config.method.toUpperCase(),
      url: config.url,
      query: config.params,
      headers: config.headers.toJSON(),
      body: config.data ? parseBody(config) : undefined,
      signal: config.signal,
      timeoutMs: config.timeout,
    });
    const response = { status, headers, data: JSON.stringify(body), config };
    if (!config.validateStatus || config.validateStatus(status)) return response;
    const message = `Request failed with status code ${status}`;
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  return {
    sendRequest,
    sendAxiosRequest,

    /**
     * Answers requests that match `pattern` ("GET /reports/:id", or "*" for all); the newest route
     * wins. `handler({method, path, params, query, headers, body, signal})` returns `{status,
     * body, headers}`, each optional, or throws to drop the connection. An upload also has `file`
     * and `onProgress`.
     */
    addRoute(pattern, handler) {
      routes.unshift({ pattern, handler });
    },
    getRequests: (pattern = "*") =>
      requests.filter(({ method, path }) => matchRoute(pattern, method, path)),
  };
}
