import { DOCUMENT_FORMATS } from "../../api/documents";
import { getReport } from "../../database/queries/reports/reports";
import { formatReportDate, getReportTitle } from "../../domain/reports/formatReport";
import { buildReportFileName } from "../../domain/reports/reportFileName";
import { buildReportLink } from "../../domain/reports/reportLinks";
import { downloadFile } from "../../sync/media/downloadFile";
import { useAsyncAction } from "../useAsyncAction";
import { useIsOnline } from "../useIsOnline";
import { usePreferences } from "../settings/usePreferences";
import { useServices } from "../useServices";
import { useSession } from "../useSession";
import { useToast } from "../useToast";

function getLinkCaveat(report) {
  if (report.snapshotNumber > 0) return null;
  if (report.state === "draft") return "Viewers can open this link once the report is submitted.";
  return report.isOnServer
    ? null
    : "The link will work once this phone has signal and uploads the report.";
}

/** Shares a report's link, or one of its DOCUMENT_FORMATS, through the system's share sheet. */
export function useReportSharing(report, project) {
  const { clipboard, files, serverUrl, sharing } = useServices();
  const { database, getAuthHeaders, mediaDirectory, syncEngine } = useSession();
  const { units } = usePreferences();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const date = formatReportDate(report, project.timeZone);
  const title = `${project.name}: ${getReportTitle(report)}, ${date}`;
  const linkCaveat = getLinkCaveat(report);

  const shareLink = useAsyncAction(async (target) => {
    // The link has its own line, so that mail programs add no punctuation to it.
    const link = buildReportLink({ reportId: report.id, ...target }, serverUrl);
    await sharing.shareText({ title, message: `${title}\n${link}` });
    if (linkCaveat) showToast({ message: linkCaveat });
  });

  const copyLink = useAsyncAction(async () => {
    await clipboard.setText(buildReportLink({ reportId: report.id }, serverUrl));
    showToast({ message: linkCaveat ? `Link copied. ${linkCaveat}` : "Link copied" });
  });

  async function downloadAndShare(formatName) {
    if (!isOnline) return showToast({ message: "This file needs a connection to Parapet." });
    // The server builds the document, so it needs this phone's edits first.
    if (report.isPending) await syncEngine.syncNow();
    if ((await getReport(database, report.id)).isPending) {
      return showToast({
        message: "Your latest changes haven't uploaded yet. Try again in a moment.",
      });
    }
    const { extension, getPath, mimeType } = DOCUMENT_FORMATS[formatName];
    const documentDirectory = `${mediaDirectory}/documents`;
    const fileName = buildReportFileName({
      projectName: project.name,
      title: getReportTitle(report),
      date,
      extension,
    });
    const path = `${documentDirectory}/${fileName}`;
    await files.remove(documentDirectory);
    await downloadFile(files, {
      url: `${serverUrl}${getPath(report.id, units)}`,
      headers: await getAuthHeaders(),
      path,
    });
    await sharing.shareFile({ path, mimeType, title });
  }

  const shareDocument = useAsyncAction(downloadAndShare, () =>
    showToast({ message: "The file didn't download. Check your connection and try again." }),
  );

  return {
    shareLink: shareLink.run,
    copyLink: copyLink.run,
    shareDocument: shareDocument.run,
    isDownloading: shareDocument.isRunning,
  };
}
