import { formatCount, formatNumber, joinDetails } from "../measurements/formatQuantity";

export function formatItems({ formatItem, noun = "item" }, items) {
  return formatItem ? items.map(formatItem).sort().join(", ") : formatCount(items.length, noun);
}

/**
 * Get the value of field in owner, a record or a line, in the user's words. "" if it is blank.
 * context is {units, sections, defects}: the user's unit system, and the project's roof sections
 * and defects.
 */
export function formatField(field, owner, context) {
  const value = owner[field.key] ?? "";
  if (value.length === 0) return "";
  if (field.format) return field.format(value, { owner, ...context }) ?? "";
  if (Array.isArray(value)) return formatItems(field, value);
  if (typeof value === "boolean") return value ? "Yes" : "No";
  if (typeof value === "number") return formatNumber(value);
  return typeof value === "string" ? value : "Set";
}

function describeLine(field, storedLine, context) {
  const line = { ...field.defaults, ...storedLine };
  return field.describeLine?.(line, context) ?? { title: field.getName?.(line) || field.label };
}

export function getLineTitle(field, line, context) {
  return describeLine(field, line, context).title;
}

/** "Roofers · 6 people · 8 h each". */
export function formatLine(field, line, context) {
  const { title, value, subtitle } = describeLine(field, line, context);
  return joinDetails(title, value, subtitle);
}
