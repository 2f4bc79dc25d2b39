import ErrorState from "../../components/ui/ErrorState";
import SkeletonList from "../../components/ui/SkeletonList";
import { useReportProblem } from "../../hooks/problems/useReportProblem";

/** What a screen shows while `query` has no data: its error with a retry, or a skeleton. */
export default function QueryFallback({ query }) {
  const reportProblem = useReportProblem(query.error);
  return query.error ? (
    <ErrorState onRetry={query.retry} onReportProblem={reportProblem} />
  ) : (
    <SkeletonList />
  );
}
