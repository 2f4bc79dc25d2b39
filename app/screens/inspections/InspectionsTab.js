import InspectionSummary from "../../../components/inspections/InspectionSummary";
import RepairSummary from "../../../components/repairs/RepairSummary";
import { DEFECT_REPORT_TYPES } from "../../../domain/repairs/defectEvents";
import { useReportActions } from "../../../hooks/reports/useReportActions";
import ProjectRepairsCard from "../repairs/ProjectRepairsCard";
import ReportListTab from "../reports/ReportListTab";
import ProjectRoofCard from "../roofPlan/ProjectRoofCard";

const EMPTY_STATE = {
  icon: "clipboard-outline",
  title: "No inspections yet",
  message: "Start one to record findings and photos, with or without signal.",
};

const isInspection = ({ reportType }) => reportType === "inspection";

export default function InspectionsTab({ project }) {
  const { createReport } = useReportActions();

  function createInspection(reports) {
    const membraneType = reports.find((report) => report.membraneType)?.membraneType ?? null;
    return createReport("inspection", { projectId: project.id, membraneType });
  }

  return (
    <ReportListTab
      project={project}
      reportType="inspection"
      listedTypes={DEFECT_REPORT_TYPES}
      emptyState={EMPTY_STATE}
      renderSummary={(report, canEdit) =>
        isInspection(report) ? (
          <InspectionSummary inspection={report} canEdit={canEdit} />
        ) : (
          <RepairSummary repairReport={report} />
        )
      }
      renderHeader={(reports, style) => (
        <>
          <ProjectRoofCard
            project={project}
            inspections={reports.filter(isInspection)}
            style={style}
          />
          <ProjectRepairsCard project={project} style={style} />
        </>
      )}
      createReport={createInspection}
    />
  );
}
