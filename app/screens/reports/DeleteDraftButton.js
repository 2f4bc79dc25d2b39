import { useNavigation } from "@react-navigation/native";

import Button from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useReportActions } from "../../../hooks/reports/useReportActions";
import { useToast } from "../../../hooks/useToast";

export default function DeleteDraftButton({ report }) {
  const navigation = useNavigation();
  const { deleteDraft, restoreDraft } = useReportActions();
  const showToast = useToast();

  const restore = useAsyncAction(() => restoreDraft(report.id));
  const remove = useAsyncAction(async () => {
    navigation.goBack();
    await deleteDraft(report.id);
    showToast({ message: "Draft deleted", actionLabel: "Undo", onAction: restore.run });
  });

  // The link of a report that was once submitted must keep working.
  if (report.snapshotNumber > 0) return null;
  return (
    <Button variant="plainDanger" icon="trash-outline" label="Delete draft" onPress={remove.run} />
  );
}
