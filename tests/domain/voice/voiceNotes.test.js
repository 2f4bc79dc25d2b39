import { produce } from "immer";

import {
  appendTranscript,
  attachVoiceNote,
  joinTranscript,
} from "../../../domain/voice/voiceNotes";
import { buildFinding, buildInspection, buildVoiceNote } from "../../support/factories";

test.each([
  ["", "Open lap."],
  ["  ", "Open lap."],
  ["At the drain.", "At the drain. Open lap."],
  ["At the drain.  ", "At the drain. Open lap."],
  ["at the drain", "at the drain\nOpen lap."],
  ["At the drain:\n", "At the drain:\nOpen lap."],
])("joinTranscript after %j gives %j", (text, expected) => {
  expect(joinTranscript({ text, maxLength: 100 }, "Open lap.")).toBe(expected);
});

test.each([
  [14, "Wet. Open lap."],
  [13, null],
])("joinTranscript with maxLength %i gives %j", (maxLength, expected) => {
  expect(joinTranscript({ text: "Wet.", maxLength }, "Open lap.")).toBe(expected);
});

test("appendTranscript appends a transcript only once", () => {
  const voiceNote = buildVoiceNote({ transcript: "Open lap." });
  const findings = [buildFinding(), buildFinding({ voiceNoteIds: [voiceNote.id] })];

  const inspection = produce(buildInspection({ findings }), (draft) => {
    appendTranscript(draft, voiceNote);
    appendTranscript(draft, voiceNote);
  });

  expect(inspection.findings.map(({ note }) => note)).toEqual(["", "Open lap."]);
});

test("attachVoiceNote gives the summary a recording whose finding was deleted", () => {
  const inspection = produce(buildInspection(), (draft) =>
    attachVoiceNote(draft, "deleted-finding", "voice-note"),
  );

  expect(inspection.voiceNoteIds).toEqual(["voice-note"]);
});
