import { createApiClient } from "../../api/createApiClient";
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
