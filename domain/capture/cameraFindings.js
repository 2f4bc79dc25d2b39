import { LIMITS } from "../../constants/catalog";
import { MAX_PRECISE_ACCURACY_M } from "../../constants/media";
import {
  changeFinding,
  createFinding,
  findDefectType,
  getDefectTypeChanges,
  insertFinding,
} from "../inspections/findings";
import { attachPhotos } from "../reports/reportPhotos";
import { getLandmarkTitle, getSectionTitle } from "../roofPlan/formatRoof";
import { findNearestLandmark, findSectionAt } from "../roofPlan/roofGeometry";

const DEFAULT_DEFECT_TYPE_IDS = [
  "open_seam",
  "puncture",
  "ponding",
  "blocked_drainage",
  "damaged_pipe_boot",
  "failing_patch",
];
const MAX_LANDMARK_DISTANCE_M = 10;

/** Returns the IDs of the defect types that the camera offers: the recent ones, then common ones. */
export function getQuickDefectTypeIds(recentIds) {
  const ids = [...new Set([...recentIds, ...DEFAULT_DEFECT_TYPE_IDS])];
  return ids.filter(findDefectType).slice(0, DEFAULT_DEFECT_TYPE_IDS.length);
}

/** A finding is under General condition until its defect type says otherwise. */
export function createCameraFinding(findingId) {
  return createFinding({ id: findingId, category: "condition" });
}

/**
 * Moves those of `photoIds` that are still overview photos into a finding of an immer draft of an
 * inspection, if that finding exists.
 */
export function collectShots(inspection, findingId, photoIds) {
  if (!inspection.findings.some(({ id }) => id === findingId)) return;
  attachPhotos(
    inspection,
    findingId,
    photoIds.filter((id) => inspection.photoIds.includes(id)),
  );
}

/**
 * Creates or changes the camera's finding in an immer draft of an inspection. `defectType` and
 * `severity` are optional. `noIssueCategories` is the inspection's list from before the finding,
 * so that a section that the finding only passed through keeps its No issues.
 */
export function classifyShots(
  inspection,
  { findingId, photoIds, noIssueCategories, defectType, severity },
) {
  if (inspection.findings.length < LIMITS.maxLineCount)
    insertFinding(inspection, createCameraFinding(findingId));
  const finding = inspection.findings.find(({ id }) => id === findingId);
  if (!finding) return;

  collectShots(inspection, findingId, photoIds);
  inspection.noIssueCategories = [...noIssueCategories];
  changeFinding(inspection, findingId, {
    ...(severity && { severity }),
    ...(defectType && {
      ...getDefectTypeChanges(finding, defectType),
      category: findDefectType(defectType)?.category ?? finding.category,
    }),
  });
}

/** "A · Warehouse, near RTU-3" for a precise `fix` on `roof`; "" if either is absent or says nothing. */
export function describeRoofPosition(roof, fix) {
  if (!roof || !fix || (fix.accuracyM ?? Infinity) > MAX_PRECISE_ACCURACY_M) return "";
  const section = findSectionAt(roof.sections, fix, fix.accuracyM);
  const nearest = findNearestLandmark(roof.landmarks, fix);
  const landmarkTitle =
    nearest?.distanceM <= MAX_LANDMARK_DISTANCE_M && getLandmarkTitle(nearest.landmark);
  if (!section) return landmarkTitle ? `Near ${landmarkTitle}` : "";
  const sectionTitle = getSectionTitle(roof.sections, section);
  return landmarkTitle ? `${sectionTitle}, near ${landmarkTitle}` : sectionTitle;
}
