import InspectionSummary from "../../../components/inspections/InspectionSummary";
import { useReportActions } from "../../../hooks/reports/useReportActions";
import ReportListTab from "../reports/ReportListTab";
import ProjectRoofCard from "../roofPlan/ProjectRoofCard";

const EMPTY_STATE = {
  icon: "clipboard-outline",
  title: "No inspections yet",
  message: "Start one to record findings and photos, with or without signal.",
};

export default function InspectionsTab({ project }) {
  const { createReport } = useReportActions();

  function createInspection(inspections) {
    const membraneType =
      inspections.find((inspection) => inspection.membraneType)?.membraneType ?? null;
    return createReport("inspection", { projectId: project.id, membraneType });
  }

  return (
    <ReportListTab
      project={project}
      reportType="inspection"
      emptyState={EMPTY_STATE}
      renderSummary={(inspection, canEdit) => (
        <InspectionSummary inspection={inspection} canEdit={canEdit} />
      )}
      renderHeader={(inspections, style) => (
        <ProjectRoofCard project={project} inspections={inspections} style={style} />
      )}
      createReport={createInspection}
    />
  );
}
