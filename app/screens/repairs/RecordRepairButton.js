import { useNavigation } from "@react-navigation/native";

import Button from "../../../components/ui/Button";
import { findDefectItem } from "../../../domain/repairs/repairDrafts";
import { useRecordRepair } from "../../../hooks/repairs/useRecordRepair";

/** Starts the repair of `defect`, or opens its item. `repairDraft` is the result of useRepairDraft. */
export default function RecordRepairButton({ defect, repairDraft }) {
  const navigation = useNavigation();
  const { draft, getOrCreateDraftId } = repairDraft;
  const recordRepair = useRecordRepair(getOrCreateDraftId);
  const item = findDefectItem(draft, defect.id);
  return item ? (
    <Button
      icon="create-outline"
      label="Edit repair"
      onPress={() => navigation.push("RepairItem", { reportId: draft.id, findingId: item.id })}
    />
  ) : (
    <Button icon="camera" label="Record repair" onPress={() => recordRepair(defect)} />
  );
}
