import { getRecordType } from "../records/recordTypes";
import { FIELD_RULES } from "./fieldRules";

// A record's identity and workflow are not content: a merge leaves the server's values.
const UNMERGED_KEYS = ["id", "projectId", "reportType", "state", "submittedAt", "deletedAt"];

/** Convert a key such as "claimNumber" to "Claim number". */
function formatKey(key) {
  const words = key.replace(/[A-Z]/g, " $&").toLowerCase();
  return words[0].toUpperCase() + words.slice(1);
}

function inferKind({ defaults, nestedDefaults }, key) {
  if (nestedDefaults?.[key]) {
    return Array.isArray(defaults[key]) ? "lines" : "object";
  }
  return key.endsWith("Ids") ? "set" : "value";
}

/** Get the field that stands for a whole record of tableName: the root for getChildFields. */
export function getRootField(tableName, record) {
  const { key, defaults, nestedDefaults, getEditableFields } = getRecordType(tableName, record);
  return {
    defaults,
    nestedDefaults,
    fields: FIELD_RULES[key],
    getKeys: (object) =>
      Object.keys(getEditableFields(object)).filter((name) => !UNMERGED_KEYS.includes(name)),
  };
}

/**
 * Get the fields of objects, which are versions of parentField's record, object or line. Each is
 * its rule from FIELD_RULES, completed from the record's descriptor.
 */
export function getChildFields(parentField, objects) {
  const { fields: rules = {}, getKeys = Object.keys, idKey } = parentField;
  const linkedKeys = Object.values(rules).flatMap((rule) => rule.linkedKeys ?? []);
  const keys = new Set([...Object.keys(rules), ...objects.flatMap((object) => getKeys(object))]);
  return [...keys]
    .filter((key) => key !== idKey && !linkedKeys.includes(key))
    .map((key) => ({
      key,
      keys: [key, ...(rules[key]?.linkedKeys ?? [])],
      kind: inferKind(parentField, key),
      label: formatKey(key),
      idKey: "id",
      defaults: parentField.nestedDefaults?.[key] ?? {},
      ...rules[key],
    }));
}
