import { advanceTime, createMediaHarness } from "../../support/createMediaHarness";

let harness;
let services;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await createMediaHarness();
  ({ services } = harness);
});

afterEach(() => {
  jest.useRealTimers();
});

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
