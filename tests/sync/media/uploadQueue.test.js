import { updateLocalRecord } from "../../../database/sync/localEdits";
import { upsertRecords } from "../../../database/records";
import { getPendingUploads } from "../../../database/queries/uploads";
import { advanceTime, createMediaHarness, PROJECT } from "../../support/createMediaHarness";

const SECOND_MS = 1000;
const DAY_MS = 86_400_000;
const SERVER_ERROR = { status: 503, body: { error: { code: "unavailable" } } };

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

async function queuePhotos(photoCount = 1) {
  const results = await Promise.all(
    Array.from({ length: photoCount }, () => harness.capturePhoto()),
  );
  await advanceTime();
  return results.map((result) => result.photoId);
}

const failUploads = (response = SERVER_ERROR) => harness.setUploadHandler(() => response);
const suspendUploads = () => harness.setUploadHandler(() => new Promise(() => {}));

/** Make uploads wait until they are aborted, as iOS's background transfer does while offline. */
function stubWaitingTransfer() {
  return jest
    .spyOn(services.files, "upload")
    .mockImplementation(
      ({ signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject)),
    );
}

function setDeletedAt(photoId, deletedAt) {
  return updateLocalRecord(harness.database, "photos", photoId, (photo) => {
    photo.deletedAt = deletedAt;
  });
}

describe("scheduling", () => {
  test("sends the two oldest files at a time", async () => {
    suspendUploads();

    const photoIds = await queuePhotos(5);

    expect(harness.getRequests().map(({ body }) => body.id)).toEqual(photoIds.slice(0, 2));
  });

  test("doubles the retry delay from 30 s up to 30 min", async () => {
    const attemptTimes = [];
    harness.setUploadHandler(() => {
      attemptTimes.push(Date.now());
      return SERVER_ERROR;
    });

    await queuePhotos();
    await advanceTime(DAY_MS);

    const delays = attemptTimes
      .slice(1)
      .map((time, index) => (time - attemptTimes[index]) / SECOND_MS);
    expect(delays).toEqual([30, 60, 120, 240, 480, 960, 1800, 1800, 1800]);
  });

  test("marks the upload failed after 10 attempts", async () => {
    failUploads();

    const [photoId] = await queuePhotos();
    await advanceTime(DAY_MS);

    expect(await harness.getUpload(photoId)).toMatchObject({ state: "failed", attemptCount: 10 });
  });

  test("sends a new file while another waits for its retry", async () => {
    failUploads();
    await queuePhotos(2);
    harness.acceptUploads();

    const [photoId] = await queuePhotos();

    expect(await harness.getUpload(photoId)).toBeNull();
  });

  test("makes and counts no attempt during a day offline", async () => {
    const upload = jest.spyOn(services.files, "upload");
    services.network.setIsOnline(false);

    const [photoId] = await queuePhotos();
    await advanceTime(DAY_MS);

    expect(upload).not.toHaveBeenCalled();
    expect(await harness.getUpload(photoId)).toMatchObject({ state: "queued", attemptCount: 0 });
  });

  test.each([
    ["reconnecting", (value) => services.network.setIsOnline(value)],
    ["returning to the foreground", (value) => services.appState.setIsActive(value)],
  ])("%s retries at once without counting the attempt", async (_name, setState) => {
    failUploads();
    const [photoId] = await queuePhotos();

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

    const [photoId] = await queuePhotos();

    expect(await harness.getUpload(photoId)).toMatchObject({ state: "queued", attemptCount: 0 });
  });

  test("cancels and requeues a transfer that makes no progress for 45 s", async () => {
    suspendUploads();
    const [photoId] = await queuePhotos();

    await advanceTime(45 * SECOND_MS);

    expect(await harness.getUpload(photoId)).toMatchObject({
      state: "queued",
      errorCode: "timeout",
    });
  });

  test("blames the server when a file was sent in full and got no reply", async () => {
    harness.setUploadHandler(({ onProgress }) => new Promise(() => onProgress(1)));
    const [photoId] = await queuePhotos();

    await advanceTime(45 * SECOND_MS);

    expect((await harness.getUpload(photoId)).errorCode).toBe("no_reply");
  });

  test("makes no attempt while the server is unavailable, and resumes when it is back", async () => {
    services.network.setIsServerUnavailable(true);
    const [photoId] = await queuePhotos();
    await advanceTime(DAY_MS);
    expect(harness.getRequests()).toEqual([]);

    services.network.setIsServerUnavailable(false);
    await advanceTime();

    expect(await harness.getUpload(photoId)).toBeNull();
  });

  test("lets a slow transfer run while it makes progress", async () => {
    suspendUploads();
    const [photoId] = await queuePhotos();

    await advanceTime(40 * SECOND_MS);
    harness.getRequests()[0].onProgress(0.641);
    await advanceTime(40 * SECOND_MS);

    expect(harness.media.uploadProgress.getState().fractionsById).toEqual({ [photoId]: 0.64 });
  });

  test("holds a deleted photo's file until the photo is restored", async () => {
    failUploads();
    const [photoId] = await queuePhotos();
    harness.acceptUploads();

    await setDeletedAt(photoId, new Date().toISOString());
    await advanceTime(DAY_MS);
    expect(harness.getRequests()).toHaveLength(1);
    expect(await getPendingUploads(harness.database)).toEqual([]);

    await setDeletedAt(photoId, null);
    await advanceTime();
    expect(await harness.getUpload(photoId)).toBeNull();
  });
});

describe("replies", () => {
  const NOT_FOUND = { status: 404, body: { error: { code: "not_found" } } };

  test("the server's own 404 fails the upload at once, with its code", async () => {
    failUploads(NOT_FOUND);

    const [photoId] = await queuePhotos();

    expect(await harness.getUpload(photoId)).toMatchObject({
      state: "failed",
      errorCode: "not_found",
    });
  });

  test.each([
    ["a manual retry", () => harness.media.retryUploads()],
    ["regained project access", () => harness.media.requeueProject(PROJECT.id)],
  ])("%s sends a failed upload again", async (_name, requeueUploads) => {
    failUploads(NOT_FOUND);
    const [photoId] = await queuePhotos();
    harness.acceptUploads();

    await requeueUploads();
    await advanceTime();

    expect(await harness.getUpload(photoId)).toBeNull();
  });

  test.each([
    [401, "token_expired"],
    [426, "update_required"],
  ])("a %i pauses the queue, reports its code and counts no attempt", async (status, code) => {
    const onUnauthorized = jest.fn();
    harness = await createMediaHarness({ onUnauthorized });
    failUploads({ status, body: { error: { code } } });

    const [photoId] = await queuePhotos();
    await queuePhotos();
    await advanceTime(DAY_MS);

    expect(harness.getRequests()).toHaveLength(1);
    expect(onUnauthorized).toHaveBeenCalledWith(code);
    expect(await harness.getUpload(photoId)).toMatchObject({ state: "queued", attemptCount: 0 });
  });

  test.each([401, 403, 404, 405, 408, 413, 426, 429, 511])(
    "a captive portal's or proxy's %i is retried",
    async (status) => {
      failUploads({ status, body: "<html>Hotel Wi-Fi</html>" });
      const [photoId] = await queuePhotos();
      harness.acceptUploads();

      await advanceTime(30 * SECOND_MS);

      expect(await harness.getUpload(photoId)).toBeNull();
    },
  );

  test("the server's own 429 is retried", async () => {
    failUploads({ status: 429, body: { error: { code: "rate_limited" } } });

    const [photoId] = await queuePhotos();

    expect((await harness.getUpload(photoId)).state).toBe("queued");
  });

  test("a 200 without a remoteKey, as from a captive portal, confirms nothing", async () => {
    services.files.upload = async () => ({ status: 200, body: "<html>Hotel Wi-Fi</html>" });

    const [photoId] = await queuePhotos();

    expect((await harness.getUpload(photoId)).state).toBe("queued");
  });

  test("does not resend a file whose acknowledgement arrived with a pull", async () => {
    failUploads();
    const [photoId] = await queuePhotos();

    await upsertRecords(harness.database, "photos", [
      { ...(await harness.getPhoto(photoId)), remoteKey: "key" },
    ]);
    await advanceTime(30 * SECOND_MS);

    expect(harness.getRequests()).toHaveLength(1);
    expect(await harness.getUpload(photoId)).toBeNull();
  });
});

describe("life cycle", () => {
  test("failure case 11: an upload interrupted by process death completes at the next launch", async () => {
    suspendUploads();
    const [photoId] = await queuePhotos();
    harness.acceptUploads();

    await harness.restartProcess();
    await advanceTime();

    expect(await harness.getUpload(photoId)).toBeNull();
  });

  test("failure case 12: hands every file to the background transfer and awaits each reply", async () => {
    services.files.hasBackgroundTransfer = true;
    suspendUploads();
    await queuePhotos(5);

    services.appState.setIsActive(false);
    await advanceTime(DAY_MS);

    const uploads = await getPendingUploads(harness.database);
    expect(harness.getRequests().filter((request) => request.isBackground)).toHaveLength(5);
    expect(uploads.map((upload) => upload.state)).toEqual(Array(5).fill("uploading"));
  });

  test("hands over a file that is waiting for its retry too", async () => {
    services.files.hasBackgroundTransfer = true;
    failUploads();
    await queuePhotos();

    services.appState.setIsActive(false);
    await advanceTime();

    expect(harness.getRequests()).toHaveLength(2);
  });

  test("hands files over while offline, for the system to send on reconnecting", async () => {
    services.files.hasBackgroundTransfer = true;
    services.network.setIsOnline(false);
    const upload = stubWaitingTransfer();
    await queuePhotos(3);

    services.appState.setIsActive(false);
    await advanceTime(DAY_MS);

    expect(upload).toHaveBeenCalledTimes(3);
  });

  test("requeues a handed-over file without an attempt when the app returns offline", async () => {
    services.files.hasBackgroundTransfer = true;
    services.network.setIsOnline(false);
    stubWaitingTransfer();
    const [photoId] = await queuePhotos();
    services.appState.setIsActive(false);
    await advanceTime();

    services.appState.setIsActive(true);
    await advanceTime();

    expect(await harness.getUpload(photoId)).toMatchObject({ state: "queued", attemptCount: 0 });
  });

  test("keeps to two transfers in the background where the system has no background transfer", async () => {
    suspendUploads();
    await queuePhotos(5);

    services.appState.setIsActive(false);
    await advanceTime();

    expect(harness.getRequests()).toHaveLength(2);
  });

  test("failure case 13: an unreadable token pauses the queue without a sign-out or an attempt", async () => {
    const onUnauthorized = jest.fn();
    const getAuthHeaders = jest.fn().mockRejectedValue(new Error("keychain is locked"));
    harness = await createMediaHarness({ getAuthHeaders, onUnauthorized });

    const [photoId] = await queuePhotos();
    await advanceTime(600 * SECOND_MS);
    expect(onUnauthorized).not.toHaveBeenCalled();
    expect(await harness.getUpload(photoId)).toMatchObject({ state: "queued", attemptCount: 0 });

    getAuthHeaders.mockResolvedValue({});
    await advanceTime(30 * SECOND_MS);
    expect(await harness.getUpload(photoId)).toBeNull();
  });

  test("resends a file whose confirmation could not be stored", async () => {
    services.database.setStatementInterceptor((sql) => {
      if (sql.startsWith("DELETE FROM uploads WHERE id"))
        throw new Error("database or disk is full");
    });
    const [photoId] = await queuePhotos();

    services.database.setStatementInterceptor(null);
    await advanceTime(30 * SECOND_MS);

    expect(harness.getRequests()).toHaveLength(2);
    expect(await harness.getUpload(photoId)).toBeNull();
  });

  test("stop cancels the transfers and leaves their files queued", async () => {
    suspendUploads();
    const [photoId] = await queuePhotos();

    await harness.media.stop();

    expect(harness.getRequests()[0].signal.aborted).toBe(true);
    expect(await harness.getUpload(photoId)).toMatchObject({ state: "queued", attemptCount: 0 });
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("queueFile", () => {
  const createScreenshot = async () => ({
    id: "screenshot-1",
    mediaType: "screenshot",
    uri: await services.images.captureScreen(),
    extension: "jpg",
    mimeType: "image/jpeg",
  });

  test("uploads a file that has no project", async () => {
    await harness.media.queueFile(await createScreenshot());
    await advanceTime();

    expect(harness.getRequests()[0].body).toEqual({ id: "screenshot-1", mediaType: "screenshot" });
  });

  test("can be repeated after its transaction fails", async () => {
    const screenshot = await createScreenshot();
    const failedCall = harness.media.queueFile(screenshot, () =>
      Promise.reject(new Error("disk I/O error")),
    );
    await expect(failedCall).rejects.toMatchObject({ code: "save_failed" });

    await harness.media.queueFile(screenshot);
    await advanceTime();

    expect(harness.getRequests()).toHaveLength(1);
  });
});
