import { useAnalysisJobs } from "../../../hooks/analysis/useAnalysisJobs";

/**
 * Returns a function from a photo's ID to the AI region to draw on it: that of `observationId`,
 * of `findingId` or, with neither, of the first finding of `report` that has one.
 */
export function useRegionLookup(report, { observationId, findingId }) {
  const { data: jobs = [] } = useAnalysisJobs(report?.id ?? null);
  const observation = jobs
    .flatMap((job) => job.observations)
    .find(({ id }) => id === observationId);
  const findings = (report?.findings ?? []).filter(({ id }) => !findingId || id === findingId);

  return (photoId) =>
    observation?.photoId === photoId
      ? observation.region
      : findings.find(({ aiRegion }) => aiRegion?.photoId === photoId)?.aiRegion;
}
