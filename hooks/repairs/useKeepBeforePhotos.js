import { useEffect } from "react";

import { canWriteRecords } from "../../domain/permissions";
import { useIsOnline } from "../useIsOnline";
import { useSession } from "../useSession";

/** Store the uploaded ones of `photos` on a field user's phone, for the camera's overlay offline. */
export function useKeepBeforePhotos(photos) {
  const { media, user } = useSession();
  const shouldDownload = useIsOnline() && canWriteRecords(user);
  const serializedIds = JSON.stringify(
    photos.flatMap((photo) => (photo?.remoteKey ? photo.id : [])),
  );

  useEffect(() => {
    let isCurrent = shouldDownload;
    async function downloadPhotos() {
      for (const photoId of JSON.parse(serializedIds)) {
        if (isCurrent) await media.keepPhotoOffline(photoId);
      }
    }
    downloadPhotos();
    return () => {
      isCurrent = false;
    };
  }, [media, serializedIds, shouldDownload]);
}
