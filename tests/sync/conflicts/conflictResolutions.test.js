import { randomUUID } from "node:crypto";

import { getConflicts } from "../../../database/sync/conflicts";
import { insertLocalRecord } from "../../../database/sync/localEdits";
import { getReport } from "../../../database/queries/reports/reports";
import { countUnsyncedWork } from "../../../database/sync/unsyncedWork";
import { mergeRecords } from "../../../domain/conflicts/mergeRecords";
import { applyResolution, getConflictDetails } from "../../../sync/conflicts/conflictResolutions";
import { buildErrorReply } from "../../support/createFakeServer";
import {
  buildComment,
  buildDailyReport,
  buildInspection,
  buildPhoto,
  buildUser,
  RECORD_TIME,
} from "../../support/factories";
import { createSyncedClient } from "../../support/createSyncedClient";

const FIRST_PHOTO_ID = randomUUID();
const SECOND_PHOTO_ID = randomUUID();

const user = buildUser();

async function syncToConflict(client) {
  await client.syncOnce();
  client.server.connectPhone(client.services);
  const [{ id }] = await getConflicts(client.database);
  return getConflictDetails(client.database, id, user);
}

/** Resolve the client's conflict, with `choice` as the answer to each question of Combine. */
async function resolveAndSync(client, resolution, choice) {
  const { id, tableName, versions } = await syncToConflict(client);
  const conflicts = versions ? mergeRecords(tableName, versions).conflicts : [];
  const draftId = await applyResolution(client.database, id, resolution, {
    user,
    createId: randomUUID,
    choices: Object.fromEntries(conflicts.map((conflict) => [conflict.id, choice])),
  });
  await client.syncOnce();
  return draftId;
}

function rejectPushes({ services }) {
  services.http.addRoute("POST /sync", () => buildErrorReply(403, "forbidden"));
}

describe("a duplicate daily report", () => {
  const buildCrewLine = (trade) => ({ id: randomUUID(), trade, headcount: 4, hours: 8 });

  async function createClientWithDuplicate(serverFields, localFields) {
    const client = await createSyncedClient();
    client.server.putRecords({ reports: [buildDailyReport(serverFields)] });
    await insertLocalRecord(client.database, "reports", buildDailyReport(localFields));
    return client;
  }

  test("merges into the existing draft with the content of both, without repeated lines", async () => {
    const client = await createClientWithDuplicate(
      { workCompleted: "Tear-off", crew: [buildCrewLine("Roofer")], photoIds: [FIRST_PHOTO_ID] },
      {
        workCompleted: "Insulation",
        crew: [buildCrewLine("Roofer"), buildCrewLine("Labourer")],
        photoIds: [SECOND_PHOTO_ID],
      },
    );

    await resolveAndSync(client, "combine", "both");

    expect(client.server.listRecords("dailyReport")).toMatchObject([
      {
        workCompleted: "Tear-off\nInsulation",
        crew: [{ trade: "Roofer" }, { trade: "Labourer" }],
        photoIds: [FIRST_PHOTO_ID, SECOND_PHOTO_ID],
      },
    ]);
  });

  test("offers no merge while the existing report is submitted", async () => {
    const client = await createClientWithDuplicate(
      { state: "submitted" },
      { workCompleted: "Insulation" },
    );

    expect((await syncToConflict(client)).resolutions).toEqual([]);
  });
});

describe("combining a report that two phones edited", () => {
  const crew = [{ id: randomUUID(), trade: "Roofers", headcount: 6, hours: 8 }];
  const report = buildDailyReport({ crew, isRoofWatertight: true });
  const delay = { id: randomUUID(), cause: "material", minutes: 45, note: "" };
  const serverChanges = { crew: [{ ...crew[0], headcount: 8 }], isRoofWatertight: false };

  async function createClientWithEdits(localChanges, changes = serverChanges) {
    const client = await createSyncedClient({ reports: [report] });
    await client.editRecord("reports", report.id, localChanges);
    client.server.updateRecord(report.id, changes);
    return client;
  }

  test("keeps the edits of both in the same record", async () => {
    const client = await createClientWithEdits({ delays: [delay] });

    await resolveAndSync(client, "combine");

    expect(client.server.listRecords("dailyReport")).toMatchObject([
      { id: report.id, ...serverChanges, delays: [delay] },
    ]);
  });

  test("is refused while a question is unanswered", async () => {
    const client = await createClientWithEdits({ crew: [{ ...crew[0], headcount: 7 }] });

    await expect(resolveAndSync(client, "combine")).rejects.toThrow("has no answer");
  });

  test("restores a draft that the other phone deleted", async () => {
    const client = await createClientWithEdits({ delays: [delay] }, { deletedAt: RECORD_TIME });

    await resolveAndSync(client, "combine");

    expect(client.server.getRecord(report.id)).toMatchObject({ deletedAt: null, delays: [delay] });
  });

  test("knows the common version of an edit made after a lost reply", async () => {
    const client = await createSyncedClient({ reports: [report] });
    await client.editRecord("reports", report.id, { workCompleted: "Tear-off" });
    client.server.setState({ lostPushReplyCount: 1 });
    await expect(client.syncOnce()).rejects.toMatchObject({ code: "offline" });
    await client.editRecord("reports", report.id, { delays: [delay] });
    client.server.updateRecord(report.id, serverChanges);

    await resolveAndSync(client, "combine");

    expect(client.server.getRecord(report.id)).toMatchObject({ ...serverChanges, delays: [delay] });
  });

  test("asks about each difference of a copy that has no base version", async () => {
    const client = await createClientWithEdits({ delays: [delay] });
    await client.syncOnce();
    await client.database.run(
      "UPDATE conflictCopies SET document = json_remove(document, '$.baseRecord', '$.editedAt')",
    );

    await resolveAndSync(client, "combine", "local");

    expect(client.server.getRecord(report.id)).toMatchObject({
      crew,
      isRoofWatertight: true,
      delays: [delay],
    });
  });
});

test("combining a photo's copy restores a photo that a colleague deleted", async () => {
  const photo = buildPhoto();
  const client = await createSyncedClient({ photos: [photo] });
  await client.editRecord("photos", photo.id, { caption: "Mine" });
  client.server.updateRecord(photo.id, { deletedAt: RECORD_TIME });

  await resolveAndSync(client, "combine");

  expect(client.server.getRecord(photo.id)).toMatchObject({ caption: "Mine", deletedAt: null });
});

describe("a rejected report", () => {
  const report = buildInspection({ summary: "Synced" });

  async function createClientWithUnsentReport() {
    const client = await createSyncedClient();
    await insertLocalRecord(client.database, "reports", report);
    await insertLocalRecord(client.database, "comments", buildComment({ reportId: report.id }));
    rejectPushes(client);
    return client;
  }

  test("returns to the server's version when it is discarded", async () => {
    const client = await createSyncedClient({ reports: [report] });
    await client.editRecord("reports", report.id, { summary: "Refused" });
    rejectPushes(client);

    await resolveAndSync(client, "discard");

    expect(await getReport(client.database, report.id)).toMatchObject({
      summary: "Synced",
      isPending: false,
    });
  });

  test("is discarded with its unsent comments", async () => {
    const client = await createClientWithUnsentReport();

    await resolveAndSync(client, "discard");

    expect((await countUnsyncedWork(client.database)).totalCount).toBe(0);
  });

  test("takes its unsent comments to the new draft", async () => {
    const client = await createClientWithUnsentReport();

    const draftId = await resolveAndSync(client, "keepAsDraft");

    expect(client.server.listRecords("comment")).toMatchObject([{ reportId: draftId }]);
  });

  test("is sent with its comments on a retry", async () => {
    const client = await createClientWithUnsentReport();

    await resolveAndSync(client, "retry");

    expect(client.server.listRecords("comment")).toMatchObject([{ reportId: report.id }]);
  });
});
