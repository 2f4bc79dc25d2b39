import { isDeepEqual } from "../../utils/structuralSharing";
import { formatField, formatItems, formatLine } from "./formatFields";
import { getChildFields, getRootField } from "./recordFields";

// An entry is {key, label, text, photoIds}. Its key identifies it across versions of the record.

const getVisibleFields = (parentField, object) =>
  getChildFields(parentField, [object]).filter((field) => !field.isHidden);

/** A line's summary, followed by the texts and media that the summary leaves out. */
function describeLine(field, line, index, context) {
  const summary = formatLine(field, line, context);
  const lineFields = getVisibleFields(field, line).filter(({ key }) => line[key]?.length > 0);
  const details = lineFields.map((child) => {
    const value = line[child.key];
    if (child.kind === "set") return !child.isPhotoList && formatItems(child, value);
    return child.maxLength && !summary.includes(value) && `${child.label}: ${value}`;
  });
  return {
    key: `${field.key} ${line[field.idKey] ?? index}`,
    label: `${field.label} ${index + 1}`,
    text: [summary, ...details].filter(Boolean).join("\n"),
    photoIds: lineFields.filter((child) => child.isPhotoList).flatMap(({ key }) => line[key]),
  };
}

function describeObject(parentField, object, context) {
  return getVisibleFields(parentField, object).flatMap((field) => {
    const { key, kind, label, isPhotoList } = field;
    const value = object[key];
    if (kind === "lines")
      return value.map((line, index) => describeLine(field, line, index, context));
    if (kind === "object") return value ? describeObject(field, value, context) : [];
    const content = isPhotoList
      ? { photoIds: value }
      : { text: formatField(field, object, context) };
    return { key: label, label, ...content };
  });
}

function getEntriesByKey(tableName, record, context) {
  const entries = record
    ? [
        { key: "deletedAt", label: "Status", text: record.deletedAt ? "Deleted" : "" },
        ...describeObject(getRootField(tableName, record), record, context),
      ]
    : [];
  return new Map(entries.map((entry) => [entry.key, entry]));
}

function getContent(entry) {
  const { text = "", photoIds = [] } = entry ?? {};
  return text || photoIds.length > 0 ? { text, photoIds } : null;
}

/**
 * List two versions of a record side by side, in the user's words. Each row is {key, label, local,
 * server, isDifferent}, where a side is {text, photoIds}, or null if it is empty. See formatField
 * for context.
 */
export function compareRecords(tableName, localRecord, serverRecord, context) {
  const localEntries = getEntriesByKey(tableName, localRecord, context);
  const serverEntries = getEntriesByKey(tableName, serverRecord, context);
  const keys = new Set([...localEntries.keys(), ...serverEntries.keys()]);
  const rows = [...keys].map((key) => {
    const { label } = localEntries.get(key) ?? serverEntries.get(key);
    const local = getContent(localEntries.get(key));
    const server = getContent(serverEntries.get(key));
    return { key, label, local, server, isDifferent: !isDeepEqual(local, server) };
  });
  return rows.filter(({ local, server }) => local || server);
}
