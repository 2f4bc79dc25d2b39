import { advanceTime, createMediaHarness } from "../../support/createMediaHarness";

const PHOTO_COUNT = 6;
const PHOTO_BYTE_COUNT = 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ["every file with ample free space", 1_000_000, PHOTO_COUNT],
  ["only files whose copies fit in half of the free space", 8 * PHOTO_BYTE_COUNT, 4],
  ["two files with almost no free space", PHOTO_BYTE_COUNT, 2],
])("hands the system %s", async (_description, freeBytes, expectedCount) => {
  const harness = await createMediaHarness();
  const { files, images, network, appState } = harness.services;
  files.hasBackgroundTransfer = true;
  images.resizeImage = async () => {
    return { uri: files.createCacheFile(Buffer.alloc(PHOTO_BYTE_COUNT)), width: 4, height: 3 };
  };
  network.setIsOnline(false);
  for (let index = 0; index < PHOTO_COUNT; index += 1) await harness.capturePhoto();
  await advanceTime();
  files.setFreeBytes(freeBytes);
  const upload = jest.spyOn(files, "upload").mockReturnValue(new Promise(() => {}));

  appState.setIsActive(false);
  await advanceTime();

  expect(upload).toHaveBeenCalledTimes(expectedCount);
});
