const MAX_COMPLETION_COUNT = 6;

export function normalizeSpacing(text) {
  return text.trim().replace(/\s+/g, " ");
}

/** The key under which labels that differ only in case or spacing are equal. */
export function getLabelKey(label) {
  return normalizeSpacing(label).toLowerCase();
}

/** The first distinct `candidates` that contain `text`, or all of them once `text` equals one. */
export function filterCompletions(candidates, text) {
  const keys = candidates.map(getLabelKey);
  const searchKey = keys.includes(getLabelKey(text)) ? "" : getLabelKey(text);
  const matchingKeys = [...new Set(keys)].filter((key) => key !== "" && key.includes(searchKey));
  return matchingKeys
    .slice(0, MAX_COMPLETION_COUNT)
    .map((key) => normalizeSpacing(candidates[keys.indexOf(key)]));
}
