import { describePendingPhotos } from "../../../domain/uploads/uploadStatus";

test("counts a report's failed photos apart from those that are still uploading", () => {
  const photosById = new Map([
    ["uploaded", { uploadState: "uploaded", remoteKey: "key" }],
    ["queued", { uploadState: "queued", remoteKey: null }],
    ["failed", { uploadState: "failed", remoteKey: null }],
  ]);

  expect(describePendingPhotos([...photosById.keys(), "not pulled"], photosById)).toEqual({
    failedMessage: "1 of 4 photos didn't upload",
    pendingMessage: "2 of 4 photos still uploading",
  });
});
