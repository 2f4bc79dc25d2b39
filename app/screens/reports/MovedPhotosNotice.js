import Banner from "../../../components/ui/Banner";
import { formatCount } from "../../../domain/measurements/formatQuantity";
import {
  findAttachments,
  getReportPhotoIds,
  removeAttachments,
} from "../../../domain/reports/reportPhotos";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { useAsyncAction } from "../../../hooks/useAsyncAction";

function getRejectedPhotoIds(report) {
  const messages = Object.values(report.rejection.fields ?? {}).join();
  return getReportPhotoIds(report).filter((photoId) => messages.includes(photoId));
}

/**
 * For a rejected draft, offers to remove the photos that another project now uses. Renders
 * `fallback` if the rejection has another cause.
 */
export default function MovedPhotosNotice({ editor: { report, updateReport }, fallback, style }) {
  const { data: photosById } = usePhotos(getRejectedPhotoIds(report));
  const movedIds = [...(photosById?.values() ?? [])]
    .filter(({ projectId }) => projectId !== report.projectId)
    .map(({ id }) => id);
  const { run: removePhotos } = useAsyncAction(() =>
    updateReport((draft) => removeAttachments(draft, findAttachments(draft, movedIds))),
  );
  if (movedIds.length === 0) return fallback;

  const pronoun = movedIds.length === 1 ? "it" : "them";
  return (
    <Banner
      title={`${formatCount(movedIds.length, "photo was", "photos were")} moved to another project.`}
      message={`That project now uses ${pronoun}. Remove ${pronoun} here to send this report.`}
      actionLabel={`Remove ${pronoun}`}
      onAction={removePhotos}
      style={style}
    />
  );
}
