import { act, screen, waitFor } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { buildFinding, buildInspection, buildVoiceNote } from "../../../support/factories";
import { renderRoute } from "../../../support/renderRoute";
import { pressControl } from "../../../support/userActions";

export const TRANSCRIPT = "Lap is open for 6 feet.";

/** Creates a signed-in phone whose server stores each uploaded voice note as pending. */
export async function createVoicePhone(records) {
  const { services, server } = await createSignedInPhone(records);
  services.http.addRoute("POST /media", ({ body: { id, parentType, parentId } }) => {
    const fields = { id, parentType, parentId, transcript: null, transcriptState: "pending" };
    const voiceNote = buildVoiceNote(fields);
    server.putRecords({ voiceNotes: [voiceNote] });
    return { body: { remoteKey: id, voiceNote } };
  });
  return { services, server };
}

/** Opens the only finding of a draft. `preparePhone(services)` runs before the app starts. */
export async function openFinding({ voiceNotes = [], preparePhone, ...findingFields } = {}) {
  const finding = buildFinding({ voiceNoteIds: voiceNotes.map(({ id }) => id), ...findingFields });
  const inspection = buildInspection({ findings: [finding] });
  const { services, server } = await createVoicePhone({ reports: [inspection], voiceNotes });
  preparePhone?.(services);
  await renderRoute(services, "Finding", { reportId: inspection.id, findingId: finding.id });
  await screen.findByLabelText("Note");
  const getServerFinding = () => server.getRecord(inspection.id).findings[0];
  return { services, server, inspection, getServerFinding };
}

export async function advanceRecording(services, durationSec = 5) {
  await waitFor(() => expect(services.audio.getIsRecording()).toBe(true));
  await act(() => services.audio.recordAudio(durationSec));
}

export async function startHandsFreeRecording(services, durationSec) {
  await pressControl("Hold to dictate");
  await advanceRecording(services, durationSec);
}

export async function recordVoiceNote(services, durationSec) {
  await startHandsFreeRecording(services, durationSec);
  await pressControl("Stop and save");
}

/** Calls a handler of the hold gesture. fireGestureHandler cannot leave a gesture unfinished. */
export function emitHoldEvent(handlerName, event) {
  return act(async () => {
    getByGestureTestId("dictate-hold").handlers[handlerName](event);
  });
}

export async function waitForUpload(server) {
  await waitFor(() => expect(server.listRecords("voiceNote")).toHaveLength(1));
  return server.listRecords("voiceNote")[0];
}

export async function completeTranscription(server, fields) {
  const voiceNote = await waitForUpload(server);
  const result = { transcript: TRANSCRIPT, transcriptState: "done", ...fields };
  server.putRecords({ voiceNotes: [{ ...voiceNote, ...result }] });
}
