import { DEFECT_TYPES, LABELS } from "../constants/catalog";

export const CATEGORIES = Object.keys(LABELS.category);

export function createFinding(fields) {
  return {
    defectType: null,
    severity: null,
    note: "",
    roofSection: "",
    qty: null,
    unit: null,
    recommendation: "",
    photoIds: [],
    voiceNoteIds: [],
    source: "inspector",
    observationId: null,
    aiRegion: null,
    ...fields,
  };
}

export function findDefectType(defectTypeId) {
  return DEFECT_TYPES.find((defectType) => defectType.id === defectTypeId);
}

export function getFindingTitle(finding) {
  return findDefectType(finding.defectType)?.label ?? LABELS.category[finding.category];
}

export function countBySeverity(findings) {
  const counts = { high: 0, medium: 0, low: 0 };
  for (const { severity } of findings) {
    if (severity) counts[severity] += 1;
  }
  return counts;
}

/** Returns "has_findings", "no_issues" or "unchecked". */
export function getSectionState(inspection, category) {
  if (inspection.findings.some((finding) => finding.category === category)) return "has_findings";
  return inspection.noIssueCategories.includes(category) ? "no_issues" : "unchecked";
}

export function getCategoriesInState(inspection, sectionState) {
  return CATEGORIES.filter((category) => getSectionState(inspection, category) === sectionState);
}
