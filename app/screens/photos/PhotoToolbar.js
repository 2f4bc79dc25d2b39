import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import ActionBar from "../../../components/photos/ActionBar";
import MenuSheet from "../../../components/ui/MenuSheet";
import { usePhotoReports } from "../../../hooks/photos/useRelatedPhotos";
import { useReport } from "../../../hooks/reports/useReport";
import { useReportSharing } from "../../../hooks/reports/useReportSharing";
import { useSession } from "../../../hooks/useSession";
import { getReportTitle } from "../../../domain/reports/formatReport";
import { canTakePhotos, getPhotoReadOnlyReason } from "../../../domain/photos/photoPermissions";
import { getPhotoPosition } from "../../../domain/photos/photoPosition";
import { getReadOnlyReason } from "../../../domain/reports/reportRecords";

function ShareMenu({ photo, project, report, onShareCopy, onClose }) {
  const { shareLink } = useReportSharing(report, project);
  return (
    <MenuSheet
      title="Share photo"
      items={[
        {
          label: "Share a stamped copy",
          icon: "image-outline",
          description: "With its markup, time and coordinates",
          isDisabled: !photo.previewSource,
          onPress: onShareCopy,
        },
        {
          label: "Share a link",
          icon: "link-outline",
          description: `Opens this photo in “${getReportTitle(report)}”`,
          onPress: () => shareLink({ photoId: photo.id }),
        },
      ]}
      onClose={onClose}
    />
  );
}

/** The viewer's actions. `report` and `findingId` (both optional) are where it was opened from. */
export default function PhotoToolbar({
  photo,
  project,
  report,
  findingId,
  isSharing,
  onShareCopy,
}) {
  const navigation = useNavigation();
  const { user } = useSession();
  const [isShareMenuOpen, setIsShareMenuOpen] = useState(false);
  const { data: reports = [] } = usePhotoReports(photo.id);
  const { data: submittedReport } = useReport(
    [report, ...reports].find((candidate) => candidate && candidate.state !== "draft")?.id,
  );

  const photoParams = { projectId: project.id, photoId: photo.id };
  const hasImage = Boolean(photo.previewSource);

  function takeAfterPhoto() {
    const isInEditableDraft = report && !getReadOnlyReason(report, user);
    navigation.push("Capture", {
      projectId: project.id,
      beforePhotoId: photo.id,
      ...(isInEditableDraft && { reportId: report.id, findingId }),
    });
  }

  const actions = [
    !getPhotoReadOnlyReason(photo, user) && {
      label: "Mark up",
      icon: "pencil",
      // Markup is relative to the upright size, which is known once the photo has been resized.
      isDisabled: !hasImage || !photo.width,
      onPress: () => navigation.push("PhotoMarkup", photoParams),
    },
    {
      label: "Find spot",
      icon: "navigate-outline",
      isDisabled: !getPhotoPosition(photo),
      onPress: () => navigation.push("FindSpot", photoParams),
    },
    canTakePhotos(project, user) && {
      label: "After photo",
      icon: "git-compare-outline",
      isDisabled: !hasImage,
      onPress: takeAfterPhoto,
    },
    {
      label: isSharing ? "Preparing…" : "Share",
      icon: "share-outline",
      isDisabled: isSharing || !(hasImage || photo.isSubmitted),
      onPress: photo.isSubmitted ? () => setIsShareMenuOpen(true) : onShareCopy,
    },
  ];

  return (
    <>
      <ActionBar actions={actions} />
      {isShareMenuOpen && submittedReport && (
        <ShareMenu
          photo={photo}
          project={project}
          report={submittedReport}
          onShareCopy={onShareCopy}
          onClose={() => setIsShareMenuOpen(false)}
        />
      )}
    </>
  );
}
