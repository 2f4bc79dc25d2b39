import { useCallback } from "react";

import { getRestorablePhotoIds } from "../../database/queries/photos/deletedPhotos";
import { formatCount } from "../../domain/measurements/formatQuantity";
import { getReportPhotoIds } from "../../domain/reports/reportPhotos";
import { useDatabaseQuery } from "../useDatabaseQuery";
import { useSession } from "../useSession";
import { usePhotos } from "./usePhotos";

/** Query the IDs of a project's recently deleted photos that the user can restore. */
export function useRestorablePhotoIds(projectId) {
  const { user } = useSession();
  const runQuery = useCallback(
    (database) => getRestorablePhotoIds(database, projectId, user),
    [projectId, user],
  );
  return useDatabaseQuery(runQuery, ["photos"]);
}

/** Get the review step's issues about photos of `report` that their author has deleted. */
export function useDeletedPhotoIssues(report) {
  const { data: photosById = new Map() } = usePhotos(getReportPhotoIds(report));
  const deletedCount = [...photosById.values()].filter((photo) => photo.deletedAt).length;
  if (deletedCount === 0) return [];
  return [
    {
      key: "deletedPhotos",
      title: `${formatCount(deletedCount, "deleted photo")} will be left out`,
      subtitle: "Whoever took a photo can restore it under Recently deleted",
    },
  ];
}
