import { act, screen, waitFor } from "@testing-library/react-native";

import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { renderApp, restartApp } from "../../../support/renderApp";
import { pressControl, signInWithCode } from "../../../support/userActions";

async function createPhone({ isBiometricEnabled, result }) {
  const { services } = await createSignedInPhone({ preferences: { isBiometricEnabled } });
  services.biometrics.setKind("face");
  services.biometrics.setResult(result);
  return services;
}

async function answerOffer(name) {
  await pressControl(name);
  await waitFor(() => expect(screen.queryByText("Unlock with Face ID?")).toBeNull());
}

test("locks the next start once the user accepts the offer", async () => {
  const services = await createPhone({ isBiometricEnabled: false, result: "success" });
  renderApp({ services });
  await answerOffer("Turn on");

  services.biometrics.setResult("pending");
  restartApp({ services });

  expect(await screen.findByText("Parapet is locked")).toBeVisible();
});

test("does not repeat a declined offer", async () => {
  const services = await createPhone({ isBiometricEnabled: false, result: "success" });
  renderApp({ services });
  await answerOffer("Not now");

  restartApp({ services });
  await screen.findByText("Harbor Warehouse");

  expect(screen.queryByText("Unlock with Face ID?")).toBeNull();
});

test("renders no project data while the prompt is open", async () => {
  renderApp({ services: await createPhone({ isBiometricEnabled: true, result: "pending" }) });
  await screen.findByText("Parapet is locked");
  expect(screen.queryByText("Harbor Warehouse", { includeHiddenElements: true })).toBeNull();
});

test("falls back to code sign-in after three failures", async () => {
  renderApp({ services: await createPhone({ isBiometricEnabled: true, result: "failed" }) });

  await screen.findByText("Not recognised. 2 tries left.");
  await pressControl("Unlock with Face ID");
  await screen.findByText("Not recognised. 1 try left.");
  await pressControl("Unlock with Face ID");

  expect(await screen.findByRole("button", { name: "E-mail me a code" })).toBeVisible();
});

test("does not count a cancelled prompt as a failure", async () => {
  const services = await createPhone({ isBiometricEnabled: true, result: "cancelled" });
  renderApp({ services });
  await waitFor(() => expect(services.biometrics.getPromptCount()).toBe(1));

  services.biometrics.setResult("failed");
  await pressControl("Unlock with Face ID");

  expect(await screen.findByText("Not recognised. 2 tries left.")).toBeVisible();
});

test("prompts only once a background launch comes to the foreground", async () => {
  const services = await createPhone({ isBiometricEnabled: true, result: "success" });
  services.appState.setIsActive(false);
  renderApp({ services });
  await screen.findByText("Parapet is locked");
  expect(services.biometrics.getPromptCount()).toBe(0);

  await act(async () => services.appState.setIsActive(true));

  expect(await screen.findByText("Harbor Warehouse")).toBeVisible();
});

test("keeps the failure count across a restart", async () => {
  const services = await createPhone({ isBiometricEnabled: true, result: "failed" });
  renderApp({ services });
  await screen.findByText("Not recognised. 2 tries left.");

  restartApp({ services });

  expect(await screen.findByText("Not recognised. 1 try left.")).toBeVisible();
});

test("requires a sign-in after three failures and a restart, then unlocks again", async () => {
  const services = await createPhone({ isBiometricEnabled: true, result: "failed" });
  renderApp({ services });
  await screen.findByText("Not recognised. 2 tries left.");
  await pressControl("Unlock with Face ID");
  await screen.findByText("Not recognised. 1 try left.");
  await pressControl("Unlock with Face ID");
  await screen.findByLabelText("Work e-mail");
  services.biometrics.setResult("success");

  restartApp({ services });
  await screen.findByText(/Too many failed tries to unlock/);
  expect(screen.queryByText("Back to unlock")).toBeNull();
  await signInWithCode();
  await screen.findByText("Harbor Warehouse");
  restartApp({ services });

  expect(await screen.findByText("Harbor Warehouse")).toBeVisible();
});

test("returns from the code sign-in to the lock while offline", async () => {
  const services = await createPhone({ isBiometricEnabled: true, result: "cancelled" });
  services.network.setIsOnline(false);
  renderApp({ services });
  await pressControl("Sign in with a code");
  services.biometrics.setResult("success");

  await pressControl("Back to unlock");

  expect(await screen.findByText("Harbor Warehouse")).toBeVisible();
});

test("offers to turn unlock off once the phone has no biometrics", async () => {
  const services = await createPhone({ isBiometricEnabled: true, result: "unavailable" });
  services.biometrics.setKind(null);
  renderApp({ services });
  await signInWithCode();

  await pressControl("Turn off");
  await waitFor(() => expect(screen.queryByText("Turn off unlock?")).toBeNull());
  restartApp({ services });

  expect(await screen.findByText("Harbor Warehouse")).toBeVisible();
});
