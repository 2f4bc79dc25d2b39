import { useRef, useState } from "react";

import { ApiError } from "../../api/errors";
import { getPendingEdit } from "../../database/sync/pendingEdits";
import { waitForDelay } from "../../utils/concurrency";
import { formatInTimeZone } from "../../utils/formatDate";
import { writePhotoMetadata } from "../../domain/photos/writePhotoMetadata";
import { useAsyncAction } from "../useAsyncAction";
import { useIsOnline } from "../useIsOnline";
import { useServices } from "../useServices";
import { useSession } from "../useSession";

const DOWNLOAD_TIMEOUT_MS = 5000;

function getFileName({ id, takenAt }, timeZone) {
  const suffix = takenAt ? formatInTimeZone(takenAt, timeZone, "YYYY-MM-DD-HHmmss") : id;
  return `Parapet-${suffix}.jpg`;
}

/**
 * Share a copy of a photo of `project` with its markup and stamp, and its position in EXIF.
 *
 * The server draws the copy from the full-size file, which the phone may not hold. The phone draws
 * it when the server lacks the file or the latest markup, or cannot be reached in time. For that,
 * render StampedCopyCanvas with `canvasProps` while it is not null.
 */
export function useStampedCopy(project) {
  const { files, images, sharing, serverUrl } = useServices();
  const { database, getAuthHeaders, mediaDirectory } = useSession();
  const isOnline = useIsOnline();
  const canvasRef = useRef(null);
  const [canvasProps, setCanvasProps] = useState(null);
  const outputDirectory = `${mediaDirectory}/stamped`;

  async function downloadCopy(photo, path) {
    if (!isOnline || !photo.remoteKey || (await getPendingEdit(database, photo.id))) return null;

    const url = `${serverUrl}/media/${photo.id}?size=stamped`;
    const timeout = new AbortController();
    const [download] = await Promise.race([
      Promise.allSettled([files.download({ url, headers: getAuthHeaders(), path })]),
      waitForDelay(DOWNLOAD_TIMEOUT_MS, timeout.signal).then(() => []),
    ]);
    timeout.abort();
    return download?.status === "fulfilled" ? path : null;
  }

  async function drawCopy(photo, path) {
    try {
      await new Promise((resolve, reject) => {
        const onError = () =>
          reject(
            new ApiError({ code: "offline", message: `image of photo ${photo.id} did not load` }),
          );
        setCanvasProps({ ref: canvasRef, photo, project, onDisplay: () => resolve(), onError });
      });
      const uri = await images.captureView(canvasRef, { format: "jpg", quality: 0.88 });
      const bytes = writePhotoMetadata(await files.readBytes(uri), photo, project.timeZone);
      await files.writeBytes(path, bytes);
      return path;
    } finally {
      setCanvasProps(null);
    }
  }

  const { run: shareCopy, isRunning: isSharing } = useAsyncAction(async (photo) => {
    // A receiving app may read the file after the share sheet closes, so it stays until the next share.
    await files.remove(outputDirectory);
    const fileName = getFileName(photo, project.timeZone);
    // A download that timed out may still finish, so it has its own directory.
    const path =
      (await downloadCopy(photo, `${outputDirectory}/server/${fileName}`)) ??
      (await drawCopy(photo, `${outputDirectory}/${fileName}`));
    await sharing.shareFile({ path, mimeType: "image/jpeg", title: project.name });
  });

  return { shareCopy, isSharing, canvasProps };
}
