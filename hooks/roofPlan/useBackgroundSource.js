import { useMemo } from "react";

import { useKeepPhotoOffline } from "../photos/useKeepPhotoOffline";
import { usePhoto } from "../photos/usePhotos";
import { useServices } from "../useServices";
import { useSession } from "../useSession";

/** Get the image source of the background of `roof` (optional), or null. */
export function useBackgroundSource(roof) {
  const { serverUrl } = useServices();
  const { getAuthHeaders } = useSession();
  const photoId = roof?.background?.photoId;
  const { data: photo } = usePhoto(photoId);
  useKeepPhotoOffline(photo);

  return useMemo(() => {
    if (!photoId || photo === undefined || photo?.deletedAt) return null;
    // A viewer gets the picture without its record.
    const uri = `${serverUrl}/media/${photoId}?size=preview`;
    return photo ? photo.previewSource : { uri, headers: getAuthHeaders() };
  }, [photoId, photo, serverUrl, getAuthHeaders]);
}
