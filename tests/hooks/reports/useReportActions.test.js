import { act } from "@testing-library/react-native";

import { getProject } from "../../../database/queries/projects";
import { getReport } from "../../../database/queries/reports/reports";
import { useReportActions } from "../../../hooks/reports/useReportActions";
import { useSession } from "../../../hooks/useSession";
import { buildErrorReply } from "../../support/createFakeServer";
import { createSignedInPhone } from "../../support/createSignedInPhone";
import {
  buildDailyReport,
  buildFinding,
  buildInspection,
  buildRepairItem,
  buildRepairReport,
  buildTakeoff,
  PROJECT_ID,
} from "../../support/factories";
import { renderSessionHook } from "../../support/renderSessionHook";

/** Render the actions on a phone whose sync requests all fail. */
async function renderActions(options) {
  const { services } = await createSignedInPhone(options);
  ["GET /projects", "POST /sync"].forEach((route) =>
    services.http.addRoute(route, () => buildErrorReply(503, "unavailable")),
  );
  const { result } = await renderSessionHook(
    () => ({ ...useReportActions(), database: useSession().database }),
    services,
  );
  return result.current;
}

test("returns the existing daily report for a date instead of creating a second", async () => {
  const report = buildDailyReport({ state: "submitted" });
  const { createReport } = await renderActions({ reports: [report] });

  const reportId = await createReport("daily_report", { projectId: PROJECT_ID, date: report.date });

  expect(reportId).toBe(report.id);
});

test("marks a submitted takeoff final and not yet on the server", async () => {
  const report = buildTakeoff();
  const { submitReport, database } = await renderActions({ reports: [report] });

  await act(() => submitReport(report.id));

  expect(await getReport(database, report.id)).toMatchObject({ state: "final", isOnServer: false });
});

test("copies the repaired and the open defects into a submitted repair report", async () => {
  const findings = [buildFinding(), buildFinding()];
  const startedAt = "2020-01-05T18:00:00.000Z";
  const inspection = buildInspection({ state: "submitted", startedAt, findings });
  const report = buildRepairReport({ items: [buildRepairItem({ defectId: findings[0].id })] });
  const { submitReport, database } = await renderActions({ reports: [inspection, report] });

  await act(() => submitReport(report.id));

  expect((await getReport(database, report.id)).defects).toMatchObject([
    { id: findings[0].id, status: "repaired" },
    { id: findings[1].id, status: "open" },
  ]);
});

test("refuses to edit a submitted report", async () => {
  const report = buildInspection({ state: "submitted" });
  const { deleteDraft } = await renderActions({ reports: [report] });

  await expect(deleteDraft(report.id)).rejects.toMatchObject({ code: "report_locked" });
});

test("stores a fetched report and its project without a sync", async () => {
  const report = buildInspection({ state: "submitted" });
  const { fetchReport, database } = await renderActions({ reports: [report], hasSynced: false });

  await act(() => fetchReport(report.id));

  expect(await getReport(database, report.id)).toMatchObject(report);
  expect(await getProject(database, PROJECT_ID)).toMatchObject({ hasSynced: false });
});
