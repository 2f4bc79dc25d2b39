import { explainConflict } from "../../domain/conflicts/conflictMessages";
import Banner from "../ui/Banner";

export default function ConflictBanner({ conflict, onReview }) {
  return (
    <Banner
      tone={conflict.isRejection ? "error" : "warning"}
      icon={conflict.isRejection ? "alert-circle-outline" : "copy-outline"}
      {...explainConflict(conflict)}
      actionLabel="View"
      onAction={onReview}
    />
  );
}
