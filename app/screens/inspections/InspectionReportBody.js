import { useNavigation } from "@react-navigation/native";
import { useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";

import ConditionCard from "../../../components/inspections/ConditionCard";
import FindingReportCard from "../../../components/inspections/FindingReportCard";
import OtherSections from "../../../components/inspections/OtherSections";
import PhotoCarousel from "../../../components/reports/PhotoCarousel";
import ReportPhotos from "../../../components/reports/ReportPhotos";
import RoofPlan from "../../../components/roofPlan/RoofPlan";
import AppText from "../../../components/ui/AppText";
import CardList, { scrollToCard } from "../../../components/ui/CardList";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { SPACING } from "../../../styles/theme";
import { getPhotoPosition } from "../../../domain/photos/photoPosition";
import VoiceNoteList from "../voice/VoiceNoteList";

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
  const photos = useMemo(() => [...photosById.values()], [photosById]);
  const photoProps = { photosById, photoNumbers, timeZone: project.timeZone, onPressPhoto };

  function scrollToLinkedFinding() {
    const index = inspection.findings.findIndex((finding) => finding.id === findingId);
    if (index >= 0) scrollToCard(listRef, index);
  }

  function createFindSpotHandler(finding) {
    const photoId = finding.photoIds.find(
      (id) => photosById.has(id) && getPhotoPosition(photosById.get(id)),
    );
    return photoId && (() => navigation.navigate("FindSpot", { projectId: project.id, photoId }));
  }

  const listHeader = (
    <View style={[styles.group, styles.listHeader]}>
      {header}
      <ConditionCard inspection={inspection} photoCount={photos.length}>
        {inspection.summary ? (
          <AppText selectable variant="small">
            {inspection.summary}
          </AppText>
        ) : null}
        <VoiceNoteList report={inspection} />
      </ConditionCard>
      <RoofPlan
        photos={photos}
        findings={inspection.findings}
        site={project}
        units={units}
        onPress={() =>
          navigation.navigate("RoofPlan", { projectId: project.id, reportId: inspection.id })
        }
      />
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
      renderItem={({ item: finding, index }) => (
        <FindingReportCard
          finding={finding}
          number={index + 1}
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
          voiceNotes={<VoiceNoteList report={inspection} findingId={finding.id} />}
          onFindSpot={createFindSpotHandler(finding)}
          onShare={() => onShareLink({ findingId: finding.id })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  listHeader: { paddingBottom: SPACING.md },
  listFooter: { paddingTop: SPACING.md },
});
