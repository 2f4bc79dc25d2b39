import { useRef, useState } from "react";

import { ApiError } from "../../api/errors";
import { formatInTimeZone } from "../../utils/formatDate";
import { writePhotoMetadata } from "../../domain/photos/writePhotoMetadata";
import { getBestImage } from "../../sync/media/getBestImage";
import { usePreferences } from "../settings/usePreferences";
import { useAsyncAction } from "../useAsyncAction";
import { useServices } from "../useServices";
import { useSession } from "../useSession";

function getBaseName({ id, takenAt }, timeZone) {
  return `Parapet-${takenAt ? formatInTimeZone(takenAt, timeZone, "YYYY-MM-DD-HHmmss") : id}`;
}

/**
 * Share copies of photos of `project` with their markup and stamp, and their position in EXIF.
 *
 * The phone draws them, so they need no connection and have unsynced markup. Render
 * StampedCopyCanvas with `canvasProps` while that is not null.
 */
export function useStampedCopy(project) {
  const services = useServices();
  const { files, images, sharing } = services;
  const { database, getAuthHeaders, mediaDirectory } = useSession();
  const { units } = usePreferences();
  const canvasRef = useRef(null);
  const [canvasProps, setCanvasProps] = useState(null);
  const [drawnCount, setDrawnCount] = useState(0);
  const outputDirectory = `${mediaDirectory}/stamped`;

  async function drawCopy(photo, path) {
    const originalPath = `${outputDirectory}/${photo.id}-original.jpg`;
    const source = await getBestImage({ services, database, getAuthHeaders }, photo, originalPath);
    try {
      await new Promise((resolve, reject) => {
        const onDisplay = () => resolve();
        const onError = () =>
          reject(
            new ApiError({ code: "offline", message: `image of photo ${photo.id} did not load` }),
          );
        setCanvasProps({ ref: canvasRef, photo, source, project, units, onDisplay, onError });
      });
      const uri = await images.captureView(canvasRef, { format: "jpg", quality: 0.88 });
      const bytes = writePhotoMetadata(await files.readBytes(uri), photo, project.timeZone);
      await files.writeBytes(path, bytes);
    } finally {
      setCanvasProps(null);
      await files.remove(originalPath);
    }
  }

  const { run: shareCopies, isRunning: isSharing } = useAsyncAction(async (photos) => {
    setDrawnCount(0);
    // A receiving app may read a file after the share sheet closes, so it stays until the next share.
    await files.remove(outputDirectory);
    const paths = [];
    for (const photo of photos) {
      // Two photos can be taken in the same second.
      const suffix = photos.length > 1 ? `-${paths.length + 1}` : "";
      const path = `${outputDirectory}/${getBaseName(photo, project.timeZone)}${suffix}.jpg`;
      await drawCopy(photo, path);
      paths.push(path);
      setDrawnCount(paths.length);
    }
    const options = { mimeType: "image/jpeg", title: project.name };
    await (paths.length > 1
      ? sharing.shareFiles({ paths, ...options })
      : sharing.shareFile({ path: paths[0], ...options }));
  });

  return {
    shareCopy: (photo) => shareCopies([photo]),
    shareCopies,
    drawnCount,
    isSharing,
    canvasProps,
  };
}
