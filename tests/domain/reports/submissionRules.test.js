import {
  getDailyReportIssues,
  removeUnusedMaterials,
} from "../../../domain/dailyReports/dailyReports";
import { getInspectionIssues } from "../../../domain/inspections/inspectionReview";
import { getBlockingItemIssues } from "../../../domain/repairs/repairItems";
import { buildDraft } from "../../../domain/reports/reportRecords";
import { getTakeoffIssues } from "../../../domain/takeoffs/takeoffItems";
import { calculateTakeoffTotals } from "../../../domain/takeoffs/takeoffTotals";
import { cases } from "../../../server/tests/cases/submission-rules.json";

const ISSUE_GETTERS = {
  inspection: getInspectionIssues,
  daily_report: getDailyReportIssues,
  repair_report: getBlockingItemIssues,
  takeoff: (takeoff) => getTakeoffIssues(takeoff, calculateTakeoffTotals(takeoff.items, "metric")),
};

function getLineOutcome(report, listName) {
  if (ISSUE_GETTERS[report.reportType](report).some((issue) => issue.isBlocking)) return "blocked";
  if (report.reportType === "daily_report") removeUnusedMaterials(report);
  return report[listName].length > 0 ? "sent" : "omitted";
}

test.each(cases)("$name", ({ reportType, listName, line, missingKeys, appOutcome }) => {
  const outcome = getLineOutcome(buildDraft(reportType, { [listName]: [line] }), listName);

  expect(outcome).toBe(appOutcome);
  expect(outcome === "sent").toBe(missingKeys.length === 0);
});
