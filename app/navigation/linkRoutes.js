import { EDITOR_ROUTE_NAMES } from "../../constants/reports";

const LINK_ROUTE_NAME = "ReportLink";

// These screens hold no input, so a link replaces them. Every other screen stays beneath the
// report, with whatever the user had entered.
const REPLACEABLE_ROUTE_NAMES = ["Project", "Report", "Defect", "PhotoViewer", LINK_ROUTE_NAME];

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

/**
 * The stack that shows `report`, or its finding, photo or defect, with its project one step back. A link to
 * the user's own draft, such as that of a finished analysis, opens its editor.
 */
export function appendReportRoutes(routes, report, { findingId, photoId, defectId, isOwnDraft }) {
  const { id: reportId, projectId, reportType } = report;
  const opensEditor = isOwnDraft && !findingId && !photoId;
  const projectRoutes = [
    ...dropReplaceableRoutes(routes),
    { name: "Project", params: { projectId } },
  ];
  if (defectId) return [...projectRoutes, { name: "Defect", params: { projectId, defectId } }];
  return [
    ...projectRoutes,
    {
      name: opensEditor ? EDITOR_ROUTE_NAMES[reportType] : "Report",
      params: { reportId, findingId },
    },
    ...(photoId ? [{ name: "PhotoViewer", params: { projectId, reportId, photoId } }] : []),
  ];
}
