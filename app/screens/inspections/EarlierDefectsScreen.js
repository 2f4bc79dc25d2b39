import { StyleSheet, View } from "react-native";

import EarlierDefectCard from "../../../components/inspections/EarlierDefectCard";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import CardList from "../../../components/ui/CardList";
import EmptyState from "../../../components/ui/EmptyState";
import ProgressBar from "../../../components/ui/ProgressBar";
import Screen from "../../../components/ui/Screen";
import { LIMITS } from "../../../constants/catalog";
import {
  countAnswers,
  findDefectFinding,
  getDefectAnswer,
  hasOwnContent,
} from "../../../domain/inspections/earlierDefects";
import { describeFindingSection } from "../../../domain/inspections/findingLocation";
import { formatDistance } from "../../../domain/measurements/formatLocation";
import { calculateDistanceM } from "../../../domain/photos/photoPosition";
import { describeLineDeletion, getReportTitle } from "../../../domain/reports/formatReport";
import { useInspectionEditor } from "../../../hooks/inspections/useInspectionEditor";
import { useInspectionRoof } from "../../../hooks/inspections/useInspectionRoof";
import { useOfferedDefects } from "../../../hooks/inspections/useOfferedDefects";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { useOwnPosition } from "../../../hooks/roofPlan/useOwnPosition";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useToast } from "../../../hooks/useToast";
import { SPACING } from "../../../styles/theme";
import QueryFallback from "../QueryFallback";
import EditorGate from "../reports/EditorGate";
import EditorNotices from "../reports/EditorNotices";

function Progress({ checkedCount, defectCount }) {
  const hint = checkedCount < defectCount ? " Any that you skip stay open." : "";
  return (
    <>
      <ProgressBar label="Defects checked" progress={checkedCount / defectCount} />
      <AppText variant="small" color="textSecondary" aria-live="polite">
        {`${checkedCount} of ${defectCount} checked.${hint}`}
      </AppText>
    </>
  );
}

function EarlierDefects({ navigation, editor }) {
  const { report: inspection, project, answerDefect, restoreFinding, updateFinding } = editor;
  const { id: reportId, projectId } = inspection;
  const showToast = useToast();
  const { units } = usePreferences();
  const { fix } = useOwnPosition();
  const roof = useInspectionRoof(inspection);
  const defectsQuery = useOfferedDefects(inspection);
  const defects = defectsQuery.data ?? [];
  const { data: photosById } = usePhotos(defects.flatMap(({ photo }) => photo?.id ?? []));

  function changeAnswer(defect, answer) {
    const finding = findDefectFinding(inspection, defect.id);
    const needsFinding = answer !== "gone" && answer !== null;
    if (needsFinding && !finding && inspection.findings.length >= LIMITS.maxLineCount) {
      showToast({
        message: `An inspection holds ${LIMITS.maxLineCount} findings. Start another for the rest.`,
      });
      return;
    }
    answerDefect(defect, answer);
    if (!needsFinding && finding && hasOwnContent(finding, defect)) {
      showToast({
        message: describeLineDeletion(finding, "Finding"),
        actionLabel: "Undo",
        onAction: () => restoreFinding(finding, inspection.findings.indexOf(finding)),
      });
    }
  }

  function renderDefect({ item: defect }) {
    const finding = findDefectFinding(inspection, defect.id);
    const findingParams = { reportId, findingId: finding?.id };
    const photoParams = { projectId, photoId: defect.photo?.id };
    const distanceText =
      fix &&
      defect.position &&
      `${formatDistance(calculateDistanceM(fix, defect.position), units)} away`;
    return (
      <EarlierDefectCard
        defect={defect}
        photo={photosById?.get(defect.photo?.id)}
        sectionText={describeFindingSection(defect, roof, defect.photo)}
        distanceText={distanceText}
        answer={getDefectAnswer(inspection, defect.id)}
        finding={finding}
        timeZone={project.timeZone}
        units={units}
        onAnswer={(answer) => changeAnswer(defect, answer)}
        onChangeSeverity={(severity) => updateFinding(finding.id, { severity })}
        onPressPhoto={() => navigation.navigate("PhotoViewer", photoParams)}
        onFindSpot={defect.position && (() => navigation.navigate("FindSpot", photoParams))}
        onTakePhoto={() => navigation.navigate("Capture", { projectId, ...findingParams })}
        onOpenFinding={() => navigation.navigate("Finding", findingParams)}
      />
    );
  }

  const emptyState = defectsQuery.data ? (
    <EmptyState
      icon="checkmark-circle-outline"
      title="Nothing to check"
      message="No defect from an earlier visit is open."
    />
  ) : (
    <QueryFallback query={defectsQuery} />
  );

  return (
    <Screen isScrollable={false} footer={<Button label="Done" onPress={navigation.goBack} />}>
      <CardList
        data={defects}
        renderItem={renderDefect}
        ListEmptyComponent={emptyState}
        ListHeaderComponent={
          <View style={styles.header}>
            <EditorNotices editor={editor} />
            {defects.length > 0 && (
              <Progress
                checkedCount={countAnswers(inspection, defects)}
                defectCount={defects.length}
              />
            )}
          </View>
        }
      />
    </Screen>
  );
}

export default function EarlierDefectsScreen({ navigation, route }) {
  const editor = useInspectionEditor(route.params.reportId);
  return (
    <EditorGate
      editor={editor}
      title="From earlier visits"
      subtitle={editor.report ? getReportTitle(editor.report) : undefined}
    >
      <EarlierDefects navigation={navigation} editor={editor} />
    </EditorGate>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm, paddingBottom: SPACING.md } });
