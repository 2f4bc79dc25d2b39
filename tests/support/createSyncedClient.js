import { insertLocalRecord, updateLocalRecord } from "../../database/sync/localEdits";
import { insertUpload } from "../../database/queries/uploads/uploads";
import { createSignedInPhone } from "./createSignedInPhone";
import { createSyncClient } from "./createSyncClient";
import { buildPhoto } from "./factories";

/** Create a sync client of a fake server. The options are createSignedInPhone's. */
export async function createSyncedClient(options) {
  const { services, server } = await createSignedInPhone(options);
  const client = await createSyncClient(services, server.createAccount());
  return {
    ...client,
    server,
    editRecord: (tableName, recordId, changes) =>
      updateLocalRecord(client.database, tableName, recordId, (record) => {
        Object.assign(record, changes);
      }),
    getPushedBodies: () => services.http.getRequests("POST /sync").map(({ body }) => body),
  };
}

/** Store a new photo with its row in the upload queue, and return it. */
export async function queuePhoto(database, fields) {
  const photo = buildPhoto({ remoteKey: null, ...fields });
  await insertLocalRecord(database, "photos", photo);
  await insertUpload(database, {
    id: photo.id,
    projectId: photo.projectId,
    mediaType: "photo",
    state: "queued",
    path: `${photo.id}.jpg`,
    mimeType: "image/jpeg",
    byteCount: 1,
    fields: {},
  });
  return photo;
}
