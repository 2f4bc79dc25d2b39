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
  // {code, lostCount, recoverableCount}. It outlasts later successes, so that it is noticed.
  const [failure, setFailure] = useState(null);

  async function capturePhoto() {
    try {
      const takePicture = () => cameraRef.current.takePictureAsync();
      onSaved(await media.capturePhoto({ takePicture, reading: getReading(), target }));
    } catch (error) {
      logError("capture photo", error);
      setFailure((previous) => ({
        code: error.code,
        lostCount: (previous?.lostCount ?? 0) + Number(!error.isRecoverable),
        recoverableCount: (previous?.recoverableCount ?? 0) + Number(Boolean(error.isRecoverable)),
      }));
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
