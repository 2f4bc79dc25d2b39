import { StyleSheet, View } from "react-native";

import DefectRow from "../../../components/repairs/DefectRow";
import RepairItemRow from "../../../components/repairs/RepairItemRow";
import CardList from "../../../components/ui/CardList";
import Screen from "../../../components/ui/Screen";
import SectionTitle from "../../../components/ui/SectionTitle";
import { sortDefects } from "../../../domain/repairs/defectLists";
import { isOpenDefect } from "../../../domain/repairs/defects";
import { findDefectItem } from "../../../domain/repairs/repairDrafts";
import { groupRepairs } from "../../../domain/repairs/reportDefects";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { useDefects } from "../../../hooks/repairs/useDefects";
import { useRecordRepair } from "../../../hooks/repairs/useRecordRepair";
import { useRepairEditor } from "../../../hooks/repairs/useRepairEditor";
import { useRoof } from "../../../hooks/roofPlan/useRoof";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useDictation } from "../../../hooks/voice/useDictation";
import { SPACING } from "../../../styles/theme";
import AttachedPhotos from "../photos/AttachedPhotos";
import QueryFallback from "../QueryFallback";
import DeleteDraftButton from "../reports/DeleteDraftButton";
import DraftFeedback from "../reports/DraftFeedback";
import EditorGate from "../reports/EditorGate";
import EditorNotices from "../reports/EditorNotices";
import DictationFooter from "../voice/DictationFooter";
import NoteCard from "../voice/NoteCard";

/** Get the list rows of one card: its title, then `entries`, each `{item?, defect}`. */
function buildRows(title, entries) {
  const rows = entries.map(({ item, defect }, index) => ({
    id: item?.id ?? defect.id,
    item,
    defect,
    photoId: item ? item.photoIds[0] : defect.photo?.id,
    cellProps: { isFirst: index === 0, isLast: index === entries.length - 1 },
  }));
  return rows.length > 0 ? [{ id: title, title }, ...rows] : [];
}

function buildEditorRows(report, defects) {
  const remainingDefects = defects.filter(
    (defect) => isOpenDefect(defect) && !findDefectItem(report, defect.id),
  );
  return [
    ...buildRows("In this report", groupRepairs(report, defects).worked),
    ...buildRows(
      "Tap a defect to record its repair",
      sortDefects(remainingDefects, "severity").map((defect) => ({ defect })),
    ),
  ];
}

function RepairList({ navigation, editor }) {
  const { report, project } = editor;
  const { id: reportId } = report;
  const { units } = usePreferences();
  const { data: roof } = useRoof(project.id);
  const dictation = useDictation(report);
  const recordRepair = useRecordRepair(() => reportId);
  const defectsQuery = useDefects(project.id);
  const rows = defectsQuery.data ? buildEditorRows(report, defectsQuery.data) : [];
  const { data: photosById } = usePhotos(rows.flatMap(({ photoId }) => photoId ?? []));

  function renderRow({ item: { title, item, defect, photoId, cellProps } }) {
    if (title) {
      return (
        <View style={styles.spaced}>
          <SectionTitle>{title}</SectionTitle>
        </View>
      );
    }
    const rowProps = { defect, photo: photosById?.get(photoId), ...cellProps };
    return item ? (
      <RepairItemRow
        item={item}
        onPress={() => navigation.navigate("RepairItem", { reportId, findingId: item.id })}
        {...rowProps}
      />
    ) : (
      <DefectRow
        roof={roof}
        timeZone={project.timeZone}
        units={units}
        onPress={() => recordRepair(defect)}
        {...rowProps}
      />
    );
  }

  const footer = (
    <DictationFooter
      dictation={dictation}
      label="Review"
      onPress={() => navigation.navigate("RepairReview", { reportId })}
    />
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <CardList
        data={rows}
        getItemType={({ title }) => (title ? "title" : "row")}
        renderItem={renderRow}
        ItemSeparatorComponent={null}
        ListEmptyComponent={defectsQuery.data ? null : <QueryFallback query={defectsQuery} />}
        ListHeaderComponent={
          <View style={[styles.group, styles.spaced]}>
            <EditorNotices editor={editor} />
            <DraftFeedback report={report} />
            <NoteCard
              editor={editor}
              dictation={dictation}
              label="Summary"
              placeholder="Summary for the customer (optional)"
            />
          </View>
        }
        ListFooterComponent={
          <View style={styles.group}>
            <SectionTitle>Overview photos</SectionTitle>
            <AttachedPhotos report={report} />
            <DeleteDraftButton report={report} />
          </View>
        }
      />
    </Screen>
  );
}

export default function RepairEditorScreen({ navigation, route }) {
  const editor = useRepairEditor(route.params.reportId);
  return (
    <EditorGate editor={editor} title="Repair report">
      <RepairList navigation={navigation} editor={editor} />
    </EditorGate>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  spaced: { paddingBottom: SPACING.md },
});
