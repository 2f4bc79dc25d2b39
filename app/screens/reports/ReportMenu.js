import { useState } from "react";

import MenuSheet from "../../../components/ui/MenuSheet";
import { useSession } from "../../../hooks/useSession";
import { getReportTitle } from "../../../domain/reports/formatReport";
import { hasCapability } from "../../../domain/permissions";
import ReopenSheet from "./ReopenSheet";
import SendSheet from "./SendSheet";
import ViewersSheet from "./ViewersSheet";

/** `sharing` is the result of useReportSharing for a takeoff. */
export function getSpreadsheetMenuItems(sharing) {
  return [
    { label: "Excel workbook", icon: "grid-outline", onPress: () => sharing.shareDocument("xlsx") },
    { label: "CSV file", icon: "document-outline", onPress: () => sharing.shareDocument("csv") },
  ];
}

export default function ReportMenu({ report, project, hasPhotos, sharing, isOpen, onClose }) {
  const { user } = useSession();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const isPublished = report.snapshotNumber > 0 || report.state !== "draft";
  const isTakeoff = report.reportType === "takeoff";
  const canReopen =
    hasCapability(user, "reopenReports") &&
    report.state !== "draft" &&
    report.isOnServer &&
    !report.isBeingRevised;

  const items = [
    isPublished &&
      hasCapability(user, "administer") && {
        label: "Send to…",
        description: "E-mail the link to a customer or an adjuster",
        icon: "paper-plane-outline",
        onPress: () => setSheetName("send"),
      },
    isPublished &&
      hasCapability(user, "readDrafts") && {
        label: "Who has opened it",
        icon: "eye-outline",
        onPress: () => setSheetName("viewers"),
      },
    { label: "Copy link", icon: "copy-outline", onPress: sharing.copyLink },
    ...(isTakeoff ? getSpreadsheetMenuItems(sharing) : []),
    hasPhotos && {
      label: "PDF for the insurer",
      description: "The report with an index of each photo's time, position and hash",
      icon: "document-text-outline",
      onPress: () => sharing.shareDocument("insurerPdf"),
    },
    hasPhotos && {
      label: "Photos for the insurer",
      description: "A ZIP of the photos with their positions and times",
      icon: "archive-outline",
      onPress: () => sharing.shareDocument("zip"),
    },
    canReopen && {
      label: "Reopen for changes",
      icon: "lock-open-outline",
      onPress: () => setSheetName("reopen"),
    },
  ];

  return (
    <>
      <MenuSheet
        isVisible={isOpen}
        title={getReportTitle(report)}
        items={items}
        onClose={onClose}
      />
      {sheetName === "reopen" && <ReopenSheet reportId={report.id} onClose={closeSheet} />}
      {sheetName === "send" && <SendSheet report={report} project={project} onClose={closeSheet} />}
      {sheetName === "viewers" && (
        <ViewersSheet report={report} project={project} onClose={closeSheet} />
      )}
    </>
  );
}
