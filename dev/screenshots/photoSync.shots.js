import {
  getButton,
  openDraftInspection,
  openPhotosTab,
  takePhotos,
} from "../../tests/e2e/support/camera";
import { goBack } from "../../tests/e2e/support/roof";
import { expect, test } from "./support/fixtures";

const DARK_SCREEN = { variants: ["light-390", "light-320"] };

const getTile = (page) => getButton(page, /^Photo,/).first();
const waitForText = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

function createAnnex(api, { lat, lng, timeZone }) {
  return api.pushRecord("project", { name: "Annex", lat, lng, timeZone });
}

/** Opens the menu of the inspector's only photo while offline, and returns the photo. */
async function openPhotoMenuOffline({ phone, server, org }) {
  const { page } = phone;
  const api = await server.createApiClient(org.users.inspector);
  const photo = await api.uploadPhoto(org.project);
  await createAnnex(api, org.project);
  await phone.signIn(org.users.inspector);
  await openPhotosTab(page, org.project);
  await getTile(page).click();
  await phone.setOffline(true);
  await getButton(page, "Photo options").click();
  return photo;
}

test("failed uploads in a report", async ({ page, phone, server, org, captureState }) => {
  await openDraftInspection(phone, server, org);
  await page.route(/\/media(\/parts)?$/, (route) =>
    route.fulfill({
      status: 415,
      headers: { "access-control-allow-origin": "*" },
      json: { error: { code: "unsupported_media" } },
    }),
  );
  await getButton(page, "Take photos").click();
  await takePhotos(page, 2);
  await getButton(page, "Done").click();
  await getButton(page, "Review").click();
  await waitForText(page, "2 of 2 photos didn't upload");
  await captureState("failed-in-review");

  await getButton(page, "Submit inspection").click();
  await getButton(page, "Submit anyway").click();
  await expect(getButton(page, "Show")).toBeVisible();
  await captureState("failed-in-report");
});

test("deletion after a submission", async ({ page, phone, server, org, captureState }) => {
  const photo = await openPhotoMenuOffline({ phone, server, org });
  await getButton(page, "Delete photo").click();
  const colleague = await server.createApiClient(org.users.admin);
  await colleague.createInspection(org.project, { findings: [{ photoIds: [photo.id] }] });
  await phone.setOffline(false);
  await waitForText(page, "A photo was not deleted.");
  await expect(getTile(page)).toBeVisible();
  await captureState("deletion-refused");

  await getButton(page, "View").click();
  await expect(getButton(page, "OK")).toBeVisible();
  await captureState("deletion-refused-details");
});

test("move of a photo in use", async ({ page, phone, server, org, captureState }) => {
  const photo = await openPhotoMenuOffline({ phone, server, org });
  await getButton(page, "Move to another project").click();
  await page.getByRole("dialog").getByText("Annex").click();
  await expect(page.getByRole("tab", { name: "Photos" })).toBeVisible();
  await goBack(page);
  const colleague = await server.createApiClient(org.users.admin);
  await colleague.createInspection(org.project, { state: "draft", photoIds: [photo.id] });
  await phone.setOffline(false);
  await waitForText(page, "1 photo wasn't moved.");
  await captureState("move-refused");
});

test("draft with a moved photo", async ({ page, phone, server, org, captureState }) => {
  const colleague = await server.createApiClient(org.users.admin);
  const photo = await colleague.uploadPhoto(org.project);
  await openDraftInspection(phone, server, org);
  await getButton(page, "Add photos").click();
  await getButton(page, "Choose from this project").click();
  await page.getByRole("checkbox").click();
  await phone.setOffline(true);
  await getButton(page, "Add 1 photo").click();

  const annex = await createAnnex(colleague, org.project);
  await colleague.pushRecord("photo", { ...photo, projectId: annex.id, parentId: annex.id });
  await colleague.createInspection(annex, { state: "draft", photoIds: [photo.id] });
  await phone.setOffline(false);
  await getButton(page, "Remove it").scrollIntoViewIfNeeded();
  await captureState("moved-photo-in-draft");

  await getButton(page, "Remove it").click();
  await expect(page.getByText("wasn't sent").filter({ visible: true })).toHaveCount(0);
});

test("photo deleted on another phone", async ({ page, phone, server, org, captureState }) => {
  const api = await server.createApiClient(org.users.inspector);
  const photos = [await api.uploadPhoto(org.project), await api.uploadPhoto(org.project)];
  await api.createInspection(org.project, { state: "draft", photoIds: [photos[0].id] });
  for (const photo of photos) {
    await api.pushRecord("photo", { ...photo, deletedAt: new Date().toISOString() });
  }
  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  await page.getByText("Roof inspection").click();
  await getTile(page).click();
  await waitForText(page, "This photo was deleted.");
  await captureState("deleted-in-draft", DARK_SCREEN);

  await goBack(page);
  await getButton(page, "Review").click();
  await waitForText(page, "1 deleted photo will be left out");
  await captureState("deleted-in-review");

  await goBack(page);
  await goBack(page);
  await page.getByRole("tab", { name: "Photos" }).click();
  await page.getByRole("radio", { name: "Recently deleted" }).click();
  await getButton(page, /^Select all/).click();
  await getButton(page, "Restore 2 photos").click();
  await waitForText(page, "1 is in no report");
  await captureState("restored");
});
