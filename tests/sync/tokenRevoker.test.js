import { runBackgroundTask } from "../../sync/runBackgroundTask";
import { getTokenRevoker } from "../../sync/session/tokenRevoker";
import { createFakeServices } from "../support/createFakeServices";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startRevocation(failureReply, failureCount) {
  const services = createFakeServices();
  const replies = Array(failureCount).fill(failureReply);
  services.http.addRoute("POST /auth/signout", () => replies.pop() ?? { status: 204 });
  const revoker = getTokenRevoker(services);
  await revoker.queueToken("token");
  revoker.revokeQueuedTokens();
  return services;
}

test.each([
  ["a gateway error", { status: 504 }],
  ["a captive portal's 401", { status: 401, body: "<html></html>" }],
])("retries a revocation after %s until it succeeds", async (_, failureReply) => {
  const { http, secureStorage } = await startRevocation(failureReply, 3);

  await jest.advanceTimersByTimeAsync(600_000);

  expect(http.getRequests("POST /auth/signout")).toHaveLength(4);
  expect(secureStorage.listKeys()).toEqual([]);
});

test("the background task repeats a revocation that failed before the app was closed", async () => {
  const services = await startRevocation({ status: 504 }, 1);
  await jest.advanceTimersByTimeAsync(1000);
  getTokenRevoker(services).cancelRetry();

  await runBackgroundTask(services);

  expect(services.secureStorage.listKeys()).toEqual([]);
});
