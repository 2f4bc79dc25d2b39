import { getReport } from "../../../database/queries/reports/reports";
import { upsertRecords } from "../../../database/records";
import { createSyncedClient } from "../../support/createSyncedClient";
import { buildInspection, buildProject, buildUser, PROJECT_ID } from "../../support/factories";

const user = buildUser({ role: "viewer" });
const buildViewers = (reportTypes) => [{ id: user.id, name: user.name, reportTypes }];

async function changeReportTypes(reportTypes) {
  const reports = [buildInspection({ state: "locked" }), buildInspection({ state: "locked" })];
  const project = buildProject({ viewers: buildViewers(["inspection", "takeoff"]) });
  const client = await createSyncedClient({ user, projects: [project], reports });
  const earlierPullCount = client.services.http.getRequests("GET /sync").length;
  // The fake server does not filter, so a record that only the phone holds stands for a hidden one.
  await client.database.run("DELETE FROM reports WHERE id = ?", [reports[0].id]);
  await upsertRecords(client.database, "reports", [{ ...reports[0], id: "hidden" }]);

  project.viewers[0].reportTypes = reportTypes;
  client.server.updateRecord(reports[1].id, { summary: "Changed" });
  await client.syncOnce();

  const pulls = client.services.http.getRequests("GET /sync").slice(earlierPullCount);
  return { ...client, reports, cursors: pulls.map(({ query }) => Number(query.since)) };
}

test("a change of a viewer's report types purges the project and pulls it again", async () => {
  const { database, reports, cursors } = await changeReportTypes(["inspection"]);

  expect(cursors.at(-1)).toBe(0);
  expect(await getReport(database, "hidden")).toBeNull();
  expect(await getReport(database, reports[0].id)).toMatchObject({ projectId: PROJECT_ID });
});

test("unchanged report types purge nothing", async () => {
  const { database, cursors } = await changeReportTypes(["inspection", "takeoff"]);

  expect(cursors).not.toContain(0);
  expect(await getReport(database, "hidden")).not.toBeNull();
});
