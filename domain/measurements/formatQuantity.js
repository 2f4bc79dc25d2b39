import { LABELS } from "../../constants/catalog";

const QUANTITY_PATTERN =
  /\d (sq ft|ft|mi|m²|m|km\/h|km|mph|°[CF]|squares?|each|years?|h|min|s|[KMG]B|[AP]M)(?!\w)/g;

/** Rounds halves away from zero after dropping floating-point error, as the server does. */
export function roundNumber(value, fractionDigits) {
  const scale = 10 ** fractionDigits;
  return (Math.sign(value) * Math.round(Number((Math.abs(value) * scale).toFixed(4)))) / scale;
}

/** "12,975" or "42.54": grouped thousands and no trailing zeros. */
export function formatNumber(value, maxFractionDigits = 2) {
  const [integerPart, fractionPart] = String(roundNumber(value, maxFractionDigits)).split(".");
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ",");
  return fractionPart ? `${groupedPart}.${fractionPart}` : groupedPart;
}

/** "1 photo" or "3 photos". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "6 ft" or "1,105 sq ft", where `unit` is a key of LABELS.unit, or null. */
export function formatQuantity(qty, unit) {
  return unit ? `${formatNumber(qty)} ${LABELS.unit[unit]}` : formatNumber(qty);
}

/** "640 KB", "9.6 MB" or "1.2 GB". */
export function formatByteCount(byteCount) {
  if (byteCount >= 1e9) return `${formatNumber(byteCount / 1e9, 1)} GB`;
  if (byteCount >= 1e6) return `${formatNumber(byteCount / 1e6, 1)} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
}

/** Replaces the spaces within each quantity in `text`, such as "58 ft", by no-break spaces. */
export function bindUnits(text) {
  return text.replace(QUANTITY_PATTERN, (quantity) => quantity.replace(/ /g, "\u00a0"));
}

/** Joins the truthy `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(" · ");
}
