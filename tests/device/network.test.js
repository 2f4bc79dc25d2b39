import NetInfo from "@react-native-community/netinfo";
import axios from "axios";
import { createNetworkService } from "../../device/network";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

const CELLULAR = { type: "cellular", isConnected: true };
const RETRY_DELAY_MS = 5000;
const NETWORK_ERROR = new Error("Network Error");

let network;
let listener;

async function emitState(state, elapsedMs = 0) {
  const [handleState] = NetInfo.addEventListener.mock.lastCall;
  handleState(state);
  await jest.advanceTimersByTimeAsync(elapsedMs);
}

async function failProbesUntilOffline() {
  axios.head.mockRejectedValueOnce(NETWORK_ERROR).mockRejectedValueOnce(NETWORK_ERROR);
  await emitState(CELLULAR, RETRY_DELAY_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(axios, "head").mockResolvedValue({ status: 200 });
  network = createNetworkService("https://roofs.example.com");
  listener = jest.fn();
  network.subscribe(listener);
});

afterEach(() => jest.clearAllTimers());

test("probes only the app's own server", async () => {
  await emitState(CELLULAR);

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
  expect(axios.head.mock.lastCall[0]).toBe("https://roofs.example.com/health");
});

test("is offline without a network", async () => {
  await emitState({ type: "none", isConnected: false });

  expect(await network.getIsOnline()).toBe(false);
});

test("stays online on a network that Android has not validated", async () => {
  await emitState(CELLULAR);

  await emitState({ ...CELLULAR, isInternetReachable: false });

  expect(await network.getIsOnline()).toBe(true);
});

test("stays online after one lost probe", async () => {
  axios.head.mockRejectedValueOnce(NETWORK_ERROR);

  await emitState(CELLULAR, RETRY_DELAY_MS);

  expect(listener).not.toHaveBeenCalled();
});

test("is offline from the second lost probe until one is answered", async () => {
  await failProbesUntilOffline();

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("refreshStatus discards earlier probe failures", async () => {
  await failProbesUntilOffline();
  NetInfo.refresh.mockResolvedValue(CELLULAR);

  await network.refreshStatus();

  expect(await network.getIsOnline()).toBe(true);
});
