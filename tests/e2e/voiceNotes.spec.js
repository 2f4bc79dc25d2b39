import { getButton } from "./support/camera";
import { expect, test } from "./support/fixtures";
import {
  holdDictateButton,
  openFinding,
  speakIntoMicrophone,
  TRANSCRIPTION_TIMEOUT_MS,
} from "./support/microphone";

test("a recorded sentence arrives in its note through the worker", async ({
  page,
  phone,
  server,
  org,
}) => {
  test.slow();
  const api = await openFinding({ phone, server, org }, { note: "North side." });

  await holdDictateButton(page);
  await speakIntoMicrophone(page);
  await page.mouse.up();

  const expectedNote = /^North side\. .*open for about 6 feet east of RTU-3.*soft underfoot\.$/;
  await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue(expectedNote, {
    timeout: TRANSCRIPTION_TIMEOUT_MS,
  });
  await expect
    .poll(async () => (await api.pullProject(org.project.id)).inspections[0].findings[0].note)
    .toMatch(expectedNote);
});

test("a locked recording survives the death of the app and plays offline", async ({
  page,
  phone,
  server,
  org,
}) => {
  await openFinding({ phone, server, org }, {});
  await phone.setOffline(true);
  await holdDictateButton(page);
  await page.mouse.move(100, 400, { steps: 8 });
  await page.mouse.up();
  await speakIntoMicrophone(page);
  await expect(page.getByText("Recording hands-free")).toBeVisible();

  await phone.launchApp();

  await expect(page.getByText("Waiting to upload")).toBeVisible();
  await getButton(page, "Play voice note 1").click();
  await expect(page.getByRole("progressbar", { name: "Position in voice note 1" })).toHaveAttribute(
    "aria-valuenow",
    /[1-9]/,
  );
});

test("the phone's transcript reaches its note offline and is uploaded with the recording", async ({
  page,
  phone,
  server,
  org,
}) => {
  const recognizedText = "La junta está abierta.";
  await phone.updateSettings({ recognizerStatus: "ready", recognizedText });
  const api = await openFinding({ phone, server, org }, { note: "" });
  await phone.setOffline(true);

  await holdDictateButton(page);
  await speakIntoMicrophone(page);
  await page.mouse.up();
  await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue(recognizedText);
  await phone.setOffline(false);

  await expect
    .poll(() => api.pullProject(org.project.id))
    .toMatchObject({
      voiceNotes: [{ transcript: recognizedText, transcriptState: "done" }],
      inspections: [{ findings: [{ note: recognizedText }] }],
    });
});
