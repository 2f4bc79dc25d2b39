import Field from "../../../components/form/Field";
import OutcomeControl from "../../../components/repairs/OutcomeControl";
import Screen from "../../../components/ui/Screen";
import { getDefectTitle } from "../../../domain/repairs/formatDefect";
import { usePhotos } from "../../../hooks/photos/usePhotos";
import { useDefects } from "../../../hooks/repairs/useDefects";
import { useRepairEditor } from "../../../hooks/repairs/useRepairEditor";
import { useDictation } from "../../../hooks/voice/useDictation";
import MissingRecordScreen from "../MissingRecordScreen";
import AttachedPhotos from "../photos/AttachedPhotos";
import DeleteLineButton from "../reports/DeleteLineButton";
import EditorGate from "../reports/EditorGate";
import EditorNotices from "../reports/EditorNotices";
import DictationFooter from "../voice/DictationFooter";
import NoteCard from "../voice/NoteCard";
import DefectPhotos from "./DefectPhotos";
import { useBlankItemCleanup } from "./useBlankItemCleanup";

function ItemForm({ navigation, editor, item, defect }) {
  const { report, project, setOutcome, deleteItem, restoreItem } = editor;
  const dictation = useDictation(report, item.id);
  const photoIds = [defect?.photo?.id, item.photoIds[0]];
  const { data: photosById } = usePhotos(photoIds.filter(Boolean));
  const [beforePhoto, afterPhoto] = photoIds.map((id) => photosById?.get(id));
  const isDeferred = item.outcome === "deferred";
  useBlankItemCleanup(editor, item.id);

  return (
    <Screen
      footer={<DictationFooter dictation={dictation} label="Done" onPress={navigation.goBack} />}
    >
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
      <DeleteLineButton
        line={item}
        noun="Repair"
        isDisabled={dictation.isRecording}
        onDelete={deleteItem}
        onRestore={() => restoreItem(item, report.items.indexOf(item))}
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
