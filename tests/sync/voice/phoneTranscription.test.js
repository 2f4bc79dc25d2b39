import { createReportStore } from "../../../database/createReportStore";
import { getRecord, upsertRecords } from "../../../database/records";
import { calculateRecognitionTimeoutMs } from "../../../domain/voice/speechRecognition";
import { detachVoiceNote } from "../../../domain/voice/voiceNotes";
import { applyServerRecords } from "../../../sync/records/applyServerRecords";
import { createVoiceManager } from "../../../sync/voice/createVoiceManager";
import {
  advanceTime,
  createMediaHarness,
  MEDIA_DIRECTORY,
  PROJECT,
} from "../../support/createMediaHarness";
import { createPartStore } from "../../support/createPartStore";
import { buildInspection, buildVoiceNote } from "../../support/factories";

const PHONE_TEXT = "Open lap at RTU-3.";
const SERVER_TEXT = "Open lap at our tea three.";
const DURATION_SEC = 5;

let harness;
let services;
let speech;
let voice;
let reportStore;
let reportId;
// The form fields of each file that the server has stored.
let storedUploads;

function storeFile(fields) {
  storedUploads.push(fields);
  const { id, transcript = null } = fields;
  const transcriptState = transcript ? "done" : "pending";
  const voiceNote = buildVoiceNote({ id, projectId: PROJECT.id, transcript, transcriptState });
  return { body: { remoteKey: id, voiceNote } };
}

function startVoiceManager() {
  const { database, media } = harness;
  reportStore = createReportStore(database);
  const user = { id: "user-1" };
  const options = { services, database, media, user, reportStore, mediaDirectory: MEDIA_DIRECTORY };
  voice = createVoiceManager(options);
  return voice.start();
}

async function recordVoiceNote() {
  const target = { projectId: PROJECT.id, reportId, reportType: "inspection", findingId: null };
  voice.recorder.startRecording(target, { isLocked: true, onEnd: () => {} });
  await advanceTime();
  await services.audio.recordAudio(DURATION_SEC);
  await voice.recorder.stopRecording("finished");
  await advanceTime();
}

function endRecognition(segments, errorCode) {
  speech.recognitions.at(-1).endSession(segments, errorCode);
  return advanceTime();
}

const getReport = () => getRecord(harness.database, "reports", reportId);
const getUploadedTranscripts = () => storedUploads.map(({ transcript = null }) => transcript);

/** Pull the server's voice notes after its worker has run, and get the note's text. */
async function getFinalText() {
  await advanceTime();
  const voiceNotes = storedUploads.map(({ id, transcript = SERVER_TEXT }) =>
    buildVoiceNote({ id, projectId: PROJECT.id, transcript }),
  );
  await applyServerRecords(harness.database, "voiceNotes", voiceNotes);
  await advanceTime();
  return (await getReport()).summary;
}

beforeEach(async () => {
  jest.useFakeTimers();
  storedUploads = [];
  harness = await createMediaHarness();
  harness.setUploadHandler(({ body }) => storeFile(body));
  ({ services } = harness);
  ({ speech } = services);
  speech.setStatus("ready");
  const report = buildInspection({ projectId: PROJECT.id, summary: "" });
  reportId = report.id;
  await upsertRecords(harness.database, "reports", [report]);
  await startVoiceManager();
});

afterEach(() => jest.useRealTimers());

describe("the phone's transcript", () => {
  test("is recognised from the saved file, with the catalogue's terms", async () => {
    await recordVoiceNote();

    const { path } = await harness.getUpload((await getReport()).voiceNoteIds[0]);
    expect(speech.recognitions).toMatchObject([
      {
        uri: services.files.getUri(path),
        locale: "en-US",
        contextualStrings: expect.arrayContaining(["Fishmouth", "EPDM"]),
      },
    ]);
  });

  test("reaches the note offline", async () => {
    services.network.setIsOnline(false);
    await recordVoiceNote();

    await endRecognition([PHONE_TEXT]);

    expect((await getReport()).summary).toBe(PHONE_TEXT);
  });

  test.each([null, "no-speech"])("is uploaded and appended once after error %s", async (code) => {
    await recordVoiceNote();

    await endRecognition([PHONE_TEXT], code);

    expect(await getFinalText()).toBe(PHONE_TEXT);
    expect(getUploadedTranscripts()).toEqual([PHONE_TEXT]);
  });

  test("travels with an upload in parts", async () => {
    services.http.addRoute("POST /media/parts", createPartStore(storeFile).handlePart);
    const { moveIn, writeBytes } = services.files;
    jest.spyOn(services.files, "moveIn").mockImplementation(async (uri, path) => {
      await moveIn(uri, path);
      await writeBytes(path, new Uint8Array(2_400_000));
    });
    await recordVoiceNote();

    await endRecognition([PHONE_TEXT]);

    expect(await getFinalText()).toBe(PHONE_TEXT);
    expect(getUploadedTranscripts()).toEqual([PHONE_TEXT]);
    expect(harness.getRequests()).toEqual([]);
  });

  test("survives a restart before the upload", async () => {
    services.network.setIsOnline(false);
    await recordVoiceNote();
    await endRecognition([PHONE_TEXT]);

    await harness.restartProcess();
    await startVoiceManager();
    services.network.setIsOnline(true);

    expect(await getFinalText()).toBe(PHONE_TEXT);
    expect(getUploadedTranscripts()).toEqual([PHONE_TEXT]);
  });

  test("of each recording is appended in order", async () => {
    await recordVoiceNote();
    await recordVoiceNote();

    await endRecognition(["First."]);
    await endRecognition(["Second."]);

    expect(await getFinalText()).toBe("First. Second.");
  });

  test.each([
    ["its voice note is deleted", (report) => detachVoiceNote(report, report.voiceNoteIds[0])],
    ["the report is submitted", (report) => void (report.state = "submitted")],
  ])("is uploaded but not appended if %s meanwhile", async (_name, editReport) => {
    await recordVoiceNote();
    await reportStore.updateReport(reportId, editReport);

    await endRecognition([PHONE_TEXT]);

    expect(await getFinalText()).toBe("");
    expect(getUploadedTranscripts()).toEqual([PHONE_TEXT]);
  });
});

describe("only the server's transcript is appended", () => {
  test.each(["unsupported", "downloadable"])("if the recogniser is %s", async (status) => {
    speech.setStatus(status);

    await recordVoiceNote();

    expect(await getFinalText()).toBe(SERVER_TEXT);
    expect(speech.recognitions).toEqual([]);
  });

  test.each([
    ["an empty result", [" "], null],
    ["no speech", [], "no-speech"],
    ["a denial", [], "not-allowed"],
    ["disabled dictation", [], "service-not-allowed"],
    ["an error part-way", ["Open"], "audio-capture"],
  ])("after %s", async (_name, segments, errorCode) => {
    await recordVoiceNote();

    await endRecognition(segments, errorCode);

    expect(await getFinalText()).toBe(SERVER_TEXT);
  });

  test.each(["getCapabilities", "recognizeRecording"])("if %s rejects", async (methodName) => {
    jest.spyOn(speech, methodName).mockRejectedValue(new Error("native call failed"));

    await recordVoiceNote();

    expect(await getFinalText()).toBe(SERVER_TEXT);
  });

  test("if the support check never answers", async () => {
    jest.spyOn(speech, "getCapabilities").mockReturnValue(new Promise(() => {}));
    await recordVoiceNote();

    await advanceTime(calculateRecognitionTimeoutMs(DURATION_SEC));

    expect(await getFinalText()).toBe(SERVER_TEXT);
  });

  test.each([
    ["a timeout", () => advanceTime(calculateRecognitionTimeoutMs(DURATION_SEC))],
    ["the app goes to the background", () => services.appState.setIsActive(false)],
  ])("after %s, even if a result arrives late", async (_name, interruptRecognition) => {
    await recordVoiceNote();

    await interruptRecognition();
    await endRecognition([PHONE_TEXT]);

    expect(speech.recognitions[0].signal.aborted).toBe(true);
    expect(await getFinalText()).toBe(SERVER_TEXT);
  });

  test("after the app is killed and restarted", async () => {
    await recordVoiceNote();

    await harness.restartProcess();
    await startVoiceManager();

    expect(await getFinalText()).toBe(SERVER_TEXT);
    expect(speech.recognitions).toHaveLength(1);
  });

  test("after the session is closed and reopened", async () => {
    await recordVoiceNote();

    await voice.stop();
    await startVoiceManager();

    expect(await getFinalText()).toBe(SERVER_TEXT);
  });
});

test("the background task uploads a recording whose recognition was killed", async () => {
  await recordVoiceNote();

  await harness.restartProcess();
  await advanceTime();

  expect(getUploadedTranscripts()).toEqual([null]);
});

test("a recognition starts only after the aborted one has ended", async () => {
  await recordVoiceNote();
  await advanceTime(calculateRecognitionTimeoutMs(DURATION_SEC));
  await recordVoiceNote();
  expect(speech.recognitions).toHaveLength(1);

  await endRecognition(["Late."]);
  await endRecognition([PHONE_TEXT]);

  expect(getUploadedTranscripts()).toEqual([null, PHONE_TEXT]);
});
