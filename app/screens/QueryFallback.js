import ErrorState from "../../components/ui/ErrorState";
import SkeletonList from "../../components/ui/SkeletonList";

/** What a screen shows while `query` has no data: its error with a retry, or a skeleton. */
export default function QueryFallback({ query }) {
  return query.error ? <ErrorState onRetry={query.retry} /> : <SkeletonList />;
}
