import { getViewerTitle } from "../../../domain/photos/viewerTitle";

const report = {
  reportType: "inspection",
  photoIds: ["a"],
  findings: [{ id: "finding", photoIds: ["b", "c"] }],
};

test("gives the position in the sequence outside a report", () => {
  expect(getViewerTitle({ photoIds: ["a", "c"], index: 1 })).toEqual({ title: "2 of 2" });
});

test("keeps the report's number when an earlier photo is not on the phone", () => {
  expect(getViewerTitle({ photoIds: ["a", "c"], index: 1, report })).toEqual({
    title: "Photo 3 of 3",
  });
});

test("keeps the report's number within a finding", () => {
  expect(getViewerTitle({ photoIds: ["b", "c"], index: 0, report, findingId: "finding" })).toEqual({
    title: "Photo 2",
    subtitle: "1 of 2 in this finding",
  });
});

test("gives no number to a photo that has just left the report", () => {
  expect(getViewerTitle({ photoIds: ["d"], index: 0, report })).toEqual({ title: "Photo" });
});
