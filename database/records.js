const MAX_ROWS_PER_INSERT = 200;

// "defaults" fills the keys that a record omits. The type of a default also selects the column's
// encoding: an array is stored as JSON and a boolean as 0 or 1.
const TABLES = {
  projects: { columnNames: ["id", "name", "status", "document"] },
  reports: {
    columnNames: [
      "id",
      "reportType",
      "projectId",
      "authorId",
      "state",
      "submittedAt",
      "deletedAt",
      "rev",
      "document",
    ],
  },
  photos: {
    columnNames: [
      "id",
      "projectId",
      "parentType",
      "parentId",
      "authorId",
      "source",
      "lat",
      "lng",
      "accuracyM",
      "headingDeg",
      "isLocationMocked",
      "takenAt",
      "remoteKey",
      "width",
      "height",
      "sha256",
      "receivedAt",
      "caption",
      "markup",
      "planLat",
      "planLng",
      "beforePhotoId",
      "deletedAt",
      "rev",
    ],
    defaults: { isLocationMocked: false, caption: "", markup: [], rev: 0 },
  },
  voiceNotes: {
    columnNames: [
      "id",
      "projectId",
      "parentType",
      "parentId",
      "authorId",
      "durationSec",
      "remoteKey",
      "transcript",
      "transcriptState",
      "createdAt",
    ],
  },
  incomingRecordings: { columnNames: ["id", "document"] },
  comments: {
    columnNames: ["id", "projectId", "reportId", "authorId", "text", "createdAt", "rev"],
    defaults: { rev: 0 },
  },
  analysisJobs: { columnNames: ["id", "projectId", "inspectionId", "rev", "document"] },
  authors: { columnNames: ["id", "name"] },
  preferences: { columnNames: ["id", "rev", "document"] },
  conflictCopies: { columnNames: ["id", "tableName", "recordId", "projectId", "document"] },
  notifications: { columnNames: ["id", "createdAt", "document"] },
  problemReports: { columnNames: ["id", "document"] },
};

function encodeValue(value) {
  if (typeof value === "boolean") {
    return Number(value);
  }
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

function encodeRecord({ columnNames, defaults = {} }, record) {
  return columnNames.map((columnName) =>
    columnName === "document"
      ? JSON.stringify(record)
      : encodeValue(record[columnName] ?? defaults[columnName] ?? null),
  );
}

/** Convert a row of tableName to its record. A table without a document keeps joined columns. */
export function decodeRow(tableName, row) {
  if ("document" in row) {
    return JSON.parse(row.document);
  }
  const record = { ...row };
  for (const [columnName, defaultValue] of Object.entries(TABLES[tableName].defaults ?? {})) {
    if (typeof defaultValue === "boolean") {
      record[columnName] = row[columnName] === 1;
    } else if (Array.isArray(defaultValue)) {
      record[columnName] = JSON.parse(row[columnName]);
    }
  }
  return record;
}

/** Get the records of tableName that match clauses, for example "WHERE projectId = ?". */
export async function selectRecords(database, tableName, clauses = "", parameters = []) {
  const rows = await database.getAll(`SELECT * FROM ${tableName} ${clauses}`, parameters);
  return rows.map((row) => decodeRow(tableName, row));
}

/** Get the records with these IDs, in no particular order. */
export function getRecords(database, tableName, recordIds) {
  return selectRecords(database, tableName, "WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(recordIds),
  ]);
}

/** Get one record, or null if tableName has no row with recordId. */
export async function getRecord(database, tableName, recordId) {
  const [record = null] = await selectRecords(database, tableName, "WHERE id = ?", [recordId]);
  return record;
}

/**
 * Insert or overwrite records without marking them for a push. An unchanged row is not written, so
 * it notifies no listener.
 */
export function upsertRecords(database, tableName, records) {
  const table = TABLES[tableName];
  const rowPlaceholders = `(${table.columnNames.map(() => "?").join()})`;
  const updatedColumnNames = table.columnNames.filter((columnName) => columnName !== "id");
  const storedValues = `(${updatedColumnNames.join()})`;
  const newValues = `(${updatedColumnNames.map((columnName) => `excluded.${columnName}`).join()})`;

  return database.runTransaction(async (transaction) => {
    for (let offset = 0; offset < records.length; offset += MAX_ROWS_PER_INSERT) {
      const batch = records.slice(offset, offset + MAX_ROWS_PER_INSERT);
      await transaction.run(
        `INSERT INTO ${tableName} (${table.columnNames.join()})
         VALUES ${batch.map(() => rowPlaceholders).join()}
         ON CONFLICT (id) DO UPDATE SET ${storedValues} = ${newValues}
         WHERE ${storedValues} IS NOT ${newValues}`,
        batch.flatMap((record) => encodeRecord(table, record)),
      );
    }
  });
}

export function deleteRecord(database, tableName, recordId) {
  return database.run(`DELETE FROM ${tableName} WHERE id = ?`, [recordId]);
}
