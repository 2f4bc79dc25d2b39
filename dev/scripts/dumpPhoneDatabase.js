// Usage: node --require @babel/register dev/scripts/dumpPhoneDatabase.js
// Run once per release. It stores a phone database with each kind of unsynced work as SQL, which
// tests/database/migrations.test.js opens through every later migration.
import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import path from "node:path";

import { queueProblemReport } from "../../database/queries/problemReports";
import { version } from "../../package.json";
import { createSyncedClient, queuePhoto } from "../../tests/support/createSyncedClient";
import {
  buildAnalysisJob,
  buildComment,
  buildDailyReport,
  buildFinding,
  buildInspection,
  buildPhoto,
  buildTakeoff,
  buildVoiceNote,
  RECORD_TIME,
} from "../../tests/support/factories";
import { ROOT_DIRECTORY } from "./environment";

async function createUsedDatabase() {
  const photo = buildPhoto();
  const inspection = buildInspection({ findings: [buildFinding({ photoIds: [photo.id] })] });
  const takeoff = buildTakeoff();
  const { database, server, editRecord, syncOnce } = await createSyncedClient({
    reports: [inspection, takeoff, buildDailyReport({ state: "submitted" })],
    photos: [photo],
    voiceNotes: [buildVoiceNote({ parentId: inspection.id })],
    comments: [buildComment({ reportId: inspection.id })],
    analysisJobs: [buildAnalysisJob({ inspectionId: inspection.id })],
    notifications: [{ id: randomUUID(), createdAt: RECORD_TIME, readAt: null }],
  });
  await editRecord("reports", takeoff.id, { name: "Conflict copy" });
  server.updateRecord(takeoff.id, { name: "Server version" });
  await syncOnce();

  await editRecord("reports", inspection.id, { summary: "Unanswered mutation" });
  server.loseNextPushReply();
  await Promise.allSettled([syncOnce()]);
  await editRecord("reports", inspection.id, { summary: "Pending edit" });
  await queuePhoto(database, { caption: "Queued photo" });
  await queueProblemReport(database, { id: randomUUID(), text: "Queued problem report" });
  return database;
}

async function dumpRows(database, tableName) {
  const columns = await database.getAll(`PRAGMA table_info(${tableName})`);
  const values = columns.map(({ name }) => `quote(${name})`).join(" || ', ' || ");
  const rows = await database.getAll(`SELECT ${values} AS literals FROM ${tableName}`);
  return rows.map(({ literals }) => `INSERT INTO ${tableName} VALUES (${literals})`);
}

async function writeDump() {
  const database = await createUsedDatabase();
  const { user_version: userVersion } = await database.getFirst("PRAGMA user_version");
  const statements = [`PRAGMA user_version = ${userVersion}`];
  // Triggers come after the rows, so that loading the dump does not fire them.
  const schema = await database.getAll(
    "SELECT * FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY type != 'table', rowid",
  );
  for (const { type, name, sql } of schema) {
    statements.push(sql, ...(type === "table" ? await dumpRows(database, name) : []));
  }
  const outputPath = path.join(ROOT_DIRECTORY, `tests/fixtures/phoneDatabases/${version}.sql`);
  writeFileSync(outputPath, statements.map((statement) => `${statement};\n`).join(""));
}

writeDump();
