import { useState } from "react";
import { StyleSheet, View } from "react-native";

import StampedCopyCanvas from "../../../components/photos/StampedCopyCanvas";
import DefectHistory from "../../../components/repairs/DefectHistory";
import PartialDefectsNotice from "../../../components/repairs/PartialDefectsNotice";
import Badge from "../../../components/ui/Badge";
import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import Card from "../../../components/ui/Card";
import ListRow from "../../../components/ui/ListRow";
import Screen from "../../../components/ui/Screen";
import SectionTitle from "../../../components/ui/SectionTitle";
import SeverityBadge from "../../../components/ui/SeverityBadge";
import { useIsWindowNarrow } from "../../../components/ui/useIsWindowNarrow";
import { formatExtent } from "../../../domain/inspections/findingExtent";
import {
  describeFindingSection,
  describeLandmarkOffset,
} from "../../../domain/inspections/findingLocation";
import { joinDetails } from "../../../domain/measurements/formatQuantity";
import { getAfterPhotoId, getLinkReportId } from "../../../domain/repairs/defectLists";
import { isOpenDefect } from "../../../domain/repairs/defects";
import { getDefectTitle, STATUS_BADGES } from "../../../domain/repairs/formatDefect";
import { findDefectItem, isOutdatedItem } from "../../../domain/repairs/repairDrafts";
import { useKeepPhotoOffline } from "../../../hooks/photos/useKeepPhotoOffline";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { useStampedCopy } from "../../../hooks/photos/useStampedCopy";
import { useOpenProject } from "../../../hooks/projects/useOpenProject";
import { useProject } from "../../../hooks/projects/useProject";
import { useDefects } from "../../../hooks/repairs/useDefects";
import { useRepairDraft } from "../../../hooks/repairs/useRepairDraft";
import { useUnreadableReportType } from "../../../hooks/repairs/useUnreadableReportType";
import { useAuthorName } from "../../../hooks/reports/useAuthorName";
import { useReport } from "../../../hooks/reports/useReport";
import { useRoof } from "../../../hooks/roofPlan/useRoof";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { LAYOUT, SPACING } from "../../../styles/theme";
import { useScreenHeader } from "../../navigation/useScreenHeader";
import RecordsFallback from "../photos/RecordsFallback";
import MissingHistoryNotice from "../projects/MissingHistoryNotice";
import DefectPhotos from "./DefectPhotos";
import DefectShareMenu from "./DefectShareMenu";
import DraftRepairNotice from "./DraftRepairNotice";
import RecordRepairButton from "./RecordRepairButton";

function DefectContent({ navigation, project, defect, landmarkText }) {
  const getAuthorName = useAuthorName();
  const repairDraft = useRepairDraft(project);
  const { sharePair, isSharing, canvasProps } = useStampedCopy(project);
  const { data: latestReport } = useReport(getLinkReportId(defect));
  const unreadableType = useUnreadableReportType(project.id);
  const isNarrow = useIsWindowNarrow();
  const [isShareMenuOpen, setIsShareMenuOpen] = useState(false);

  const draftItem = findDefectItem(repairDraft.draft, defect.id);
  const draftPhotoId =
    draftItem && !isOutdatedItem(draftItem, defect) ? draftItem.photoIds[0] : null;
  const photoIds = [defect.photo?.id, draftPhotoId ?? getAfterPhotoId(defect)];
  const { data: photosById } = usePhotos(photoIds.filter(Boolean));
  const [beforePhoto, afterPhoto] = photoIds.map((id) => photosById?.get(id));
  useKeepPhotoOffline(beforePhoto);
  useKeepPhotoOffline(afterPhoto);

  const isOpen = isOpenDefect(defect);
  const canRecord = isOpen && repairDraft.canRecord;
  const shareProps = {
    icon: "share-outline",
    label: "Share",
    isLoading: isSharing,
    onPress: () => setIsShareMenuOpen(true),
  };
  const footer = (
    <ButtonRow>
      {canRecord ? (
        <RecordRepairButton defect={defect} repairDraft={repairDraft} />
      ) : (
        <Button {...shareProps} />
      )}
      {defect.position && (
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : "navigate"}
          label={isNarrow ? "Find spot" : "Find this spot"}
          onPress={() =>
            navigation.push("FindSpot", { projectId: project.id, photoId: defect.photo.id })
          }
        />
      )}
    </ButtonRow>
  );
  const details = [
    { icon: "location-outline", title: "Where", subtitle: landmarkText },
    { icon: "construct-outline", title: "Recommended", subtitle: isOpen && defect.recommendation },
  ].filter(({ subtitle }) => subtitle);

  return (
    <View style={LAYOUT.fill}>
      {canvasProps && <StampedCopyCanvas {...canvasProps} />}
      <Screen footer={footer}>
        <MissingHistoryNotice project={project} />
        {isOpen && unreadableType === "repair_report" && (
          <PartialDefectsNotice unreadableType={unreadableType} />
        )}
        <DraftRepairNotice defect={defect} draft={repairDraft.draft} />
        <DefectPhotos project={project} beforePhoto={beforePhoto} afterPhoto={afterPhoto} />
        {details.length > 0 && (
          <Card layout="rows">
            {details.map((rowProps) => (
              <ListRow key={rowProps.title} {...rowProps} />
            ))}
          </Card>
        )}
        <SectionTitle>History</SectionTitle>
        <DefectHistory
          history={defect.history}
          timeZone={project.timeZone}
          getAuthorName={getAuthorName}
          onPressEntry={({ reportId, lineId }) =>
            navigation.push("Report", { reportId, findingId: lineId ?? undefined })
          }
        />
        {canRecord && <Button variant="plain" {...shareProps} />}
      </Screen>
      {isShareMenuOpen && latestReport && (
        <DefectShareMenu
          defectId={defect.id}
          report={latestReport}
          project={project}
          pair={beforePhoto && afterPhoto ? [beforePhoto, afterPhoto] : null}
          onSharePair={sharePair}
          onClose={() => setIsShareMenuOpen(false)}
        />
      )}
    </View>
  );
}

function StatusBadge({ defect }) {
  return defect.status === "open" ? (
    <SeverityBadge severity={defect.severity} />
  ) : (
    <Badge {...STATUS_BADGES[defect.status]} />
  );
}

export default function DefectScreen({ navigation, route }) {
  const { projectId, defectId } = route.params;
  const { units } = usePreferences();
  const queries = [useProject(projectId), useDefects(projectId), useRoof(projectId)];
  const [project, defects, roof] = queries.map(({ data }) => data);
  const defect = project && defects?.find(({ id }) => id === defectId);
  useOpenProject(projectId);
  useScreenHeader({
    title: defect ? getDefectTitle(defect) : "Defect",
    subtitle:
      defect &&
      joinDetails(
        describeFindingSection(defect, roof, defect.photo) || project.name,
        formatExtent(defect, units),
      ),
    right: defect && (
      <View style={styles.status}>
        <StatusBadge defect={defect} />
      </View>
    ),
  });

  if (!defect) return <RecordsFallback recordName="defect" queries={queries} />;
  return (
    <DefectContent
      navigation={navigation}
      project={project}
      defect={defect}
      landmarkText={defect.position && describeLandmarkOffset(roof, defect.photo, units)}
    />
  );
}

const styles = StyleSheet.create({ status: { paddingHorizontal: SPACING.md } });
