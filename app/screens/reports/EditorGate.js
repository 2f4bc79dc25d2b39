import { useNavigation } from "@react-navigation/native";

import EmptyState from "../../../components/ui/EmptyState";
import SaveIndicator from "../../../components/ui/SaveIndicator";
import Screen from "../../../components/ui/Screen";
import { useOpenEditor } from "../../../hooks/conflicts/useOpenEditor";
import { replaceEditorRoutes } from "../../navigation/editorRoutes";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import MissingRecordScreen from "../MissingRecordScreen";
import EditorNotices from "./EditorNotices";

const READ_ONLY_STATES = {
  submitted: {
    title: "This report is submitted",
    message: "Only an admin can reopen it for changes.",
  },
  not_author: {
    title: "This draft is read-only",
    message: "Only its author or an admin can change it.",
  },
  viewer: {
    title: "This report is read-only",
    message: "As a viewer you can read reports and comment on them.",
  },
};

/**
 * The frame of every screen that edits a report: it sets the header, and renders `children` only
 * while the report of `editor` is loaded and the user may edit it.
 */
export default function EditorGate({ editor, title, subtitle = editor.project?.name, children }) {
  const navigation = useNavigation();
  const { report, project, isLoading, error, readOnlyReason, saveState, retrySave } = editor;
  const isPresent = Boolean(report && project && !report.deletedAt);
  useOpenEditor(report?.id);

  useScreenHeader({
    title,
    subtitle,
    right: isPresent && !readOnlyReason && (
      <SaveIndicator saveState={saveState} onRetry={retrySave} />
    ),
  });

  if (!isPresent)
    return (
      <MissingRecordScreen query={{ isLoading, error, retry: retrySave }} recordName="report" />
    );
  if (!readOnlyReason) return children;
  return (
    <Screen>
      <EditorNotices editor={editor} />
      <EmptyState
        icon="lock-closed-outline"
        {...READ_ONLY_STATES[readOnlyReason]}
        actionLabel="View report"
        onAction={() => replaceEditorRoutes(navigation, report.id)}
      />
    </Screen>
  );
}
