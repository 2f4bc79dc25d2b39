import { appendLinkRoute, appendReportRoutes } from "../../../../app/navigation/linkRoutes";

const report = { id: "report-1", projectId: "project-1", reportType: "takeoff" };
const otherReport = { ...report, id: "report-2" };
const PROJECTS = { name: "Projects" };

const getNames = (routes) => routes.map((route) => route.name);

function openLinks(initialRoutes, reports, target) {
  return reports.reduce(
    (routes, linkedReport) => appendReportRoutes(appendLinkRoute(routes), linkedReport, target),
    initialRoutes,
  );
}

test("does not grow the stack with repeated comment notifications", () => {
  const routes = openLinks([PROJECTS], [report, otherReport, report], { commentId: "comment-1" });
  expect(getNames(routes)).toEqual(["Projects", "Project", "Report", "Comments"]);
});

test("returns to the report's own tab", () => {
  const [, projectRoute] = openLinks([PROJECTS], [report], {});
  expect(projectRoute.params.screen).toBe("Takeoffs");
});

test("returns to the inbox from which the link was opened", () => {
  const routes = openLinks([PROJECTS, { name: "Inbox" }], [report, otherReport], {});
  expect(getNames(routes)).toEqual(["Projects", "Inbox", "Report"]);
});

test("reuses the open editor of the user's own draft", () => {
  const editorRoute = { key: "editor", name: "TakeoffEditor", params: { reportId: report.id } };

  const routes = openLinks([PROJECTS, editorRoute], [otherReport, report], { isOwnDraft: true });

  expect(routes.filter((route) => route.params?.reportId === report.id)).toEqual([editorRoute]);
  expect(routes.at(-1)).toBe(editorRoute);
});
