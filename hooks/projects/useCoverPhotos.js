import { useMemo } from "react";

import { usePhotos } from "../photos/usePhotos";
import { useServices } from "../useServices";
import { useSession } from "../useSession";

/**
 * Get a function that returns a project's cover for PhotoThumbnail, or undefined while it loads.
 * A cover whose record is not on the phone has only its thumbnail on the server.
 */
export function useCoverPhotos(projects) {
  const { serverUrl } = useServices();
  const { getAuthHeaders } = useSession();
  const photoIds = useMemo(
    () => (projects ?? []).flatMap((project) => project.coverPhotoId ?? []),
    [projects],
  );
  const { data: photosById } = usePhotos(photoIds);

  return function getCoverPhoto({ coverPhotoId: id, coverRotationDeg: rotationDeg }) {
    const uri = `${serverUrl}/media/${id}?size=thumbnail`;
    const thumbnailSource = { uri, rotationDeg, headers: getAuthHeaders() };
    return photosById && (photosById.get(id) ?? { id, thumbnailSource });
  };
}
