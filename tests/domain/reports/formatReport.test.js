import { formatReportDate, getReportTitle } from "../../../domain/reports/formatReport";
import { cases, defaultRecord, timeZone } from "../../../server/tests/cases/report-title.json";

test.each(cases)("$name", ({ reportType, record, expected }) => {
  const report = { reportType, ...defaultRecord, ...record };

  expect({ title: getReportTitle(report), date: formatReportDate(report, timeZone) }).toEqual(
    expected,
  );
});
