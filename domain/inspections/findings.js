import { DEFECT_TYPES, LABELS } from "../../constants/catalog";
import { SEVERITIES_DESCENDING } from "../../constants/severity";
import { fillDefaults } from "../records/recordDefaults";
import { FINDING_DEFAULTS } from "../records/reportTypes";
import { attachPhotos } from "../reports/reportPhotos";

export const CATEGORIES = Object.keys(LABELS.category);

export function createFinding(fields) {
  return fillDefaults(fields, FINDING_DEFAULTS);
}

/** A blank finding is discarded when its screen closes, so it leaves No issues in place. */
function withdrawNoIssues(inspection, finding) {
  if (isBlankFinding(finding)) return;
  inspection.noIssueCategories = inspection.noIssueCategories.filter(
    (category) => category !== finding.category,
  );
}

/** Adds `finding` to an immer draft of an inspection, once. It replaces its defect's other answer. */
export function insertFinding(inspection, finding, index = inspection.findings.length) {
  if (inspection.findings.some(({ id }) => id === finding.id)) return;
  if (finding.defectId) {
    const otherIndex = inspection.findings.findIndex(
      ({ defectId }) => defectId === finding.defectId,
    );
    if (otherIndex >= 0) removeFinding(inspection, otherIndex);
    inspection.resolvedDefectIds = inspection.resolvedDefectIds.filter(
      (id) => id !== finding.defectId,
    );
  }
  inspection.findings.splice(index, 0, finding);
  inspection.photoIds = inspection.photoIds.filter((id) => !finding.photoIds.includes(id));
  withdrawNoIssues(inspection, finding);
}

/** Assigns `changes` to a finding of an immer draft of an inspection, if it still exists. */
export function changeFinding(inspection, findingId, changes) {
  const finding = inspection.findings.find(({ id }) => id === findingId);
  if (finding) withdrawNoIssues(inspection, Object.assign(finding, changes));
}

/** Reverses insertFinding. Photos that no other finding has become overview photos. */
export function removeFinding(inspection, index) {
  const [finding] = inspection.findings.splice(index, 1);
  attachPhotos(inspection, null, finding.photoIds);
}

export function findDefectType(defectTypeId) {
  return DEFECT_TYPES.find((defectType) => defectType.id === defectTypeId);
}

export function getFindingTitle(finding) {
  const ownTitle = finding.defectType === "other" && finding.title.trim();
  return (
    ownTitle || (findDefectType(finding.defectType)?.label ?? LABELS.category[finding.category])
  );
}

export function countBySeverity(findings) {
  const counts = { high: 0, medium: 0, low: 0 };
  for (const { severity } of findings) {
    if (severity) counts[severity] += 1;
  }
  return counts;
}

/** Returns "has_findings", "no_issues" or "unchecked". */
function getSectionState(inspection, category) {
  if (inspection.findings.some((finding) => finding.category === category)) return "has_findings";
  return inspection.noIssueCategories.includes(category) ? "no_issues" : "unchecked";
}

export function getCategoriesInState(inspection, sectionState) {
  return CATEGORIES.filter((category) => getSectionState(inspection, category) === sectionState);
}

export function isNothingInspected(inspection) {
  return getCategoriesInState(inspection, "unchecked").length === CATEGORIES.length;
}

/** Tests whether the user has entered nothing in `finding`. */
export function isBlankFinding(finding) {
  const { defectType, severity, qty, note, roofSection, recommendation, photoIds, voiceNoteIds } =
    finding;
  return !(
    defectType ||
    severity ||
    qty ||
    note ||
    roofSection ||
    finding.roofSectionId ||
    finding.defectId ||
    recommendation ||
    photoIds.length ||
    voiceNoteIds.length
  );
}

/** The changes that select a defect type. Its recommendation never replaces the user's own. */
export function getDefectTypeChanges(finding, defectTypeId) {
  const previousDefault = findDefectType(finding.defectType)?.recommendation;
  const hasOwnRecommendation =
    finding.recommendation !== "" && finding.recommendation !== previousDefault;
  return {
    defectType: defectTypeId,
    recommendation: hasOwnRecommendation
      ? finding.recommendation
      : (findDefectType(defectTypeId)?.recommendation ?? ""),
  };
}

/** The editor's rows: each section followed by its findings, which keep their report-wide numbers. */
export function buildChecklistRows(inspection) {
  const findingRows = inspection.findings.map((finding, index) => ({
    key: finding.id,
    finding,
    number: index + 1,
  }));
  return CATEGORIES.flatMap((category) => {
    const rows = findingRows.filter(({ finding }) => finding.category === category);
    const highestSeverity = SEVERITIES_DESCENDING.find((severity) =>
      rows.some(({ finding }) => finding.severity === severity),
    );
    return [
      {
        key: category,
        category,
        sectionState: getSectionState(inspection, category),
        highestSeverity,
      },
      ...rows.map((row, index) => ({ ...row, isLast: index === rows.length - 1 })),
    ];
  });
}

/** The defect types of `category`, and `selectedId`, which a moved finding keeps. */
export function getDefectTypeOptions(category, selectedId) {
  const defectTypes = DEFECT_TYPES.filter(
    (defectType) => defectType.category === category || defectType.id === selectedId,
  );
  return [
    ...defectTypes.map(({ id, label }) => ({ value: id, label })),
    { value: "other", label: "Other" },
  ];
}
