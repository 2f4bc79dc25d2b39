import { getButton } from "./support/camera";
import { expect, test } from "./support/fixtures";

function waitForDeviceRequest(page, method) {
  const isMatch = (response) =>
    response.url().endsWith("/devices") && response.request().method() === method;
  return page.waitForResponse(isMatch, { timeout: 0 });
}

async function signInWithPush(phone, user) {
  await Promise.all([waitForDeviceRequest(phone.page, "POST"), phone.signIn(user)]);
}

async function getPushBodies(server, phone) {
  return (await server.getPushes(phone)).map(({ body }) => body);
}

test("acceptance check 11: a submission is pushed only while its toggle is on", async ({
  server,
  org,
  phone,
  page,
}) => {
  const viewer = await server.createApiClient(org.users.viewer);
  const colleague = await server.createApiClient(org.users.inspector);
  const submissionPush = "Dana Ortiz submitted an inspection";
  await signInWithPush(phone, org.users.viewer);
  await colleague.createInspection(org.project);
  await expect.poll(() => getPushBodies(server, phone)).toEqual([submissionPush]);

  await getButton(page, "Settings").click();
  await page.getByRole("switch", { name: "A report is submitted" }).uncheck();
  await expect
    .poll(async () => (await viewer.http.get("/me")).user.notifyPrefs.reportSubmitted)
    .toBe(false);
  const report = await colleague.createInspection(org.project);

  // Jobs run in order, so a push for the second submission would precede that of this comment.
  await colleague.pushRecord("comment", { reportId: report.id, text: "Done" });
  await expect
    .poll(() => getPushBodies(server, phone))
    .toEqual(["Dana Ortiz commented on an inspection: “Done”", submissionPush]);
  expect(await server.getMail(org.users.viewer.email)).toEqual([]);
});

test("tapping a push opens its report from a cold start", async ({ server, org, phone, page }) => {
  const colleague = await server.createApiClient(org.users.inspector);
  await signInWithPush(phone, org.users.viewer);
  await phone.closeApp();
  await colleague.createInspection(org.project, { summary: "Repair before the next rain." });
  await expect.poll(() => server.getPushes(phone)).toHaveLength(1);
  const [push] = await server.getPushes(phone);

  await phone.launchApp({ notificationUrl: push.url });

  await expect(page.getByText("Repair before the next rain.")).toBeVisible();
});

test("a user who denied notifications gets an e-mail with the link", async ({
  server,
  org,
  phone,
  page,
}) => {
  const colleague = await server.createApiClient(org.users.inspector);
  await signInWithPush(phone, org.users.viewer);
  await phone.updateSettings({ notificationPermission: "denied" });
  await Promise.all([waitForDeviceRequest(page, "DELETE"), phone.launchApp()]);

  const report = await colleague.createInspection(org.project);

  await expect
    .poll(() => server.getMail(org.users.viewer.email))
    .toMatchObject([{ text: expect.stringContaining(server.getReportUrl(report.id)) }]);
});

test("an open project shows a colleague's submission by itself", async ({
  server,
  org,
  phone,
  page,
}) => {
  const colleague = await server.createApiClient(org.users.inspector);
  await phone.signIn(org.users.viewer);
  await page.getByText(org.project.name).click();
  await expect(page.getByText(/^No inspections/)).toBeVisible();

  await colleague.createInspection(org.project, { inspectionPurpose: "storm" });

  await expect(page.getByText("Storm inspection")).toBeVisible();
});

test("open comments show a colleague's comment by itself", async ({ server, org, phone, page }) => {
  const colleague = await server.createApiClient(org.users.inspector);
  const report = await colleague.createInspection(org.project);
  await phone.signIn(org.users.viewer, { url: server.getReportUrl(report.id) });
  await page.getByRole("button", { name: /comments/i }).click();
  await expect(page.getByText(/^No comments/)).toBeVisible();

  await colleague.pushRecord("comment", {
    reportId: report.id,
    text: "We can patch it on Monday.",
  });

  await expect(page.getByText("We can patch it on Monday.")).toBeVisible();
});

test("opening an inbox entry shows its report and marks it read on the server", async ({
  server,
  org,
  phone,
  page,
}) => {
  const viewer = await server.createApiClient(org.users.viewer);
  const colleague = await server.createApiClient(org.users.inspector);
  await colleague.createInspection(org.project, { summary: "Repair before the next rain." });
  await phone.signIn(org.users.viewer);

  await getButton(page, "Notifications, 1 unread").click();
  await page.getByText("Dana Ortiz submitted an inspection").click();

  await expect(page.getByText("Repair before the next rain.")).toBeVisible();
  await expect
    .poll(async () => (await viewer.http.get("/notifications")).notifications[0].readAt)
    .not.toBeNull();
});
