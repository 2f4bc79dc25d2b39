import {
  createLibraryFile,
  getButton,
  makeFindingInCamera,
  moveCamera,
  openDraftInspection,
  openPhotosTab,
  takePhotos,
} from "./support/camera";
import { expect, test } from "./support/fixtures";

const UPLOAD_TIMEOUT_MS = 180_000;

const getPhotoTiles = (page, pattern) =>
  page.getByRole("button", { name: new RegExp(`^Photo, .*${pattern}`) });

async function waitForUploadedPhotos(server, org, photoCount) {
  const api = await server.createApiClient(org.users.inspector);
  const getPhotos = async () =>
    (await api.pullProject(org.project.id)).photos.filter((photo) => photo.remoteKey);
  await expect.poll(getPhotos, { timeout: UPLOAD_TIMEOUT_MS }).toHaveLength(photoCount);
  return getPhotos();
}

async function openProjectCamera(phone, org) {
  await phone.signIn(org.users.inspector);
  await openPhotosTab(phone.page, org.project);
  await getButton(phone.page, "Take photos").click();
}

test("acceptance check 2: photos taken offline are queued, then upload by themselves", async ({
  page,
  phone,
  org,
  server,
}) => {
  await openDraftInspection(phone, server, org);
  await phone.setOffline(true);

  await getButton(page, "Take photos").click();
  await takePhotos(page, 3);
  await getButton(page, "Done").click();
  await expect(getPhotoTiles(page, "41.87811, -87.62980, Queued")).toHaveCount(3);

  await phone.setOffline(false);
  await expect(getPhotoTiles(page, "Uploaded")).toHaveCount(3);
  expect(await waitForUploadedPhotos(server, org, 3)).toMatchObject(
    Array(3).fill({ lat: 41.87811, lng: -87.6298, accuracyM: 4, parentType: "inspection" }),
  );
});

test('acceptance check 3: with location denied, a photo is saved as "No location"', async ({
  page,
  phone,
  org,
  server,
}) => {
  await phone.updateSettings({ locationPermission: "denied" });
  await openProjectCamera(phone, org);

  await takePhotos(page, 1);
  await getButton(page, "Done").click();

  await expect(getPhotoTiles(page, "No location").getByText("No location")).toBeVisible();
  expect(await waitForUploadedPhotos(server, org, 1)).toMatchObject([{ lat: null, lng: null }]);
});

test("ten photos take 12 taps, opening and closing included", async ({
  page,
  phone,
  org,
  server,
}) => {
  await phone.signIn(org.users.inspector);
  await openPhotosTab(page, org.project);

  for (const name of ["Take photos", ...Array(10).fill("Take photo"), "Done"]) {
    await getButton(page, name).click();
  }

  await expect(getButton(page, "Take photos")).toBeVisible();
  expect(await waitForUploadedPhotos(server, org, 10)).toMatchObject(
    Array(10).fill({ source: "camera", lat: 41.87811 }),
  );
});

test("an import keeps each photo's own position and time, and names an unreadable file", async ({
  page,
  phone,
  org,
  server,
}) => {
  await phone.updateSettings({ cameraPermission: "denied" });
  await openProjectCamera(phone, org);
  const locatedFile = await createLibraryFile("drain.jpg", {
    GPSLatitudeRef: "N",
    GPSLatitude: [34, 1, 3, 1, 0, 1],
    GPSLongitudeRef: "W",
    GPSLongitude: [118, 1, 12, 1, 0, 1],
    DateTimeOriginal: "2026:10:14 16:45:09",
    OffsetTimeOriginal: "-07:00",
  });
  const unreadableFile = { name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("text") };

  await phone.pickPhotos(
    [locatedFile, unreadableFile, await createLibraryFile("scan.jpg", {})],
    () => getButton(page, "Choose from library").click(),
  );

  await expect(page.getByText("2 of 3 photos added")).toBeVisible();
  await expect(page.getByText("notes.jpg")).toBeVisible();
  const photos = await waitForUploadedPhotos(server, org, 2);
  expect(
    photos.map(({ source, lng, takenAt }) => [source, lng, takenAt && new Date(takenAt)]),
  ).toEqual(
    expect.arrayContaining([
      ["library", -118.2, new Date("2026-10-14T23:45:09Z")],
      ["library", null, null],
    ]),
  );
});

test("failure case 7: a photo with any EXIF orientation is uploaded upright", async ({
  page,
  phone,
  org,
  server,
}) => {
  const orientations = [1, 2, 3, 4, 5, 6, 7, 8];
  // The heading identifies each file on the server.
  const files = await Promise.all(
    orientations.map((value) =>
      createLibraryFile(`${value}.jpg`, { Orientation: value, GPSImgDirection: [value, 1] }),
    ),
  );
  await openProjectCamera(phone, org);

  await phone.pickPhotos(files, () => getButton(page, "Choose from library").click());

  const photos = await waitForUploadedPhotos(server, org, orientations.length);
  const portraitPhotos = photos.filter(({ width, height }) => height > width);
  expect(portraitPhotos.map((photo) => photo.headingDeg).sort()).toEqual([5, 6, 7, 8]);
});

test("three findings made offline in the camera reach the server with their photos", async ({
  page,
  phone,
  org,
  server,
}) => {
  await openDraftInspection(phone, server, org);
  await phone.setOffline(true);
  await getButton(page, "Take photos").click();

  await makeFindingInCamera(page, { defectType: "Open lap", severity: "High" });
  await moveCamera(phone, { lat: 41.8783, lng: -87.6295 });
  await makeFindingInCamera(page, { defectType: "Ponding", severity: "Low" });
  await makeFindingInCamera(page, { defectType: "Puncture", severity: "Medium", photoCount: 1 });
  await getButton(page, "Done").click();
  await phone.setOffline(false);

  const api = await server.createApiClient(org.users.inspector);
  async function getFindings() {
    const [{ findings }] = (await api.pullProject(org.project.id)).inspections;
    return findings.map(({ defectType, severity, photoIds }) => [
      defectType,
      severity,
      photoIds.length,
    ]);
  }
  await expect.poll(getFindings, { timeout: UPLOAD_TIMEOUT_MS }).toEqual([
    ["open_seam", "high", 2],
    ["ponding", "low", 2],
    ["puncture", "medium", 1],
  ]);
});
