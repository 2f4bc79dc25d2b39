import { getButton } from "../../tests/e2e/support/camera";
import { expect, getTestLogin, test } from "./support/fixtures";

test("report view", async ({ page, phone, captureState }) => {
  await phone.signIn(getTestLogin("admin"));
  await page.getByText("Northgate Distribution").click();
  await page.getByText("Storm inspection").click();
  await expect(getButton(page, "Share link")).toBeVisible();
  await captureState("top");
  await captureState("top", { variants: ["light-820"] });
  await captureState("top-large-text", { textScale: 2 });

  await page
    .getByRole("heading", { name: "Findings", exact: true })
    .evaluate((heading) => heading.scrollIntoView());
  await captureState("findings");

  await getButton(page, "More actions").click();
  await captureState("menu");
  await getButton(page, "Reopen for changes").click();
  await captureState("reopen");
  await getButton(page, "Cancel").click();

  await page.getByRole("button", { name: /comments?$/ }).click();
  await page.getByLabel("Comment", { exact: true }).fill("The crew can be there on Tuesday.");
  await captureState("comments");
});

test("links that cannot open", async ({ page, phone, org, server, captureState }) => {
  const url = server.getReportUrl(org.id);
  await phone.signIn(org.users.viewer, { url });
  await expect(page.getByText("This report isn't available")).toBeVisible();
  await captureState("link-not-available");

  await phone.setOffline(true);
  await expect(page.getByText("This report isn't on your phone yet")).toBeVisible();
  await captureState("link-offline");

  await phone.openLink(url.slice(0, -6));
  await expect(page.getByText("This link is damaged")).toBeVisible();
  await captureState("link-damaged");
});

test("links that wait for the server", async ({ page, phone, org, server, captureState }) => {
  const url = server.getReportUrl(org.id);
  let releaseReply;
  const replyGate = new Promise((resolve) => {
    releaseReply = resolve;
  });
  await page.route("**/reports/*", (route) => replyGate.then(() => route.fulfill({ status: 502 })));
  await phone.signIn(org.users.viewer, { url });
  await expect(page.getByRole("heading", { name: "Report" })).toBeVisible();
  await captureState("link-loading", { variants: ["light-390", "dark-320"] });

  releaseReply();
  await expect(page.getByRole("heading", { name: "Can't reach Parapet" })).toBeVisible();
  await captureState("link-unreachable");

  await page.route("**/reports/*", (route) =>
    route.continue({ headers: { ...route.request().headers(), "x-app-version": "0.9.0" } }),
  );
  await expect(page.getByText("This report opens after the update.")).toBeVisible();
  await captureState("link-update-required");
  await captureState("link-update-required-large-text", { textScale: 2, variants: ["light-390"] });
});

test("a reopened report reaches its author", async ({ page, phone, org, server, captureState }) => {
  const author = await server.createApiClient(org.users.inspector);
  const admin = await server.createApiClient(org.users.admin);
  const report = await author.createInspection(org.project, { overallCondition: "fair" });
  await admin.http.post(`/reports/${report.id}/reopen`, { reason: "Add the claim number." });
  await phone.signIn(org.users.inspector);
  await expect(page.getByText("1 reopened")).toBeVisible();
  await captureState("reopened-project");

  await getButton(page, "Notifications, 1 unread").click();
  await page.getByText(/reopened an inspection/).click();
  await expect(getButton(page, "Edit")).toBeVisible();
  await captureState("reopened-report");
});

test("a colleague's draft", async ({ page, phone, org, server, captureState }) => {
  const api = await server.createApiClient(org.users.inspector);
  const draft = await api.createInspection(org.project, { state: "draft" });
  await phone.signIn(org.users.foreman, { url: server.getReportUrl(draft.id) });
  await expect(getButton(page, "Share link")).toBeVisible();
  await captureState("read-only-draft");

  await getButton(page, "0 comments").click();
  await expect(page.getByText("No comments yet")).toBeVisible();
  await captureState("comments-empty");
});

test.describe("a report being revised", () => {
  async function openReopenedReport({ phone, org, server }, user) {
    const author = await server.createApiClient(org.users.inspector);
    const admin = await server.createApiClient(org.users.admin);
    const report = await author.createInspection(org.project, { overallCondition: "fair" });
    await admin.http.post(`/reports/${report.id}/reopen`, { reason: "Add the claim number." });
    await phone.signIn(user);
    await phone.page.getByText(org.project.name).click();
    await phone.page.getByText("Roof inspection").click();
    await expect(phone.page.getByText("Being revised.")).toBeVisible();
  }

  test("as its author", async ({ phone, org, server, captureState }) => {
    await openReopenedReport({ phone, org, server }, org.users.inspector);
    await captureState("being-revised-editor");
  });

  test("as a viewer", async ({ phone, org, server, captureState }) => {
    await openReopenedReport({ phone, org, server }, org.users.viewer);
    await captureState("being-revised");
  });
});
