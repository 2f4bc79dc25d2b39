import { useMemo } from "react";

import { answerDefect, createDefectFinding } from "../../domain/inspections/earlierDefects";
import {
  changeFinding,
  createFinding,
  insertFinding,
  isBlankFinding,
  removeFinding,
} from "../../domain/inspections/findings";
import { rateSection } from "../../domain/inspections/sectionRatings";
import { createFieldsRecipe } from "../../domain/reports/recipes";
import { useReportEditor } from "../reports/useReportEditor";
import { useServices } from "../useServices";

function createInspectionActions(updateReport, createId) {
  function setNoIssues(category, hasNoIssues) {
    updateReport((inspection) => {
      const otherCategories = inspection.noIssueCategories.filter((other) => other !== category);
      inspection.noIssueCategories = hasNoIssues ? [...otherCategories, category] : otherCategories;
    });
  }

  function removeFirstMatch(shouldRemove) {
    updateReport((inspection) => {
      const index = inspection.findings.findIndex(shouldRemove);
      if (index >= 0) removeFinding(inspection, index);
    });
  }

  return {
    setNoIssues,
    addFinding(category) {
      const finding = createFinding({ id: createId(), category });
      updateReport((inspection) => insertFinding(inspection, finding));
      return finding.id;
    },
    restoreFinding: (finding, index) =>
      updateReport((inspection) => insertFinding(inspection, finding, index)),
    updateFinding: (findingId, changes) =>
      updateReport((inspection) => changeFinding(inspection, findingId, changes)),
    deleteFinding: (findingId) => removeFirstMatch(({ id }) => id === findingId),
    deleteFindingIfBlank: (findingId) =>
      removeFirstMatch((finding) => finding.id === findingId && isBlankFinding(finding)),
    answerDefect(defect, answer) {
      const finding = createDefectFinding(createId(), defect);
      updateReport((inspection) => answerDefect(inspection, finding, answer));
    },
    rateSection: (roofSectionId, changes) =>
      updateReport((inspection) => rateSection(inspection, roofSectionId, changes)),
    updateFields: (changes) => updateReport(createFieldsRecipe(changes)),
  };
}

/** useReportEditor with the edits of an inspection, whose identities are stable. */
export function useInspectionEditor(reportId) {
  const editor = useReportEditor(reportId);
  const { createId } = useServices();
  const { updateReport } = editor;
  const actions = useMemo(
    () => createInspectionActions(updateReport, createId),
    [updateReport, createId],
  );
  return { ...editor, ...actions };
}
