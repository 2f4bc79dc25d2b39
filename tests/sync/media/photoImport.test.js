import { updateLocalRecord } from "../../../database/sync/localEdits";
import { selectRecords } from "../../../database/records";
import { importPhotos } from "../../../sync/media/importPhotos";
import { formatDateTime } from "../../../utils/formatDate";
import { createExifJpeg } from "../../support/createExifJpeg";
import { advanceTime, createMediaHarness, PROJECT } from "../../support/createMediaHarness";

let harness;
let services;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await createMediaHarness();
  ({ services } = harness);
});

afterEach(() => jest.useRealTimers());

async function importPhotoWithTags(tags) {
  const { photoId } = await harness.importPhoto(createExifJpeg(tags));
  services.location.emitFix();
  await advanceTime();
  return harness.getPhoto(photoId);
}

function importFiles(
  fileNames,
  { signal = new AbortController().signal, onProgress = () => {} } = {},
) {
  const assets = fileNames.map((fileName) => ({
    fileName,
    uri: fileName.startsWith("unreadable") ? "file:///missing" : services.images.createImage().uri,
  }));
  return importPhotos(harness.media, {
    assets,
    target: { projectId: PROJECT.id },
    signal,
    onProgress,
  });
}

test.each([1182, -1182])(
  "failure case 4: an import at %d/10 W keeps its own position, not the phone's",
  async (degrees) => {
    const photo = await importPhotoWithTags({
      GPSLatitudeRef: "N",
      GPSLatitude: [34, 1, 0, 1, 0, 1],
      GPSLongitudeRef: "W",
      GPSLongitude: [degrees, 10, 0, 1, 0, 1],
      GPSHPositioningError: [5, 1],
      GPSImgDirection: [241, 1],
    });

    expect(photo).toMatchObject({ lat: 34, lng: -118.2, accuracyM: 5, headingDeg: 241 });
  },
);

test("failure case 5: an import with zeroed coordinates succeeds with no location", async () => {
  const zero = [0, 1, 0, 1, 0, 1];

  const photo = await importPhotoWithTags({ GPSLatitude: zero, GPSLongitude: zero });

  expect(photo).toMatchObject({ source: "library", lat: null, lng: null });
});

test("failure case 6: a time without an offset is read in the project's time zone", async () => {
  const photo = await importPhotoWithTags({ DateTimeOriginal: "2026:12:14 18:30:00" });

  expect(formatDateTime(photo.takenAt, PROJECT.timeZone)).toBe("Dec 14, 2026, 6:30 PM PST");
});

test("a time with an offset ignores the project's time zone", async () => {
  const photo = await importPhotoWithTags({
    DateTimeOriginal: "2026:12:14 18:30:00",
    OffsetTimeOriginal: "+05:30",
  });

  expect(photo.takenAt).toBe("2026-12-14T13:00:00.000Z");
});

test("an import without a date does not get the import time", async () => {
  expect((await importPhotoWithTags({})).takenAt).toBeNull();
});

test("failure case 7: the thumbnail is made from the upright file that is uploaded", async () => {
  const resizeImage = jest.spyOn(services.images, "resizeImage");

  await importPhotoWithTags({});

  const [thumbnailSourceUri] = resizeImage.mock.lastCall;
  expect(thumbnailSourceUri).toBe(services.files.getUri(harness.getRequests()[0].file.path));
});

test("names an unreadable file and imports the rest", async () => {
  const summary = await importFiles(["a.jpg", "unreadable.heic", "b.jpg"]);

  expect(summary.photos).toHaveLength(2);
  expect(summary.unreadableNames).toEqual(["unreadable.heic"]);
});

test("stops at a full disk without calling the remaining files unreadable", async () => {
  const summary = await importFiles(["a.jpg", "b.jpg", "c.jpg"], {
    onProgress: () => services.files.setFreeBytes(0),
  });

  expect(summary).toMatchObject({ errorCode: "disk_full", photos: [], unreadableNames: [] });
});

test("finishes the current file when it is cancelled", async () => {
  const controller = new AbortController();

  const summary = await importFiles(["a.jpg", "b.jpg"], {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(summary.photos).toHaveLength(1);
});

describe("the same file again", () => {
  const bytes = createExifJpeg({ DateTimeOriginal: "2026:12:14 18:30:00" });

  test("is reported and not stored twice", async () => {
    const { photoId } = await harness.importPhoto(bytes);

    expect(await harness.importPhoto(bytes)).toMatchObject({ photoId, isDuplicate: true });
    expect(await selectRecords(harness.database, "photos")).toHaveLength(1);
  });

  test("is imported once its photo has been deleted", async () => {
    const { photoId } = await harness.importPhoto(bytes);
    await updateLocalRecord(harness.database, "photos", photoId, (photo) => {
      photo.deletedAt = new Date().toISOString();
    });

    expect((await harness.importPhoto(bytes)).photoId).not.toBe(photoId);
  });
});

test("a photo that was reported as not saved does not appear later", async () => {
  services.database.setStatementInterceptor((sql) => {
    if (/INTO photos|DELETE FROM incomingPhotos/.test(sql)) throw new Error("disk is full");
  });
  const summary = await importFiles(["a.jpg"]);
  services.database.setStatementInterceptor(null);

  await harness.restartProcess();

  expect(summary.photos).toEqual([]);
  expect(await selectRecords(harness.database, "photos")).toEqual([]);
});

test("an import during which the process died is reported at the next start", async () => {
  const { resizeImage } = services.images;
  importFiles(["a.jpg", "b.jpg", "c.jpg"], {
    onProgress({ photos }) {
      if (photos.length === 1) services.images.resizeImage = () => new Promise(() => {});
    },
  });
  await advanceTime();
  expect(await harness.media.getInterruptedImport()).toBeNull();
  services.images.resizeImage = resizeImage;

  await harness.restartProcess();

  expect(await harness.media.getInterruptedImport()).toMatchObject({
    processedCount: 1,
    totalCount: 3,
  });
});

test("a finished import is not reported as interrupted", async () => {
  await importFiles(["a.jpg"]);

  await harness.restartProcess();

  expect(await harness.media.getInterruptedImport()).toBeNull();
});
