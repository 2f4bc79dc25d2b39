import { getButton } from "./support/camera";
import { expect, test } from "./support/fixtures";
import { enterMailedCode, getLink, signInWithPassword } from "./support/webPages";

const SUMMARY = "Repair before the next rain.";

async function createReportUrl(server, org) {
  const inspector = await server.createApiClient(org.users.inspector);
  const photo = await inspector.uploadPhoto(org.project);
  const report = await inspector.createInspection(org.project, {
    summary: SUMMARY,
    findings: [{ photoIds: [photo.id] }],
  });
  return server.getReportUrl(report.id);
}

test("without the app, a viewer signs in by code and gets the summary and PDF", async ({
  server,
  org,
  page,
}) => {
  await page.goto(`${await createReportUrl(server, org)}).`);
  await expect(getLink(page, "Open in Parapet")).toBeVisible();
  expect(await page.content()).not.toContain(org.project.name);

  await enterMailedCode(page, server, org.users.viewer.email);
  await getButton(page, "Sign in").click();

  await expect(page.getByText(SUMMARY)).toBeVisible();
  const pdfText = await getLink(page, "Download PDF").evaluate(async ({ href }) =>
    (await fetch(href)).text(),
  );
  expect(pdfText).toMatch(/^%PDF-/);
});

test("switching account on the link page keeps the link", async ({ server, org, page }) => {
  const otherOrg = await server.createOrg();
  await page.goto(await createReportUrl(server, org));
  await signInWithPassword(page, otherOrg.users.admin);

  await getButton(page, "Use another account").click();
  await signInWithPassword(page, org.users.viewer);

  await expect(page.getByText(SUMMARY)).toBeVisible();
});

test("the QR code shows on a desktop only", async ({ server, org, page }) => {
  const qrCode = page.getByRole("img", { name: "QR code of this link" });
  await page.goto(await createReportUrl(server, org));
  await expect(qrCode).toBeHidden();

  await page.setViewportSize({ width: 1280, height: 800 });

  await expect(qrCode).toBeVisible();
});
