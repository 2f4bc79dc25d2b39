import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { LIMITS } from "../../../../constants/catalog";
import {
  buildDailyReport,
  buildFinding,
  buildInspection,
  buildVoiceNote,
} from "../../../support/factories";
import { restartApp } from "../../../support/renderApp";
import { renderRoute } from "../../../support/renderRoute";
import { enterText, pressControl } from "../../../support/userActions";
import {
  completeTranscription,
  createVoicePhone,
  openFinding,
  recordVoiceNote,
  TRANSCRIPT,
  waitForUpload,
} from "./voiceScreens";

const PENDING_FIELDS = { transcript: null, transcriptState: "pending" };

async function openReport(routeName, report, voiceNotes = []) {
  const phone = await createVoicePhone({ reports: [report], voiceNotes });
  await renderRoute(phone.services, routeName, { reportId: report.id });
  return phone;
}

describe("a transcript", () => {
  test("is appended to the finding's note", async () => {
    const { services, server } = await openFinding({ note: "East of RTU-3." });
    await recordVoiceNote(services);

    await completeTranscription(server);

    expect(await screen.findByDisplayValue(`East of RTU-3. ${TRANSCRIPT}`)).toBeOnTheScreen();
  });

  test.each([
    ["summary", "InspectionDetails", buildInspection],
    ["workCompleted", "DailyReportEditor", buildDailyReport],
  ])("is appended to %s", async (textKey, routeName, buildReport) => {
    const report = buildReport();
    const { services, server } = await openReport(routeName, report);
    await recordVoiceNote(services);

    await completeTranscription(server);

    await waitFor(() => expect(server.getRecord(report.id)[textKey]).toBe(TRANSCRIPT));
  });

  test("waits until the user leaves the field", async () => {
    const { services, server } = await openFinding();
    await recordVoiceNote(services);
    await act(async () => fireEvent(screen.getByLabelText("Note"), "focus"));
    await enterText("Note", "East of RT");
    await completeTranscription(server);
    await screen.findByText(`“${TRANSCRIPT}”`);
    await enterText("Note", "East of RTU-3.");

    await act(async () => fireEvent(screen.getByLabelText("Note"), "blur"));

    expect(await screen.findByDisplayValue(`East of RTU-3. ${TRANSCRIPT}`)).toBeOnTheScreen();
  });

  test("is appended while the editor is closed", async () => {
    const { services, server, getServerFinding } = await openFinding();
    await recordVoiceNote(services);
    await pressControl("Done");

    await completeTranscription(server);

    await waitFor(() => expect(getServerFinding().note).toBe(TRANSCRIPT));
  });

  test("does not return after the author corrects it and restarts the app", async () => {
    const { services, server, getServerFinding } = await openFinding();
    await recordVoiceNote(services);
    await completeTranscription(server);
    await screen.findByDisplayValue(TRANSCRIPT);
    await enterText("Note", "Lap is open for 16 feet.");
    await waitFor(() => expect(getServerFinding().note).toBe("Lap is open for 16 feet."));

    restartApp({ services });

    await screen.findByText("0:12 · Transcribed");
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Lap is open for 16 feet.");
    expect(screen.queryByText(`“${TRANSCRIPT}”`)).toBeNull();
  });

  test("is shown under a note in which it does not fit", async () => {
    const note = "x".repeat(LIMITS.maxNoteLength - 10);
    const { services, server } = await openFinding({ note });
    await recordVoiceNote(services);

    await completeTranscription(server);

    expect(await screen.findByText(`“${TRANSCRIPT}”`)).toBeOnTheScreen();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue(note);
  });

  test("is shown under the note on a phone that did not record it", async () => {
    const { server } = await openFinding({ voiceNotes: [buildVoiceNote(PENDING_FIELDS)] });

    await completeTranscription(server);

    expect(await screen.findByText(`“${TRANSCRIPT}”`)).toBeOnTheScreen();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("");
  });

  test("that is shown under the note can be added to it", async () => {
    await openFinding({ voiceNotes: [buildVoiceNote({ transcript: TRANSCRIPT })] });

    await pressControl("Add to note");

    expect(await screen.findByDisplayValue(TRANSCRIPT)).toBeOnTheScreen();
  });

  test("leaves a submitted report unchanged and is shown in it", async () => {
    const inspection = buildInspection();
    const { services, server } = await openReport("InspectionReview", inspection);
    await recordVoiceNote(services);
    await waitForUpload(server);
    await pressControl("Submit inspection");
    await pressControl("Submit anyway");
    await waitFor(() => expect(server.getRecord(inspection.id).state).not.toBe("draft"));

    await completeTranscription(server);

    expect(await screen.findByText(`“${TRANSCRIPT}”`)).toBeOnTheScreen();
    expect(server.getRecord(inspection.id).summary).toBe("");
  });
});

test.each([
  ["unclear", /couldn't be made out/],
  ["silent", /No speech was heard/],
  ["failed", /It may be damaged/],
])("a recording in state %s is explained and stays playable", async (transcriptState, message) => {
  const { services, server } = await openFinding();
  await recordVoiceNote(services);

  await completeTranscription(server, { transcript: null, transcriptState });

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Play voice note 1" })).toBeEnabled();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("");
});

describe("the review step", () => {
  function openInspectionReview(voiceNote) {
    const finding = buildFinding({ note: TRANSCRIPT, voiceNoteIds: [voiceNote.id] });
    return openReport("InspectionReview", buildInspection({ findings: [finding] }), [voiceNote]);
  }

  test("points out a transcript until the author has checked it", async () => {
    await openInspectionReview(buildVoiceNote({ transcript: TRANSCRIPT }));

    await pressControl(/Check the transcript in finding 1/);
    await pressControl("Looks right");
    await pressControl("Done");

    await screen.findByText("Finding 1 has no photo");
    await waitFor(() => expect(screen.queryAllByText(/Check the transcript/).length).toBe(0));
  });

  test("points out a transcript that has not arrived", async () => {
    await openInspectionReview(buildVoiceNote(PENDING_FIELDS));

    const title = "1 voice note in finding 1 not transcribed yet";
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test("of a daily report points out an unchecked transcript", async () => {
    const voiceNote = buildVoiceNote({ transcript: TRANSCRIPT });
    const report = buildDailyReport({ workCompleted: TRANSCRIPT, voiceNoteIds: [voiceNote.id] });

    await openReport("DailyReportReview", report, [voiceNote]);

    expect(await screen.findByText("Check the transcript in Work completed")).toBeOnTheScreen();
  });
});
