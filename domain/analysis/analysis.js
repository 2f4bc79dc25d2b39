import { DEFECT_TYPES } from "../../constants/catalog";
import { createFinding, findDefectType, getDefectTypeChanges } from "../inspections/findings";
import { getReportPhotoIds } from "../reports/reportPhotos";

export const CREDITS_PER_PHOTO = 1;

// The detector's classes. The first of defectTypeIds is preselected for a named observation.
const CLASSES_BY_LABEL = {
  ponding_water: { name: "ponding", defectTypeIds: ["ponding", "blocked_drainage"] },
  membrane_break: {
    name: "membrane damage",
    defectTypeIds: ["open_seam", "fishmouth", "puncture", "tear_or_split", "peeling_coating"],
  },
  crack: { name: "crack or split", defectTypeIds: ["tear_or_split", "surface_cracking"] },
  debris: { name: "debris or growth", defectTypeIds: ["debris_or_vegetation", "blocked_drainage"] },
  rust: { name: "rust", defectTypeIds: ["corrosion"] },
  blister: { name: "blister", defectTypeIds: ["blister"] },
};

/**
 * Returns the `{title, isNamed, category, defectTypeIds}` that an observation suggests. One that is
 * `unclassified`, or of a class that this version does not know, has no category, and its
 * defectTypeIds are those of its likely classes, most likely first.
 */
export function describeObservation({ label, likelyLabels = [] }) {
  if (!(label in CLASSES_BY_LABEL)) {
    const likelyIds = likelyLabels.flatMap(
      (likely) => CLASSES_BY_LABEL[likely]?.defectTypeIds ?? [],
    );
    const defectTypeIds = [...new Set(likelyIds)];
    return { title: "Worth a closer look", isNamed: false, category: null, defectTypeIds };
  }
  const { name, defectTypeIds } = CLASSES_BY_LABEL[label];
  const { category } = findDefectType(defectTypeIds[0]);
  return { title: `Possible ${name}`, isNamed: true, category, defectTypeIds };
}

/** Returns an option for every defect type, with those of `likelyIds` first. */
export function rankDefectTypeOptions(likelyIds) {
  const ids = new Set([...likelyIds, ...DEFECT_TYPES.map(({ id }) => id), "other"]);
  return [...ids].map((id) => ({ value: id, label: findDefectType(id)?.label ?? "Other" }));
}

/** "Area 2 of 3", of those on the photo. `confidence` is uncalibrated, so users are not shown it. */
export function formatArea({ areaNumber, areaCount }) {
  return `Area ${areaNumber} of ${areaCount}`;
}

export function isJobActive(job) {
  return job.state === "confirmed" || job.state === "running";
}

export function isJobFailed(job) {
  return job.state === "failed" || job.state === "refunded";
}

export function formatJobProgress({ state, processedCount, photoIds }) {
  return state === "confirmed"
    ? "Waiting to start"
    : `${processedCount} of ${photoIds.length} checked`;
}

/** Returns "checked", "checking", "upload_failed", "missing", "uploading" or "available". */
export function getPhotoAvailability(photo, jobs) {
  const job = jobs.find((other) => !isJobFailed(other) && other.photoIds.includes(photo.id));
  if (job) return isJobActive(job) ? "checking" : "checked";
  if (photo.uploadState === "failed") return "upload_failed";
  if (photo.uploadState === "missing") return "missing";
  return photo.uploadState === "uploaded" ? "available" : "uploading";
}

/**
 * Returns the observations of `jobs` whose photos are still in `inspection`, each with its `jobId`,
 * `finding`, `findingIndex`, and its `areaNumber` among the photo's `areaCount` observations. The
 * findings decide what is accepted, so an observation whose finding was deleted is dismissed.
 */
export function getSuggestions(jobs, inspection) {
  const { findings } = inspection;
  const photoIds = new Set(getReportPhotoIds(inspection));
  return jobs.flatMap((job) =>
    job.observations
      .filter(({ photoId }) => photoIds.has(photoId))
      .map((observation) => {
        const findingIndex = findings.findIndex(
          (other) =>
            other.observationId === observation.id ||
            other.linkedObservationIds.includes(observation.id),
        );
        const finding = findings[findingIndex];
        const statusWithoutFinding = observation.status === "pending" ? "pending" : "dismissed";
        const status = finding ? "accepted" : statusWithoutFinding;
        const areas = job.observations.filter(({ photoId }) => photoId === observation.photoId);
        return {
          ...observation,
          jobId: job.id,
          finding,
          findingIndex,
          status,
          areaNumber: areas.indexOf(observation) + 1,
          areaCount: areas.length,
        };
      }),
  );
}

export function getPendingSuggestions(suggestions) {
  return suggestions.filter(({ status }) => status === "pending");
}

/** Returns the finding that already reports `defectType` on the photo of `suggestion`, if any. */
export function findSameFinding(findings, suggestion, defectType) {
  if (!findDefectType(defectType)) return undefined;
  return findings.find(
    (finding) => finding.defectType === defectType && finding.photoIds.includes(suggestion.photoId),
  );
}

/** `fields` are the new finding's `id`, `category`, `defectType` and `severity`. */
export function createFindingFromObservation({ id, photoId, region }, { defectType, ...fields }) {
  const finding = createFinding({
    ...fields,
    source: "ai_accepted",
    observationId: id,
    photoIds: [photoId],
    aiRegion: { photoId, ...region },
  });
  return { ...finding, ...getDefectTypeChanges(finding, defectType) };
}
