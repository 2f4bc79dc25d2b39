import { useState } from "react";
import { useForm } from "react-hook-form";

import ControlledTextField from "../../../components/form/ControlledTextField";
import ConfirmSheet from "../../../components/ui/ConfirmSheet";
import { LIMITS } from "../../../constants/catalog";
import { useReportActions } from "../../../hooks/reports/useReportActions";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useServices } from "../../../hooks/useServices";
import { useToast } from "../../../hooks/useToast";
import { getErrorMessage } from "../../../domain/errorMessages";
import { describeGrantedAccess } from "../../../domain/reports/reportViewers";

const EMAIL_RULES = { validate: (text) => text.trim() !== "" || "Enter an e-mail address." };

function describeSendError(error) {
  if (error.code === "invalid_state")
    return "This report hasn't reached the server as submitted yet.";
  return error.fields?.email?.[0] ?? getErrorMessage(error);
}

export default function SendSheet({ report, project, onClose }) {
  const { createId } = useServices();
  const { sendReport } = useReportActions();
  const showToast = useToast();
  // A retry after a lost reply has the same ID, so it mails nothing more.
  const [requestId] = useState(() => createId());
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: "", name: "", message: "" },
  });

  const send = useAsyncAction(
    async (values) => {
      const recipient = await sendReport(report.id, { id: requestId, ...values });
      onClose();
      showToast({ message: `The link is on its way to ${recipient.email}.` });
    },
    (error) => setError("email", { message: describeSendError(error) }, { shouldFocus: true }),
  );

  return (
    <ConfirmSheet
      title="Send to…"
      message={describeGrantedAccess(report, project)}
      confirmLabel="Send link"
      isLoading={send.isRunning}
      onConfirm={handleSubmit(send.run)}
      onClose={onClose}
    >
      <ControlledTextField
        control={control}
        name="email"
        rules={EMAIL_RULES}
        label="E-mail"
        hint="Someone who already has an account keeps their role and access, and joins this project."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ControlledTextField
        control={control}
        name="name"
        label="Name (optional)"
        autoCapitalize="words"
        maxLength={LIMITS.maxLabelLength}
      />
      <ControlledTextField
        control={control}
        name="message"
        label="Message (optional)"
        multiline
        maxLength={LIMITS.maxCommentLength}
      />
    </ConfirmSheet>
  );
}
