import { MAX_FULL_SIZE_BYTES, MAX_THUMBNAIL_BYTES } from "../../../constants/media";
import { updateLocalRecord } from "../../../database/sync/localEdits";
import { getLocalMedia } from "../../../database/queries/uploads/localMedia";
import { deleteRecord, upsertRecords } from "../../../database/records";
import {
  advanceTime,
  createMediaHarness,
  MEDIA_DIRECTORY,
  PROJECT,
} from "../../support/createMediaHarness";

const DAY_MS = 86_400_000;

let harness;
let services;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await createMediaHarness();
  ({ services } = harness);
});

afterEach(() => jest.useRealTimers());

function listStoredIds(directory) {
  const fileNames = services.files.listPaths(`${MEDIA_DIRECTORY}/${directory}`);
  return fileNames.map((fileName) => fileName.replace(".jpg", ""));
}

async function captureDailyPhotos(photoCount) {
  const photoIds = [];
  while (photoIds.length < photoCount) {
    photoIds.push((await harness.capturePhoto()).photoId);
    await advanceTime(DAY_MS);
  }
  return photoIds;
}

async function restartApp() {
  await harness.restartProcess();
  await harness.media.waitUntilIdle();
}

function setByteCounts(columnName, byteCount) {
  return harness.database.run(`UPDATE localMedia SET ${columnName} = ?`, [byteCount]);
}

describe("eviction", () => {
  test("removes the oldest full-size files above the limit and keeps their thumbnails", async () => {
    const photoIds = await captureDailyPhotos(3);
    await setByteCounts("byteCount", MAX_FULL_SIZE_BYTES / 2);

    await restartApp();

    expect(listStoredIds("photos")).toEqual(photoIds.slice(1));
    expect(listStoredIds("thumbnails")).toEqual(photoIds);
    expect((await getLocalMedia(harness.database, photoIds[0])).path).toBeNull();
  });

  test("keeps an old photo that was opened recently", async () => {
    const photoIds = await captureDailyPhotos(2);
    await harness.media.keepPhotoOffline(photoIds[0]);
    await setByteCounts("byteCount", MAX_FULL_SIZE_BYTES);

    await restartApp();

    expect(listStoredIds("photos")).toEqual([photoIds[0]]);
  });

  test("bounds the thumbnails too", async () => {
    const photoIds = await captureDailyPhotos(2);
    await setByteCounts("thumbnailByteCount", MAX_THUMBNAIL_BYTES);

    await restartApp();

    expect(listStoredIds("thumbnails")).toEqual([photoIds[1]]);
  });

  test("on a full disk, removes confirmed files and never an unconfirmed one", async () => {
    services.network.setIsOnline(false);
    const [unconfirmedId] = await captureDailyPhotos(2);
    harness.setUploadHandler(({ body }) =>
      body.id === unconfirmedId ? { status: 404 } : { body: { remoteKey: "key" } },
    );
    services.files.setFreeBytes(0);

    services.network.setIsOnline(true);
    await advanceTime();

    expect(listStoredIds("photos")).toEqual([unconfirmedId]);
  });
});

describe("start-up cleanup", () => {
  test("removes the files of a confirmed photo whose record is gone", async () => {
    const [photoId] = await captureDailyPhotos(1);
    await deleteRecord(harness.database, "photos", photoId);

    await restartApp();

    expect(services.files.listPaths(MEDIA_DIRECTORY)).toEqual([]);
  });

  test.each([
    [29, 1],
    [31, 0],
  ])(
    "%d days after an unsent photo's deletion, %d files of it remain",
    async (dayCount, expectedCount) => {
      services.network.setIsOnline(false);
      const [photoId] = await captureDailyPhotos(1);
      await updateLocalRecord(harness.database, "photos", photoId, (photo) => {
        photo.deletedAt = new Date().toISOString();
      });
      await advanceTime(dayCount * DAY_MS);

      await restartApp();

      expect(listStoredIds("photos")).toHaveLength(expectedCount);
    },
  );
});

describe("keepPhotoOffline", () => {
  beforeEach(() =>
    upsertRecords(harness.database, "photos", [
      { id: "photo-1", projectId: PROJECT.id, remoteKey: "key" },
    ]),
  );

  test("downloads a colleague's photo once", async () => {
    services.http.addRoute("GET /media/:id", () => ({ body: Uint8Array.of(0xff, 0xd8, 0xff) }));

    await Promise.all([
      harness.media.keepPhotoOffline("photo-1"),
      harness.media.keepPhotoOffline("photo-1"),
    ]);
    await harness.media.keepPhotoOffline("photo-1");

    const requests = services.http.getRequests("GET /media/photo-1");
    expect(requests.map(({ query }) => query.size)).toEqual(["preview", "thumbnail"]);
    expect(listStoredIds("photos")).toEqual(["photo-1"]);
  });

  test("records nothing when the download fails", async () => {
    await harness.media.keepPhotoOffline("photo-1");

    expect(await getLocalMedia(harness.database, "photo-1")).toBeNull();
  });
});
