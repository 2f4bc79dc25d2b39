import { useCallback } from "react";

import { getStoredPhotoCounts } from "../../database/queries/photos/keptPhotos";
import { hasSpaceToKeepPhotos } from "../../sync/media/createKeptPhotoDownloader";
import { useDatabaseQuery } from "../useDatabaseQuery";
import { useServices } from "../useServices";

/** Query `{photoCount, storedCount, hasSpace}`: how many of a project's photos open offline. */
export function useKeptPhotos(projectId) {
  const { files } = useServices();
  const runQuery = useCallback(
    async (database) => ({
      ...(await getStoredPhotoCounts(database, projectId)),
      hasSpace: await hasSpaceToKeepPhotos(files),
    }),
    [projectId, files],
  );
  return useDatabaseQuery(runQuery, ["photos", "localMedia"]);
}
