import { formatNumber } from "../measurements/formatQuantity";
import { getPhotoOwnerName } from "../reports/formatReport";
import { getPhotoNumbers } from "../reports/reportPhotos";

const formatPosition = (number, count) => `${formatNumber(number)} of ${formatNumber(count)}`;

/**
 * Returns the viewer's `{title, subtitle?}` at `index` of `photoIds`. In a `report`, the title has
 * the photo's number in the PDF, even if `photoIds` is one finding's or lacks unsynced photos.
 */
export function getViewerTitle({ photoIds, index, report, findingId }) {
  if (!photoIds[index]) return { title: "Photo" };
  const position = formatPosition(index + 1, photoIds.length);
  if (!report) return { title: position };

  const photoNumbers = getPhotoNumbers(report);
  const number = photoNumbers.get(photoIds[index]);
  if (!number) return { title: "Photo" };
  return findingId
    ? {
        title: `Photo ${number}`,
        subtitle: `${position} in this ${getPhotoOwnerName(report, findingId)}`,
      }
    : { title: `Photo ${formatPosition(number, photoNumbers.size)}` };
}
