import { useEffect } from "react";

import { useIsOnline } from "../useIsOnline";
import { useSession } from "../useSession";

/** Store `photo` (optional) on the phone, so that it stays viewable offline once it was opened. */
export function useKeepPhotoOffline(photo) {
  const { media } = useSession();
  const isOnline = useIsOnline();
  const photoId = photo?.remoteKey && photo.id;

  useEffect(() => {
    if (photoId) media.keepPhotoOffline(photoId);
  }, [media, photoId, isOnline]);
}
