import { createHash } from "node:crypto";

import { THUMBNAIL_RESIZE_OPTIONS } from "../../../constants/media";
import { openDatabase } from "../../../database/openDatabase";
import { getRecord, upsertRecords } from "../../../database/records";
import { createMediaManager } from "../../../sync/media/createMediaManager";
import { createFakeServices } from "../../support/createFakeServices";
import { createKillableProcess } from "../../support/createKillableProcess";
import { createPartStore } from "../../support/createPartStore";
import { advanceTime, createFix, MEDIA_DIRECTORY, PROJECT } from "../../support/createMediaHarness";

const SEED = process.env.INTERRUPTION_SEED ?? "1";
const SAVED_PHOTO_COUNT = 500;
const PHOTOS_PER_REPORT = 25;
// Of every ten files, one is this large and goes in parts, after its thumbnail.
const LARGE_FILE_BYTE_COUNT = 1_500_000;
const DEATH_PROBABILITY = 0.004;
// Each of these is interrupted at least once, both before and after it takes effect.
const WRITE_STEP_NAMES = [
  "takePicture",
  "INSERT INTO incomingPhotos",
  "moveIn",
  "INSERT INTO photos",
  "INSERT INTO localMedia",
  "INSERT INTO uploads",
  "DELETE FROM incomingPhotos",
  "INSERT INTO reports",
  "COMMIT",
  "resizeImage",
  "remove",
  "UPDATE uploads SET",
  "UPDATE pendingEdits SET",
  "upload",
  "calculateSha256",
  "DELETE FROM uploads",
].flatMap((name) => [`before ${name}`, `after ${name}`]);

function createRandom(seed) {
  let state = createHash("sha256").update(seed).digest().readUInt32BE();
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Take photos until SAVED_PHOTO_COUNT are saved, under random faults, then let the queue drain. */
async function runSimulation() {
  const getRandom = createRandom(SEED);
  const services = createFakeServices();
  const shots = [];
  const serverPhotosById = new Map();
  const thumbnailShotIndexesById = new Map();
  const faultNames = new Set();
  let areFaultsEnabled = true;
  let app;

  function injectFault(name, probability) {
    const isInjected = areFaultsEnabled && getRandom() < probability;
    if (isInjected) faultNames.add(name);
    return isInjected;
  }

  function shouldDie(stepName) {
    const isUncovered = WRITE_STEP_NAMES.includes(stepName) && !faultNames.has(stepName);
    return injectFault(stepName, isUncovered ? 0.1 : DEATH_PROBABILITY);
  }

  // A file starts with the index of its shot, and resizing preserves that.
  const readShotIndex = (bytes) => Buffer.from(bytes.subarray(0, 4)).readUInt32BE();
  services.camera.takePicture = async () => {
    const shotIndex = shots.length - 1;
    const bytes = Buffer.alloc(shotIndex % 10 === 0 ? LARGE_FILE_BYTE_COUNT : 4, shotIndex);
    bytes.writeUInt32BE(shotIndex);
    return { uri: services.files.createCacheFile(bytes) };
  };
  services.images.resizeImage = async (uri, options) => {
    const bytes = await services.files.readBytes(uri);
    const copy = options === THUMBNAIL_RESIZE_OPTIONS ? bytes.subarray(0, 4) : bytes;
    return { uri: services.files.createCacheFile(copy), width: 4, height: 3 };
  };

  function addFaultyRoute(pattern, handleRequest) {
    services.http.addRoute(pattern, (request) => {
      if (injectFault("401", 0.03))
        return { status: 401, body: { error: { code: "token_invalid" } } };
      if (injectFault("5xx", 0.1)) return { status: 503 };
      if (injectFault("dropped body", 0.1)) throw new Error("connection reset");
      const reply = handleRequest(request);
      if (injectFault("lost reply", 0.1)) throw new Error("connection reset");
      return reply;
    });
  }

  function storeFile(fields, bytes) {
    const received = { ...fields, shotIndex: readShotIndex(bytes) };
    serverPhotosById.set(fields.id, [...(serverPhotosById.get(fields.id) ?? []), received]);
    return { body: { remoteKey: fields.id } };
  }

  const partStore = createPartStore(storeFile);
  addFaultyRoute("POST /media", ({ body, file }) => storeFile(body, file.bytes));
  addFaultyRoute("POST /media/parts", (request) => {
    if (injectFault("expired parts", 0.01)) partStore.expireParts();
    return partStore.handlePart(request);
  });
  addFaultyRoute("POST /media/thumbnails", ({ body, file }) => {
    thumbnailShotIndexesById.set(body.id, readShotIndex(file.bytes));
    return { body: { photo: { id: body.id } } };
  });

  async function launchApp(launchedApp) {
    launchedApp.database = await openDatabase(launchedApp.services.database, "user-1.db");
    launchedApp.media = createMediaManager({
      services: launchedApp.services,
      database: launchedApp.database,
      user: { id: "user-1" },
      mediaDirectory: MEDIA_DIRECTORY,
      getAuthHeaders: () => ({}),
      getPhotoQuality: () => "standard",
      onUnauthorized() {
        launchedApp.isSignedOut = true;
        launchedApp.media.stop();
      },
    });
    await launchedApp.media.start();
  }

  const getIsRunning = () => app?.getIsAlive() && !app.isSignedOut;

  async function restartUntilRunning() {
    while (!getIsRunning()) {
      services.database.terminateConnections();
      if (injectFault("cleared cache", 0.3)) services.files.clearCache();
      if (injectFault("moved document directory", 0.1)) services.files.moveDocumentDirectory();
      app = createKillableProcess(services, shouldDie);
      launchApp(app);
      await advanceTime();
    }
  }

  async function takeShot(shot, hasLateFix) {
    const { database, media } = app;
    const { takePicture } = app.services.camera;
    const target = { projectId: PROJECT.id, reportId: shot.reportId };
    if (!(await getRecord(database, "reports", shot.reportId))) {
      const report = {
        id: shot.reportId,
        projectId: PROJECT.id,
        reportType: "inspection",
        authorId: "user-1",
        state: "draft",
        rev: 1,
        photoIds: [],
      };
      await upsertRecords(database, "reports", [report]);
    }
    const fix = hasLateFix ? null : createFix(shot.position);
    const reading = { fix, headingDeg: 0, isLocationPermitted: true };
    shot.photoId = (await media.capturePhoto({ takePicture, reading, target })).photoId;
  }

  let savedCount = 0;
  while (savedCount < SAVED_PHOTO_COUNT) {
    await restartUntilRunning();
    const shot = {
      reportId: `report-${Math.floor(savedCount / PHOTOS_PER_REPORT)}`,
      position: { lat: 40 + getRandom(), lng: -88 + getRandom() },
      takenAt: new Date().toISOString(),
    };
    shots.push(shot);
    const hasLateFix = injectFault("late fix", 0.2);
    takeShot(shot, hasLateFix);
    await advanceTime(2000);
    services.location.emitFix(shot.position);
    await advanceTime();
    // A fix that no running process received, or had time to store, may be absent.
    shot.isFixOptional = hasLateFix && !getIsRunning();
    if (shot.photoId) savedCount += 1;

    services.network.setIsOnline(!injectFault("offline", 0.3));
    await advanceTime(15_000);
  }

  areFaultsEnabled = false;
  await restartUntilRunning();
  services.network.setIsOnline(true);
  await advanceTime(3_600_000);

  return {
    services,
    database: app.database,
    shots,
    serverPhotosById,
    thumbnailShotIndexesById,
    faultNames,
  };
}

describe(`${SAVED_PHOTO_COUNT} photos interrupted at random steps, seed ${SEED}`, () => {
  let result;
  let serverPhotos;

  beforeAll(async () => {
    jest.useFakeTimers();
    result = await runSimulation();
    serverPhotos = [...result.serverPhotosById.values()].map(([firstRequest]) => firstRequest);
  }, 600_000);

  afterAll(() => jest.useRealTimers());

  test("covers every step and every kind of fault", () => {
    const otherFaultNames = [
      "401",
      "5xx",
      "lost reply",
      "dropped body",
      "expired parts",
      "cleared cache",
      "moved document directory",
      "late fix",
      "offline",
    ];

    expect(
      [...WRITE_STEP_NAMES, ...otherFaultNames].filter((name) => !result.faultNames.has(name)),
    ).toEqual([]);
  });

  test("every saved photo reaches the server with its own file", () => {
    const expected = result.shots
      .map(({ photoId }, shotIndex) => [photoId, shotIndex])
      .filter(([photoId]) => photoId);

    const actual = expected.map(([photoId]) => [
      photoId,
      result.serverPhotosById.get(photoId)?.[0].shotIndex,
    ]);

    expect(actual).toEqual(expected);
    expect(actual).toHaveLength(SAVED_PHOTO_COUNT);
  });

  test("every thumbnail is that of its own photo", () => {
    const entries = [...result.thumbnailShotIndexesById];

    expect(entries).not.toHaveLength(0);
    expect(entries).toEqual(
      entries.map(([photoId]) => [photoId, result.serverPhotosById.get(photoId)[0].shotIndex]),
    );
  });

  test("no shot becomes two photos", () => {
    expect(new Set(serverPhotos.map((photo) => photo.shotIndex)).size).toBe(serverPhotos.length);
  });

  test("failure case 10: a retry after a lost reply repeats the same ID, fields and file", () => {
    const retriedRequests = [...result.serverPhotosById.values()].filter(
      (requests) => requests.length > 1,
    );

    expect(retriedRequests).not.toHaveLength(0);
    expect(retriedRequests).toEqual(
      retriedRequests.map((requests) => requests.map(() => requests[0])),
    );
  });

  test("every photo has the coordinates and time of its own shot", () => {
    const expected = serverPhotos.map((photo) => {
      const { position, takenAt, isFixOptional } = result.shots[photo.shotIndex];
      return isFixOptional && !photo.lat
        ? { takenAt }
        : { lat: `${position.lat}`, lng: `${position.lng}`, takenAt };
    });

    expect(serverPhotos).toMatchObject(expected);
  });

  test("every photo is listed once, in the report that it was taken for", async () => {
    const rows = await result.database.getAll(
      "SELECT reports.id AS reportId, value AS photoId FROM reports, json_each(document, '$.photoIds')",
    );

    expect(rows.map(({ reportId, photoId }) => [photoId, reportId]).sort()).toEqual(
      serverPhotos.map((photo) => [photo.id, result.shots[photo.shotIndex].reportId]).sort(),
    );
  });

  test("no upload, journal entry, held record or original remains", async () => {
    const rows = await result.database.getAll(
      `SELECT id FROM uploads UNION SELECT id FROM incomingPhotos
       UNION SELECT recordId FROM pendingEdits WHERE NOT isReady`,
    );

    expect(rows).toEqual([]);
    expect(result.services.files.listPaths(`${MEDIA_DIRECTORY}/originals`)).toEqual([]);
  });
});
