import Field from "../../../components/form/Field";
import OutcomeControl from "../../../components/repairs/OutcomeControl";
import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import Screen from "../../../components/ui/Screen";
import DictateButton from "../../../components/voice/DictateButton";
import { getDefectTitle } from "../../../domain/repairs/formatDefect";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { useDefects } from "../../../hooks/repairs/useDefects";
import { useRepairEditor } from "../../../hooks/repairs/useRepairEditor";
import { useToast } from "../../../hooks/useToast";
import { useDictation } from "../../../hooks/voice/useDictation";
import MissingRecordScreen from "../MissingRecordScreen";
import AttachedPhotos from "../photos/AttachedPhotos";
import EditorGate from "../reports/EditorGate";
import EditorNotices from "../reports/EditorNotices";
import ActiveRecording from "../voice/ActiveRecording";
import NoteCard from "../voice/NoteCard";
import DefectPhotos from "./DefectPhotos";
import { useBlankItemCleanup } from "./useBlankItemCleanup";

function ItemForm({ navigation, editor, item, defect }) {
  const { report, project, setOutcome, deleteItem, restoreItem } = editor;
  const showToast = useToast();
  const dictation = useDictation(report, item.id);
  const photoIds = [defect?.photo?.id, item.photoIds[0]];
  const { data: photosById } = usePhotos(photoIds.filter(Boolean));
  const [beforePhoto, afterPhoto] = photoIds.map((id) => photosById?.get(id));
  const isDeferred = item.outcome === "deferred";
  useBlankItemCleanup(editor, item.id);

  function removeItem() {
    const index = report.items.indexOf(item);
    navigation.goBack();
    deleteItem(item.id);
    showToast({
      message: item.photoIds.length > 0 ? "Repair deleted. Its photos stay." : "Repair deleted",
      actionLabel: "Undo",
      onAction: () => restoreItem(item, index),
    });
  }

  const footer = (
    <>
      {dictation.isRecording && <ActiveRecording />}
      <ButtonRow>
        <DictateButton dictation={dictation} />
        <Button label="Done" onPress={navigation.goBack} />
      </ButtonRow>
    </>
  );

  return (
    <Screen footer={footer}>
      <EditorNotices editor={editor} />
      <Field label="Outcome">
        <OutcomeControl value={item.outcome} onChange={(outcome) => setOutcome(item.id, outcome)} />
      </Field>
      <Field label={isDeferred ? "Why is it deferred?" : "Note (optional)"}>
        <NoteCard
          editor={editor}
          dictation={dictation}
          label="Note"
          placeholder={isDeferred ? "For example, waiting for a part" : "What did you do?"}
        />
      </Field>
      <Field label="After photos">
        <AttachedPhotos report={report} findingId={item.id} beforePhotoId={beforePhoto?.id} />
      </Field>
      <DefectPhotos project={project} beforePhoto={beforePhoto} afterPhoto={afterPhoto} />
      <Button
        variant="plainDanger"
        icon="trash-outline"
        label="Delete repair"
        isDisabled={dictation.isRecording}
        onPress={removeItem}
      />
    </Screen>
  );
}

export default function RepairItemScreen({ navigation, route }) {
  const { reportId, findingId: itemId } = route.params;
  const editor = useRepairEditor(reportId);
  const { data: defects = [] } = useDefects(editor.report?.projectId ?? null);
  const index = editor.report?.items.findIndex(({ id }) => id === itemId);
  const item = editor.report?.items[index];
  const defect = defects.find(({ id }) => id === item?.defectId);

  return (
    <EditorGate
      editor={editor}
      title={item ? `Item ${index + 1}` : "Repair"}
      subtitle={defect && getDefectTitle(defect)}
    >
      {item ? (
        <ItemForm navigation={navigation} editor={editor} item={item} defect={defect} />
      ) : (
        <MissingRecordScreen query={editor} recordName="repair" />
      )}
    </EditorGate>
  );
}
