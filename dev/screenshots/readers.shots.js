import { getButton } from "../../tests/e2e/support/camera";
import { signInWithPassword } from "../../tests/e2e/support/webPages";
import { expect, test } from "./support/fixtures";
import { WEB_PAGE } from "./support/webPageOptions";

async function createDiscussedReport(server, org) {
  const inspector = await server.createApiClient(org.users.inspector);
  const viewer = await server.createApiClient(org.users.viewer);
  const { id: reportId } = await inspector.createInspection(org.project);
  await viewer.http.post(`/reports/${reportId}/openings`, {});
  await viewer.pushRecord("comment", { reportId, text: "When can you get to the open lap?" });
  const note = { reportId, text: "Check that the insulation is in first.", isInternal: true };
  await inspector.pushRecord("comment", note);
  return reportId;
}

test("readers in the app", async ({ page, phone, org, server, captureState }) => {
  const reportId = await createDiscussedReport(server, org);
  await phone.signIn(org.users.admin, { url: server.getReportUrl(reportId) });

  await getButton(page, "More actions").click();
  await page.getByText("Who has opened it").click();
  await expect(page.getByText(/^Opened /)).toBeVisible();
  await captureState("openings");
  await getButton(page, "Close").click();

  await getButton(page, "More actions").click();
  await page.getByText("Send to…").click();
  await page.getByLabel("E-mail", { exact: true }).fill("priya@example");
  await getButton(page, "Send link").click();
  await expect(page.getByText("Enter one address")).toBeVisible();
  await captureState("send");
  await page.getByLabel("E-mail", { exact: true }).fill(`priya-${org.id.slice(0, 4)}@example.com`);
  await getButton(page, "Send link").click();
  await expect(page.getByText("The link is on its way")).toBeVisible();

  await getButton(page, "2 comments").click();
  await expect(page.getByText(/^Your team, .* will read it/)).toBeVisible();
  await captureState("public-comment");
  await page.getByRole("radio", { name: "Team only" }).click();
  await captureState("internal-comment");
  await captureState("internal-comment-large-text", { textScale: 2, variants: ["light-390"] });
});

test("readers on the web", async ({ page, org, server, captureState }) => {
  const reportId = await createDiscussedReport(server, org);
  await page.goto(server.getReportUrl(reportId));
  await signInWithPassword(page, org.users.admin);
  await captureState("web-report", WEB_PAGE);

  await page.goto(`${server.url}/console/reports/${reportId}/send`);
  await captureState("web-send", WEB_PAGE);

  await page.goto(`${server.url}/console/projects/${org.project.id}`);
  await captureState("web-report-types", WEB_PAGE);
});
