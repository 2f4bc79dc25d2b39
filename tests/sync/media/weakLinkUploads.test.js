import { randomBytes } from "node:crypto";

import { THUMBNAIL_RESIZE_OPTIONS } from "../../../constants/media";
import { upsertRecords } from "../../../database/records";
import { createTransferPriority } from "../../../sync/createTransferPriority";
import { advanceTime, createMediaHarness, PROJECT } from "../../support/createMediaHarness";
import { createPartStore } from "../../support/createPartStore";
import { buildFinding, buildInspection } from "../../support/factories";

const DAY_MS = 86_400_000;
const PHOTO_BYTES = randomBytes(1_200_000);

let harness;
let services;
let partStore;
let transferPriority;
let filesById;

function storeFile({ id }, bytes) {
  filesById.set(id, bytes);
  return { body: { remoteKey: id } };
}

const setPartHandler = (handler) => services.http.addRoute("POST /media/parts", handler);
const getPartRequests = () => services.http.getRequests("POST /media/parts");
const getRequestIds = (pattern) => services.http.getRequests(pattern).map(({ body }) => body.id);
const hasArrived = (photoId) => filesById.get(photoId)?.equals(PHOTO_BYTES) ?? false;

function dropConnection() {
  throw new Error("connection reset");
}

/** Store the parts that start before offset, and pass later ones to handleLaterPart. */
function storePartsBefore(offset, handleLaterPart) {
  setPartHandler((request) =>
    request.body.offset < offset ? partStore.handlePart(request) : handleLaterPart(request),
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  transferPriority = createTransferPriority();
  harness = await createMediaHarness({ transferPriority });
  ({ services } = harness);
  services.images.resizeImage = async (_uri, options) => {
    const bytes = options === THUMBNAIL_RESIZE_OPTIONS ? Buffer.alloc(30_000) : PHOTO_BYTES;
    return { uri: services.files.createCacheFile(bytes), width: 4, height: 3 };
  };
  filesById = new Map();
  partStore = createPartStore(storeFile);
  setPartHandler(partStore.handlePart);
  harness.setUploadHandler(({ body, file }) => storeFile(body, file.bytes));
  services.http.addRoute("POST /media/thumbnails", ({ body }) => ({ body: { photo: body } }));
});

afterEach(() => jest.useRealTimers());

describe("parts", () => {
  test("sends whole files once the link has proved fast", async () => {
    const photoIds = await harness.queuePhotos(6);

    expect(getRequestIds("POST /media")).toContain(photoIds.at(-1));
    expect(photoIds.every(hasArrived)).toBe(true);
  });

  test.each([
    ["drops the connection", dropConnection],
    ["answers 413", () => ({ status: 413, body: "<html>Too large</html>" })],
  ])("continues at once, with smaller parts, when a proxy %s", async (_name, failRequest) => {
    setPartHandler((request) =>
      request.file.bytes.length > 40_000 ? failRequest() : partStore.handlePart(request),
    );

    const [photoId] = await harness.queuePhotos();

    expect(hasArrived(photoId)).toBe(true);
  });

  test("counts only the attempts that stored nothing", async () => {
    storePartsBefore(1, () => ({ status: 503 }));

    const [photoId] = await harness.queuePhotos();

    expect(getPartRequests()).toHaveLength(3);
    expect((await harness.getUpload(photoId)).attemptCount).toBe(1);
  });

  test("fails after 10 attempts when even the smallest part is dropped", async () => {
    setPartHandler(dropConnection);

    const [photoId] = await harness.queuePhotos();
    await advanceTime(DAY_MS);

    expect(await harness.getUpload(photoId)).toMatchObject({ state: "failed", attemptCount: 10 });
  });

  test("continues at the stored offset after process death", async () => {
    storePartsBefore(1, () => new Promise(() => {}));
    const [photoId] = await harness.queuePhotos();
    setPartHandler(partStore.handlePart);

    await harness.restartProcess();
    await advanceTime();

    expect(getPartRequests().filter(({ body }) => body.offset === "0")).toHaveLength(1);
    expect(hasArrived(photoId)).toBe(true);
  });

  test("starts again when the server has pruned the parts", async () => {
    storePartsBefore(1, () => ({ status: 503 }));
    const [photoId] = await harness.queuePhotos();
    partStore.expireParts();
    setPartHandler(partStore.handlePart);

    await advanceTime(DAY_MS);

    expect(hasArrived(photoId)).toBe(true);
  });

  test("does not restart for ever when the hash never matches", async () => {
    services.files.calculateSha256 = async () => "ab".repeat(32);
    harness.setUploadHandler(dropConnection);

    const [photoId] = await harness.queuePhotos();
    await advanceTime(DAY_MS);

    expect(await harness.getUpload(photoId)).toMatchObject({
      state: "failed",
      errorCode: "checksum_mismatch",
    });
  });

  test("hands the whole file to the background transfer, and takes it back in parts", async () => {
    services.files.hasBackgroundTransfer = true;
    storePartsBefore(1, () => new Promise(() => {}));
    harness.setUploadHandler(() => new Promise(() => {}));
    const [photoId] = await harness.queuePhotos();
    setPartHandler(partStore.handlePart);

    services.appState.setIsActive(false);
    await advanceTime();
    expect(harness.getRequests()).toMatchObject([{ isBackground: true }]);

    services.appState.setIsActive(true);
    await advanceTime();
    expect(hasArrived(photoId)).toBe(true);
  });
});

describe("order", () => {
  async function reconnectWithReport(fields) {
    const report = buildInspection({ projectId: PROJECT.id, ...fields });
    await upsertRecords(harness.database, "reports", [report]);
    services.network.setIsOnline(true);
    await advanceTime();
  }

  test("sends every thumbnail before any file, those of findings first", async () => {
    services.network.setIsOnline(false);
    const [first, second, third, fourth] = await harness.queuePhotos(4);

    await reconnectWithReport({ findings: [buildFinding({ photoIds: [fourth] })] });

    const requests = services.http.getRequests().slice(0, 4);
    expect(requests.map(({ path, body }) => [path, body.id])).toEqual(
      [fourth, first, second, third].map((photoId) => ["/media/thumbnails", photoId]),
    );
  });

  test("sends the files of a submitted report before older files", async () => {
    services.network.setIsOnline(false);
    const photoIds = await harness.queuePhotos(6);

    await reconnectWithReport({ state: "submitted", photoIds: [photoIds[3]] });

    expect(getRequestIds("POST /media/parts")[0]).toBe(photoIds[3]);
  });

  test("a new thumbnail waits for one part, not for its whole file", async () => {
    const pendingReplies = [];
    setPartHandler(
      (request) =>
        new Promise((resolve) => pendingReplies.push(() => resolve(partStore.handlePart(request)))),
    );
    await harness.queuePhotos(2);
    const [photoId] = await harness.queuePhotos();

    pendingReplies[0]();
    await advanceTime();

    expect(getRequestIds("POST /media/thumbnails")).toContain(photoId);
  });

  test("starts no request while record sync has priority", async () => {
    transferPriority.runWithPriority(() => new Promise((resolve) => setTimeout(resolve, 100_000)));
    const [photoId] = await harness.queuePhotos();

    await advanceTime(99_000);
    expect(services.http.getRequests()).toEqual([]);

    await advanceTime(1000);
    expect(hasArrived(photoId)).toBe(true);
  });

  test.each([
    [415, "unsupported_media"],
    [500, "internal_error"],
  ])("sends the file when its thumbnail gets a %i", async (status, code) => {
    services.http.addRoute("POST /media/thumbnails", () => ({ status, body: { error: { code } } }));

    const [photoId] = await harness.queuePhotos();
    await advanceTime(DAY_MS);

    expect(hasArrived(photoId)).toBe(true);
  });
});
