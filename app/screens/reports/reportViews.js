import InspectionReportBody from "../inspections/InspectionReportBody";

/**
 * The report view of each report type. `Body` is a padded scrolling view that starts with its
 * `header` prop and gets `{report, project, photosById, findingId, onPressPhoto, onShareLink}`.
 */
export const REPORT_VIEWS = {
  inspection: { title: "Inspection report", Body: InspectionReportBody },
};
