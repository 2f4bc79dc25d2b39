import { countUnsyncedWork } from "../../database/sync/unsyncedWork";
import { getUpload } from "../../database/queries/uploads/uploads";
import { openSession } from "../../sync/session/openSession";
import { acceptUploads } from "../support/acceptUploads";
import { buildErrorReply } from "../support/createFakeServer";
import { createSyncedClient, queuePhoto } from "../support/createSyncedClient";
import { buildInspection, buildUser } from "../support/factories";

test("an upload and an API request carry the app's version", async () => {
  const { services, server, database, syncOnce } = await createSyncedClient();
  const photo = await queuePhoto(database);
  await services.files.writeBytes(`${photo.id}.jpg`, Uint8Array.of(1));
  acceptUploads({ services, server });
  await syncOnce();

  const session = await openSession(services, buildUser());
  await session.media.start();
  await session.media.waitUntilIdle();
  await session.close();

  const expectedHeaders = { "X-App-Version": services.system.getDeviceInfo().appVersion };
  expect(services.http.getRequests("POST /media")).toMatchObject([{ headers: expectedHeaders }]);
  expect(services.http.getRequests("POST /sync")).toMatchObject([{ headers: expectedHeaders }]);
});

test("a 426 leaves an edit pending, and the next accepted sync pushes it", async () => {
  const inspection = buildInspection();
  const { services, server, database, editRecord, syncOnce } = await createSyncedClient({
    reports: [inspection],
  });
  await editRecord("reports", inspection.id, { summary: "Edited" });
  services.http.addRoute("*", () => buildErrorReply(426, "update_required"));

  await expect(syncOnce()).rejects.toMatchObject({ code: "update_required" });
  expect(await countUnsyncedWork(database)).toMatchObject({ editCount: 1, rejectedCount: 0 });

  server.connectPhone(services);
  await syncOnce();
  expect(server.getRecord(inspection.id)).toMatchObject({ summary: "Edited" });
});

test("uploads that a 426 paused continue once a sync succeeds", async () => {
  const { services, server, database } = await createSyncedClient();
  const photo = await queuePhoto(database);
  await services.files.writeBytes(`${photo.id}.jpg`, Uint8Array.of(1));
  services.http.addRoute("*", () => buildErrorReply(426, "update_required"));
  const session = await openSession(services, buildUser());
  await session.start({});
  await session.media.waitUntilIdle();
  await session.syncEngine.requestSync();
  expect(await getUpload(database, photo.id)).toMatchObject({ state: "queued", attemptCount: 0 });

  server.connectPhone(services);
  acceptUploads({ services, server });
  await session.syncEngine.requestSync();
  await session.media.waitUntilIdle();
  await session.close();

  expect(await getUpload(database, photo.id)).toBeNull();
});
