import { act, screen, waitFor } from "@testing-library/react-native";

import { createSignedInPhone } from "../../../support/createSignedInPhone";
import { renderRoute } from "../../../support/renderRoute";
import { pressControl } from "../../../support/userActions";
import { openFinding, recordVoiceNote, TRANSCRIPT } from "./voiceScreens";

const DOWNLOAD_TITLE = "Download offline dictation";

async function openSettings() {
  const { services } = await createSignedInPhone();
  services.speech.setStatus("downloadable");
  await renderRoute(services, "Settings");
  await screen.findByText(DOWNLOAD_TITLE);
  return services;
}

test("a transcript made offline appears in the note, for the author to check", async () => {
  const { services } = await openFinding({
    preparePhone: ({ speech }) => speech.setStatus("ready"),
  });
  await act(async () => services.network.setIsOnline(false));
  await recordVoiceNote(services);
  await screen.findByText("0:05 · Transcribing…");
  await waitFor(() => expect(services.speech.recognitions).toHaveLength(1));

  await act(async () => services.speech.recognitions[0].endSession([TRANSCRIPT]));

  expect(await screen.findByDisplayValue(TRANSCRIPT)).toBeOnTheScreen();
  expect(await screen.findByText("Looks right")).toBeOnTheScreen();
  expect(screen.getByText("0:05 · Waiting to upload")).toBeOnTheScreen();
});

test("Settings offers the speech model until it is downloaded", async () => {
  await openSettings();

  await pressControl(new RegExp(DOWNLOAD_TITLE));

  expect(await screen.findByText("Offline dictation is ready")).toBeOnTheScreen();
  expect(screen.queryByText(DOWNLOAD_TITLE)).toBeNull();
});

test("a failed download is explained and can be repeated", async () => {
  const { speech } = await openSettings();
  jest.spyOn(speech, "downloadModel").mockRejectedValue(new Error("download failed"));

  await pressControl(new RegExp(DOWNLOAD_TITLE));

  expect(await screen.findByText(/couldn't download it/)).toBeOnTheScreen();
  expect(screen.getByText(DOWNLOAD_TITLE)).toBeOnTheScreen();
});
