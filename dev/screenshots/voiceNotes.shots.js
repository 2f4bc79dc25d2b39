import { getButton } from "../../tests/e2e/support/camera";
import {
  holdDictateButton,
  installMicrophone,
  openFinding,
  speakIntoMicrophone,
  TRANSCRIPTION_TIMEOUT_MS,
} from "../../tests/e2e/support/microphone";
import { expect, test } from "./support/fixtures";

test("dictation on a finding", async ({ page, phone, server, org, captureState }) => {
  test.slow();
  await openFinding({ phone, server, org }, { note: "", defectType: "open_seam" });

  await holdDictateButton(page);
  await speakIntoMicrophone(page);
  await page.mouse.up();
  await expect(getButton(page, "Looks right")).toBeVisible({ timeout: TRANSCRIPTION_TIMEOUT_MS });
  await getButton(page, "Looks right").scrollIntoViewIfNeeded();
  await captureState("transcribed");

  await holdDictateButton(page);
  await expect(page.getByRole("timer")).toHaveText(/[1-9]/);
  // A phone cancels the button's pressed look once the hold gesture activates. Here a blur does.
  await page.evaluate(() => window.dispatchEvent(new Event("blur")));
  await captureState("holding");
  await page.mouse.up();
  await page.getByText("No speech was heard").scrollIntoViewIfNeeded();
  await getButton(page, "Play voice note 1").click();
  await captureState("playing");

  await phone.updateSettings({ microphonePermission: "denied" });
  await getButton(page, "Hold to dictate").click();
  await getButton(page, "Open Settings").scrollIntoViewIfNeeded();
  await captureState("microphone-denied");
  await getButton(page, "Delete finding").scrollIntoViewIfNeeded();
  await captureState("large-text", { textScale: 2 });

  await getButton(page, "Done").click();
  await getButton(page, "Review").click();
  await expect(page.getByText("Check the transcript in finding 1")).toBeVisible();
  await captureState("review");

  await getButton(page, "Submit inspection").click();
  await getButton(page, "Share finding 1").scrollIntoViewIfNeeded();
  await captureState("report");
});

test("dictation on a daily report", async ({ page, phone, server, org, captureState }) => {
  const api = await server.createApiClient(org.users.foreman);
  await api.pushRecord("dailyReport", {
    projectId: org.project.id,
    date: "2026-06-15",
    workCompleted: "Tore off and dried in 32 squares on section B.",
  });
  await installMicrophone(page);
  await phone.signIn(org.users.foreman);
  await page.getByText(org.project.name).click();
  await page.getByRole("tab", { name: "Daily reports" }).click();
  await page.getByText("Jun 15").click();
  await phone.setOffline(true);

  await getButton(page, "Hold to dictate").click();
  const speech = speakIntoMicrophone(page);
  await expect(page.getByRole("timer")).not.toHaveText(/0:0[0-3]/);
  await captureState("hands-free");
  await captureState("hands-free-large-text", { textScale: 2 });
  await speech;

  await getButton(page, "Stop and save").click();
  await expect(page.getByText("Waiting to upload")).toBeVisible();
  await captureState("offline");
});
