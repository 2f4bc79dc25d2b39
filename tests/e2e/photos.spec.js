import { readPhotoMetadata } from "../../domain/photos/photoMetadata";
import { getButton, openPhotosTab, takePhotos } from "./support/camera";
import { expect, test } from "./support/fixtures";
import { dragPointer, dragWithin, getPointIn } from "./support/gestures";

/** Uploads one photo per entry of `photoFields`, and opens the Photos tab as their author. */
async function openWithPhotos({ page, phone, server, org }, photoFields) {
  const api = await server.createApiClient(org.users.inspector);
  await Promise.all(photoFields.map((fields) => api.uploadPhoto(org.project, fields)));
  await phone.signIn(org.users.inspector);
  await openPhotosTab(page, org.project);
  return { getStoredPhotos: async () => (await api.pullProject(org.project.id)).photos };
}

const openNewestPhoto = (page) =>
  page
    .getByRole("button", { name: /^Photo,/ })
    .first()
    .click();

test("a photo marked up offline shares with its EXIF, and its markup syncs later", async ({
  page,
  phone,
  server,
  org,
}) => {
  const { lat, lng } = org.project;
  const { getStoredPhotos } = await openWithPhotos({ page, phone, server, org }, []);
  await phone.updateSettings({ isOffline: true, lat, lng });
  await getButton(page, "Take photos").click();
  await expect(page.getByText("GPS ±")).toBeVisible();
  await takePhotos(page, 1);
  await getButton(page, "Done").click();
  await openNewestPhoto(page);

  await getButton(page, "Mark up").click();
  await dragWithin(page.getByRole("img", { name: "Photo to mark up" }), [0.2, 0.2], [0.6, 0.5]);
  await expect(getButton(page, "Undo")).toBeEnabled();
  await getButton(page, "Done").click();
  const { bytes } = await phone.waitForSharedFile(() => getButton(page, "Share").click());
  await phone.setOffline(false);

  expect(readPhotoMetadata(new Uint8Array(bytes))).toMatchObject({
    lat: expect.closeTo(lat, 5),
    lng: expect.closeTo(lng, 5),
  });
  const points = [
    [0.2, 0.2],
    [0.6, 0.5],
  ].map((point) => point.map((value) => expect.closeTo(value)));
  await expect.poll(getStoredPhotos).toMatchObject([{ markup: [{ type: "arrow", points }] }]);
});

test("swiping the viewer shows the next photo's record", async ({ page, phone, server, org }) => {
  await openWithPhotos({ page, phone, server, org }, [{}, { takenAt: "2026-04-02T15:00:00Z" }]);
  await openNewestPhoto(page);
  const gallery = page.getByTestId("photo-gallery");
  await expect(gallery.locator("img").first()).toBeVisible();

  await dragWithin(gallery, [0.9, 0.8], [0.05, 0.8]);

  await expect(page.getByText("2 of 2")).toBeVisible();
  await expect(page.getByText("Apr 2, 2026, 10:00 AM CDT")).toBeVisible();
});

test("a dragged pin syncs, and the recorded fix stays", async ({ page, phone, server, org }) => {
  const { lat, lng } = org.project;
  const { getStoredPhotos } = await openWithPhotos({ page, phone, server, org }, [{}]);
  await page.getByRole("radio", { name: "Roof plan" }).click();
  await expect(getButton(page, "Move pin")).toBeVisible();

  const start = await getPointIn(getButton(page, "Selected photo"));
  await dragPointer(page, start, { x: start.x + 90, y: start.y - 90 });
  await getButton(page, "Save position").click();

  await expect.poll(getStoredPhotos).toMatchObject([{ lat, lng, planLat: expect.any(Number) }]);
  const [{ planLat, planLng }] = await getStoredPhotos();
  expect(planLat).toBeGreaterThan(lat);
  expect(planLng).toBeGreaterThan(lng);
});

test("an after photo is compared with the photo that it reshoots", async ({
  page,
  phone,
  server,
  org,
}) => {
  await openWithPhotos({ page, phone, server, org }, [{ takenAt: "2026-04-02T15:00:00Z" }]);
  await openNewestPhoto(page);

  await getButton(page, "After photo").click();
  await takePhotos(page, 1);
  await getButton(page, "Done").click();
  await page.getByRole("button", { name: "Compare with after" }).click();
  await dragWithin(page.getByRole("slider"), [0.5, 0.5], [0.8, 0.5]);

  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuenow", "80");
});
