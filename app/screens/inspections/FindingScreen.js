import { useEffect } from "react";

import ChipField from "../../../components/form/ChipField";
import Field from "../../../components/form/Field";
import TextField from "../../../components/form/TextField";
import FindingDetails from "../../../components/inspections/FindingDetails";
import SeverityField from "../../../components/inspections/SeverityField";
import Badge from "../../../components/ui/Badge";
import Screen from "../../../components/ui/Screen";
import { LABELS, LIMITS } from "../../../constants/catalog";
import { useDictation } from "../../../hooks/voice/useDictation";
import { useInspectionEditor } from "../../../hooks/inspections/useInspectionEditor";
import { useInspectionRoof } from "../../../hooks/inspections/useInspectionRoof";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { usePreferences } from "../../../hooks/settings/usePreferences";
import { useSession } from "../../../hooks/useSession";
import { findLocatedPhoto } from "../../../domain/inspections/findingLocation";
import {
  findDefectType,
  getDefectTypeChanges,
  getDefectTypeOptions,
} from "../../../domain/inspections/findings";
import MissingRecordScreen from "../MissingRecordScreen";
import AttachedPhotos from "../photos/AttachedPhotos";
import DeleteLineButton from "../reports/DeleteLineButton";
import EditorGate from "../reports/EditorGate";
import EditorNotices from "../reports/EditorNotices";
import DictationFooter from "../voice/DictationFooter";
import NoteCard from "../voice/NoteCard";
import EarlierFindingCard from "./EarlierFindingCard";

const COMMON_DEFECT_TYPE_COUNT = 5;

function FindingForm({ navigation, editor, index }) {
  const { report: inspection, updateFinding, deleteFinding, restoreFinding } = editor;
  const { units } = usePreferences();
  const finding = inspection.findings[index];
  const dictation = useDictation(inspection, finding.id);
  const roof = useInspectionRoof(inspection);
  const { data: photosById } = usePhotos(finding.photoIds);
  const usedSectionTexts = [
    ...new Set(
      inspection.findings
        .filter((other) => other !== finding)
        .map((other) => other.roofSection.trim()),
    ),
  ].filter(Boolean);
  const changeFinding = (changes) => updateFinding(finding.id, changes);

  return (
    <Screen
      footer={<DictationFooter dictation={dictation} label="Done" onPress={navigation.goBack} />}
    >
      <EditorNotices editor={editor} />
      {finding.source === "ai_accepted" && (
        <Badge
          tone="ai"
          icon="sparkles"
          label="From an AI suggestion"
          style={{ alignSelf: "flex-start" }}
        />
      )}
      {finding.defectId && <EarlierFindingCard editor={editor} finding={finding} units={units} />}
      <AttachedPhotos report={inspection} findingId={finding.id} />
      <ChipField
        label="What did you find?"
        options={getDefectTypeOptions(finding.category, finding.defectType)}
        collapsedCount={COMMON_DEFECT_TYPE_COUNT}
        value={finding.defectType}
        onChange={(defectTypeId) => changeFinding(getDefectTypeChanges(finding, defectTypeId))}
      />
      {finding.defectType === "other" && (
        <TextField
          label="Title"
          placeholder="For example, Loose lightning cable"
          value={finding.title}
          maxLength={LIMITS.maxLabelLength}
          onChangeText={(title) => changeFinding({ title })}
        />
      )}
      <SeverityField
        value={finding.severity}
        defectType={findDefectType(finding.defectType)}
        onChange={(severity) => changeFinding({ severity })}
      />
      <Field label="Note">
        <NoteCard
          editor={editor}
          dictation={dictation}
          label="Note"
          placeholder="Where is it, and what did you see?"
        />
      </Field>
      <FindingDetails
        finding={finding}
        roof={roof}
        photo={photosById && findLocatedPhoto(finding.photoIds, photosById)}
        usedSectionTexts={usedSectionTexts}
        units={units}
        onChange={changeFinding}
      />
      <DeleteLineButton
        line={finding}
        noun="Finding"
        isDisabled={dictation.isRecording}
        onDelete={deleteFinding}
        onRestore={() => restoreFinding(finding, index)}
      />
    </Screen>
  );
}

export default function FindingScreen({ navigation, route }) {
  const { reportId, findingId } = route.params;
  const editor = useInspectionEditor(reportId);
  const { recorder } = useSession().voice;
  const { report: inspection, deleteFindingIfBlank } = editor;
  const index = inspection?.findings.findIndex((finding) => finding.id === findingId);
  const finding = inspection?.findings[index];

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        // A recording in progress is about to be saved to this finding.
        if (!recorder.getState().target) deleteFindingIfBlank(findingId);
      }),
    [navigation, recorder, deleteFindingIfBlank, findingId],
  );

  return (
    <EditorGate
      editor={editor}
      title={finding ? `Finding ${index + 1}` : "Finding"}
      subtitle={LABELS.category[finding?.category]}
    >
      {finding ? (
        <FindingForm navigation={navigation} editor={editor} index={index} />
      ) : (
        <MissingRecordScreen query={editor} recordName="finding" />
      )}
    </EditorGate>
  );
}
