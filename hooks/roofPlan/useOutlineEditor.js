import { useState } from "react";

import { SECTION_DEFAULTS } from "../../domain/records/roofType";
import { getOutlineSource } from "../../domain/roofPlan/outlineDraft";
import { findOutlineProblem } from "../../domain/roofPlan/roofGeometry";
import { insertLine, removeLine, updateLine } from "../../domain/roofPlan/roofRecipes";

/**
 * Hold the drafts of a section's outline for Undo, and save each valid one. The initial draft is the
 * stored outline or, without an `initialSection`, one that is not saved until the user changes or
 * accepts it. Saving restores a section that a colleague has removed meanwhile.
 */
export function useOutlineEditor({
  sectionId,
  initialSection,
  createInitialDraft,
  projection,
  updateRoof,
}) {
  const isNew = !initialSection;
  const [drafts, setDrafts] = useState(() => [createInitialDraft()]);
  const draft = drafts.at(-1);
  const getOutline = ({ polygon }) => polygon.map(projection.unprojectPoint);

  async function saveDraft(savedDraft) {
    const fields = { outline: getOutline(savedDraft), outlineSource: getOutlineSource(savedDraft) };
    if (findOutlineProblem(fields.outline)) return false;
    return updateRoof((roof) => {
      insertLine(roof, "sections", {
        ...SECTION_DEFAULTS,
        ...initialSection,
        id: sectionId,
        ...fields,
      });
      updateLine(roof, "sections", sectionId, fields);
    });
  }

  return {
    draft,
    outline: getOutline(draft),
    canUndo: drafts.length > 1,

    /** Resolves to whether the current draft is stored. */
    saveDraft: () => saveDraft(draft),

    /** Replace the initial draft of a new section that the user has not changed yet. */
    restartDraft: (newDraft) => setDrafts([newDraft]),

    changeDraft(newDraft) {
      if (newDraft === draft) return;
      setDrafts([...drafts, newDraft]);
      saveDraft(newDraft);
    },

    undoChange() {
      const remainingDrafts = drafts.slice(0, -1);
      setDrafts(remainingDrafts);
      const validDraft = remainingDrafts
        .slice(isNew ? 1 : 0)
        .findLast((other) => !findOutlineProblem(getOutline(other)));
      if (validDraft) saveDraft(validDraft);
      else updateRoof((roof) => removeLine(roof, "sections", sectionId));
    },
  };
}
