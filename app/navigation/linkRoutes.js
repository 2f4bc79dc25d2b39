import { EDITOR_ROUTE_NAMES } from "../../constants/reports";

const LINK_ROUTE_NAME = "ReportLink";

// These screens hold no unsaved input, so a link replaces them. Every other screen stays beneath
// the report, with whatever the user had entered.
const REPLACEABLE_ROUTE_NAMES = [
  "Project",
  "Report",
  "Comments",
  "Defect",
  "PhotoViewer",
  LINK_ROUTE_NAME,
];

const TAB_NAMES_BY_REPORT_TYPE = {
  inspection: "Inspections",
  daily_report: "DailyReports",
  takeoff: "Takeoffs",
  repair_report: "Inspections",
};

function dropReplaceableRoutes(routes) {
  const lastKeptIndex = routes.findLastIndex(
    (route) => !REPLACEABLE_ROUTE_NAMES.includes(route.name),
  );
  return routes.slice(0, lastKeptIndex + 1);
}

export function isLinkRouteOpen(routes) {
  return routes.at(-1).name === LINK_ROUTE_NAME;
}

/** The stack that shows the pending link's progress above `routes`. */
export function appendLinkRoute(routes) {
  const otherRoutes = routes.filter((route) => route.name !== LINK_ROUTE_NAME);
  return [...dropReplaceableRoutes(otherRoutes), { name: LINK_ROUTE_NAME }];
}

/** The routes beneath a linked report. Back leads to the inbox if that is open, else to its tab. */
function getParentRoutes(routes, { projectId, reportType }) {
  const keptRoutes = dropReplaceableRoutes(routes);
  if (keptRoutes.at(-1).name === "Inbox") return keptRoutes;
  const params = { projectId, screen: TAB_NAMES_BY_REPORT_TYPE[reportType] };
  return [...keptRoutes, { name: "Project", params }];
}

/** An editor that is already open moves to the top, with the screens that were opened from it. */
function appendEditorRoutes(routes, report) {
  const name = EDITOR_ROUTE_NAMES[report.reportType];
  const keptRoutes = dropReplaceableRoutes(routes);
  const isOfReport = (route) => route.params?.reportId === report.id;
  const reportRoutes = keptRoutes.filter(isOfReport);
  return reportRoutes.some((route) => route.name === name)
    ? [...keptRoutes.filter((route) => !isOfReport(route)), ...reportRoutes]
    : [...getParentRoutes(routes, report), { name, params: { reportId: report.id } }];
}

/**
 * The stack that shows `report`, or the finding, photo, defect or comments that `target` names. A
 * link to the user's own draft, such as that of a finished analysis, opens its editor.
 */
export function appendReportRoutes(routes, report, target) {
  const { findingId, photoId, defectId, commentId, isOwnDraft, isSubmittedVersion } = target;
  const { id: reportId, projectId } = report;
  const parentRoutes = getParentRoutes(routes, report);
  if (defectId) return [...parentRoutes, { name: "Defect", params: { projectId, defectId } }];

  const params = { reportId, isSubmittedVersion };
  const reportRoutes =
    isOwnDraft && !findingId && !photoId
      ? appendEditorRoutes(routes, report)
      : [...parentRoutes, { name: "Report", params: { ...params, findingId } }];
  if (commentId) return [...reportRoutes, { name: "Comments", params: { reportId } }];
  if (!photoId) return reportRoutes;
  return [...reportRoutes, { name: "PhotoViewer", params: { ...params, projectId, photoId } }];
}
