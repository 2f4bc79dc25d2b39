import { readFile } from "node:fs/promises";
import path from "node:path";
import { expect } from "@playwright/test";

import { getButton } from "./camera";

// A worker builds its language model during its first transcription.
export const TRANSCRIPTION_TIMEOUT_MS = 180_000;

const DEMO_RECORDING_PATH = path.resolve(
  __dirname,
  "../../../server/tests/samples/recordings/open-lap.mp3",
);

/**
 * Replaces the microphone with a Web Audio graph, for launches that follow. Unlike Chromium's fake
 * device, the graph drops no samples on a loaded machine and tells when the speech has ended.
 */
export async function installMicrophone(page) {
  const bytes = [...(await readFile(DEMO_RECORDING_PATH))];
  await page.addInitScript((recordingBytes) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const destination = context.createMediaStreamDestination();
      // Without an input, the destination emits no samples at all.
      const silence = new ConstantSourceNode(context, { offset: 0 });
      silence.connect(destination);
      silence.start();
      const buffer = await context.decodeAudioData(Uint8Array.from(recordingBytes).buffer);
      window.playDemoRecording = () => {
        const source = new AudioBufferSourceNode(context, { buffer });
        source.connect(destination);
        source.start();
        return new Promise((resolve) => source.addEventListener("ended", () => resolve()));
      };
      return destination.stream;
    };
  }, bytes);
}

/** Waits for the recording to run, then says "Lap is open for about 6 feet ..." into it. */
export async function speakIntoMicrophone(page) {
  await expect(page.getByRole("timer")).toHaveText(/[1-9]/);
  await page.evaluate(() => window.playDemoRecording());
}

export async function holdDictateButton(page) {
  await getButton(page, "Hold to dictate").hover();
  await page.mouse.down();
  await expect(page.getByText("Slide up to lock")).toBeVisible();
}

/** Signs in as the inspector and opens the only finding of a draft. Returns an API client. */
export async function openFinding({ phone, server, org }, finding) {
  const api = await server.createApiClient(org.users.inspector);
  await api.createInspection(org.project, { state: "draft", findings: [finding] });
  await installMicrophone(phone.page);
  await phone.signIn(org.users.inspector);
  await phone.page.getByText(org.project.name).click();
  await phone.page.getByText("Roof inspection").click();
  await phone.page.getByRole("button", { name: /^1 / }).click();
  return api;
}
