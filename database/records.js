import { addDefaults } from "../domain/records/recordDefaults";
import { getRecordType } from "../domain/records/recordTypes";
import { filterFields } from "../utils/filterFields";
import { COLUMN_NAMES } from "./tables";

const MAX_ROWS_PER_INSERT = 200;

// The type of a column's default selects its encoding: an array is JSON, and a boolean 0 or 1.
const getDefaults = (tableName, record) => getRecordType(tableName, record)?.defaults ?? {};

function encodeValue(value) {
  if (typeof value === "boolean") {
    return Number(value);
  }
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

function encodeRecord(tableName, record) {
  const columnNames = COLUMN_NAMES[tableName];
  const defaults = getDefaults(tableName, record);
  const isAddedField = (key) => key in defaults && !columnNames.includes(key);
  return columnNames.map((columnName) => {
    switch (columnName) {
      case "document":
        return JSON.stringify(record);
      case "addedFields":
        return JSON.stringify(filterFields(record, isAddedField));
      default:
        return encodeValue(record[columnName] ?? defaults[columnName] ?? null);
    }
  });
}

function decodeStoredRow(tableName, { document, addedFields = "{}", ...record }) {
  if (document) {
    return JSON.parse(document);
  }
  for (const [key, defaultValue] of Object.entries(getDefaults(tableName, record))) {
    if (key in record && typeof defaultValue === "boolean") {
      record[key] = record[key] === 1;
    } else if (key in record && Array.isArray(defaultValue)) {
      record[key] = JSON.parse(record[key]);
    }
  }
  return Object.assign(record, JSON.parse(addedFields));
}

/** Convert a row of tableName to its record. A table without a document keeps joined columns. */
export function decodeRow(tableName, row) {
  return addDefaults(tableName, decodeStoredRow(tableName, row));
}

/** Get the records of tableName that match clauses, for example "WHERE projectId = ?". */
export async function selectRecords(database, tableName, clauses = "", parameters = []) {
  const rows = await database.getAll(`SELECT * FROM ${tableName} ${clauses}`, parameters);
  return rows.map((row) => decodeRow(tableName, row));
}

/** Get one record, or null if tableName has no row with recordId. */
export async function getRecord(database, tableName, recordId) {
  const [record = null] = await selectRecords(database, tableName, "WHERE id = ?", [recordId]);
  return record;
}

/**
 * Get the records with these IDs as they are stored, without defaults, in no particular order. Code
 * that pushes a record or writes it back reads it this way.
 */
export async function getStoredRecords(database, tableName, recordIds) {
  const rows = await database.getAll(
    `SELECT * FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(recordIds)],
  );
  return rows.map((row) => decodeStoredRow(tableName, row));
}

export async function getStoredRecord(database, tableName, recordId) {
  const [record = null] = await getStoredRecords(database, tableName, [recordId]);
  return record;
}

/**
 * Insert or overwrite records without marking them for a push. An unchanged row is not written, so
 * it notifies no listener.
 */
export function upsertRecords(database, tableName, records) {
  const columnNames = COLUMN_NAMES[tableName];
  const rowPlaceholders = `(${columnNames.map(() => "?").join()})`;
  const updatedColumnNames = columnNames.filter((columnName) => columnName !== "id");
  const storedValues = `(${updatedColumnNames.join()})`;
  const newValues = `(${updatedColumnNames.map((columnName) => `excluded.${columnName}`).join()})`;

  return database.runTransaction(async (transaction) => {
    for (let offset = 0; offset < records.length; offset += MAX_ROWS_PER_INSERT) {
      const batch = records.slice(offset, offset + MAX_ROWS_PER_INSERT);
      await transaction.run(
        `INSERT INTO ${tableName} (${columnNames.join()})
         VALUES ${batch.map(() => rowPlaceholders).join()}
         ON CONFLICT (id) DO UPDATE SET ${storedValues} = ${newValues}
         WHERE ${storedValues} IS NOT ${newValues}`,
        batch.flatMap((record) => encodeRecord(tableName, record)),
      );
    }
  });
}

export function deleteRecord(database, tableName, recordId) {
  return database.run(`DELETE FROM ${tableName} WHERE id = ?`, [recordId]);
}
