import { LIMITS } from "../../../constants/catalog";
import { getLocalMedia } from "../../../database/queries/uploads/localMedia";
import { getRecord, selectRecords, upsertRecords } from "../../../database/records";
import {
  advanceTime,
  createFix,
  createMediaHarness,
  MEDIA_DIRECTORY,
  PROJECT,
} from "../../support/createMediaHarness";

let harness;
let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-01-09T15:41:00Z") });
  harness = await createMediaHarness();
  ({ services } = harness);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

const createPendingPromise = () => new Promise(() => {});

async function getIsRecordReady(photoId) {
  const sql = "SELECT isReady FROM pendingEdits WHERE recordId = ?";
  return (await harness.database.getFirst(sql, [photoId])).isReady === 1;
}

describe("position", () => {
  test("stamps a photo with the fix, heading and time of the shutter", async () => {
    await harness.capturePhoto({ fix: createFix({ isMocked: true }) });
    await advanceTime();

    expect(harness.getRequests()[0].body).toEqual({
      id: expect.any(String),
      mediaType: "photo",
      projectId: PROJECT.id,
      parentType: "project",
      parentId: PROJECT.id,
      source: "camera",
      lat: "41.87811",
      lng: "-87.6298",
      accuracyM: "4",
      headingDeg: "45",
      gpsTime: "2027-01-09T15:41:00.000Z",
      hasClockSkew: "false",
      isLocationMocked: "true",
      takenAt: "2027-01-09T15:41:00.000Z",
    });
  });

  test("accepts a fix that is exactly 10 s old", async () => {
    const { photoId } = await harness.capturePhoto({
      fix: createFix({ timestamp: Date.now() - 10_000 }),
    });

    expect((await harness.getPhoto(photoId)).lat).toBe(41.87811);
  });

  test("failure case 1: a photo taken after a 30 m walk does not reuse the earlier fix", async () => {
    const earlierFix = createFix();
    await advanceTime(10_001);

    const { photoId } = await harness.capturePhoto({ fix: earlierFix });
    services.location.emitFix(earlierFix);
    await advanceTime(3000);
    services.location.emitFix({ lat: 41.87838 });
    await advanceTime();

    expect((await harness.getPhoto(photoId)).lat).toBe(41.87838);
    expect(harness.getRequests()[0].body.lat).toBe("41.87838");
  });

  test.each([
    [15_000, { takenAt: "2027-01-09T15:41:00.000Z", hasClockSkew: false }],
    [3_600_000, { takenAt: "2027-01-09T14:41:00.000Z", hasClockSkew: true }],
    [-3_600_000, { takenAt: "2027-01-09T16:41:00.000Z", hasClockSkew: true }],
  ])("locates a photo while the clock is %d ms ahead of GPS", async (offsetMs, expected) => {
    const { photoId } = await harness.capturePhoto({ fix: null });

    services.location.emitFix({ lat: 42, timestamp: Date.now() - offsetMs });
    await advanceTime(1000);
    const timestamp = Date.now() - offsetMs;
    services.location.emitFix({ lat: 42, timestamp });
    await advanceTime();

    const gpsTime = new Date(timestamp).toISOString();
    expect(await harness.getPhoto(photoId)).toMatchObject({ lat: 42, gpsTime, ...expected });
  });

  test("failure case 2: saves without a fix and uploads with no location after 10 s", async () => {
    await harness.capturePhoto({ fix: null });

    await advanceTime(10_000);

    expect(harness.getRequests()).toHaveLength(1);
    expect(harness.getRequests()[0].body).not.toHaveProperty("lat");
    expect(services.location.getWatcherCount()).toBe(0);
  });

  test("neither pushes nor uploads a photo that is waiting for a fix", async () => {
    const { photoId } = await harness.capturePhoto({ fix: null });

    await advanceTime(9999);

    expect(harness.getRequests()).toHaveLength(0);
    expect(await getIsRecordReady(photoId)).toBe(false);
  });

  test("does not wait for a fix when location is denied", async () => {
    const { photoId } = await harness.capturePhoto({ fix: null, isLocationPermitted: false });
    await advanceTime();

    expect(await getIsRecordReady(photoId)).toBe(true);
  });

  test("gives a photo no position from after a restart", async () => {
    const { photoId } = await harness.capturePhoto({ fix: null });

    await harness.restartProcess();
    services.location.emitFix();
    await advanceTime();

    expect(await harness.getUpload(photoId)).toBeNull();
    expect((await harness.getPhoto(photoId)).lat).toBeNull();
  });
});

describe("attaching", () => {
  const FINDING_TARGET = { reportId: "report-1", findingId: "finding-1" };
  const getReport = () => getRecord(harness.database, "reports", "report-1");

  function insertReport(fields) {
    return upsertRecords(harness.database, "reports", [
      {
        id: "report-1",
        reportType: "inspection",
        projectId: PROJECT.id,
        authorId: "user-1",
        state: "draft",
        rev: 1,
        photoIds: [],
        findings: [{ id: "finding-1", photoIds: [] }],
        ...fields,
      },
    ]);
  }

  test("adds the photo to the target finding", async () => {
    await insertReport();

    const { photoId } = await harness.capturePhoto(FINDING_TARGET);

    expect(await getReport()).toMatchObject({ photoIds: [], findings: [{ photoIds: [photoId] }] });
  });

  test("adds concurrent photos to the target report in shutter order", async () => {
    await insertReport();

    const results = await Promise.all(
      [1, 2, 3].map(() => harness.capturePhoto({ reportId: "report-1" })),
    );

    expect((await getReport()).photoIds).toEqual(results.map((result) => result.photoId));
  });

  test.each([
    ["the report was submitted", { state: "submitted" }],
    ["the report was deleted", { deletedAt: "2027-01-09T15:40:00Z" }],
    ["the report no longer exists", { id: "another-report" }],
    ["the finding was deleted", { findings: [] }],
    [
      "the report is full",
      { photoIds: Array.from({ length: LIMITS.maxReportPhotoCount }, (_, index) => `${index}`) },
    ],
  ])("keeps the photo in the project when %s", async (_name, fields) => {
    await insertReport(fields);

    const { photoId, isAttached } = await harness.capturePhoto(FINDING_TARGET);

    expect(isAttached).toBe(false);
    expect((await harness.getPhoto(photoId)).projectId).toBe(PROJECT.id);
    expect(JSON.stringify(await getReport())).not.toContain(photoId);
  });

  test("links an after photo to its before photo", async () => {
    const { photoId } = await harness.capturePhoto({ beforePhotoId: "before-1" });

    expect((await harness.getPhoto(photoId)).beforePhotoId).toBe("before-1");
  });
});

describe("resizing", () => {
  test("reports a photo as saved before it is resized", async () => {
    services.images.resizeImage = createPendingPromise;

    const { photoId } = await harness.capturePhoto();

    expect(services.files.listPaths(MEDIA_DIRECTORY)).toEqual([`originals/${photoId}.jpg`]);
  });

  test("replaces the original with a copy of at most 5 megapixels and a thumbnail", async () => {
    const { photoId } = await harness.capturePhoto();
    await advanceTime();

    expect(await harness.getPhoto(photoId)).toMatchObject({ width: 2581, height: 1936 });
    expect(services.files.listPaths(MEDIA_DIRECTORY)).toEqual([
      `photos/${photoId}.jpg`,
      `thumbnails/${photoId}.jpg`,
    ]);
  });

  test("keeps every pixel with the full-resolution preference", async () => {
    harness = await createMediaHarness({ getPhotoQuality: () => "full" });

    const { photoId } = await harness.capturePhoto();
    await advanceTime();

    expect(await harness.getPhoto(photoId)).toMatchObject({ width: 4032, height: 3024 });
  });

  test("uploads the original when resizing fails", async () => {
    services.images.resizeImage = () => Promise.reject(new Error("out of memory"));

    const { photoId } = await harness.capturePhoto();
    await advanceTime();

    expect(harness.getRequests()[0].file.path).toBe(`${MEDIA_DIRECTORY}/originals/${photoId}.jpg`);
  });
});

describe("failures", () => {
  function failPhotoInserts() {
    services.database.setStatementInterceptor((sql) => {
      if (sql.includes("INSERT INTO photos")) throw new Error("disk I/O error");
    });
  }

  test("rejects with camera_failed and stores nothing when the camera throws", async () => {
    services.camera.takePicture = () => Promise.reject(new Error("camera is not running"));

    await expect(harness.capturePhoto()).rejects.toMatchObject({ code: "camera_failed" });
    expect(await selectRecords(harness.database, "photos")).toEqual([]);
  });

  test("rejects with disk_full when no space is left", async () => {
    services.files.setFreeBytes(0);

    await expect(harness.capturePhoto()).rejects.toMatchObject({ code: "disk_full" });
  });

  test("rejects with save_failed when the camera writes an empty file", async () => {
    services.camera.takePicture = async () => ({
      uri: services.files.createCacheFile(new Uint8Array()),
    });

    await expect(harness.capturePhoto()).rejects.toMatchObject({ code: "save_failed" });
  });

  test("recovers, with its own metadata, a photo whose record could not be written", async () => {
    failPhotoInserts();
    await expect(harness.capturePhoto()).rejects.toMatchObject({
      code: "save_failed",
      isRecoverable: true,
    });
    services.database.setStatementInterceptor(null);
    await advanceTime(3_600_000);

    await harness.restartProcess();

    const [photo] = await selectRecords(harness.database, "photos");
    expect(photo).toMatchObject({ lat: 41.87811, takenAt: "2027-01-09T15:41:00.000Z" });
  });

  test("failure case 8: uploads a queued photo after the cache is cleared", async () => {
    services.network.setIsOnline(false);
    const { photoId } = await harness.capturePhoto();
    await advanceTime();

    services.files.clearCache();
    services.network.setIsOnline(true);
    await advanceTime();

    expect(await harness.getUpload(photoId)).toBeNull();
  });

  test("failure case 9: shows and uploads a photo after the document directory moves", async () => {
    services.network.setIsOnline(false);
    const { photoId } = await harness.capturePhoto();
    await advanceTime();

    services.files.moveDocumentDirectory();
    await harness.restartProcess();
    services.network.setIsOnline(true);
    await advanceTime();

    const { thumbnailPath } = await getLocalMedia(harness.database, photoId);
    expect(await services.files.readBytes(services.files.getUri(thumbnailPath))).not.toHaveLength(
      0,
    );
    expect(await harness.getUpload(photoId)).toBeNull();
  });
});
