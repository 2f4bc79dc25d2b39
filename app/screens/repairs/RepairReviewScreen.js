import RepairTotalsCard from "../../../components/repairs/RepairTotalsCard";
import Card from "../../../components/ui/Card";
import ListRow from "../../../components/ui/ListRow";
import { getRepairIssues } from "../../../domain/repairs/repairReview";
import { groupRepairs } from "../../../domain/repairs/reportDefects";
import { getReportPhotoIds } from "../../../domain/reports/reportPhotos";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { useReportDefects } from "../../../hooks/repairs/useDefects";
import { useRepairEditor } from "../../../hooks/repairs/useRepairEditor";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useTranscriptIssues } from "../../../hooks/voice/useTranscriptIssues";
import RecordsFallback from "../photos/RecordsFallback";
import EditorGate from "../reports/EditorGate";
import ReviewLayout from "../reports/ReviewLayout";

function RepairReview({ navigation, editor }) {
  const { report } = editor;
  const reportId = report.id;
  const { units } = usePreferences();
  const transcriptIssues = useTranscriptIssues(report);
  const queries = [useReportDefects(report), usePhotos(getReportPhotoIds(report))];
  const [defects, photosById] = queries.map(({ data }) => data);
  if (!defects || !photosById) return <RecordsFallback recordName="report" queries={queries} />;

  const { worked, stillOpen } = groupRepairs(report, defects);
  const issues = [...transcriptIssues, ...getRepairIssues(report, worked, photosById, units)].map(
    ({ findingId, ...issue }) => ({
      ...issue,
      onPress: findingId && (() => navigation.navigate("RepairItem", { reportId, findingId })),
    }),
  );

  return (
    <ReviewLayout editor={editor} issues={issues} submitLabel="Submit repair report">
      <RepairTotalsCard repairReport={report} openCount={stillOpen.length} />
      <Card layout="flush">
        <ListRow
          icon="document-text-outline"
          title="Repairs and summary"
          subtitle={report.summary || "No summary"}
          onPress={() => navigation.popTo("RepairEditor", { reportId })}
        />
      </Card>
    </ReviewLayout>
  );
}

export default function RepairReviewScreen({ navigation, route }) {
  const editor = useRepairEditor(route.params.reportId);
  return (
    <EditorGate editor={editor} title="Review">
      <RepairReview navigation={navigation} editor={editor} />
    </EditorGate>
  );
}
