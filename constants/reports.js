export const EDITOR_ROUTE_NAMES = {
  inspection: "InspectionEditor",
  daily_report: "DailyReportEditor",
  takeoff: "TakeoffEditor",
  repair_report: "RepairEditor",
};

export const TAKEOFF_KIND_ICONS = {
  area: "square-outline",
  length: "resize-outline",
  count: "disc-outline",
};
