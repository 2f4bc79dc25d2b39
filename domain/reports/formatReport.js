import { LABELS } from "../../constants/catalog";
import { formatDate, formatDay } from "../../utils/formatDate";

export function getReportTitle(report) {
  if (report.reportType === "inspection") {
    return `${LABELS.inspectionPurpose[report.inspectionPurpose] ?? "Roof"} inspection`;
  }
  return report.name?.trim() || LABELS.reportType[report.reportType];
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
