import { createApiClient } from "../../api/createApiClient";
import { isRejection } from "../../api/errors";
import { buildErrorReply } from "../support/createFakeServer";
import { createFakeServices } from "../support/createFakeServices";

function sendRequest(handleRequest, options) {
  const services = createFakeServices();
  services.http.addRoute("*", handleRequest);
  return createApiClient(services, options).get("/me");
}

afterEach(() => jest.useRealTimers());

test("throws the server's code, status and fields", async () => {
  const fields = { email: ["is required"] };

  await expect(
    sendRequest(() => buildErrorReply(422, "validation_failed", { fields })),
  ).rejects.toMatchObject({ code: "validation_failed", status: 422, fields });
});

test("throws timeout after 15 seconds without a reply", async () => {
  jest.useFakeTimers();
  const request = sendRequest(() => new Promise(() => {})).catch((error) => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await request).toMatchObject({ code: "timeout" });
});

test("does not report a proxy's 401 as a refused token", async () => {
  const onUnauthorized = jest.fn();

  await expect(
    sendRequest(() => ({ status: 401, body: "Log in to Wi-Fi" }), { onUnauthorized }),
  ).rejects.toThrow();

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test.each([
  ["10.0.0", "update_required"],
  ["0.12.0", "server_update_required"],
])("a 426 from server version %s throws %s", async (serverVersion, code) => {
  const headers = { "x-server-version": serverVersion };

  await expect(
    sendRequest(() => ({ ...buildErrorReply(426, "update_required"), headers })),
  ).rejects.toMatchObject({ code, status: 426 });
});

test.each(["<html>Hotel Wi-Fi</html>", "", null])(
  "does not take a 200 with the body %j for the server's reply",
  async (body) => {
    await expect(sendRequest(() => ({ body }))).rejects.toMatchObject({ code: "offline" });
  },
);

test.each([403, 404, 405, 408, 429])("a gateway's JSON %i is not a rejection", async (status) => {
  const body = { error: { code: status, message: "Blocked by policy" } };

  const error = await sendRequest(() => ({ status, body })).catch((cause) => cause);

  expect(isRejection(error)).toBe(false);
});

test("awaits onResponse before it reports a refused token", async () => {
  const events = [];

  await sendRequest(() => buildErrorReply(401, "token_invalid"), {
    onResponse: async ({ status }) => events.push(await status),
    onUnauthorized: (code) => events.push(code),
  }).catch((error) => error);

  expect(events).toEqual([401, "token_invalid"]);
});
