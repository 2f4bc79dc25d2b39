import { useMemo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Screen from "../../../components/ui/Screen";
import { useProject } from "../../../hooks/projects/useProject";
import { useReportVersion } from "../../../hooks/reports/useReportVersion";
import { getPlanFindings } from "../../../domain/inspections/earlierDefects";
import { joinDetails } from "../../../domain/measurements/formatQuantity";
import { getReportTitle } from "../../../domain/reports/formatReport";
import { getReportPhotoIds } from "../../../domain/reports/reportPhotos";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import RecordsFallback from "../photos/RecordsFallback";
import ProjectRoofPlan from "./ProjectRoofPlan";
import RoofPlanView from "./RoofPlanView";

function getPlanPhotoIds(report) {
  const findingPhotoIds = getPlanFindings(report).flatMap(({ photoIds }) => photoIds);
  return [...new Set([...getReportPhotoIds(report), ...findingPhotoIds])];
}

/** The plan of one report or, without `reportId`, of the project. */
export default function RoofPlanScreen({ route }) {
  const { projectId, reportId, findingId, photoId } = route.params;
  const insets = useSafeAreaInsets();
  const projectQuery = useProject(projectId);
  const reportQuery = useReportVersion(route.params);
  const project = projectQuery.data;
  const report = reportQuery.data;
  const scope = useMemo(
    () => (report ? { photoIds: getPlanPhotoIds(report) } : { projectId }),
    [report, projectId],
  );
  useScreenHeader({
    title: "Roof plan",
    subtitle: joinDetails(project?.name, report && getReportTitle(report)),
  });

  if (!project || (reportId && !report)) {
    return <RecordsFallback recordName="roof plan" queries={[projectQuery, reportQuery]} />;
  }
  return (
    <Screen isScrollable={false} contentStyle={{ paddingBottom: insets.bottom }}>
      {reportId || photoId ? (
        <RoofPlanView
          project={project}
          scope={scope}
          report={report}
          initialSelection={{ findingId, photoId }}
        />
      ) : (
        <ProjectRoofPlan project={project} />
      )}
    </Screen>
  );
}
