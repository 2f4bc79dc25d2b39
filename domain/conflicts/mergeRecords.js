import { filterFields } from "../../utils/filterFields";
import { isDeepEqual } from "../../utils/structuralSharing";
import { addDefaults, fillDefaults } from "../records/recordDefaults";
import { getValueKey, isSameValue, mergeSets, subtractItems } from "./mergeSets";
import { pairLines } from "./pairLines";
import { getChildFields, getRootField } from "./recordFields";

// Each function takes the `merge` in progress and a `node`: {field, path, base, local, server, line}.
// The three versions are the objects that hold the field, or the lines of a list. base is undefined
// without a common version. line is the {field, value} of the line that holds the field, if any.

const getValues = (field, owner) => field.keys.map((key) => owner[key] ?? null);

const isSameField = (field, first, second) =>
  isSameValue(getValues(field, first).map(getValueKey), getValues(field, second).map(getValueKey));

/** Compare the keys that `line` has, because a key that a stored line lacks is unchanged. */
const hasSameKeys = (line, otherLine) =>
  Object.keys(line).every((key) => isSameValue(line[key], otherLine[key]));

/** Record a conflict, and return its choice. An unanswered one leaves the server's version. */
function addConflict(merge, node, { type, options = [], suggestedChoice = null }) {
  // The ID changes with the server's value, so that no answer applies to an unseen value.
  const serverValue = type === "value" ? getValues(node.field, node.server) : node.server;
  const id = `${node.path}:${getValueKey(serverValue)}`;
  const choice = merge.choices[id] ?? suggestedChoice;
  merge.conflicts.push({ ...node, id, type, options: ["server", "local", ...options], choice });
  return choice ?? "server";
}

function addChange(merge, node, change) {
  if (!node.field.isHidden) merge.changes.push({ ...node, ...change });
}

/** Join two texts. If both continue baseText, it appears once. */
export function joinTexts(baseText, serverText, localText) {
  const hasCommonStart =
    baseText && [serverText, localText].every((text) => text.startsWith(baseText));
  return `${serverText.trimEnd()}\n${localText.slice(hasCommonStart ? baseText.length : 0).trim()}`;
}

function resolveValueConflict(merge, node) {
  const { field, base, local, server } = node;
  const { key, maxLength } = field;
  const filledSides = ["server", "local"].filter((side) => (node[side][key] ?? "") !== "");
  const joinedText =
    maxLength && filledSides.length === 2 && joinTexts(base?.[key], server[key], local[key]);
  const choice = addConflict(merge, node, {
    type: "value",
    options: joinedText && joinedText.length <= maxLength ? ["both"] : [],
    suggestedChoice: !base && filledSides.length === 1 ? filledSides[0] : null,
  });
  return choice === "both" ? { [key]: joinedText } : node[choice];
}

function selectVersion(merge, node) {
  const { field, base, local, server } = node;
  if (isSameField(field, local, server)) {
    return server;
  }
  const [side] = [
    base && isSameField(field, local, base) && "server",
    base && isSameField(field, server, base) && "local",
  ].filter(Boolean);
  if (side) {
    addChange(merge, node, { type: "value", side });
    return node[side];
  }
  return field.isHidden ? server : resolveValueConflict(merge, node);
}

function mergeValue(merge, node) {
  return filterFields(selectVersion(merge, node), (key) => node.field.keys.includes(key));
}

function mergeSet(merge, node) {
  const { key, maxCount = Infinity } = node.field;
  const [base, local, server] = [node.base, node.local, node.server].map(
    (owner) => owner?.[key] ?? [],
  );
  const items = mergeSets(base, local, server);
  if (items.length > maxCount) {
    return mergeValue(merge, node);
  }
  const itemsByAction = {
    added: { local: subtractItems(items, server), server: subtractItems(items, local) },
    removed: { local: subtractItems(server, items), server: subtractItems(local, items) },
  };
  for (const [action, itemsBySide] of Object.entries(itemsByAction)) {
    if (itemsBySide.local.length + itemsBySide.server.length > 0) {
      addChange(merge, node, { type: "items", action, itemsBySide });
    }
  }
  return { [key]: items };
}

function mergeNestedObject(merge, node) {
  const { key } = node.field;
  const [base, local, server] = [node.base?.[key], node.local[key], node.server[key]];
  return local && server
    ? { [key]: mergeObjects(merge, { ...node, base: base ?? undefined, local, server }) }
    : mergeValue(merge, node);
}

/** Merge a line that only one side has. Returns the resulting lines. */
function mergeUnpairedLine(merge, node) {
  const [side, otherSide] = node.local ? ["local", "server"] : ["server", "local"];
  if (!node.base) {
    addChange(merge, node, { type: "line", action: "added", side });
    return [node[side]];
  }
  if (hasSameKeys(node[side], node.base)) {
    addChange(merge, node, { type: "line", action: "removed", side: otherSide });
    return [];
  }
  return addConflict(merge, node, { type: "line" }) === side ? [node[side]] : [];
}

/** Merge a line that both sides have. Returns the resulting lines. */
function mergePairedLine(merge, node) {
  const { field, base, local, server } = node;
  const [localId, serverId] = [local[field.idKey], server[field.idKey]];
  const renamedLocal = { ...local, [field.idKey]: serverId };
  const isPairedByName = !base && (!localId || localId !== serverId);
  if (isPairedByName && field.canRepeat && !hasSameKeys(renamedLocal, server)) {
    const choice = addConflict(merge, node, { type: "line", options: ["both"] });
    return { server: [server], local: [local], both: [server, local] }[choice];
  }
  if (isPairedByName && localId && serverId) {
    merge.serverIdsByLocalId[localId] = serverId;
  }
  // Most lines are unchanged, and comparing them whole is faster than field by field.
  if (isDeepEqual(renamedLocal, server)) {
    return [server];
  }
  return [mergeObjects(merge, { ...node, line: { field, value: server } })];
}

function mergeLines(merge, node) {
  const { field } = node;
  const [base, local, server] = [node.base, node.local, node.server].map(
    (owner) => owner?.[field.key] ?? [],
  );
  const lines = pairLines(field, { base, local, server }).flatMap((versions, index) => {
    const lineId = (versions.server ?? versions.local)[field.idKey] ?? index;
    const lineNode = { field, path: `${node.path}.${lineId}`, ...versions };
    return versions.local && versions.server
      ? mergePairedLine(merge, lineNode)
      : mergeUnpairedLine(merge, lineNode);
  });
  return { [field.key]: lines.map((line) => fillDefaults(line, field.defaults)) };
}

const MERGERS_BY_KIND = {
  value: mergeValue,
  set: mergeSet,
  object: mergeNestedObject,
  lines: mergeLines,
};

function mergeObjects(merge, node) {
  const { base, server } = node;
  // The phone has never seen a key that its version lacks, so it has not changed it.
  const local = { ...server, ...base, ...node.local };
  const mergedFields = getChildFields(node.field, [local, server]).map((field) =>
    MERGERS_BY_KIND[field.kind](merge, {
      ...node,
      local,
      field,
      path: `${node.path}/${field.key}`,
    }),
  );
  return Object.assign({ ...server }, ...mergedFields);
}

/**
 * Merge two stored versions of a record of tableName, field by field and line by line. baseRecord
 * is their common version, or null. choices maps conflict IDs to one of the conflict's options:
 * "server", "local" or "both". Returns:
 *
 * - record: serverRecord with its defaults and the merged content.
 * - changes: what only one side changed, all of which record keeps.
 * - conflicts: what both changed, or one deleted and the other edited. Without baseRecord, every
 *   differing value is one. `choice` is null until it is answered.
 * - serverIdsByLocalId: the IDs of the lines that were paired by name.
 */
export function mergeRecords(tableName, { baseRecord, localRecord, serverRecord }, choices = {}) {
  const merge = { choices, changes: [], conflicts: [], serverIdsByLocalId: {} };
  const { reportType } = serverRecord;
  const record = mergeObjects(merge, {
    field: getRootField(tableName, serverRecord),
    path: "",
    base: baseRecord ? addDefaults(tableName, { reportType, ...baseRecord }) : undefined,
    local: localRecord,
    server: addDefaults(tableName, serverRecord),
  });
  const { changes, conflicts, serverIdsByLocalId } = merge;
  return { record, changes, conflicts, serverIdsByLocalId };
}
