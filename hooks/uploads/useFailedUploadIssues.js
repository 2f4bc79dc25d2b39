import { getReportPhotoIds } from "../../domain/reports/reportPhotos";
import { describePendingPhotos } from "../../domain/uploads/uploadStatus";
import { usePhotos } from "../photos/usePhotos";

/** Get the review step's issues about photos of `report` whose upload has failed. */
export function useFailedUploadIssues(report, onPress) {
  const photoIds = getReportPhotoIds(report);
  const { data: photosById = new Map() } = usePhotos(photoIds);
  const { failedMessage } = describePendingPhotos(photoIds, photosById);
  if (!failedMessage) return [];
  return [
    { key: "failedUploads", title: failedMessage, subtitle: "See why under Uploads", onPress },
  ];
}
