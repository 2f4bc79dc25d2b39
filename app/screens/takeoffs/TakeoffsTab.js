import TakeoffSummary from "../../../components/takeoffs/TakeoffSummary";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useReportActions } from "../../../hooks/reports/useReportActions";
import { calculateTakeoffTotals } from "../../../domain/takeoffs/takeoffTotals";
import ReportListTab from "../reports/ReportListTab";

const EMPTY_STATE = {
  icon: "calculator-outline",
  title: "No takeoffs yet",
  message: "Measure areas, edges and penetrations. The totals add up as you go.",
};

export default function TakeoffsTab({ project }) {
  const { createReport } = useReportActions();
  const { units } = usePreferences();
  return (
    <ReportListTab
      project={project}
      reportType="takeoff"
      emptyState={EMPTY_STATE}
      submittedTitle="Final"
      renderSummary={(takeoff) => (
        <TakeoffSummary totals={calculateTakeoffTotals(takeoff.items, units)} />
      )}
      createReport={() => createReport("takeoff", { projectId: project.id })}
    />
  );
}
