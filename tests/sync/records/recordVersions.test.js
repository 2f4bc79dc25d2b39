import { getPhotos, getReportsWithPhotos } from "../../../database/queries/photos/photos";
import { getProject } from "../../../database/queries/projects";
import { setSetting } from "../../../database/queries/settings";
import { deleteRecord, getRecord, upsertRecords } from "../../../database/records";
import { insertConflictCopy } from "../../../database/sync/conflictCopies";
import { deleteSyncedRecords } from "../../../database/sync/unsyncedWork";
import { COLUMN_NAMES } from "../../../database/tables";
import { getRecordType, RECORD_TYPES } from "../../../domain/records/recordTypes";
import { filterFields } from "../../../utils/filterFields";
import { createSyncClient } from "../../support/createSyncClient";
import { createSyncedClient } from "../../support/createSyncedClient";
import {
  buildFinding,
  buildInspection,
  buildPhoto,
  buildTakeoff,
  buildVoiceNote,
  PROJECT_ID,
} from "../../support/factories";

const omitField = (record, omittedKey) => filterFields(record, (key) => key !== omittedKey);

const reopenClient = ({ services, server }) => createSyncClient(services, server.createAccount());

/** Open the client's database as the first start after an update that adds a type or a field. */
async function updateApp(client) {
  await setSetting(client.database, "knownFields", []);
  return reopenClient(client);
}

test.each(RECORD_TYPES)("the table of $key can store a field without a column", ({ tableName }) => {
  expect(["document", "addedFields"]).toContain(COLUMN_NAMES[tableName].at(-1));
});

describe("an update of the app", () => {
  test("pulls the records that the earlier version skipped", async () => {
    const takeoff = buildTakeoff();
    const client = await createSyncedClient({ reports: [takeoff] });
    await deleteRecord(client.database, "reports", takeoff.id);

    const { database, syncOnce } = await updateApp(client);
    await syncOnce();

    expect(await getRecord(database, "reports", takeoff.id)).toEqual(takeoff);
  });

  test("pulls a field of a record whose rev is unchanged", async () => {
    const inspection = buildInspection({ claimNumber: "C-1" });
    const client = await createSyncedClient({ reports: [inspection] });
    await upsertRecords(client.database, "reports", [omitField(inspection, "claimNumber")]);

    const { database, syncOnce } = await updateApp(client);
    await syncOnce();

    expect(await getRecord(database, "reports", inspection.id)).toEqual(inspection);
  });

  test("still shows a project as synced before that pull", async () => {
    const { database } = await updateApp(await createSyncedClient());

    expect(await getProject(database, PROJECT_ID)).toMatchObject({ hasSynced: true });
  });

  test("indexes the photos of the stored reports again", async () => {
    const photo = buildPhoto();
    const inspection = buildInspection({ findings: [buildFinding({ photoIds: [photo.id] })] });
    const client = await createSyncedClient({ reports: [inspection], photos: [photo] });
    await client.database.run("DELETE FROM reportPhotos");
    await setSetting(client.database, "reportPhotoTriggers", "");

    const { database } = await reopenClient(client);

    expect(await getReportsWithPhotos(database, [photo.id])).toEqual([inspection]);
  });
});

test("a restart without an update pulls nothing again", async () => {
  const client = await createSyncedClient({ reports: [buildTakeoff()] });
  const pullCount = client.services.http.getRequests("GET /sync").length;

  await (await reopenClient(client)).syncOnce();

  expect(client.services.http.getRequests("GET /sync")).toHaveLength(pullCount);
});

describe("a photo field that has only a default", () => {
  const { defaults } = getRecordType("photos", {});
  const photo = buildPhoto();

  beforeEach(() => {
    defaults.exposureCount = 1;
  });

  afterEach(() => {
    delete defaults.exposureCount;
  });

  test("reads as its default until it has a value", async () => {
    const { database } = await createSyncedClient({ photos: [photo] });

    expect(await getPhotos(database, [photo.id])).toMatchObject([{ exposureCount: 1 }]);
  });

  test("is stored without a migration", async () => {
    const { database, editRecord } = await createSyncedClient({ photos: [photo] });

    await editRecord("photos", photo.id, { exposureCount: 3 });

    expect(await getPhotos(database, [photo.id])).toMatchObject([{ exposureCount: 3 }]);
  });

  test("is left out of the push of another field's edit", async () => {
    const client = await createSyncedClient({ photos: [photo] });
    client.services.http.addRoute("POST /sync", ({ body }) => ({
      body: { appliedRev: 2, photo: { ...body.photo, rev: 2 } },
    }));

    await client.editRecord("photos", photo.id, { caption: "North drain" });
    await client.syncOnce();

    expect(client.getPushedBodies()[0].photo).toEqual({ ...photo, caption: "North drain" });
  });
});

test("an edit keeps the fields of a report that this version does not know", async () => {
  const findings = [buildFinding({ laterField: "line value" })];
  const inspection = buildInspection({ laterField: "value", findings });
  const { database, editRecord } = await createSyncedClient();
  await upsertRecords(database, "reports", [inspection]);

  await editRecord("reports", inspection.id, { summary: "Edited" });

  expect(await getRecord(database, "reports", inspection.id)).toEqual({
    ...inspection,
    summary: "Edited",
  });
});

test.each([
  ["a pending edit", (client, report) => client.editRecord("reports", report.id, { summary: "x" })],
  [
    "a conflict copy",
    ({ database }, report) =>
      insertConflictCopy(database, {
        tableName: "reports",
        localRecord: report,
        serverRecord: report,
        code: "rev_conflict",
      }),
  ],
])("deleting a project's synced rows keeps only the media of %s", async (_name, createWork) => {
  const [photo, otherPhoto, voiceNote] = [buildPhoto(), buildPhoto(), buildVoiceNote()];
  const finding = buildFinding({ photoIds: [photo.id], voiceNoteIds: [voiceNote.id] });
  const inspection = buildInspection({ findings: [finding] });
  const client = await createSyncedClient({
    reports: [inspection],
    photos: [photo, otherPhoto],
    voiceNotes: [voiceNote],
  });
  await createWork(client, inspection);

  await deleteSyncedRecords(client.database, [PROJECT_ID]);

  expect(
    await client.database.getAll("SELECT id FROM photos UNION ALL SELECT id FROM voiceNotes"),
  ).toEqual([{ id: photo.id }, { id: voiceNote.id }]);
});
