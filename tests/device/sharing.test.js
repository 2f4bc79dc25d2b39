import { File, Paths } from "expo-file-system";
import MultipleShare from "react-native-share";
import { sharing } from "../../device/sharing";

jest.mock("react-native-share", () => ({ open: jest.fn() }));

async function shareNewFile(path) {
  new File(Paths.document, path).write("photo");
  await sharing.shareFiles({ paths: [path], mimeType: "image/jpeg" });
  return new File(MultipleShare.open.mock.lastCall[0].urls[0]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ["keeps the copies of a share one minute earlier", 1, true],
  ["deletes the copies of a share two days earlier", 2 * 24 * 60, false],
])("a share %s", async (_description, elapsedMinutes, isKept) => {
  jest.setSystemTime(elapsedMinutes);
  const firstCopy = await shareNewFile("first.jpg");
  jest.advanceTimersByTime(elapsedMinutes * 60_000);

  await shareNewFile("second.jpg");

  expect(firstCopy.exists).toBe(isKept);
});
