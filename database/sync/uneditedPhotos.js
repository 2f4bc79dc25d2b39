import { getRecordType } from "../../domain/records/recordTypes";
import { COLUMN_NAMES } from "../tables";

function formatLiteral(value) {
  if (value === null || typeof value === "number") return String(value);
  return `'${Array.isArray(value) ? JSON.stringify(value) : value}'`;
}

function buildDefaultCondition([key, defaultValue]) {
  const value = COLUMN_NAMES.photos.includes(key) ? key : `addedFields ->> '${key}'`;
  return `(${value} IS NULL OR ${value} IS ${formatLiteral(defaultValue)})`;
}

const conditions = Object.entries(getRecordType("photos", {}).newRecordFields).map(
  buildDefaultCondition,
);

/** Selects the photos whose first push is pending and whose editable fields all have defaults. */
export const UNEDITED_PHOTO_IDS = `SELECT id FROM pendingEdits CROSS JOIN photos ON id = recordId
  WHERE rev = 0 AND ${conditions.join(" AND ")}`;
