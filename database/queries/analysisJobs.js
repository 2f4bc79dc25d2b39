import { updateLocalRecord } from "../sync/localEdits";
import { selectRecords } from "../records";

/** Get the analysis jobs of an inspection, newest first. */
export function getAnalysisJobs(database, inspectionId) {
  return selectRecords(
    database,
    "analysisJobs",
    "WHERE inspectionId = ? ORDER BY json_extract(document, '$.createdAt') DESC",
    [inspectionId],
  );
}

export function setObservationStatus(database, jobId, observationId, status) {
  return updateLocalRecord(database, "analysisJobs", jobId, ({ observations }) => {
    observations.find(({ id }) => id === observationId).status = status;
  });
}
