import { getButton, makeFindingInCamera, moveCamera } from "./support/camera";
import { expect, test } from "./support/fixtures";
import {
  answerDefect,
  getChanges,
  openEarlierDefects,
  submitInspection,
} from "./support/inspections";
import { Phone } from "./support/Phone";
import { getDefectRow, openRepairs, recordRepair, submitRepairs } from "./support/repairs";
import { goBack } from "./support/roof";

const DEFECTS = [
  { defectType: "Open lap", severity: "High", lat: 41.87811 },
  { defectType: "Puncture", severity: "High", lat: 41.87831 },
  { defectType: "Ponding", severity: "Medium", lat: 41.87851 },
];
const LNG = -87.6298;

/** From a project, photograph `defects` in a new inspection and submit it. */
async function reportDefects(phone, defects) {
  const { page } = phone;
  await getButton(page, "New inspection").click();
  await getButton(page, "Take photos").click();
  for (const { lat, ...finding } of defects) {
    await moveCamera(phone, { lat, lng: LNG });
    await makeFindingInCamera(page, { ...finding, photoCount: 1 });
  }
  await getButton(page, "Done").click();
  await submitInspection(page);
}

async function waitForStatuses(api, project, expectedStatuses) {
  async function getStatuses() {
    const { defects } = await api.http.get(`/projects/${project.id}/defects`);
    return defects.map(({ status }) => status);
  }
  await expect.poll(getStatuses, { timeout: 30_000 }).toEqual(expectedStatuses);
}

async function expectOnlyOpenDefect(page, title) {
  await expect(page.getByRole("radio", { name: "Open 1" })).toBeVisible();
  await expect(page.getByRole("radio", { name: "Repaired 2" })).toBeVisible();
  await expect(getDefectRow(page, title)).toBeVisible();
}

test("three defects are followed through a repair visit and the next inspection", async ({
  browser,
  phone: inspector,
  secondPhone: foreman,
  server,
  org,
}) => {
  test.slow();
  const api = await server.createApiClient(org.users.admin);

  await test.step("the inspector reports three defects", async () => {
    await inspector.signIn(org.users.inspector);
    await inspector.page.getByText(org.project.name).click();
    await reportDefects(inspector, DEFECTS);
    await waitForStatuses(api, org.project, ["open", "open", "open"]);
    await expect(inspector.page.getByText(/still uploading/)).toBeHidden();
  });

  await test.step("the foreman, offline, repairs one and patches one", async () => {
    const { page } = foreman;
    const previewUrls = new Set();
    page.on("requestfinished", (request) => {
      if (request.url().endsWith("size=preview")) previewUrls.add(request.url());
    });
    await foreman.signIn(org.users.foreman);
    await page.getByText(org.project.name).click();
    await openRepairs(page);
    await expect(page.getByRole("radio", { name: "Open 3" })).toBeVisible();
    // The screen stores the before photos for the overlay.
    await expect.poll(() => previewUrls.size).toBe(DEFECTS.length);
    await foreman.setOffline(true);

    await foreman.updateSettings({ lat: DEFECTS[0].lat, lng: LNG });
    await getDefectRow(page, "Open lap").click();
    await recordRepair(page, "Repaired");
    await goBack(page);
    await foreman.updateSettings({ lat: DEFECTS[1].lat });
    await getDefectRow(page, "Puncture").click();
    await getButton(page, "Find this spot").click();
    await recordRepair(page, "Temporary");
    await submitRepairs(page);
    await expect(page.getByText("1 defect repaired")).toBeVisible();
    await foreman.setOffline(false);
    await waitForStatuses(api, org.project, ["repaired", "temporary", "open"]);
    await expect(page.getByText(/still uploading/)).toBeHidden();
  });

  await test.step("the viewer opens the link and sees the pair", async () => {
    const message = await foreman.waitForSharedText(() =>
      getButton(foreman.page, "Share link").click(),
    );
    const context = await browser.newContext();
    const viewer = await Phone.create(await context.newPage(), server.url);
    await viewer.signIn(org.users.viewer, { url: message.split("\n").at(-1) });
    await expect(viewer.page.getByRole("group", { name: "Still open" })).toContainText("Ponding");
    const card = viewer.page.getByRole("group", { name: "Repair: Open lap" });
    await card.scrollIntoViewIfNeeded();
    for (const name of ["Before photo", "After photo"]) {
      const photo = card.getByRole("group", { name });
      await expect(photo).toContainText("41.87811, -87.62980");
      await expect(photo.locator("img").last()).not.toHaveJSProperty("naturalWidth", 0);
    }
    await context.close();
  });

  await test.step("the next inspection marks one worse and one gone", async () => {
    const { page } = inspector;
    await goBack(page);
    await expect(page.getByText("1 temporary")).toBeVisible();
    await getButton(page, "New inspection").click();
    await openEarlierDefects(page);
    await answerDefect(page, "Puncture", "Worse");
    await answerDefect(page, "Ponding", "Gone");
    await getButton(page, "Done").click();
    await submitInspection(page);
    await expect(getChanges(page)).toContainText(/1\s*Worse.*Ponding.*Gone/);
  });

  await test.step("both phones and the server agree on what is open", async () => {
    await waitForStatuses(api, org.project, ["repaired", "open", "resolved"]);
    await goBack(inspector.page);
    await openRepairs(inspector.page);
    await expectOnlyOpenDefect(inspector.page, "Puncture");
    for (const name of ["Find this spot", "Puncture", "Repairs"]) {
      await goBack(foreman.page);
      await expect(foreman.page.getByRole("heading", { name, exact: true })).toBeVisible();
    }
    await expectOnlyOpenDefect(foreman.page, "Puncture");
  });
});

test("a leak call is inspected, repaired and shared in one offline visit", async ({
  page,
  phone,
  server,
  org,
}) => {
  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  await expect(page.getByText("No inspections yet")).toBeVisible();
  await phone.setOffline(true);

  await reportDefects(phone, DEFECTS.slice(0, 1));
  await getButton(page, "Find this spot").click();
  await recordRepair(page, "Repaired");
  await submitRepairs(page);
  await getDefectRow(page, "Open lap").click();
  await getButton(page, "Share").click();
  const picture = await phone.waitForSharedFile(() =>
    getButton(page, "Share before and after").click(),
  );
  await phone.setOffline(false);

  expect(picture.name).toMatch(/before-after\.jpg$/);
  await waitForStatuses(await server.createApiClient(org.users.admin), org.project, ["repaired"]);
});
