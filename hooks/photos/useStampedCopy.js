import { useRef, useState } from "react";

import { ApiError } from "../../api/errors";
import { formatInTimeZone } from "../../utils/formatDate";
import { writePhotoMetadata } from "../../domain/photos/writePhotoMetadata";
import { useAsyncAction } from "../useAsyncAction";
import { useServices } from "../useServices";
import { useSession } from "../useSession";

function getFileName({ id, takenAt }, timeZone) {
  const suffix = takenAt ? formatInTimeZone(takenAt, timeZone, "YYYY-MM-DD-HHmmss") : id;
  return `Parapet-${suffix}.jpg`;
}

/**
 * Share a copy of a photo of `project` with its markup and stamp, and its position in EXIF.
 *
 * The phone draws it from the image that the viewer shows, so it needs no connection and has
 * unsynced markup. Render StampedCopyCanvas with `canvasProps` while that is not null.
 */
export function useStampedCopy(project) {
  const { files, images, sharing } = useServices();
  const { mediaDirectory } = useSession();
  const canvasRef = useRef(null);
  const [canvasProps, setCanvasProps] = useState(null);
  const outputDirectory = `${mediaDirectory}/stamped`;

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
    } finally {
      setCanvasProps(null);
    }
  }

  const { run: shareCopy, isRunning: isSharing } = useAsyncAction(async (photo) => {
    // A receiving app may read the file after the share sheet closes, so it stays until the next share.
    await files.remove(outputDirectory);
    const path = `${outputDirectory}/${getFileName(photo, project.timeZone)}`;
    await drawCopy(photo, path);
    await sharing.shareFile({ path, mimeType: "image/jpeg", title: project.name });
  });

  return { shareCopy, isSharing, canvasProps };
}
