// Immer recipes for a roof. `listKey` is "sections" or "landmarks".
import { createLandmarkLabel } from "./formatRoof";

/** Sets `fields` of the line with `id`, unless it has been removed. */
export function updateLine(roof, listKey, id, fields) {
  const line = roof[listKey].find((other) => other.id === id);
  if (line) Object.assign(line, fields);
}

export function removeLine(roof, listKey, id) {
  roof[listKey] = roof[listKey].filter((line) => line.id !== id);
}

/** Inserts `line` unless the list already has its ID. */
export function insertLine(roof, listKey, line, index = roof[listKey].length) {
  if (!roof[listKey].some(({ id }) => id === line.id)) roof[listKey].splice(index, 0, line);
}

/** Adds a landmark with the next label of its kind. */
export function addLandmark(roof, fields) {
  insertLine(roof, "landmarks", {
    ...fields,
    label: createLandmarkLabel(roof.landmarks, fields.kind),
  });
}
