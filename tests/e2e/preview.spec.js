import { expect, test } from "./support/fixtures";

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };
const SUMMARY = "Two laps are open near the north drain.";

async function createReportUrl(server, { users, project }) {
  const api = await server.createApiClient(users.inspector);
  const photo = await api.uploadPhoto(project);
  const inspection = await api.createInspection(project, {
    summary: SUMMARY,
    findings: [{ photoIds: [photo.id] }],
  });
  return server.getReportUrl(inspection.id);
}

async function openDesktopPreview(phone, login) {
  await phone.page.setViewportSize(DESKTOP_VIEWPORT);
  await phone.updateSettings({ launchOptions: { login } });
  await phone.page.goto("/");
  const app = phone.page.getByTitle("Parapet app").contentFrame();
  await expect(app.getByText("Northgate Distribution")).toBeVisible();
  return app;
}

test("the panel's offline switch reaches the app", async ({ page, phone, org }) => {
  const app = await openDesktopPreview(phone, org.users.inspector);

  await page.getByRole("switch", { name: "Offline" }).check();

  await expect(app.getByText(/offline/i).first()).toBeVisible();
});

test("the panel restarts the app with a link", async ({ page, phone, org, server }) => {
  const url = await createReportUrl(server, org);
  const app = await openDesktopPreview(phone, org.users.viewer);

  await page.getByRole("textbox", { name: "Link" }).fill(url);
  await page.getByRole("button", { name: "Cold start with link" }).click();

  await expect(app.getByText(SUMMARY).filter({ visible: true })).toBeVisible();
});

test("a report's path on the preview's address opens it", async ({ page, phone, org, server }) => {
  const url = await createReportUrl(server, org);
  await phone.signIn(org.users.viewer);

  await page.goto(new URL(url).pathname);

  await expect(page.getByText(SUMMARY).filter({ visible: true })).toBeVisible();
});
