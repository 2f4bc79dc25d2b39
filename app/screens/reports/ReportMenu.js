import { useState } from "react";

import MenuSheet from "../../../components/ui/MenuSheet";
import { useSession } from "../../../hooks/useSession";
import { getReportTitle } from "../../../domain/reports/formatReport";
import { hasCapability } from "../../../domain/permissions";
import ReopenSheet from "./ReopenSheet";

/** `sharing` is the result of useReportSharing for a takeoff. */
export function getSpreadsheetMenuItems(sharing) {
  return [
    { label: "Excel workbook", icon: "grid-outline", onPress: () => sharing.shareDocument("xlsx") },
    { label: "CSV file", icon: "document-outline", onPress: () => sharing.shareDocument("csv") },
  ];
}

export default function ReportMenu({ report, hasPhotos, sharing, isOpen, onClose }) {
  const { user } = useSession();
  const [isReopening, setIsReopening] = useState(false);
  const isTakeoff = report.reportType === "takeoff";
  const canReopen =
    hasCapability(user, "reopenReports") &&
    report.state !== "draft" &&
    report.isOnServer &&
    !report.isBeingRevised;

  const items = [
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
      onPress: () => setIsReopening(true),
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
      {isReopening && <ReopenSheet reportId={report.id} onClose={() => setIsReopening(false)} />}
    </>
  );
}
