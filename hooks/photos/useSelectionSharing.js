import { formatCount } from "../../domain/measurements/formatQuantity";
import { useToast } from "../useToast";
import { usePhotos } from "./usePhotos";
import { useStampedCopy } from "./useStampedCopy";

// Each copy is drawn on the phone, and few receiving apps take more at once.
const MAX_SHARED_PHOTO_COUNT = 30;

/** useStampedCopy for the selected `photoIds`, with the `label` of its button. */
export function useSelectionSharing(project, photoIds) {
  const showToast = useToast();
  const { data: photosById } = usePhotos(photoIds.slice(0, MAX_SHARED_PHOTO_COUNT));
  const { shareCopies, drawnCount, isSharing, canvasProps } = useStampedCopy(project);

  function findProblem(photos) {
    if (photos.length > MAX_SHARED_PHOTO_COUNT) {
      return `Share up to ${MAX_SHARED_PHOTO_COUNT} photos at a time.`;
    }
    const missingCount = photos.filter((photo) => !photo?.previewSource).length;
    return (
      missingCount > 0 &&
      `${formatCount(missingCount, "photo hasn't", "photos haven't")} arrived yet and can't be shared.`
    );
  }

  function sharePhotos() {
    const photos = photoIds.map((photoId) => photosById?.get(photoId));
    const problem = findProblem(photos);
    if (problem) showToast({ message: problem });
    else shareCopies(photos);
  }

  const label = isSharing ? `Preparing ${Math.min(drawnCount + 1, photoIds.length)}…` : "Share";
  return { sharePhotos, label, isSharing, canvasProps };
}
