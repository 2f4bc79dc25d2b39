import { MAX_FULL_SIZE_BYTES } from "../../../constants/media";
import { getStoredPhotoCounts } from "../../../database/queries/photos/keptPhotos";
import { upsertRecords } from "../../../database/records";
import { setProjectKept } from "../../../database/sync/projectSelection";
import { advanceTime, createMediaHarness, PROJECT } from "../../support/createMediaHarness";

let harness;
let services;

const addPhoto = (id) =>
  upsertRecords(harness.database, "photos", [{ id, projectId: PROJECT.id, remoteKey: id }]);
const serveImages = () =>
  services.http.addRoute("GET /media/:id", () => ({ body: Uint8Array.of(0xff, 0xd8) }));

async function getStoredCount(durationMs) {
  await advanceTime(durationMs);
  return (await getStoredPhotoCounts(harness.database, PROJECT.id)).storedCount;
}

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await createMediaHarness();
  ({ services } = harness);
  serveImages();
  await addPhoto("photo-1");
});

afterEach(() => jest.useRealTimers());

test("downloads nothing for a project that is not kept", async () => {
  expect(await getStoredCount()).toBe(0);
});

test("downloads a kept project's photos, and those that arrive later", async () => {
  await setProjectKept(harness.database, PROJECT.id, true);
  expect(await getStoredCount()).toBe(1);

  await addPhoto("photo-2");

  expect(await getStoredCount()).toBe(2);
});

test("continues when the signal returns", async () => {
  services.network.setIsOnline(false);
  await setProjectKept(harness.database, PROJECT.id, true);
  expect(await getStoredCount()).toBe(0);

  services.network.setIsOnline(true);

  expect(await getStoredCount()).toBe(1);
});

test("retries a failed download", async () => {
  services.http.addRoute("GET /media/:id", () => ({ status: 503 }));
  await setProjectKept(harness.database, PROJECT.id, true);
  expect(await getStoredCount()).toBe(0);

  serveImages();

  expect(await getStoredCount(70_000)).toBe(1);
});

describe("eviction", () => {
  beforeEach(async () => {
    await setProjectKept(harness.database, PROJECT.id, true);
    await advanceTime();
  });

  test("spares a kept photo above the cache's limit", async () => {
    await harness.database.run("UPDATE localMedia SET byteCount = ?", [2 * MAX_FULL_SIZE_BYTES]);
    services.network.setIsOnline(false);

    await harness.restartProcess();

    expect(await getStoredCount()).toBe(1);
  });

  test("removes a kept photo from a nearly full phone, and does not download it again", async () => {
    services.files.setFreeBytes(1000);

    await harness.restartProcess();

    expect(await getStoredCount(70_000)).toBe(0);
  });
});
