import { useRef, useState } from "react";

import { ApiError } from "../../api/errors";
import { formatInTimeZone } from "../../utils/formatDate";
import { writePhotoMetadata } from "../../domain/photos/writePhotoMetadata";
import { getBestImage } from "../../sync/media/getBestImage";
import { usePreferences } from "../settings/usePreferences";
import { useAsyncAction } from "../useAsyncAction";
import { useServices } from "../useServices";
import { useSession } from "../useSession";

const CAPTURE_OPTIONS = { format: "jpg", quality: 0.88 };
const PAIR_LABELS = ["Before", "After"];

function getBaseName({ id, takenAt }, timeZone) {
  return `Parapet-${takenAt ? formatInTimeZone(takenAt, timeZone, "YYYY-MM-DD-HHmmss") : id}`;
}

/**
 * Share copies of photos of `project` with their markup and stamp, and their position in EXIF, or
 * a before and an after photo as one picture.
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

  const getOriginalPath = (photo) => `${outputDirectory}/${photo.id}-original.jpg`;

  /** Draw `photos` side by side, each with its optional entry of `labels`. Returns JPEG bytes. */
  async function drawPhotos(photos, labels = []) {
    try {
      const panels = [];
      for (const [index, photo] of photos.entries()) {
        const context = { services, database, getAuthHeaders };
        const source = await getBestImage(context, photo, getOriginalPath(photo));
        panels.push({ photo, source, label: labels[index] });
      }
      await new Promise((resolve, reject) => {
        const pendingIndexes = new Set(panels.keys());
        function onDisplay(index) {
          pendingIndexes.delete(index);
          if (pendingIndexes.size === 0) resolve();
        }
        const onError = ({ id }) =>
          reject(new ApiError({ code: "offline", message: `image of photo ${id} did not load` }));
        setCanvasProps({ ref: canvasRef, panels, project, units, onDisplay, onError });
      });
      return await files.readBytes(await images.captureView(canvasRef, CAPTURE_OPTIONS));
    } finally {
      setCanvasProps(null);
      for (const photo of photos) await files.remove(getOriginalPath(photo));
    }
  }

  const pairSharing = useAsyncAction(async (pair) => {
    await files.remove(outputDirectory);
    const path = `${outputDirectory}/${getBaseName(pair[1], project.timeZone)}-before-after.jpg`;
    await files.writeBytes(path, await drawPhotos(pair, PAIR_LABELS));
    await sharing.shareFile({ path, mimeType: "image/jpeg", title: project.name });
  });

  const { run: shareCopies, isRunning: isSharing } = useAsyncAction(async (photos) => {
    setDrawnCount(0);
    // A receiving app may read a file after the share sheet closes, so it stays until the next share.
    await files.remove(outputDirectory);
    const paths = [];
    for (const photo of photos) {
      // Two photos can be taken in the same second.
      const suffix = photos.length > 1 ? `-${paths.length + 1}` : "";
      const path = `${outputDirectory}/${getBaseName(photo, project.timeZone)}${suffix}.jpg`;
      const bytes = await drawPhotos([photo]);
      await files.writeBytes(path, writePhotoMetadata(bytes, photo, project.timeZone));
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
    sharePair: pairSharing.run,
    drawnCount,
    isSharing: isSharing || pairSharing.isRunning,
    canvasProps,
  };
}
