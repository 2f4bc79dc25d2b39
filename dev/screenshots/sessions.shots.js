import { getButton, openPhotosTab, takePhotos } from "../../tests/e2e/support/camera";
import { signInWithCode, signInWithPassword } from "../../tests/e2e/support/signIn";
import { expect, test } from "./support/fixtures";

const DAY_MS = 24 * 60 * 60 * 1000;

test("the last days of a session", async ({ page, phone, org, captureState }) => {
  await phone.signIn(org.users.inspector);
  await expect(page.getByText(org.project.name)).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 27.5 * DAY_MS);
  await phone.launchApp();
  await expect(page.getByText("Your sign-in ends in 2 days.")).toBeVisible();
  await captureState("expiry-warning");

  await getButton(page, "Sign in again").click();
  await expect(getButton(page, "Not now")).toBeVisible();
  await captureState("renewal");

  await getButton(page, "Not now").click();
  await page.getByText(org.project.name).click();
  await expect(getButton(page, "New inspection")).toBeVisible();
  await phone.launchApp();
  await expect(getButton(page, "Sign in again")).toBeVisible();
  await expect(getButton(page, "New inspection")).toBeVisible();
  await captureState("expiry-reminder", { variants: ["light-390", "dark-320"] });
});

test("biometrics were removed", async ({ page, phone, org, captureState }) => {
  await phone.updateSettings({ biometricKind: "fingerprint", biometricResult: "success" });
  await phone.signIn(org.users.inspector);
  await getButton(page, "Turn on").click();
  await expect(getButton(page, "Turn on")).toBeHidden();

  await phone.updateSettings({ biometricKind: null, biometricResult: "unavailable" });
  await phone.launchApp();
  await expect(getButton(page, "Back to unlock")).toBeVisible();
  await captureState("unlock-unavailable");

  await getButton(page, "Use my password").click();
  await page.getByLabel("Password", { exact: true }).fill(org.users.inspector.password);
  await getButton(page, "Sign in").click();
  await expect(getButton(page, "Turn off")).toBeVisible();
  await captureState("turn-off-unlock");
});

test("the only admin's account", async ({ page, phone, org, captureState }) => {
  await phone.signIn(org.users.admin);
  await getButton(page, "Settings").click();
  await getButton(page, "Report a problem").click();
  await getButton(page, "Add a screenshot").click();
  await page.getByText(org.project.name).click();
  await expect(getButton(page, "New inspection")).toBeVisible();
  await captureState("capture-bar");

  await phone.launchApp();
  await page.getByLabel(/back$/i).filter({ visible: true }).click();
  await getButton(page, "Settings").click();
  await getButton(page, "Delete account").click();
  await expect(page.getByText("You're the only admin.")).toBeVisible();
  await captureState("only-admin");
});

test("a password change", async ({ page, phone, org, captureState }) => {
  await phone.signIn(org.users.foreman);
  await getButton(page, "Settings").click();
  await getButton(page, "Change password").click();
  await page.getByLabel("Current password").fill("not the password");
  await page.getByLabel("New password").fill("ponding at drain 4");
  await getButton(page, "Save password").click();
  await expect(page.getByText("That isn't your current password")).toBeVisible();
  await captureState("wrong-current-password");

  await getButton(page, "Forgot it? E-mail me a code").click();
  await expect(page.getByLabel("6-digit code")).toBeVisible();
  await captureState("password-by-code");
});

test("a first password", async ({ page, phone, server, captureState }) => {
  const org = await server.createOrg({ users: { foreman: { password_hash: null } } });
  await phone.launchApp();
  await signInWithCode(page, server, org.users.foreman);
  // The server asks for a code only from 10 minutes after the sign-in.
  const error = { code: "validation_failed", message: "", fields: { code: ["is required"] } };
  await page.route("**/me/password", (route) => route.fulfill({ status: 422, json: { error } }));
  await getButton(page, "Settings").click();
  await getButton(page, "Set a password").click();
  await page.getByLabel("New password").fill("ponding at drain 4");
  await getButton(page, "Save password").click();
  await expect(page.getByLabel("6-digit code")).toBeVisible();
  await captureState("first-password-by-code");
});

async function deleteAccountWithUnsentPhotos({ page, phone, org, server }) {
  const api = await server.createApiClient(org.users.inspector);
  await openPhotosTab(page, org.project);
  await phone.setOffline(true);
  await getButton(page, "Take photos").first().click();
  await takePhotos(page, 2);
  await api.http.delete("/me", { data: { email: org.users.inspector.email } });
  await phone.setOffline(false);
  await expect(page.getByRole("heading", { name: "Account deleted" })).toBeVisible();
}

test("an account deleted elsewhere", async ({ page, phone, org, server, captureState }) => {
  await phone.signIn(org.users.inspector);
  await deleteAccountWithUnsentPhotos({ page, phone, org, server });
  await captureState("deleted-with-unsent-files");
  await captureState("deleted-with-unsent-files-large-text", { textScale: 2 });

  await getButton(page, "Erase from this phone").click();
  await expect(getButton(page, "Erase")).toBeVisible();
  await captureState("deleted-erase-confirmation");
  await getButton(page, "Erase").click();
  await expect(page.getByText("Your account is deleted")).toBeVisible();
  await captureState("deletion-confirmed");
});

test("a locked account deleted elsewhere", async ({ page, phone, org, server, captureState }) => {
  await phone.updateSettings({ biometricKind: "fingerprint", biometricResult: "success" });
  await phone.signIn(org.users.inspector);
  await getButton(page, "Turn on").click();
  await expect(getButton(page, "Turn on")).toBeHidden();
  await deleteAccountWithUnsentPhotos({ page, phone, org, server });
  await phone.updateSettings({ biometricResult: "failed" });
  await getButton(page, "Unlock with fingerprint").click();
  await expect(page.getByText("Not recognised.")).toBeVisible();
  await captureState("deleted-and-locked");

  await getButton(page, "Not now").click();
  await expect(getButton(page, "Review")).toBeVisible();
  await captureState("deleted-notice-at-sign-in");

  await phone.updateSettings({ biometricKind: null });
  await signInWithPassword(page, org.users.foreman);
  await expect(page.getByText(org.project.name)).toBeVisible();
  await expect(getButton(page, "Review")).toBeVisible();
  await captureState("deleted-notice-for-next-user");
});

test("a deleted account of another company", async ({ page, phone, org, server, captureState }) => {
  const otherOrg = await server.createOrg();
  await phone.signIn(org.users.inspector);
  await deleteAccountWithUnsentPhotos({ page, phone, org, server });
  await getButton(page, "Not now").click();
  await signInWithPassword(page, otherOrg.users.foreman);
  await expect(page.getByText(otherOrg.project.name)).toBeVisible();

  await getButton(page, "Review").click();
  await expect(getButton(page, "Erase from this phone")).toBeVisible();
  await captureState("deleted-for-another-company");
});
