import { getConflictCopies } from "../../../database/sync/conflictCopies";
import { getConflicts } from "../../../database/sync/conflicts";
import { insertLocalRecord } from "../../../database/sync/localEdits";
import { getRecord } from "../../../database/records";
import { getReport, getReports } from "../../../database/queries/reports/reports";
import { countUnsyncedWork } from "../../../database/sync/unsyncedWork";
import { explainConflict } from "../../../domain/conflicts/conflictMessages";
import { applyServerRecords } from "../../../sync/records/applyServerRecords";
import { buildErrorReply } from "../../support/createFakeServer";
import {
  buildAnalysisJob,
  buildDailyReport,
  buildInspection,
  buildObservation,
  buildPhoto,
  buildUser,
  buildVoiceNote,
  PROJECT_ID,
  RECORD_TIME,
  USER_ID,
} from "../../support/factories";
import { createSyncedClient, queuePhoto } from "../../support/createSyncedClient";

const report = buildInspection();
const getCopies = ({ database }) => getConflictCopies(database);

describe("a report changed on both sides", () => {
  async function syncConcurrentEdits(localChanges, serverChanges) {
    const client = await createSyncedClient({ reports: [report] });
    await client.editRecord("reports", report.id, localChanges);
    client.server.updateRecord(report.id, serverChanges);
    await client.syncOnce();
    return client;
  }

  test("takes the server's version and keeps the local one as a copy", async () => {
    const client = await syncConcurrentEdits({ summary: "Mine" }, { summary: "Theirs" });

    expect(await getReport(client.database, report.id)).toMatchObject({
      summary: "Theirs",
      isPending: false,
    });
    expect(await getCopies(client)).toMatchObject([
      { recordId: report.id, code: "rev_conflict", record: { summary: "Mine" } },
    ]);
  });

  test("makes no copy when both sides made the same change", async () => {
    const client = await syncConcurrentEdits({ summary: "Same" }, { summary: "Same" });

    expect((await countUnsyncedWork(client.database)).totalCount).toBe(0);
  });

  test("pushes the local edit when only the server's rev changed", async () => {
    const client = await syncConcurrentEdits({ summary: "Mine" }, {});

    expect(client.server.getRecord(report.id)).toMatchObject({ summary: "Mine", rev: 3 });
  });

  test("restores a deleted draft that a colleague edited, without a copy", async () => {
    const client = await syncConcurrentEdits({ deletedAt: RECORD_TIME }, { summary: "Theirs" });

    expect((await getReport(client.database, report.id)).deletedAt).toBeNull();
    expect(await getCopies(client)).toEqual([]);
  });

  test("keeps a copy of a draft that a colleague deleted", async () => {
    const client = await syncConcurrentEdits({ summary: "Mine" }, { deletedAt: RECORD_TIME });

    expect(await getCopies(client)).toMatchObject([{ record: { summary: "Mine" } }]);
  });

  test("keeps a copy of an edit made between the push and the pull", async () => {
    const client = await createSyncedClient({ reports: [report] });
    client.server.updateRecord(report.id, { summary: "Theirs" });

    await client.syncOnce({
      onProfile: () => client.editRecord("reports", report.id, { summary: "Mine" }),
    });

    expect(await getCopies(client)).toMatchObject([{ record: { summary: "Mine" } }]);
  });
});

describe("an appended transcript", () => {
  const voiceNote = buildVoiceNote();
  const draft = buildInspection({ summary: "Dry.", voiceNoteIds: [voiceNote.id] });
  const submission = { state: "submitted", submittedAt: RECORD_TIME };
  const transcriptEdit = {
    summary: `Dry. ${voiceNote.transcript}`,
    appendedVoiceNoteIds: [voiceNote.id],
  };

  async function syncConcurrentEdits(localChanges, serverChanges) {
    const client = await createSyncedClient({ reports: [draft], voiceNotes: [voiceNote] });
    await client.editRecord("reports", draft.id, localChanges);
    client.server.updateRecord(draft.id, serverChanges);
    await client.syncOnce();
    return { serverReport: client.server.getRecord(draft.id), copies: await getCopies(client) };
  }

  test("does not undo this phone's submission", async () => {
    expect(await syncConcurrentEdits(submission, transcriptEdit)).toMatchObject({
      serverReport: { state: "submitted", ...transcriptEdit },
      copies: [],
    });
  });

  test("is left out of another phone's submission, without a copy", async () => {
    expect(await syncConcurrentEdits(transcriptEdit, submission)).toMatchObject({
      serverReport: { state: "submitted", summary: "Dry." },
      copies: [],
    });
  });

  test("follows the text that another phone typed", async () => {
    expect(await syncConcurrentEdits(transcriptEdit, { summary: "Wet." })).toMatchObject({
      serverReport: { summary: `Wet. ${voiceNote.transcript}` },
      copies: [],
    });
  });

  test("is kept in a copy if the user typed after it and the report is submitted", async () => {
    const summary = `${transcriptEdit.summary} Call the owner.`;

    const { copies } = await syncConcurrentEdits({ ...transcriptEdit, summary }, submission);

    expect(copies).toMatchObject([{ record: { summary } }]);
  });
});

describe("one daily report per author and date", () => {
  test("turns the second phone's report into a copy of the first's", async () => {
    const client = await createSyncedClient();
    const firstReport = buildDailyReport({ workCompleted: "Tear-off" });
    client.server.putRecords({ reports: [firstReport] });
    await insertLocalRecord(
      client.database,
      "reports",
      buildDailyReport({ workCompleted: "Insulation" }),
    );

    await client.syncOnce();

    expect(await getReports(client.database, "daily_report", PROJECT_ID)).toMatchObject([
      { id: firstReport.id },
    ]);
    expect(await getCopies(client)).toMatchObject([
      {
        recordId: firstReport.id,
        code: "duplicate_daily_report",
        record: { workCompleted: "Insulation" },
      },
    ]);
  });

  test("pushes a deletion before the report that takes its date", async () => {
    const oldReport = buildDailyReport();
    const client = await createSyncedClient({ reports: [oldReport] });
    await insertLocalRecord(client.database, "reports", buildDailyReport());
    await client.editRecord("reports", oldReport.id, { deletedAt: RECORD_TIME });

    await client.syncOnce();

    expect((await countUnsyncedWork(client.database)).totalCount).toBe(0);
  });
});

describe("photos", () => {
  test("merges one user's caption and marks with another's marks, without a copy", async () => {
    const [localMark, serverMark] = ["arrow", "circle"].map((type) => ({
      type,
      color: "#EF4444",
      points: [
        [0, 0],
        [1, 1],
      ],
    }));
    const photo = buildPhoto();
    const client = await createSyncedClient({ photos: [photo] });
    await client.editRecord("photos", photo.id, { markup: [localMark] });
    client.server.updateRecord(photo.id, { caption: "Theirs", markup: [serverMark] });

    await client.syncOnce();

    expect(client.server.getRecord(photo.id)).toMatchObject({
      caption: "Theirs",
      markup: [serverMark, localMark],
    });
    expect(await getCopies(client)).toEqual([]);
  });

  test("pushes the caption of a photo whose file reached the server first", async () => {
    const client = await createSyncedClient();
    const photo = await queuePhoto(client.database, { caption: "North drain" });
    client.server.putRecords({ photos: [buildPhoto({ id: photo.id })] });

    await client.syncOnce();

    expect(client.server.getRecord(photo.id).caption).toBe("North drain");
    expect(await getCopies(client)).toEqual([]);
  });

  test("keeps the queued file of a photo that has a conflict", async () => {
    const client = await createSyncedClient();
    const photo = await queuePhoto(client.database, { caption: "Mine" });
    client.server.putRecords({ photos: [{ ...photo, caption: "Theirs", rev: 2 }] });

    await client.syncOnce();

    expect(await countUnsyncedWork(client.database)).toMatchObject({
      uploadCount: 1,
      conflictCount: 1,
    });
  });

  test("keeps a copy of a caption for a photo whose report was submitted", async () => {
    const photo = buildPhoto();
    const client = await createSyncedClient({ photos: [photo] });
    await client.editRecord("photos", photo.id, { caption: "Late" });
    client.services.http.addRoute("POST /sync", () =>
      buildErrorReply(409, "report_locked", { photo }),
    );

    await client.syncOnce();

    expect((await getRecord(client.database, "photos", photo.id)).caption).toBe("");
    expect(await getCopies(client)).toMatchObject([
      { code: "report_locked", record: { caption: "Late" } },
    ]);
  });

  test.each([
    ["report_locked", /submitted report/],
    ["invalid_state", /roof's background/],
  ])("tells the user of a deletion that is refused with %s", async (code, expectedMessage) => {
    const photo = buildPhoto();
    const client = await createSyncedClient({ photos: [photo] });
    await client.editRecord("photos", photo.id, { deletedAt: RECORD_TIME });
    client.services.http.addRoute("POST /sync", () => buildErrorReply(409, code, { photo }));

    await client.syncOnce();

    expect((await getRecord(client.database, "photos", photo.id)).deletedAt).toBeNull();
    expect((await getConflicts(client.database)).map(explainConflict)).toEqual([
      { title: "A photo was not deleted.", message: expect.stringMatching(expectedMessage) },
    ]);
  });

  test("adds an upload's reply to a photo without dropping its pending caption", async () => {
    const photo = buildPhoto();
    const client = await createSyncedClient({ photos: [{ ...photo, remoteKey: null }] });
    await client.editRecord("photos", photo.id, { caption: "Mine" });

    await applyServerRecords(client.database, "photos", [photo]);

    expect(await getRecord(client.database, "photos", photo.id)).toEqual({
      ...photo,
      caption: "Mine",
    });
  });

  test("keeps the local size of a photo until the server has its file", async () => {
    const client = await createSyncedClient();
    const photo = await queuePhoto(client.database);

    await applyServerRecords(client.database, "photos", [{ ...photo, width: null, height: null }]);

    expect(await getRecord(client.database, "photos", photo.id)).toEqual(photo);
  });

  test("ignores a late reply from before the upload", async () => {
    const photo = buildPhoto();
    const client = await createSyncedClient({ photos: [photo] });

    await applyServerRecords(client.database, "photos", [{ ...photo, remoteKey: null }]);

    expect(await getRecord(client.database, "photos", photo.id)).toEqual(photo);
  });
});

test("merges notification toggles that two phones changed", async () => {
  const client = await createSyncedClient();
  const { notifyPrefs } = buildUser();
  await client.editRecord("preferences", USER_ID, {
    notifyPrefs: { ...notifyPrefs, reportSubmitted: false },
  });
  client.server.setState({
    user: buildUser({ rev: 2, notifyPrefs: { ...notifyPrefs, analysisDone: false } }),
  });

  await client.syncOnce();

  expect(client.server.getState().user.notifyPrefs).toEqual({
    reportSubmitted: false,
    reportCommented: true,
    analysisDone: false,
  });
});

test.each([
  ["a decision", "pending", "accepted"],
  ["an undone decision", "dismissed", "pending"],
])(
  "merges %s with another phone's decision on another observation",
  async (_, baseStatus, status) => {
    const [first, second] = [buildObservation({ status: baseStatus }), buildObservation()];
    const job = buildAnalysisJob({ inspectionId: report.id, observations: [first, second] });
    const client = await createSyncedClient({ reports: [report], analysisJobs: [job] });
    await client.editRecord("analysisJobs", job.id, {
      observations: [{ ...first, status }, second],
    });
    client.server.updateRecord(job.id, {
      observations: [first, { ...second, status: "dismissed" }],
    });

    await client.syncOnce();

    expect(client.server.getRecord(job.id).observations).toMatchObject([
      { status },
      { status: "dismissed" },
    ]);
  },
);
