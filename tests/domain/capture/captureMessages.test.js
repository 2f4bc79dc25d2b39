import { describeImportResult, UNATTACHED_MESSAGE } from "../../../domain/capture/captureMessages";

test("an import's result says where a photo went that its report did not take", () => {
  const photos = [{ isAttached: false, hasLocation: true, hasDate: true }];
  const summary = { totalCount: 1, photos, unreadableNames: [], errorCode: null };
  expect(describeImportResult(summary)).toContain(UNATTACHED_MESSAGE);
});
