import { act, screen } from "@testing-library/react-native";

import { buildErrorReply, createFakeServer } from "../../../support/createFakeServer";
import { createFakeServices } from "../../../support/createFakeServices";
import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { buildUser } from "../../../support/factories";
import { renderApp, restartApp } from "../../../support/renderApp";
import {
  enterCode,
  pressControl,
  requestCode,
  signInWithCode,
  signInWithPassword,
} from "../../../support/userActions";

function renderSignedOutApp(serverOptions) {
  const services = createFakeServices();
  createFakeServer(serverOptions).connectPhone(services);
  return renderApp({ services });
}

afterEach(() => jest.useRealTimers());

test("signs in with a mailed code", async () => {
  renderSignedOutApp();
  await signInWithCode();
  expect(await screen.findByText("Harbor Warehouse")).toBeVisible();
});

test("opens the privacy policy before sign-in", async () => {
  const services = createFakeServices();
  renderApp({ services });

  await pressControl("Privacy policy");

  expect(services.links.openedUrls).toEqual([`${services.serverUrl}/privacy`]);
});

test("signs in with a password", async () => {
  renderSignedOutApp();
  await signInWithPassword();
  expect(await screen.findByText("Harbor Warehouse")).toBeVisible();
});

test.each([" Dana@Example.com ", "Dana Ortiz <dana@example.com>", "mailto:dana@example.com"])(
  "accepts the address typed as %p",
  async (text) => {
    renderSignedOutApp();
    await requestCode(text);
    expect(await screen.findByText("Check your e-mail")).toBeVisible();
  },
);

test.each(["123 456", "123456 is your code for 10 minutes"])(
  "accepts the code pasted as %p",
  async (text) => {
    renderSignedOutApp();
    await requestCode();
    await enterCode(text);
    expect(await screen.findByText("Harbor Warehouse")).toBeVisible();
  },
);

test("sends no request for an incomplete address", async () => {
  const { services } = renderSignedOutApp();
  await requestCode("dana@");
  await screen.findByText(/Enter your work e-mail/);
  expect(services.http.getRequests()).toEqual([]);
});

test("tells an unknown address to ask the admin", async () => {
  renderSignedOutApp();
  await requestCode("sam@example.org");
  expect(await screen.findByText("Ask your organisation admin for access")).toBeVisible();
});

test("says that a code is wrong", async () => {
  renderSignedOutApp();
  await requestCode();
  await enterCode("000000");
  expect(await screen.findByText(/That code is wrong/)).toBeVisible();
});

test("says that a password is wrong", async () => {
  renderSignedOutApp();
  await signInWithPassword("incorrect");
  expect(await screen.findByText(/That password isn't right/)).toBeVisible();
});

test("asks to verify an unverified address after the password", async () => {
  renderSignedOutApp({ user: buildUser({ emailVerified: false }) });
  await signInWithPassword();
  expect(await screen.findByText("Verify your e-mail")).toBeVisible();
});

test("refuses sign-in with a retry message while offline", async () => {
  const { services } = renderSignedOutApp();
  await act(async () => services.network.setIsOnline(false));
  await requestCode();
  expect(await screen.findByText(/Can't reach Parapet/)).toBeVisible();
});

test("says that no code was sent while mail is down", async () => {
  const { services } = renderSignedOutApp();
  services.http.addRoute("POST /auth/code", () => buildErrorReply(503, "unavailable"));

  await requestCode();

  expect(await screen.findByText(/We couldn't e-mail you a code/)).toBeVisible();
});

test("shows a retry message when the server has not replied for 15 s", async () => {
  const { services } = renderSignedOutApp();
  services.http.addRoute("POST /auth/code", () => new Promise(() => {}));
  await screen.findByLabelText("Work e-mail");
  // React schedules through these, and stalls for good if a faked one is never run.
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  await requestCode();

  await act(() => jest.advanceTimersByTimeAsync(14_000));
  expect(screen.getByRole("button", { name: "E-mail me a code" })).toBeBusy();
  await act(() => jest.advanceTimersByTimeAsync(1100));

  expect(screen.getByText(/This is taking too long/)).toBeVisible();
});

test("forgets the code step once the user leaves it", async () => {
  const { services } = renderSignedOutApp();
  await requestCode();
  await pressControl("Change e-mail");

  restartApp({ services });

  expect(await screen.findByLabelText("Work e-mail")).toBeVisible();
});

test("opens offline with a stored token", async () => {
  const { services } = await createSignedInPhone();
  services.network.setIsOnline(false);
  renderApp({ services });
  expect(await screen.findByText("Harbor Warehouse")).toBeVisible();
});
