import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import ReviewIssues from "../../../components/reports/ReviewIssues";
import AppText from "../../../components/ui/AppText";
import Banner from "../../../components/ui/Banner";
import Button from "../../../components/ui/Button";
import ConfirmSheet from "../../../components/ui/ConfirmSheet";
import Screen from "../../../components/ui/Screen";
import { EDITOR_ROUTE_NAMES } from "../../../constants/reports";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useDeletedPhotoIssues } from "../../../hooks/photos/useDeletedPhotos";
import { useProject } from "../../../hooks/projects/useProject";
import { useReportActions } from "../../../hooks/reports/useReportActions";
import { useFailedUploadIssues } from "../../../hooks/uploads/useFailedUploadIssues";
import { useServices } from "../../../hooks/useServices";
import { formatCount } from "../../../domain/measurements/formatQuantity";
import { describeRecipients } from "../../../domain/reports/reportViewers";
import { replaceEditorRoutes } from "../../navigation/editorRoutes";
import EditorNotices from "./EditorNotices";

/**
 * The last step of every editor. A blocking entry of `issues` (see ReviewIssues) disables
 * submitting. An issue without `onPress` returns to the editor, with its `line` open. With
 * `confirmation`, the `{title, message}` of a ConfirmSheet, submitting asks first.
 */
export default function ReviewLayout({
  editor,
  issues,
  submitLabel,
  confirmation,
  onBeforeSubmit,
  children,
}) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { submitReport } = useReportActions();
  const { data: project } = useProject(editor.report.projectId);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletedPhotoIssues = useDeletedPhotoIssues(editor.report);
  const uploadIssues = useFailedUploadIssues(editor.report, () => navigation.navigate("Uploads"));
  const blockingIssues = issues.filter((issue) => issue.isBlocking);
  const isBlocked = blockingIssues.length > 0;

  const submit = useAsyncAction(async () => {
    setIsConfirming(false);
    await onBeforeSubmit?.();
    await submitReport(editor.report.id);
    haptics.playSuccess();
    replaceEditorRoutes(navigation, editor.report.id);
  });

  function openEditor({ line }) {
    const { id: reportId, reportType } = editor.report;
    navigation.popTo(EDITOR_ROUTE_NAMES[reportType], { reportId, openLine: line });
  }

  const footer = (
    <>
      <AppText variant="small" color={isBlocked ? "error" : "textSecondary"} isCentered>
        {isBlocked
          ? `Finish ${formatCount(blockingIssues.length, "item")} first.`
          : "After this, only an admin can reopen it."}
      </AppText>
      <Button
        icon="checkmark"
        label={submitLabel}
        isDisabled={isBlocked}
        isLoading={submit.isRunning}
        onPress={confirmation ? () => setIsConfirming(true) : submit.run}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <EditorNotices editor={editor} />
      <ReviewIssues title="To finish" issues={blockingIssues} onPressIssue={openEditor} />
      <ReviewIssues
        title="Worth a look"
        issues={[
          ...uploadIssues,
          ...deletedPhotoIssues,
          ...issues.filter((issue) => !issue.isBlocking),
        ]}
        onPressIssue={openEditor}
      />
      {project && (
        <Banner
          tone="link"
          icon="eye-outline"
          message={describeRecipients(editor.report, project)}
        />
      )}
      {children}
      {isConfirming && confirmation && (
        <ConfirmSheet
          {...confirmation}
          confirmLabel="Submit anyway"
          onConfirm={submit.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
