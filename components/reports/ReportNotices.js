import Banner from "../ui/Banner";
import ReopenedBanner from "./ReopenedBanner";

/**
 * Says what is not final about a report. `pendingPhotos` comes from describePendingPhotos, and
 * `onEdit` is given when the user may edit the report, and `onShowDraft` when they may read the
 * draft that revises it.
 */
export default function ReportNotices({
  report,
  pendingPhotos,
  onShowUploads,
  onShowDraft,
  onEdit,
}) {
  const isDraft = report.state === "draft";
  const isAwaitingUpload = !isDraft && !report.isOnServer;
  return (
    <>
      {report.isBeingRevised && isDraft && (
        <ReopenedBanner report={report} actionLabel="Edit" onAction={onEdit} />
      )}
      {report.isBeingRevised && !isDraft && report.isOnServer && (
        <Banner
          icon="create-outline"
          title="Being revised."
          message="This is the last submitted version."
          actionLabel="View draft"
          onAction={onShowDraft}
        />
      )}
      {isDraft && !report.isBeingRevised && (
        <Banner
          tone="link"
          icon="create-outline"
          title="Draft."
          message={
            onEdit
              ? "This hasn't been submitted yet."
              : "This hasn't been submitted yet. Only its author or an admin can change it."
          }
          actionLabel="Edit"
          onAction={onEdit}
        />
      )}
      {isAwaitingUpload && !report.rejection && (
        <Banner
          tone="link"
          icon="phone-portrait-outline"
          title="Saved on this phone."
          message="It uploads by itself when you have signal. Its link works from then on."
        />
      )}
      {pendingPhotos.failedMessage && (
        <Banner
          tone="error"
          message={pendingPhotos.failedMessage}
          actionLabel="Show"
          onAction={onShowUploads}
        />
      )}
      {pendingPhotos.pendingMessage && (
        <Banner tone="link" icon="cloud-upload-outline" message={pendingPhotos.pendingMessage} />
      )}
    </>
  );
}
