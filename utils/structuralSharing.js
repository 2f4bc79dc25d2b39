function isPlainObject(value) {
  return Object.prototype.toString.call(value) === "[object Object]";
}

function reuseUnchangedItems(previous, next) {
  const previousById = new Map(previous.filter((item) => item?.id).map((item) => [item.id, item]));
  const items = next.map((item, index) =>
    reuseUnchangedValues(previousById.get(item?.id) ?? previous[index], item),
  );
  const isUnchanged =
    items.length === previous.length && items.every((item, index) => item === previous[index]);
  return isUnchanged ? previous : items;
}

/** Get the entries of next with unchanged values reused, or null if both Maps are equal. */
function reuseUnchangedEntries(previous, next) {
  const entries = [...next].map(([key, value]) => [
    key,
    reuseUnchangedValues(previous.get(key), value),
  ]);
  const isUnchanged =
    next.size === previous.size &&
    entries.every(([key, value]) => previous.has(key) && previous.get(key) === value);
  return isUnchanged ? null : entries;
}

/**
 * Return a value equal to next in which every part that equals its counterpart in previous is that
 * same object, so that memoised components skip it. Array items are matched by id, else by index.
 */
export function reuseUnchangedValues(previous, next) {
  if (previous === next) {
    return previous;
  }
  if (Array.isArray(previous) && Array.isArray(next)) {
    return reuseUnchangedItems(previous, next);
  }
  if (previous instanceof Map && next instanceof Map) {
    const entries = reuseUnchangedEntries(previous, next);
    return entries ? new Map(entries) : previous;
  }
  if (isPlainObject(previous) && isPlainObject(next)) {
    const entries = reuseUnchangedEntries(
      new Map(Object.entries(previous)),
      new Map(Object.entries(next)),
    );
    return entries ? Object.fromEntries(entries) : previous;
  }
  return next;
}

export function isDeepEqual(first, second) {
  return reuseUnchangedValues(first, second) === first;
}
