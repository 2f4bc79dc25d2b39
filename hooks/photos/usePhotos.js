import { useCallback } from "react";

import { getPhotos } from "../../database/queries/photos/photos";
import { useDatabaseQuery } from "../useDatabaseQuery";
import { useServices } from "../useServices";
import { useSession } from "../useSession";

/** @typedef {import("../../api/schema").components["schemas"]} Schemas */

const TABLE_NAMES = ["photos", "uploads", "localMedia", "reports"];

function addImageSources({ path, thumbnailPath, ...photo }, { files, serverUrl }, headers) {
  const { rotationDeg } = photo;
  const getRemoteSource = (route) => ({
    uri: `${serverUrl}/media/${photo.id}${route}`,
    rotationDeg,
    headers,
  });
  function getSource(localPath, size) {
    if (localPath) return { uri: files.getUri(localPath), rotationDeg };
    return photo.remoteKey && !photo.isFileMissing ? getRemoteSource(`?size=${size}`) : null;
  }
  const provisionalSource = photo.hasThumbnail ? getRemoteSource("/provisional") : null;
  return {
    ...photo,
    thumbnailSource: getSource(thumbnailPath ?? path, "thumbnail") ?? provisionalSource,
    previewSource: getSource(path, "preview"),
  };
}

/**
 * Query a Map of photos by ID. Each has `uploadState`, `isSubmitted` and the expo-image sources
 * `thumbnailSource` and `previewSource`, which are null until a colleague's thumbnail or file arrives.
 * While other `photoIds` are loading, data is the previous Map. `submittedFields`, by photo ID,
 * replaces the captions and marks that have been edited since a submission.
 * @returns {import("../useDatabaseQuery").Query<Map<string, Schemas["Photo"]>>}
 */
export function usePhotos(photoIds, submittedFields) {
  const services = useServices();
  const { getAuthHeaders } = useSession();
  const serializedIds = JSON.stringify(photoIds);

  const runQuery = useCallback(
    async (database) => {
      const photos = (await getPhotos(database, JSON.parse(serializedIds))).map((photo) =>
        submittedFields ? { ...photo, ...submittedFields[photo.id], isSubmitted: true } : photo,
      );
      const headers = getAuthHeaders();
      return new Map(photos.map((photo) => [photo.id, addImageSources(photo, services, headers)]));
    },
    [serializedIds, services, getAuthHeaders, submittedFields],
  );
  return useDatabaseQuery(runQuery, TABLE_NAMES, { shouldKeepPreviousData: true });
}

/**
 * Query one photo. data is null if `photoId` is absent or not on the phone.
 * @returns {import("../useDatabaseQuery").Query<Schemas["Photo"] | null>}
 */
export function usePhoto(photoId) {
  const query = usePhotos([photoId]);
  const isSettled = !query.isLoading && !query.error;
  return { ...query, data: query.data?.get(photoId) ?? (isSettled ? null : undefined) };
}
