import { useCallback } from "react";

import {
  getNearbyPhotos,
  getPairedPhotos,
  getPhotoEntries,
  getPhotoPositions,
  getReportsWithPhotos,
} from "../../database/queries/photos/photos";
import { getPhotoFindings } from "../../database/queries/photos/photoFindings";
import { getRecord } from "../../database/records";
import { getLocalDay } from "../../utils/formatDate";
import { getDayRange } from "../../domain/photos/photoGrid";
import { getPhotoOwner, getReportPhotoIds } from "../../domain/reports/reportPhotos";
import { getSubmittedVersion } from "../../domain/reports/reportRecords";
import { useDatabaseQuery } from "../useDatabaseQuery";

async function getListedPhotoIds(database, { reportId, findingId, isSubmittedVersion }) {
  const storedReport = await getRecord(database, "reports", reportId);
  if (!storedReport) return [];
  const report = isSubmittedVersion ? getSubmittedVersion(storedReport) : storedReport;
  return findingId ? (getPhotoOwner(report, findingId)?.photoIds ?? []) : getReportPhotoIds(report);
}

/**
 * Get the photos at the spot of `photoId`, newest first. `filter` is "nearby" for all of them, or
 * "earlier" for those taken on an earlier day in the project's time zone.
 */
async function getSpotPhotos(database, photoId, filter) {
  const photo = await getRecord(database, "photos", photoId);
  if (!photo) return [];
  if (filter === "nearby") return getNearbyPhotos(database, photo);

  const project = await getRecord(database, "projects", photo.projectId);
  if (!project || !photo.takenAt) return [];
  const { start } = getDayRange(getLocalDay(photo.takenAt, project.timeZone), project.timeZone);
  const nearbyPhotos = await getNearbyPhotos(database, photo);
  return nearbyPhotos.filter(({ takenAt }) => takenAt && takenAt < start);
}

export function useSpotPhotos(photoId, filter) {
  const runQuery = useCallback(
    (database) => getSpotPhotos(database, photoId, filter),
    [photoId, filter],
  );
  return useDatabaseQuery(runQuery, ["photos"]);
}

/** Query the photo that `photo` reshoots and the photos that reshoot it, oldest first. */
export function usePairedPhotos({ id, beforePhotoId }) {
  const runQuery = useCallback(
    (database) => getPairedPhotos(database, { id, beforePhotoId }),
    [id, beforePhotoId],
  );
  return useDatabaseQuery(runQuery, ["photos"]);
}

export function usePhotoReports(photoId) {
  const runQuery = useCallback((database) => getReportsWithPhotos(database, [photoId]), [photoId]);
  return useDatabaseQuery(runQuery, ["reports"]);
}

/** Query a Map from those of `photoIds` that are in a finding to its `{number, severity}`. */
export function usePhotoFindings(photoIds) {
  const serializedIds = JSON.stringify(photoIds);
  const runQuery = useCallback(
    (database) => getPhotoFindings(database, JSON.parse(serializedIds)),
    [serializedIds],
  );
  return useDatabaseQuery(runQuery, ["reports"], { shouldKeepPreviousData: true });
}

/** Query the position fields of the photos in the memoised `scope`. */
export function usePhotoPositions(scope) {
  const runQuery = useCallback((database) => getPhotoPositions(database, scope), [scope]);
  return useDatabaseQuery(runQuery, ["photos"], { shouldKeepPreviousData: true });
}

/** Query whether the report lists photoId while the photo's record has yet to reach this phone. */
export function useIsPhotoAwaited({ photoId, reportId, isSubmittedVersion }) {
  const runQuery = useCallback(
    async (database) => {
      if (!reportId || (await getRecord(database, "photos", photoId))) return false;
      const photoIds = await getListedPhotoIds(database, { reportId, isSubmittedVersion });
      return photoIds.includes(photoId);
    },
    [photoId, reportId, isSubmittedVersion],
  );
  return useDatabaseQuery(runQuery, ["photos", "reports"]);
}

/** Query the IDs that the viewer pages through: a spot's, a finding's, a report's or a grid's. */
export function usePhotoSequence({
  projectId,
  reportId,
  findingId,
  spotPhotoId,
  filter,
  isSubmittedVersion,
}) {
  const runQuery = useCallback(
    async (database) => {
      if (reportId) {
        const photoIds = await getListedPhotoIds(database, {
          reportId,
          findingId,
          isSubmittedVersion,
        });
        const storedIds = new Set(
          (await getPhotoEntries(database, { photoIds })).map(({ id }) => id),
        );
        return photoIds.filter((id) => storedIds.has(id));
      }
      const entries = spotPhotoId
        ? await getSpotPhotos(database, spotPhotoId, filter)
        : await getPhotoEntries(database, { projectId, filter });
      return entries.map(({ id }) => id);
    },
    [projectId, reportId, findingId, spotPhotoId, filter, isSubmittedVersion],
  );
  return useDatabaseQuery(runQuery, ["photos", "reports"]);
}
