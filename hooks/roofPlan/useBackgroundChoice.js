import { useCallback, useEffect, useEffectEvent, useState } from "react";

import { getRecord } from "../../database/records";
import { canAttachPhoto } from "../../domain/photos/photoPermissions";
import { useDatabaseQuery } from "../useDatabaseQuery";
import { useSession } from "../useSession";
import { useToast } from "../useToast";

/**
 * Get choosePhoto(photoId), which calls onReady(photoId, aspectRatio) once the photo's size is
 * known. A photo that was just taken or imported gets its size when it has been resized.
 */
export function useBackgroundChoice(onReady) {
  const { user } = useSession();
  const showToast = useToast();
  // A new object for each choice, so that choosing the same photo again repeats the query.
  const [choice, setChoice] = useState({ photoId: null });
  const runQuery = useCallback(
    (database) => getRecord(database, "photos", choice.photoId),
    [choice],
  );
  const { data: photo } = useDatabaseQuery(runQuery, ["photos"]);
  const isUsable = photo && canAttachPhoto(photo, user);
  const isSettled = Boolean(photo) && (!isUsable || Boolean(photo.width));

  const settleChoice = useEffectEvent(() => {
    if (isUsable) onReady(photo.id, photo.width / photo.height);
    else showToast({ message: "That photo is still uploading from a colleague's phone." });
  });
  useEffect(() => {
    if (isSettled) settleChoice();
  }, [isSettled, choice]);

  return (photoId) => setChoice({ photoId });
}
