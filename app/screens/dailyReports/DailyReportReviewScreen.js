import DailyReportDetails from "../../../components/dailyReports/DailyReportDetails";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useReportEditor } from "../../../hooks/reports/useReportEditor";
import { useTranscriptIssues } from "../../../hooks/voice/useTranscriptIssues";
import {
  getDailyReportIssues,
  removeUnusedMaterials,
} from "../../../domain/dailyReports/dailyReports";
import AttachedPhotos from "../photos/AttachedPhotos";
import EditorGate from "../reports/EditorGate";
import ReviewLayout from "../reports/ReviewLayout";
import VoiceNoteList from "../voice/VoiceNoteList";

function DailyReportReview({ editor }) {
  const { report, updateReport } = editor;
  const { units } = usePreferences();
  const transcriptIssues = useTranscriptIssues(report);
  return (
    <ReviewLayout
      editor={editor}
      issues={[...getDailyReportIssues(report), ...transcriptIssues]}
      submitLabel="Submit report"
      onBeforeSubmit={() => updateReport(removeUnusedMaterials)}
    >
      <DailyReportDetails
        report={report}
        units={units}
        voiceNotes={<VoiceNoteList report={report} editor={editor} />}
      />
      <AttachedPhotos report={report} isReadOnly />
    </ReviewLayout>
  );
}

export default function DailyReportReviewScreen({ route }) {
  const editor = useReportEditor(route.params.reportId);
  return (
    <EditorGate editor={editor} title="Review">
      <DailyReportReview editor={editor} />
    </EditorGate>
  );
}
