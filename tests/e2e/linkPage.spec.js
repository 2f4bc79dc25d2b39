import { randomUUID } from "node:crypto";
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

/** Signs the viewer in on a report with an overview photo and a finding's photo. */
async function openReportPage({ server, org, page }, buildQuery = () => "") {
  const inspector = await server.createApiClient(org.users.inspector);
  const overview = await inspector.uploadPhoto(org.project, { fileName: "overview-1.jpg" });
  const photo = await inspector.uploadPhoto(org.project);
  const report = await inspector.createInspection(org.project, {
    photoIds: [overview.id],
    findings: [{ photoIds: [photo.id], qty: 10, unit: "ft" }],
  });
  await page.goto(server.getReportUrl(report.id) + buildQuery(report));
  await signInWithPassword(page, org.users.viewer);
}

const getFinding = (page) => page.getByRole("article").filter({ hasText: "Open lap at" });

test("a pin leads to its finding, whose photo opens the viewer", async ({ server, org, page }) => {
  await openReportPage({ server, org, page });

  await getLink(page, "Pin 1").click();
  await expect(getFinding(page)).toBeInViewport();
  await getFinding(page).getByRole("img", { name: "Photo 2" }).click();
  const viewer = page.getByRole("dialog");
  await expect(viewer).toContainText("2 of 2");
  await getButton(page, "Previous photo").click();
  await expect(viewer.getByRole("img", { name: "Photo 1" })).toBeVisible();
  await page.keyboard.press("ArrowRight");
  await expect(viewer).toContainText("2 of 2");
  await getButton(page, "Close").click();
  await expect(viewer).toBeHidden();
});

test("a link to a finding opens the page at that finding", async ({ server, org, page }) => {
  await openReportPage({ server, org, page }, ({ findings }) => `?finding=${findings[0].id}`);

  await expect(getFinding(page)).toBeInViewport();
});

test("a finding's voice note plays beside its transcript", async ({ server, org, page }) => {
  const inspector = await server.createApiClient(org.users.inspector);
  const id = randomUUID();
  const voiceNote = await inspector.uploadVoiceNote(org.project, id);
  const findings = [{ voiceNoteIds: [voiceNote.id] }];
  await inspector.createInspection(org.project, { id, findings });
  await page.goto(server.getReportUrl(id));
  await signInWithPassword(page, org.users.viewer);
  const player = getFinding(page).getByLabel("Voice note");

  await player.press("Space");

  await expect.poll(() => player.evaluate((audio) => audio.currentTime)).toBeGreaterThan(0);
  await expect(getFinding(page)).toContainText("The lap is open.");
});

test("a comment survives the units switch and is sent once", async ({ server, org, page }) => {
  await openReportPage({ server, org, page });
  const replyBox = page.getByLabel("Write a comment");
  await replyBox.fill("When can you fix it?");

  await getLink(page, "Metres").click();
  await expect(getFinding(page)).toContainText("3.05 m");
  await expect(replyBox).toHaveValue("When can you fix it?");
  await getButton(page, "Send").dblclick();

  await expect(page.getByRole("article").getByText("When can you fix it?")).toBeInViewport();
  await expect(replyBox).toHaveValue("");
});

test("going back does not restore a comment that was sent", async ({ server, org, page }) => {
  await openReportPage({ server, org, page });
  const replyBox = page.getByLabel("Write a comment");
  await replyBox.fill("When can you fix it?");
  await getButton(page, "Send").click();
  await page.waitForURL(/#comment-/);

  await page.goBack();

  await expect(replyBox).toHaveValue("");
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
