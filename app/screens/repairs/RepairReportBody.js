import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import DefectRow from "../../../components/repairs/DefectRow";
import RepairTotalsCard from "../../../components/repairs/RepairTotalsCard";
import PhotoCarousel from "../../../components/reports/PhotoCarousel";
import ReportPhotos from "../../../components/reports/ReportPhotos";
import AppText from "../../../components/ui/AppText";
import Badge from "../../../components/ui/Badge";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import CardList, { scrollToCard } from "../../../components/ui/CardList";
import FindingNumber from "../../../components/ui/FindingNumber";
import SectionTitle from "../../../components/ui/SectionTitle";
import { useIsTextOversized } from "../../../components/ui/useIsTextOversized";
import { useIsWindowNarrow } from "../../../components/ui/useIsWindowNarrow";
import { formatExtent } from "../../../domain/inspections/findingExtent";
import { joinDetails } from "../../../domain/measurements/formatQuantity";
import { isClosedDefect } from "../../../domain/repairs/defects";
import {
  describeDefectLocation,
  getDefectTitle,
  STATUS_BADGES,
} from "../../../domain/repairs/formatDefect";
import { findDefectItem } from "../../../domain/repairs/repairDrafts";
import { groupRepairs } from "../../../domain/repairs/reportDefects";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { useInspectionRoof } from "../../../hooks/inspections/useInspectionRoof";
import { useReportDefects } from "../../../hooks/repairs/useDefects";
import { useUnreadableReportType } from "../../../hooks/repairs/useUnreadableReportType";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { LAYOUT, SPACING } from "../../../styles/theme";
import QueryFallback from "../QueryFallback";
import VoiceNoteList from "../voice/VoiceNoteList";
import DefectPhotos from "./DefectPhotos";
import DefectPlan from "./DefectPlan";

function ItemHeader({ item, defect, roof, units }) {
  const isOversized = useIsTextOversized();
  const isStacked = useIsWindowNarrow() || isOversized;
  const badge = item.outcome && (
    <Badge {...STATUS_BADGES[item.outcome]} style={isStacked && styles.stackedBadge} />
  );
  const details =
    defect && joinDetails(describeDefectLocation(defect, roof, units), formatExtent(defect, units));
  return (
    <View style={LAYOUT.row}>
      {defect && (
        <FindingNumber
          number={defect.number}
          severity={defect.severity}
          isClosed={isClosedDefect(defect)}
        />
      )}
      <View style={LAYOUT.fill}>
        <AppText variant="heading">{getDefectTitle(defect)}</AppText>
        {details ? (
          <AppText variant="small" color="textSecondary">
            {details}
          </AppText>
        ) : null}
        {isStacked && badge}
      </View>
      {!isStacked && badge}
    </View>
  );
}

function RepairList({ report, project, defects, findingId, header, ...photoProps }) {
  const navigation = useNavigation();
  const { units } = usePreferences();
  const listRef = useRef(null);
  const roof = useInspectionRoof(report);
  const { data: beforePhotosById } = usePhotos(defects.flatMap(({ photo }) => photo?.id ?? []));
  const { worked, repaired, stillOpen } = groupRepairs(report, defects);
  const { timeZone } = project;
  // Without the inspections, only a defect that has an item has a history.
  const canReadInspections = useUnreadableReportType(project.id) !== "inspection";
  const hasHistory = ({ id }) => canReadInspections || Boolean(findDefectItem(report, id));
  const openDefect = ({ id }) => navigation.push("Defect", { projectId: project.id, defectId: id });

  function scrollToLinkedItem() {
    const index = report.items.findIndex(({ id }) => id === findingId);
    if (index >= 0) scrollToCard(listRef, index);
  }

  const renderGroup = (title, groupDefects) =>
    groupDefects.length > 0 && (
      <View role="group" aria-label={title} style={styles.defectGroup}>
        <View style={styles.spaced}>
          <SectionTitle>{title}</SectionTitle>
        </View>
        {groupDefects.map((defect, index) => (
          <DefectRow
            key={defect.id}
            photo={beforePhotosById?.get(defect.photo?.id)}
            isFirst={index === 0}
            isLast={index === groupDefects.length - 1}
            onPress={hasHistory(defect) ? () => openDefect(defect) : undefined}
            {...{ defect, roof, timeZone, units }}
          />
        ))}
      </View>
    );

  const renderItem = ({ item: { item, defect } }) => (
    <Card role="group" aria-label={`Repair: ${getDefectTitle(defect)}`}>
      <ItemHeader item={item} defect={defect} roof={roof} units={units} />
      <DefectPhotos
        hasStamps
        project={project}
        beforePhoto={beforePhotosById?.get(defect?.photo?.id)}
        afterPhoto={photoProps.photosById.get(item.photoIds[0])}
      />
      <PhotoCarousel
        key={item.id}
        photoIds={item.photoIds.slice(1)}
        timeZone={timeZone}
        {...photoProps}
      />
      {item.note ? <AppText selectable>{item.note}</AppText> : null}
      <VoiceNoteList report={report} findingId={item.id} />
      {defect && (
        <Button
          variant="secondary"
          icon="time-outline"
          label="History"
          onPress={() => openDefect(defect)}
        />
      )}
    </Card>
  );

  const listHeader = (
    <View style={[styles.group, styles.spaced]}>
      {header}
      <RepairTotalsCard repairReport={report} openCount={stillOpen.length}>
        {report.summary ? (
          <AppText selectable variant="small">
            {report.summary}
          </AppText>
        ) : null}
        <VoiceNoteList report={report} />
      </RepairTotalsCard>
      {renderGroup("Repaired", repaired)}
      {renderGroup("Still open", stillOpen)}
      <DefectPlan project={project} roof={roof} defects={defects} />
      {worked.length > 0 && (
        <AppText role="heading" variant="heading">
          Before and after
        </AppText>
      )}
    </View>
  );

  return (
    <CardList
      ref={listRef}
      data={worked}
      keyExtractor={({ item }) => item.id}
      renderItem={renderItem}
      onLoad={scrollToLinkedItem}
      ListHeaderComponent={listHeader}
      ListFooterComponent={
        <View style={[styles.group, styles.listFooter]}>
          <ReportPhotos
            title="Overview photos"
            photoIds={report.photoIds}
            timeZone={timeZone}
            {...photoProps}
          />
        </View>
      }
    />
  );
}

export default function RepairReportBody(props) {
  const defectsQuery = useReportDefects(props.report);
  if (!defectsQuery.data) return <QueryFallback query={defectsQuery} />;
  return <RepairList {...props} defects={defectsQuery.data} />;
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  spaced: { paddingBottom: SPACING.md },
  // The last row has the gap as its own margin.
  defectGroup: { marginBottom: -SPACING.md },
  stackedBadge: { alignSelf: "flex-start", marginTop: SPACING.xs },
  listFooter: { paddingTop: SPACING.md },
});
