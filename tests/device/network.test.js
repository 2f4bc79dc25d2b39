import NetInfo from "@react-native-community/netinfo";
import { createNetworkService } from "../../device/network";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

const CELLULAR = { type: "cellular", isConnected: true };

let network;
let listener;

function emitState(state) {
  const [handleState] = NetInfo.addEventListener.mock.lastCall;
  handleState(state);
}

beforeEach(() => {
  network = createNetworkService();
  listener = jest.fn();
  network.subscribe(listener);
});

test("turns NetInfo's own probe off", () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test("is offline without a network", async () => {
  emitState({ type: "none", isConnected: false });

  expect(await network.getIsOnline()).toBe(false);
});

test("stays online on a network that Android has not validated", async () => {
  emitState(CELLULAR);

  emitState({ ...CELLULAR, isInternetReachable: false });

  expect(await network.getIsOnline()).toBe(true);
});

test("reports a change of network, but not of signal strength", () => {
  emitState(CELLULAR);
  emitState({ ...CELLULAR, details: { strength: 40 } });
  emitState({ type: "wifi", isConnected: true });

  expect(listener.mock.calls).toEqual([[true], [true]]);
});
