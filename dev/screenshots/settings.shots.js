import { getButton, openPhotosTab, takePhotos } from "../../tests/e2e/support/camera";
import { getTestLogin, test } from "./support/fixtures";

async function openProjects(phone, login) {
  await phone.signIn(login);
  await phone.page.getByText("Northgate Distribution").waitFor();
}

test("settings", async ({ phone, page, captureState }) => {
  await openProjects(phone, getTestLogin("admin"));
  await phone.updateSettings({ biometricKind: "face" });
  await getButton(page, "Settings").click();
  await page.getByText("Unlock with your face").waitFor();
  await page.getByText("Checking…").waitFor({ state: "hidden" });
  await captureState("settings");
  await captureState("settings-large-text", { textScale: 2 });

  await page.getByRole("button", { name: /^Photo quality/ }).click();
  await captureState("photo-quality");
  await getButton(page, "Close").click();

  await page.getByText("Signed in as").scrollIntoViewIfNeeded();
  await captureState("settings-account", { variants: ["light-390", "dark-390"] });

  await getButton(page, "Change password").click();
  await getButton(page, "Save password").click();
  await captureState("password-error");
});

test("speech model download", async ({ phone, page, captureState }) => {
  await phone.updateSettings({ recognizerStatus: "downloadable" });
  await openProjects(phone, getTestLogin("inspector"));
  await getButton(page, "Settings").click();
  await page.getByText("Download offline dictation").scrollIntoViewIfNeeded();
  await captureState("settings-speech-model");
});

test("problem report, sign-out and account deletion", async ({
  org,
  phone,
  page,
  captureState,
}) => {
  await phone.updateSettings({ notificationPermission: "denied" });
  await openProjects(phone, org.users.inspector);
  await getButton(page, "Settings").click();
  await captureState("settings-notifications-denied");

  await getButton(page, "Report a problem").click();
  await getButton(page, "Send report").click();
  await captureState("problem-error");
  await page
    .getByLabel("What went wrong?")
    .fill("Harbor Point is missing from my projects since this morning.");
  await getButton(page, "Add a screenshot").click();
  await captureState("problem-screen-selection");
  await getButton(page, "Capture this screen").click();
  await getButton(page, "Remove screenshot").waitFor();
  await phone.setOffline(true);
  await captureState("problem-offline");
  await getButton(page, "Send report").click();

  await getButton(page, "Settings").click();
  await page.getByText("Saved. It will be sent").waitFor({ state: "hidden" });
  await getButton(page, "Sign out").click();
  await captureState("sign-out-unsynced");
  await getButton(page, "Cancel").click();

  await getButton(page, "Delete account").click();
  await captureState("delete-account-unsynced");
  await phone.setOffline(false);
  await getButton(page, "Review").waitFor({ state: "hidden" });
  await captureState("delete-account");
});

test("an unsent change", async ({ org, phone, page, captureState }) => {
  await openProjects(phone, org.users.inspector);
  await phone.setOffline(true);
  await getButton(page, "Settings").click();
  await page.getByRole("switch", { name: "Someone comments" }).uncheck();
  await page.getByText("1 change to send").waitFor();
  await captureState("settings-unsent-change");
});

test("inbox", async ({ phone, page, captureState }) => {
  await openProjects(phone, getTestLogin("inspector"));
  await page.getByRole("button", { name: /^Notifications, \d+ unread/ }).click();
  await getButton(page, "Mark all as read").waitFor();
  await captureState("inbox");
  await captureState("inbox-large-text", { textScale: 2 });

  await phone.setOffline(true);
  await getButton(page, "Mark all as read").click();
  await captureState("inbox-read-offline");
});

test("empty inbox", async ({ org, phone, page, captureState }) => {
  await phone.updateSettings({ notificationPermission: "undetermined" });
  await openProjects(phone, org.users.viewer);
  await getButton(page, "Notifications").click();
  await page.getByText("No notifications yet").waitFor();
  await captureState("inbox-empty");
});

test("error boundary", async ({ org, phone, page, captureState }) => {
  const unrenderableNotification = {
    id: "1",
    kind: "report_submitted",
    title: {},
    createdAt: "2026-05-04T14:00:00Z",
  };
  await page.route("**/notifications", (route) =>
    route.fulfill({ json: { notifications: [unrenderableNotification] } }),
  );
  await openProjects(phone, org.users.viewer);
  await getButton(page, "Notifications, 1 unread").click();
  await getButton(page, "Report a problem").waitFor();
  await captureState("error-boundary");
});

test("unsent work and a required update", async ({ org, phone, page, server, captureState }) => {
  await phone.signIn(org.users.inspector);
  await openPhotosTab(page, org.project);
  await phone.setOffline(true);
  await getButton(page, "Take photos").first().click();
  await takePhotos(page, 2);
  await getButton(page, "Done").click();
  await page.getByLabel(/back$/i).filter({ visible: true }).click();
  await getButton(page, "Settings").click();
  await page
    .getByText(/2 to upload/)
    .filter({ visible: true })
    .waitFor();
  await captureState("settings-unsent");

  await page.route(`${server.url}/**`, (route) =>
    route.continue({ headers: { ...route.request().headers(), "x-app-version": "0.9.0" } }),
  );
  await phone.setOffline(false);
  await page.getByRole("button", { name: /2 to upload/ }).click();
  await page.getByText("Update Parapet.").filter({ visible: true }).waitFor();
  await captureState("uploads-update-required");

  await page.getByLabel(/back$/i).filter({ visible: true }).click();
  await page.getByLabel("Projects, back").click();
  await page.getByRole("heading", { name: "Projects" }).waitFor();
  await captureState("update-required");
});
