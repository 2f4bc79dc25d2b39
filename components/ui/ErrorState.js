import Button from "./Button";
import EmptyState from "./EmptyState";

export default function ErrorState({
  title = "This didn't load",
  message = "Your work is still saved on this phone.",
  onRetry,
  onReportProblem,
}) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title}
      message={message}
      actionLabel="Try again"
      onAction={onRetry}
    >
      {onReportProblem && (
        <Button variant="plain" label="Report a problem" onPress={onReportProblem} />
      )}
    </EmptyState>
  );
}
