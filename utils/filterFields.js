/** Copy the fields of object for which isIncluded(key, value) is true. */
export function filterFields(object, isIncluded) {
  return Object.fromEntries(
    Object.entries(object).filter(([key, value]) => isIncluded(key, value)),
  );
}
