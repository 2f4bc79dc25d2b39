import { getRepairIssues } from "../../../domain/repairs/repairReview";
import { buildFinding, buildRepairItem, buildRepairReport } from "../../support/factories";
import { buildPhotoAt, buildUnlocatedPhoto } from "../../support/photoFixtures";

function getIssueTitles(fields, afterPhotos = []) {
  const defect = { ...buildFinding(), photo: buildPhotoAt(0, 0) };
  const item = buildRepairItem({ photoIds: afterPhotos.map(({ id }) => id), ...fields });
  const photosById = new Map(afterPhotos.map((photo) => [photo.id, photo]));
  const report = buildRepairReport({ items: [item] });
  return getRepairIssues(report, [{ item, defect }], photosById, "metric").map(
    ({ title }) => title,
  );
}

test.each([
  ["no photo", [], ["Item 1 has no after photo"]],
  [
    "only a deleted photo",
    [buildPhotoAt(0, 0, { deletedAt: "2026-06-16T00:00:00.000Z" })],
    ["Item 1 has no after photo"],
  ],
  ["a photo 8 m away", [buildPhotoAt(8, 0)], []],
  [
    "a photo 40 m away",
    [buildPhotoAt(40, 0)],
    ["Item 1 was photographed 40 m from its before photo"],
  ],
  ["a photo 40 m away with an accuracy of 60 m", [buildPhotoAt(40, 0, { accuracyM: 60 })], []],
  ["an unlocated photo", [buildUnlocatedPhoto()], []],
])("reviews a repair with %s", (_, afterPhotos, expectedTitles) => {
  expect(getIssueTitles({}, afterPhotos)).toEqual(expectedTitles);
});

test("asks for no photo of a deferral", () => {
  expect(getIssueTitles({ outcome: "deferred", note: "Too wet" })).toEqual([]);
});

test("points out a repair whose finding no inspection lists", () => {
  const item = buildRepairItem({ outcome: "deferred", note: "Too wet" });
  const report = buildRepairReport({ items: [item] });

  expect(getRepairIssues(report, [{ item, defect: null }], new Map(), "metric")).toMatchObject([
    { title: "Item 1 is for a finding that no inspection lists", findingId: item.id },
  ]);
});

test("blocks a report without items", () => {
  expect(getRepairIssues(buildRepairReport(), [], new Map(), "metric")).toMatchObject([
    { isBlocking: true },
  ]);
});
