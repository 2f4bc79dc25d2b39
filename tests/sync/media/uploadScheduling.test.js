import { updateLocalRecord } from "../../../database/sync/localEdits";
import { getPendingUploads } from "../../../database/queries/uploads/uploads";
import { advanceTime, createMediaHarness, SERVER_ERROR } from "../../support/createMediaHarness";

const SECOND_MS = 1000;
const DAY_MS = 86_400_000;

let harness;
let services;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await createMediaHarness();
  ({ services } = harness);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function setDeletedAt(photoId, deletedAt) {
  return updateLocalRecord(harness.database, "photos", photoId, (photo) => {
    photo.deletedAt = deletedAt;
  });
}

test("sends the two oldest files at a time", async () => {
  harness.suspendUploads();

  const photoIds = await harness.queuePhotos(5);

  expect(harness.getRequests().map(({ body }) => body.id)).toEqual(photoIds.slice(0, 2));
});

test("doubles the retry delay from 30 s up to 30 min", async () => {
  const attemptTimes = [];
  harness.setUploadHandler(() => {
    attemptTimes.push(Date.now());
    return SERVER_ERROR;
  });

  await harness.queuePhotos();
  await advanceTime(DAY_MS);

  const delays = attemptTimes
    .slice(1)
    .map((time, index) => (time - attemptTimes[index]) / SECOND_MS);
  expect(delays).toEqual([30, 60, 120, 240, 480, 960, 1800, 1800, 1800]);
});

test("marks the upload failed after 10 attempts", async () => {
  harness.failUploads();

  const [photoId] = await harness.queuePhotos();
  await advanceTime(DAY_MS);

  expect(await harness.getUpload(photoId)).toMatchObject({ state: "failed", attemptCount: 10 });
});

test("sends a new file while another waits for its retry", async () => {
  harness.failUploads();
  await harness.queuePhotos(2);
  harness.acceptUploads();

  const [photoId] = await harness.queuePhotos();

  expect(await harness.getUpload(photoId)).toBeNull();
});

test("makes and counts no attempt during a day offline", async () => {
  const upload = jest.spyOn(services.files, "upload");
  services.network.setIsOnline(false);

  const [photoId] = await harness.queuePhotos();
  await advanceTime(DAY_MS);

  expect(upload).not.toHaveBeenCalled();
  expect(await harness.getUpload(photoId)).toMatchObject({ state: "queued", attemptCount: 0 });
});

test.each([
  ["reconnecting", (value) => services.network.setIsOnline(value)],
  ["returning to the foreground", (value) => services.appState.setIsActive(value)],
])("%s retries at once without counting the attempt", async (_name, setState) => {
  harness.failUploads();
  const [photoId] = await harness.queuePhotos();

  setState(false);
  setState(true);
  await advanceTime();

  expect(harness.getRequests()).toHaveLength(2);
  expect((await harness.getUpload(photoId)).attemptCount).toBe(1);
});

test("does not count an attempt during which the phone went offline", async () => {
  harness.setUploadHandler(() => {
    services.network.setIsOnline(false);
    throw new Error("network connection was lost");
  });

  const [photoId] = await harness.queuePhotos();

  expect(await harness.getUpload(photoId)).toMatchObject({ state: "queued", attemptCount: 0 });
});

test("cancels and requeues a transfer that makes no progress for 45 s", async () => {
  harness.suspendUploads();
  const [photoId] = await harness.queuePhotos();

  await advanceTime(45 * SECOND_MS);

  expect(await harness.getUpload(photoId)).toMatchObject({
    state: "queued",
    errorCode: "timeout",
  });
});

test("blames the server when a file was sent in full and got no reply", async () => {
  harness.setUploadHandler(({ onProgress }) => new Promise(() => onProgress(1)));
  const [photoId] = await harness.queuePhotos();

  await advanceTime(45 * SECOND_MS);

  expect((await harness.getUpload(photoId)).errorCode).toBe("no_reply");
});

test("makes no attempt while the server is unavailable, and resumes when it is back", async () => {
  services.network.setIsServerUnavailable(true);
  const [photoId] = await harness.queuePhotos();
  await advanceTime(DAY_MS);
  expect(harness.getRequests()).toEqual([]);

  services.network.setIsServerUnavailable(false);
  await advanceTime();

  expect(await harness.getUpload(photoId)).toBeNull();
});

test("lets a slow transfer run while it makes progress", async () => {
  harness.suspendUploads();
  const [photoId] = await harness.queuePhotos();

  await advanceTime(40 * SECOND_MS);
  harness.getRequests()[0].onProgress(0.641);
  await advanceTime(40 * SECOND_MS);

  expect(harness.media.uploadProgress.getState().fractionsById).toEqual({ [photoId]: 0.64 });
});

test("holds a deleted photo's file until the photo is restored", async () => {
  harness.failUploads();
  const [photoId] = await harness.queuePhotos();
  harness.acceptUploads();

  await setDeletedAt(photoId, new Date().toISOString());
  await advanceTime(DAY_MS);
  expect(harness.getRequests()).toHaveLength(1);
  expect(await getPendingUploads(harness.database)).toEqual([]);

  await setDeletedAt(photoId, null);
  await advanceTime();
  expect(await harness.getUpload(photoId)).toBeNull();
});
