import { useForm } from "react-hook-form";

import ControlledTextField from "../../../components/form/ControlledTextField";
import ConfirmSheet from "../../../components/ui/ConfirmSheet";
import { LIMITS } from "../../../constants/catalog";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useReportActions } from "../../../hooks/reports/useReportActions";
import { useToast } from "../../../hooks/useToast";
import { getErrorMessage } from "../../../domain/errorMessages";

const REASON_RULES = { validate: (text) => text.trim() !== "" || "Say what needs to change." };

export default function ReopenSheet({ reportId, onClose }) {
  const { reopenReport } = useReportActions();
  const showToast = useToast();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { reason: "" } });

  // The state is invalid after another admin's reopening, or one whose reply was lost.
  function handleError(error) {
    if (error.code !== "invalid_state")
      return setError("reason", { message: getErrorMessage(error) });
    onClose();
    showToast({ message: "This report is already reopened. To say more, leave a comment." });
  }

  const reopen = useAsyncAction(async ({ reason }) => {
    await reopenReport(reportId, reason.trim());
    onClose();
  }, handleError);

  return (
    <ConfirmSheet
      title="Reopen this report?"
      message="It goes back to its author as a draft. Links already sent keep showing this version until it is submitted again."
      confirmLabel="Reopen"
      isLoading={reopen.isRunning}
      onConfirm={handleSubmit(reopen.run)}
      onClose={onClose}
    >
      <ControlledTextField
        control={control}
        name="reason"
        rules={REASON_RULES}
        label="Reason"
        hint="The author sees this. Viewers don't."
        maxLength={LIMITS.maxRecommendationLength}
      />
    </ConfirmSheet>
  );
}
