import ConditionCard from "../../../components/inspections/ConditionCard";
import { useAnalysisJobs } from "../../../hooks/analysis/useAnalysisJobs";
import { useInspectionEditor } from "../../../hooks/inspections/useInspectionEditor";
import { useInspectionRoof } from "../../../hooks/inspections/useInspectionRoof";
import { useOfferedDefects } from "../../../hooks/inspections/useOfferedDefects";
import { useSession } from "../../../hooks/useSession";
import { useTranscriptIssues } from "../../../hooks/voice/useTranscriptIssues";
import {
  getPendingSuggestions,
  getSuggestions,
  isJobActive,
} from "../../../domain/analysis/analysis";
import { formatCount } from "../../../domain/measurements/formatQuantity";
import { isNothingInspected } from "../../../domain/inspections/findings";
import { getInspectionIssues } from "../../../domain/inspections/inspectionReview";
import { getReportPhotoIds } from "../../../domain/reports/reportPhotos";
import EditorGate from "../reports/EditorGate";
import ReviewLayout from "../reports/ReviewLayout";
import InspectionDetailsForm from "./InspectionDetailsForm";

const EMPTY_CONFIRMATION = {
  title: "Submit with nothing inspected?",
  message: "Every section will show as not inspected. After this, only an admin can reopen it.",
};

function InspectionReview({ navigation, editor }) {
  const { report: inspection } = editor;
  const { recorder } = useSession().voice;
  const reportId = inspection.id;
  const openFinding = (findingId) => navigation.navigate("Finding", { reportId, findingId });
  const openSummary = () => navigation.navigate("InspectionDetails", { reportId });
  const { data: defects } = useOfferedDefects(inspection);
  const roofSections = useInspectionRoof(inspection)?.sections;
  const issues = [
    ...useTranscriptIssues(inspection).map(({ findingId, ...issue }) => ({
      ...issue,
      onPress: findingId ? () => openFinding(findingId) : openSummary,
    })),
    ...getInspectionIssues(inspection, { defects, roofSections }).map(
      ({ findingId, routeName, ...issue }) => ({
        ...issue,
        onPress: findingId
          ? () => openFinding(findingId)
          : routeName && (() => navigation.navigate(routeName, { reportId })),
      }),
    ),
  ];

  const { data: analysisJobs = [] } = useAnalysisJobs(inspection.id);
  const suggestionCount = getPendingSuggestions(getSuggestions(analysisJobs, inspection)).length;
  const openAnalysis = () => navigation.navigate("AnalysisReview", { reportId });
  if (suggestionCount > 0) {
    issues.unshift({
      key: "suggestions",
      title: `${formatCount(suggestionCount, "AI suggestion")} not reviewed`,
      onPress: openAnalysis,
    });
  }
  if (analysisJobs.some(isJobActive)) {
    issues.unshift({
      key: "analysis",
      title: "AI is still checking photos",
      subtitle: "You can't add its suggestions after you submit",
      onPress: openAnalysis,
    });
  }

  return (
    <ReviewLayout
      editor={editor}
      issues={issues}
      submitLabel="Submit inspection"
      confirmation={isNothingInspected(inspection) && EMPTY_CONFIRMATION}
      onBeforeSubmit={() => recorder.stopRecording("finished")}
    >
      <ConditionCard inspection={inspection} photoCount={getReportPhotoIds(inspection).length} />
      <InspectionDetailsForm editor={editor} />
    </ReviewLayout>
  );
}

export default function InspectionReviewScreen({ navigation, route }) {
  const editor = useInspectionEditor(route.params.reportId);
  return (
    <EditorGate editor={editor} title="Review">
      <InspectionReview navigation={navigation} editor={editor} />
    </EditorGate>
  );
}
