import { useNavigation } from "@react-navigation/native";

import Card from "../../../components/ui/Card";
import IconTile from "../../../components/ui/IconTile";
import ListRow from "../../../components/ui/ListRow";
import { useAnalysisJobs } from "../../../hooks/analysis/useAnalysisJobs";
import {
  CREDITS_PER_PHOTO,
  formatJobProgress,
  getPendingSuggestions,
  getSuggestions,
  isJobActive,
  isJobFailed,
} from "../../../domain/analysis/analysis";
import { formatCount } from "../../../domain/measurements/formatQuantity";

function describeLatestJob(job) {
  if (!job) return `${formatCount(CREDITS_PER_PHOTO, "credit")} a photo · you decide`;
  if (isJobFailed(job)) return `Didn't finish · ${formatCount(job.costCredits, "credit")} refunded`;
  return job.observations.length > 0 ? "All suggestions reviewed" : "Nothing flagged last time";
}

function describeJobs(jobs, inspection) {
  const activeJob = jobs.find(isJobActive);
  if (activeJob) return { title: "AI is checking photos", subtitle: formatJobProgress(activeJob) };
  const pendingCount = getPendingSuggestions(getSuggestions(jobs, inspection)).length;
  if (pendingCount > 0) {
    return {
      title: `${formatCount(pendingCount, "AI suggestion")} to review`,
      subtitle: "Accept, edit or dismiss",
      color: "ai",
    };
  }
  return { title: "Check photos with AI", subtitle: describeLatestJob(jobs[0]) };
}

/** The inspection editor's entry to AI analysis, with the state of the inspection's jobs. */
export default function AnalysisEntryCard({ report, isReadOnly = false }) {
  const navigation = useNavigation();
  const { data: jobs = [] } = useAnalysisJobs(report.id);
  if (isReadOnly) return null;
  return (
    <Card layout="rows">
      <ListRow
        leading={<IconTile icon="sparkles" tone="ai" />}
        {...describeJobs(jobs, report)}
        onPress={() =>
          navigation.navigate(jobs.length > 0 ? "AnalysisReview" : "Analysis", {
            reportId: report.id,
          })
        }
      />
    </Card>
  );
}
