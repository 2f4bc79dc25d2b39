import { getPendingUploads } from "../../../database/queries/uploads/uploads";
import { advanceTime, createMediaHarness } from "../../support/createMediaHarness";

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

/** Make uploads wait until they are aborted, as iOS's background transfer does while offline. */
function stubWaitingTransfer() {
  return jest
    .spyOn(services.files, "upload")
    .mockImplementation(
      ({ signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject)),
    );
}

test("failure case 11: an upload interrupted by process death completes at the next launch", async () => {
  harness.suspendUploads();
  const [photoId] = await harness.queuePhotos();
  harness.acceptUploads();

  await harness.restartProcess();
  await advanceTime();

  expect(await harness.getUpload(photoId)).toBeNull();
});

test("failure case 12: hands every file to the background transfer and awaits each reply", async () => {
  services.files.hasBackgroundTransfer = true;
  harness.suspendUploads();
  await harness.queuePhotos(5);

  services.appState.setIsActive(false);
  await advanceTime(DAY_MS);

  const uploads = await getPendingUploads(harness.database);
  expect(harness.getRequests().filter((request) => request.isBackground)).toHaveLength(5);
  expect(uploads.map((upload) => upload.state)).toEqual(Array(5).fill("uploading"));
});

test("hands over a file that is waiting for its retry too", async () => {
  services.files.hasBackgroundTransfer = true;
  harness.failUploads();
  await harness.queuePhotos();

  services.appState.setIsActive(false);
  await advanceTime();

  expect(harness.getRequests()).toHaveLength(2);
});

test("hands files over while offline, for the system to send on reconnecting", async () => {
  services.files.hasBackgroundTransfer = true;
  services.network.setIsOnline(false);
  const upload = stubWaitingTransfer();
  await harness.queuePhotos(3);

  services.appState.setIsActive(false);
  await advanceTime(DAY_MS);

  expect(upload).toHaveBeenCalledTimes(3);
});

test("requeues a handed-over file without an attempt when the app returns offline", async () => {
  services.files.hasBackgroundTransfer = true;
  services.network.setIsOnline(false);
  stubWaitingTransfer();
  const [photoId] = await harness.queuePhotos();
  services.appState.setIsActive(false);
  await advanceTime();

  services.appState.setIsActive(true);
  await advanceTime();

  expect(await harness.getUpload(photoId)).toMatchObject({ state: "queued", attemptCount: 0 });
});

test("keeps to two transfers in the background where the system has no background transfer", async () => {
  harness.suspendUploads();
  await harness.queuePhotos(5);

  services.appState.setIsActive(false);
  await advanceTime();

  expect(harness.getRequests()).toHaveLength(2);
});

test("failure case 13: an unreadable token pauses the queue without a sign-out or an attempt", async () => {
  const onUnauthorized = jest.fn();
  const getAuthHeaders = jest.fn().mockRejectedValue(new Error("keychain is locked"));
  harness = await createMediaHarness({ getAuthHeaders, onUnauthorized });

  const [photoId] = await harness.queuePhotos();
  await advanceTime(600 * SECOND_MS);
  expect(onUnauthorized).not.toHaveBeenCalled();
  expect(await harness.getUpload(photoId)).toMatchObject({ state: "queued", attemptCount: 0 });

  getAuthHeaders.mockResolvedValue({});
  await advanceTime(30 * SECOND_MS);
  expect(await harness.getUpload(photoId)).toBeNull();
});

test("resends a file whose confirmation could not be stored", async () => {
  services.database.setStatementInterceptor((sql) => {
    if (sql.startsWith("DELETE FROM uploads WHERE id")) throw new Error("database or disk is full");
  });
  const [photoId] = await harness.queuePhotos();

  services.database.setStatementInterceptor(null);
  await advanceTime(30 * SECOND_MS);

  expect(harness.getRequests()).toHaveLength(2);
  expect(await harness.getUpload(photoId)).toBeNull();
});

test("stop cancels the transfers and leaves their files queued", async () => {
  harness.suspendUploads();
  const [photoId] = await harness.queuePhotos();

  await harness.media.stop();

  expect(harness.getRequests()[0].signal.aborted).toBe(true);
  expect(await harness.getUpload(photoId)).toMatchObject({ state: "queued", attemptCount: 0 });
  expect(jest.getTimerCount()).toBe(0);
});
