import { filterFields } from "../../utils/filterFields";
import { isDeepEqual } from "../../utils/structuralSharing";
import { getRecordType } from "./recordTypes";

// A field that a stored record lacks has a value that this phone does not know. Screens see its
// default, but the default is never stored or pushed, so the server keeps the value that it has.

/** Add a copy of each of defaults that object lacks. Returns object itself if it lacks none. */
export function fillDefaults(object, defaults) {
  const missingKeys = Object.keys(defaults).filter((key) => object[key] === undefined);
  if (missingKeys.length === 0) {
    return object;
  }
  const missingFields = filterFields(defaults, (key) => missingKeys.includes(key));
  return { ...object, ...JSON.parse(JSON.stringify(missingFields)) };
}

function mapNestedObjects(value, mapObject) {
  return Array.isArray(value) ? value.map(mapObject) : value && mapObject(value);
}

/** Give a record of tableName, and each of its lines, the defaults of the fields that it lacks. */
export function addDefaults(tableName, storedRecord) {
  const type = getRecordType(tableName, storedRecord);
  if (!type) {
    return storedRecord;
  }
  const record = { ...fillDefaults(storedRecord, type.defaults) };
  for (const [key, defaults] of Object.entries(type.nestedDefaults)) {
    record[key] = mapNestedObjects(record[key], (object) => fillDefaults(object, defaults));
  }
  return record;
}

function omitDefaults(object, storedObject, defaults) {
  const unchangedKeys = Object.keys(defaults).filter(
    (key) => storedObject[key] === undefined && isDeepEqual(object[key], defaults[key]),
  );
  return unchangedKeys.length === 0
    ? object
    : filterFields(object, (key) => !unchangedKeys.includes(key));
}

/** Reverse addDefaults on an edited record: omit each default that the edit left as it was. */
export function omitUnchangedDefaults(tableName, editedRecord, storedRecord) {
  const { nestedDefaults } = getRecordType(tableName, storedRecord);
  const defaults = addDefaults(tableName, { reportType: storedRecord.reportType });
  const record = { ...omitDefaults(editedRecord, storedRecord, defaults) };
  for (const key of Object.keys(nestedDefaults).filter((key) => storedRecord[key])) {
    const storedObjects = [storedRecord[key]].flat();
    const storedObjectsById = new Map(storedObjects.map((object) => [object.id, object]));
    record[key] = mapNestedObjects(record[key], (object) =>
      omitDefaults(object, storedObjectsById.get(object.id) ?? object, nestedDefaults[key]),
    );
  }
  return record;
}
