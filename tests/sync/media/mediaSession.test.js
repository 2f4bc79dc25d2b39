import { randomUUID } from "node:crypto";

import { updatePhoto } from "../../../database/queries/photos/photoEdits";
import { insertProject } from "../../../database/queries/projects";
import { getRecord } from "../../../database/records";
import { buildFieldProject } from "../../../domain/records/projectType";
import { runBackgroundUploads } from "../../../sync/media/runBackgroundUploads";
import { getSessionRegistry } from "../../../sync/session/sessionRegistry";
import { loadAccount, removeAccount } from "../../../sync/session/storedAccount";
import { acceptUploads } from "../../support/acceptUploads";
import { advanceTime, createFix } from "../../support/createMediaHarness";
import { createSignedInPhone } from "../../support/createSignedInPhone";
import { buildUser, COLLEAGUE_ID, PROJECT_ID, USER_ID } from "../../support/factories";

let services;
let server;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ services, server } = await createSignedInPhone());
  acceptUploads({ services, server });
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

const getUploadedIds = () => services.http.getRequests("POST /media").map(({ body }) => body.id);

async function startSession() {
  const session = await getSessionRegistry(services).acquireSession(
    (await loadAccount(services)).user,
  );
  await session.start({ onSyncStatus() {} });
  await advanceTime();
  return session;
}

async function capturePhotoOffline(session, projectId = PROJECT_ID) {
  services.network.setIsOnline(false);
  const { photoId } = await session.media.capturePhoto({
    takePicture: services.camera.takePicture,
    reading: { fix: createFix() },
    target: { projectId },
  });
  await advanceTime();
  return photoId;
}

test("failure case 3: editing a caption elsewhere changes neither coordinates nor time", async () => {
  const session = await startSession();
  const photoId = await capturePhotoOffline(session);
  const { lat, lng, takenAt } = await getRecord(session.database, "photos", photoId);
  await advanceTime(3_600_000);
  services.location.emitFix({ lat: 42.5, lng: -88.5 });

  await updatePhoto(session.database, session.user, photoId, { caption: "North drain" });
  services.network.setIsOnline(true);
  await advanceTime(10_000);

  expect(server.getRecord(photoId)).toMatchObject({ caption: "North drain", lat, lng, takenAt });
});

describe("failure case 14: sign-out with a queued photo", () => {
  let photoId;

  beforeEach(async () => {
    const session = await startSession();
    photoId = await capturePhotoOffline(session);
    await removeAccount(services, USER_ID);
    await getSessionRegistry(services).destroySession(session, { shouldKeepUnsyncedWork: true });
    services.network.setIsOnline(true);
  });

  test("nothing uploads while nobody is signed in", async () => {
    await runBackgroundUploads(services);
    await advanceTime(60_000);

    expect(getUploadedIds()).toEqual([]);
  });

  test("another user can neither read nor upload it", async () => {
    await createSignedInPhone({ services, user: buildUser({ id: COLLEAGUE_ID }) });

    const session = await startSession();

    expect(await getRecord(session.database, "photos", photoId)).toBeNull();
    expect(getUploadedIds()).toEqual([]);
  });

  test("it uploads when the same user signs in again", async () => {
    await createSignedInPhone({ services, server, hasSynced: false });

    await startSession();

    expect(getUploadedIds()).toEqual([photoId]);
  });
});

describe("runBackgroundUploads", () => {
  async function queuePhotoAndCloseApp() {
    const session = await startSession();
    const photoId = await capturePhotoOffline(session);
    await getSessionRegistry(services).releaseSession(session);
    services.network.setIsOnline(true);
    return photoId;
  }

  test("uploads with the stored token while the app is closed", async () => {
    const photoId = await queuePhotoAndCloseApp();

    await runBackgroundUploads(services);

    expect(services.http.getRequests("POST /media")).toMatchObject([
      { body: { id: photoId }, headers: { Authorization: `Bearer token-of-${USER_ID}` } },
    ]);
  });

  test("pushes a project that was created offline, and then uploads its photo", async () => {
    const session = await startSession();
    services.network.setIsOnline(false);
    const project = buildFieldProject(session.user, { id: randomUUID(), name: "Dock 4" });
    await insertProject(session.database, project);
    const photoId = await capturePhotoOffline(session, project.id);
    await getSessionRegistry(services).releaseSession(session);
    services.network.setIsOnline(true);

    await runBackgroundUploads(services);

    expect(getUploadedIds()).toEqual([photoId]);
  });

  test("shares the open app's queue, so that no file is sent twice", async () => {
    const photoId = await capturePhotoOffline(await startSession());

    services.network.setIsOnline(true);
    await runBackgroundUploads(services);

    expect(getUploadedIds()).toEqual([photoId]);
  });

  test("failure case 13: a locked keychain leaves the user signed in", async () => {
    await queuePhotoAndCloseApp();
    jest
      .spyOn(services.secureStorage, "getItem")
      .mockRejectedValue(new Error("keychain is locked"));

    await runBackgroundUploads(services);

    expect(getUploadedIds()).toEqual([]);
    expect(await loadAccount(services)).not.toBeNull();
  });
});
