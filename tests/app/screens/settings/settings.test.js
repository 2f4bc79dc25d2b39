import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { buildUser } from "../../../support/factories";
import { restartApp } from "../../../support/renderApp";
import { renderRoute } from "../../../support/renderRoute";
import { enterText, pressControl } from "../../../support/userActions";

async function openSettings(userFields) {
  const { services } = await createSignedInPhone({ user: buildUser(userFields) });
  services.biometrics.setKind("face");
  await renderRoute(services, "Settings");
  await screen.findByText("Unlock with Face ID");
  return services;
}

function setSwitch(name, value) {
  return act(async () => fireEvent(screen.getByRole("switch", { name }), "valueChange", value));
}

test("opens the privacy policy", async () => {
  const { links, serverUrl } = await openSettings();

  await pressControl("Privacy policy");

  expect(links.openedUrls).toEqual([`${serverUrl}/privacy`]);
});

test("shows the credit balance to an admin", async () => {
  await openSettings({ role: "admin" });

  expect(screen.getByText("20 credits")).toBeVisible();
});

test("hides the credit balance from other roles", async () => {
  await openSettings({ role: "inspector" });

  expect(screen.queryByText(/credits/)).toBeNull();
});

test("shows the app's version", async () => {
  await openSettings();

  expect(screen.getByText(/Parapet 1\.0\.0 \(1\)/)).toBeVisible();
});

test("sends a changed notification toggle to the server", async () => {
  const { http } = await openSettings();

  await setSwitch("Someone comments", false);

  await waitFor(() => expect(http.getRequests("POST /sync")).toHaveLength(1));
  expect(http.getRequests("POST /sync")[0].body.preferences.notifyPrefs).toEqual({
    reportSubmitted: true,
    reportCommented: false,
    analysisDone: true,
  });
});

test("asks for the notification permission when a toggle is turned on", async () => {
  const { notifications } = await openSettings();
  await setSwitch("Someone comments", false);

  await setSwitch("Someone comments", true);

  await waitFor(() => expect(notifications.getPromptCount()).toBe(1));
});

test("locks the next start after biometric unlock is turned on", async () => {
  const services = await openSettings();
  await setSwitch("Unlock with Face ID", true);
  services.biometrics.setResult("pending");

  restartApp({ services });

  expect(await screen.findByText("Parapet is locked")).toBeVisible();
});

test("leaves biometric unlock off when its prompt is cancelled", async () => {
  const { biometrics } = await openSettings();
  biometrics.setResult("cancelled");

  await setSwitch("Unlock with Face ID", true);

  expect(screen.getByRole("switch", { name: "Unlock with Face ID" })).not.toBeChecked();
});

test.each([
  ["Units", "Feet, °F", "Metres, °C"],
  ["Photo quality", "Standard", "Full resolution"],
])("keeps the choice of %s after a restart", async (title, defaultLabel, chosenLabel) => {
  const services = await openSettings();
  await pressControl(`${title}, ${defaultLabel}`);
  await pressControl(chosenLabel, "radio");
  await screen.findByLabelText(`${title}, ${chosenLabel}`);

  restartApp({ services });

  expect(await screen.findByLabelText(`${title}, ${chosenLabel}`)).toBeVisible();
});

describe("password", () => {
  async function submitPassword(password) {
    await pressControl("Set a password");
    await enterText("New password", password);
    await pressControl("Save password");
  }

  test("is sent as typed", async () => {
    const { http } = await openSettings({ hasPassword: false });

    await submitPassword("Ponding at drain 4");

    await screen.findByText("Password saved");
    expect(http.getRequests("PUT /me/password")[0].body).toEqual({
      password: "Ponding at drain 4",
    });
  });

  test("is refused when it is too short", async () => {
    await openSettings({ hasPassword: false });

    await submitPassword("123456789");

    expect(await screen.findByText("Use at least 10 characters.")).toBeVisible();
  });

  test("stays in the field when the request fails", async () => {
    const { http } = await openSettings({ hasPassword: false });
    http.addRoute("PUT /me/password", () => ({ status: 503 }));

    await submitPassword("Ponding at drain 4");

    await screen.findByText(/Parapet isn't responding/);
    expect(screen.getByLabelText("New password")).toHaveDisplayValue("Ponding at drain 4");
  });
});
