import { getButton } from "../../tests/e2e/support/camera";
import { expect, test } from "./support/fixtures";

test("sign-in", async ({ page, phone, org, captureState }) => {
  await phone.launchApp();
  await page.getByLabel("Work e-mail").fill("sam@example.org");
  await getButton(page, "E-mail me a code").click();
  await expect(page.getByText("Ask your organisation admin for access")).toBeVisible();
  await captureState("unknown-email");

  await page.getByLabel("Work e-mail").fill(org.users.inspector.email);
  await getButton(page, "E-mail me a code").click();
  await page.getByLabel("6-digit code").fill("482");
  await captureState("code");

  await getButton(page, "Change e-mail").click();
  await phone.setOffline(true);
  await getButton(page, "Use my password").click();
  await page.getByLabel("Password", { exact: true }).fill("a-long-password");
  await getButton(page, "Sign in").click();
  await expect(page.getByText("Can't reach Parapet")).toBeVisible();
  await captureState("password-offline");
});

test("lock", async ({ page, phone, org, server, captureState }) => {
  await phone.updateSettings({ biometricKind: "fingerprint", biometricResult: "success" });
  await phone.signIn(org.users.inspector);
  await expect(getButton(page, "Turn on")).toBeVisible();
  await captureState("biometric-offer");
  await getButton(page, "Turn on").click();
  await expect(getButton(page, "Turn on")).toBeHidden();

  await phone.updateSettings({ biometricResult: "failed" });
  await phone.launchApp({ url: server.getReportUrl(org.id) });
  await expect(page.getByText("2 tries left")).toBeVisible();
  await captureState("locked-with-link");
});
