import { act, screen, waitFor } from "@testing-library/react-native";

import { getToday } from "../../../../utils/formatDate";
import { buildDailyReport, buildProject, buildUser } from "../../../support/factories";
import { renderApp, restartApp } from "../../../support/renderApp";
import { enterText, pressControl } from "../../../support/userActions";
import {
  createVoicePhone,
  emitHoldEvent,
  openFinding,
  recordVoiceNote,
  advanceRecording,
  startHandsFreeRecording,
  waitForUpload,
} from "./voiceScreens";

const goOffline = (services) => services.network.setIsOnline(false);
const findPlayButton = () => screen.findByRole("button", { name: "Play voice note 1" });

async function reopenApp(services) {
  await act(async () => services.appState.setIsActive(false));
  await act(async () => services.appState.setIsActive(true));
}

afterEach(() => jest.restoreAllMocks());

describe("the dictate button", () => {
  test("records while held, then uploads and attaches the recording", async () => {
    const { services, server, inspection, getServerFinding } = await openFinding();

    await emitHoldEvent("onStart");
    await advanceRecording(services);
    await emitHoldEvent("onEnd");

    const voiceNote = await waitForUpload(server);
    expect(voiceNote).toMatchObject({ parentType: "inspection", parentId: inspection.id });
    await waitFor(() => expect(getServerFinding().voiceNoteIds).toEqual([voiceNote.id]));
  });

  test("keeps recording after a slide and release", async () => {
    const { services } = await openFinding();
    await emitHoldEvent("onStart");
    await advanceRecording(services);

    await emitHoldEvent("onUpdate", { translationX: 0, translationY: -60 });
    await emitHoldEvent("onEnd");

    expect(screen.getByText("Recording hands-free")).toBeOnTheScreen();
    expect(services.audio.getIsRecording()).toBe(true);
  });

  test("explains itself and stores nothing when released at once", async () => {
    const { services } = await openFinding();

    await emitHoldEvent("onStart");
    await advanceRecording(services, 0.2);
    await emitHoldEvent("onEnd");

    expect(await screen.findByText(/Hold the button while you speak/)).toBeOnTheScreen();
    expect(services.files.listPaths()).toEqual([]);
  });
});

describe("a recording", () => {
  test("shows its duration and input level", async () => {
    const { services } = await openFinding();
    await startHandsFreeRecording(services, 60);

    await act(() => services.audio.recordAudio(14, 0));

    expect(await screen.findByText("1:14")).toBeOnTheScreen();
    const meter = screen.getByTestId("level-meter", { includeHiddenElements: true });
    expect(meter.children.at(-1).props.style).toContainEqual({ height: 28 });
  });

  test("is deleted when cancelled", async () => {
    const { services } = await openFinding();
    await startHandsFreeRecording(services);

    await pressControl("Cancel recording");

    expect(await screen.findByText("Recording discarded")).toBeOnTheScreen();
    expect(services.files.listPaths()).toEqual([]);
  });

  test("prevents the deletion of its finding", async () => {
    const { services } = await openFinding();

    await startHandsFreeRecording(services);

    expect(screen.getByRole("button", { name: "Delete finding" })).toBeDisabled();
  });

  test("is saved at five minutes", async () => {
    const { services } = await openFinding({ preparePhone: goOffline });

    await startHandsFreeRecording(services, 300);

    expect(await screen.findByText("5:00 · Waiting to upload")).toBeOnTheScreen();
    expect(services.audio.getIsRecording()).toBe(false);
  });

  test.each([
    ["a call", (services) => services.audio.interruptRecording()],
    ["the background", (services) => services.appState.setIsActive(false)],
  ])("is saved when interrupted by %s", async (_cause, interruptRecording) => {
    const { services } = await openFinding({ preparePhone: goOffline });
    await startHandsFreeRecording(services, 7);

    await act(async () => interruptRecording(services));

    expect(await screen.findByText("0:07 · Waiting to upload")).toBeOnTheScreen();
  });

  test("is saved when a call has muted the microphone for five seconds", async () => {
    const { services } = await openFinding({ preparePhone: goOffline });
    await startHandsFreeRecording(services, 7);
    await screen.findByText(/^0:07/);

    services.audio.muteRecording();
    await advanceRecording(services, 5);

    expect(await screen.findByText("0:12 · Waiting to upload")).toBeOnTheScreen();
  });

  test("is saved to an otherwise blank finding when the user leaves the screen", async () => {
    const blankFields = { defectType: null, severity: null };
    const { services, getServerFinding } = await openFinding(blankFields);
    await startHandsFreeRecording(services);

    await pressControl("Done");

    await waitFor(() => expect(getServerFinding().voiceNoteIds).toHaveLength(1));
  });

  test("is recovered after the process dies, even if the document directory moves", async () => {
    const { services } = await openFinding({ preparePhone: goOffline });
    await startHandsFreeRecording(services, 9);
    // The killed app logs that its database is gone.

    services.files.moveDocumentDirectory();
    restartApp({ services });

    expect(await screen.findByText("0:09 · Waiting to upload")).toBeOnTheScreen();
  });

  test("is kept in a conflict copy if the report is submitted elsewhere meanwhile", async () => {
    const { services, server, inspection } = await openFinding();
    await startHandsFreeRecording(services);
    services.http.addRoute("POST /sync", () => ({
      status: 409,
      body: { error: { code: "report_locked" }, inspection: server.getRecord(inspection.id) },
    }));

    server.updateRecord(inspection.id, { state: "submitted" });
    await pressControl("View");

    expect(await screen.findByText(/1 voice note/)).toBeOnTheScreen();
  });

  test("is saved to the daily report that replaces its own as a duplicate", async () => {
    const { services, server } = await createVoicePhone({ user: buildUser({ role: "foreman" }) });
    const firstReport = buildDailyReport({ date: getToday(buildProject().timeZone) });
    goOffline(services);
    server.putRecords({ reports: [firstReport] });
    renderApp({ services });
    await pressControl(/Harbor Warehouse/);
    await pressControl("New daily report");
    await startHandsFreeRecording(services);
    await enterText("Work completed", "Tear-off");

    await act(async () => services.network.setIsOnline(true));
    await pressControl("View");
    await pressControl("Combine");

    const voiceNote = await waitForUpload(server);
    await waitFor(() =>
      expect(server.getRecord(firstReport.id).voiceNoteIds).toEqual([voiceNote.id]),
    );
  });

  test("that the server cannot read is called damaged", async () => {
    const { services } = await openFinding();
    const rejection = { status: 415, body: { error: { code: "unsupported_media" } } };
    services.http.addRoute("POST /media", () => rejection);

    await recordVoiceNote(services);

    expect(await screen.findByText(/It may be damaged/)).toBeOnTheScreen();
  });

  test("that failed to save is saved on the next return to the app", async () => {
    const { services } = await openFinding();
    jest.spyOn(services.files, "moveIn").mockRejectedValueOnce(new Error("ENOSPC"));
    await recordVoiceNote(services);
    await screen.findByText(/couldn't be added yet/);

    await reopenApp(services);

    expect(await findPlayButton()).toBeOnTheScreen();
  });
});

describe("the microphone", () => {
  test("is requested on first use, not when the editor opens", async () => {
    const { services } = await openFinding({
      preparePhone: ({ audio }) => audio.setPermission("undetermined"),
    });
    expect(services.audio.getPromptCount()).toBe(0);

    await recordVoiceNote(services);

    expect(await findPlayButton()).toBeOnTheScreen();
  });

  test("is asked for again after a one-time grant has expired", async () => {
    const { services } = await openFinding({
      preparePhone: ({ audio }) => audio.setPermission("denied", { canAskAgain: true }),
    });

    await recordVoiceNote(services);

    expect(await findPlayButton()).toBeOnTheScreen();
  });

  test("when refused but not blocked, says so and leaves the button usable", async () => {
    await openFinding({
      preparePhone({ audio }) {
        audio.setPermission("denied", { canAskAgain: true });
        audio.requestPermission = audio.getPermission;
      },
    });

    await emitHoldEvent("onStart");

    expect(await screen.findByText("Allow the microphone to dictate.")).toBeVisible();
    expect(screen.getByRole("button", { name: "Hold to dictate" })).toBeEnabled();
  });

  test("when denied, disables the button and offers the system settings", async () => {
    const { services } = await openFinding({
      preparePhone: ({ audio }) => audio.setPermission("denied"),
    });

    await pressControl("Open Settings");

    expect(screen.getByRole("button", { name: "Hold to dictate" })).toBeDisabled();
    expect(services.system.openSettings.calls).toHaveLength(1);
  });

  test("works once the user returns from allowing it", async () => {
    const { services } = await openFinding({
      preparePhone: ({ audio }) => audio.setPermission("denied"),
    });
    await screen.findByText(/allow Parapet to use the microphone/);

    services.audio.setPermission("granted");
    await reopenApp(services);
    await recordVoiceNote(services);

    expect(await findPlayButton()).toBeOnTheScreen();
  });

  test("that is busy gives a message and leaves the button usable", async () => {
    const { services } = await openFinding();
    jest.spyOn(services.audio, "prepareRecorder").mockRejectedValueOnce(new Error("busy"));

    await pressControl("Hold to dictate");

    expect(await screen.findByText(/Couldn't start recording/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Hold to dictate" })).toBeEnabled();
  });
});
