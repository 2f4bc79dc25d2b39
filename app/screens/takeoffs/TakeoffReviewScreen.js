import TakeoffDetails from "../../../components/takeoffs/TakeoffDetails";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useReportEditor } from "../../../hooks/reports/useReportEditor";
import { getTakeoffIssues } from "../../../domain/takeoffs/takeoffItems";
import { calculateTakeoffTotals } from "../../../domain/takeoffs/takeoffTotals";
import EditorGate from "../reports/EditorGate";
import ReviewLayout from "../reports/ReviewLayout";

function TakeoffReview({ editor }) {
  const { report: takeoff } = editor;
  const { units } = usePreferences();
  const totals = calculateTakeoffTotals(takeoff.items, units);
  return (
    <ReviewLayout
      editor={editor}
      issues={getTakeoffIssues(takeoff, totals)}
      submitLabel="Confirm as final"
    >
      <TakeoffDetails takeoff={takeoff} totals={totals} />
    </ReviewLayout>
  );
}

export default function TakeoffReviewScreen({ route }) {
  const editor = useReportEditor(route.params.reportId);
  return (
    <EditorGate editor={editor} title="Review">
      <TakeoffReview editor={editor} />
    </EditorGate>
  );
}
