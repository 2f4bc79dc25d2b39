import { screen, waitFor } from "@testing-library/react-native";

import { acceptUploads } from "../../../support/acceptUploads";
import { buildErrorReply } from "../../../support/createFakeServer";
import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { renderApp, restartApp } from "../../../support/renderApp";
import { renderRoute } from "../../../support/renderRoute";
import { enterText, pressControl } from "../../../support/userActions";

const TEXT_LABEL = "What went wrong?";

async function openRoute(name) {
  const phone = await createSignedInPhone();
  acceptUploads(phone);
  await renderRoute(phone.services, name);
  return phone.services;
}

async function sendReport() {
  await enterText(TEXT_LABEL, "The camera froze");
  await pressControl("Send report");
}

async function attachScreenshot() {
  await pressControl("Add a screenshot");
  await pressControl("Capture this screen");
}

async function waitForBody(http, pattern = "POST /problems") {
  await waitFor(() => expect(http.getRequests(pattern)).toHaveLength(1));
  return http.getRequests(pattern)[0].body;
}

test("sends the description with the device info", async () => {
  const { http } = await openRoute("Settings");
  await pressControl("Report a problem");

  await sendReport();

  expect(await waitForBody(http)).toMatchObject({
    text: "The camera froze",
    screenshotKey: null,
    appVersion: "1.0.0",
    deviceInfo: { model: "iPhone 15", os: "iOS", osVersion: "18.0" },
  });
});

test("requires a description", async () => {
  await openRoute("Settings");
  await pressControl("Report a problem");
  await enterText(TEXT_LABEL, "  ");

  await pressControl("Send report");

  expect(await screen.findByText("Describe what went wrong.")).toBeVisible();
});

test("keeps the description while the user looks for the screen", async () => {
  await openRoute("Settings");
  await pressControl("Report a problem");
  await enterText(TEXT_LABEL, "The camera froze");

  await pressControl("Add a screenshot");
  await pressControl("Cancel screenshot");

  expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue("The camera froze");
});

test("sends a report and screenshot that were queued offline before a restart", async () => {
  const services = await openRoute("Settings");
  services.network.setIsOnline(false);
  await pressControl("Report a problem");
  await attachScreenshot();
  await sendReport();
  await screen.findByText(/^Saved\. It will be sent/);

  restartApp({ services });
  services.network.setIsOnline(true);

  const { screenshotKey } = await waitForBody(services.http);
  expect(await waitForBody(services.http, "POST /media")).toMatchObject({
    id: screenshotKey,
    mediaType: "screenshot",
  });
});

test("does not send a removed screenshot", async () => {
  const { http } = await openRoute("Settings");
  await pressControl("Report a problem");
  await attachScreenshot();

  await pressControl("Remove screenshot");
  await sendReport();

  expect((await waitForBody(http)).screenshotKey).toBeNull();
});

test("returns to the form when the screenshot fails", async () => {
  const { images } = await openRoute("Settings");
  images.captureScreen = () => Promise.reject(new Error("capture failed"));
  await pressControl("Report a problem");

  await attachScreenshot();

  expect(await screen.findByText(/The screenshot didn't work/)).toBeVisible();
  expect(await screen.findByLabelText(TEXT_LABEL)).toBeVisible();
});

test("attaches an earlier error without its message", async () => {
  const { http, images } = await openRoute("Settings");
  images.captureScreen = () => Promise.reject(new TypeError("private text"));
  await pressControl("Report a problem");
  await attachScreenshot();

  await sendReport();

  const body = await waitForBody(http);
  expect(body.deviceInfo.errorLog).toContainEqual(
    expect.objectContaining({ operation: "capture screen", errorType: "TypeError" }),
  );
  expect(JSON.stringify(body)).not.toContain("private text");
});

test("a screen that throws offers a report with its screenshot and error", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  const phone = await createSignedInPhone();
  const { http, system } = phone.services;
  acceptUploads(phone);
  await renderApp({ services: phone.services });
  await screen.findByRole("button", { name: "Settings" });
  const getDeviceInfo = jest.spyOn(system, "getDeviceInfo").mockImplementation(() => {
    throw new RangeError("device info is unavailable");
  });
  await pressControl("Settings");
  await screen.findByText("Something went wrong");
  getDeviceInfo.mockRestore();
  consoleError.mockRestore();

  await pressControl("Report a problem");
  await sendReport();

  expect(await waitForBody(http)).toMatchObject({
    screenshotKey: expect.any(String),
    deviceInfo: { screenName: "Settings", errorDetails: expect.stringContaining("RangeError") },
  });
});

test("keeps a description of 5,000 characters across a restart", async () => {
  const services = await openRoute("Settings");
  const text = "a".repeat(5000);
  await pressControl("Report a problem");
  await enterText(TEXT_LABEL, text);

  restartApp({ services });
  await pressControl("Report a problem");

  await waitFor(() => expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(text));
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveProp("maxLength", 5000);
});

test("sends the description alone if the server rejects the diagnostics", async () => {
  const { http } = await openRoute("Settings");
  http.addRoute("POST /problems", ({ body }) =>
    body.deviceInfo
      ? buildErrorReply(422, "validation_failed")
      : { status: 201, body: { id: body.id } },
  );
  await pressControl("Report a problem");

  await sendReport();

  await waitFor(() => expect(http.getRequests("POST /problems")).toHaveLength(2));
  expect(http.getRequests("POST /problems")[1].body.text).toBe("The camera froze");
});

test("returns a rejected report to the user", async () => {
  const { http } = await openRoute("Settings");
  http.addRoute("POST /problems", () => buildErrorReply(422, "validation_failed"));
  await pressControl("Report a problem");
  await sendReport();
  await screen.findByText("Your problem report wasn't sent.");

  await pressControl("Edit");

  expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue("The camera froze");
});
