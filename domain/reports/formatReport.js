import { LABELS } from "../../constants/catalog";
import { formatDate, formatDay } from "../../utils/formatDate";

export function getReportTitle(report) {
  if (report.reportType === "inspection") {
    return `${LABELS.inspectionPurpose[report.inspectionPurpose] ?? "Roof"} inspection`;
  }
  return report.name?.trim() || LABELS.reportType[report.reportType];
}

/** Get the user's word for the result of getPhotoOwner: "report", "finding" or "repair". */
export function getPhotoOwnerName({ reportType }, findingId) {
  if (!findingId) return "report";
  return reportType === "repair_report" ? "repair" : "finding";
}

/** The date of the work that the report describes. */
export function formatReportDate(report, timeZone) {
  return report.date
    ? formatDay(report.date)
    : formatDate(report.startedAt ?? report.submittedAt ?? report.createdAt, timeZone);
}

/** Converts a map of LABELS to the `options` of a chip field or a segmented control. */
export function createOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

/** "Finding deleted. Its photos stay.", where `noun` is the capitalised name of `line`. */
export function describeLineDeletion(line, noun) {
  return line.photoIds.length > 0 ? `${noun} deleted. Its photos stay.` : `${noun} deleted`;
}
