import Banner from "../../../components/ui/Banner";
import ConflictNotices from "../conflicts/ConflictNotices";
import MovedPhotosNotice from "./MovedPhotosNotice";

/** A failed save, a conflict or a rejection of the report that `editor` holds. */
export default function EditorNotices({ editor, style }) {
  const { report, readOnlyReason, saveState, retrySave } = editor;
  const conflictNotices = (
    <ConflictNotices projectId={report.projectId} reportId={report.id} style={style} />
  );
  return (
    <>
      {saveState === "failed" && (
        <Banner
          tone="error"
          title="Your last change isn't saved."
          message="Free some space on this phone, then try again."
          actionLabel="Try again"
          onAction={retrySave}
          style={style}
        />
      )}
      {report.rejection && !readOnlyReason ? (
        <MovedPhotosNotice editor={editor} fallback={conflictNotices} style={style} />
      ) : (
        conflictNotices
      )}
    </>
  );
}
