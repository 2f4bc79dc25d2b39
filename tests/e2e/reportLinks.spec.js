import { getButton, takePhotos } from "./support/camera";
import { expect, test as baseTest } from "./support/fixtures";

const NOTE = "Open lap at the north drain.";

const test = baseTest.extend({
  api: async ({ server, org }, use) => use(await server.createApiClient(org.users.admin)),
  async report({ api, server, org }, use) {
    const photo = await api.uploadPhoto(org.project);
    const report = await api.createInspection(org.project, {
      findings: [{ note: NOTE, photoIds: [photo.id] }],
    });
    await use({ ...report, url: server.getReportUrl(report.id) });
  },
});

function goBack(page) {
  return page.getByLabel(/back$/i).filter({ visible: true }).click();
}

test("acceptance check 9: a link opens its report after the biometric prompt", async ({
  page,
  phone,
  org,
  report,
}) => {
  await phone.updateSettings({ biometricKind: "face" });
  await phone.signIn(org.users.viewer);
  await getButton(page, "Turn on").click();
  await phone.answerBiometricPrompt();
  await expect(getButton(page, "Turn on")).toBeHidden();

  await phone.launchApp({ url: report.url });
  await expect(page.getByText("Unlock to open the report.")).toBeVisible();
  await expect(page.getByText(org.project.name)).toHaveCount(0);
  await phone.answerBiometricPrompt();

  await expect(page.getByText(NOTE)).toBeVisible();
});

test("Back from a linked report leads to its project", async ({ page, phone, org, report }) => {
  await phone.signIn(org.users.viewer, { url: report.url });
  await expect(page.getByText(NOTE)).toBeVisible();

  await goBack(page);

  await expect(page.getByRole("tab", { name: "Inspections" })).toBeVisible();
  await expect(page.getByRole("heading", { name: org.project.name })).toBeVisible();
});

test("a link over an open editor loses no text", async ({ page, phone, org, report }) => {
  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  await getButton(page, "New inspection").click();
  await getButton(page, "Add finding to Damage").click();
  await page.getByRole("textbox", { name: "Note" }).fill("Half a sentence");

  await phone.openLink(report.url);
  await expect(page.getByText(NOTE)).toBeVisible();
  await goBack(page);
  await goBack(page);

  await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("Half a sentence");
});

test("a link over the open camera loses no photo", async ({ page, phone, api, org, report }) => {
  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  await getButton(page, "New inspection").click();
  await getButton(page, "Take photos").click();
  await takePhotos(page, 1);

  await getButton(page, "Take photo").click();
  await phone.openLink(report.url);

  await expect(page.getByText(NOTE)).toBeVisible();
  const getOwnUploads = async () =>
    (await api.pullProject(org.project.id)).photos.filter(
      (photo) => photo.authorId === org.users.inspector.id && photo.remoteKey,
    );
  await expect.poll(getOwnUploads).toHaveLength(2);
});

test("a link to a finding scrolls to it", async ({ page, phone, api, org, server }) => {
  const photo = await api.uploadPhoto(org.project);
  const findings = Array.from({ length: 40 }, (_, index) => ({
    note: `Note ${index + 1}.`,
    photoIds: index % 2 ? [photo.id] : [],
  }));
  const report = await api.createInspection(org.project, { findings });

  await phone.signIn(org.users.viewer, {
    url: `${server.getReportUrl(report.id)}?finding=${report.findings[29].id}`,
  });

  await expect(getButton(page, "Share finding 30")).toBeInViewport();
  await expect(page.getByText("Note 30.")).toBeInViewport();
});

test("a sent link shows the submitted version while the report is being revised", async ({
  page,
  phone,
  api,
  org,
  report,
}) => {
  const { inspection } = await api.http.post(`/reports/${report.id}/reopen`, {
    reason: "Wrong note",
  });
  await api.pushRecord("inspection", {
    ...inspection,
    findings: [{ ...inspection.findings[0], note: "Unfinished edit" }],
  });

  await phone.signIn(org.users.viewer, { url: report.url });

  await expect(page.getByText("This is the last submitted version.")).toBeVisible();
  await expect(page.getByText(NOTE)).toBeVisible();
});

test("a viewer gets the report's PDF", async ({ page, phone, org, report }) => {
  await phone.signIn(org.users.viewer, { url: report.url });
  const { bytes } = await phone.waitForSharedFile(() => getButton(page, "PDF").click());
  expect(bytes.toString("latin1", 0, 5)).toBe("%PDF-");
});

test("a viewer gets the report's photos as a ZIP", async ({ page, phone, org, report }) => {
  await phone.signIn(org.users.viewer, { url: report.url });
  await getButton(page, "More actions").click();
  const { bytes } = await phone.waitForSharedFile(() =>
    getButton(page, "Photos for the insurer").click(),
  );
  expect(bytes.toString("latin1", 0, 2)).toBe("PK");
});
