const isBlank = (value) => (value ?? "") === "";

/** Serialise value so that equal values have equal keys, whatever their key order or blank fields. */
export function getValueKey(value) {
  return JSON.stringify(isBlank(value) ? null : value, (_, item) =>
    item && typeof item === "object" && !Array.isArray(item)
      ? Object.fromEntries(
          Object.entries(item)
            .filter(([, fieldValue]) => !isBlank(fieldValue))
            .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1)),
        )
      : item,
  );
}

export const isSameValue = (first, second) => getValueKey(first) === getValueKey(second);

/** Get those of items that equal none of excludedItems. */
export function subtractItems(items, excludedItems) {
  const excludedKeys = new Set(excludedItems.map(getValueKey));
  return items.filter((item) => !excludedKeys.has(getValueKey(item)));
}

/** Apply to targetItems the additions and removals that turned baseItems into editedItems. */
export function mergeSets(baseItems, editedItems, targetItems) {
  if (isSameValue(baseItems, targetItems)) {
    return editedItems;
  }
  return [
    ...subtractItems(targetItems, subtractItems(baseItems, editedItems)),
    ...subtractItems(editedItems, [...baseItems, ...targetItems]),
  ];
}
