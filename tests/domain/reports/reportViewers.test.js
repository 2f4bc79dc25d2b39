import { describeCommentReaders, describeRecipients } from "../../../domain/reports/reportViewers";

const buildViewer = (name, reportTypes = ["inspection"]) => ({ name, reportTypes });
const project = {
  viewers: [buildViewer("Ana"), buildViewer("Ben", ["takeoff"]), buildViewer("Cy")],
};

test.each([
  ["inspection", "Ana and Cy will receive this report."],
  ["takeoff", "Ben will receive this report."],
  ["daily_report", "Only your team will receive this report."],
])("names the viewers of a report of type %s", (reportType, expectedText) => {
  expect(describeRecipients({ reportType }, project)).toBe(expectedText);
});

test("shortens a long list of a comment's readers", () => {
  const viewers = ["Ana", "Ben", "Cy", "Di", "Ed"].map((name) => buildViewer(name));
  const report = { reportType: "inspection", state: "locked" };

  expect(describeCommentReaders(report, { viewers }, { isStaff: true, isInternal: false })).toBe(
    "Your team, Ana, Ben and 3 other viewers will read it.",
  );
});
