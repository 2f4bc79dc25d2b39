import { useState } from "react";

import DailyReportSummary from "../../../components/dailyReports/DailyReportSummary";
import Card from "../../../components/ui/Card";
import ListRow from "../../../components/ui/ListRow";
import { useReportActions } from "../../../hooks/reports/useReportActions";
import { useServices } from "../../../hooks/useServices";
import { useToast } from "../../../hooks/useToast";
import { SPACING } from "../../../styles/theme";
import { getErrorMessage } from "../../../domain/errorMessages";
import { formatDay, getToday } from "../../../utils/formatDate";
import ReportListTab from "../reports/ReportListTab";

const EMPTY_STATE = {
  icon: "calendar-outline",
  title: "No daily reports yet",
  message: "Record the crew, the work and the weather at the end of each day.",
};

function EarlierDayRow({ timeZone, onPickDate }) {
  const { DatePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const today = getToday(timeZone);
  return (
    <Card layout="flush" style={{ marginBottom: SPACING.md }}>
      <ListRow
        icon="calendar-outline"
        color="link"
        title="Report an earlier day"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePicker
          value={today}
          maximumDate={today}
          onChange={onPickDate}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}

export default function DailyReportsTab({ project }) {
  const { createReport } = useReportActions();
  const showToast = useToast();

  async function createDailyReport(reports, date = getToday(project.timeZone)) {
    const reportId = await createReport("daily_report", { projectId: project.id, date });
    if (reports.some(({ id }) => id === reportId))
      showToast({ message: getErrorMessage({ code: "duplicate_daily_report" }) });
    return reportId;
  }

  return (
    <ReportListTab
      project={project}
      reportType="daily_report"
      emptyState={EMPTY_STATE}
      getCardTitle={(report) => formatDay(report.date, "dddd, MMM D")}
      renderSummary={(report) => <DailyReportSummary report={report} />}
      renderCreateOptions={(createAndOpen) => (
        <EarlierDayRow timeZone={project.timeZone} onPickDate={createAndOpen} />
      )}
      createReport={createDailyReport}
    />
  );
}
