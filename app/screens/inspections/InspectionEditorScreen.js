import { useCallback, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import FindingRow from "../../../components/inspections/FindingRow";
import SectionRow from "../../../components/inspections/SectionRow";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import Card from "../../../components/ui/Card";
import CardList from "../../../components/ui/CardList";
import IconTile from "../../../components/ui/IconTile";
import ListRow from "../../../components/ui/ListRow";
import Screen from "../../../components/ui/Screen";
import SectionTitle from "../../../components/ui/SectionTitle";
import { LABELS, LIMITS } from "../../../constants/catalog";
import { useInspectionEditor } from "../../../hooks/inspections/useInspectionEditor";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useToast } from "../../../hooks/useToast";
import { SPACING } from "../../../styles/theme";
import { buildChecklistRows, isNothingInspected } from "../../../domain/inspections/findings";
import { joinDetails } from "../../../domain/measurements/formatQuantity";
import { getReportTitle } from "../../../domain/reports/formatReport";
import AnalysisEntryCard from "../analysis/AnalysisEntryCard";
import AttachedPhotos from "../photos/AttachedPhotos";
import DeleteDraftButton from "../reports/DeleteDraftButton";
import DraftFeedback from "../reports/DraftFeedback";
import EditorGate from "../reports/EditorGate";
import EditorNotices from "../reports/EditorNotices";
import InspectionSteps from "./InspectionSteps";
import UnsortedPhotosCard from "./UnsortedPhotosCard";

function ChecklistFooter({ navigation, inspection }) {
  const details = joinDetails(
    LABELS.inspectionPurpose[inspection.inspectionPurpose],
    LABELS.membraneType[inspection.membraneType],
    inspection.overallCondition &&
      `${LABELS.overallCondition[inspection.overallCondition]} condition`,
  );
  return (
    <View style={styles.listFooter}>
      <AnalysisEntryCard report={inspection} />
      <Card layout="rows">
        <ListRow
          leading={<IconTile icon="document-text" />}
          title="Details and summary"
          subtitle={details || "Purpose, membrane, condition"}
          onPress={() => navigation.navigate("InspectionDetails", { reportId: inspection.id })}
        />
      </Card>
      <SectionTitle>Overview photos</SectionTitle>
      <AttachedPhotos report={inspection} />
      <DeleteDraftButton report={inspection} />
    </View>
  );
}

function Checklist({ navigation, editor }) {
  const { report: inspection, addFinding, setNoIssues } = editor;
  const { id: reportId, projectId, findings } = inspection;
  const showToast = useToast();
  const { units } = usePreferences();
  const rows = useMemo(() => buildChecklistRows(inspection), [inspection]);
  const { data: photosById } = usePhotos(
    findings.flatMap((finding) => finding.photoIds.slice(0, 1)),
  );
  const isFull = findings.length >= LIMITS.maxLineCount;
  const isUntouched = isNothingInspected(inspection);

  const openFinding = useCallback(
    (findingId) => navigation.navigate("Finding", { reportId, findingId }),
    [navigation, reportId],
  );
  const openNewFinding = useCallback(
    (category) => {
      if (isFull)
        showToast({
          message: `An inspection holds ${LIMITS.maxLineCount} findings. Start another for the rest.`,
        });
      else openFinding(addFinding(category));
    },
    [addFinding, isFull, openFinding, showToast],
  );

  function renderRow({
    item: { finding, number, isLast, category, sectionState, highestSeverity },
  }) {
    return finding ? (
      <FindingRow
        finding={finding}
        number={number}
        photo={photosById?.get(finding.photoIds[0])}
        units={units}
        isLast={isLast}
        onPress={openFinding}
      />
    ) : (
      <SectionRow
        category={category}
        sectionState={sectionState}
        highestSeverity={highestSeverity}
        onToggleNoIssues={setNoIssues}
        onAddFinding={openNewFinding}
      />
    );
  }

  const footer = (
    <ButtonRow>
      <Button
        icon="camera"
        label="Take photos"
        onPress={() => navigation.navigate("Capture", { projectId, reportId })}
      />
      <Button
        variant="secondary"
        label="Review"
        onPress={() => navigation.navigate("InspectionReview", { reportId })}
      />
    </ButtonRow>
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <CardList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.finding ? "finding" : "section")}
        renderItem={renderRow}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <>
            <EditorNotices editor={editor} style={styles.spaced} />
            <DraftFeedback report={inspection} style={styles.spaced} />
            <UnsortedPhotosCard inspection={inspection} style={styles.spaced} />
            <InspectionSteps inspection={inspection} style={styles.spaced} />
          </>
        }
        ListFooterComponent={
          <>
            {isUntouched && (
              <AppText variant="small" color="textSecondary" isCentered style={styles.spaced}>
                Tap + to add a finding, or tap a section with no issues.
              </AppText>
            )}
            <ChecklistFooter navigation={navigation} inspection={inspection} />
          </>
        }
      />
    </Screen>
  );
}

export default function InspectionEditorScreen({ navigation, route }) {
  const editor = useInspectionEditor(route.params.reportId);
  return (
    <EditorGate
      editor={editor}
      title={editor.report ? getReportTitle(editor.report) : "Inspection"}
    >
      <Checklist navigation={navigation} editor={editor} />
    </EditorGate>
  );
}

const styles = StyleSheet.create({
  listFooter: { gap: SPACING.md },
  spaced: { marginBottom: SPACING.md },
});
