import { explainConflict } from "../../domain/conflicts/conflictMessages";
import Banner from "../ui/Banner";

export default function ConflictBanner({ conflict, onReview }) {
  const isError = conflict.isRejection || conflict.isSubmissionUndone;
  return (
    <Banner
      tone={isError ? "error" : "warning"}
      icon={isError ? "alert-circle-outline" : "copy-outline"}
      {...explainConflict(conflict)}
      actionLabel="View"
      onAction={onReview}
    />
  );
}
