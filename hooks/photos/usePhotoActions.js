import { LIMITS } from "../../constants/catalog";
import {
  deletePhotos,
  restorePhotos,
  updateCaption,
  updatePhoto,
} from "../../database/queries/photos/photoEdits";
import { getPhotos } from "../../database/queries/photos/photos";
import { getErrorMessage } from "../../domain/errorMessages";
import { describeDeletion, describeRestoration } from "../../domain/photos/formatPhoto";
import { formatCount, formatNumber } from "../../domain/measurements/formatQuantity";
import { canAttachPhoto } from "../../domain/photos/photoPermissions";
import { addRotation } from "../../domain/photos/photoRotation";
import {
  countExcessPhotos,
  findAttachments,
  removeAttachments,
  restoreAttachments,
} from "../../domain/reports/reportPhotos";
import { useReportActions } from "../reports/useReportActions";
import { useSession } from "../useSession";
import { useToast } from "../useToast";

/** Get the operations on photos. Each rejects if it fails; those that can be undone show a toast. */
export function usePhotoActions() {
  const { database, user } = useSession();
  const { updateReport } = useReportActions();
  const showToast = useToast();

  function offerUndo(message, undoAction) {
    showToast({
      message,
      actionLabel: "Undo",
      onAction: () => undoAction().catch((error) => showToast({ message: getErrorMessage(error) })),
    });
  }

  const setFields = (photoId, fields) => updatePhoto(database, user, photoId, fields);

  return {
    setCaption: (photoId, change) => updateCaption(database, user, photoId, change),

    rotatePhoto: ({ id, rotationDeg }, deltaDeg) =>
      setFields(id, { rotationDeg: addRotation(rotationDeg, deltaDeg) }),

    /** Set the plan position apart from the recorded fix. A null `position` resets it. */
    async movePin({ id, planLat, planLng }, position) {
      await setFields(id, { planLat: position?.lat ?? null, planLng: position?.lng ?? null });
      offerUndo(position ? "Pin moved" : "Pin reset", () => setFields(id, { planLat, planLng }));
    },

    async deletePhotos(photoIds) {
      const deletion = await deletePhotos(database, user, photoIds);
      const message = describeDeletion(deletion);
      if (deletion.deletedIds.length > 0)
        offerUndo(message, () => restorePhotos(database, user, deletion.deletedIds));
      else showToast({ message });
    },

    async restorePhotos(photoIds) {
      showToast({ message: describeRestoration(await restorePhotos(database, user, photoIds)) });
    },

    /** Remove a photo from a finding, or without `findingId` from the whole report. */
    async detachPhoto(report, findingId, photoId) {
      const attachments = findAttachments(report, [photoId]).filter(
        ({ ownerId }) => !findingId || ownerId === findingId,
      );
      await updateReport(report.id, (draft) => removeAttachments(draft, attachments));
      offerUndo("Removed. The photo is still in the project.", () =>
        updateReport(report.id, (draft) => restoreAttachments(draft, attachments)),
      );
    },

    /** Resolve with the user's words for why `report` cannot take `photoIds`, or with null. */
    async findAttachmentProblem(report, photoIds) {
      const excessCount = countExcessPhotos(report, photoIds);
      if (excessCount > 0) {
        const limit = formatCount(LIMITS.maxReportPhotoCount, "photo");
        return `A report holds up to ${limit}. Choose ${formatNumber(excessCount)} fewer.`;
      }
      const photos = await getPhotos(database, photoIds);
      const pendingCount = photos.filter((photo) => !canAttachPhoto(photo, user)).length;
      if (pendingCount === 0) return null;
      const subject = formatCount(pendingCount, "photo is", "photos are");
      return `${subject} still uploading from a colleague's phone and can't be added yet.`;
    },
  };
}
