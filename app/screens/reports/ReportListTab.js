import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import PhotoPreviewRow, { PREVIEW_PHOTO_COUNT } from "../../../components/reports/PhotoPreviewRow";
import ReportCard from "../../../components/reports/ReportCard";
import Banner from "../../../components/ui/Banner";
import CardList from "../../../components/ui/CardList";
import EmptyState from "../../../components/ui/EmptyState";
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from "../../../components/ui/FloatingButton";
import Screen from "../../../components/ui/Screen";
import SectionTitle from "../../../components/ui/SectionTitle";
import SkeletonList from "../../../components/ui/SkeletonList";
import { LABELS } from "../../../constants/catalog";
import { EDITOR_ROUTE_NAMES } from "../../../constants/reports";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useAuthorName } from "../../../hooks/reports/useAuthorName";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import { useReports } from "../../../hooks/reports/useReports";
import { useSession } from "../../../hooks/useSession";
import { useSyncStatus } from "../../../hooks/useSyncStatus";
import { SPACING } from "../../../styles/theme";
import { formatRelativeDateTime } from "../../../utils/formatDate";
import { joinDetails } from "../../../domain/measurements/formatQuantity";
import { getReportTitle } from "../../../domain/reports/formatReport";
import { getReportPhotoIds } from "../../../domain/reports/reportPhotos";
import { getReadOnlyReason } from "../../../domain/reports/reportRecords";
import ConflictNotices from "../conflicts/ConflictNotices";
import MissingHistoryNotice from "../projects/MissingHistoryNotice";
import QueryFallback from "../QueryFallback";
import { canAddToProject, canWriteRecords } from "../../../domain/permissions";
import { getUpdateNotice } from "../../../domain/updateNotices";
import { getErrorMessage } from "../../../domain/errorMessages";

function NoReports({ query, project, emptyState, canCreate }) {
  const { isOnline, lastError } = useSyncStatus();
  if (!query.data) return <QueryFallback query={query} />;
  if (project.hasSynced) {
    const readOnlyMessage =
      project.status === "closed"
        ? "An admin can make this project active again."
        : "They appear here once they are submitted.";
    return (
      <EmptyState {...emptyState} message={canCreate ? emptyState.message : readOnlyMessage} />
    );
  }
  if (isOnline && !lastError) return <SkeletonList />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="This project isn't on your phone yet"
      message={
        getUpdateNotice(lastError)
          ? getErrorMessage(lastError)
          : "Its reports will load as soon as you're connected."
      }
    />
  );
}

/**
 * A project tab that creates reports of `reportType` and lists them, or those of the constant array
 * `listedTypes`, drafts first. `renderSummary(report, canEdit)` fills a card.
 * `createReport(reports, option)` resolves to the ID of the report to open; `option`
 * comes from the controls of `renderCreateOptions(createAndOpen)`.
 * `renderHeader(reports, style)` leads the list.
 */
export default function ReportListTab({
  project,
  reportType,
  listedTypes,
  emptyState,
  submittedTitle = "Submitted",
  getCardTitle = getReportTitle,
  renderSummary,
  renderCreateOptions,
  renderHeader,
  createReport,
}) {
  const navigation = useNavigation();
  const { user } = useSession();
  const query = useReports(listedTypes ?? reportType, project.id);
  const getAuthorName = useAuthorName();
  const refreshProps = usePullToRefresh();
  const canCreate = canAddToProject(project, user);

  const reports = useMemo(() => {
    const allReports = query.data ?? [];
    return [
      ...allReports.filter(({ state }) => state === "draft"),
      ...allReports.filter(({ state }) => state !== "draft"),
    ];
  }, [query.data]);
  const { data: photosById } = usePhotos(
    reports.flatMap((report) => getReportPhotoIds(report).slice(0, PREVIEW_PHOTO_COUNT)),
  );

  function openReport(reportId) {
    const report = reports.find(({ id }) => id === reportId);
    const isReadOnly = report && getReadOnlyReason(report, user);
    const editorName = EDITOR_ROUTE_NAMES[report?.reportType ?? reportType];
    navigation.navigate(isReadOnly ? "Report" : editorName, { reportId });
  }

  const create = useAsyncAction(async (option) => openReport(await createReport(reports, option)));

  function renderItem({ item: report, index }) {
    const isDraft = report.state === "draft";
    const startsSection = index === 0 || (!isDraft && reports[index - 1].state === "draft");
    const time = formatRelativeDateTime(
      report.startedAt ?? report.submittedAt ?? report.createdAt,
      project.timeZone,
    );
    const authorName = report.authorId === user.id ? "You" : getAuthorName(report.authorId);
    return (
      <View style={styles.item}>
        {startsSection && <SectionTitle>{isDraft ? "In progress" : submittedTitle}</SectionTitle>}
        <ReportCard
          report={report}
          title={getCardTitle(report)}
          subtitle={joinDetails(time, authorName)}
          onPress={() => openReport(report.id)}
        >
          {!isDraft && (
            <PhotoPreviewRow photoIds={getReportPhotoIds(report)} photosById={photosById} />
          )}
          {renderSummary(report, !getReadOnlyReason(report, user))}
        </ReportCard>
      </View>
    );
  }

  const header = (
    <>
      {project.status === "closed" && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          title="This project is closed."
          message={
            canWriteRecords(user)
              ? "You can finish your drafts, but not start anything new."
              : "You can still read its reports."
          }
          style={styles.notice}
        />
      )}
      {query.data && renderHeader?.(query.data, styles.notice)}
      {reports.length > 0 && <MissingHistoryNotice project={project} style={styles.notice} />}
      {(listedTypes ?? [reportType]).map((type) => (
        <ConflictNotices
          key={type}
          projectId={project.id}
          reportType={type}
          style={styles.notice}
        />
      ))}
      {canCreate && query.data && renderCreateOptions?.(create.run)}
    </>
  );

  return (
    <Screen isScrollable={false}>
      <CardList
        data={reports}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <NoReports
            query={query}
            project={project}
            emptyState={emptyState}
            canCreate={canCreate}
          />
        }
        paddingTop={SPACING.md}
        paddingBottom={FLOATING_BUTTON_CLEARANCE}
        {...refreshProps}
      />
      {canCreate && query.data && (
        <FloatingButton
          label={`New ${LABELS.reportType[reportType].toLowerCase()}`}
          onPress={() => create.run()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.md },
  notice: { marginBottom: SPACING.md },
});
