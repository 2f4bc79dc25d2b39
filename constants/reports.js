export const EDITOR_ROUTE_NAMES = {
  inspection: "InspectionEditor",
  daily_report: "DailyReportEditor",
  takeoff: "TakeoffEditor",
};
