import { audio } from "../../device/audio";

jest.mock("expo-audio", () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: {},
  IOSOutputFormat: {},
  setAudioModeAsync: jest.fn(),
}));

const { AudioRecorder } = jest.requireMock("expo-audio").AudioModule;

function prepareRecorder(metering) {
  AudioRecorder.mockReturnValue({
    uri: "file:///data/files/Audio/recording-1.aac",
    prepareToRecordAsync: jest.fn(),
    getStatus: () => ({ durationMillis: 1000, metering }),
  });
  return audio.prepareRecorder();
}

test("records at the sample rate with which file recognition is verified", async () => {
  await prepareRecorder();

  expect(AudioRecorder.mock.lastCall[0]).toMatchObject({ sampleRate: 16_000 });
});

test.each([
  ["the smallest amplitude", -90.3, false],
  ["an amplitude of 0", -160, true],
])("%s (%d dB) sets isMuted to %s", async (_description, metering, isMuted) => {
  const recorder = await prepareRecorder(metering);

  expect(recorder.getStatus()).toMatchObject({ isMuted });
});
