import { createReportStore } from "../../../database/createReportStore";
import { getReport } from "../../../database/queries/reports/reports";
import { getConflictCopies } from "../../../database/sync/conflictCopies";
import { createOpenEditors } from "../../../sync/conflicts/createOpenEditors";
import { createReportActions } from "../../../sync/reportActions";
import { createSyncedClient } from "../../support/createSyncedClient";
import { buildDailyReport, buildInspection, PROJECT_ID, USER_ID } from "../../support/factories";

const IDLE_VOICE = { recorder: { getState: () => ({ target: null }) } };

async function createClient(records) {
  const client = await createSyncedClient(records);
  const options = { ...client, reportStore: createReportStore(client.database), voice: IDLE_VOICE };
  const syncEngine = { requestSync() {} };
  return {
    ...options,
    openEditors: createOpenEditors(options),
    reportActions: createReportActions({ ...options, syncEngine, userId: USER_ID }),
  };
}

describe("a conflict with an open editor", () => {
  const report = buildInspection();

  async function createClientWithConflict() {
    const client = await createClient({ reports: [report] });
    const closeEditor = client.openEditors.openEditor(report.id);
    await client.editRecord("reports", report.id, { summary: "Lap is" });
    client.server.updateRecord(report.id, { summary: "Theirs" });
    await client.syncOnce();
    return { ...client, closeEditor };
  }

  test("leaves the user's version in the editor", async () => {
    const { database } = await createClientWithConflict();

    expect((await getReport(database, report.id)).summary).toBe("Lap is");
  });

  test("becomes a copy with the later input when the editor closes", async () => {
    const client = await createClientWithConflict();
    await client.editRecord("reports", report.id, { summary: "Lap is open" });

    await client.closeEditor();

    expect(await getConflictCopies(client.database)).toMatchObject([
      { record: { summary: "Lap is open" }, baseRecord: { summary: "" } },
    ]);
  });

  test("ends with the latest version that was pulled meanwhile", async () => {
    const client = await createClientWithConflict();
    client.server.updateRecord(report.id, { summary: "Latest" });
    await client.syncOnce();

    await client.closeEditor();

    expect((await getReport(client.database, report.id)).summary).toBe("Latest");
  });

  test("becomes a copy on the next start if the process dies", async () => {
    const client = await createClientWithConflict();

    await createOpenEditors(client).start();

    expect(await getConflictCopies(client.database)).toHaveLength(1);
  });

  test("refuses a submission", async () => {
    const { reportActions } = await createClientWithConflict();

    await expect(reportActions.submitReport(report.id)).rejects.toMatchObject({
      code: "rev_conflict",
    });
  });
});

describe("a new draft", () => {
  const { date } = buildDailyReport();

  async function createClientWithDraft() {
    const client = await createClient();
    const fields = { projectId: PROJECT_ID, date };
    return { ...client, draftId: await client.reportActions.createReport("daily_report", fields) };
  }

  test("is not pushed while it is untouched", async () => {
    const client = await createClientWithDraft();

    await client.syncOnce();

    expect(client.getPushedBodies()).toEqual([]);
  });

  test("is dropped if it is untouched", async () => {
    const { database, openEditors, draftId } = await createClientWithDraft();

    await openEditors.discardIfUntouched(draftId);

    expect(await getReport(database, draftId)).toBeNull();
  });

  test("is kept and pushed after a keystroke that is still being saved", async () => {
    const { reportStore, openEditors, draftId, syncOnce, server } = await createClientWithDraft();
    reportStore.updateReport(draftId, (draft) => {
      draft.workCompleted = "T";
    });

    await openEditors.discardIfUntouched(draftId);
    await syncOnce();

    expect(server.getRecord(draftId).workCompleted).toBe("T");
  });
});
