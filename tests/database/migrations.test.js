import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { getConflicts } from "../../database/sync/conflicts";
import { MIGRATIONS } from "../../database/migrations";
import { openDatabase } from "../../database/openDatabase";
import { getPendingUploads } from "../../database/queries/uploads/uploads";
import { getReports } from "../../database/queries/reports/reports";
import { getReportType } from "../../domain/records/reportTypes";
import { countUnsyncedWork } from "../../database/sync/unsyncedWork";
import { applyResolution } from "../../sync/conflicts/conflictResolutions";
import { getDatabaseName, openSession } from "../../sync/session/openSession";
import { acceptUploads } from "../support/acceptUploads";
import { createFakeServices } from "../support/createFakeServices";
import { createSyncedClient } from "../support/createSyncedClient";
import { buildUser, PROJECT_ID, USER_ID } from "../support/factories";
import { createFakeDatabaseService } from "../support/fakes/database";

// dev/scripts/dumpPhoneDatabase.js writes one dump per release.
const DUMP_DIRECTORY = path.join(__dirname, "../fixtures/phoneDatabases");
const NEXT_MIGRATIONS = [...MIGRATIONS, "CREATE TABLE warranties (id TEXT)"];

const getSchema = (database) => database.getAll("SELECT sql FROM sqlite_schema ORDER BY name");

test("applies only the migrations that a database lacks", async () => {
  const databaseService = createFakeDatabaseService();
  await openDatabase(databaseService, "test.db");

  const database = await openDatabase(databaseService, "test.db", NEXT_MIGRATIONS);

  expect(await database.getAll("SELECT * FROM warranties")).toEqual([]);
});

test("runs a migration that failed halfway again from its start", async () => {
  const databaseService = createFakeDatabaseService();
  const failingMigrations = [...MIGRATIONS, `${NEXT_MIGRATIONS.at(-1)}; DROP TABLE missing`];
  await expect(openDatabase(databaseService, "test.db", failingMigrations)).rejects.toThrow(
    "no such table",
  );
  databaseService.terminateConnections();

  const database = await openDatabase(databaseService, "test.db", NEXT_MIGRATIONS);

  expect(await database.getAll("SELECT * FROM warranties")).toEqual([]);
});

test("refuses a database of a newer release", async () => {
  const databaseService = createFakeDatabaseService();
  await openDatabase(databaseService, "test.db", NEXT_MIGRATIONS);

  await expect(openDatabase(databaseService, "test.db")).rejects.toThrow("is newer");
});

const RELEASED_REPORT_TYPES = ["inspection", "daily_report", "takeoff"].map(getReportType);

describe.each(readdirSync(DUMP_DIRECTORY))("the stored database %s", (fileName) => {
  async function openStoredDatabase() {
    const services = createFakeServices();
    const connection = await services.database.open(getDatabaseName(USER_ID));
    await connection.execAsync(readFileSync(path.join(DUMP_DIRECTORY, fileName), "utf8"));
    return createSyncedClient({ services, hasSynced: false });
  }

  test("migrates to the schema of a new install", async () => {
    const { database } = await openStoredDatabase();

    const newDatabase = await openDatabase(createFakeDatabaseService(), "new.db");
    expect(await getSchema(database)).toEqual(await getSchema(newDatabase));
  });

  test("keeps its unsynced work", async () => {
    const { database } = await openStoredDatabase();

    expect(await countUnsyncedWork(database)).toMatchObject({
      editCount: 1,
      uploadCount: 1,
      problemCount: 1,
    });
    expect(await getConflicts(database)).toMatchObject([{ record: { name: "Conflict copy" } }]);
  });

  test("pushes its pending edits", async () => {
    const { server, syncOnce } = await openStoredDatabase();

    await syncOnce();

    expect(server.listRecords("inspection")).toMatchObject([{ summary: "Pending edit" }]);
    expect(server.listRecords("photo")).toMatchObject([{ caption: "Queued photo" }]);
  });

  test.each(RELEASED_REPORT_TYPES)(
    "reads its $key with every field",
    async ({ reportType, defaults }) => {
      const { database } = await openStoredDatabase();

      const [report] = await getReports(database, reportType, PROJECT_ID);

      expect(Object.keys(report)).toEqual(expect.arrayContaining(Object.keys(defaults)));
    },
  );

  test("lets its inspections supersede earlier findings before any sync", async () => {
    const { database } = await openStoredDatabase();

    expect(await getReports(database, "inspection", PROJECT_ID)).toMatchObject([
      { supersedesEarlierFindings: true },
    ]);
  });

  test("reads its conflict copy with every field", async () => {
    const { database } = await openStoredDatabase();

    expect(await getConflicts(database)).toMatchObject([{ record: { reopenReason: "" } }]);
  });

  test("pulls its projects from the start", async () => {
    const { services, syncOnce } = await openStoredDatabase();

    await syncOnce();

    expect(services.http.getRequests("GET /sync")[0].query).toMatchObject({ since: 0 });
  });

  test("pushes its conflict copy once the user keeps it", async () => {
    const { database, server, services, syncOnce } = await openStoredDatabase();
    const [conflict] = await getConflicts(database);

    const options = { user: buildUser(), createId: services.createId };
    await applyResolution(database, conflict.id, "keepAsDraft", options);
    await syncOnce();

    expect(server.listRecords("takeoff")).toMatchObject([{ name: "Conflict copy" }]);
  });

  test("uploads its queued file", async () => {
    const { database, server, services, syncOnce } = await openStoredDatabase();
    const [upload] = await getPendingUploads(database);
    await services.files.writeBytes(upload.path, Uint8Array.of(1));
    acceptUploads({ services, server });
    await syncOnce();

    const session = await openSession(services, buildUser());
    await session.media.start();
    await session.media.waitUntilIdle();
    await session.close();

    expect(server.getRecord(upload.id)).toMatchObject({ remoteKey: upload.id });
    expect(await getPendingUploads(database)).toEqual([]);
  });
});
