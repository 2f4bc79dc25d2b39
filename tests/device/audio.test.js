import { setAudioModeAsync } from "expo-audio";
import { deactivateKeepAwake } from "expo-keep-awake";
import { audio } from "../../device/audio";

jest.mock("expo-audio", () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: {},
  IOSOutputFormat: {},
  createAudioPlayer: () => ({ addListener: jest.fn() }),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({ deactivateKeepAwake: jest.fn() }));

function prepareRecorder(nativeMembers) {
  jest.requireMock("expo-audio").AudioModule.AudioRecorder.mockReturnValue({
    uri: "file:///var/mobile/Documents/ExpoAudio/recording-1.aac",
    prepareToRecordAsync: jest.fn(),
    release: jest.fn(),
    ...nativeMembers,
  });
  return audio.prepareRecorder();
}

test("a recorder's path is relative to the document directory", async () => {
  const recorder = await prepareRecorder();

  expect(recorder.path).toBe("ExpoAudio/recording-1.aac");
});

test("the screen may lock again even if the recorder fails to stop", async () => {
  const recorder = await prepareRecorder({ stop: () => Promise.reject(new Error("reset")) });

  await expect(recorder.stop()).rejects.toThrow("reset");

  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test("playback ignores the silent switch", async () => {
  await audio.createPlayer({ uri: "file:///note.aac" }, jest.fn());

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ playsInSilentMode: true, allowsRecording: false }),
  );
});
