import { File } from "expo-file-system";
import { files } from "../../device/files";

/** Start and abort an upload whose task ignores the cancellation and replies after replyDelayMs. */
function abortUpload(replyDelayMs) {
  const reply = { status: 201, body: "{}" };
  const task = {
    uploadAsync: () => new Promise((resolve) => setTimeout(resolve, replyDelayMs, reply)),
    release: jest.fn(),
  };
  jest.spyOn(File.prototype, "createUploadTask").mockReturnValue(task);
  const controller = new AbortController();
  const url = "https://roofs.example.com/media";
  const upload = files.upload({ path: "photo.jpg", url, signal: controller.signal });
  controller.abort();
  return { task, outcome: upload.catch((error) => error) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("an aborted upload returns a reply that the system had already received", async () => {
  const { task, outcome } = abortUpload(500);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await outcome).toEqual({ status: 201, body: "{}" });
  expect(task.release).not.toHaveBeenCalled();
});

test("an aborted upload that keeps running is released and rejects", async () => {
  const { task, outcome } = abortUpload(60_000);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await outcome).toBeInstanceOf(Error);
  expect(task.release).toHaveBeenCalledTimes(1);
});
