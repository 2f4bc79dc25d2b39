import { useNavigation } from "@react-navigation/native";

import Banner from "../../../components/ui/Banner";
import { STATUS_BADGES } from "../../../domain/repairs/formatDefect";
import { findDefectItem, isOutdatedItem } from "../../../domain/repairs/repairDrafts";

function describeNextStep(item, defect) {
  if (!item.outcome) return "Tap Edit repair to choose one.";
  return isOutdatedItem(item, defect)
    ? "A later report has updated this defect. Submit yours to add it to the history."
    : "Submit your repair report to update this defect.";
}

/** Says what the user's `draft` (optional) records about `defect`, and that others can't see it yet. */
export default function DraftRepairNotice({ defect, draft }) {
  const navigation = useNavigation();
  const item = findDefectItem(draft, defect.id);
  if (!item) return null;
  const badge = STATUS_BADGES[item.outcome];
  return (
    <Banner
      tone={badge?.tone}
      icon={badge?.icon}
      title={badge ? `${badge.label}.` : "No outcome yet."}
      message={describeNextStep(item, defect)}
      actionLabel="Review"
      onAction={() => navigation.navigate("RepairReview", { reportId: draft.id })}
    />
  );
}
