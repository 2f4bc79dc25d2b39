import analysisRoutes from "../screens/analysis/routes";
import captureRoutes from "../screens/capture/routes";
import conflictRoutes from "../screens/conflicts/routes";
import dailyReportRoutes from "../screens/dailyReports/routes";
import inspectionRoutes from "../screens/inspections/routes";
import photoRoutes from "../screens/photos/routes";
import projectRoutes from "../screens/projects/routes";
import repairRoutes from "../screens/repairs/routes";
import reportRoutes from "../screens/reports/routes";
import roofPlanRoutes from "../screens/roofPlan/routes";
import settingsRoutes from "../screens/settings/routes";
import takeoffRoutes from "../screens/takeoffs/routes";
import uploadRoutes from "../screens/uploads/routes";

/**
 * A route is `{name, component, options?, isDark?, isRestorable?}`. `isDark` forces the dark
 * palette, and `isRestorable: false` keeps the route from reopening at start-up.
 */
export const ROUTES = [
  ...projectRoutes,
  ...inspectionRoutes,
  ...dailyReportRoutes,
  ...takeoffRoutes,
  ...repairRoutes,
  ...reportRoutes,
  ...conflictRoutes,
  ...captureRoutes,
  ...photoRoutes,
  ...roofPlanRoutes,
  ...uploadRoutes,
  ...analysisRoutes,
  ...settingsRoutes,
];
