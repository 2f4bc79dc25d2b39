import { insertIncomingPhoto } from "../../../database/queries/incomingPhotos";
import { upsertRecords } from "../../../database/records";
import { loadUnsentFiles } from "../../../sync/session/deletedAccount";
import { getSessionRegistry } from "../../../sync/session/sessionRegistry";
import { createSignedInPhone } from "../../support/createSignedInPhone";
import { buildUser } from "../../support/factories";

const path = "media/interrupted";
const user = buildUser();

describe.each([
  ["photo", (database) => insertIncomingPhoto(database, { id: "a", path })],
  ["recording", (database) => upsertRecords(database, "incomingRecordings", [{ id: "a", path }])],
])("a %s whose save did not finish", (_, insertRow) => {
  let services;

  beforeEach(async () => {
    ({ services } = await createSignedInPhone());
    const registry = getSessionRegistry(services);
    const session = await registry.acquireSession(user);
    await insertRow(session.database);
    await registry.releaseSession(session);
  });

  test("is an unsent file", async () => {
    const { uri } = await services.camera.takePicture();
    await services.files.moveIn(uri, path);

    expect((await loadUnsentFiles(services, user.id)).paths).toEqual([path]);
  });

  test("is not listed if its file was never written", async () => {
    expect((await loadUnsentFiles(services, user.id)).paths).toEqual([]);
  });
});
