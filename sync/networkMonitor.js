import { createApiClient } from "../api/createApiClient";
import { getServerError } from "../api/errors";
import { waitForDelay } from "../utils/concurrency";
import { createObservableState } from "../utils/createObservableState";

// The probe must outlast a weak connection that uploads are saturating.
const PROBE_TIMEOUT_MS = 45_000;
const PROBE_INTERVAL_MS = 60_000;
const PROBE_RETRY_DELAY_MS = 5000;
// Going offline cancels the running sync, so one lost request must not cause it.
const MAX_PROBE_FAILURE_COUNT = 2;
const CAPTIVE_PORTAL_STATUS = 511;
const OFFLINE_STATUSES = ["no_signal", "server_unreachable"];

/** Resolve to "available", "server_unavailable" or "server_unreachable". */
async function probeServer(apiClient, signal) {
  try {
    const { data } = await apiClient.get("/health", { timeout: PROBE_TIMEOUT_MS, signal });
    return data.status === "ok" ? "available" : "server_unreachable";
  } catch ({ status, body }) {
    if (status >= 500 && status !== CAPTIVE_PORTAL_STATUS) return "server_unavailable";
    return getServerError(body) ? "available" : "server_unreachable";
  }
}

function createNetworkMonitor(services) {
  const apiClient = createApiClient(services);
  const store = createObservableState({ status: "available" });
  const getIsOnline = () => !OFFLINE_STATUSES.includes(store.getState().status);
  let probeController = null;

  async function runProbes(signal) {
    let failureCount = 0;
    while (!signal.aborted) {
      const status = await probeServer(apiClient, signal);
      if (signal.aborted) return;
      failureCount = status === "available" ? 0 : failureCount + 1;
      if (failureCount === 0 || failureCount >= MAX_PROBE_FAILURE_COUNT) {
        store.updateState({ status });
      }
      await waitForDelay(failureCount === 0 ? PROBE_INTERVAL_MS : PROBE_RETRY_DELAY_MS, signal);
    }
  }

  function restartProbes(isConnected) {
    probeController?.abort();
    probeController = new AbortController();
    store.updateState({ status: isConnected ? "available" : "no_signal" });
    if (isConnected) runProbes(probeController.signal);
  }

  services.network.subscribe(restartProbes);
  const firstStatus = services.network.getIsOnline().then((isConnected) => {
    if (!probeController) restartProbes(isConnected);
  });

  return {
    getIsOnline: () => firstStatus.then(getIsOnline),
    getIsServerUnavailable: () => store.getState().status === "server_unavailable",
    getIsServerUnreachable: () => store.getState().status === "server_unreachable",
    /** `listener(isOnline)` also runs when one of the two above changes. */
    subscribe: (listener) => store.subscribe(() => listener(getIsOnline())),

    /** Discard the probes' result. It can be hours old when the system resumes the process. */
    async refreshStatus() {
      await services.network.refreshStatus();
      restartProbes(await services.network.getIsOnline());
    },
  };
}

/**
 * Extend services.network, which knows only whether the phone has a network, with probes of the
 * server. When nothing or only a captive portal answers, the server is unreachable and the app works
 * as it does offline. A 5xx reply proves that the link works, and that the server is unavailable.
 */
export function addNetworkMonitor(services) {
  return { ...services, network: { ...services.network, ...createNetworkMonitor(services) } };
}
