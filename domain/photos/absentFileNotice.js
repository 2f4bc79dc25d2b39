import { UPLOAD_STATES } from "../../constants/photos";

/** Get the {icon, label} that says why neither the phone nor the server has a photo's file. */
export function getAbsentFileNotice(photo) {
  const { icon, label } = UPLOAD_STATES[photo.isFileMissing ? "missing" : "remote_pending"];
  return { icon, label };
}
