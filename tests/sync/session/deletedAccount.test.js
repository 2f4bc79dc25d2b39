import { insertIncomingPhoto } from "../../../database/queries/photos/incomingPhotos";
import { upsertRecords } from "../../../database/records";
import { createMediaPaths } from "../../../sync/media/mediaPaths";
import { eraseUser, loadUnsentFiles } from "../../../sync/session/deletedAccount";
import { getSessionRegistry } from "../../../sync/session/sessionRegistry";
import { createSignedInPhone } from "../../support/createSignedInPhone";
import { queuePhoto } from "../../support/createSyncedClient";
import { buildUser, PROJECT_ID, RECORD_TIME } from "../../support/factories";

const user = buildUser();
const mediaPaths = createMediaPaths(`media/${user.id}`);
const PHOTO_PATH = mediaPaths.getOriginalPath("photo");
const RECORDER_PATH = "Audio/recording.aac";
const VOICE_NOTE_PATH = mediaPaths.getAttachmentPath("recording", "aac");
const FILE_BYTES = new Uint8Array(1000);

let services;

beforeEach(async () => {
  ({ services } = await createSignedInPhone());
});

async function writeToDatabase(write) {
  const registry = getSessionRegistry(services);
  const session = await registry.acquireSession(user);
  const result = await write(session.database);
  await registry.releaseSession(session);
  return result;
}

function registerPhoto(uri) {
  const metadata = { source: "camera", takenAt: RECORD_TIME };
  const photo = { id: "photo", uri, path: PHOTO_PATH, metadata, target: { projectId: PROJECT_ID } };
  return writeToDatabase((database) => insertIncomingPhoto(database, photo));
}

function registerRecording() {
  const target = { projectId: PROJECT_ID, reportId: "report", reportType: "inspection" };
  const recording = { ...target, id: "recording", path: RECORDER_PATH, createdAt: RECORD_TIME };
  return writeToDatabase((database) => upsertRecords(database, "incomingRecordings", [recording]));
}

const loadUnsentPaths = async () => (await loadUnsentFiles(services, user.id)).paths;

describe("after a crash during a save", () => {
  test("a photo that is still in the camera's cache is an unsent file", async () => {
    await registerPhoto(services.files.createCacheFile(FILE_BYTES));

    expect(await loadUnsentPaths()).toEqual([PHOTO_PATH]);
  });

  test("a photo that has left the camera's cache is an unsent file", async () => {
    const uri = services.files.createCacheFile(FILE_BYTES);
    await registerPhoto(uri);
    await services.files.moveIn(uri, PHOTO_PATH);

    expect(await loadUnsentPaths()).toEqual([PHOTO_PATH]);
  });

  test.each([RECORDER_PATH, VOICE_NOTE_PATH])(
    "a recording at %s is an unsent file",
    async (path) => {
      await registerRecording();
      await services.files.writeBytes(path, FILE_BYTES);

      expect(await loadUnsentPaths()).toEqual([VOICE_NOTE_PATH]);
    },
  );

  test("a recording whose file was never written is not an unsent file", async () => {
    await registerRecording();

    expect(await loadUnsentPaths()).toEqual([]);
  });

  test("a recording that was offered is erased with its user", async () => {
    await registerRecording();
    await services.files.writeBytes(RECORDER_PATH, FILE_BYTES);
    await loadUnsentFiles(services, user.id);

    await eraseUser(services, user.id);

    expect(services.files.listPaths()).toEqual([]);
  });
});

test("an upload whose file is missing is not an unsent file", async () => {
  const photo = await writeToDatabase(queuePhoto);
  await services.files.writeBytes(`${photo.id}.jpg`, FILE_BYTES);
  await writeToDatabase(queuePhoto);

  expect(await loadUnsentPaths()).toEqual([`${photo.id}.jpg`]);
});
