import { useRef, useState } from "react";

import { createTaskQueue } from "../../utils/createTaskQueue";
import { useServices } from "../useServices";
import { useSession } from "../useSession";
import { logError } from "../../utils/errorLog";

/**
 * Drive the shutter. The camera takes one picture at a time, so quick taps are queued and each
 * yields a photo. `onSaved({photoId, isAttached})` runs once a photo's file and record are stored.
 */
export function usePhotoCapture({ target, getReading, onSaved }) {
  const { haptics } = useServices();
  const { media } = useSession();
  const cameraRef = useRef(null);
  const [shotQueue] = useState(createTaskQueue);
  const [pendingCount, setPendingCount] = useState(0);
  // {code, count}. It outlasts later successes, so that a lost shot cannot go unnoticed.
  const [failure, setFailure] = useState(null);

  async function capturePhoto() {
    try {
      const takePicture = () => cameraRef.current.takePictureAsync();
      onSaved(await media.capturePhoto({ takePicture, reading: getReading(), target }));
    } catch (error) {
      logError("capture photo", error);
      setFailure((previous) => ({ code: error.code, count: (previous?.count ?? 0) + 1 }));
    } finally {
      setPendingCount((count) => count - 1);
    }
  }

  function takePhoto() {
    haptics.playImpact();
    setPendingCount((count) => count + 1);
    shotQueue.enqueueTask(capturePhoto);
  }

  return { cameraRef, takePhoto, pendingCount, failure, dismissFailure: () => setFailure(null) };
}
