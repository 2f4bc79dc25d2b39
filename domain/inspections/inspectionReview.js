import { LABELS } from "../../constants/catalog";
import { getCategoriesInState, getFindingTitle } from "./findings";
import { formatCount } from "../measurements/formatQuantity";

function getFindingIssue(finding, index) {
  const issue = { key: finding.id, findingId: finding.id, subtitle: getFindingTitle(finding) };
  if (!finding.severity)
    return { ...issue, title: `Finding ${index + 1} needs a severity`, isBlocking: true };
  return finding.photoIds.length === 0 && { ...issue, title: `Finding ${index + 1} has no photo` };
}

/** What the review step points out: `{key, title, subtitle, isBlocking?, findingId?}`. */
export function getInspectionIssues(inspection) {
  const uncheckedLabels = getCategoriesInState(inspection, "unchecked").map(
    (category) => LABELS.category[category],
  );
  const sectionIssue = uncheckedLabels.length > 0 && {
    key: "sections",
    title: `${formatCount(uncheckedLabels.length, "section")} will show as not inspected`,
    subtitle: uncheckedLabels.join(", "),
  };
  return [sectionIssue, ...inspection.findings.map(getFindingIssue)].filter(Boolean);
}
