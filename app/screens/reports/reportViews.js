import DailyReportBody from "../dailyReports/DailyReportBody";
import InspectionReportBody from "../inspections/InspectionReportBody";
import RepairReportBody from "../repairs/RepairReportBody";
import TakeoffBody from "../takeoffs/TakeoffBody";

/**
 * The report view of each report type. `Body` is a padded scrolling view that starts with its
 * `header` prop and gets
 * `{report, project, photosById, photoNumbers, findingId, onPressPhoto, onShareLink}`.
 */
export const REPORT_VIEWS = {
  inspection: { title: "Inspection report", Body: InspectionReportBody },
  daily_report: { title: "Daily report", Body: DailyReportBody },
  takeoff: { title: "Takeoff", Body: TakeoffBody },
  repair_report: { title: "Repair report", Body: RepairReportBody },
};
