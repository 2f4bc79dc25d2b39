import NetInfo from "@react-native-community/netinfo";
import axios from "axios";
import { waitForDelay } from "../utils/concurrency";
import { createObservableState } from "../utils/createObservableState";
import { appState } from "./appState";

// The probe must outlast a weak connection that uploads are saturating.
const PROBE_TIMEOUT_MS = 45_000;
const PROBE_INTERVAL_MS = 60_000;
const PROBE_RETRY_DELAY_MS = 5000;
// Going offline cancels the running sync, so one lost request must not cause it.
const MAX_PROBE_FAILURE_COUNT = 2;

/**
 * The phone is online while it has a network and the server answers the probe.
 *
 * NetInfo's isInternetReachable is not used. On Android it is the result of the system's request
 * to Google even with useNativeReachability off, and can stay false while our server answers.
 */
export function createNetworkService(serverUrl) {
  const store = createObservableState({ isOnline: true });
  let connection = null;
  let probeController = null;

  async function runProbes(signal) {
    let failureCount = 0;
    while (!signal.aborted) {
      const [probe] = await Promise.allSettled([
        axios.head(`${serverUrl}/health`, { timeout: PROBE_TIMEOUT_MS, signal }),
      ]);
      if (signal.aborted) return;
      failureCount = probe.status === "fulfilled" ? 0 : failureCount + 1;
      store.updateState({ isOnline: failureCount < MAX_PROBE_FAILURE_COUNT });
      await waitForDelay(failureCount === 0 ? PROBE_INTERVAL_MS : PROBE_RETRY_DELAY_MS, signal);
    }
  }

  function restartProbes(state) {
    connection = state;
    probeController?.abort();
    probeController = new AbortController();
    // isConnected is null while it is unknown.
    const isConnected = state.isConnected !== false;
    store.updateState({ isOnline: isConnected });
    if (isConnected) runProbes(probeController.signal);
  }

  // NetInfo's own probe goes to Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const firstState = new Promise((resolve) => {
    NetInfo.addEventListener((state) => {
      // NetInfo also reports changes of signal strength.
      if (state.type !== connection?.type || state.isConnected !== connection.isConnected) {
        restartProbes(state);
      }
      resolve();
    });
  });
  // iOS sends no network events to a suspended app.
  appState.subscribe((isActive) => isActive && NetInfo.refresh());

  return {
    getIsOnline: () => firstState.then(() => store.getState().isOnline),
    subscribe: (listener) => store.subscribe(() => listener(store.getState().isOnline)),
    /** Discard the probes' result. It can be hours old when the system resumes the process. */
    refreshStatus: () => NetInfo.refresh().then(restartProbes),
  };
}
