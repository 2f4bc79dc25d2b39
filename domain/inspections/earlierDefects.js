// An inspection's answer for an earlier defect is "unchanged", "worse", "gone" or null.
import { LABELS, LIMITS } from "../../constants/catalog";
import { formatDate } from "../../utils/formatDate";
import { joinDetails } from "../measurements/formatQuantity";
import { getDefectDetails, isOpenDefect } from "../repairs/defects";
import { formatExtent } from "./findingExtent";
import { findLocatedPhoto } from "./findingLocation";
import { createFinding, insertFinding, removeFinding } from "./findings";

export const TREND_OPTIONS = [
  { value: "unchanged", label: "Same" },
  { value: "worse", label: "Worse" },
];

export function findDefectFinding(inspection, defectId) {
  return inspection.findings.find((finding) => finding.defectId === defectId);
}

export function getDefectAnswer(inspection, defectId) {
  const finding = findDefectFinding(inspection, defectId);
  if (finding) return finding.trend ?? "unchanged";
  return inspection.resolvedDefectIds.includes(defectId) ? "gone" : null;
}

/** Of the `defects` that a draft shows, returns the open ones and those that it has answered. */
export function getOfferedDefects(inspection, defects) {
  return defects.filter((defect) => isOpenDefect(defect) || getDefectAnswer(inspection, defect.id));
}

export function countAnswers(inspection, defects) {
  return defects.filter(({ id }) => getDefectAnswer(inspection, id)).length;
}

/** The finding that confirms `defect`. It has no photos, so that an earlier one is never today's. */
export function createDefectFinding(id, defect) {
  return createFinding({ ...getDefectDetails(defect), id, defectId: defect.id });
}

/** Tests whether `finding` holds anything that createDefectFinding would not give it again. */
export function hasOwnContent(finding, defect) {
  return (
    finding.photoIds.length + finding.voiceNoteIds.length > 0 ||
    Object.entries(getDefectDetails(defect)).some(([key, value]) => finding[key] !== value)
  );
}

/**
 * Sets the `answer` for the defect of `newFinding` in an immer draft of an inspection. `newFinding`
 * is inserted only if the answer needs a finding and the defect has none.
 */
export function answerDefect(inspection, newFinding, answer) {
  const { defectId } = newFinding;
  const finding = findDefectFinding(inspection, defectId);
  const otherIds = inspection.resolvedDefectIds.filter((id) => id !== defectId);
  inspection.resolvedDefectIds = answer === "gone" ? [...otherIds, defectId] : otherIds;
  if (answer === "gone" || answer === null) {
    if (finding) removeFinding(inspection, inspection.findings.indexOf(finding));
  } else if (finding) {
    finding.trend = answer;
  } else if (inspection.findings.length < LIMITS.maxLineCount) {
    insertFinding(inspection, { ...newFinding, trend: answer });
  }
}

/** "High on Jan 5, 2026 · 6 ft" */
export function describeLastFinding(defect, timeZone, units) {
  return joinDetails(
    `${LABELS.severity[defect.severity] ?? "Seen"} on ${formatDate(defect.seenAt, timeZone)}`,
    formatExtent(defect, units),
  );
}

/** Returns "new", "worse" or "unchanged" for a finding in the result of groupChanges, else null. */
export function getFindingChange(changes, finding) {
  if (changes.new.includes(finding)) return "new";
  const isListed = (group) => changes[group].some(({ id }) => id === finding.defectId);
  return ["worse", "unchanged"].find(isListed) ?? null;
}

/** Returns a report's findings for its plan: each has its defect's earlier photos after its own. */
export function getPlanFindings({ findings = [], defects = [] }) {
  const photoIdsByDefectId = new Map(defects.map(({ id, photoIds }) => [id, photoIds]));
  return findings.map((finding) => ({
    ...finding,
    photoIds: [...finding.photoIds, ...(photoIdsByDefectId.get(finding.defectId) ?? [])],
  }));
}

/**
 * Returns each finding's located photo, or undefined, as `locatedPhotos`, and the `planFindings` and
 * `planPhotos` to draw. A finding without such a photo stands where its defect was photographed.
 */
export function locateFindings(findings, defects, photosById, earlierPhotosById) {
  const defectsById = new Map(defects.map((defect) => [defect.id, defect]));
  const locatedPhotos = findings.map(
    ({ photoIds, defectId }) =>
      findLocatedPhoto(photoIds, photosById) ??
      findLocatedPhoto(defectsById.get(defectId)?.photoIds ?? [], earlierPhotosById),
  );
  return {
    locatedPhotos,
    planFindings: findings.map((finding, index) =>
      locatedPhotos[index] ? { ...finding, photoIds: [locatedPhotos[index].id] } : finding,
    ),
    planPhotos: [...new Set([...photosById.values(), ...locatedPhotos.filter(Boolean)])],
  };
}
