import { LABELS } from "../../constants/catalog";
import { joinDetails } from "../measurements/formatQuantity";
import { formatArea, isApproximate } from "./formatRoof";
import { calculateTotalAreaSqM } from "./roofGeometry";

export const CONDITION_TONES = { good: "success", fair: "warning", poor: "error", failed: "error" };

/** "39,900 sq ft", or "approx. 39,900 sq ft" if one of `sections` was walked or traced. */
export function describeArea(sections, units) {
  const area = formatArea(calculateTotalAreaSqM(sections), units);
  return isApproximate(sections) ? `approx. ${area}` : area;
}

/** "TPO · 2016 · 39,900 sq ft" */
export function describeSection(section, units) {
  const { membraneType, installYear } = section;
  return joinDetails(
    LABELS.membraneType[membraneType],
    installYear,
    describeArea([section], units),
  );
}

/** Maps each section's ID to its condition in the first submitted one of `inspections` that rates it. */
export function getSectionConditions(inspections) {
  const ratings = inspections
    .filter(({ state }) => state !== "draft")
    .flatMap(({ sectionRatings }) => sectionRatings)
    .reverse();
  return Object.fromEntries(
    ratings
      .filter(({ condition }) => condition)
      .map(({ roofSectionId, condition }) => [roofSectionId, condition]),
  );
}

export function hasPinnableFinding({ findings }) {
  return findings.some(({ photoIds }) => photoIds.length > 0);
}
