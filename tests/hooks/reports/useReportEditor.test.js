import { act, waitFor } from "@testing-library/react-native";

import { discardLocalRecord, updateLocalRecord } from "../../../database/sync/localEdits";
import { getReport } from "../../../database/queries/reports/reports";
import { useReport } from "../../../hooks/reports/useReport";
import { useReportEditor } from "../../../hooks/reports/useReportEditor";
import { useSession } from "../../../hooks/useSession";
import { createSignedInPhone } from "../../support/createSignedInPhone";
import { buildFinding, buildInspection, buildUser, COLLEAGUE_ID } from "../../support/factories";
import { renderSessionHook } from "../../support/renderSessionHook";

const typeNote = (note) => (report) => {
  report.findings[0].note = note;
};

async function renderEditor({ reportFields, user } = {}) {
  const report = buildInspection({ findings: [buildFinding(), buildFinding()], ...reportFields });
  const { services, server } = await createSignedInPhone({ reports: [report], user });
  const { result } = await renderSessionHook(
    () => ({
      ...useReportEditor(report.id),
      otherView: useReport(report.id),
      session: useSession(),
    }),
    services,
  );
  await waitFor(() => expect(result.current.isLoading).toBe(false));
  return { result, services, server, reportId: report.id };
}

test("shows an edit in every hook before it is saved", async () => {
  const { result } = await renderEditor();

  act(() => {
    result.current.updateReport(typeNote("Open lap"));
  });

  expect(result.current.saveState).toBe("saving");
  expect(result.current.otherView.data.findings[0].note).toBe("Open lap");
  await waitFor(() => expect(result.current.saveState).toBe("saved"));
});

test("keeps the identity of the other findings through an edit, a push and a pull", async () => {
  const { result, server, reportId } = await renderEditor();
  const untouchedFinding = result.current.report.findings[1];

  await act(() => result.current.updateReport(typeNote("Open lap")));
  await act(() => result.current.session.syncEngine.syncNow());
  server.updateRecord(reportId, {
    findings: [buildFinding(), ...server.getRecord(reportId).findings],
  });

  await waitFor(() => expect(result.current.report.findings).toHaveLength(3));
  expect(result.current.report.findings[2]).toBe(untouchedFinding);
});

test("keeps a photo that is attached while the user types", async () => {
  const { result, reportId } = await renderEditor();

  await act(() =>
    Promise.all([
      updateLocalRecord(result.current.session.database, "reports", reportId, (report) => {
        report.photoIds.push("photo-1");
      }),
      result.current.updateReport(typeNote("Open lap")),
    ]),
  );

  expect(result.current.report).toMatchObject({
    photoIds: ["photo-1"],
    findings: [{ note: "Open lap" }, {}],
  });
});

test("keeps an edit that could not be saved until retrySave succeeds", async () => {
  const { result, services, reportId } = await renderEditor();
  services.database.setStatementInterceptor((sql) => {
    if (sql.includes("INSERT INTO reports")) throw new Error("database or disk is full");
  });
  await act(() => result.current.updateReport(typeNote("Open lap")));
  expect(result.current).toMatchObject({
    saveState: "failed",
    report: { findings: [{ note: "Open lap" }, {}] },
  });
  services.database.setStatementInterceptor(null);

  await act(() => result.current.retrySave());

  expect(result.current.saveState).toBe("saved");
  expect((await getReport(result.current.session.database, reportId)).findings[0].note).toBe(
    "Open lap",
  );
});

test("closes a report that sync removes during a keystroke", async () => {
  const { result, reportId } = await renderEditor();

  await act(() =>
    Promise.all([
      discardLocalRecord(result.current.session.database, "reports", reportId),
      result.current.updateReport(typeNote("Open lap")),
    ]),
  );

  expect(result.current).toMatchObject({ report: null, saveState: "saved" });
});

test.each([
  ["submitted", { reportFields: { state: "submitted" } }],
  ["not_author", { reportFields: { authorId: COLLEAGUE_ID } }],
  ["viewer", { user: buildUser({ role: "viewer" }) }],
])("ignores edits when readOnlyReason is %s", async (readOnlyReason, options) => {
  const { result } = await renderEditor(options);

  await act(() => result.current.updateReport(typeNote("Open lap")));

  expect(result.current).toMatchObject({ readOnlyReason, report: { isPending: false } });
});
