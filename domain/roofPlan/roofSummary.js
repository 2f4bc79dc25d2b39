import { LABELS } from "../../constants/catalog";
import { joinDetails } from "../measurements/formatQuantity";
import { formatAreaSum, isApproximate } from "./formatRoof";
import { calculateNetAreaSqM } from "./roofGeometry";

export const CONDITION_TONES = { good: "success", fair: "warning", poor: "error", failed: "error" };

function describeNetArea(sections, countedSections, units) {
  const areasSqM = countedSections.map((section) => calculateNetAreaSqM(sections, section));
  const area = formatAreaSum(areasSqM, units);
  return isApproximate(countedSections) ? `approx. ${area}` : area;
}

/** "39,900 sq ft", or "approx. 39,900 sq ft" if one of a roof's `sections` was walked or traced. */
export function describeArea(sections, units) {
  return describeNetArea(sections, sections, units);
}

export function describeSectionArea(sections, section, units) {
  return describeNetArea(sections, [section], units);
}

/** "TPO · 2016 · 39,900 sq ft" */
export function describeSection(sections, section, units) {
  const { membraneType, installYear } = section;
  return joinDetails(
    LABELS.membraneType[membraneType],
    installYear,
    describeSectionArea(sections, section, units),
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

/** Maps each section's ID to its condition in `report`. Only an inspection has ratings. */
export function getReportConditions({ sectionRatings = [] }) {
  return Object.fromEntries(
    sectionRatings.map(({ roofSectionId, condition }) => [roofSectionId, condition]),
  );
}

export function hasPinnableFinding({ findings }) {
  return findings.some(({ photoIds }) => photoIds.length > 0);
}
