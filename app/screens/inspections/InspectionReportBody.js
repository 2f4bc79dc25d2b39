import { useNavigation } from "@react-navigation/native";
import { useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";

import ChangesCard from "../../../components/inspections/ChangesCard";
import ConditionCard from "../../../components/inspections/ConditionCard";
import EarlierFinding from "../../../components/inspections/EarlierFinding";
import FindingReportCard from "../../../components/inspections/FindingReportCard";
import OtherSections from "../../../components/inspections/OtherSections";
import SectionTable from "../../../components/inspections/SectionTable";
import PhotoCarousel from "../../../components/reports/PhotoCarousel";
import ReportPhotos from "../../../components/reports/ReportPhotos";
import RoofPlan from "../../../components/roofPlan/RoofPlan";
import AppText from "../../../components/ui/AppText";
import CardList, { scrollToCard } from "../../../components/ui/CardList";
import { useInspectionChanges } from "../../../hooks/inspections/useInspectionChanges";
import { useInspectionRoof } from "../../../hooks/inspections/useInspectionRoof";
import { getReportConditions } from "../../../domain/roofPlan/roofSummary";
import { useBackgroundSource } from "../../../hooks/roofPlan/useBackgroundSource";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { SPACING } from "../../../styles/theme";
import { getFindingChange, locateFindings } from "../../../domain/inspections/earlierDefects";
import {
  describeFindingSection,
  describeLandmarkOffset,
  findFindingSection,
} from "../../../domain/inspections/findingLocation";
import { joinDetails } from "../../../domain/measurements/formatQuantity";
import { needsRepair } from "../../../domain/repairs/defectEvents";
import VoiceNoteList from "../voice/VoiceNoteList";

const OUTLINED_PLAN_HEIGHT = 280;

export default function InspectionReportBody({
  report: inspection,
  project,
  photosById,
  photoNumbers,
  findingId,
  header,
  onPressPhoto,
  onShareLink,
}) {
  const navigation = useNavigation();
  const { units } = usePreferences();
  const listRef = useRef(null);
  const roof = useInspectionRoof(inspection);
  const backgroundSource = useBackgroundSource(roof);
  const { defects, changes, earlierPhotosById } = useInspectionChanges(inspection);
  const { planFindings, planPhotos, locatedPhotos } = useMemo(
    () => locateFindings(inspection.findings, defects, photosById, earlierPhotosById),
    [inspection.findings, defects, photosById, earlierPhotosById],
  );
  const photoProps = { photosById, photoNumbers, timeZone: project.timeZone, onPressPhoto };

  const openDefect = (defectId) => navigation.push("Defect", { projectId: project.id, defectId });

  function scrollToLinkedFinding() {
    const index = inspection.findings.findIndex((finding) => finding.id === findingId);
    if (index >= 0) scrollToCard(listRef, index);
  }

  function renderFinding({ item: finding, index }) {
    const photo = locatedPhotos[index];
    const defect = defects.find(({ id }) => id === finding.defectId);
    const hasHistory = finding.defectId || (inspection.state !== "draft" && needsRepair(finding));
    const openPhotoRoute = (routeName, photoId) =>
      navigation.navigate(routeName, { projectId: project.id, photoId });
    return (
      <FindingReportCard
        finding={finding}
        number={index + 1}
        locationText={joinDetails(
          describeFindingSection(finding, roof, photo),
          describeLandmarkOffset(roof, photo, units),
        )}
        change={changes && getFindingChange(changes, finding)}
        units={units}
        isHighlighted={finding.id === findingId}
        photos={
          <PhotoCarousel
            key={finding.id}
            photoIds={finding.photoIds}
            aiRegion={finding.aiRegion}
            {...photoProps}
          />
        }
        earlierFinding={
          defect && (
            <EarlierFinding
              defect={defect}
              photosById={earlierPhotosById}
              timeZone={project.timeZone}
              units={units}
              onPressPhoto={({ id }) => openPhotoRoute("PhotoViewer", id)}
            />
          )
        }
        voiceNotes={<VoiceNoteList report={inspection} findingId={finding.id} />}
        onFindSpot={photo && (() => openPhotoRoute("FindSpot", photo.id))}
        onShowHistory={hasHistory && (() => openDefect(finding.defectId ?? finding.id))}
        onShare={() => onShareLink({ findingId: finding.id })}
      />
    );
  }

  const listHeader = (
    <View style={[styles.group, styles.listHeader]}>
      {header}
      <ConditionCard inspection={inspection} photoCount={photoNumbers.size}>
        {inspection.summary ? (
          <AppText selectable variant="small">
            {inspection.summary}
          </AppText>
        ) : null}
        <VoiceNoteList report={inspection} />
      </ConditionCard>
      {changes && (
        <ChangesCard
          changes={changes}
          roof={roof}
          timeZone={project.timeZone}
          units={units}
          onPressDefect={openDefect}
        />
      )}
      <RoofPlan
        roof={roof}
        photos={planPhotos}
        findings={planFindings}
        conditions={getReportConditions(inspection)}
        backgroundSource={backgroundSource}
        height={roof?.sections.length > 0 ? OUTLINED_PLAN_HEIGHT : undefined}
        site={project}
        units={units}
        onPress={() =>
          navigation.navigate("RoofPlan", {
            projectId: project.id,
            reportId: inspection.id,
            isSubmittedVersion: inspection.state !== "draft",
          })
        }
      />
      {roof?.sections.length > 0 && (
        <SectionTable
          inspection={inspection}
          sections={roof.sections}
          findingSections={inspection.findings.map((finding, index) =>
            findFindingSection(finding, roof.sections, locatedPhotos[index]),
          )}
          units={units}
        />
      )}
      {inspection.findings.length > 0 && (
        <AppText role="heading" variant="heading">
          Findings
        </AppText>
      )}
    </View>
  );

  const listFooter = (
    <View style={[styles.group, inspection.findings.length > 0 && styles.listFooter]}>
      <OtherSections inspection={inspection} />
      <ReportPhotos title="Overview photos" photoIds={inspection.photoIds} {...photoProps} />
    </View>
  );

  return (
    <CardList
      ref={listRef}
      data={inspection.findings}
      onLoad={scrollToLinkedFinding}
      ListHeaderComponent={listHeader}
      ListFooterComponent={listFooter}
      renderItem={renderFinding}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  listHeader: { paddingBottom: SPACING.md },
  listFooter: { paddingTop: SPACING.md },
});
