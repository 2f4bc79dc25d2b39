import { randomUUID } from "node:crypto";

import { getRefusedMoveCount, movePhotos } from "../../../database/queries/photos/photoMoves";
import { getUpload } from "../../../database/queries/uploads/uploads";
import { getRecord } from "../../../database/records";
import { getConflicts } from "../../../database/sync/conflicts";
import { applyChanges } from "../../../sync/records/pullChanges";
import { buildErrorReply } from "../../support/createFakeServer";
import { createSyncedClient, queuePhoto } from "../../support/createSyncedClient";
import {
  buildInspection,
  buildPhoto,
  buildProject,
  buildUser,
  COLLEAGUE_ID,
  PROJECT_ID,
} from "../../support/factories";

const target = buildProject({ id: randomUUID(), name: "Dock 4" });
const photo = buildPhoto();
const draft = buildInspection({ photoIds: [photo.id] });

const createClient = (records) =>
  createSyncedClient({ projects: [buildProject(), target], photos: [photo], ...records });
const movePhoto = ({ database }, id = photo.id) =>
  movePhotos(database, buildUser(), [id], target.id);

test("moves a photo's count and queued file with it", async () => {
  const client = await createClient();
  const { id } = await queuePhoto(client.database);

  await movePhoto(client, id);

  expect(await getUpload(client.database, id)).toMatchObject({ projectId: target.id });
  expect(await client.database.getAll("SELECT photoCount FROM photoCounts")).toEqual([
    { photoCount: 1 },
    { photoCount: 1 },
  ]);
});

test.each([
  ["referenced", { reports: [draft] }],
  ["not_author", { photos: [{ ...photo, authorId: COLLEAGUE_ID }] }],
])("refuses a move as %s", async (reason, records) => {
  const move = await movePhoto(await createClient(records));

  expect(move).toEqual({ movedIds: [], rejectionReasons: [reason] });
});

test("pushes the removal from a draft before the move", async () => {
  const client = await createClient({ reports: [draft] });
  await client.editRecord("photos", photo.id, { caption: "Drain" });
  await client.editRecord("reports", draft.id, { photoIds: [] });
  await movePhoto(client);

  await client.syncOnce();

  expect(client.getPushedBodies()).toMatchObject([{ inspection: {} }, { photo: {} }]);
});

test("merges a move with a caption from another phone", async () => {
  const client = await createClient();
  await movePhoto(client);
  client.server.updateRecord(photo.id, { caption: "Drain" });

  await client.syncOnce();

  expect(client.server.getRecord(photo.id)).toMatchObject({
    projectId: target.id,
    caption: "Drain",
  });
});

test("returns a photo that a colleague has put in a report meanwhile", async () => {
  const client = await createClient();
  await movePhoto(client);
  client.services.http.addRoute("POST /sync", () =>
    buildErrorReply(409, "invalid_state", { photo }),
  );

  await client.syncOnce();

  expect(await getRecord(client.database, "photos", photo.id)).toMatchObject({
    projectId: PROJECT_ID,
  });
  expect(await getConflicts(client.database)).toEqual([]);
  expect(await getRefusedMoveCount(client.database)).toBe(1);
});

test.each([
  ["removes a photo that has left", 1, null],
  ["keeps a photo that has returned since", 0, expect.objectContaining({ projectId: PROJECT_ID })],
])("a pulled move %s", async (_, revOffset, expectedRecord) => {
  const { database } = await createClient();
  const move = { id: photo.id, targetProjectId: target.id, rev: photo.rev + revOffset };

  await applyChanges(database, { movedPhotos: [move] });

  expect(await getRecord(database, "photos", photo.id)).toEqual(expectedRecord);
});
