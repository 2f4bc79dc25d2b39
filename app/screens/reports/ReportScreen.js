import { useMemo, useState } from "react";

import ReportCover from "../../../components/reports/ReportCover";
import ReportNotices from "../../../components/reports/ReportNotices";
import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import IconButton from "../../../components/ui/IconButton";
import Screen from "../../../components/ui/Screen";
import { useIsWindowNarrow } from "../../../components/ui/useIsWindowNarrow";
import { EDITOR_ROUTE_NAMES } from "../../../constants/reports";
import { useAuthorName } from "../../../hooks/reports/useAuthorName";
import { useComments } from "../../../hooks/reports/useComments";
import { useOpenProject } from "../../../hooks/projects/useOpenProject";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { useProject } from "../../../hooks/projects/useProject";
import { useRecordOpening } from "../../../hooks/reports/useReportViewers";
import { useReportSharing } from "../../../hooks/reports/useReportSharing";
import { useReportVersion } from "../../../hooks/reports/useReportVersion";
import { useSession } from "../../../hooks/useSession";
import { formatCount, joinDetails } from "../../../domain/measurements/formatQuantity";
import { formatReportDate, getReportTitle } from "../../../domain/reports/formatReport";
import { getCoverPhotoId, getPhotoNumbers } from "../../../domain/reports/reportPhotos";
import { getReadOnlyReason } from "../../../domain/reports/reportRecords";
import { describePendingPhotos } from "../../../domain/uploads/uploadStatus";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import ConflictNotices from "../conflicts/ConflictNotices";
import MissingRecordScreen from "../MissingRecordScreen";
import ReportMenu from "./ReportMenu";
import { REPORT_VIEWS } from "./reportViews";

function ReportContent({
  navigation,
  report,
  project,
  findingId,
  hasDraft,
  isMenuOpen,
  onCloseMenu,
}) {
  const { user } = useSession();
  const isNarrow = useIsWindowNarrow();
  const getAuthorName = useAuthorName();
  const { data: comments = [] } = useComments(report.id);
  const sharing = useReportSharing(report, project);
  const photoNumbers = useMemo(() => getPhotoNumbers(report), [report]);
  const photoIds = [...photoNumbers.keys()];
  const photosQuery = usePhotos(photoIds, report.photoFields);
  const { data: photosById } = photosQuery;
  useRecordOpening(report);
  if (!photosById) return <MissingRecordScreen query={photosQuery} recordName="report" />;

  const { Body } = REPORT_VIEWS[report.reportType];
  const openEditor = () =>
    navigation.replace(EDITOR_ROUTE_NAMES[report.reportType], { reportId: report.id });
  const openPhoto = (photo) =>
    navigation.navigate("PhotoViewer", {
      projectId: project.id,
      reportId: report.id,
      photoId: photo.id,
      isSubmittedVersion: report.state !== "draft",
    });

  const header = (
    <>
      <ReportCover
        title={project.name}
        subtitle={joinDetails(
          getReportTitle(report),
          formatReportDate(report, project.timeZone),
          getAuthorName(report.authorId),
        )}
        photo={photosById.get(getCoverPhotoId(report))}
      />
      <ConflictNotices projectId={project.id} reportId={report.id} />
      <ReportNotices
        report={report}
        pendingPhotos={describePendingPhotos(photoIds, photosById)}
        onShowDraft={
          hasDraft ? () => navigation.setParams({ isSubmittedVersion: false }) : undefined
        }
        onShowUploads={() => navigation.navigate("Uploads")}
        onEdit={getReadOnlyReason(report, user) ? undefined : openEditor}
      />
    </>
  );

  const footer = (
    <ButtonRow>
      <Button icon="link-outline" label="Share link" onPress={() => sharing.shareLink()} />
      <Button
        variant="secondary"
        icon={isNarrow ? undefined : "document-text-outline"}
        label="PDF"
        isLoading={sharing.isDownloading}
        onPress={() => sharing.shareDocument("pdf")}
      />
      <Button
        variant="secondary"
        icon="chatbubble-outline"
        label={String(comments.length)}
        aria-label={formatCount(comments.length, "comment")}
        onPress={() => navigation.navigate("Comments", { reportId: report.id })}
      />
    </ButtonRow>
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <Body
        report={report}
        project={project}
        photosById={photosById}
        photoNumbers={photoNumbers}
        findingId={findingId}
        header={header}
        onPressPhoto={openPhoto}
        onShareLink={sharing.shareLink}
      />
      <ReportMenu
        report={report}
        project={project}
        hasPhotos={photoIds.length > 0}
        sharing={sharing}
        isOpen={isMenuOpen}
        onClose={onCloseMenu}
      />
    </Screen>
  );
}

export default function ReportScreen({ navigation, route }) {
  const reportQuery = useReportVersion(route.params);
  const report = reportQuery.data?.deletedAt ? null : reportQuery.data;
  const projectQuery = useProject(report?.projectId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useOpenProject(report?.projectId);

  useScreenHeader({
    title: report ? REPORT_VIEWS[report.reportType].title : "Report",
    right: report && (
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        onPress={() => setIsMenuOpen(true)}
      />
    ),
  });

  if (!report || !projectQuery.data)
    return <MissingRecordScreen query={report ? projectQuery : reportQuery} recordName="report" />;
  return (
    <ReportContent
      navigation={navigation}
      report={report}
      project={projectQuery.data}
      findingId={route.params.findingId}
      hasDraft={reportQuery.hasDraft}
      isMenuOpen={isMenuOpen}
      onCloseMenu={() => setIsMenuOpen(false)}
    />
  );
}
