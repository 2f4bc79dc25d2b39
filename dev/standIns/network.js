import { AxiosError, getAdapter } from "axios";
import { getSettings, watchValue } from "../settings";

const IMAGE_CACHE_NAME = "images";

const getIsOnline = () => navigator.onLine && !getSettings().isOffline;

export const network = {
  getIsOnline: async () => getIsOnline(),
  subscribe: (listener) => watchValue(getIsOnline, listener, ["online", "offline"]),
  refreshStatus: async () => {},
};

/** An axios adapter that fails while the phone is offline, also for a request in flight. */
export async function sendHttpRequest(config) {
  const networkError = new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  if (!getIsOnline()) throw networkError;

  const connection = new AbortController();
  const unsubscribe = network.subscribe(() => connection.abort());
  const signal = AbortSignal.any([connection.signal, config.signal].filter(Boolean));
  try {
    return await getAdapter("xhr")({ ...config, signal });
  } catch (error) {
    throw connection.signal.aborted ? networkError : error;
  } finally {
    unsubscribe();
  }
}

/**
 * expo-image loads the server's photos with `fetch` in a browser. This gives it the disk cache
 * that it has on a phone, and makes uncached photos fail while the phone is offline.
 */
export async function installImageCache(serverUrl) {
  const cache = await caches.open(IMAGE_CACHE_NAME);
  const fetchFromNetwork = window.fetch;

  window.fetch = async (url, options) => {
    if (!String(url).startsWith(`${serverUrl}/media/`)) return fetchFromNetwork(url, options);
    const cachedResponse = await cache.match(url);
    if (cachedResponse) return cachedResponse;
    if (!getIsOnline()) throw new TypeError(`Failed to fetch ${url}: offline`);
    const response = await fetchFromNetwork(url, options);
    if (response.ok) await cache.put(url, response.clone());
    return response;
  };
}

export async function clearImageCache() {
  const cache = await caches.open(IMAGE_CACHE_NAME);
  await Promise.all((await cache.keys()).map((request) => cache.delete(request)));
}
