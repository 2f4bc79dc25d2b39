import { createHash, randomUUID } from "node:crypto";

import { getEvictableFiles, setLocalFile } from "../../database/queries/uploads/localMedia";
import { getUpload } from "../../database/queries/uploads/uploads";
import { getRecord } from "../../database/records";
import { getConflictCopies } from "../../database/sync/conflictCopies";
import { countUnsyncedWork } from "../../database/sync/unsyncedWork";
import { createSyncClient } from "../support/createSyncClient";
import { createSyncedClient } from "../support/createSyncedClient";
import { buildInspection, buildPhoto, buildProject } from "../support/factories";

const ORIGINAL = Buffer.from("original bytes");
const report = buildInspection({ summary: "Latest", rev: 5 });
const photo = buildPhoto({ sha256: createHash("sha256").update(ORIGINAL).digest("hex") });

/** Sync, restore the server with backupRecords, and return the phone before its next sync. */
async function restoreServer(heldRecords, backupRecords = {}) {
  const client = await createSyncedClient(heldRecords);
  client.server.restoreBackup(backupRecords);
  return client;
}

/** One sync compares the records, and the next resends them. */
async function reconcile(client) {
  await client.syncOnce();
  await client.syncOnce();
}

async function storeFile({ services, database }, content) {
  const path = "media/photo.jpg";
  await services.files.writeBytes(path, content);
  await setLocalFile(database, photo.id, "full", { path, byteCount: content.length });
}

describe("a record that the server lacks", () => {
  test("is resent as a submission without notifications", async () => {
    const client = await restoreServer({ reports: [{ ...report, state: "locked" }] });

    await reconcile(client);

    expect(client.getPushedBodies()).toMatchObject([
      { isResent: true, inspection: { rev: 0, state: "submitted", summary: "Latest" } },
    ]);
  });

  test("is removed if a colleague wrote it", async () => {
    const client = await restoreServer({ reports: [{ ...report, authorId: randomUUID() }] });

    await reconcile(client);

    expect(await getRecord(client.database, "reports", report.id)).toBeNull();
    expect(client.getPushedBodies()).toEqual([]);
  });

  test("waits on the phone while its project is missing too", async () => {
    const client = await restoreServer({ reports: [report] });
    client.server.setState({ projects: [] });
    await reconcile(client);

    client.server.setState({ projects: [buildProject()] });
    await reconcile(client);

    expect(client.server.getRecord(report.id).summary).toBe("Latest");
  });
});

describe("a record of which the server has an earlier version", () => {
  const backup = { reports: [{ ...report, summary: "Earlier", rev: 2 }] };

  test("is brought up to date", async () => {
    const client = await restoreServer({ reports: [report] }, backup);

    await reconcile(client);

    expect(client.server.getRecord(report.id)).toMatchObject({ summary: "Latest", rev: 3 });
    expect(await getConflictCopies(client.database)).toEqual([]);
  });

  test("takes the lower revision if a colleague wrote it", async () => {
    const client = await restoreServer(
      { reports: [{ ...report, authorId: randomUUID() }] },
      backup,
    );

    await reconcile(client);

    expect(await getRecord(client.database, "reports", report.id)).toMatchObject({ rev: 2 });
  });

  test("does not overwrite a change since the restore that has the same revision", async () => {
    const client = await restoreServer({ reports: [report] }, backup);
    client.server.updateRecord(report.id, { summary: "Since the restore", rev: 5 });
    await client.editRecord("reports", report.id, { summary: "Unsent" });

    await reconcile(client);

    expect(client.server.getRecord(report.id).summary).toBe("Since the restore");
    expect(await getConflictCopies(client.database)).toMatchObject([
      { record: { summary: "Unsent" }, baseRecord: null },
    ]);
  });
});

describe("a file that the server lacks", () => {
  test.each([
    ["with its record", {}],
    ["without its record", { photos: [{ ...photo, remoteKey: null, sha256: null }] }],
    ["on its disk", { photos: [{ ...photo, isFileMissing: true }] }],
  ])("is queued when it was lost %s", async (_, backup) => {
    const client = await restoreServer({ photos: [photo] }, backup);
    await storeFile(client, ORIGINAL);

    await reconcile(client);

    expect(await getUpload(client.database, photo.id)).toMatchObject({
      state: "queued",
      fields: { lat: photo.lat, takenAt: photo.takenAt },
    });
  });

  test("is not replaced by a downloaded preview", async () => {
    const client = await restoreServer({ photos: [photo] });
    await storeFile(client, Buffer.from("preview bytes"));

    await reconcile(client);

    expect(await getUpload(client.database, photo.id)).toBeNull();
  });
});

describe("a 401 from the restored server", () => {
  async function refuseToken() {
    const client = await restoreServer({ photos: [photo] });
    await storeFile(client, ORIGINAL);
    client.server.setState({ unauthorizedCode: "token_invalid" });
    await expect(client.syncOnce()).rejects.toMatchObject({ status: 401 });
    return client;
  }

  test("makes the user's records unsynced work, which a sign-out keeps", async () => {
    const { database } = await refuseToken();

    expect((await countUnsyncedWork(database)).totalCount).toBe(1);
  });

  test("stops the eviction of the user's files", async () => {
    const { database } = await refuseToken();

    expect(await getEvictableFiles(database, "full")).toEqual([]);
  });
});

test("a process killed before any commit of the reconciliation loses and doubles nothing", async () => {
  const lostReport = buildInspection({ state: "locked", photoIds: [photo.id] });
  const heldRecords = { reports: [report, lostReport], photos: [photo] };
  const backup = { reports: [{ ...report, summary: "Earlier", rev: 2 }] };
  const outcomes = [];

  for (let commitIndex = 0, isKilled = true; isKilled; commitIndex += 1) {
    const client = await restoreServer(heldRecords, backup);
    const { services, server } = client;
    await storeFile(client, ORIGINAL);
    let remainingCount = commitIndex;
    const termination = new Promise((resolve) => {
      services.database.setStatementInterceptor((sql) => {
        remainingCount -= Number(sql === "COMMIT");
        if (remainingCount === -1) resolve(services.database.terminateConnections());
      });
    });
    await Promise.race([reconcile(client), termination]);
    isKilled = remainingCount < 0;
    services.database.setStatementInterceptor(null);
    services.database.terminateConnections();
    const restartedClient = await createSyncClient(services, server.createAccount());
    await reconcile(restartedClient);
    outcomes.push({
      revs: [report, lostReport, photo].map(({ id }) => server.getRecord(id).rev),
      summary: server.getRecord(report.id).summary,
      work: await countUnsyncedWork(restartedClient.database),
    });
  }

  const expected = { revs: [3, 1, 1], summary: "Latest", work: { uploadCount: 1, totalCount: 1 } };
  expect(outcomes.length).toBeGreaterThan(10);
  expect(outcomes).toMatchObject(outcomes.map(() => expected));
}, 60_000);
