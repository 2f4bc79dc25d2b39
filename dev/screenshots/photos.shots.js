import { getButton, openPhotosTab, takePhotos } from "../../tests/e2e/support/camera";
import { dragWithin } from "../../tests/e2e/support/gestures";
import { expect, getTestLogin, test } from "./support/fixtures";

// The viewer and the screens that it leads to are dark in both colour schemes.
const DARK_SCREEN = { variants: ["light-390", "light-320"] };
const LARGE_TEXT = { variants: ["light-390"], textScale: 2 };

const getRadio = (page, name) => page.getByRole("radio", { name });
const getTile = (page, name = /^Photo,/) => page.getByRole("button", { name }).first();
const waitForText = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function openSeededPhotos(phone, projectName = "Northgate Distribution", role = "inspector") {
  await phone.signIn(getTestLogin(role));
  await openPhotosTab(phone.page, { name: projectName });
  await expect(getTile(phone.page)).toBeVisible();
}

test("grid", async ({ page, phone, captureState }) => {
  await openSeededPhotos(phone);
  await captureState("grid");
  await captureState("grid", { variants: ["light-820"] });
  await captureState("grid-large-text", LARGE_TEXT);

  await page
    .getByRole("button", { name: /^Select,/ })
    .first()
    .click();
  await page.getByRole("checkbox").nth(0).click();
  await page.getByRole("checkbox").nth(2).click();
  await captureState("selection");

  await getButton(page, "Make a finding").click();
  await waitForText(page, "Penetrations");
  await captureState("make-finding");

  await getButton(page, "Close").click();
  await getButton(page, "Add to a finding").click();
  await waitForText(page, "New inspection");
  await captureState("add-to-finding");
});

test("missing file and wrong clock", async ({ page, phone, org, server, captureState }) => {
  const colleague = await server.createApiClient(org.users.foreman);
  await colleague.uploadPhoto(org.project);
  const lostPhoto = await colleague.uploadPhoto(org.project, { hasClockSkew: true });
  await server.deleteOriginal(lostPhoto.id);
  await phone.signIn(org.users.inspector);
  await openPhotosTab(page, org.project);
  await waitForText(page, "File missing");
  await captureState("grid-missing");

  await getTile(page, /File missing/).click();
  await waitForText(page, "The server no longer has this photo's file.");
  await captureState("viewer-missing", DARK_SCREEN);
});

test("empty, offline and failed", async ({ page, phone, org, server, captureState }) => {
  await phone.signIn(org.users.inspector);
  await openPhotosTab(page, org.project);
  await waitForText(page, "No photos yet");
  await captureState("grid-empty");

  await getRadio(page, "Roof plan").click();
  await waitForText(page, "Nothing to draw yet");
  await captureState("plan-empty");

  await getRadio(page, "Grid").click();
  const colleague = await server.createApiClient(org.users.foreman);
  const projectId = org.project.id;
  await colleague.pushRecord("photo", {
    projectId,
    parentType: "project",
    parentId: projectId,
    source: "camera",
  });
  await waitForText(page, "Still uploading");
  await phone.updateSettings({ isOffline: true, isLocationMocked: true });
  await getButton(page, "Take photos").click();
  await takePhotos(page, 2);
  await getButton(page, "Done").click();
  await expect(page.getByRole("button", { name: /Queued/ })).toHaveCount(2);
  await captureState("grid-offline");

  await getRadio(page, "Daily").click();
  await waitForText(page, "No daily report photos");
  await captureState("grid-no-match");

  await getButton(page, "Show all photos").click();
  await page.route(/\/media(\/parts)?$/, (route) =>
    route.fulfill({
      status: 415,
      headers: { "access-control-allow-origin": "*" },
      json: { error: { code: "unsupported_media", message: "file is not an image" } },
    }),
  );
  await phone.setOffline(false);
  await expect(page.getByRole("button", { name: /Upload failed/ })).toHaveCount(2);
  await captureState("grid-failed");

  await getTile(page).click();
  await waitForText(page, "didn't upload");
  await captureState("viewer-failed", DARK_SCREEN);

  await getButton(page, "Next photo").click();
  await getButton(page, "Next photo").click();
  await waitForText(page, "3 of 3");
  await captureState("viewer-still-uploading", DARK_SCREEN);
});

test("roof plan", async ({ page, phone, captureState }) => {
  await openSeededPhotos(phone);
  await getRadio(page, "Roof plan").click();
  await expect(getButton(page, "Move pin")).toBeVisible();
  await captureState("plan");
  await captureState("plan-large-text", LARGE_TEXT);

  await getButton(page, "Zoom in").click();
  await dragWithin(page.getByTestId("roof-plan"), [0.1, 0.1], [0.25, 0.2]);
  await getButton(page, "Move pin").click();
  await page.getByTestId("roof-plan").click();
  await captureState("plan-move");

  await getButton(page, "Cancel").click();
  await getRadio(page, /^Storm/).click();
  await getButton(page, "Open").click();
  await page.getByRole("button", { name: /^Roof plan,/ }).scrollIntoViewIfNeeded();
  await captureState("plan-in-report");

  await page.getByRole("button", { name: /^Roof plan,/ }).click();
  await expect(getButton(page, "Zoom in")).toBeVisible();
  await captureState("plan-full-screen");
});

test("find this spot", async ({ page, phone, captureState }) => {
  await phone.updateSettings({ hasGpsSignal: false });
  await openSeededPhotos(phone);
  const [, lat, lng] = (await getTile(page).getAttribute("aria-label")).match(
    /(\d+\.\d+), (-\d+\.\d+)/,
  );
  await getTile(page).click();
  await getButton(page, "Find spot").click();
  await waitForText(page, "No GPS signal");
  await captureState("spot-no-signal");

  await phone.updateSettings({ hasGpsSignal: true, lat: Number(lat) - 0.0003, lng: Number(lng) });
  await waitForText(page, "Head N");
  await captureState("spot-guidance");
  await captureState("spot-large-text", LARGE_TEXT);

  await phone.updateSettings({ lat: Number(lat) });
  await waitForText(page, "You're close");
  await captureState("spot-arrived");

  await phone.updateSettings({ locationPermission: "denied" });
  await phone.launchApp();
  await waitForText(page, "Location is off");
  await captureState("spot-denied");
});

test("viewer", async ({ page, phone, captureState }) => {
  await openSeededPhotos(phone);
  await getRadio(page, "Roof plan").click();
  await getRadio(page, /^Storm/).click();
  await getTile(page).click();
  await waitForText(page, "Earlier near this spot");
  await captureState("viewer", { variants: [...DARK_SCREEN.variants, "light-820"] });
  await captureState("viewer-large-text", LARGE_TEXT);

  await page.getByText("in a submitted report").scrollIntoViewIfNeeded();
  await captureState("viewer-record", DARK_SCREEN);

  await getButton(page, "Share").click();
  await waitForText(page, "Share a link");
  await captureState("viewer-share", DARK_SCREEN);

  await getButton(page, "Close").click();
  await getButton(page, "Photo options").click();
  await captureState("viewer-menu", DARK_SCREEN);

  await getButton(page, "Close").click();
  await page.getByRole("button", { name: "Earlier near this spot" }).click();
  await expect(getTile(page)).toBeVisible();
  await captureState("earlier", DARK_SCREEN);

  await getTile(page).click();
  await page.getByRole("button", { name: /^Compare/ }).click();
  await expect(page.getByRole("slider")).toBeVisible();
  await captureState("compare-slider", DARK_SCREEN);

  await getRadio(page, "Both photos").click();
  await captureState("compare-both", DARK_SCREEN);
});

test("markup and sorting", async ({ page, phone, org, server, captureState }) => {
  const api = await server.createApiClient(org.users.inspector);
  const photos = await Promise.all(
    ["open-lap-1.jpg", "blister.jpg", "ponding.jpg", "pipe-boot.jpg"].map((fileName) =>
      api.uploadPhoto(org.project, { fileName }),
    ),
  );
  await api.createInspection(org.project, { state: "draft", photoIds: photos.map(({ id }) => id) });
  await phone.signIn(org.users.inspector);
  await page.getByText(org.project.name).click();
  await page.getByText("Roof inspection").click();

  await getButton(page, "Add photos").click();
  await getButton(page, "Choose from this project").click();
  await page.getByRole("checkbox").first().click();
  await captureState("picker");

  await getButton(page, "Add 1 photo").click();
  await getTile(page).click();
  await getButton(page, "Add a caption").click();
  await page.getByRole("textbox").fill("Open lap east of RTU-3");
  await captureState("caption", DARK_SCREEN);

  await getButton(page, "Save caption").click();
  await getButton(page, "Mark up").click();
  const canvas = page.getByRole("img", { name: "Photo to mark up" });
  await dragWithin(canvas, [0.1, 0.15], [0.3, 0.4]);
  await getRadio(page, "Circle").click();
  await dragWithin(canvas, [0.15, 0.35], [0.85, 0.8]);
  await getRadio(page, "Text").click();
  await canvas.click({ position: { x: 150, y: 70 } });
  await page.getByRole("textbox").fill("Open 6 ft");
  await getButton(page, "Add to photo").click();
  await captureState("markup", DARK_SCREEN);

  await getButton(page, "Done").click();
  await page.getByLabel(/back$/i).filter({ visible: true }).click();
  await getButton(page, "Sort into findings").click();
  await page.getByRole("checkbox").first().click();
  await captureState("sort");
});

test("thumbnails ahead of their files", async ({ page, phone, org, server, captureState }) => {
  const colleague = await server.createApiClient(org.users.foreman);
  await colleague.uploadPhoto(org.project, { fileName: "overview-1.jpg" });
  for (const fileName of ["ponding.jpg", "open-lap-1.jpg"]) {
    await colleague.uploadPhoto(org.project, { fileName, route: "/media/thumbnails" });
  }
  await phone.signIn(org.users.inspector);
  await openPhotosTab(page, org.project);
  await expect(page.getByRole("button", { name: /Still uploading/ })).toHaveCount(2);
  await captureState("grid-thumbnails-ahead");

  await getTile(page, /Still uploading/).click();
  await waitForText(page, "Still uploading");
  await captureState("viewer-thumbnail-ahead", DARK_SCREEN);
});
