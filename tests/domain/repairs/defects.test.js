import { addDefaults } from "../../../domain/records/recordDefaults";
import { deriveDefects } from "../../../domain/repairs/defects";
import { copyReportDefects, groupChanges } from "../../../domain/repairs/reportDefects";
import { cases, copyCases, defaultFinding } from "../../../server/tests/cases/defects.json";

function completeReport(report) {
  const findings = report.findings?.map((finding) => ({ ...defaultFinding, ...finding }));
  return addDefaults("reports", { ...report, ...(findings && { findings }), authorId: "author" });
}

const summarizeHistory = (defect) => ({
  ...defect,
  history: defect.history.map(({ kind }) => kind),
});
const copyDefects = ({ report, otherReports }) =>
  copyReportDefects(completeReport(report), otherReports.map(completeReport));

test.each(cases)("$name", ({ reports, expected }) => {
  const defects = deriveDefects(reports.map(completeReport));

  expect(defects.map(summarizeHistory)).toMatchObject(expected);
  expect(deriveDefects(reports.map(completeReport).reverse())).toEqual(defects);
});

test.each(copyCases)("copies: $name", (testCase) => {
  expect(copyDefects(testCase)).toMatchObject(testCase.expected);
});

test.each(copyCases.filter((testCase) => testCase.expectedChanges))(
  "changes: $name",
  (testCase) => {
    const groups = groupChanges(completeReport(testCase.report), copyDefects(testCase));

    const idsByGroup = Object.entries(groups)
      .filter(([, members]) => members.length > 0)
      .map(([name, members]) => [name, members.map(({ id }) => id)]);
    expect(Object.fromEntries(idsByGroup)).toEqual(testCase.expectedChanges);
  },
);
