import { upsertRecords } from "../../../database/records";
import { advanceTime, createMediaHarness, PROJECT } from "../../support/createMediaHarness";

const SECOND_MS = 1000;
const DAY_MS = 86_400_000;
const NOT_FOUND = { status: 404, body: { error: { code: "not_found" } } };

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

test("the server's own 404 fails the upload at once, with its code", async () => {
  harness.failUploads(NOT_FOUND);

  const [photoId] = await harness.queuePhotos();

  expect(await harness.getUpload(photoId)).toMatchObject({
    state: "failed",
    errorCode: "not_found",
  });
});

test.each([
  ["a manual retry", () => harness.media.retryUploads()],
  ["regained project access", () => harness.media.requeueProject(PROJECT.id)],
])("%s sends a failed upload again", async (_name, requeueUploads) => {
  harness.failUploads(NOT_FOUND);
  const [photoId] = await harness.queuePhotos();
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
  harness.failUploads({ status, body: { error: { code } } });

  const [photoId] = await harness.queuePhotos();
  await harness.queuePhotos();
  await advanceTime(DAY_MS);

  expect(harness.getRequests()).toHaveLength(1);
  expect(onUnauthorized).toHaveBeenCalledWith(code);
  expect(await harness.getUpload(photoId)).toMatchObject({ state: "queued", attemptCount: 0 });
});

test.each([401, 403, 404, 405, 408, 413, 426, 429, 511])(
  "a captive portal's or proxy's %i is retried",
  async (status) => {
    harness.failUploads({ status, body: "<html>Hotel Wi-Fi</html>" });
    const [photoId] = await harness.queuePhotos();
    harness.acceptUploads();

    await advanceTime(30 * SECOND_MS);

    expect(await harness.getUpload(photoId)).toBeNull();
  },
);

test("the server's own 429 is retried", async () => {
  harness.failUploads({ status: 429, body: { error: { code: "rate_limited" } } });

  const [photoId] = await harness.queuePhotos();

  expect((await harness.getUpload(photoId)).state).toBe("queued");
});

test("a 200 without a remoteKey, as from a captive portal, confirms nothing", async () => {
  services.files.upload = async () => ({ status: 200, body: "<html>Hotel Wi-Fi</html>" });

  const [photoId] = await harness.queuePhotos();

  expect((await harness.getUpload(photoId)).state).toBe("queued");
});

test("does not resend a file whose acknowledgement arrived with a pull", async () => {
  harness.failUploads();
  const [photoId] = await harness.queuePhotos();

  await upsertRecords(harness.database, "photos", [
    { ...(await harness.getPhoto(photoId)), remoteKey: "key" },
  ]);
  await advanceTime(30 * SECOND_MS);

  expect(harness.getRequests()).toHaveLength(1);
  expect(await harness.getUpload(photoId)).toBeNull();
});
