import { addNetworkMonitor } from "../../sync/networkMonitor";
import { createFakeServices } from "../support/createFakeServices";

const RETRY_DELAY_MS = 5000;
const HEALTHY_REPLY = { body: { status: "ok" } };

function dropConnection() {
  throw new Error("connection reset");
}

/** Start a monitor and let it send two probes. */
async function startMonitor(handleProbe) {
  const services = createFakeServices();
  services.http.addRoute("GET /health", handleProbe);
  const { network } = addNetworkMonitor(services);
  const listener = jest.fn();
  network.subscribe(listener);
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
  return { services, network, listener };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.clearAllTimers());

test("is offline without a network", async () => {
  const { services, network } = await startMonitor(() => HEALTHY_REPLY);

  services.network.setIsOnline(false);

  expect(await network.getIsOnline()).toBe(false);
});

test("stays online after one lost probe", async () => {
  const handleProbe = jest.fn(() => HEALTHY_REPLY).mockImplementationOnce(dropConnection);

  const { listener } = await startMonitor(handleProbe);

  expect(listener).not.toHaveBeenCalled();
});

test("is offline from the second lost probe until one is answered", async () => {
  const { services, listener } = await startMonitor(dropConnection);

  services.http.addRoute("GET /health", () => HEALTHY_REPLY);
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("tells a server that does not reply from a phone without a network", async () => {
  const { services, network } = await startMonitor(dropConnection);
  const isUnreachableWithNetwork = network.getIsServerUnreachable();

  services.network.setIsOnline(false);

  expect([isUnreachableWithNetwork, network.getIsServerUnreachable()]).toEqual([true, false]);
});

test.each([200, 403, 511])("is offline behind a captive portal that answers %i", async (status) => {
  const { network } = await startMonitor(() => ({ status, body: "<html>Hotel Wi-Fi</html>" }));

  expect(await network.getIsOnline()).toBe(false);
});

test.each([
  [503, { error: { code: "unavailable" } }],
  [502, "<html>Bad Gateway</html>"],
])("stays online and reports the server unavailable when it answers %i", async (status, body) => {
  const { network } = await startMonitor(() => ({ status, body }));

  expect([await network.getIsOnline(), network.getIsServerUnavailable()]).toEqual([true, true]);
});

test("stays online when the server asks for an update", async () => {
  const body = { error: { code: "update_required" } };

  const { listener } = await startMonitor(() => ({ status: 426, body }));

  expect(listener).not.toHaveBeenCalled();
});

test("refreshStatus discards earlier probe failures", async () => {
  const { network } = await startMonitor(dropConnection);

  await network.refreshStatus();

  expect(await network.getIsOnline()).toBe(true);
});
