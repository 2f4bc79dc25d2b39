import { formatCount, formatNumber, joinDetails } from "../measurements/formatQuantity";

export function formatItems({ formatItem, noun = "item" }, items) {
  return formatItem ? items.map(formatItem).sort().join(", ") : formatCount(items.length, noun);
}

/** Get the value of field in owner, a record or a line, in the user's words. "" if it is blank. */
export function formatField(field, owner, units) {
  const value = owner[field.key] ?? "";
  if (value.length === 0) return "";
  if (field.format) return field.format(value, { owner, units }) ?? "";
  if (Array.isArray(value)) return formatItems(field, value);
  if (typeof value === "boolean") return value ? "Yes" : "No";
  if (typeof value === "number") return formatNumber(value);
  return typeof value === "string" ? value : "Set";
}

function describeLine(field, storedLine) {
  const line = { ...field.defaults, ...storedLine };
  return field.describeLine?.(line) ?? { title: field.getName?.(line) || field.label };
}

export function getLineTitle(field, line) {
  return describeLine(field, line).title;
}

/** "Roofers · 6 people · 8 h each". */
export function formatLine(field, line) {
  const { title, value, subtitle } = describeLine(field, line);
  return joinDetails(title, value, subtitle);
}
