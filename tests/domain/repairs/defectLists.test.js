import {
  addDistances,
  getAfterPhotoId,
  getLinkReportId,
  sortDefects,
} from "../../../domain/repairs/defectLists";
import { getPositionAt } from "../../support/photoFixtures";

const defects = [
  { number: 1, severity: "low", position: getPositionAt(5, 0) },
  { number: 2, severity: "high", position: null },
  { number: 3, severity: "medium", position: getPositionAt(30, 0) },
];

test.each([
  ["nearest", [1, 3, 2]],
  ["severity", [2, 3, 1]],
])("sorts by %s", (order, expectedNumbers) => {
  const sortedDefects = sortDefects(addDistances(defects, getPositionAt(0, 0)), order);
  expect(sortedDefects.map(({ number }) => number)).toEqual(expectedNumbers);
});

test("gives no distance from a fix that is off the roof", () => {
  expect(addDistances(defects, getPositionAt(5000, 0))[0].distanceM).toBeNull();
});

test.each([
  ["2026-01-01", "after"],
  ["2026-03-01", undefined],
])("gets the after photo of a February repair for a defect last seen on %s", (seenAt, expected) => {
  const history = [{ reportType: "repair_report", time: "2026-02-01", photoIds: ["after"] }];
  expect(getAfterPhotoId({ history, seenAt })).toBe(expected);
});

test("links a superseded defect through the report that names it", () => {
  const history = [
    { kind: "found", reportId: "first" },
    { kind: "superseded", reportId: "second" },
  ];
  expect(getLinkReportId({ history })).toBe("first");
});
