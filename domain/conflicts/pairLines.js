import { getLabelKey } from "../form/autocomplete";
import { getValueKey } from "./mergeSets";

/** Pair lines one to one, by each of keyFunctions in turn. An empty key pairs with nothing. */
function pairByKeys(firstLines, secondLines, keyFunctions) {
  const pairs = new Map();
  for (const getKey of keyFunctions) {
    const pairedLines = new Set(pairs.values());
    const candidatesByKey = new Map();
    for (const line of secondLines.filter((line) => !pairedLines.has(line))) {
      const key = getKey(line);
      if (key) candidatesByKey.set(key, [...(candidatesByKey.get(key) ?? []), line]);
    }
    for (const line of firstLines.filter((line) => !pairs.has(line))) {
      const candidate = candidatesByKey.get(getKey(line))?.shift();
      if (candidate) pairs.set(line, candidate);
    }
  }
  return pairs;
}

/**
 * Match the lines of a list field across its three versions. Returns one {base, local, server} per
 * line, in the server's order and then the phone's. A version that lacks the line is undefined.
 */
export function pairLines({ idKey, defaults, getName }, { base, local, server }) {
  const getId = (line) => line[idKey];
  const getNameKey = (line) => getLabelKey(getName?.({ ...defaults, ...line }) ?? "");
  const getContentKey = (line) => getValueKey({ ...defaults, ...line, [idKey]: null });
  const baseKeyFunctions = [
    getId,
    (line) => !getId(line) && getContentKey(line),
    (line) => !getId(line) && getNameKey(line),
  ];
  const basesByLocal = pairByKeys(local, base, baseKeyFunctions);
  const basesByServer = pairByKeys(server, base, baseKeyFunctions);
  const localsByBase = new Map([...basesByLocal].map(([line, baseLine]) => [baseLine, line]));
  // Unnamed lines with different IDs, such as two findings, stay apart even if they are equal.
  const addedLocalsByServer = pairByKeys(
    server.filter((line) => !basesByServer.has(line)),
    local.filter((line) => !basesByLocal.has(line)),
    [getId, (line) => (!getId(line) || getNameKey(line)) && getContentKey(line), getNameKey],
  );

  const serverVersions = server.map((line) => ({
    base: basesByServer.get(line),
    local: localsByBase.get(basesByServer.get(line)) ?? addedLocalsByServer.get(line),
    server: line,
  }));
  const pairedLocals = new Set(serverVersions.map((versions) => versions.local));
  const localVersions = local
    .filter((line) => !pairedLocals.has(line))
    .map((line) => ({ base: basesByLocal.get(line), local: line }));
  return [...serverVersions, ...localVersions];
}
