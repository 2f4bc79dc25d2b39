import { UPLOAD_STATES } from "../../constants/photos";

/** Get the {icon, label} that says why neither the phone nor the server has a photo's file. */
export function getAbsentFileNotice(photo) {
  // The upload queue skips a deleted photo.
  if (photo.deletedAt && !photo.remoteKey) {
    return { icon: "cloud-offline-outline", label: "Never uploaded" };
  }
  const { icon, label } = UPLOAD_STATES[photo.isFileMissing ? "missing" : "remote_pending"];
  return { icon, label };
}
