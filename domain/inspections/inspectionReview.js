import { LABELS } from "../../constants/catalog";
import { getCategoriesInState, getFindingTitle } from "./findings";
import { formatCount } from "../measurements/formatQuantity";
import { getSectionTitle } from "../roofPlan/formatRoof";
import { countAnswers } from "./earlierDefects";
import { getUnratedSections } from "./sectionRatings";

function getFindingIssue(finding, index) {
  const issue = { key: finding.id, findingId: finding.id, subtitle: getFindingTitle(finding) };
  if (!finding.severity)
    return { ...issue, title: `Finding ${index + 1} needs a severity`, isBlocking: true };
  const noun = finding.defectId ? "new photo" : "photo";
  return (
    finding.photoIds.length === 0 && { ...issue, title: `Finding ${index + 1} has no ${noun}` }
  );
}

function getDefectIssue(inspection, defects) {
  const skippedCount = defects.length - countAnswers(inspection, defects);
  return (
    skippedCount > 0 && {
      key: "defects",
      title: `${formatCount(skippedCount, "earlier defect")} will show as not checked`,
      subtitle: "Any that you skip stay open",
      routeName: "EarlierDefects",
    }
  );
}

function getRatingIssue(inspection, roofSections) {
  const titles = getUnratedSections(inspection, roofSections).map((section) =>
    getSectionTitle(roofSections, section),
  );
  return (
    titles.length > 0 && {
      key: "ratings",
      title: `${formatCount(titles.length, "roof section")} not rated`,
      subtitle: titles.join(", "),
      routeName: "SectionRatings",
    }
  );
}

/**
 * What the review step points out: `{key, title, subtitle, isBlocking?, findingId?, routeName?}`.
 * `defects` are the earlier ones that the inspection can answer.
 */
export function getInspectionIssues(inspection, { defects = [], roofSections = [] } = {}) {
  const uncheckedLabels = getCategoriesInState(inspection, "unchecked").map(
    (category) => LABELS.category[category],
  );
  const sectionIssue = uncheckedLabels.length > 0 && {
    key: "sections",
    title: `${formatCount(uncheckedLabels.length, "section")} will show as not inspected`,
    subtitle: uncheckedLabels.join(", "),
  };
  return [
    sectionIssue,
    getDefectIssue(inspection, defects),
    getRatingIssue(inspection, roofSections),
    ...inspection.findings.map(getFindingIssue),
  ].filter(Boolean);
}
