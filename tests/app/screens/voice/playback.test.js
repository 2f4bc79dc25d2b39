import { act, screen, waitFor } from "@testing-library/react-native";

import { SERVER_URL } from "../../../support/createFakeServices";
import { buildFinding, buildInspection, buildVoiceNote } from "../../../support/factories";
import { renderRoute } from "../../../support/renderRoute";
import { pressControl } from "../../../support/userActions";
import {
  createVoicePhone,
  openFinding,
  recordVoiceNote,
  startHandsFreeRecording,
} from "./voiceScreens";

async function playVoiceNote({ audio }, number = 1) {
  await pressControl(`Play voice note ${number}`);
  await waitFor(() => expect(audio.players[number - 1]?.status.isPlaying).toBe(true));
  return audio.players[number - 1];
}

async function openPlayingVoiceNote() {
  const { services } = await openFinding({ voiceNotes: [buildVoiceNote(), buildVoiceNote()] });
  return { services, player: await playVoiceNote(services) };
}

async function openSubmittedReport(voiceNoteId, voiceNotes) {
  const findings = [buildFinding({ voiceNoteIds: [voiceNoteId] })];
  const inspection = buildInspection({ state: "submitted", findings });
  const { services } = await createVoicePhone({ reports: [inspection], voiceNotes });
  return renderRoute(services, "Report", { reportId: inspection.id });
}

test("a new recording plays from its file while offline", async () => {
  const { services } = await openFinding({
    preparePhone: ({ network }) => network.setIsOnline(false),
  });
  await recordVoiceNote(services, 5);

  const { source } = await playVoiceNote(services);

  expect(await services.files.readBytes(source.uri)).toHaveLength(500);
});

test("a report streams a voice note with the user's token", async () => {
  const voiceNote = buildVoiceNote();
  const { services } = await openSubmittedReport(voiceNote.id, [voiceNote]);

  const { source } = await playVoiceNote(services);

  expect(source).toEqual({
    uri: `${SERVER_URL}/media/${voiceNote.id}`,
    headers: expect.objectContaining({ Authorization: expect.stringMatching(/^Bearer ./) }),
  });
});

test("a voice note that is still on a colleague's phone cannot be played", async () => {
  await openSubmittedReport(buildVoiceNote().id, []);

  expect(await screen.findByText("Still uploading")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Play voice note 1" })).toBeDisabled();
});

test("playback resumes where it was paused", async () => {
  const { services, player } = await openPlayingVoiceNote();
  act(() => player.emitStatus({ positionSec: 4 }));

  await pressControl("Pause voice note 1");
  await playVoiceNote(services);

  expect(screen.getByText("0:04 · Transcribed")).toBeOnTheScreen();
  expect(services.audio.players).toHaveLength(1);
});

test("a pause by the system shows the play button again", async () => {
  const { player } = await openPlayingVoiceNote();

  act(() => player.emitStatus({ isPlaying: false }));

  expect(screen.getByRole("button", { name: "Play voice note 1" })).toBeOnTheScreen();
});

test.each([
  ["it reaches the end", ({ player }) => act(async () => player.emitStatus({ isFinished: true }))],
  ["another voice note starts", ({ services }) => playVoiceNote(services, 2)],
  ["a recording starts", ({ services }) => startHandsFreeRecording(services)],
  ["the user leaves the screen", () => pressControl("Done")],
])("the player is released when %s", async (_description, triggerEvent) => {
  const playback = await openPlayingVoiceNote();

  await triggerEvent(playback);

  await waitFor(() => expect(playback.player.isReleased).toBe(true));
});

test("a playback error says what to do", async () => {
  const { player } = await openPlayingVoiceNote();

  act(() => player.emitStatus({ error: "Source error" }));

  expect(screen.getByText(/Couldn't play this voice note. Check your conn/)).toBeOnTheScreen();
});

test("deleting a voice note removes it from the finding and keeps the text", async () => {
  const { getServerFinding } = await openFinding({ note: "Lap.", voiceNotes: [buildVoiceNote()] });

  await pressControl("Delete voice note 1");

  await waitFor(() => expect(getServerFinding()).toMatchObject({ note: "Lap.", voiceNoteIds: [] }));
});

test("Undo restores a deleted voice note at its index", async () => {
  const voiceNotes = [3, 4].map((durationSec) => buildVoiceNote({ durationSec }));
  await openFinding({ voiceNotes });
  await pressControl("Delete voice note 1");

  await pressControl("Undo");

  await screen.findByText("0:03 · Transcribed");
  expect(screen.getAllByText(/· Transcribed/)[0]).toHaveTextContent("0:03 · Transcribed");
});
