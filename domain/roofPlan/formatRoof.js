import { LABELS } from "../../constants/catalog";
import { METERS_PER_FOOT } from "../../constants/units";
import {
  formatCount,
  formatNumber,
  formatQuantity,
  joinDetails,
} from "../measurements/formatQuantity";

const LETTER_COUNT = 26;

const LANDMARK_NOUNS = {
  drain: ["drain"],
  rooftop_unit: ["rooftop unit"],
  hatch: ["hatch", "hatches"],
  skylight: ["skylight"],
  other: ["other", "other"],
};

const LANDMARK_LABEL_PREFIXES = { rooftop_unit: "RTU-", other: "Landmark " };

/** Returns "A" to "Z", then "AA", for the section at `index`. */
export function getSectionLetter(index) {
  const prefix = index < LETTER_COUNT ? "" : getSectionLetter(Math.floor(index / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode("A".charCodeAt(0) + (index % LETTER_COUNT));
}

/** Returns "A · Warehouse", or "Section A" for a section without a name. */
export function getSectionTitle(sections, section) {
  const letter = getSectionLetter(sections.findIndex(({ id }) => id === section.id));
  return section.name.trim() ? joinDetails(letter, section.name.trim()) : `Section ${letter}`;
}

export function getLandmarkTitle({ kind, label }) {
  return label.trim() || LABELS.landmarkKind[kind];
}

/** Tests whether the area of any of `sections` was walked or traced. */
export function isApproximate(sections) {
  return sections.some(({ outlineSource }) => outlineSource !== "measured");
}

/** "39,900 sq ft" or "3,707 m²". Each area is rounded first, so that a total matches its rows. */
export function formatAreaSum(areasSqM, units) {
  const [unit, sqMPerUnit] = units === "metric" ? ["sq_m", 1] : ["sq_ft", METERS_PER_FOOT ** 2];
  const total = areasSqM.reduce((sum, areaSqM) => sum + Math.round(areaSqM / sqMPerUnit), 0);
  return formatQuantity(total, unit);
}

export function formatArea(areaSqM, units) {
  return formatAreaSum([areaSqM], units);
}

/** "952 ft" or "290 m". */
export function formatPerimeter(lengthM, units) {
  return units === "metric"
    ? formatQuantity(Math.round(lengthM), "m")
    : formatQuantity(Math.round(lengthM / METERS_PER_FOOT), "ft");
}

/** `180'`, `42'6"` or "12.5 m". */
export function formatSideLength(lengthM, units) {
  if (units === "metric") return formatQuantity(lengthM, "m");
  const inchCount = Math.round((lengthM / METERS_PER_FOOT) * 12);
  const inches = inchCount % 12 > 0 ? `${inchCount % 12}"` : "";
  return `${formatNumber(Math.floor(inchCount / 12))}'${inches}`;
}

/** "3 drains, 1 hatch", or "" without landmarks. */
export function describeLandmarks(landmarks) {
  return Object.entries(LANDMARK_NOUNS)
    .map(([kind, nouns]) => [landmarks.filter((landmark) => landmark.kind === kind).length, nouns])
    .filter(([count]) => count > 0)
    .map(([count, nouns]) => formatCount(count, ...nouns))
    .join(", ");
}

/** Returns the next label in the series of `kind`, such as "RTU-3" or "Drain 2". */
export function createLandmarkLabel(landmarks, kind) {
  const prefix = LANDMARK_LABEL_PREFIXES[kind] ?? `${LABELS.landmarkKind[kind]} `;
  const numbers = landmarks
    .filter(({ label }) => label.startsWith(prefix))
    .map(({ label }) => Number(label.slice(prefix.length)))
    .filter(Number.isSafeInteger);
  return `${prefix}${Math.max(0, ...numbers) + 1}`;
}
