import TakeoffDetails from "../../../components/takeoffs/TakeoffDetails";
import { usePreferences } from "../../../hooks/usePreferences";
import { useReportEditor } from "../../../hooks/useReportEditor";
import { getTakeoffIssues } from "../../../utils/takeoffItems";
import { calculateTakeoffTotals } from "../../../utils/takeoffTotals";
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
