import { useRef, useState } from "react";

import { LIMITS } from "../../constants/catalog";
import { classifyShots, collectShots } from "../../domain/capture/cameraFindings";
import { useInspectionEditor } from "../inspections/useInspectionEditor";
import { useServices } from "../useServices";
import { useSession } from "../useSession";
import { useToast } from "../useToast";
import { useQuickDefectTypes } from "./useQuickDefectTypes";

/**
 * Make findings in the camera of the inspection `reportId`; without it `isEnabled` is false.
 *
 * Every shot is saved as an overview photo. A defect type, a severity or a dictation creates the
 * finding, which takes the shots since the last `finishFinding`, and those that follow.
 */
export function useCameraFinding(reportId) {
  const { createId } = useServices();
  const { recorder } = useSession().voice;
  const showToast = useToast();
  const editor = useInspectionEditor(reportId);
  const { report: inspection, updateReport } = editor;
  const { defectTypeIds, recordDefectType } = useQuickDefectTypes();
  const [findingId, setFindingId] = useState(createId);
  const [hasShots, setHasShots] = useState(false);
  // By finding ID, because a queued shot can be saved after the next finding has begun.
  const photoIdsRef = useRef({});
  const noIssueCategoriesRef = useRef([]);

  const isEnabled = inspection?.reportType === "inspection" && !editor.readOnlyReason;
  const index = isEnabled ? inspection.findings.findIndex(({ id }) => id === findingId) : -1;
  const finding = index >= 0 ? inspection.findings[index] : null;

  /** Create or change the finding. Returns false if the inspection has no room for it. */
  function classifyFinding(changes) {
    if (!finding && inspection.findings.length >= LIMITS.maxLineCount) {
      showToast({
        message: `An inspection holds ${LIMITS.maxLineCount} findings. Start another for the rest.`,
      });
      return false;
    }
    if (!finding) noIssueCategoriesRef.current = inspection.noIssueCategories;
    const classification = {
      ...changes,
      findingId,
      photoIds: photoIdsRef.current[findingId] ?? [],
      noIssueCategories: noIssueCategoriesRef.current,
    };
    updateReport((draft) => classifyShots(draft, classification));
    return true;
  }

  return {
    isEnabled,
    inspection,
    findingId,
    finding,
    number: index + 1,
    isStarted: hasShots || finding !== null,
    saveState: editor.saveState,
    retrySave: editor.retrySave,
    defectTypeIds,
    classifyFinding,
    startShot: () => setHasShots(true),

    /** Call the version of the render in which the shutter was pressed. */
    addShots(photos) {
      if (!isEnabled) return;
      const photoIds = [
        ...(photoIdsRef.current[findingId] ?? []),
        ...photos.map(({ photoId }) => photoId),
      ];
      photoIdsRef.current[findingId] = photoIds;
      updateReport((draft) => collectShots(draft, findingId, photoIds));
    },

    finishFinding() {
      // A recording in progress is about to be saved to this finding.
      if (recorder.getState().target) recorder.stopRecording("finished");
      else if (finding) editor.deleteFindingIfBlank(findingId);
      // Only now, so that no chip moves while the user is choosing.
      if (finding?.defectType) recordDefectType(finding.defectType);
      setFindingId(createId());
      setHasShots(false);
    },
  };
}
